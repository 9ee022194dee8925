import type { Catalog } from "@/lib/catalog/catalog";
import { ISS_ID, TIANGONG_ID } from "@/lib/catalog/describe-object";
import { OBJECT_TYPES, type ObjectType } from "@skyglint/api/catalog/objects";
import { standardMagnitudeOf } from "@skyglint/astro/light/brightness";

const OF_STATIONS: Record<number, number> = { [ISS_ID]: -1.3, [TIANGONG_ID]: 0.5 };
const OF_THE_BRIGHT_LIST = 4;
/** For objects of unknown size. Most such payloads are Starlinks. */
const BY_TYPE: Record<ObjectType, number> = {
  payload: 6.2,
  rocket_body: 5,
  debris: 10,
  unknown: 8,
};

export function estimateStandardMagnitude(catalog: Catalog, row: number): number {
  const station = OF_STATIONS[catalog.noradId[row]!];
  if (station !== undefined) return station;
  const rcsM2 = catalog.rcsM2[row]!;
  const bySize =
    rcsM2 > 0 ? standardMagnitudeOf(rcsM2) : BY_TYPE[OBJECT_TYPES[catalog.type[row]!]!];
  return catalog.bright[row] ? Math.min(bySize, OF_THE_BRIGHT_LIST) : bySize;
}
