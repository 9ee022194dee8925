import { Hono, type MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { routePath } from "hono/route";
import { secureHeaders } from "hono/secure-headers";

import type { Authenticator } from "@skyglint/core/account/authenticator";
import type { Context } from "@skyglint/core/context";
import { Refusal } from "@skyglint/core/refusal";

import { createApi } from "./api";
import { readClientAddress } from "./client-address";
import { replyToError } from "./errors";
import { limitBody, limitRequests } from "./limits";
import type { AppEnv } from "./router";

export interface HttpOptions {
  /** How many of our own proxies stand in front of the server. */
  trustedProxies: number;
  clientRequestsPerMinute: number;
  /** Runs before every route. */
  middleware?: MiddlewareHandler;
}

/** Logs the route's pattern and never its URL, which may hold a position or a handle. */
const logRequest: MiddlewareHandler<AppEnv> = async (c, next) => {
  const startMs = performance.now();
  await next();
  const durationMs = Math.round(performance.now() - startMs);
  const request = { method: c.req.method, route: routePath(c, -1), status: c.res.status };
  c.var.context.log.debug({ ...request, durationMs }, "Request handled");
};

/** Both phone platforms cache replies unless told not to, so a route has to opt in. */
const forbidCaching: MiddlewareHandler<AppEnv> = (c, next) => {
  c.header("Cache-Control", "no-store");
  return next();
};

/** `compress` skips a small reply only if it has a length, which Hono's own replies lack. */
const setContentLength: MiddlewareHandler<AppEnv> = async (c, next) => {
  await next();
  if (c.res.headers.has("Content-Encoding") || !c.res.body) return;
  const body = Buffer.from(await c.res.arrayBuffer());
  c.res = new Response(body, c.res);
  c.res.headers.set("Content-Length", String(body.length));
};

export function createApp(
  context: Context,
  auth: Authenticator,
  options: HttpOptions,
): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  app.use((c, next) => {
    c.set("context", context);
    c.set("auth", auth);
    c.set("clientAddress", readClientAddress(c, options.trustedProxies));
    return next();
  });
  if (options.middleware) app.use(options.middleware);
  app.use(logRequest, secureHeaders(), forbidCaching);
  app.use(compress({ encoding: "gzip" }), setContentLength);
  app.use(limitRequests(options.clientRequestsPerMinute), limitBody);
  app.route("/", createApi());
  app.notFound((c) =>
    replyToError(new Refusal("not_found", "There is nothing at this address."), c),
  );
  app.onError(replyToError);
  return app;
}
