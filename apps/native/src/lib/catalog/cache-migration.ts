import { runToEnd } from "@/lib/slices";
import type { ElementColumns } from "@skyglint/api/catalog/catalog";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { standardMagnitudeOf } from "@skyglint/astro/light/brightness";

import { buildCatalog } from "./build";
import type { Catalog } from "./catalog";
import { createColumnReader, ELEMENT_FIELDS } from "./columns";

const BYTES_PER_ROW = 100;
const SEPARATOR = "\u001f";
/** For objects of unknown size, most of which are Starlinks. */
const TYPICAL_CROSS_SECTION_M2 = 3;

/**
 * Reads the layout of release 0.1.0, which has none of what the server derives. Until a sync, an
 * object goes by its catalog name, has no summary or group, and is as bright as its size suggests.
 */
export function migrateVersion1(buffer: ArrayBuffer, text: string, owners: string[]): Catalog {
  const take = createColumnReader(buffer, buffer.byteLength / BYTES_PER_ROW);
  const elements = ELEMENT_FIELDS.map((field) => [field, Array.from(take(Float64Array))]);
  const addedAtMs = Array.from(take(Float64Array));
  const rcsM2 = Array.from(take(Float64Array), (areaM2) => (Number.isNaN(areaM2) ? null : areaM2));
  const noradId = Array.from(take(Uint32Array));
  const hostId = Array.from(take(Uint32Array), (id) => id || null);
  const texts = Array.from(take(Uint32Array)).map((end, row, ends) =>
    text.slice(ends[row - 1], end).split(SEPARATOR),
  );
  const owner = Array.from(take(Uint16Array), (index) => owners[index]!);
  const type = Array.from(take(Uint8Array), (index) => OBJECT_TYPES[index]!);
  const active = Array.from(take(Uint8Array), Boolean);
  const bright = Array.from(take(Uint8Array), Boolean);

  const name = texts.map((parts) => parts[0]!);
  const objects = {
    noradId,
    name,
    displayName: name,
    shortName: noradId.map(() => null),
    intlDesignator: texts.map((parts) => parts[1] ?? ""),
    launchDate: texts.map((parts) => parts[2] || null),
    otherNames: texts.map((parts) => parts.slice(3)),
    summaryIndex: noradId.map(() => 0),
    groups: noradId.map(() => []),
    standardMagnitude: rcsM2.map((areaM2) =>
      standardMagnitudeOf(areaM2 || TYPICAL_CROSS_SECTION_M2),
    ),
    type,
    owner,
    active,
    addedAtMs,
    hostId,
    bright,
    rcsM2,
  };
  const elementColumns: ElementColumns = { noradId, ...Object.fromEntries(elements) };
  const change = { replacement: true, objects, summaries: [""], removedIds: [] };
  return runToEnd(buildCatalog(null, change, elementColumns));
}
