import { expect, test } from "vitest";

import { orbitAt } from "@/lib/catalog/catalog";
import { createIdentifyQuery } from "@/lib/sky/identify";
import { findSatellite } from "@/lib/sky/sky";
import { sunElevationDeg } from "@skyglint/astro/light/sun";
import { groundPositionAt } from "@skyglint/astro/orbit/orbit";
import { SECOND_MS } from "@skyglint/astro/time";

import { makeBatch, makeCatalog } from "../catalog/builders";
import { DUSK_MS, makeSky } from "./builders";

const ISS = { noradId: 25544, standardMagnitude: -1.3 };
const SMALL_SATELLITE = { noradId: 44714, standardMagnitude: 6.2 };

/** The sky from right below the catalog's first object, when the Sun there is at this height. */
function standBelow(catalog, sunDeg) {
  for (let nowMs = DUSK_MS; ; nowMs += SECOND_MS) {
    const observer = { ...groundPositionAt(orbitAt(catalog, 0), nowMs), heightM: 0 };
    if (Math.abs(sunElevationDeg(observer, nowMs) - sunDeg) < 0.1) {
      return { sky: makeSky(catalog, { observer, nowMs }), nowMs };
    }
  }
}

test.each([
  ["the ISS is named in twilight", ISS, -3, true],
  ["a small satellite is not named in twilight", SMALL_SATELLITE, -3, false],
  ["a small satellite is named after dark", SMALL_SATELLITE, -14, true],
])("overhead and sunlit, %s", (_, object, sunDeg, isNamed) => {
  const { sky, nowMs } = standBelow(makeCatalog([object]), sunDeg);

  const { candidates } = createIdentifyQuery(sky, [0, 0, 1], nowMs);

  expect(findSatellite(sky, 0, nowMs).sunlit).toBe(true);
  expect(candidates.some(({ id }) => id === object.noradId)).toBe(isNamed);
});

test("a train is one answer, in place of its members", () => {
  const { sky, nowMs } = standBelow(makeCatalog(makeBatch([0, 2, 4, 6, 8])), -14);

  const { candidates } = createIdentifyQuery(sky, [0, 0, 1], nowMs);

  expect(candidates.filter(({ id }) => typeof id === "number")).toMatchObject([
    { name: "Starlink train", description: expect.stringMatching(/^5 satellites, launched/) },
  ]);
});
