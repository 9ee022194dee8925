import fc from "fast-check";
import { expect, test } from "vitest";

import { createSite, toLocalDirection } from "../src/geometry/frames";
import { toDirection } from "../src/geometry/vectors";
import { estimateSatelliteMagnitude } from "../src/light/brightness";
import { sunDirectionTeme } from "../src/light/sun";
import { createOrbitUntilDecay } from "../src/orbit/decay";
import { lookAt } from "../src/orbit/look";
import { createBrightSearch, findBrightPasses } from "../src/sightings/bright-passes";
import { findBrightZone } from "../src/sightings/bright-zone";
import { findSightings } from "../src/sightings/sightings";
import { DAY_MS, HOUR_MS, SECOND_MS } from "../src/time";
import { anyElements, anyObserver, between } from "./any-orbit";
import { at, ISS, SO_50, UTRECHT } from "./known-orbits";

const NIGHT = { observer: UTRECHT, fromMs: at("16:30"), toMs: at("23:59"), maxMagnitude: 4 };

function magnitudeAt(orbit, observer, standardMagnitude, timeMs) {
  const look = lookAt(orbit, observer, timeMs);
  const sun = toLocalDirection(createSite(observer), sunDirectionTeme(timeMs), timeMs);
  return estimateSatelliteMagnitude(
    standardMagnitude,
    { ...look, direction: toDirection(look) },
    sun,
  );
}

test("no sighting is missed, even with the limit at its own magnitude", () => {
  const isFound = fc.property(
    anyElements,
    anyObserver,
    between(0.5, 16),
    (elements, observer, days) => {
      const orbit = createOrbitUntilDecay(elements);
      const startMs = elements.epochMs + days * DAY_MS;
      const [sighting] = findSightings(orbit, observer, startMs, startMs + DAY_MS);
      fc.pre(sighting !== undefined);
      const { highestMs, pass } = sighting;
      const search = createBrightSearch({
        observer,
        fromMs: highestMs - 9 * HOUR_MS,
        toMs: highestMs + SECOND_MS,
        maxMagnitude: magnitudeAt(orbit, observer, 4, highestMs),
      });
      const passes = findBrightPasses(search, elements, 4)?.passes ?? [];
      return passes.filter(({ peakMs }) => peakMs === pass.peakMs).length === 1;
    },
  );
  fc.assert(isFound, { seed: 1, numRuns: 300 });
});

test("a pass in shadow is not followed", () => {
  expect(findBrightPasses(createBrightSearch(NIGHT), ISS.elements, -1.3)).toBeNull();
});

test("a sunlit pass is followed only if the object is large enough", () => {
  const search = createBrightSearch({ ...NIGHT, fromMs: at("17:30"), toMs: at("18:30") });

  expect(findBrightPasses(search, SO_50.elements, 3).passes).toHaveLength(1);
  expect(findBrightPasses(search, SO_50.elements, 6)).toBeNull();
});

test("an orbit that never comes near enough to a latitude is ruled out from its elements", () => {
  const observer = { ...UTRECHT, latDeg: 70 };

  expect(
    findBrightZone(ISS.elements, -1.3, createSite(observer), { ...NIGHT, observer }),
  ).toBeNull();
});
