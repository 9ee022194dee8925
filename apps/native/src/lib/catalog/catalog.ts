import { union } from "es-toolkit";

import { type ElementSet, OBJECT_TYPES, type ObjectSummary } from "@skyglint/api/catalog/objects";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import type { Orbit } from "@skyglint/astro/orbit/orbit";

import { type Columns, findFirstAtLeast } from "./columns";
import type { OwnSet } from "./own-elements";

/**
 * Every object in Earth orbit, one to a row, in order of catalog number. It never changes: a sync
 * makes a new one.
 */
export interface Catalog extends Columns {
  /**
   * Each distinct set of names, launch and summary, with `ENTRY_END` on both sides. One string
   * weighs far less than 100,000.
   */
  text: string;
  /** Owner codes. */
  owners: string[];
  /** Each distinct list of group ids. */
  groupSets: string[][];
  /** Set if the user has elements of their own: the catalog without them, and the rows that use them. */
  own?: { published: Catalog; sets: OwnSet[]; rows: number[] };
}

export interface ObjectFacts extends ObjectSummary {
  /** For labels, where the display name is long. */
  shortName: string | null;
  /** One sentence that says what it is. Empty in a migrated cache. */
  summary: string;
  groups: string[];
  standardMagnitude: number;
  otherNames: string[];
  intlDesignator: string;
  owner: string;
  active: boolean;
  addedAtMs: number;
  /** As `YYYY-MM-DD`. */
  launchDate: string | null;
  hostId: number | null;
  bright: boolean;
  rcsM2: number | null;
}

export interface CatalogObject extends ObjectFacts {
  elements: ElementSet | null;
}

type Names = Pick<ObjectFacts, "name" | "displayName" | "shortName" | "otherNames">;
type Launch = Pick<ObjectFacts, "intlDesignator" | "launchDate">;

const SEPARATOR = "\u001f";
export const ENTRY_END = "\u001e";
/** The letters that end a designator. As a number in base 36, they fit in 16 bits. */
const PIECE = /[A-Z]{0,3}$/;
const PIECE_RADIX = 36;

export function packNames({ name, displayName, shortName, otherNames }: Names): string {
  return [name, displayName === name ? "" : displayName, shortName ?? ""]
    .concat(otherNames)
    .join(SEPARATOR);
}

export function packLaunch({ intlDesignator, launchDate }: Launch): string {
  return intlDesignator.replace(PIECE, "") + SEPARATOR + (launchDate ?? "");
}

export function packPiece({ intlDesignator }: Launch): number {
  return Number.parseInt(PIECE.exec(intlDesignator)![0] || "0", PIECE_RADIX);
}

function readEntry({ text }: Catalog, start: number): string {
  return text.slice(start, text.indexOf(ENTRY_END, start));
}

export function namesAt(catalog: Catalog, row: number): Names {
  const parts = readEntry(catalog, catalog.namesStart[row]!).split(SEPARATOR);
  return {
    name: parts[0]!,
    displayName: parts[1] || parts[0]!,
    shortName: parts[2] || null,
    otherNames: parts.slice(3),
  };
}

export function launchAt(catalog: Catalog, row: number): Launch {
  const parts = readEntry(catalog, catalog.launchStart[row]!).split(SEPARATOR);
  const piece = catalog.piece[row];
  return {
    intlDesignator: parts[0]! + (piece ? piece.toString(PIECE_RADIX).toUpperCase() : ""),
    launchDate: parts[1] || null,
  };
}

/** The name to show where room is short. */
export function shortNameOf({
  shortName,
  displayName,
}: Pick<ObjectFacts, "shortName" | "displayName">): string {
  return shortName ?? displayName;
}

export function findRow(catalog: Catalog, noradId: number): number | undefined {
  const row = findFirstAtLeast(catalog.noradId, noradId);
  return catalog.noradId[row] === noradId ? row : undefined;
}

