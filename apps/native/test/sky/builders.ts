import { applyFilters, createSky } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { runToEnd } from "@/lib/slices";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";
import { standardMagnitudeOf } from "@skyglint/astro/light/brightness";
import { createSampleCatalog } from "@skyglint/dev/sample/catalog";

import { makeCatalog } from "../catalog/builders";

export const HOME = { latDeg: 52, lonDeg: 5, heightM: 0 };
/** The sky is dark, and low orbits are still in sunlight. */
export const DUSK_MS = Date.parse("2027-01-02T17:00:00Z");

export function makeFullCatalog() {
  const objects = createSampleCatalog(new Date(DUSK_MS), "full");
  const inOrbit = objects.filter(({ decayDate }) => !decayDate);
  return makeCatalog(
    inOrbit.map((object) => ({
      ...object,
      standardMagnitude: standardMagnitudeOf(object.rcsM2 ?? 3),
    })),
  );
}

export function runSkyTo(sky, nowMs) {
  runToEnd(catchUpSky(sky, () => nowMs));
}

export function filterSky(sky, change, nowMs) {
  applyFilters(sky, { ...NO_FILTERS, ...change }, [], nowMs);
  runSkyTo(sky, nowMs);
}

export function makeSky(catalog, { nowMs = DUSK_MS, observer = HOME, filters } = {}) {
  const sky = createSky(catalog, observer, nowMs);
  filterSky(sky, filters, nowMs);
  return sky;
}
