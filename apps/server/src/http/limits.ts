import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

import { tooMany } from "@skyglint/core/rate-limits";
import { Refusal } from "@skyglint/core/refusal";

import type { AppEnv } from "./router";

const MAX_BODY_KB = 64;

export const limitBody = bodyLimit({
  maxSize: MAX_BODY_KB * 1024,
  onError() {
    throw new Refusal("too_large", `A request may hold at most ${MAX_BODY_KB} KB.`);
  },
});

/** Each instance counts in its own memory, so that a flood never reaches the database. */
export function limitRequests(perMinute: number): MiddlewareHandler<AppEnv> {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return async (c, next) => {
    // A load balancer whose probe is refused takes the instance out of service.
    if (c.req.path === "/health") return next();
    await limiter.consume(c.var.clientAddress).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw tooMany("requests from this network", msBeforeNext);
    });
    return next();
  };
}
