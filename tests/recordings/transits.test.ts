import { minBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import { createSite } from "@skyglint/astro/geometry/frames";
import { measureGroundDistanceKm } from "@skyglint/astro/geometry/ground";
import {
  add,
  combine,
  dot,
  elevationDegOf,
  length,
  normalise,
  subtract,
} from "@skyglint/astro/geometry/vectors";
import { localStateAt } from "@skyglint/astro/orbit/look";
import { DAY_MS } from "@skyglint/astro/time";
import { findTransits, locateBodyKm, TRANSIT_BODIES } from "@skyglint/astro/transits/transits";

import { near } from "../support/near";
import { orbitOf, readSkyfield } from "./recorded-orbits";

const { from, transits: cases } = readSkyfield("planning.json");
const fromMs = Date.parse(from);
const toMs = fromMs + 14 * DAY_MS;
const STEP_MS = 10_000;
const RADIUS_KM = 6371;

test.each(cases)(
  "object $noradId has Skyfield's transits near latitude $observer.latDeg",
  ({ noradId, observer, transits }) => {
    const found = findTransits(orbitOf(noradId), observer, fromMs, toMs, 100);

    expect(found).toMatchObject(
      transits.map(({ body, at, distanceKm }) => ({
        body,
        atMs: near(Date.parse(at), 500),
        distanceKm: near(distanceKm, 1.5),
      })),
    );
    const apartKm = found.map(({ centre }, i) => measureGroundDistanceKm(centre, transits[i]));
    expect(Math.max(0, ...apartKm)).toBeLessThan(1.5);
  },
);

/** How far away the shadow falls, on a sphere that touches the ground at the observer. */
function measureShadowKm(orbit, observer, body, timeMs) {
  const objectKm = localStateAt(orbit, createSite(observer), timeMs).positionKm;
  if (objectKm[2] < 0) return Infinity;
  const ray = normalise(subtract(objectKm, locateBodyKm(body, observer, timeMs)));
  const startKm = add(objectKm, [0, 0, RADIUS_KM]);
  const alongKm = -dot(startKm, ray);
  const reachKm = alongKm - Math.sqrt(alongKm ** 2 + RADIUS_KM ** 2 - dot(startKm, startKm));
  return reachKm > 0 ? length(combine(objectKm, 1, ray, reachKm)) : Infinity;
}

function scanForTransits(orbit, observer, body, withinKm) {
  const measureKm = (timeMs) => measureShadowKm(orbit, observer, body, timeMs);
  const timesMs = range(fromMs, toMs, STEP_MS);
  const km = timesMs.map(measureKm);
  return timesMs
    .filter((_, i) => km[i] < withinKm + 150 && km[i] < km[i - 1] && km[i] <= km[i + 1])
    .map((timeMs) => minBy(range(timeMs - STEP_MS, timeMs + STEP_MS, 50), measureKm))
    .filter((atMs) => measureKm(atMs) <= withinKm)
    .filter((atMs) => elevationDegOf(locateBodyKm(body, observer, atMs)) >= 10)
    .map((atMs) => ({ atMs: near(atMs, 100), distanceKm: near(measureKm(atMs), 0.5) }));
}

test.each([
  [25544, 0, 179.9, 0, 100],
  [25544, 53.5, -3, 300, 300],
  [25544, -54.8, -68.3, 0, 100],
  [25544, -23, -67.8, 5000, 100],
  [48274, 30, 31.2, 20, 500],
  [20580, 21.3, -157.9, 0, 100],
  [43013, -77.8, 166.7, 0, 100],
])(
  "object %i from %d°, %d° has the transits of a scan every ten seconds",
  (noradId, latDeg, lonDeg, heightM, withinKm) => {
    const [orbit, observer] = [orbitOf(noradId), { latDeg, lonDeg, heightM }];

    const found = findTransits(orbit, observer, fromMs, toMs, withinKm);

    for (const body of TRANSIT_BODIES) {
      expect(found.filter((transit) => transit.body === body)).toMatchObject(
        scanForTransits(orbit, observer, body, withinKm),
      );
    }
    expect(found).not.toEqual([]);
  },
);
