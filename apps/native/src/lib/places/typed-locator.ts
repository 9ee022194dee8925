import { z } from "zod";

import { LOCATOR_ALPHABETS } from "@skyglint/astro/geometry/locator";

import { stripInvisible } from "./parse-angle";

const LENGTHS = [4, 6, 8, 10];

function normalise(text: string): string {
  const symbols = stripInvisible(text).normalize("NFKC").replace(/[\s-]/g, "");
  return symbols.slice(0, 2).toUpperCase() + symbols.slice(2).toLowerCase();
}

function findError(locator: string): string | null {
  if (locator === "") return "Enter a locator, such as IO91wm.";
  if (!LENGTHS.includes(locator.length)) return "A locator has 4, 6, 8 or 10 characters.";

  for (let index = 0; index < locator.length; index += 1) {
    const alphabet = LOCATOR_ALPHABETS[Math.floor(index / 2)]!;
    if (alphabet.includes(locator[index]!)) continue;
    const allowed = alphabet.toUpperCase();
    return `Character ${index + 1} must be from ${allowed.at(0)} to ${allowed.at(-1)}.`;
  }
  return null;
}

export const TypedLocator = z
  .string()
  .overwrite(normalise)
  .superRefine((locator, context) => {
    const error = findError(locator);
    if (error) context.addIssue(error);
  });
