import { createHmac } from "node:crypto";

import { CODE_LIFE_MINUTES, type CodeAnswer } from "@skyglint/api/account/account";
import { MINUTE_MS } from "@skyglint/astro/time";
import { withTransaction } from "@skyglint/db/client";
import {
  addWrongGuess,
  deleteCodes,
  lockCodes,
  type StoredCode,
  upsertCode,
} from "@skyglint/db/queries/account/email-codes";

import type { Context } from "../context";

/** For the network that asked for a code. Nobody else can use these up. */
const MAX_OWN_GUESSES = 5;
/** For all other networks together, since a phone may leave Wi-Fi before its code is typed. */
const MAX_SHARED_GUESSES = 5;
const MAX_SHARED_GUESSES_PER_NETWORK = 3;

/** A code works only for what it was asked for. These are part of the stored hashes. */
const PURPOSE_PREFIXES = { "sign-in": "sign-in-otp-", deletion: "email-verification-otp-" };
export type CodePurpose = keyof typeof PURPOSE_PREFIXES;

interface Code extends CodeAnswer {
  purpose: CodePurpose;
  /** Where the request came from. */
  network: string;
}

/** HMAC, since a plain hash of six digits could be brute-forced. */
function toHashes(
  secret: string,
  { email, code, purpose, network }: Code,
): Pick<StoredCode, "identifier" | "value" | "network"> {
  const hash = (text: string): string =>
    createHmac("sha256", secret).update(`code:${text}`).digest("hex");
  return {
    identifier: hash(PURPOSE_PREFIXES[purpose] + email),
    value: hash(code),
    network: hash(`${email} ${network}`),
  };
}

function hasGuessesLeft(code: StoredCode, network: string): boolean {
  const made = code.wrongGuesses.filter((from) => from === network).length;
  if (network === code.network) return made < MAX_OWN_GUESSES;
  const shared = code.wrongGuesses.filter((from) => from !== code.network).length;
  return made < MAX_SHARED_GUESSES_PER_NETWORK && shared < MAX_SHARED_GUESSES;
}

export function saveCode({ db, secret }: Context, code: Code): Promise<void> {
  const expiresAt = new Date(Date.now() + CODE_LIFE_MINUTES * MINUTE_MS);
  return upsertCode(db, { ...toHashes(secret, code), expiresAt });
}

/**
 * Whether the guess is one of the address's codes. A right one ends them all, and a wrong one
 * counts against each code that it was compared with.
 */
export function consumeCode({ db, secret }: Context, guess: Code): Promise<boolean> {
  const { identifier, value, network } = toHashes(secret, guess);
  return withTransaction(db, async (tx) => {
    const codes = await lockCodes(tx, identifier);
    const compared = codes.filter((code) => hasGuessesLeft(code, network));
    const isRight = compared.some((code) => code.value === value);
    if (isRight) await deleteCodes(tx, codes);
    else await addWrongGuess(tx, compared, network);
    return isRight;
  });
}
