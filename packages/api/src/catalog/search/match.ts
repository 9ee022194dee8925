// How a query finds objects, on the phone and on the server alike.
import { minBy, sumBy, uniq, uniqBy } from "es-toolkit";

import { parseDesignator } from "../designators";
import { ID_MARK, JOINED_MARK, type SearchIndex, toLine } from "./search-index";
import { foldText, joinLetters, listRespellings, splitWords } from "./words";

/** Best first. */
export const MATCH_GRADES = ["exact", "words", "start", "inside", "respelt"] as const;
export type MatchGrade = (typeof MATCH_GRADES)[number];

/** Each costs a scan of the names. */
const MAX_RESPELLINGS = 3;

/** What people type around a name or a number. */
const FILLER = /\b(?:the|satellites?|norad|cospar|catalog(?:ue)?|number|id)\b/g;

/** The ways in which names can hold a query, best first. */
const TIERS = {
  wholeName: 0,
  leadingWords: 1,
  words: 2,
  nameStart: 3,
  wordStarts: 4,
  anywhere: 5,
  none: 6,
};

interface Hit {
  id: number;
  match: MatchGrade;
}

interface SearchResult {
  /** Best first. */
  hits: Hit[];
  /** The query's words, respelt if that is how they matched. */
  words: string[];
}

/** A number, or a Latin letter or two, is inside too many words to count anywhere but at a start. */
function toLoosestNeedle(word: string): string {
  return /^(?:\d+|[a-z]{1,2})$/.test(word) ? ` ${word}` : word;
}

function createRanker(words: string[]): (line: string) => number {
  const start = `| ${words.join(" ")}`;
  const joinedStart = joinLetters(start);
  const wholeName = `${joinedStart} |`;
  const leadingWords = `${start} `;
  const joinedLeadingWords = `${joinedStart} `;
  const wholeWords = words.map((word) => ` ${word} `);
  const wordStarts = words.map((word) => ` ${word}`);

  return (line) => {
    const has = (needle: string): boolean => line.includes(needle);
    if (has(wholeName)) return TIERS.wholeName;
    if (has(leadingWords) || has(joinedLeadingWords)) return TIERS.leadingWords;
    if (wholeWords.every(has)) return TIERS.words;
    if (has(joinedStart)) return TIERS.nameStart;
    if (wordStarts.every(has)) return TIERS.wordStarts;
    // Words that are run together hold others by chance, as "rocketstage" holds "ets".
    const plain = line.split(JOINED_MARK, 1)[0]!;
    const isInside = words.every(
      (word) => has(` ${word}`) || plain.includes(toLoosestNeedle(word)),
    );
    return isInside ? TIERS.anywhere : TIERS.none;
  };
}

function toGrade(tier: number): MatchGrade {
  if (tier === TIERS.wholeName) return "exact";
  if (tier <= TIERS.words) return "words";
  return tier <= TIERS.wordStarts ? "start" : "inside";
}

/** Where the next line with every needle starts, or -1. Each skips ahead for the rest, in one scan. */
function findLine(text: string, needles: string[], from: number): number {
  let start = from;
  let end = from;
  for (let step = 0, foundCount = 0; foundCount < needles.length; step++, foundCount++) {
    const at = text.indexOf(needles[step % needles.length]!, start);
    if (at < 0) return -1;
    if (at > end) {
      start = text.lastIndexOf("\n", at);
      end = text.indexOf("\n", at);
      foundCount = 0;
    }
  }
  return start;
}

/** For each tier, where the ids of its lines start. With enough of one kind, it looks only for better. */
function findLinesByTier(text: string, words: string[], limit: number): number[][] {
  const distinct = uniq(words);
  const stages = [
    { worstTier: TIERS.anywhere, needles: distinct.map(toLoosestNeedle) },
    { worstTier: TIERS.wordStarts, needles: distinct.map((word) => ` ${word}`) },
    { worstTier: TIERS.words, needles: distinct.map((word) => ` ${word} `) },
  ];
  const rank = createRanker(words);
  const startsByTier: number[][] = Object.values(TIERS).map(() => []);

  let from = 0;
  for (const { worstTier, needles } of stages) {
    let count = sumBy(startsByTier.slice(0, worstTier + 1), ({ length }) => length);
    while (count < limit) {
      const start = findLine(text, needles, from);
      if (start < 0) return startsByTier;
      const namesEnd = text.indexOf(ID_MARK, start);
      const tier = rank(text.slice(start, namesEnd));
      startsByTier[tier]!.push(namesEnd + 1);
      if (tier <= worstTier) count++;
      from = text.indexOf("\n", namesEnd);
    }
  }
  return startsByTier;
}

