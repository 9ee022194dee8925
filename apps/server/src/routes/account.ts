import { createRoute } from "@hono/zod-openapi";

import { CodeAnswer, CodeRequest, HandleChange, Me, SignedIn } from "@skyglint/api/account/account";
import {
  FavouriteList,
  FavouriteParams,
  MergedItems,
  PresetList,
  PresetParams,
  SavedItems,
} from "@skyglint/api/account/saved-items";
import { FilterPreset } from "@skyglint/api/catalog/filters";
import { mailCode } from "@skyglint/core/account/codes";
import { deleteAccount, signIn, signOut } from "@skyglint/core/account/lifecycle";
import { chooseHandle, getProfile } from "@skyglint/core/account/profile";
import {
  addFavourite,
  listFavourites,
  listPresets,
  mergeSavedItems,
  removeFavourite,
  removePreset,
  savePreset,
} from "@skyglint/core/account/saved-items";
import { Refusal } from "@skyglint/core/refusal";

import { createRouter, EMPTY_REPLY, jsonBody, jsonReply, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const postCode = createRoute({
  method: "post",
  path: "/auth/code",
  summary: "Mails a sign-in code. The reply is the same whether or not the address has an account.",
  request: { body: jsonBody(CodeRequest) },
  responses: EMPTY_REPLY,
});

const postVerify = createRoute({
  method: "post",
  path: "/auth/verify",
  summary: "Trades a code for a token. An address's first sign-in opens its account.",
  request: { body: jsonBody(CodeAnswer) },
  responses: jsonReply(SignedIn),
});

const postSignOut = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/auth/sign-out",
  summary: "Ends this session and its pushes. Other phones stay signed in.",
  responses: EMPTY_REPLY,
});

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

const readFavourites = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me/favourites",
  summary: "Your favourites.",
  responses: jsonReply(FavouriteList),
});

const putFavourite = createRoute({
  ...SIGNED_IN,
  method: "put",
  path: "/me/favourites/{noradId}",
  summary: "Makes an object a favourite. It is safe to repeat.",
  request: { params: FavouriteParams },
  responses: EMPTY_REPLY,
});

const deleteFavourite = createRoute({
  ...putFavourite,
  method: "delete",
  summary: "Removes a favourite. It is safe to repeat.",
});

const readPresets = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me/presets",
  summary: "Your filter presets.",
  responses: jsonReply(PresetList),
});

const putPreset = createRoute({
  ...SIGNED_IN,
  method: "put",
  path: "/me/presets/{id}",
  summary: "Adds or replaces a preset. It is safe to repeat.",
  request: { params: PresetParams, body: jsonBody(FilterPreset) },
  responses: EMPTY_REPLY,
});

const deletePreset = createRoute({
  ...SIGNED_IN,
  method: "delete",
  path: "/me/presets/{id}",
  summary: "Deletes a preset. It is safe to repeat.",
  request: { params: PresetParams },
  responses: EMPTY_REPLY,
});

export function accountRoutes(): Router {
  const router = createRouter();

  router.openapi(postCode, async (c) => {
    await mailCode(c.var, c.req.valid("json").email, "sign-in");
    return c.body(null, 204);
  });
  router.openapi(postVerify, async (c) => c.json(await signIn(c.var, c.req.valid("json")), 200));
  router.openapi(postSignOut, async (c) => {
    await signOut(c.var.context, c.var.sessionId);
    return c.body(null, 204);
  });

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

  router.openapi(readFavourites, async (c) =>
    c.json({ favourites: await listFavourites(c.var.context, c.var.userId) }, 200),
  );
  router.openapi(putFavourite, async (c) => {
    await addFavourite(c.var.context, c.var.userId, c.req.valid("param").noradId);
    return c.body(null, 204);
  });
  router.openapi(deleteFavourite, async (c) => {
    await removeFavourite(c.var.context, c.var.userId, c.req.valid("param").noradId);
    return c.body(null, 204);
  });

  router.openapi(readPresets, async (c) =>
    c.json({ presets: await listPresets(c.var.context, c.var.userId) }, 200),
  );
  router.openapi(putPreset, async (c) => {
    const preset = c.req.valid("json");
    if (preset.id !== c.req.valid("param").id) {
      throw new Refusal("invalid_request", "The preset's id differs from the one in the address.");
    }
    await savePreset(c.var.context, c.var.userId, preset);
    return c.body(null, 204);
  });
  router.openapi(deletePreset, async (c) => {
    await removePreset(c.var.context, c.var.userId, c.req.valid("param").id);
    return c.body(null, 204);
  });
  return router;
}
