import { Hono } from "hono";

import type { FeedSource } from "./source";

export function launchLibraryStandIn(_source: FeedSource): Hono {
  return new Hono();
}
