import {
  Body,
  Equator,
  Illumination,
  KM_PER_AU,
  Observer as EngineObserver,
} from "astronomy-engine";

import type { Observer } from "../geometry/frames";
import { normalise } from "../geometry/vectors";
import { listNamedStars, type NamedStar, type Star } from "./stars";

const NAKED_EYE_BODIES = [
  Body.Moon,
  Body.Mercury,
  Body.Venus,
  Body.Mars,
  Body.Jupiter,
  Body.Saturn,
];

interface SolarSystemBody extends Star {
  kind: "moon" | "planet";
  name: Body;
  distanceKm: number;
}

export type NaturalLight = SolarSystemBody | (NamedStar & { kind: "star" });

function locateBody(body: Body, { latDeg, lonDeg, heightM }: Observer, date: Date): NaturalLight {
  const { vec, dist } = Equator(
    body,
    date,
    new EngineObserver(latDeg, lonDeg, heightM),
    true,
    true,
  );
  return {
    kind: body === Body.Moon ? "moon" : "planet",
    name: body,
    teme: normalise([vec.x, vec.y, vec.z]),
    magnitude: Illumination(body, date).mag,
    distanceKm: dist * KM_PER_AU,
  };
}

/** The Moon, the planets and the named stars, up or not, brightest first. The Moon drifts 0.01° a minute. */
export function listNaturalLights(observer: Observer, timeMs: number): NaturalLight[] {
  const bodies = NAKED_EYE_BODIES.map((body) => locateBody(body, observer, new Date(timeMs)));
  const stars = listNamedStars(timeMs).map((star): NaturalLight => ({ kind: "star", ...star }));
  return [...bodies, ...stars].sort((a, b) => a.magnitude - b.magnitude);
}

/** The same lights in the same order, within days of when they were listed, so the stars stay put. */
export function moveNaturalLights(
  lights: NaturalLight[],
  observer: Observer,
  timeMs: number,
): NaturalLight[] {
  const date = new Date(timeMs);
  return lights.map((light) =>
    light.kind === "star" ? light : locateBody(light.name, observer, date),
  );
}
