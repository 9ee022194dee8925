import { expect, test } from "vitest";

import { isSunlit } from "../src/light/sun";
import { isVisibleAt } from "../src/light/visibility";
import { lookAt } from "../src/orbit/look";
import { createOrbit, stateAt } from "../src/orbit/orbit";
import { sampleTimes } from "../src/passes/spans";
import { findShadowTimes, findSightings } from "../src/sightings/sightings";
import { DAY_MS, SECOND_MS } from "../src/time";
import { at, ISS, MADE_UP, MADE_UP_DAY, RS_44, SO_50, UTRECHT } from "./known-orbits";

const THREE_DAYS = { fromMs: at("00:00"), toMs: at("00:00") + 3 * DAY_MS };
const [EVENING] = findSightings(SO_50, UTRECHT, at("17:50"), at("18:20"));

const sunlitAround = (orbit, timeMs) =>
  [timeMs - SECOND_MS, timeMs + SECOND_MS].map((ms) => isSunlit(stateAt(orbit, ms).positionKm, ms));

test("an evening sighting starts as the object climbs past 10°", () => {
  expect(lookAt(SO_50, UTRECHT, EVENING.fromMs).elevationDeg).toBeCloseTo(10, 1);
});

test("an evening sighting ends as the object enters the shadow", () => {
  expect(sunlitAround(SO_50, EVENING.toMs)).toEqual([true, false]);
  expect(findShadowTimes(SO_50, EVENING.pass).entersShadowMs).toBe(EVENING.toMs);
});

test("a morning pass says when it leaves the shadow", () => {
  const { orbit, observer } = MADE_UP[0];
  const [{ pass }] = findSightings(orbit, observer, MADE_UP_DAY.fromMs, MADE_UP_DAY.toMs);
  expect(sunlitAround(orbit, findShadowTimes(orbit, pass).leavesShadowMs)).toEqual([false, true]);
});

test("a sighting that is under way is given whole", () => {
  expect(findSightings(SO_50, UTRECHT, at("18:01"), at("18:02"))).toEqual([EVENING]);
});

test("a sighting that is over is left out, though its pass is not", () => {
  expect(findSightings(SO_50, UTRECHT, EVENING.toMs, EVENING.pass.setMs)).toEqual([]);
});

test("a pass at midnight in winter has no sighting", () => {
  expect(findSightings(ISS, UTRECHT, at("00:00"), at("02:00"))).toEqual([]);
});

test("a glimpse of under 30 seconds is no sighting", () => {
  // From further and further east, the object spends ever less time above 10°.
  const lengthsS = Array.from({ length: 100 }, (_, step) => ({
    ...UTRECHT,
    lonDeg: 31 + step / 100,
  }))
    .flatMap((observer) => findSightings(SO_50, observer, at("17:50"), at("18:20")))
    .map(({ fromMs, toMs }) => (toMs - fromMs) / SECOND_MS);
  expect(Math.min(...lengthsS)).toBeGreaterThanOrEqual(30);
  expect(Math.min(...lengthsS)).toBeLessThan(35);
});

test.each([
  ["a low", SO_50],
  ["a higher", RS_44],
  ["an eccentric", createOrbit({ ...ISS.elements, meanMotion: 11, eccentricity: 0.18, raan: 200 })],
])("%s orbit is visible and 10° up in its sightings, and at no other time", (_, orbit) => {
  const sightings = findSightings(orbit, UTRECHT, THREE_DAYS.fromMs, THREE_DAYS.toMs);
  const isInSighting = (ms) => sightings.some(({ fromMs, toMs }) => fromMs <= ms && ms <= toMs);
  const isSeen = (ms) =>
    isVisibleAt(orbit, UTRECHT, ms) && lookAt(orbit, UTRECHT, ms).elevationDeg >= 10;
  const times = sampleTimes(THREE_DAYS, 4000);

  expect(sightings).not.toEqual([]);
  expect(times.filter(isInSighting)).toEqual(times.filter(isSeen));
});
