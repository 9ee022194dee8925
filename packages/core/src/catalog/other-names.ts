import { uniqBy } from "es-toolkit";

import { reviseObjects } from "@skyglint/db/queries/catalog-revisions";
import {
  type NamesById,
  type NameSource,
  replaceSourcedNames,
  selectSourcedNames,
  type SourcedNames,
  updateOtherNames,
} from "@skyglint/db/queries/other-names";

import type { Context } from "../context";
import { toBareName } from "../names";

/** Leaves out a name that differs from an earlier one only in case, accents or punctuation. */
function mergeNames(rows: SourcedNames[]): NamesById {
  const merged = new Map<number, string[]>();
  for (const { noradId, catalogName, names } of rows) {
    const all = [catalogName, ...(merged.get(noradId) ?? []), ...names];
    merged.set(noradId, uniqBy(all, toBareName).slice(1));
  }
  return merged;
}

/** Takes all that one source calls the objects. Phones get the changes in their next delta. */
export async function replaceOtherNames(
  { db }: Context,
  source: NameSource,
  namesById: NamesById,
): Promise<void> {
  await reviseObjects(db, async (tx, revision) => {
    await replaceSourcedNames(tx, source, namesById);
    await updateOtherNames(tx, mergeNames(await selectSourcedNames(tx)), revision);
  });
}
