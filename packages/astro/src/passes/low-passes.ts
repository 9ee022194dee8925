// Steps over the passes that stay under some elevation, from the mean orbit alone.
//
// An object at radius r and elevation ε, seen from d above the Earth's centre, is at the range
// √(r² − d²cos²ε) − d sin ε, and so that times sin ε above the horizon plane. This is least at perigee.
// To reach ε, then, it must rise for an observer who is that much higher, and the rise bound applies.
import { RAD_PER_DEG } from "../geometry/angles";
import type { Site } from "../geometry/frames";
import { MINUTE_MS, SECOND_MS } from "../time";
import type { HorizonSearch } from "./horizon-search";
import { minTimeToRiseMs } from "./rise-bound";

/** The Earth's centre is up to 21 km from straight down. */
const BULGE_MARGIN_KM = 25;
/** Most objects in low orbit take less than this from their rise to their peak. */
const CLIMB_MS = 10 * MINUTE_MS;

/** To an object at this elevation, and this far from the Earth's centre. */
export function slantRangeKm(site: Site, radiusKm: number, sinElevation: number): number {
  const groundKm = -site.earthCentreKm[2];
  return (
    Math.sqrt(radiusKm ** 2 - groundKm ** 2 * (1 - sinElevation ** 2)) - groundKm * sinElevation
  );
}

export function raiseSite(site: Site, heightKm: number): Site {
  return { ...site, earthCentreKm: [0, site.earthCentreKm[1], site.earthCentreKm[2] - heightKm] };
}

/** Gives when to go on searching, from any time, so that no pass of `minPeakDeg` is missed or cut. */
export function prepareSkip(
  { meanOrbit, site }: HorizonSearch,
  minPeakDeg: number,
  toMs: number,
): (fromMs: number) => number {
  if (minPeakDeg <= 0 || !meanOrbit) return (fromMs) => fromMs;

  const sinElevation = Math.sin(minPeakDeg * RAD_PER_DEG);
  const perigeeKm = meanOrbit.semiMajorKm * (1 - meanOrbit.elements.eccentricity) - BULGE_MARGIN_KM;
  const raised = raiseSite(site, slantRangeKm(site, perigeeKm, sinElevation) * sinElevation);

  return (fromMs) => {
    let lowUntilMs = fromMs + minTimeToRiseMs(meanOrbit, site, fromMs);
    if (lowUntilMs === fromMs) return fromMs;
    for (let waitMs = Infinity; waitMs > MINUTE_MS && lowUntilMs < toMs; lowUntilMs += waitMs) {
      waitMs = minTimeToRiseMs(meanOrbit, raised, lowUntilMs);
    }
    const earlierMs = Math.max(fromMs, Math.min(lowUntilMs, toMs) - CLIMB_MS);
    const downForMs = minTimeToRiseMs(meanOrbit, site, earlierMs);
    return downForMs > 0 ? Math.floor((earlierMs + downForMs) / SECOND_MS) * SECOND_MS : fromMs;
  };
}
