import { splitName } from "../catalog/names";

const MAX_WORDS = 5;

/** A run of whole words that starts with a capital, and so could be a name. */
export interface Phrase {
  text: string;
  key: string;
  wordBefore: string;
  wordAfter: string;
}

/** A number is a word of its own, so "SENTINEL-6A" and "Sentinel6a" both give "sentinel 6 a". */
export function toNameKey(name: string): string {
  return splitName(name.replace(/\d+/g, " $& ")).join(" ");
}

/** Punctuation and a possessive `’s` are words of their own, which no phrase runs through. */
function splitWords(text: string): string[] {
  return text.match(/[’']s\b|[\p{L}\d]+(?:[-‑][\p{L}\d]+|[.,]\d+)*|[^\p{Zs}]/gu) ?? [];
}

export function listPhrases(text: string): Phrase[] {
  const words = splitWords(text);
  const phrases: Phrase[] = [];
  for (const [start, first] of words.entries()) {
    if (!/^\p{Lu}/u.test(first)) continue;
    for (let end = start + 1; end <= start + MAX_WORDS; end++) {
      const phrase = words.slice(start, end).join(" ");
      const wordBefore = words[start - 1] ?? "";
      const wordAfter = words[end] ?? "";
      phrases.push({ text: phrase, key: toNameKey(phrase), wordBefore, wordAfter });
      if (!/^[\p{L}\d]/u.test(wordAfter)) break;
    }
  }
  return phrases;
}
