// Zod would take about a second of Hermes's time over the 700,000 values of these two replies,
// so it checks their outline, and plain tests check the values.
import { z } from "zod";

import type { SlicedWork } from "@/lib/slices";
import {
  type CatalogColumns,
  CatalogReply,
  type ElementColumns,
} from "@skyglint/api/catalog/catalog";

const MAX_DATE_MS = 8.64e15;

type Check = (value: unknown) => boolean;
type Checks<Table> = Record<keyof Table, Check>;

const isNumber: Check = Number.isFinite;
const isText: Check = (value) => typeof value === "string";
const isFlag: Check = (value) => typeof value === "boolean";
const isNumberOrNull: Check = (value) => value === null || isNumber(value);
const isTextOrNull: Check = (value) => value === null || isText(value);
const isTextList: Check = (value) => Array.isArray(value) && value.every(isText);

const OBJECT_CHECKS: Checks<Omit<CatalogColumns, "summaryIndex">> = {
  noradId: Number.isInteger,
  name: isText,
  displayName: isText,
  shortName: isTextOrNull,
  groups: isTextList,
  standardMagnitude: isNumber,
  otherNames: isTextList,
  intlDesignator: isText,
  type: isText,
  owner: isText,
  active: isFlag,
  addedAtMs: isNumber,
  launchDate: isTextOrNull,
  hostId: isNumberOrNull,
  bright: isFlag,
  rcsM2: isNumberOrNull,
};

const ELEMENT_CHECKS: Checks<ElementColumns> = {
  noradId: Number.isInteger,
  epochMs: (value) => typeof value === "number" && Math.abs(value) <= MAX_DATE_MS,
  meanMotion: isNumber,
  eccentricity: isNumber,
  inclination: isNumber,
  raan: isNumber,
  argPerigee: isNumber,
  meanAnomaly: isNumber,
  bstar: isNumber,
};

const UncheckedTable = z.record(z.string(), z.unknown());
const CatalogOutline = CatalogReply.extend({ objects: UncheckedTable });
const ElementsOutline = z.object({ elements: UncheckedTable });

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

  yield;
  const table = unchecked as Table;
  const isAscending = table.noradId.every((id, index, ids) => id > (ids[index - 1] ?? 0));
  if (!isAscending) throw new Error("The rows are out of order");
  return table;
}

/** Throws unless `body` is a valid reply of `GET /catalog`. */
export function* validateCatalogReply(body: unknown): SlicedWork<CatalogReply> {
  const outline = CatalogOutline.parse(body);
  const objects = yield* checkTable<CatalogColumns>(outline.objects, {
    ...OBJECT_CHECKS,
    summaryIndex: (value) => typeof value === "number" && outline.summaries[value] !== undefined,
  });
  if (outline.replacement && objects.noradId.length === 0) throw new Error("The catalog is empty");
  return { ...outline, objects };
}

/** Throws unless `body` is a valid reply of `GET /elements`. */
export function* validateElementsReply(body: unknown): SlicedWork<ElementColumns> {
  const outline = ElementsOutline.parse(body);
  const elements = yield* checkTable<ElementColumns>(outline.elements, ELEMENT_CHECKS);
  if (elements.noradId.length === 0) throw new Error("There are no element sets");
  return elements;
}
