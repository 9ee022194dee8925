import { expect, test } from "vitest";

import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { findPasses } from "@skyglint/astro/passes/passes";
import { sampleTimes } from "@skyglint/astro/passes/spans";

import { nearPasses } from "../support/near";
import { ELEMENT_SETS, orbitOf, readSkyfield } from "./recorded-orbits";

const { from, to, cases } = readSkyfield("real-passes.json");
const [fromMs, toMs] = [from, to].map(Date.parse);

test.each(cases)(
  "object $noradId has Skyfield's three days of passes",
  ({ noradId, observer, passes }) => {
    const orbit = orbitOf(noradId);
    expect(findPasses(orbit, observer, fromMs, toMs)).toMatchObject(
      nearPasses(passes, orbit.elements),
    );
  },
);

test("every hundredth object is up in its passes and at no other half minute", () => {
  const times = sampleTimes({ fromMs, toMs }, 3 * 2880 + 1);
  const wrong = ELEMENT_SETS.filter((_, index) => index % 100 === 0).filter((elements, index) => {
    const orbit = createOrbit(elements);
    const observer = { latDeg: ((index * 37) % 181) - 90, lonDeg: index - 180, heightM: 0 };
    const passes = findPasses(orbit, observer, fromMs, toMs);
    const isInPass = (ms) =>
      passes.some(({ riseMs, setMs }) => (riseMs ?? fromMs) <= ms && ms <= (setMs ?? toMs));
    return times.some((ms) => {
      const elevationDeg = lookAt(orbit, observer, ms)?.elevationDeg ?? -90;
      // A rise or set is rounded to the millisecond.
      return Math.abs(elevationDeg) > 0.0001 && isInPass(ms) !== elevationDeg > 0;
    });
  });
  expect(wrong).toEqual([]);
});
