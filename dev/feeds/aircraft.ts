import { Hono } from "hono";

import type { FeedSource } from "./source";

export function aircraftStandIn(_source: FeedSource): Hono {
  return new Hono();
}
