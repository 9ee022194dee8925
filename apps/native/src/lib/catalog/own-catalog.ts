// The catalog store lays the user's own elements over the published catalog, here and nowhere else.
// To the rest of the app they are ordinary rows.
import { pick } from "es-toolkit";

import { isCatalogued } from "@skyglint/api/catalog/objects";

import { appendObjects } from "./build";
import { type Catalog, findRow, hasOrbit, type ObjectFacts } from "./catalog";
import { ELEMENT_FIELDS } from "./columns";
import { isNewerEpoch, type OwnSet } from "./own-elements";

export function withoutOwnElements(catalog: Catalog): Catalog {
  return catalog.own?.published ?? catalog;
}

/** The number under which a catalog has a set's object. */
export function findIdOfSet(catalog: Catalog | null, { noradId, ownId }: OwnSet): number {
  const isPublished = catalog && findRow(withoutOwnElements(catalog), noradId) !== undefined;
  return isPublished ? noradId : ownId;
}

function toFacts(set: OwnSet): ObjectFacts {
  return {
    ...pick(set, ["name", "intlDesignator"]),
    noradId: set.ownId,
    displayName: set.name,
    shortName: null,
    // So that Search finds it by that number.
    otherNames: [String(set.noradId)],
    summary: `Number ${set.noradId}, which the catalog lacks.`,
    groups: [],
    // That of a CubeSat, which most of them are.
    standardMagnitude: 9,
    type: "payload",
    owner: "",
    active: true,
    addedAtMs: set.elements.epochMs,
    launchDate: null,
    hostId: null,
    bright: false,
    rcsM2: null,
  };
}

/** A set for a published object counts while it is the newer. Any other is an object of its own. */
export function withOwnElements(current: Catalog, sets: OwnSet[]): Catalog {
  const published = withoutOwnElements(current);
  if (sets.length === 0) return published;

  const unpublished = sets.filter((set) => findIdOfSet(published, set) === set.ownId);
  const catalog = appendObjects(published, unpublished.map(toFacts));
  const rows: number[] = [];
  for (const set of sets) {
    const row = findRow(catalog, findIdOfSet(published, set))!;
    const isNewer = isNewerEpoch(set.elements.epochMs, catalog.elements.epochMs[row]!);
    if (hasOrbit(catalog, row) && !isNewer) continue;
    for (const field of ELEMENT_FIELDS) catalog.elements[field][row] = set.elements[field];
    rows.push(row);
  }
  return { ...catalog, own: { published, sets, rows } };
}

export function hasOwnElements(catalog: Catalog | null, noradId: number): boolean {
  return catalog?.own?.rows.some((row) => catalog.noradId[row] === noradId) ?? false;
}

/** The server scores only catalogued objects, and only by elements that it has served. */
export function isScorable(catalog: Catalog, noradId: number): boolean {
  return isCatalogued(noradId) && !hasOwnElements(catalog, noradId);
}
