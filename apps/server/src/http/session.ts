import type { RouteConfig } from "@hono/zod-openapi";
import { createMiddleware } from "hono/factory";

import type { Authenticator, Session } from "@skyglint/core/account/authenticator";
import { Refusal, signedOut } from "@skyglint/core/refusal";

import type { AppEnv } from "./router";

type EnvWith<Variables> = { Variables: AppEnv["Variables"] & Variables };

async function authenticate(
  auth: Authenticator,
  authorization: string | undefined,
): Promise<Session> {
  if (!authorization) throw new Refusal("signed_out", "Sign in to do this.");
  const session = await auth.findSession(authorization);
  if (!session) throw signedOut();
  return session;
}

const requireSession = createMiddleware<EnvWith<Session>>(async (c, next) => {
  const { userId, sessionId } = await authenticate(c.var.auth, c.req.header("Authorization"));
  c.set("userId", userId);
  c.set("sessionId", sessionId);
  await next();
});

const allowSession = createMiddleware<EnvWith<{ userId: string | null }>>(async (c, next) => {
  const authorization = c.req.header("Authorization");
  c.set("userId", authorization ? (await authenticate(c.var.auth, authorization)).userId : null);
  await next();
});

interface Guard<Middleware> {
  security: RouteConfig["security"];
  middleware: Middleware;
}

/** Spread into `createRoute` to require a token. It sets `c.var.userId` and `c.var.sessionId`. */
export const SIGNED_IN: Guard<typeof requireSession> = {
  security: [{ bearer: [] }],
  middleware: requireSession,
};

/** Lets guests in too, with a null `c.var.userId`. A token that no longer works is still refused. */
export const MAYBE_SIGNED_IN: Guard<typeof allowSession> = {
  security: [{ bearer: [] }, {}],
  middleware: allowSession,
};
