import { EARTH_RADIUS_KM } from "../geometry/earth";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time";
import { createOrbit, type Orbit, type OrbitElements, orbitShape, stateAt } from "./orbit";

// Past these limits, a satellite that is lowering its own orbit looks like one that is falling.
const MAX_PERIGEE_KM = 300;
const MAX_ECCENTRICITY = 0.1;
const MAX_DAYS = 30;

/** The air's scale height as a share of the height itself, fitted to real re-entries of 2026. */
const SCALE_HEIGHT_SHARE = 0.13;
/** Objects break up at about this height. */
const REENTRY_HEIGHT_KM = 80;

export interface DecayElements extends Pick<
  OrbitElements,
  "epochMs" | "meanMotion" | "eccentricity"
> {
  /** As published, which is half of the rate at which the mean motion grows. */
  meanMotionDot: number;
}

export interface DecayEstimate {
  predictedAtMs: number;
  /** How far to either side of that time the re-entry may fall. */
  windowHours: number;
  perigeeKm: number;
}

/**
 * When an object will re-enter, or null if that is not soon. As King-Hele proposed, the life comes
 * from the present rate of decay. SGP4 is no use here, as it keeps an object up far too long.
 */
export function estimateDecay(elements: DecayElements): DecayEstimate | null {
  const { epochMs, meanMotion, eccentricity, meanMotionDot } = elements;
  const { perigeeKm, apogeeKm } = orbitShape(elements);
  if (meanMotionDot <= 0 || perigeeKm >= MAX_PERIGEE_KM || eccentricity >= MAX_ECCENTRICITY) {
    return null;
  }

  const semiMajorKm = EARTH_RADIUS_KM + (perigeeKm + apogeeKm) / 2;
  const scaleHeightKm = SCALE_HEIGHT_SHARE * perigeeKm;
  const shrinkage = Math.hypot(eccentricity, (2 * scaleHeightKm) / semiMajorKm);
  const days = (0.75 * shrinkage * meanMotion) / (2 * meanMotionDot);
  if (days > MAX_DAYS) return null;
  return {
    predictedAtMs: Math.round(epochMs + days * DAY_MS),
    windowHours: Math.ceil(12 + 7.2 * days),
    perigeeKm,
  };
}

/** The phone's elements lack the published rate, which follows from SGP4's leading drag term. */
function estimateDecayFromDrag({ elements, satrec }: Orbit): DecayEstimate | null {
  const { epochMs, meanMotion, eccentricity } = elements;
  const meanMotionDot = 1.5 * satrec.cc1 * (DAY_MS / MINUTE_MS) * meanMotion;
  return estimateDecay({ epochMs, meanMotion, eccentricity, meanMotionDot });
}

/** Null if that is not soon. It is quick enough to ask of the whole catalog. */
export function predictReentryMs(elements: OrbitElements): number | null {
  if (orbitShape(elements).perigeeKm >= MAX_PERIGEE_KM) return null;
  return estimateDecayFromDrag(createOrbit(elements))?.predictedAtMs ?? null;
}

/** An orbit that ends as the window of its re-entry closes, or as it sinks into the dense air. */
export function createOrbitUntilDecay(elements: OrbitElements): Orbit {
  const orbit = createOrbit(elements);
  const decay = estimateDecayFromDrag(orbit);
  const endMs = decay ? decay.predictedAtMs + decay.windowHours * HOUR_MS : Infinity;
  return { elements, satrec: orbit.satrec, endMs, minPerigeeKm: REENTRY_HEIGHT_KM };
}

export type OrbitStatus = "in-orbit" | "probably-down" | "no-position";

export function orbitStatusAt(orbit: Orbit, nowMs: number): OrbitStatus {
  if (stateAt(orbit, nowMs)) return "in-orbit";
  const { elements } = orbit;
  const wasFalling = elements.bstar > 0 && orbitShape(elements).perigeeKm < MAX_PERIGEE_KM;
  return wasFalling && nowMs > elements.epochMs ? "probably-down" : "no-position";
}
