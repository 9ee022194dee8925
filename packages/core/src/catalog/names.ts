import { deburr, uniqBy } from "es-toolkit";

import { type Executor, withTransaction } from "@skyglint/db/client";
import {
  type NamesById,
  type NameSource,
  replaceSourcedNames,
  selectSourcedNames,
  type SourcedNames,
  updateOtherNames,
} from "@skyglint/db/queries/catalog/names";
import { withRevisionIfImported } from "@skyglint/db/queries/catalog/objects";

import type { Context } from "../context";

/** A name's words, less their case, accents and punctuation. */
export function splitName(name: string): string[] {
  return deburr(name.toLowerCase()).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The same for "TURKSAT 5-A" and "Türksat 5a". */
export function toBareName(name: string): string {
  return splitName(name).join("");
}

/** Leaves out a name that differs from an earlier one only in case, accents or punctuation. */
function mergeNames(rows: SourcedNames[]): NamesById {
  const merged = new Map<number, string[]>();
  for (const { noradId, catalogName, names } of rows) {
    const all = [catalogName, ...(merged.get(noradId) ?? []), ...names];
    merged.set(noradId, uniqBy(all, toBareName).slice(1));
  }
  return merged;
}

/** Gives each object what the sources call it. Phones get the changes in their next delta. */
export async function mergeOtherNames(tx: Executor, revision: number): Promise<void> {
  await updateOtherNames(tx, mergeNames(await selectSourcedNames(tx)), revision);
}

/** Takes all that one source calls the objects, whether or not they are catalogued yet. */
export async function replaceOtherNames(
  { db }: Context,
  source: NameSource,
  namesById: NamesById,
): Promise<void> {
  await withTransaction(db, (tx) => replaceSourcedNames(tx, source, namesById));
  await withRevisionIfImported(db, mergeOtherNames);
}
