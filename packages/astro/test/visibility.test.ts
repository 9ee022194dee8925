import { expect, test } from "vitest";

import { near } from "@skyglint/tests/support/near";

import { isSunlit, shadowClearanceKm, sunElevationDeg } from "../src/light/sun";
import { findDarkSpans, findVisibleSpans, isVisibleAt } from "../src/light/visibility";
import { lookAt } from "../src/orbit/look";
import { createOrbit, stateAt } from "../src/orbit/orbit";
import { findShadowTimes, findSighting, listVisiblePasses } from "../src/passes/pass-light";
import { listPasses, spanOfPass } from "../src/passes/pass-list";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS, SECOND_MS } from "../src/time";
import { at, ISS, MADE_UP, MADE_UP_DAY, madeUpOrbit, SO_50, UTRECHT } from "./known-orbits";

const { fromMs } = MADE_UP_DAY;
const THREE_DAYS = { fromMs: at("00:00"), toMs: at("00:00") + 3 * DAY_MS, minPeakDeg: 10 };
const passAt = (orbit, time) => listPasses(orbit, UTRECHT, { ...THREE_DAYS, fromMs: at(time) })[0];
const sunlitAround = (orbit, timeMs) =>
  [timeMs - SECOND_MS, timeMs + SECOND_MS].map((ms) => isSunlit(stateAt(orbit, ms).positionKm, ms));

test.each(MADE_UP.slice(0, 3))(
  "the Sun is as high as Skyfield has it at latitude $observer.latDeg",
  ({ observer, atStart }) => {
    expect(sunElevationDeg(observer, fromMs)).toEqual(near(atStart.sunElevationDeg, 0.02));
  },
);

test.each(MADE_UP.filter((_, i) => i % 3 === 0))(
  "a $kind orbit is as far from the shadow as Skyfield has it",
  ({ orbit, atStart }) => {
    expect(shadowClearanceKm(stateAt(orbit, fromMs).positionKm, fromMs)).toEqual(
      near(atStart.shadowClearanceKm, 10),
    );
  },
);

test.each([
  ["a low, sunlit object at night is visible", "station", 0, true],
  ["an object in shadow is not visible", "retrograde", 0, false],
  ["an object over 2,000 km high is not visible", "molniya", 0, false],
  ["nothing is visible by day", "station", 2, false],
])("%s", (_, kind, place, expected) => {
  expect(isVisibleAt(madeUpOrbit(kind), MADE_UP[place].observer, fromMs)).toBe(expected);
});

test("the dark starts and ends with the Sun at −6°", () => {
  const [night] = findDarkSpans(UTRECHT, { fromMs: at("12:00"), toMs: at("12:00") + DAY_MS });
  expect(sunElevationDeg(UTRECHT, night.fromMs)).toBeCloseTo(-6);
  expect(sunElevationDeg(UTRECHT, night.toMs)).toBeCloseTo(-6);
});

test("an orbit that climbs past 2,000 km is visible in its spans and at no other time", () => {
  const orbit = createOrbit({ ...ISS.elements, meanMotion: 11, eccentricity: 0.18 });
  const spans = findVisibleSpans(orbit, UTRECHT, THREE_DAYS);
  const times = sampleTimes(THREE_DAYS, 500);
  expect(spans).not.toEqual([]);
  expect(times.filter((ms) => spans.some((span) => span.fromMs <= ms && ms <= span.toMs))).toEqual(
    times.filter((ms) => isVisibleAt(orbit, UTRECHT, ms)),
  );
});

test("an evening pass is visible from its rise until it enters the shadow", () => {
  const pass = passAt(SO_50, "17:50");
  const { entersShadowMs } = findShadowTimes(SO_50, pass);
  expect(sunlitAround(SO_50, entersShadowMs)).toEqual([true, false]);
  expect(findSighting(SO_50, UTRECHT, pass)).toMatchObject({
    fromMs: pass.riseMs,
    toMs: entersShadowMs,
  });
});

test("a morning pass says when it leaves the shadow", () => {
  const { orbit, observer } = MADE_UP[0];
  const [pass] = listVisiblePasses(orbit, observer, { ...MADE_UP_DAY, minPeakDeg: 10 });
  expect(sunlitAround(orbit, findShadowTimes(orbit, pass).leavesShadowMs)).toEqual([false, true]);
});

test("a pass at midnight in winter is never visible", () => {
  expect(findSighting(ISS, UTRECHT, passAt(ISS, "00:00"))).toBeNull();
});

const isSo50Seen = (ms) =>
  isVisibleAt(SO_50, UTRECHT, ms) && lookAt(SO_50, UTRECHT, ms).elevationDeg >= 10;

test("the visible passes are those in which the object is at some time both visible and 10° high", () => {
  const seen = listPasses(SO_50, UTRECHT, THREE_DAYS).filter((pass) =>
    sampleTimes(spanOfPass(pass), 900).some(isSo50Seen),
  );
  expect(seen).not.toEqual([]);
  expect(listVisiblePasses(SO_50, UTRECHT, THREE_DAYS)).toMatchObject(seen);
});
