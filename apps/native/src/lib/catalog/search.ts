import type { SlicedWork } from "@/lib/slices";

import { type Catalog, findRow, textFieldsAt } from "./catalog";
import { addHits, buildKeyIndex, type KeyIndex, type RowsByKey } from "./key-index";

export const SEARCH_LIMIT = 50;
const FIRST_LAUNCH_YEAR = 1957;

export interface SearchIndex {
  catalog: Catalog;
  names: KeyIndex;
  /** By launch year, which spares a search the other years' digits. */
  designators: Map<string, KeyIndex>;
}

/** Only letters and digits count, so that case, accents, spaces and hyphens make no difference. */
function toKey(text: string): string {
  // Normalising is a call into the platform on Hermes, and few names need it.
  const plain = /[^ -~]/.test(text) ? text.normalize("NFKD") : text;
  return plain.toLowerCase().replace(/[^a-z0-9]+/g, "");
}

/** `SAUDISAT 1C (SO-50)` is also known by each of its parts. */
function listNameParts(name: string): string[] {
  return name.includes(" (") || name.includes(" &") ? name.split(/ [(&]/) : [];
}

function addKey(group: RowsByKey, key: string, row: number): void {
  const rows = group.get(key);
  if (rows) rows.push(row);
  else if (key) group.set(key, [row]);
}

export function* buildSearchIndex(catalog: Catalog): SlicedWork<SearchIndex> {
  // The bright objects are the famous ones, so they lead. Then the shorter a name, the closer it
  // is to a query that it holds.
  const namesByRank: RowsByKey[] = [];
  const designatorsByYear: Record<string, RowsByKey> = {};

  for (let row = 0; row < catalog.size; row++) {
    const { name, otherNames, intlDesignator } = textFieldsAt(catalog, row);
    for (const key of [name].concat(listNameParts(name), otherNames).map(toKey)) {
      addKey((namesByRank[catalog.bright[row] ? 0 : key.length] ??= new Map()), key, row);
    }
    const designator = intlDesignator.replace("-", "").toLowerCase();
    addKey((designatorsByYear[designator.slice(0, 4)] ??= new Map()), designator, row);
    yield;
  }

  const designators = new Map<string, KeyIndex>();
  for (const [year, group] of Object.entries(designatorsByYear)) {
    designators.set(year, yield* buildKeyIndex([group]));
  }
  return { catalog, designators, names: yield* buildKeyIndex(namesByRank.filter(Boolean)) };
}

/** `98067a` is short for `1998067a`. */
function expandDesignator(key: string): string {
  if (!/^\d{5}[a-z]{1,3}$/.test(key)) return key;
  return (Number(`19${key.slice(0, 2)}`) < FIRST_LAUNCH_YEAR ? "20" : "19") + key;
}

/** The rows that match a catalog number, a name or a designator, best first. */
export function searchCatalog(index: SearchIndex, query: string): number[] {
  const key = toKey(query);
  if (!key) return [];
  const hits = new Set<number>();

  const numbered = /^\d+$/.test(key) ? findRow(index.catalog, Number(key)) : undefined;
  if (numbered !== undefined) hits.add(numbered);

  addHits(hits, index.names, key, SEARCH_LIMIT);

  const designator = expandDesignator(key);
  const ofThatYear = index.designators.get(designator.slice(0, 4));
  if (ofThatYear) addHits(hits, ofThatYear, designator, SEARCH_LIMIT);
  return [...hits];
}
