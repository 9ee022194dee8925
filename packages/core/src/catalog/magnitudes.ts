import { round } from "es-toolkit";

import type { ObjectType } from "@skyglint/api/catalog/objects";
import { standardMagnitudeOf } from "@skyglint/astro/light/brightness";
import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";

/** The ISS and Tiangong. */
const STATION_MAGNITUDES: Record<number, number> = { 25544: -1.3, 48274: 0.5 };
const BRIGHT_LIST_MAGNITUDE = 4;
/** For objects of unknown size. Most such payloads are Starlinks. */
const TYPE_MAGNITUDES: Record<ObjectType, number> = {
  payload: 6.2,
  rocket_body: 5,
  debris: 10,
  unknown: 8,
};

/** To a tenth, since more digits would only lengthen the download. */
export function estimateStandardMagnitude({ noradId, type, rcsM2, bright }: SourceFacts): number {
  const station = STATION_MAGNITUDES[noradId];
  if (station !== undefined) return station;
  const bySize = rcsM2 && rcsM2 > 0 ? round(standardMagnitudeOf(rcsM2), 1) : TYPE_MAGNITUDES[type];
  return bright ? Math.min(bySize, BRIGHT_LIST_MAGNITUDE) : bySize;
}
