import { Hono } from "hono";

import type { FeedSource } from "./source";

export function gcatStandIn(_source: FeedSource): Hono {
  return new Hono();
}
