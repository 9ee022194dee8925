import fc from "fast-check";
import { expect, test } from "vitest";

import { createSite } from "../src/geometry/frames";
import { lookAt } from "../src/orbit/look";
import { createMeanOrbit } from "../src/orbit/mean-orbit";
import { createOrbit } from "../src/orbit/orbit";
import { findPasses } from "../src/passes/passes";
import { minTimeToRiseMs } from "../src/passes/rise-bound";
import { sampleTimes } from "../src/passes/spans";
import { DAY_MS, HOUR_MS } from "../src/time";
import { anyElements, anyObserver, between } from "./any-orbit";
import { at, ISS, UTRECHT } from "./known-orbits";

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
