import { createRoute } from "@hono/zod-openapi";

import { PageQuery } from "@skyglint/api/fields";
import { CheckInClaim, CheckInHistory, CheckInResult } from "@skyglint/api/game/check-ins";
import { listCheckIns, recordCheckIn } from "@skyglint/core/check-ins/record";

import { createRouter, jsonBody, jsonReply, queryParams, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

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

export function checkInsRoutes(): Router {
  const router = createRouter();
  router.openapi(postCheckIn, async (c) =>
    c.json(await recordCheckIn(c.var.context, c.var.userId, c.req.valid("json")), 200),
  );
  router.openapi(readHistory, async (c) =>
    c.json(await listCheckIns(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  return router;
}
