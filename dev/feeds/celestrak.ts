import { Hono } from "hono";

import type { FeedSource } from "./source";

export function celestrakStandIn(_source: FeedSource): Hono {
  return new Hono();
}
