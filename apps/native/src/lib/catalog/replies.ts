// Zod would take about a second of Hermes's time over the 700,000 values of these two replies,
// so it checks their outline, and plain tests check the values.
import { z } from "zod";

import type { SlicedWork } from "@/lib/slices";
import {
  type CatalogColumns,
  CatalogReply,
  type ElementColumns,
} from "@skyglint/api/catalog/catalog";

const LAST_DATE_MS = 8.64e15;

type Check = (value: unknown) => boolean;
type Checks<Table> = Record<keyof Table, Check>;

const isNumber: Check = Number.isFinite;
const isText: Check = (value) => typeof value === "string";
const isFlag: Check = (value) => typeof value === "boolean";
const isNumberOrNull: Check = (value) => value === null || isNumber(value);

const OBJECT_CHECKS: Checks<CatalogColumns> = {
  noradId: Number.isInteger,
  name: isText,
  otherNames: (value) => Array.isArray(value) && value.every(isText),
  intlDesignator: isText,
  type: isText,
  owner: isText,
  active: isFlag,
  addedAtMs: isNumber,
  launchDate: (value) => value === null || isText(value),
  hostId: isNumberOrNull,
  bright: isFlag,
  rcsM2: isNumberOrNull,
};

const ELEMENT_CHECKS: Checks<ElementColumns> = {
  noradId: Number.isInteger,
  epochMs: (value) => typeof value === "number" && Math.abs(value) <= LAST_DATE_MS,
  meanMotion: isNumber,
  eccentricity: isNumber,
  inclination: isNumber,
  raan: isNumber,
  argPerigee: isNumber,
  meanAnomaly: isNumber,
  bstar: isNumber,
};

const CatalogOutline = CatalogReply.extend({ objects: z.record(z.string(), z.unknown()) });

/** Such as `"raan":[38.9,236]`. */
const NUMBER_COLUMN = /"(\w+)":(\[[-+.,\deE]*\])/g;

function* checkTable<Table extends { noradId: number[] }>(
  unchecked: Record<string, unknown>,
  checks: Checks<Table>,
): SlicedWork<Table> {
  const lengths = new Set<number>();
  for (const [field, check] of Object.entries<Check>(checks)) {
    yield;
    const column = unchecked[field];
    if (!Array.isArray(column) || !column.every(check)) throw new Error(`Bad column: ${field}`);
    lengths.add(column.length);
  }
  if (lengths.size > 1) throw new Error("The columns differ in length");

  const table = unchecked as Table;
  const isAscending = table.noradId.every((id, index, ids) => id > (ids[index - 1] ?? 0));
  if (!isAscending) throw new Error("The rows are out of order");
  return table;
}

/** Throws unless `json` is a whole reply of `GET /catalog`. */
export function* parseCatalogReply(json: string): SlicedWork<CatalogReply> {
  const outline = CatalogOutline.parse(JSON.parse(json));
  const objects = yield* checkTable<CatalogColumns>(outline.objects, OBJECT_CHECKS);
  if (outline.replacement && objects.noradId.length === 0) throw new Error("The catalog is empty");
  return { ...outline, objects };
}

/**
 * Throws unless `json` holds every column of `GET /elements`. It arrives whole at most syncs, while
 * the Globe is in use, and parsing it at once would take four slices' time.
 */
export function* parseElementsReply(json: string): SlicedWork<ElementColumns> {
  if (!json.trimEnd().endsWith("}")) throw new SyntaxError("The JSON is cut short");
  const columns: Record<string, unknown> = {};
  for (const [, field, values] of json.matchAll(NUMBER_COLUMN)) {
    yield;
    columns[field!] = JSON.parse(values!);
  }
  const elements = yield* checkTable<ElementColumns>(columns, ELEMENT_CHECKS);
  if (elements.noradId.length === 0) throw new Error("There are no element sets");
  return elements;
}
