import { randomInt } from "node:crypto";

import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { createAuthEndpoint, isAPIError } from "better-auth/api";
import { setSessionCookie } from "better-auth/cookies";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { z } from "zod";

import { CODE_LENGTH } from "@skyglint/api/account/account";
import { DAY_MS } from "@skyglint/astro/time";
import type { Authenticator } from "@skyglint/core/account/authenticator";
import type { Context } from "@skyglint/core/context";
import { signedOut } from "@skyglint/core/refusal";
import { sessions, users } from "@skyglint/db/schema/account";

/** Counted from a session's latest use. */
const SESSION_TTL_MS = 90 * DAY_MS;

export interface AuthOptions {
  /** Chooses an address's code. Where it gives none, the code is random. */
  chooseCode?: (email: string) => string | undefined;
}

/**
 * In place of Better Auth's emailOTP plugin. That keeps one code and one count of guesses for an
 * address, so any stranger could replace the code or use the guesses up.
 */
const startSession = createAuthEndpoint.serverOnly(
  { method: "POST", body: z.object({ userId: z.string() }) },
  async (endpoint) => {
    const { internalAdapter } = endpoint.context;
    const user = await internalAdapter.findUserById(endpoint.body.userId);
    if (!user) return;
    const session = await internalAdapter.createSession(user.id);
    await setSessionCookie(endpoint, { session, user });
  },
);

function generateRandomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

function nullIfRefused(error: unknown): null {
  if (isAPIError(error) && error.statusCode < 500) return null;
  throw error;
}

/** Better Auth, behind our own routes. Its handler is not mounted. */
export function createAuth({ db, secret }: Context, { chooseCode }: AuthOptions): Authenticator {
  const { api } = betterAuth({
    secret,
    database: drizzleAdapter(db, { provider: "pg", schema: { user: users, session: sessions } }),
    user: { fields: { name: "handle" } },
    session: { expiresIn: SESSION_TTL_MS / 1000 },
    plugins: [{ id: "sign-in", endpoints: { startSession } }, bearer({ requireSignature: true })],
    // The schema check would require a table for passwords and OAuth, and we have neither.
    advanced: { database: { generateId: "uuid", validateSchema: false } },
    telemetry: { enabled: false },
    // It would print failed queries with their tokens. Its errors reach our own log anyway.
    logger: { disabled: true },
  });

  return {
    generateCode: (email) => chooseCode?.(email) ?? generateRandomCode(),
    async startSession(userId) {
      const { headers } = await api.startSession({ body: { userId }, returnHeaders: true });
      const token = headers.get("set-auth-token");
      if (!token) throw signedOut();
      return token;
    },
    async findSession(authorization) {
      const found = await api
        .getSession({ headers: new Headers({ authorization }) })
        .catch(nullIfRefused);
      return found && { sessionId: found.session.id, userId: found.user.id };
    },
  };
}
