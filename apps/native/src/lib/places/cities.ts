import { deburr } from "es-toolkit";

import type { GroundPoint } from "@skyglint/astro/geometry/ground";

export interface City extends GroundPoint {
  name: string;
  /** "Ontario, Canada". */
  region: string;
  /** Its name, other spellings and region, as words of `toSearchWords` with spaces between. */
  words: string;
}

/** Matches from the start of a word. Spaces may be missing or extra, and words may be skipped. */
function toPattern(words: string[]): RegExp {
  const spellings = words.map((word) => word.split("").join(" ?"));
  return new RegExp(`\\b${spellings.join("(?:.* )?")}`);
}

/** Biggest first. An import would build the whole list at start-up, and few launches need it. */
export function loadCities(): City[] {
  return require("./cities.generated.json");
}

export function toSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Names that begin with the query come first. Within that, the cities keep their order. */
export function searchCities(cities: City[], query: string): City[] {
  if (query.trim() === "") return cities;
  const words = toSearchWords(query);
  if (words.length === 0) return [];

  const pattern = toPattern(words);
  const byName: City[] = [];
  const others: City[] = [];
  for (const city of cities) {
    const position = city.words.search(pattern);
    if (position === 0) byName.push(city);
    else if (position > 0) others.push(city);
  }
  return byName.concat(others);
}
