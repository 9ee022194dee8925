import { deburr } from "es-toolkit";

/** A shorter word is one slip away from too many others. */
const MIN_RESPELT_LENGTH = 4;

const NOT_ASCII = /[^ -~]/;
const WORD = /[\p{L}\p{M}]+|[1-9]\d*|0(?!\d)/gu;
/** The same for ASCII, which nearly every name is. Hermes runs it several times faster. */
const ASCII_WORD = /[a-z]+|[1-9]\d*|0(?!\d)/g;

/** In lower case and without accents. Other scripts stay. */
export function foldText(text: string): string {
  return (NOT_ASCII.test(text) ? deburr(text.normalize("NFKC")) : text).toLowerCase();
}

/** Runs of letters, and numbers without their leading zeros: `AO-07` gives `ao` and `7`. */
export function splitWords(text: string): string[] {
  return foldText(text).match(NOT_ASCII.test(text) ? WORD : ASCII_WORD) ?? [];
}

/** `es hail 2` gives `eshail 2`. */
export function joinLetters(phrase: string): string {
  return phrase.replace(/([a-z]) (?=[a-z])/g, "$1");
}

/** What `typed` becomes when its first difference from `word` is taken for each kind of slip. */
function listCorrections(typed: string, word: string): string[] {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const before = typed.slice(0, at);
  const after = typed.slice(at + 1);
  return [
    before + after,
    before + word.charAt(at) + after,
    before + word.charAt(at) + typed.slice(at),
    before + after.charAt(0) + typed.charAt(at) + after.slice(1),
  ];
}

function findWordsHolding(vocabulary: string, part: string): string[] {
  const words: string[] = [];
  for (let at = vocabulary.indexOf(part); at >= 0;) {
    const end = vocabulary.indexOf(" ", at + 1);
    words.push(vocabulary.slice(vocabulary.lastIndexOf(" ", at) + 1, end));
    at = vocabulary.indexOf(part, end);
  }
  return words;
}

/**
 * What `typed` may have been meant as, but for one letter too many, wrong, missing or swapped: whole
 * words of the vocabulary, then starts of words. The vocabulary has a space each side of every word.
 */
export function listRespellings(vocabulary: string, typed: string): string[] {
  if (typed.length < MIN_RESPELT_LENGTH || /\d/.test(typed)) return [];
  // A slip leaves one half as it should be, unless it swaps the two letters in the middle.
  const head = typed.slice(0, typed.length >> 1);
  const tail = typed.slice(head.length);
  const swapped = head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1);
  const candidates = [` ${head}`, tail, swapped].flatMap((part) =>
    findWordsHolding(vocabulary, part),
  );

  const wholeWords: string[] = [];
  const starts: string[] = [];
  for (const word of candidates) {
    for (const correction of listCorrections(typed, word)) {
      if (correction === word) wholeWords.push(word);
      else if (correction.length > MIN_RESPELT_LENGTH && word.startsWith(correction)) {
        starts.push(correction);
      }
    }
  }
  return [...new Set(wholeWords.concat(starts))].filter((word) => word !== typed);
}
