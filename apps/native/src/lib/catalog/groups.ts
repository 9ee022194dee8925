import { range, sortBy } from "es-toolkit";

import { type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";

import { type Catalog, elementsAt } from "./catalog";

const MAX_SAMPLED_ORBITS = 40;
/** The highest tenth is left out, or one distant telescope would shrink the rest to a speck. */
const TYPICAL_SHARE = 0.9;

export interface GroupSummary {
  /** Of its members with a published orbit, which are the ones that the Globe can show. */
  count: number;
  firstRow: number;
  /** An even sample of their orbits, lowest first. */
  orbits: OrbitElements[];
  /** The highest that any of `orbits` goes. */
  apogeeKm: number;
}

const summariesByCatalog = new WeakMap<Catalog, Map<string, GroupSummary>>();

function summarise(catalog: Catalog, rows: number[]): GroupSummary {
  const size = Math.min(rows.length, MAX_SAMPLED_ORBITS);
  const sample = range(size).map((index) =>
    elementsAt(catalog, rows[Math.floor((index * rows.length) / size)]!)!,
  );
  const orbits = sortBy(sample, [(orbit) => orbitShape(orbit).apogeeKm]).slice(
    0,
    Math.round(size * TYPICAL_SHARE),
  );
  return {
    count: rows.length,
    firstRow: rows[0]!,
    orbits,
    apogeeKm: orbitShape(orbits.at(-1)!).apogeeKm,
  };
}

function summariseAll(catalog: Catalog): Map<string, GroupSummary> {
  const { size, groupSet, groupSets } = catalog;
  const { meanMotion } = catalog.elements;
  const rowsBySet = groupSets.map((): number[] => []);
  for (let row = 0; row < size; row++) {
    if (meanMotion[row]! > 0) rowsBySet[groupSet[row]!]!.push(row);
  }

  const rowsByGroup = new Map<string, number[]>();
  groupSets.forEach((ids, index) => {
    for (const id of ids)
      rowsByGroup.set(id, (rowsByGroup.get(id) ?? []).concat(rowsBySet[index]!));
  });
  const filled = [...rowsByGroup].filter(([, rows]) => rows.length > 0);
  return new Map(filled.map(([id, rows]) => [id, summarise(catalog, rows)]));
}

/** Undefined for a group with nothing to show. The first call for a catalog reads all its rows. */
export function findGroupSummary(catalog: Catalog, id: string): GroupSummary | undefined {
  if (!summariesByCatalog.has(catalog)) summariesByCatalog.set(catalog, summariseAll(catalog));
  return summariesByCatalog.get(catalog)!.get(id);
}
