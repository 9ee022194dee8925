import { createHmac, randomInt } from "node:crypto";

import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { type APIError, isAPIError } from "better-auth/api";
import { type BetterAuthOptions, betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { emailOTP, type EmailOTPOptions } from "better-auth/plugins/email-otp";

import { CODE_LENGTH, CODE_LIFE_MINUTES, type CodeAnswer } from "@skyglint/api/accounts";
import { DAY_MS } from "@skyglint/astro/time";
import type { Authenticator, NewSession } from "@skyglint/core/accounts/authenticator";
import type { Context } from "@skyglint/core/context";
import type { Executor } from "@skyglint/db/client";
import { takeTurn } from "@skyglint/db/locks";
import { emailCodes, sessions, users } from "@skyglint/db/schema/users";

const GUESSES_PER_CODE = 5;
/** Counted from a session's latest use. */
const SESSION_LIFE_MS = 90 * DAY_MS;

/** Better Auth has no code for deleting. One that verifies an address can open no account. */
const CODE_TYPES = { "sign-in": "sign-in", deletion: "email-verification" } as const;

type Settings = { plugins: [ReturnType<typeof emailOTP>, ReturnType<typeof bearer>] };
type BetterAuthApi = ReturnType<typeof betterAuth<Settings>>["api"];

export interface AuthOptions {
  /** Chooses an address's code. Where it gives none, the code is random. */
  chooseCode?: (email: string) => string | undefined;
}

/** Without a key, a million tries would find the code behind a hash. */
function keyedHash(secret: string): { hash(text: string): Promise<string> } {
  return {
    hash: async (text) => createHmac("sha256", secret).update(`code:${text}`).digest("hex"),
  };
}

function baseSettings(db: Executor, secret: string): Omit<BetterAuthOptions, "plugins"> {
  return {
    secret,
    database: drizzleAdapter(db, {
      provider: "pg",
      schema: { user: users, session: sessions, verification: emailCodes },
    }),
    user: { fields: { name: "handle" } },
    session: { expiresIn: SESSION_LIFE_MS / 1000 },
    verification: { storeIdentifier: keyedHash(secret) },
    // The schema check would demand a table for passwords and OAuth, and we have neither.
    advanced: { database: { generateId: "uuid", validateSchema: false } },
    telemetry: { enabled: false },
    // It would print failed queries with their tokens. Its errors reach our own log anyway.
    logger: { disabled: true },
  };
}

function drawRandomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

function codeSettings(secret: string, nextCode: string | undefined): EmailOTPOptions {
  return {
    otpLength: CODE_LENGTH,
    expiresIn: CODE_LIFE_MINUTES * 60,
    allowedAttempts: GUESSES_PER_CODE,
    storeOTP: keyedHash(secret),
    generateOTP: () => nextCode,
    // We mail codes ourselves, since Better Auth reports success when this fails.
    async sendVerificationOTP() {},
  };
}

function isRefusal(error: unknown): error is APIError {
  return isAPIError(error) && error.statusCode < 500;
}

function nullIfRefused(error: unknown): null {
  if (isRefusal(error)) return null;
  throw error;
}

async function startSession(
  api: BetterAuthApi,
  { email, code }: CodeAnswer,
  handleIfNew: string,
): Promise<NewSession | null> {
  const reply = await api
    .signInEmailOTP({ body: { email, otp: code, name: handleIfNew }, returnHeaders: true })
    .catch(nullIfRefused);
  const token = reply?.headers.get("set-auth-token");
  return reply && token ? { token, userId: reply.response.user.id } : null;
}

async function verifyAddress(api: BetterAuthApi, { email, code }: CodeAnswer): Promise<boolean> {
  try {
    await api.verifyEmailOTP({ body: { email, otp: code } });
    return true;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // Better Auth looks for the account only once the code has proved right.
    return error.body?.code === "USER_NOT_FOUND";
  }
}

/** Better Auth, behind our own routes. Its handler is not mounted. */
export function createAuth({ db, secret }: Context, { chooseCode }: AuthOptions): Authenticator {
  const connect = (executor: Executor, nextCode?: string): BetterAuthApi =>
    betterAuth<Settings>({
      ...baseSettings(executor, secret),
      plugins: [emailOTP(codeSettings(secret, nextCode)), bearer({ requireSignature: true })],
    }).api;
  const sessionApi = connect(db);

  // Calls about one address take turns. When they overlap, Better Auth fails to issue some codes
  // and to count some guesses.
  function inTurn<Result>(email: string, call: (tx: Executor) => Promise<Result>): Promise<Result> {
    return db.transaction(async (tx) => {
      await takeTurn(tx, `codes for ${email}`);
      return call(tx);
    });
  }

  return {
    drawCode: (email) => chooseCode?.(email) ?? drawRandomCode(),
    async activateCode({ email, code }, purpose) {
      const body = { email, type: CODE_TYPES[purpose] };
      await inTurn(email, (tx) => connect(tx, code).createVerificationOTP({ body }));
    },
    redeemSignInCode: (answer, handleIfNew) =>
      inTurn(answer.email, (tx) => startSession(connect(tx), answer, handleIfNew)),
    redeemDeletionCode: (answer) =>
      inTurn(answer.email, (tx) => verifyAddress(connect(tx), answer)),
    async findSession(authorization) {
      const found = await sessionApi
        .getSession({ headers: new Headers({ authorization }) })
        .catch(nullIfRefused);
      return found && { sessionId: found.session.id, userId: found.user.id };
    },
  };
}