/** A docked craft counts as its host: in the sky they are one light. */
export function findHostOrOwnRow(catalog: Catalog, noradId: number): number | undefined {
  const row = findRow(catalog, noradId);
  const hostId = row === undefined ? 0 : catalog.hostId[row]!;
  return hostId ? findRow(catalog, hostId) : row;
}

/** Objects that the catalog lacks are left out. */
export function findRows(catalog: Catalog, noradIds: number[]): number[] {
  return noradIds.flatMap((noradId) => findRow(catalog, noradId) ?? []);
}

function findRowsWith(column: Uint8Array | Uint16Array | Uint32Array, value: number): number[] {
  const rows: number[] = [];
  for (let row = column.indexOf(value); row >= 0; row = column.indexOf(value, row + 1))
    rows.push(row);
  return rows;
}

/** The group of the brightest. A migrated cache has no groups, but does have CelesTrak's list. */
export function findBrightRows({ bright, groupSet, groupSets }: Catalog): number[] {
  const members = groupSets.flatMap((ids, index) =>
    ids.includes("brightest") ? findRowsWith(groupSet, index) : [],
  );
  return union(findRowsWith(bright, 1), members);
}

/** By date as well as designator, since what a station releases has the station's designator. */
export function findLaunchRows({ text, launchStart }: Catalog, launch: Launch): number[] {
  // New launches are asked for most, and come last.
  const at = text.lastIndexOf(ENTRY_END + packLaunch(launch) + ENTRY_END);
  return at < 0 ? [] : findRowsWith(launchStart, at + ENTRY_END.length);
}

export function factsAt(catalog: Catalog, row: number): ObjectFacts {
  const { name, displayName, shortName, otherNames } = namesAt(catalog, row);
  const { intlDesignator, launchDate } = launchAt(catalog, row);
  const rcsM2 = catalog.rcsM2[row]!;
  return {
    noradId: catalog.noradId[row]!,
    name,
    displayName,
    shortName,
    summary: readEntry(catalog, catalog.summaryStart[row]!),
    groups: catalog.groupSets[catalog.groupSet[row]!]!,
    standardMagnitude: catalog.standardMagnitude[row]!,
    otherNames,
    intlDesignator,
    type: OBJECT_TYPES[catalog.type[row]!]!,
    owner: catalog.owners[catalog.owner[row]!]!,
    active: catalog.active[row] === 1,
    addedAtMs: catalog.addedAtMs[row]!,
    launchDate,
    hostId: catalog.hostId[row] || null,
    bright: catalog.bright[row] === 1,
    rcsM2: Number.isNaN(rcsM2) ? null : rcsM2,
  };
}

export function hasOrbit(catalog: Catalog, row: number): boolean {
  return catalog.elements.meanMotion[row]! > 0;
}

export function elementsAt(catalog: Catalog, row: number): ElementSet | null {
  if (!hasOrbit(catalog, row)) return null;
  const { elements } = catalog;
  return {
    noradId: catalog.noradId[row]!,
    epochMs: elements.epochMs[row]!,
    meanMotion: elements.meanMotion[row]!,
    eccentricity: elements.eccentricity[row]!,
    inclination: elements.inclination[row]!,
    raan: elements.raan[row]!,
    argPerigee: elements.argPerigee[row]!,
    meanAnomaly: elements.meanAnomaly[row]!,
    bstar: elements.bstar[row]!,
  };
}

/** An orbit weighs 4 KB and takes 25 µs to make, so make one when needed and let it go. */
export function orbitAt(catalog: Catalog, row: number): Orbit | null {
  const elements = elementsAt(catalog, row);
  return elements && createOrbitUntilDecay(elements);
}

export function objectAt(catalog: Catalog, row: number): CatalogObject {
  return { ...factsAt(catalog, row), elements: elementsAt(catalog, row) };
}

export function findObject(catalog: Catalog, noradId: number): CatalogObject | undefined {
  const row = findRow(catalog, noradId);
  return row === undefined ? undefined : objectAt(catalog, row);
}
