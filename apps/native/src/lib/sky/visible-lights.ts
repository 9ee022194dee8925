import { clamp } from "es-toolkit";

import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import { angleBetweenDeg, elevationDegOf, type Vector } from "@skyglint/astro/geometry/vectors";
import {
  extinctionMagnitude,
  limitingMagnitude,
  satelliteLimitingMagnitude,
} from "@skyglint/astro/light/brightness";
import { moveNaturalLights, type NaturalLight } from "@skyglint/astro/light/natural-lights";
import { localSunDirection, sunElevationDeg } from "@skyglint/astro/light/sun";
import { MAX_SUN_ELEVATION_DEG } from "@skyglint/astro/light/visibility";
import { MINUTE_MS } from "@skyglint/astro/time";

import type { Sky } from "./sky";

/** Whoever looks past the phone at something nearer than this has the Sun in their eyes. */
export const MIN_FROM_SUN_DEG = 15;
/** Refraction shows the Sun until it is this far below the horizon. */
const SUNSET_DEG = -1;
/** In that time the Moon moves half a point across the screen, against the stars. */
const LIGHTS_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_NAMED_MAGNITUDE = 1.5;
const EASILY_SEEN_MAGNITUDE = 5;

export type VisibleLight = NaturalLight & { direction: Vector };

interface Lighting {
  sunDirection: Vector;
  faintestMagnitude: number;
  /** From 0 at sunset to 1 once `isDark` holds. */
  darkness: number;
}

/** The lights are placed only for these times. */
export function roundLightsTime(timeMs: number): number {
  return Math.round(timeMs / LIGHTS_INTERVAL_MS) * LIGHTS_INTERVAL_MS;
}

/** The Moon, planets and named stars, up or not, always in the same order. */
export function listLights(sky: Sky, timeMs: number): NaturalLight[] {
  const atMs = roundLightsTime(timeMs);
  if (atMs !== roundLightsTime(sky.lightsAtMs)) {
    sky.lights = moveNaturalLights(sky.lights, sky.observer, atMs);
    sky.lightsAtMs = atMs;
  }
  return sky.lights;
}

function isWorthNaming({ kind, name, magnitude }: NaturalLight): boolean {
  return magnitude <= MAX_NAMED_MAGNITUDE || kind !== "star" || name === "Polaris";
}

/** The Moon, planets and brightest stars. Over the camera, only those that outshine the sky. */
export function listNamedLights(sky: Sky, isChart: boolean, timeMs: number): NaturalLight[] {
  const faintest = isChart ? Infinity : limitingMagnitude(sunElevationDeg(sky.observer, timeMs));
  return listLights(sky, timeMs).filter(
    (light) => light.magnitude <= faintest && isWorthNaming(light),
  );
}

/** The Moon, planets and stars that are up and outshine the sky, as dimmed by the air, brightest first. */
export function listVisibleLights(sky: Sky, timeMs: number): VisibleLight[] {
  const faintest = limitingMagnitude(sunElevationDeg(sky.observer, timeMs));
  return listLights(sky, timeMs)
    .map((light) => {
      const direction = toLocalDirection(sky.tracker.site, light.teme, timeMs);
      return { ...light, direction, magnitude: light.magnitude + extinctionMagnitude(direction) };
    })
    .filter(({ direction, magnitude }) => direction[2] > 0 && magnitude <= faintest)
    .sort((a, b) => a.magnitude - b.magnitude);
}

/** What decides which satellites the eye can see. */
export function measureLighting(sky: Sky, timeMs: number): Lighting {
  const sunDirection = localSunDirection(sky.tracker.site, timeMs);
  const sunDeg = elevationDegOf(sunDirection);
  return {
    sunDirection,
    faintestMagnitude: Math.min(satelliteLimitingMagnitude(sunDeg), EASILY_SEEN_MAGNITUDE),
    darkness: clamp(sunDeg / MAX_SUN_ELEVATION_DEG, 0, 1),
  };
}

/** Null once it has set. */
export function findSun(sky: Sky, timeMs: number): Vector | null {
  const sun = localSunDirection(sky.tracker.site, timeMs);
  return elevationDegOf(sun) < SUNSET_DEG ? null : sun;
}

export function isNearSun(sky: Sky, direction: Vector, withinDeg: number, timeMs: number): boolean {
  const sun = findSun(sky, timeMs);
  return sun !== null && angleBetweenDeg(direction, sun) < withinDeg;
}

export function describeLight(light: NaturalLight): string {
  if (light.kind === "star") return `A star in ${light.constellation}`;
  return light.kind === "moon"
    ? "The Earth’s own natural satellite"
    : "A planet, which shines without twinkling";
}

/** "the Moon", "Jupiter". */
export function nameInSentence({ kind, name }: NaturalLight): string {
  return kind === "moon" ? `the ${name}` : name;
}
