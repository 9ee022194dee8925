import { Hono } from "hono";

import type { FeedSource } from "./source";

export function nasaStandIn(_source: FeedSource): Hono {
  return new Hono();
}
