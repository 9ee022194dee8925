import { sgp4 } from "satellite.js";
import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { createOrbit, groundPositionAt, isStale, orbitShape, stateAt } from "../src/orbit/orbit";
import { DAY_MS, MINUTE_MS } from "../src/time";
import { FALLING, ISS, MADE_UP, MADE_UP_DAY } from "./known-orbits";

test.each(MADE_UP.filter((_, i) => i % 3 === 0))(
  "a $kind orbit is over the ground where Skyfield has it",
  ({ orbit, atStart }) => {
    expect(groundPositionAt(orbit, MADE_UP_DAY.fromMs)).toEqual({
      latDeg: near(atStart.latDeg, 0.01),
      lonDeg: near(atStart.lonDeg, 0.01),
      altitudeKm: near(atStart.altitudeKm, 0.1),
      speedKmS: near(atStart.speedKmS, 0.001),
    });
  },
);

test("a decayed object stays gone when SGP4 starts to give positions again", () => {
  expect(sgp4(FALLING.satrec, (30 * DAY_MS) / MINUTE_MS)).not.toBeNull();
  expect(stateAt(FALLING, FALLING.elements.epochMs + 30 * DAY_MS)).toBeNull();
});

test.each([
  ["a negative drag term", -0.001, DAY_MS],
  ["going back in time", 0.001, -DAY_MS],
])("an orbit of 150 km has no position once %s has lifted it far", (_, bstar, laterMs) => {
  const orbit = createOrbit({ ...ISS.elements, meanMotion: 16.45, bstar });
  expect(sgp4(orbit.satrec, laterMs / MINUTE_MS)).not.toBeNull();
  expect(stateAt(orbit, ISS.elements.epochMs + laterMs)).toBeNull();
});

test("a satellite that raises its orbit by 10 km a day is followed for a week", () => {
  const orbit = createOrbit({ ...ISS.elements, bstar: -0.035 });
  const { altitudeKm } = groundPositionAt(orbit, ISS.elements.epochMs + 7 * DAY_MS);
  expect(altitudeKm).toEqual(near(475, 25));
});

test.each([{ meanMotion: 0 }, { meanMotion: 19 }, { eccentricity: 1.2 }, { inclination: NaN }])(
  "impossible elements give no position: %o",
  (change) => {
    expect(stateAt(createOrbit({ ...ISS.elements, ...change }), ISS.elements.epochMs)).toBeNull();
  },
);

test("elements turn stale once they are over 14 days old", () => {
  expect([isStale(0, 14 * DAY_MS), isStale(0, 14 * DAY_MS + 1)]).toEqual([false, true]);
});

test("the ISS circles in 92.9 minutes, between 412 and 421 km high", () => {
  expect(orbitShape(ISS.elements)).toEqual({
    periodMs: near(92.9 * MINUTE_MS, 1000),
    perigeeKm: near(412, 0.5),
    apogeeKm: near(421, 0.5),
  });
});
