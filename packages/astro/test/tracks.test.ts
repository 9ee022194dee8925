import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { angleBetweenDeg } from "../src/geometry/vectors";
import { stateAt } from "../src/orbit/orbit";
import { traceGroundTrack, traceOrbitRing, traceSkyTrack } from "../src/orbit/tracks";
import { findPasses } from "../src/passes/passes";
import { DAY_MS } from "../src/time";
import { at, FALLING, ISS, madeUpOrbit, SO_50, UTRECHT } from "./known-orbits";

const sidesDeg = (ring) =>
  ring.slice(1).map((point, i) => angleBetweenDeg(point.positionKm, ring[i].positionKm));

test("a pass's track runs from the horizon over its peak to the horizon", () => {
  const [pass] = findPasses(SO_50, UTRECHT, at("17:50"), at("18:20"));
  const elevations = traceSkyTrack(SO_50, UTRECHT, pass).map(({ elevationDeg }) => elevationDeg);
  expect([elevations[0], Math.max(...elevations), elevations.at(-1)]).toEqual(
    [0, 70.7, 0].map((deg) => near(deg, 0.2)),
  );
});

test("a ring goes once round the Earth", () => {
  const sides = sidesDeg(traceOrbitRing(ISS, at("12:00")));
  expect(sides.reduce((sum, deg) => sum + deg)).toEqual(near(360, 1));
});

test("a ring has the object at its middle, far from its open ends", () => {
  const ring = traceOrbitRing(ISS, at("12:00"));
  expect(
    angleBetweenDeg(
      ring[Math.floor(ring.length / 2)].positionKm,
      stateAt(ISS, at("12:00")).positionKm,
    ),
  ).toBeLessThan(2.5);
});

test("an eccentric ring has no long side at perigee", () => {
  expect(Math.max(...sidesDeg(traceOrbitRing(madeUpOrbit("molniya"), at("12:00"))))).toEqual(
    near(2, 0.1),
  );
});

test("a decayed object has no ring", () => {
  expect(traceOrbitRing(FALLING, at("00:00") + 30 * DAY_MS)).toEqual([]);
});

test("a ground track takes the short way over the date line", () => {
  const track = traceGroundTrack(ISS, { fromMs: at("00:49:11"), toMs: at("00:51:11") });
  expect(track[60].lonDeg).toEqual(near(180, 0.1));
  expect(track.at(-1).lonDeg - track[0].lonDeg).toEqual(near(8, 4));
});
