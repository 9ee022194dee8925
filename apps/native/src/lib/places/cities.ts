import { deburr, range } from "es-toolkit";

import type { Observer } from "@skyglint/astro/geometry/frames";

const MAX_RESULTS = 50;

/**
 * A city's rank by size is multiplied by the penalty for how it matched. So Rome, whose other name
 * is Roma, comes before the town of Roma, and York before New York.
 */
const PENALTIES = {
  name: 1,
  otherName: 10,
  startOfName: 30,
  region: 100,
  laterWord: 300,
  startOfOtherName: 1000,
  startOfRegion: 1000,
};
/** Evens out the first few ranks, whose cities differ little in size. */
const RANK_OFFSET = 50;
/** GeoNames spells some cities one way and some the other, so either is a city's own name. */
const SAINT = ["saint", "st"];

export interface City {
  name: string;
  /** "Ontario, Canada". */
  region: string;
  observer: Observer;
  timeZone: string;
}

/** One row for each city, biggest first. Columns load far faster than objects. */
export interface CityTable {
  name: string[];
  /**
   * Every name as a space and its search words run together: its own, then its others between bars,
   * then its own from each later word on. As in " thehague| denhaag| lahaye|, hague".
   */
  keys: string[];
  latDeg: number[];
  lonDeg: number[];
  heightM: number[];
  regionIndex: number[];
  timeZoneIndex: number[];
  /** `words` has a space on both sides of each search word. */
  regions: { name: string; words: string }[];
  timeZones: string[];
}

/** An import would build the whole table at start-up, and few launches need it. */
export function loadCities(): CityTable {
  return require("./cities.generated.json");
}

export function toSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

function cityAt(table: CityTable, row: number): City {
  return {
    name: table.name[row]!,
    region: table.regions[table.regionIndex[row]!]!.name,
    observer: {
      latDeg: table.latDeg[row]!,
      lonDeg: table.lonDeg[row]!,
      heightM: table.heightM[row]!,
    },
    timeZone: table.timeZones[table.timeZoneIndex[row]!]!,
  };
}

function rateName(keys: string, typed: string): number {
  if (!keys.includes(typed)) return Infinity;
  if (keys.startsWith(`${typed}|`)) return PENALTIES.name;
  if (keys.includes(`|${typed}|`)) return PENALTIES.otherName;
  if (keys.startsWith(typed)) return PENALTIES.startOfName;
  if (keys.includes(`,${typed}`)) return PENALTIES.laterWord;
  return keys.includes(`|${typed}`) ? PENALTIES.startOfOtherName : Infinity;
}

/** Whole words count for more, so that "MI" is Michigan before it is the start of Mississippi. */
function rateRegion(words: string, typed: string[]): number {
  if (!typed.every((word) => words.includes(` ${word}`))) return Infinity;
  return typed.every((word) => words.includes(` ${word} `)) ? 1 : PENALTIES.startOfRegion;
}

/** The best matches. The leading words name the city, and the rest its region or country. */
export function searchCities(table: CityTable, query: string): City[] {
  if (query.trim() === "") return range(MAX_RESULTS).map((row) => cityAt(table, row));
  const words = toSearchWords(query);
  const [firstWord] = words;
  if (!firstWord) return [];

  const readings = (SAINT.includes(firstWord) ? SAINT : [firstWord]).flatMap((start) =>
    words.map((_, index) => ({
      name: ` ${start}${words.slice(1, index + 1).join("")}`,
      region: words.slice(index + 1),
    })),
  );
  const needle = ` ${firstWord}`;
  const regionPenalties = table.regions.map((region) =>
    region.words.includes(needle) ? PENALTIES.region * rateRegion(region.words, words) : Infinity,
  );

  // One letter matches most cities, so only the best are kept, and the rest never sorted.
  const best: { row: number; score: number }[] = [];
  let maxScore = Infinity;
  const { keys: keysByRow, regionIndex: regionIndexes } = table;
  for (let row = 0, count = keysByRow.length; row < count && row + RANK_OFFSET < maxScore; row++) {
    const keys = keysByRow[row]!;
    const regionIndex = regionIndexes[row]!;
    let penalty = regionPenalties[regionIndex]!;
    if (keys.includes(needle)) {
      const regionWords = table.regions[regionIndex]!.words;
      for (const { name, region } of readings) {
        const namePenalty = rateName(keys, name);
        if (namePenalty < penalty) {
          penalty = Math.min(penalty, namePenalty * rateRegion(regionWords, region));
        }
      }
    }
    const score = (row + RANK_OFFSET) * penalty;
    if (score >= maxScore) continue;
    best.splice(best.filter((match) => match.score <= score).length, 0, { row, score });
    best.splice(MAX_RESULTS);
    maxScore = best[MAX_RESULTS - 1]?.score ?? Infinity;
  }
  return best.map(({ row }) => cityAt(table, row));
}
