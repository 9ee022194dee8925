import { createRoute } from "@hono/zod-openapi";

import { PageQuery } from "@skyglint/api/fields";
import { PlayerChoice } from "@skyglint/api/friends";
import { CheckInClaim, CheckInHistory, CheckInResult } from "@skyglint/api/game/check-ins";
import { Badges, Collection } from "@skyglint/api/game/collection";
import { Leaderboard, LeaderboardQuery } from "@skyglint/api/game/leaderboards";
import { listCheckIns, recordCheckIn } from "@skyglint/core/game/check-ins";
import { getCollection, getFriendBadges } from "@skyglint/core/game/collection";
import { getLeaderboard } from "@skyglint/core/game/leaderboards";

import { createRouter, jsonBody, jsonReply, queryParams, type Router } from "../http/router";
import { MAYBE_SIGNED_IN, SIGNED_IN } from "../http/session";

const postCheckIn = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/checkins",
  summary: "Scores and saves a check-in. An id that is already saved gets that check-in again.",
  request: { body: jsonBody(CheckInClaim) },
  responses: jsonReply(CheckInResult),
});

const readHistory = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me/checkins",
  summary: "Your check-ins, the latest first.",
  request: { query: queryParams(PageQuery) },
  responses: jsonReply(CheckInHistory),
});

const readCollection = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me/collection",
  summary: "What your check-ins add up to: objects, sets, badges and days played.",
  responses: jsonReply(Collection),
});

const readFriendBadges = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/orbit/friends/{playerId}/badges",
  summary: "The badges that a friend has won.",
  request: { params: PlayerChoice },
  responses: jsonReply(Badges),
});

const readLeaderboard = createRoute({
  ...MAYBE_SIGNED_IN,
  method: "get",
  path: "/leaderboards",
  summary: "A page of a leaderboard, and your own rank on it. Only the Orbit's needs a token.",
  request: { query: queryParams(LeaderboardQuery) },
  responses: jsonReply(Leaderboard),
});

export function gameRoutes(): Router {
  const router = createRouter();

  router.openapi(postCheckIn, async (c) =>
    c.json(await recordCheckIn(c.var.context, c.var.userId, c.req.valid("json")), 200),
  );
  router.openapi(readHistory, async (c) =>
    c.json(await listCheckIns(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );

  router.openapi(readCollection, async (c) =>
    c.json(await getCollection(c.var.context, c.var.userId), 200),
  );
  router.openapi(readFriendBadges, async (c) =>
    c.json(await getFriendBadges(c.var.context, c.var.userId, c.req.valid("param").playerId), 200),
  );

  router.openapi(readLeaderboard, async (c) =>
    c.json(await getLeaderboard(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  return router;
}
