import { createRoute } from "@hono/zod-openapi";
import { etag } from "hono/etag";

import { ObjectParams } from "@skyglint/api/fields";
import { RadioSatelliteList, TransmitterList } from "@skyglint/api/radio";
import { listRadioSatellites, listTransmitters } from "@skyglint/core/radio";

import { createRouter, jsonReply, type Router } from "../http/router";

const readTransmitters = createRoute({
  method: "get",
  path: "/objects/{id}/transmitters",
  summary: "An object's radio transmitters, from SatNOGS DB (CC BY-SA 4.0).",
  request: { params: ObjectParams },
  responses: jsonReply(TransmitterList),
});

const readRadioSatellites = createRoute({
  method: "get",
  path: "/transmitters",
  summary:
    "The working amateur FM, linear and weather-picture satellites, with their transmitters.",
  middleware: [etag({ weak: true })],
  responses: { ...jsonReply(RadioSatelliteList), 304: { description: "Unchanged" } },
});

export function radioRoutes(): Router {
  const router = createRouter();

  router.openapi(readTransmitters, async (c) => {
    const transmitters = await listTransmitters(c.var.context, c.req.valid("param").id);
    return c.json({ transmitters }, 200);
  });
  router.openapi(readRadioSatellites, async (c) => {
    const satellites = await listRadioSatellites(c.var.context);
    c.header("Cache-Control", "public, max-age=3600");
    return c.json({ satellites }, 200);
  });
  return router;
}
