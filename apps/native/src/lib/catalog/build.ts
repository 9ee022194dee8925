import { chunk } from "es-toolkit";

import { runToEnd, type SlicedWork } from "@/lib/slices";
import type { CatalogReply, ElementColumns } from "@skyglint/api/catalog/catalog";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";

import {
  type Catalog,
  ENTRY_END,
  factsAt,
  type ObjectFacts,
  packLaunch,
  packNames,
  packPiece,
} from "./catalog";
import { type Columns, createColumns, ELEMENT_FIELDS, extendColumns } from "./columns";

/** A newer server may know types that this app does not. */
const UNKNOWN_TYPE = OBJECT_TYPES.indexOf("unknown");

/** Joining all the text at once would take a whole frame. */
const ENTRIES_PER_STEP = 2000;
const EMPTY: Catalog = { ...createColumns(0), text: ENTRY_END, owners: [], groupSets: [] };

type Change = Omit<CatalogReply, "cursor">;

function readFacts({ objects, summaries }: Change, index: number): ObjectFacts {
  return {
    noradId: objects.noradId[index]!,
    name: objects.name[index]!,
    displayName: objects.displayName[index]!,
    shortName: objects.shortName[index] ?? null,
    summary: summaries[objects.summaryIndex[index]!]!,
    groups: objects.groups[index]!,
    standardMagnitude: objects.standardMagnitude[index]!,
    otherNames: objects.otherNames[index]!,
    intlDesignator: objects.intlDesignator[index]!,
    type: objects.type[index]!,
    owner: objects.owner[index]!,
    active: objects.active[index]!,
    addedAtMs: objects.addedAtMs[index]!,
    launchDate: objects.launchDate[index] ?? null,
    hostId: objects.hostId[index] ?? null,
    bright: objects.bright[index]!,
    rcsM2: objects.rcsM2[index] ?? null,
  };
}

/** Both lists are in order of catalog number, so one pass merges them. */
function* mergeFacts(previous: Catalog | null, change: Change): SlicedWork<ObjectFacts[]> {
  const kept = change.replacement ? null : previous;
  const removedIds = new Set(change.removedIds);
  const merged: ObjectFacts[] = [];

  for (let row = 0, index = 0; ;) {
    const keptId = kept?.noradId[row] ?? Infinity;
    const changedId = change.objects.noradId[index] ?? Infinity;
    if (kept && keptId < changedId) {
      if (!removedIds.has(keptId)) merged.push(factsAt(kept, row));
      row++;
    } else if (changedId < Infinity) {
      merged.push(readFacts(change, index++));
      if (keptId === changedId) row++;
    } else {
      return merged;
    }
    yield;
  }
}

/** The index of `value` among the distinct values seen so far. */
function intern(indexes: Map<string, number>, value: string): number {
  if (!indexes.has(value)) indexes.set(value, indexes.size);
  return indexes.get(value)!;
}

function* appendEntries(text: string, entries: string[]): SlicedWork<string> {
  const parts = [text];
  for (const batch of chunk(entries, ENTRIES_PER_STEP)) {
    parts.push(batch.join(ENTRY_END), ENTRY_END);
    yield;
  }
  return parts.join("");
}

/** A new catalog with the rows of `head`, and then the objects, which have no elements yet. */
function* packFacts(head: Catalog, objects: ObjectFacts[]): SlicedWork<Catalog> {
  const columns = extendColumns(head, objects.length);
  const ownerIndexes = new Map(head.owners.map((owner, index) => [owner, index]));
  const groupSetIndexes = new Map(head.groupSets.map((ids, index) => [ids.join(" "), index]));
  // One map for all three would take most of a frame each time that it grew.
  const namesStarts = new Map<string, number>();
  const launchStarts = new Map<string, number>();
  const summaryStarts = new Map<string, number>();
  const entries: string[] = [];
  let textLength = head.text.length;

  function storeEntry(entryStarts: Map<string, number>, entry: string): number {
    if (!entryStarts.has(entry)) {
      entries.push(entry);
      entryStarts.set(entry, textLength);
      textLength += entry.length + ENTRY_END.length;
    }
    return entryStarts.get(entry)!;
  }

  for (let row = head.size; row < columns.size; row++) {
    yield;
    const facts = objects[row - head.size]!;
    const type = OBJECT_TYPES.indexOf(facts.type);

    columns.noradId[row] = facts.noradId;
    columns.namesStart[row] = storeEntry(namesStarts, packNames(facts));
    columns.launchStart[row] = storeEntry(launchStarts, packLaunch(facts));
    columns.summaryStart[row] = storeEntry(summaryStarts, facts.summary);
    columns.piece[row] = packPiece(facts);
    columns.type[row] = type < 0 ? UNKNOWN_TYPE : type;
    columns.groupSet[row] = intern(groupSetIndexes, facts.groups.join(" "));
    columns.standardMagnitude[row] = facts.standardMagnitude;
    columns.owner[row] = intern(ownerIndexes, facts.owner);
    columns.active[row] = facts.active ? 1 : 0;
    columns.addedAtMs[row] = facts.addedAtMs;
    columns.hostId[row] = facts.hostId ?? 0;
    columns.bright[row] = facts.bright ? 1 : 0;
    columns.rcsM2[row] = facts.rcsM2 ?? NaN;
  }
  return {
    ...columns,
    text: yield* appendEntries(head.text, entries),
    owners: [...ownerIndexes.keys()],
    groupSets: [...groupSetIndexes.keys()].map((ids) => (ids ? ids.split(" ") : [])),
  };
}

/** For each row, where `source` has its elements, or -1. */
function matchRows({ noradId, size }: Columns, sourceIds: number[]): Int32Array {
  const indexes = new Int32Array(size);
  for (let row = 0, index = 0; row < size; row++) {
    while (sourceIds[index]! < noradId[row]!) index++;
    indexes[row] = sourceIds[index] === noradId[row] ? index : -1;
  }
  return indexes;
}

function* copyElements(columns: Columns, source: ElementColumns): SlicedWork {
  const indexes = matchRows(columns, source.noradId);
  for (const field of ELEMENT_FIELDS) {
    yield;
    const from = source[field];
    const to = columns.elements[field];
    indexes.forEach((index, row) => {
      if (index >= 0) to[row] = from[index]!;
    });
  }
}

/** The catalog that results from a download. */
export function* buildCatalog(
  previous: Catalog | null,
  change: Change,
  elements: ElementColumns,
): SlicedWork<Catalog> {
  const catalog = yield* packFacts(EMPTY, yield* mergeFacts(previous, change));
  yield;
  yield* copyElements(catalog, elements);
  return catalog;
}

/** The objects' numbers must ascend, and be higher than any in the catalog. */
export function appendObjects(catalog: Catalog, objects: ObjectFacts[]): Catalog {
  return runToEnd(packFacts(catalog, objects));
}
