import { createRoute } from "@hono/zod-openapi";

import { HandleChange, Me } from "@skyglint/api/account/account";
import { MergedItems, SavedItems } from "@skyglint/api/account/saved-items";
import { deleteAccount } from "@skyglint/core/account/deletion";
import { chooseHandle } from "@skyglint/core/account/handles";
import { getProfile } from "@skyglint/core/account/profile";
import { mergeSavedItems } from "@skyglint/core/saved/merge";

import { createRouter, EMPTY_REPLY, jsonBody, jsonReply, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const readMe = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me",
  summary: "Your account, points and rank.",
  responses: jsonReply(Me),
});

const patchMe = createRoute({
  ...SIGNED_IN,
  method: "patch",
  path: "/me",
  summary: "Chooses your handle.",
  request: { body: jsonBody(HandleChange) },
  responses: jsonReply(Me),
});

const deleteMe = createRoute({
  ...SIGNED_IN,
  method: "delete",
  path: "/me",
  summary: "Deletes your account and all that belongs to it, at once.",
  responses: EMPTY_REPLY,
});

const postMerge = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/me/merge",
  summary: "Adds a guest's favourites and presets to your own, and returns them all.",
  request: { body: jsonBody(SavedItems) },
  responses: jsonReply(MergedItems),
});

export function meRoutes(): Router {
  const router = createRouter();
  router.openapi(readMe, async (c) => c.json(await getProfile(c.var.context, c.var.userId), 200));
  router.openapi(patchMe, async (c) => {
    const { context, userId } = c.var;
    await chooseHandle(context, userId, c.req.valid("json").handle);
    return c.json(await getProfile(context, userId), 200);
  });
  router.openapi(deleteMe, async (c) => {
    await deleteAccount(c.var.context, c.var.userId);
    return c.body(null, 204);
  });
  router.openapi(postMerge, async (c) =>
    c.json(await mergeSavedItems(c.var.context, c.var.userId, c.req.valid("json")), 200),
  );
  return router;
}
