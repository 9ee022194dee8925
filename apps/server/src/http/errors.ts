import type { Context as RequestContext } from "hono";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";

import { STATUS_BY_ERROR_CODE } from "@skyglint/api/errors";
import { SECOND_MS } from "@skyglint/astro/time";
import { databaseUnavailable, Refusal } from "@skyglint/core/refusal";
import { isDatabaseOutage } from "@skyglint/db/errors";

import type { AppEnv } from "./router";

function toRefusal(error: Error, c: RequestContext<AppEnv>): Refusal {
  if (error instanceof Refusal) return error;
  // A dropped upload throws ECONNRESET, just as a dropped connection to the database does.
  if (c.env.incoming.destroyed && !c.env.incoming.complete)
    return new Refusal("invalid_request", "The request was cut short.");
  // Hono throws these for a body that is not JSON.
  if (error instanceof HTTPException && error.status < 500) {
    return new Refusal(
      "invalid_request",
      "Send valid JSON, with the Content-Type application/json.",
    );
  }
  c.var.context.log.error({ err: error, route: routePath(c, -1) }, "A request failed");
  if (isDatabaseOutage(error)) return databaseUnavailable();
  return new Refusal("internal", "Something went wrong on our side. Try again in a moment.");
}

export function replyToError(error: Error, c: RequestContext<AppEnv>): Response {
  const { code, message, retryAfterMs } = toRefusal(error, c);
  if (retryAfterMs !== undefined)
    c.header("Retry-After", String(Math.ceil(retryAfterMs / SECOND_MS)));
  return c.json({ code, message }, STATUS_BY_ERROR_CODE[code]);
}
