import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import { angleBetweenDeg, elevationDegOf, type Vector } from "@skyglint/astro/geometry/vectors";
import { extinctionMagnitude, limitingMagnitude } from "@skyglint/astro/light/brightness";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";
import { sunElevationDeg } from "@skyglint/astro/light/sun";
import { localSunDirection } from "@skyglint/astro/sky/sky-queries";

import type { Sky } from "./sky";

/** Whoever looks past the phone at something nearer than this has the Sun in their eyes. */
export const MIN_FROM_SUN_DEG = 15;
/** Refraction shows the Sun until it is this far below the horizon. */
const SUNSET_DEG = -1;

export type VisibleLight = NaturalLight & { direction: Vector };

/** The Moon, planets and stars that are up and outshine the sky, as dimmed by the air, brightest first. */
export function listVisibleLights(sky: Sky, timeMs: number): VisibleLight[] {
  const faintest = limitingMagnitude(sunElevationDeg(sky.observer, timeMs));
  return sky.snapshot
    .getState()
    .lights.map((light) => {
      const direction = toLocalDirection(sky.tracker.site, light.teme, timeMs);
      return { ...light, direction, magnitude: light.magnitude + extinctionMagnitude(direction) };
    })
    .filter(({ direction, magnitude }) => direction[2] > 0 && magnitude <= faintest)
    .sort((a, b) => a.magnitude - b.magnitude);
}

/** Null once it has set. */
export function findSun(sky: Sky, timeMs: number): Vector | null {
  const sun = localSunDirection(sky.tracker, timeMs);
  return elevationDegOf(sun) < SUNSET_DEG ? null : sun;
}

export function isNearSun(sky: Sky, direction: Vector, withinDeg: number, timeMs: number): boolean {
  const sun = findSun(sky, timeMs);
  return sun !== null && angleBetweenDeg(direction, sun) < withinDeg;
}

export function describeLight(light: NaturalLight): string {
  if (light.kind === "star") return `A star in ${light.constellation}`;
  return light.kind === "moon"
    ? "The Earth's own natural satellite"
    : "A planet, which shines without twinkling";
}

/** "the Moon", "Jupiter". */
export function nameInSentence({ kind, name }: NaturalLight): string {
  return kind === "moon" ? `the ${name}` : name;
}
