import { Hono } from "hono";

import type { FeedSource } from "./source";

export function wikimediaStandIn(_source: FeedSource): Hono {
  return new Hono();
}
