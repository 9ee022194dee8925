import type { SlicedWork } from "@/lib/slices";
import type { CatalogColumns, CatalogReply, ElementColumns } from "@skyglint/api/catalog/catalog";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";

import { type Catalog, factsAt, type ObjectFacts, packText } from "./catalog";
import { type Columns, createColumns, ELEMENT_FIELDS } from "./columns";

/** A newer server may know types that this app does not. */
const UNKNOWN_TYPE = OBJECT_TYPES.indexOf("unknown");

type Change = Omit<CatalogReply, "cursor">;

function readFacts(objects: CatalogColumns, index: number): ObjectFacts {
  return {
    noradId: objects.noradId[index]!,
    name: objects.name[index]!,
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
      merged.push(readFacts(change.objects, index++));
      if (keptId === changedId) row++;
    } else {
      return merged;
    }
    yield;
  }
}

function* packFacts(objects: ObjectFacts[]): SlicedWork<Catalog> {
  const columns = createColumns(objects.length);
  const ownerIndexes = new Map<string, number>();
  const texts: string[] = [];
  let textEnd = 0;

  for (let row = 0; row < objects.length; row++) {
    yield;
    const facts = objects[row]!;
    const text = packText(facts);
    const type = OBJECT_TYPES.indexOf(facts.type);
    if (!ownerIndexes.has(facts.owner)) ownerIndexes.set(facts.owner, ownerIndexes.size);
    texts.push(text);
    textEnd += text.length;

    columns.noradId[row] = facts.noradId;
    columns.textEnd[row] = textEnd;
    columns.type[row] = type < 0 ? UNKNOWN_TYPE : type;
    columns.owner[row] = ownerIndexes.get(facts.owner)!;
    columns.active[row] = facts.active ? 1 : 0;
    columns.addedAtMs[row] = facts.addedAtMs;
    columns.hostId[row] = facts.hostId ?? 0;
    columns.bright[row] = facts.bright ? 1 : 0;
    columns.rcsM2[row] = facts.rcsM2 ?? NaN;
  }
  return { ...columns, text: texts.join(""), owners: [...ownerIndexes.keys()] };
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
  const catalog = yield* packFacts(yield* mergeFacts(previous, change));
  yield;
  yield* copyElements(catalog, elements);
  return catalog;
}
