import punycode from "punycode.js";
import { z } from "zod";

import { Instant } from "../fields";

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;

const EMAIL_ADVICE = "Enter an email address, like name@example.com.";

const MAX_EMAIL_LENGTH = 254;

/** What a browser's email field takes, if it has a top-level domain and no stray dots. */
export const Email = z
  .string(EMAIL_ADVICE)
  .trim()
  .normalize("NFKC")
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_ADVICE, abort: true })
  .overwrite((email) => email.replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, punycode.toASCII))
  .check(z.email({ pattern: z.regexes.html5Email, error: EMAIL_ADVICE, abort: true }))
  .refine(
    (email) =>
      email.length <= MAX_EMAIL_LENGTH && /\.[a-z][\w-]+$/.test(email) && !/^\.|\.[.@]/.test(email),
    EMAIL_ADVICE,
  );

const CODE_ADVICE = "Enter the six digits from the email.";

/** A pasted code often comes with spaces or a hyphen. */
export const EmailCode = z
  .string(CODE_ADVICE)
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_ADVICE);

/** People write a handle with and without an @. */
export function normaliseHandle(typed: string): string {
  return typed.trim().replace(/^@/, "");
}

export const Handle = z
  .string()
  .overwrite(normaliseHandle)
  .min(MIN_HANDLE_LENGTH, `Use at least ${MIN_HANDLE_LENGTH} characters.`)
  .max(MAX_HANDLE_LENGTH, `Use at most ${MAX_HANDLE_LENGTH} characters.`)
  .regex(/^\w*$/, "Use only the letters A to Z, digits and underscores.");

export const Me = z
  .object({
    id: z.uuid(),
    email: z.string(),
    handle: z.string(),
    handleChosen: z.boolean().describe("False while the handle is the one that we made up."),
    createdAt: Instant,
    points: z.int(),
    weeklyPoints: z.int().describe("Since Monday at 00:00 UTC."),
    rank: z.int().nullable().describe("On the global leaderboard. Null before the first check-in."),
    checkInsLeftToday: z.int().describe("Until 00:00 UTC."),
  })
  .meta({ id: "Me" });
export type Me = z.infer<typeof Me>;

export const CodeRequest = z.object({ email: Email }).meta({ id: "CodeRequest" });

export const CodeAnswer = z.object({ email: Email, code: EmailCode }).meta({ id: "CodeAnswer" });
export type CodeAnswer = z.infer<typeof CodeAnswer>;

export const SignedIn = z
  .object({ token: z.string().describe("Send it as a bearer token."), user: Me })
  .meta({ id: "SignedIn" });
export type SignedIn = z.infer<typeof SignedIn>;

export const HandleChange = z.object({ handle: Handle }).meta({ id: "HandleChange" });
