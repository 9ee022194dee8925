import { createRoute } from "@hono/zod-openapi";

import { PageQuery } from "@skyglint/api/fields";
import {
  CheerParams,
  FriendFeed,
  FriendLists,
  PlayerChoice,
  PlayerMatches,
  PlayerReport,
  PlayerSearchQuery,
  RequestOutcome,
} from "@skyglint/api/friends";
import { addCheer, getFriendFeed, removeCheer } from "@skyglint/core/friends/feed";
import { getFriendLists, searchPlayers } from "@skyglint/core/friends/lists";
import {
  acceptRequest,
  cancelRequest,
  declineRequest,
  removeFriend,
  sendRequest,
} from "@skyglint/core/friends/requests";
import { blockPlayer, reportPlayer, unblockPlayer } from "@skyglint/core/friends/safety";

import {
  createRouter,
  EMPTY_REPLY,
  jsonBody,
  jsonReply,
  queryParams,
  type Router,
} from "../http/router";
import { SIGNED_IN } from "../http/session";

const readFriends = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/orbit",
  summary: "Your friends, your open requests and the players whom you have blocked.",
  responses: jsonReply(FriendLists),
});

const readMatches = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/orbit/search",
  summary: "Finds other players by the start of their handle.",
  request: { query: queryParams(PlayerSearchQuery) },
  responses: jsonReply(PlayerMatches),
});

const postRequest = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/orbit/requests",
  summary: "Asks a player to be your friend.",
  request: { body: jsonBody(PlayerChoice) },
  responses: jsonReply(RequestOutcome),
});

const postReport = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/orbit/reports",
  summary: "Reports a player to the operator.",
  request: { body: jsonBody(PlayerReport) },
  responses: EMPTY_REPLY,
});

/** Each of these names a player in its path, has an empty reply, and is safe to repeat. */
const PLAYER_ACTIONS = [
  {
    method: "post",
    path: "/orbit/requests/{playerId}/accept",
    summary: "Accepts a player's request.",
    act: acceptRequest,
  },
  {
    method: "post",
    path: "/orbit/requests/{playerId}/decline",
    summary: "Declines a player's request. They are not told.",
    act: declineRequest,
  },
  {
    method: "delete",
    path: "/orbit/requests/{playerId}",
    summary: "Cancels your request.",
    act: cancelRequest,
  },
  {
    method: "delete",
    path: "/orbit/friends/{playerId}",
    summary: "Ends a friendship.",
    act: removeFriend,
  },
  {
    method: "put",
    path: "/orbit/blocks/{playerId}",
    summary: "Blocks a player, which ends any friendship or request between you.",
    act: blockPlayer,
  },
  {
    method: "delete",
    path: "/orbit/blocks/{playerId}",
    summary: "Unblocks a player.",
    act: unblockPlayer,
  },
] as const;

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

export function friendsRoutes(): Router {
  const router = createRouter();

  router.openapi(readFriends, async (c) =>
    c.json(await getFriendLists(c.var.context, c.var.userId), 200),
  );
  router.openapi(readMatches, async (c) =>
    c.json(await searchPlayers(c.var.context, c.var.userId, c.req.valid("query").handle), 200),
  );
  router.openapi(postRequest, async (c) =>
    c.json(await sendRequest(c.var.context, c.var.userId, c.req.valid("json").playerId), 200),
  );
  router.openapi(postReport, async (c) => {
    await reportPlayer(c.var.context, c.var.userId, c.req.valid("json"));
    return c.body(null, 204);
  });
  for (const { act, ...action } of PLAYER_ACTIONS) {
    const route = createRoute({
      ...SIGNED_IN,
      ...action,
      request: { params: PlayerChoice },
      responses: EMPTY_REPLY,
    });
    router.openapi(route, async (c) => {
      await act(c.var.context, c.var.userId, c.req.valid("param").playerId);
      return c.body(null, 204);
    });
  }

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
