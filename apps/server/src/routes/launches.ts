import { createRoute } from "@hono/zod-openapi";

import {
  LaunchDetail,
  LaunchParams,
  LaunchResults,
  LaunchSearch,
} from "@skyglint/api/events/launches";
import { PageQuery } from "@skyglint/api/fields";
import { getLaunch } from "@skyglint/core/launches/read";
import { searchLaunches } from "@skyglint/core/launches/search";

import { createRouter, jsonReply, queryParams, type Router } from "../http/router";

const findLaunches = createRoute({
  method: "get",
  path: "/launches",
  summary: "Launches that match every field: flown ones latest first, then planned ones.",
  request: { query: queryParams(LaunchSearch) },
  responses: jsonReply(LaunchResults),
});

const readLaunch = createRoute({
  method: "get",
  path: "/launches/{id}",
  summary: "A launch and a page of its objects. An id that the launch once had still opens it.",
  request: { params: LaunchParams, query: queryParams(PageQuery) },
  responses: jsonReply(LaunchDetail),
});

export function launchesRoutes(): Router {
  const router = createRouter();
  router.openapi(findLaunches, async (c) =>
    c.json(await searchLaunches(c.var.context, c.req.valid("query")), 200),
  );
  router.openapi(readLaunch, async (c) =>
    c.json(await getLaunch(c.var.context, c.req.valid("param").id, c.req.valid("query")), 200),
  );
  return router;
}
