import { createRoute } from "@hono/zod-openapi";

import { Leaderboard, LeaderboardQuery } from "@skyglint/api/game/leaderboards";
import { getLeaderboard } from "@skyglint/core/leaderboards";

import { createRouter, jsonReply, queryParams, type Router } from "../http/router";
import { MAYBE_SIGNED_IN } from "../http/session";

const readLeaderboard = createRoute({
  ...MAYBE_SIGNED_IN,
  method: "get",
  path: "/leaderboards",
  summary: "A page of a leaderboard, and your own rank on it. Only the Orbit's needs a token.",
  request: { query: queryParams(LeaderboardQuery) },
  responses: jsonReply(Leaderboard),
});

export function leaderboardsRoutes(): Router {
  const router = createRouter();
  router.openapi(readLeaderboard, async (c) =>
    c.json(await getLeaderboard(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  return router;
}
