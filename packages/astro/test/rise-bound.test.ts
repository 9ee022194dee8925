import fc from "fast-check";
import { expect, test } from "vitest";

import { createSite } from "../src/geometry/frames";
import { lookAt } from "../src/orbit/look";
import { createMeanOrbit } from "../src/orbit/mean-orbit";
import { createOrbit, semiMajorAxisKm } from "../src/orbit/orbit";
import { findPasses } from "../src/passes/passes";
import { minTimeToRiseMs } from "../src/passes/rise-bound";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS, HOUR_MS } from "../src/time";
import { at, ISS, UTRECHT } from "./known-orbits";

const between = (min, max) => fc.nat(10_000).map((step) => min + ((max - min) * step) / 10_000);
const MIN_PERIGEE_KM = 6500;

const anyObserver = fc.record({
  latDeg: between(-90, 90),
  lonDeg: between(-180, 180),
  heightM: between(0, 5000),
});
const anyElements = between(0.9, 16.3).chain((meanMotion) =>
  fc.record({
    epochMs: fc.constant(at("00:00")),
    meanMotion: fc.constant(meanMotion),
    eccentricity: between(0, 1 - MIN_PERIGEE_KM / semiMajorAxisKm(meanMotion)),
    inclination: between(0, 150),
    raan: between(0, 360),
    argPerigee: between(0, 360),
    meanAnomaly: between(0, 360),
    bstar: between(-0.001, 0.005),
  }),
);

function waitMs(elements, observer, timeMs) {
  return minTimeToRiseMs(createMeanOrbit(elements), createSite(observer), timeMs);
}

test("no object rises sooner than its bound", () => {
  const staysDown = fc.property(
    anyElements,
    anyObserver,
    between(-5, 60),
    (elements, observer, days) => {
      const orbit = createOrbit(elements);
      const fromMs = elements.epochMs + days * DAY_MS;
      const toMs = fromMs + waitMs(elements, observer, fromMs);
      fc.pre(toMs > fromMs);
      return !sampleTimes({ fromMs, toMs }, 8).some(
        (ms) => lookAt(orbit, observer, ms)?.elevationDeg > 0,
      );
    },
  );
  fc.assert(staysDown, { seed: 1, numRuns: 10_000 });
});

test("an orbit whose plane is far from the observer cannot rise for hours", () => {
  expect(waitMs(ISS.elements, UTRECHT, at("12:00"))).toBeGreaterThan(3 * HOUR_MS);
});

test("stepping over low passes changes none that is high enough", () => {
  const nearlyCircular = anyElements.map((elements) => ({
    ...elements,
    meanMotion: 12 + elements.meanMotion / 4,
    eccentricity: elements.eccentricity / 100,
    bstar: elements.bstar / 5,
  }));
  const losesNone = fc.property(
    fc.oneof(anyElements, nearlyCircular),
    anyObserver,
    between(-5, 20),
    between(1, 70),
    (elements, observer, days, minPeakDeg) => {
      const fromMs = Math.round(elements.epochMs + days * DAY_MS);
      const [quick, whole] = [minPeakDeg, 0].map((skippedDeg) =>
        findPasses(createOrbit(elements), observer, fromMs, fromMs + DAY_MS, skippedDeg).filter(
          ({ peakElevationDeg }) => peakElevationDeg >= minPeakDeg,
        ),
      );
      expect(quick).toEqual(whole);
    },
  );
  fc.assert(losesNone, { seed: 1, numRuns: 500 });
});