function findByWords({ names }: SearchIndex, words: string[], limit: number): Hit[] {
  const hits: Hit[] = [];
  for (const [tier, starts] of findLinesByTier(names, words, limit).entries()) {
    if (tier === TIERS.none) break;
    for (const start of starts) {
      const ids = names
        .slice(start, names.indexOf("\n", start))
        .split(ID_MARK, limit - hits.length);
      for (const id of ids) hits.push({ id: Number(id), match: toGrade(tier) });
      if (hits.length === limit) return hits;
    }
  }
  return hits;
}

function listUnknownWords(vocabulary: string, words: string[]): string[] {
  return words.filter((word) => /\D/.test(word) && !vocabulary.includes(word));
}

/** Respells the words that no name has. If there are none, any one word may be the slip. */
function listRespeltQueries({ vocabulary }: SearchIndex, words: string[]): string[][] {
  const respell = (query: string[], slip: string): string[][] =>
    listRespellings(vocabulary, slip).map((meant) =>
      query.map((word) => (word === slip ? meant : word)),
    );

  const unknown = listUnknownWords(vocabulary, words);
  if (unknown.length === 0) return words.flatMap((word) => respell(words, word));
  return unknown.reduce(
    (queries, slip) => queries.slice(0, MAX_RESPELLINGS).flatMap((query) => respell(query, slip)),
    [words],
  );
}

function findByRespelling(index: SearchIndex, typed: string[], limit: number): SearchResult {
  for (const words of listRespeltQueries(index, typed).slice(0, MAX_RESPELLINGS)) {
    const hits = findByWords(index, words, limit);
    if (hits.length > 0) return { hits: hits.map(({ id }) => ({ id, match: "respelt" })), words };
  }
  return { hits: [], words: typed };
}

/** Such as `25544`, `025544` or `25,544`. */
function findByNumber(text: string): Hit[] {
  if (!/^(?:\d{1,9}|\d{1,3}[,. ]\d{3})$/.test(text)) return [];
  return [{ id: Number(text.replace(/\D/, "")), match: "exact" }];
}

function findByDesignator({ designators }: SearchIndex, text: string, limit: number): Hit[] {
  const designator = parseDesignator(text);
  if (!designator) return [];
  const launch = `\n${designator.prefix}`;
  const pieces = new RegExp(` ${designator.piece}([A-Z]*)${ID_MARK}(\\d+)`, "g");

  const hits: Hit[] = [];
  for (let at = designators.indexOf(launch); at >= 0;) {
    const end = designators.indexOf("\n", at + 1);
    for (const found of designators.slice(at, end).matchAll(pieces)) {
      hits.push({ id: Number(found[2]), match: found[1] ? "start" : "exact" });
      if (hits.length === limit) return hits;
    }
    at = designators.indexOf(launch, end);
  }
  return hits;
}

/** Folded, and without filler words or the punctuation at its ends. */
function cleanQuery(query: string): string {
  const folded = foldText(query);
  return folded.replace(FILLER, "").replace(/^[\s#:."']+|[\s.,?!"']+$/g, "") || folded;
}

/** Finds by the words of names, in any order. If they find nothing as typed, it allows for a slip. */
export function searchNames(index: SearchIndex, query: string, limit: number): SearchResult {
  const words = splitWords(cleanQuery(query));
  // On the way to "oneweb 0012", the zeros are no number yet.
  if (words.length > 1 && words[words.length - 1] === "0") words.pop();
  if (words.length === 0) return { hits: [], words };

  const areKnown = listUnknownWords(index.vocabulary, words).length === 0;
  const hits = areKnown ? findByWords(index, words, limit) : [];
  return hits.length > 0 ? { hits, words } : findByRespelling(index, words, limit);
}

/** Finds by catalog number, designator or name. A number is a hit even if no object has it. */
export function search(index: SearchIndex, query: string, limit: number): SearchResult {
  const text = cleanQuery(query);
  const { hits, words } = searchNames(index, query, limit);
  const found = findByNumber(text).concat(findByDesignator(index, text, limit), hits);
  const bestFirst = MATCH_GRADES.flatMap((grade) => found.filter(({ match }) => match === grade));
  return { hits: uniqBy(bestFirst, ({ id }) => id).slice(0, limit), words };
}

/** The other name that a result was found by, unless the name that it is shown under explains it. */
export function findMatchedName(words: string[], [shown, ...others]: string[]): string | null {
  const rank = createRanker(words);
  const rankName = (name: string): number => rank(toLine([name]));
  if (rankName(shown!) < TIERS.anywhere) return null;
  const best = minBy(others, rankName);
  return best && rankName(best) < rankName(shown!) ? best : null;
}
