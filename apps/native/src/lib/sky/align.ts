import { formatDegrees } from "@/lib/format";
import { wrap180 } from "@skyglint/astro/geometry/angles";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import { elevationDegOf } from "@skyglint/astro/geometry/vectors";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";
import { measureMisalignment } from "@skyglint/astro/pointing/pointing";

import type { PointingStore } from "./pointing";
import type { Sky } from "./sky";
import { isNearSun, listVisibleLights, nameInSentence, type VisibleLight } from "./visible-lights";

const MAX_REFERENCES = 6;
/** Nearer the zenith, a slip of the hand is a large turn of the compass. */
const MAX_REFERENCE_ELEVATION_DEG = 70;
const MIN_REFERENCE_FROM_SUN_DEG = 30;
const MAX_TILT_ERROR_DEG = 5;

/** What there is to align on, brightest first. Nothing that would have the user look towards the Sun. */
export function listReferences(sky: Sky, nowMs: number): VisibleLight[] {
  return listVisibleLights(sky, nowMs)
    .filter(({ direction }) => elevationDegOf(direction) <= MAX_REFERENCE_ELEVATION_DEG)
    .filter(({ direction }) => !isNearSun(sky, direction, MIN_REFERENCE_FROM_SUN_DEG, nowMs))
    .slice(0, MAX_REFERENCES);
}

/** Corrects the compass so that the light lies under the crosshair, or gives the reason why not. */
export function alignOn(
  pointing: PointingStore,
  sky: Sky,
  light: NaturalLight,
  nowMs: number,
): string | null {
  const { axes, offsetDeg } = pointing.getState();
  if (!axes) return "The motion sensors have not answered yet. Try again in a moment.";

  const direction = toLocalDirection(sky.tracker.site, light.teme, nowMs);
  const { turnDeg, tooHighDeg } = measureMisalignment(axes.forward, direction);
  if (Math.abs(tooHighDeg) > MAX_TILT_ERROR_DEG) {
    const error = `${formatDegrees(Math.abs(tooHighDeg))} too ${tooHighDeg > 0 ? "high" : "low"}`;
    return `The crosshair is ${error} to be on ${nameInSentence(light)}.`;
  }
  pointing.setState({ offsetDeg: wrap180(offsetDeg + turnDeg) });
  return null;
}
