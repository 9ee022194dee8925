import { keyBy, uniqBy } from "es-toolkit";

import { withTransaction } from "@skyglint/db/client";
import {
  deleteGcatObjects,
  type GcatObject,
  upsertGcatObjects,
} from "@skyglint/db/queries/catalog/gcat-objects";
import { replaceSourcedNames } from "@skyglint/db/queries/catalog/names";
import { inBatches } from "@skyglint/db/sql";
import {
  fetchObjects,
  fetchPayloads,
  GCAT_CATALOGS,
  type GcatCatalog,
  type GcatObjectRow,
} from "@skyglint/feeds/gcat/objects";
import { fetchOrganisations, type Organisation } from "@skyglint/feeds/gcat/organisations";

import type { Context } from "../context";
import { reviseObjects } from "./derive";
import { mergeOtherNames } from "./names";

/**
 * A guess, a serial number, or one of thousands that only spell the catalog's name another way.
 * Every phone would download them.
 */
const UNHELPFUL_NAME = /\?| No\. | xing$|^(?:Starlink|OneWeb|Kuiper|Qianfan|WHDW|Kosmos)\b/;

function listOtherNames(rows: GcatObjectRow[]): Map<number, string[]> {
  const namesById = new Map<number, string[]>();
  for (const { noradId, kind, name, altNames } of rows) {
    if (kind !== "payload") continue;
    const names = [name, ...altNames].filter((other) => !UNHELPFUL_NAME.test(other));
    if (names.length > 0) namesById.set(noradId, names);
  }
  return namesById;
}

async function importGcatCatalog(
  context: Context,
  catalog: GcatCatalog,
  owners: Record<string, Organisation>,
): Promise<void> {
  const { db, log } = context;
  const payloads = await fetchPayloads(context, catalog);
  const payloadsByJcat = keyBy(payloads.rows, (payload) => payload.jcat);
  const { rows, skipped } = await fetchObjects(context, catalog);
  const identified = rows.filter((row) => row.isIdentified);

  function toStored(row: GcatObjectRow): GcatObject {
    const payload = payloadsByJcat[row.jcat];
    // A code that ends in `?` is a guess, and finds no owner.
    const owner = owners[row.ownerCode];
    return {
      ...row,
      category: payload?.category ?? null,
      ownerName: owner?.name ?? null,
      isOwnerDefunct: owner?.isDefunct ?? false,
    };
  }

  for (const batch of inBatches(identified)) {
    // PostgreSQL refuses an upsert that has one key twice.
    await upsertGcatObjects(db, uniqBy(batch, (row) => row.noradId).map(toStored));
  }
  const unidentifiedIds = rows.filter((row) => !row.isIdentified).map((row) => row.noradId);
  await deleteGcatObjects(db, unidentifiedIds);
  const otherNames = listOtherNames(identified);
  await withTransaction(db, (tx) => replaceSourcedNames(tx, `gcat-${catalog}`, otherNames));
  log.info(
    { catalog, objects: identified.length, skipped: skipped + payloads.skipped },
    "Imported GCAT's objects",
  );
}

/** Stores each catalog by itself, so an import that fails keeps what it got. */
export async function importObjectFacts(context: Context): Promise<void> {
  const organisations = await fetchOrganisations(context);
  const owners = keyBy(organisations.rows, (organisation) => organisation.code);
  try {
    for (const catalog of GCAT_CATALOGS) await importGcatCatalog(context, catalog, owners);
  } finally {
    await reviseObjects(context, mergeOtherNames);
  }
}
