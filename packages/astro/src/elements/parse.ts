import { SECOND_MS } from "../time";
import { ElementsError, type ParsedElementSet } from "./element-set";
import { readCsv, readJson } from "./omm";
import { readTles } from "./tle";

export const MAX_TEXT_LENGTH = 500_000;
export const TOO_LONG = "That is over the limit of 500 kB. Keep only the objects that you need.";

/** What a forum, a mail program or a phone's keyboard has made of plain text, and what it was. */
const REPAIRS: [RegExp, string][] = [
  [/\r\n?|[\u0085\u2028\u2029]/g, "\n"],
  [/<br ?\/?>\n?/gi, "\n"],
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ""],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]|&nbsp;/g, " "],
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/[“”„«»]/g, '"'],
  [/[‘’]/g, "'"],
  [/`|\[\/?(?:code|quote)\]|<\/?(?:code|pre)>/gi, ""],
  [/^[ >|]+/gm, ""],
];

function toKey({ noradId, elements }: ParsedElementSet): string {
  return `${noradId} ${Math.round(elements.epochMs / SECOND_MS)}`;
}

/**
 * Reads TLEs of two or three lines, and CelesTrak's CSV and JSON, with any prose around them. It
 * reads all of them or throws an `ElementsError`, whose line numbers count the whole text's lines.
 */
export function parseElementSets(text: string): ParsedElementSet[] {
  if (text.length > MAX_TEXT_LENGTH) throw new ElementsError(TOO_LONG);
  const plain = REPAIRS.reduce((repaired, [from, to]) => repaired.replace(from, to), text);

  const messages = [...readJson(plain), ...readCsv(plain.split("\n"))];
  // Space-Track's CSV and JSON repeat each set as a TLE.
  const keys = new Set(messages.map(toKey));
  const sets = [...messages, ...readTles(plain).filter((set) => !keys.has(toKey(set)))];
  if (sets.length === 0) {
    throw new ElementsError(
      "No elements were found. Give both lines of a TLE, or CelesTrak’s JSON, or its CSV with the header.",
    );
  }
  return sets;
}
