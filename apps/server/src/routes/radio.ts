import { createRoute } from "@hono/zod-openapi";

import { ObjectParams } from "@skyglint/api/fields";
import { TransmitterList } from "@skyglint/api/radio";
import { listTransmitters } from "@skyglint/core/radio";

import { createRouter, jsonReply, type Router } from "../http/router";

const readTransmitters = createRoute({
  method: "get",
  path: "/objects/{id}/transmitters",
  summary: "An object's radio transmitters, from SatNOGS DB (CC BY-SA 4.0).",
  request: { params: ObjectParams },
  responses: jsonReply(TransmitterList),
});

export function radioRoutes(): Router {
  const router = createRouter();

  router.openapi(readTransmitters, async (c) => {
    const transmitters = await listTransmitters(c.var.context, c.req.valid("param").id);
    return c.json({ transmitters }, 200);
  });
  return router;
}
