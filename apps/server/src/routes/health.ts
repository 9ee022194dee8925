import { createRoute } from "@hono/zod-openapi";

import { Health } from "@skyglint/api/health";
import { createCountCache, getHealth } from "@skyglint/core/health";

import { createRouter, jsonReply, type Router } from "../http/router";

const readHealth = createRoute({
  method: "get",
  path: "/health",
  summary: "The catalog's size and each feed's age. It answers while the database does.",
  responses: jsonReply(Health),
});

export function healthRoutes(): Router {
  const router = createRouter();
  const cache = createCountCache();
  router.openapi(readHealth, async (c) => c.json(await getHealth(c.var.context, cache), 200));
  return router;
}
