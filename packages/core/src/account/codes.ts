import { CODE_LIFE_MINUTES, type CodeAnswer } from "@skyglint/api/account/account";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { Mail } from "../context";
import { sendOrRefuse } from "../mail";
import { enforceRateLimit, type RateLimit, withRateLimits } from "../rate-limits";
import { Refusal } from "../refusal";
import type { AuthRequest } from "./authenticator";
import { type CodePurpose, consumeCode, saveCode } from "./code-store";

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

const CODES_PER_MAILBOX_AND_NETWORK: RateLimit[] = [
  { name: "codes for this address", uses: 5, windowMs: 15 * MINUTE_MS },
  { name: "codes for this address", uses: 10, windowMs: DAY_MS },
];

/**
 * Each new code brings new guesses, so this is what bounds guessing. Two of a network's days can
 * overlap one of these, so it must stay above twice a network's limit.
 */
const CODES_PER_MAILBOX: RateLimit = { name: "codes for this address", uses: 30, windowMs: DAY_MS };

const WORDING: Record<CodePurpose, { name: string; use: string }> = {
  "sign-in": { name: "sign-in code", use: "Enter it in the app to sign in." },
  deletion: {
    name: "account deletion code",
    use: "Enter it on the deletion page to delete this address's account for good.",
  },
};

function writeMail(to: string, code: string, purpose: CodePurpose): Mail {
  const { name, use } = WORDING[purpose];
  const paragraphs = [
    `Your Skyglint ${name} is ${code}`,
    `${use} It works once, within ${CODE_LIFE_MINUTES} minutes. Do not share it with anyone.`,
    "If you did not ask for it, you can ignore this email.",
  ];
  return { to, subject: `${code} is your Skyglint ${name}`, text: paragraphs.join("\n\n") };
}

/** The same for all the addresses that reach one inbox. Each is still an account of its own. */
function toMailbox(email: string): string {
  const untagged = email.replace(/\+.*@/, "@");
  const gmailName = /^(.*)@(?:gmail|googlemail)\.com$/.exec(untagged)?.[1];
  return gmailName ? `${gmailName.replaceAll(".", "")}@gmail.com` : untagged;
}

/** One site may hold a whole /48 of IPv6, and must not pass for thousands of networks. */
function toNetwork(clientAddress: string): string {
  return clientAddress.replace("::", ":0:0:").split(":", 3).join(":");
}

/** It never looks for an account, so neither its outcome nor its timing can reveal one. */
export async function mailCode(
  { context, auth, clientAddress }: AuthRequest,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await enforceRateLimit(context, CODES_PER_NETWORK, clientAddress);

  const code = auth.generateCode(email);
  const mailbox = toMailbox(email);
  const network = toNetwork(clientAddress);
  const send = (): Promise<void> =>
    sendOrRefuse(
      context,
      writeMail(email, code, purpose),
      "The code could not be sent. Check the address, or try again in a few minutes.",
    );
  // The network's limit comes first, so its refused requests do not count against the mailbox.
  await withRateLimits(context, CODES_PER_MAILBOX_AND_NETWORK, `${mailbox} ${network}`, () =>
    withRateLimits(context, [CODES_PER_MAILBOX], mailbox, send),
  );
  // Saved after sending. A failed mail is not counted, so it must not grant new guesses.
  await saveCode(context, { email, code, purpose, network });
}

/** Wrong, used, expired and exhausted codes get one answer, so that it tells a stranger nothing. */
export async function redeemCode(
  { context, clientAddress }: AuthRequest,
  answer: CodeAnswer,
  purpose: CodePurpose,
): Promise<void> {
  await enforceRateLimit(context, GUESSES_PER_NETWORK, clientAddress);
  if (await consumeCode(context, { ...answer, purpose, network: toNetwork(clientAddress) })) return;
  throw new Refusal(
    "wrong_code",
    "That code is wrong or no longer works. Check it, or ask for a new one.",
  );
}
