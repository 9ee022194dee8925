import { createRoute } from "@hono/zod-openapi";

import { PageQuery } from "@skyglint/api/fields";
import { CheerParams, FriendFeed } from "@skyglint/api/friends";
import { addCheer, getFriendFeed, removeCheer } from "@skyglint/core/friends/feed";

import { createRouter, EMPTY_REPLY, jsonReply, queryParams, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const readFeed = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/orbit/feed",
  summary: "Your friends' recent check-ins: the latest day first, and each day's best first.",
  request: { query: queryParams(PageQuery) },
  responses: jsonReply(FriendFeed),
});

const putCheer = createRoute({
  ...SIGNED_IN,
  method: "put",
  path: "/orbit/cheers/{checkInId}",
  summary: "Cheers a check-in from the feed. It is safe to repeat.",
  request: { params: CheerParams },
  responses: EMPTY_REPLY,
});

const deleteCheer = createRoute({
  ...putCheer,
  method: "delete",
  summary: "Takes your cheer back.",
});

export function orbitFeedRoutes(): Router {
  const router = createRouter();
  router.openapi(readFeed, async (c) =>
    c.json(await getFriendFeed(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  router.openapi(putCheer, async (c) => {
    await addCheer(c.var.context, c.var.userId, c.req.valid("param").checkInId);
    return c.body(null, 204);
  });
  router.openapi(deleteCheer, async (c) => {
    await removeCheer(c.var.context, c.var.userId, c.req.valid("param").checkInId);
    return c.body(null, 204);
  });
  return router;
}
