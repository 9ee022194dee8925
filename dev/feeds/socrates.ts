import { Hono } from "hono";

import type { FeedSource } from "./source";

export function socratesStandIn(_source: FeedSource): Hono {
  return new Hono();
}
