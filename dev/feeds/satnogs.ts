import { Hono } from "hono";

import type { FeedSource } from "./source";

export function satnogsStandIn(_source: FeedSource): Hono {
  return new Hono();
}
