import { createRoute } from "@hono/zod-openapi";

import { AircraftList, AircraftQuery } from "@skyglint/api/sky";
import { createTrafficCache, findAircraft } from "@skyglint/core/sky";

import { createRouter, jsonReply, queryParams, type Router } from "../http/router";

const listAircraft = createRoute({
  method: "get",
  path: "/aircraft",
  summary: "Airborne aircraft within 100 km that were heard in the last minute.",
  request: { query: queryParams(AircraftQuery) },
  responses: jsonReply(AircraftList),
});

export function skyRoutes(): Router {
  const router = createRouter();
  const cache = createTrafficCache();

  router.openapi(listAircraft, async (c) => {
    const { lat, lon } = c.req.valid("query");
    const aircraft = await findAircraft(c.var.context, cache, {
      observer: { latDeg: lat, lonDeg: lon },
      clientAddress: c.var.clientAddress,
    });
    return c.json({ aircraft, serverTime: c.var.context.clock.now().toISOString() }, 200);
  });
  return router;
}
