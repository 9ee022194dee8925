import { uniq } from "es-toolkit";

import { HUBBLE_ID, ISS_ID, TIANGONG_ID } from "@skyglint/api/catalog/objects";
import type { Executor } from "@skyglint/db/client";
import {
  type PayloadNames,
  selectMissionNames,
  selectPayloadNames,
} from "@skyglint/db/queries/news";
import type { FeedArticle } from "@skyglint/feeds/news/article";

import { listPhrases, type Phrase, toNameKey } from "./phrases";

const MAX_TAGS = 12;
const NAMES_PER_QUERY = 2000;

/** Satellites that the press never calls by their catalog names. */
const WELL_KNOWN: [RegExp, number][] = [
  [/\bInternational\sSpace\sStation\b|\bISS\b/, ISS_ID],
  [/(?<!Edwin\s)\bHubble\b(?!(?:[’']s)?\s(?:[Cc]onstant|[Tt]ension|[Ll]aw|Network)\b)/, HUBBLE_ID],
  [/\bTiangong\b(?![- ][12]\b)|\bChinese\s[Ss]pace\s[Ss]tation\b/, TIANGONG_ID],
  [/\bWebb\s(?:Space\s)?[Tt]elescope\b|\bJWST\b/, 50463],
  [/\bChandra\sX-ray\b/, 25867],
];

const SENTENCE_OPENER = /^(?:An?|After|And|As|Both|But|For|From|In|On|The|These|This|When|With)$/;

/** What each name stands for, or null where several share it. */
type Names<Id> = Map<string, Id | null>;

export interface NameIndex {
  payloadIds: Set<number>;
  payloads: Names<number>;
  missions: Names<string>;
}

/** "NOAA 20 (JPSS-1)" is two names. */
function addNames<Id>(names: Names<Id>, fullNames: string[], id: Id): void {
  for (const key of fullNames.flatMap((name) => name.split(/[()]/)).map(toNameKey)) {
    names.set(key, names.has(key) && names.get(key) !== id ? null : id);
  }
}

export async function loadNameIndex(db: Executor): Promise<NameIndex> {
  const index: NameIndex = { payloadIds: new Set(), payloads: new Map(), missions: new Map() };
  for (const { id, name } of await selectMissionNames(db)) addNames(index.missions, [name], id);

  let batch: PayloadNames[] = [];
  do {
    batch = await selectPayloadNames(db, batch.at(-1)?.noradId ?? 0, NAMES_PER_QUERY);
    for (const { noradId, name, otherNames } of batch) {
      index.payloadIds.add(noradId);
      addNames(index.payloads, [name, ...otherNames], noradId);
    }
  } while (batch.length === NAMES_PER_QUERY);
  return index;
}

/** "Landsat 9" and "AO-91" can be nothing else. "Flight 15", "M2" and "Starlink 2026" can. */
function isNumberedName({ key }: Phrase): boolean {
  const isCommon = /^(?:block|demo|flight|group|mission|phase|stage|step|test) \d/.test(key);
  return /^\p{L}{2}.*\d/u.test(key) && !isCommon && !/ 20[0-4]\d$/.test(key);
}

/** "Blue Ghost 1" is not GHOST-1, though "These Landsat 9 images" are LANDSAT 9's. */
function startsItsName({ wordBefore }: Phrase): boolean {
  return !/^\p{Lu}\p{Ll}+$/u.test(wordBefore) || SENTENCE_OPENER.test(wordBefore);
}

/** A name that is also a word needs its noun: "the Terra satellite", "SWOT mission". */
function isCalledASatellite({ text, key, wordBefore, wordAfter }: Phrase): boolean {
  if (key.length < 3) return false;
  const hasNoun = /^(?:satellite|observatory|telescope|[Cc]ube[Ss]at)$/.test(wordAfter);
  if (text === text.toUpperCase()) return hasNoun || /^(?:mission|spacecraft)$/.test(wordAfter);
  return hasNoun && /^(?:[Tt]he|[’']s)$/.test(wordBefore);
}

function lookUp<Id>(names: Names<Id>, phrases: Phrase[]): Id[] {
  return phrases.map(({ key }) => names.get(key)).filter((id) => id !== undefined && id !== null);
}

/** The words that a reader sees: no addresses, no descriptions of images, no marks. */
function readText({ title, bodyMd }: FeedArticle): string {
  return `${title}\n${bodyMd.replace(/^!\[.*$|\]\(http\S*?\)|[[*\\]/gm, "")}`;
}

export interface Tags {
  noradIds: number[];
  launchIds: string[];
}

/** A wrong tag misleads and a missing one does not, so a doubtful name gets none. */
export function findTags(article: FeedArticle, index: NameIndex): Tags {
  const text = readText(article);
  const phrases = listPhrases(text);
  const numbered = phrases.filter(isNumberedName);
  const satellites = [...numbered.filter(startsItsName), ...phrases.filter(isCalledASatellite)];
  const wellKnown = WELL_KNOWN.filter(([name, id]) => index.payloadIds.has(id) && name.test(text));

  const noradIds = [...wellKnown.map(([, id]) => id), ...lookUp(index.payloads, satellites)];
  const launchIds = [...article.launchIds, ...lookUp(index.missions, numbered)];
  return {
    noradIds: uniq(noradIds).slice(0, MAX_TAGS),
    launchIds: uniq(launchIds).slice(0, MAX_TAGS),
  };
}
