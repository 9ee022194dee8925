// Standard magnitudes: how bright an object is when half lit and 1,000 km away.
import { round } from "es-toolkit";

import { ISS_ID, type ObjectType, TIANGONG_ID } from "@skyglint/api/catalog/objects";
import { standardMagnitudeOf } from "@skyglint/astro/light/brightness";
import { orbitShape } from "@skyglint/astro/orbit/orbit";
import { DAY_MS } from "@skyglint/astro/time";
import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";

const STATION_MAGNITUDES: Record<number, number> = { [ISS_ID]: -1.3, [TIANGONG_ID]: 0.5 };

const DIRECT_TO_CELL = /^STARLINK-(11\d{3}\b|.*\[DTC\])/;

/**
 * By catalog name, and the first match counts. Those with an arXiv number are published means. The
 * rest are fitted to observations, as tests/recordings/brightness.test.ts checks.
 */
const FAMILY_MAGNITUDES: [name: RegExp, magnitude: number][] = [
  [DIRECT_TO_CELL, 6],
  [/^STARLINK-1[0-4]\d\d\b/, 5.9], // v1.0, 2006.08422
  [/^STARLINK-[12]\d{3}\b/, 7.2], // VisorSat, 2101.00374
  [/^STARLINK-[3-6]\d{3}\b/, 8.3], // v1.5
  [/^STARLINK-4\d{4}\b/, 6.4], // V3, 2612.15623
  [/^STARLINK\b/, 7.7], // V2 Mini
  [/^ONEWEB\b/, 7.2], // 2012.05100
  [/^KUIPER\b/, 6.9],
  [/^QIANFAN\b/, 5.3],
  [/^HULIANWANG DIGUI\b/, 4.2], // Guowang, 2507.00107
  [/^BLUEWALKER[- ]3\b/, 3.1], // 2305.00831
  [/^SPACEMOBILE-00[1-5]\b/, 3.1], // BlueBird Block 1
  [/^SPACEMOBILE\b/, 4.1], // BlueBird Block 2
  [/^PELICAN\b/, 9.1],
];

/** Until a Starlink climbs, it flies for least drag and not for least glare (arXiv 2405.12007). */
const NEW_STARLINK = { magnitude: 4.5, maxHeightKm: 357, maxAgeMs: 30 * DAY_MS };

/** Cross-section over mass to the power ⅔: the median of low satellites for which both are known. */
const AREA_M2_AT_1_KG = 0.036;
const BRIGHT_LIST_MAGNITUDE = 4;
/** For objects of unknown size. */
const TYPE_MAGNITUDES: Record<ObjectType, number> = {
  payload: 7.6,
  rocket_body: 5,
  debris: 10,
  unknown: 8,
};

/** Height alone would not do: some Starlinks work that low, and old ones sink through it. */
function isNewStarlink({ name, launchDate, elements }: SourceFacts): boolean {
  if (!name.startsWith("STARLINK") || !launchDate || !elements) return false;
  // These are observed to be no brighter when new.
  if (DIRECT_TO_CELL.test(name)) return false;
  const { perigeeKm, apogeeKm } = orbitShape(elements);
  const ageMs = elements.epoch.getTime() - Date.parse(launchDate);
  return ageMs < NEW_STARLINK.maxAgeMs && (perigeeKm + apogeeKm) / 2 < NEW_STARLINK.maxHeightKm;
}

function estimateByFamily(object: SourceFacts): number | undefined {
  if (object.type !== "payload") return undefined;
  if (isNewStarlink(object)) return NEW_STARLINK.magnitude;
  return FAMILY_MAGNITUDES.find(([name]) => name.test(object.name))?.[1];
}

/** Span is no guide, since a wire boom can be a kilometre long. */
function estimateBySize({ type, rcsM2, gcat, bright }: SourceFacts): number {
  const areaM2 = rcsM2 || AREA_M2_AT_1_KG * (gcat?.massKg ?? 0) ** (2 / 3);
  const magnitude = areaM2 > 0 ? standardMagnitudeOf(areaM2) : TYPE_MAGNITUDES[type];
  return bright ? Math.min(magnitude, BRIGHT_LIST_MAGNITUDE) : magnitude;
}

/** To a tenth, since more digits would only lengthen the download. */
export function estimateStandardMagnitude(object: SourceFacts): number {
  return (
    STATION_MAGNITUDES[object.noradId] ??
    estimateByFamily(object) ??
    round(estimateBySize(object), 1)
  );
}
