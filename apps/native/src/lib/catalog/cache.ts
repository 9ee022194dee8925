// The cache has two slots. A new catalog goes into the idle one, and only then does the small
// header switch to it, so a crash or a full phone part-way leaves the old catalog whole.
import { z } from "zod";

import { runToEnd, type SlicedWork } from "@/lib/slices";
import type { Storage } from "@/services/storage";

import { migrateVersion1 } from "./cache-migration";
import type { Catalog } from "./catalog";
import { viewColumns } from "./columns";

/** Raise it when a release changes the layout of the columns or the text, and migrate the old one. */
const VERSION = 2;
const HEADER_KEY = "header";
/** A checksum yields after each chunk, as a yield costs far more than an addition. */
const CHUNK_LENGTH = 8192;

const SyncMarks = z.object({
  cursor: z.string(),
  elementsTag: z.string().nullable(),
  syncedAtMs: z.number(),
});
/** What the next sync needs in order to ask only for what has changed. */
export type SyncMarks = z.infer<typeof SyncMarks>;

const Header = z.object({
  version: z.literal([1, VERSION]),
  slot: z.enum(["a", "b"]),
  byteLength: z.int(),
  checksum: z.int(),
  textLength: z.int(),
  /** Version 1 has none. */
  textChecksum: z.int().optional(),
  owners: z.array(z.string()),
  groupSets: z.array(z.array(z.string())).default([]),
  marks: SyncMarks,
});
type Header = z.infer<typeof Header>;

export interface SyncedCatalog {
  catalog: Catalog;
  marks: SyncMarks;
}

function addWords(sum: number, words: Int32Array): number {
  let total = sum;
  for (let index = 0, count = words.length; index < count; index++) total += words[index]!;
  return total | 0;
}

function* computeChecksum(buffer: ArrayBuffer): SlicedWork<number> {
  const words = new Int32Array(buffer);
  let sum = 0;
  for (let start = 0; start < words.length; start += CHUNK_LENGTH) {
    sum = addWords(sum, words.subarray(start, start + CHUNK_LENGTH));
    yield;
  }
  return sum;
}

function hashText(seed: number, text: string): number {
  let hash = seed;
  for (let index = 0, count = text.length; index < count; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) | 0;
  }
  return hash;
}

function* computeTextChecksum(text: string): SlicedWork<number> {
  let hash = 0;
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    hash = hashText(hash, text.slice(start, start + CHUNK_LENGTH));
    yield;
  }
  return hash;
}

function readHeader(storage: Storage): Header | "empty" | "damaged" {
  const json = storage.getString(HEADER_KEY);
  if (json === undefined) return "empty";
  try {
    const header = JSON.parse(json);
    return Header.shape.version.values.has(header.version) ? Header.parse(header) : "empty";
  } catch {
    return "damaged";
  }
}

/** A cache of an unknown layout counts as empty. The text is left for `isCachedTextIntact` to check. */
export function readCache(storage: Storage): SyncedCatalog | "empty" | "damaged" {
  const header = readHeader(storage);
  if (typeof header === "string") return header;

  const buffer = storage.getBuffer(`numbers.${header.slot}`);
  const text = storage.getString(`text.${header.slot}`);
  if (buffer?.byteLength !== header.byteLength) return "damaged";
  if (text?.length !== header.textLength) return "damaged";
  if (runToEnd(computeChecksum(buffer)) !== header.checksum) return "damaged";

  const { owners, groupSets, marks } = header;
  if (header.version === 1) {
    // With no cursor, the next sync replaces it whole.
    return { catalog: migrateVersion1(buffer, text, owners), marks: { ...marks, cursor: "" } };
  }
  return { catalog: { ...viewColumns(buffer), text, owners, groupSets }, marks };
}

export function* isCachedTextIntact(storage: Storage, { text }: Catalog): SlicedWork<boolean> {
  const header = readHeader(storage);
  const expected = typeof header === "string" ? undefined : header.textChecksum;
  return expected === undefined || (yield* computeTextChecksum(text)) === expected;
}

export function* writeCache(storage: Storage, { catalog, marks }: SyncedCatalog): SlicedWork {
  const old = readHeader(storage);
  const oldSlot = typeof old === "string" ? "b" : old.slot;
  const header: Header = {
    version: VERSION,
    slot: oldSlot === "a" ? "b" : "a",
    byteLength: catalog.buffer.byteLength,
    checksum: yield* computeChecksum(catalog.buffer),
    textLength: catalog.text.length,
    textChecksum: yield* computeTextChecksum(catalog.text),
    owners: catalog.owners,
    groupSets: catalog.groupSets,
    marks,
  };
  const holdsSameCatalog =
    typeof old !== "string" &&
    old.checksum === header.checksum &&
    storage.getString(`text.${oldSlot}`) === catalog.text;
  if (holdsSameCatalog) {
    storage.set(HEADER_KEY, JSON.stringify({ ...header, slot: oldSlot }));
    return;
  }

  storage.set(`numbers.${header.slot}`, catalog.buffer);
  storage.set(`text.${header.slot}`, catalog.text);
  storage.set(HEADER_KEY, JSON.stringify(header));
  yield;
  storage.remove(`numbers.${oldSlot}`);
  storage.remove(`text.${oldSlot}`);
  storage.trim();
}

export function discardCache(storage: Storage): void {
  storage.remove(HEADER_KEY);
}
