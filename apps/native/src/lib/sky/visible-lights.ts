import { extinctionMagnitude, limitingMagnitude } from "@skyglint/astro/brightness";
import { toLocalDirection } from "@skyglint/astro/frames";
import type { NaturalLight } from "@skyglint/astro/natural-lights";
import { sunElevationDeg } from "@skyglint/astro/sun";
import type { Vector } from "@skyglint/astro/vectors";

import type { Sky } from "./sky";

export type VisibleLight = NaturalLight & { direction: Vector };

/** The Moon, planets and stars that are up and outshine the sky, as dimmed by the air, brightest first. */
export function listVisibleLights(sky: Sky, timeMs: number): VisibleLight[] {
  const faintest = limitingMagnitude(sunElevationDeg(sky.observer, timeMs));
  return sky.survey
    .getState()
    .lights.map((light) => {
      const direction = toLocalDirection(sky.tracker.site, light.teme, timeMs);
      return { ...light, direction, magnitude: light.magnitude + extinctionMagnitude(direction) };
    })
    .filter(({ direction, magnitude }) => direction[2] > 0 && magnitude <= faintest)
    .sort((a, b) => a.magnitude - b.magnitude);
}

/** "the Moon", "Jupiter". */
export function nameInSentence({ kind, name }: NaturalLight): string {
  return kind === "moon" ? `the ${name}` : name;
}
