import { Hono } from "hono";

import type { FeedSource } from "./source";

export function spaceflightNewsStandIn(_source: FeedSource): Hono {
  return new Hono();
}
