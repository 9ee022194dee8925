import type { ErrorCode } from "@skyglint/api/errors";
import { SECOND_MS } from "@skyglint/astro/time";

/** A request that the rules turn down. The user sees the message. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function databaseUnavailable(): Refusal {
  const message = "Skyglint is unavailable just now. Try again shortly.";
  return new Refusal("unavailable", message, 5 * SECOND_MS);
}

export function signedOut(): Refusal {
  return new Refusal("signed_out", "You have been signed out. Sign in again.");
}

export function noSuchPlayer(): Refusal {
  return new Refusal("not_found", "That player could not be found.");
}

export function noSuchObject(noradId: number): Refusal {
  return new Refusal("not_found", `The catalog has no object ${noradId}.`);
}
