import { CODE_LIFE_MINUTES } from "@skyglint/api/accounts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { Context, Mail } from "../context";
import { sendOrRefuse } from "../mail";
import { attemptWithinLimits, enforceRateLimit, type RateLimit } from "../rate-limits";
import { Refusal } from "../refusal";
import type { Authenticator, CodePurpose } from "./authenticator";

// A whole school, or many customers of a mobile carrier, can stand behind one IP address.
const CODES_PER_NETWORK: RateLimit = {
  name: "codes for this network",
  uses: 600,
  windowMs: HOUR_MS,
};
const GUESSES_PER_NETWORK: RateLimit = {
  name: "tries from this network",
  uses: 1200,
  windowMs: HOUR_MS,
};

/** Each new code brings new guesses, so these limits are what bounds guessing. */
const CODES_PER_ADDRESS: RateLimit[] = [
  { name: "codes for this address", uses: 5, windowMs: 15 * MINUTE_MS },
  { name: "codes for this address", uses: 20, windowMs: DAY_MS },
];

const WORDING: Record<CodePurpose, { name: string; use: string }> = {
  "sign-in": { name: "sign-in code", use: "Enter it in the app to sign in." },
  deletion: {
    name: "account deletion code",
    use: "Enter it on the deletion page to delete this address's account for good.",
  },
};

/** Someone who has not proved an address yet. */
export interface Visit {
  context: Context;
  auth: Authenticator;
  clientAddress: string;
}

function writeMail(to: string, code: string, purpose: CodePurpose): Mail {
  const { name, use } = WORDING[purpose];
  const paragraphs = [
    `Your Skyglint ${name} is ${code}`,
    `${use} It works once, within ${CODE_LIFE_MINUTES} minutes. Do not share it with anyone.`,
    "If you did not ask for it, you can ignore this email.",
  ];
  return { to, subject: `${code} is your Skyglint ${name}`, text: paragraphs.join("\n\n") };
}

/** It never looks for an account, so neither its outcome nor its timing can reveal one. */
export async function mailCode(
  { context, auth, clientAddress }: Visit,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await enforceRateLimit(context, CODES_PER_NETWORK, clientAddress);

  const code = auth.drawCode(email);
  await attemptWithinLimits(context, CODES_PER_ADDRESS, email, () =>
    sendOrRefuse(
      context,
      writeMail(email, code, purpose),
      "The code could not be sent. Check the address, or try again in a few minutes.",
    ),
  );
  // Only now, or a mail that failed, and so was not counted, would still bring new guesses.
  await auth.activateCode({ email, code }, purpose);
}

export function countGuess({ context, clientAddress }: Visit): Promise<void> {
  return enforceRateLimit(context, GUESSES_PER_NETWORK, clientAddress);
}

/** One answer for wrong, used, expired and exhausted codes, so that it tells a stranger nothing. */
export function wrongCode(): Refusal {
  return new Refusal(
    "wrong_code",
    "That code is wrong or no longer works. Check it, or ask for a new one.",
  );
}
