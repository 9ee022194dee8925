import { buildCatalog } from "@/lib/catalog/build";
import { runToEnd } from "@/lib/slices";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

import RELEASED_CACHE from "./cached-by-0.1.0.json";

export const NOW_MS = Date.parse("2027-01-02T21:00:00Z");

export const ISS_ELEMENTS = {
  epochMs: Date.parse("2027-01-01T09:46:59.938Z"),
  meanMotion: 15.50093012,
  eccentricity: 0.0006358,
  inclination: 51.6329,
  raan: 38.9552,
  argPerigee: 190.6818,
  meanAnomaly: 169.4037,
  bstar: 1.2103e-4,
};

const PLAIN_FACTS = {
  name: "OBJECT",
  shortName: null,
  groups: [],
  standardMagnitude: 6.2,
  otherNames: [],
  intlDesignator: "2020-001A",
  type: "payload",
  owner: "US",
  active: false,
  addedAtMs: 0,
  launchDate: null,
  hostId: null,
  bright: false,
  rcsM2: null,
};

function toColumns(rows, defaults) {
  const fields = ["noradId", ...Object.keys(defaults)];
  return Object.fromEntries(
    fields.map((field) => [field, rows.map((row) => row[field] ?? defaults[field])]),
  );
}

export function toCatalogReply(objects, change = {}) {
  const columns = toColumns(objects, PLAIN_FACTS);
  return {
    cursor: "1",
    replacement: true,
    objects: {
      ...columns,
      displayName: objects.map(({ displayName }, row) => displayName ?? columns.name[row]),
      summaryIndex: objects.map((_, row) => row),
    },
    summaries: objects.map(({ summary }) => summary ?? "A satellite."),
    removedIds: [],
    ...change,
  };
}

/** An object is in the ISS's orbit, unless its `elements` change that or are null. */
export function toElementColumns(objects) {
  const rows = objects.filter(({ elements }) => elements !== null);
  return toColumns(
    rows.map(({ noradId, elements }) => ({ noradId, ...elements })),
    ISS_ELEMENTS,
  );
}

export function makeCatalog(objects) {
  return runToEnd(buildCatalog(null, toCatalogReply(objects), toElementColumns(objects)));
}

/** Starlinks launched three days ago, numbered from `firstId`, so many seconds behind the ISS. */
export function makeBatch(secondsBehind, { firstId = 100_001, elements = {}, ...facts } = {}) {
  const degPerSecond = (360 * ISS_ELEMENTS.meanMotion) / 86_400;
  return secondsBehind.map((seconds, index) => ({
    noradId: firstId + index,
    name: `Starlink ${firstId + index}`,
    intlDesignator: "2026-301A",
    launchDate: "2026-12-30",
    addedAtMs: NOW_MS,
    standardMagnitude: 4.5,
    elements: { meanAnomaly: ISS_ELEMENTS.meanAnomaly - seconds * degPerSecond, ...elements },
    ...facts,
  }));
}

/** As version 0.1.0 left it, with the ISS in its catalog. */
export function createReleasedStorage(marks = {}) {
  const { header, numbers, text } = RELEASED_CACHE;
  const storage = createMemoryStorage();
  storage.set("header", JSON.stringify({ ...header, marks: { ...header.marks, ...marks } }));
  storage.set("numbers.a", Uint8Array.from(Buffer.from(numbers, "base64")).buffer);
  storage.set("text.a", text);
  return storage;
}
