import { createRoute } from "@hono/zod-openapi";

import { SpaceObject } from "@skyglint/api/catalog/objects";
import { ObjectParams } from "@skyglint/api/fields";
import { getObject } from "@skyglint/core/catalog/objects";
import type { Refreshes } from "@skyglint/core/descriptions/refresh";

import { createRouter, jsonReply, type Router } from "../http/router";

const readObject = createRoute({
  method: "get",
  path: "/objects/{id}",
  summary: "Any object that was ever catalogued, by its catalog number.",
  request: { params: ObjectParams },
  responses: jsonReply(SpaceObject),
});

export function objectsRoutes(): Router {
  const router = createRouter();
  const refreshes: Refreshes = new Map();
  router.openapi(readObject, async (c) =>
    c.json(await getObject(c.var.context, refreshes, c.req.valid("param").id), 200),
  );
  return router;
}
