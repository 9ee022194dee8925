import { once, sortBy } from "es-toolkit";

import { runToEnd, type SlicedWork } from "@/lib/slices";
import { type Group, GROUPS } from "@skyglint/api/catalog/groups";
import {
  findMatchedName,
  MATCH_GRADES,
  type MatchGrade,
  search,
  searchNames,
} from "@skyglint/api/catalog/search/match";
import type { FoundObject } from "@skyglint/api/catalog/search/schemas";
import {
  buildIndex,
  listNames,
  type Searchable,
  type SearchIndex,
} from "@skyglint/api/catalog/search/search-index";
import { orbitShape } from "@skyglint/astro/orbit/orbit";

import { type Catalog, elementsAt, findRow, launchAt, namesAt } from "./catalog";
import { findGroupSummary } from "./groups";
import { withoutOwnElements } from "./own-catalog";
import { findBatches, findLongestTrain, type Train } from "./trains";

export const MAX_SEARCH_RESULTS = 50;
/** With fewer letters, the starts of the groups' many keywords would bury the objects. */
const MIN_GROUP_START_LENGTH = 3;
/** What people call a train when they do not know whose it is. */
const TRAIN_WORDS = /\b(?:trains?|lights|(?:line|string|row|chain|trail) of)\b/;

interface CatalogHit {
  row: number;
  match: MatchGrade;
}

export interface CatalogMatches {
  groups: Group[];
  hits: CatalogHit[];
  /** The query's words, respelt if that is how they matched. */
  words: string[];
}

export type SearchItem =
  | { kind: "group"; group: Group }
  | { kind: "train"; train: Train }
  | { kind: "in-orbit"; row: number }
  | { kind: "out-of-orbit"; object: FoundObject };

const ownIndexes = new WeakMap<Catalog, SearchIndex>();

const getGroupIndex = once(() =>
  runToEnd(
    buildIndex(
      // All are prominent, which keeps them in the order in which they are offered.
      GROUPS.map(({ name, keywords }, id) => ({
        id,
        names: [name, ...keywords],
        isProminent: true,
      })),
    ),
  ),
);

function* listSearchables(catalog: Catalog, firstRow: number): Generator<Searchable> {
  for (let row = firstRow; row < catalog.size; row++) {
    yield {
      id: catalog.noradId[row]!,
      names: listNames(namesAt(catalog, row)),
      intlDesignator: launchAt(catalog, row).intlDesignator,
      // The bright objects are the famous ones.
      isProminent: catalog.bright[row] === 1,
    };
  }
}

export function buildSearchIndex(catalog: Catalog): SlicedWork<SearchIndex> {
  return buildIndex(listSearchables(catalog, 0));
}

/** The user's own objects are the last rows. They have an index to themselves, which is never stored. */
function searchOwnObjects(catalog: Catalog, query: string): { id: number; match: MatchGrade }[] {
  if (!catalog.own) return [];
  if (!ownIndexes.has(catalog)) {
    const searchables = listSearchables(catalog, withoutOwnElements(catalog).size);
    ownIndexes.set(catalog, runToEnd(buildIndex(searchables)));
  }
  return search(ownIndexes.get(catalog)!, query, MAX_SEARCH_RESULTS).hits.filter(isAsTyped);
}

function isAsTyped({ match }: { match: MatchGrade }): boolean {
  return match !== "respelt";
}

function searchGroups(query: string, mayRespell: boolean): Group[] {
  function isMeant(match: MatchGrade): boolean {
    if (match === "exact") return true;
    // "Cosmos 2251" means that satellite, and not the group of its debris.
    if (/\d/.test(query) || match === "inside") return false;
    if (match === "start") return query.trim().length >= MIN_GROUP_START_LENGTH;
    return match === "words" || mayRespell;
  }
  const { hits } = searchNames(getGroupIndex(), query, GROUPS.length);
  return hits.filter(({ match }) => isMeant(match)).map(({ id }) => GROUPS[id]!);
}

/** The groups and the objects in orbit that match, best first. The index may be an older catalog's. */
export function searchCatalog(catalog: Catalog, index: SearchIndex, query: string): CatalogMatches {
  const found = search(index, query, MAX_SEARCH_RESULTS);
  const own = searchOwnObjects(catalog, query);
  const bestFirst =
    own.length === 0
      ? found.hits
      : sortBy([...own, ...found.hits], [({ match }) => MATCH_GRADES.indexOf(match)]);
  const hits = bestFirst.flatMap(({ id, match }) => {
    const row = findRow(catalog, id);
    return row === undefined ? [] : { row, match };
  });
  const groups = searchGroups(query, !hits.some(isAsTyped)).filter(({ id }) =>
    findGroupSummary(catalog, id),
  );
  return { groups, hits, words: found.words };
}

/** One for each launch, the brightest first: "train", "starl", "starlink train", "line of lights". */
export function searchTrains(catalog: Catalog, query: string, nowMs: number): Train[] {
  const typed = query.toLowerCase();
  const meansAny = TRAIN_WORDS.test(typed);
  const batches = typed.length < MIN_GROUP_START_LENGTH ? [] : findBatches(catalog, nowMs);
  const named = batches.filter((batch) => {
    const name = batch.name.toLowerCase();
    const family = name.split(" ")[0]!;
    return family !== "satellite" && (meansAny ? typed.includes(family) : name.startsWith(typed));
  });
  const trains = (meansAny && named.length === 0 ? batches : named).flatMap(
    (batch) => findLongestTrain(catalog, batch, nowMs) ?? [],
  );
  const overheadMagnitude = ({ standardMagnitude, rows }: Train): number =>
    standardMagnitude + 5 * Math.log10(orbitShape(elementsAt(catalog, rows[0]!)!).perigeeKm / 1000);
  return sortBy(trains, [overheadMagnitude]);
}

export function matchedNameAt(catalog: Catalog, row: number, words: string[]): string | null {
  return findMatchedName(words, listNames(namesAt(catalog, row)));
}

/** Groups and trains lead. What is out of orbit passes an object in orbit only if it matches two grades better. */
export function listSearchItems(
  { groups, hits }: CatalogMatches,
  outOfOrbit: FoundObject[],
  trains: Train[] = [],
): SearchItem[] {
  // The server respells whatever it cannot find, though the phone may have found it as typed.
  const wasFound = groups.length > 0 || trains.length > 0 || hits.some(isAsTyped);
  const objects = [
    ...(trains.length > 0 ? hits.filter(isAsTyped) : hits).map(({ row, match }) => ({
      item: { kind: "in-orbit", row } as const,
      rank: MATCH_GRADES.indexOf(match),
    })),
    ...(wasFound ? outOfOrbit.filter(isAsTyped) : outOfOrbit).map((object) => ({
      item: { kind: "out-of-orbit", object } as const,
      rank: MATCH_GRADES.indexOf(object.match) + 1.5,
    })),
  ];
  return [
    ...groups.map((group) => ({ kind: "group", group }) as const),
    ...trains.map((train) => ({ kind: "train", train }) as const),
    ...sortBy(objects, ["rank"]).map(({ item }) => item),
  ];
}
