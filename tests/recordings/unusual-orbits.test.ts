import { expect, test } from "vitest";

import { findPassNear } from "@/lib/passes/identity";
import { centreOfLocator } from "@skyglint/astro/geometry/locator";
import { createOrbitUntilDecay, orbitStatusAt } from "@skyglint/astro/orbit/decay";
import { groundPositionAt, orbitShape, stateAt } from "@skyglint/astro/orbit/orbit";
import { listPasses } from "@skyglint/astro/passes/pass-list";
import { findPasses } from "@skyglint/astro/passes/passes";
import { DAY_MS } from "@skyglint/astro/time";

import { ELEMENT_SETS, indexOf, orbitOf } from "./recorded-orbits";

const NOW_MS = Date.parse("2027-01-02T21:00:00Z");
const QUERY = { fromMs: NOW_MS, toMs: NOW_MS + 3 * DAY_MS, minPeakDeg: 0 };
const LONDON = { ...centreOfLocator("IO91wm"), heightM: 0 };
const ORBITS = ELEMENT_SETS.map(createOrbitUntilDecay);

test.each([58967, 55661])("%i, whose drag term is negative, has no position to give", (noradId) => {
  const orbit = orbitOf(noradId);
  const timesMs = [NOW_MS, QUERY.toMs, orbit.elements.epochMs + 8.4 * DAY_MS];
  expect(timesMs.map((timeMs) => stateAt(orbit, timeMs))).toEqual([null, null, null]);
  expect(findPasses(orbit, LONDON, QUERY.fromMs, QUERY.toMs)).toEqual([]);
});

test.each([-1, 0, 3, 14, 30, 90])(
  "%i days on, no object is deep in the air or far above its apogee",
  (days) => {
    const wild = ORBITS.filter((orbit) => {
      const position = groundPositionAt(orbit, NOW_MS + days * DAY_MS);
      const ceilingKm = 1.25 * orbitShape(orbit.elements).apogeeKm + 30;
      return position && (position.altitudeKm < 60 || position.altitudeKm > ceilingKm);
    });
    expect(wild.map(({ elements }) => elements.noradId)).toEqual([]);
  },
);

test("only eight objects have no position, of which 58019 is probably down", () => {
  const statuses = ORBITS.map((orbit) => orbitStatusAt(orbit, NOW_MS));
  expect(statuses.filter((status) => status !== "in-orbit")).toHaveLength(8);
  expect(statuses[indexOf(58019)]).toBe("probably-down");
});

test.each([41745, 47242, 25867])("the pass of %i that is under way has both ends", (noradId) => {
  const [{ riseMs, setMs }] = listPasses(ORBITS[indexOf(noradId)], LONDON, QUERY);
  expect([riseMs, setMs]).toEqual([expect.any(Number), expect.any(Number)]);
});

test("every listed pass of every high object is found again from its peak", () => {
  const lost = ORBITS.filter(({ elements }) => elements.meanMotion < 3).filter((orbit) =>
    listPasses(orbit, LONDON, QUERY).some((pass) => {
      const found = findPassNear(orbit, LONDON, pass.peakMs);
      return ["riseMs", "setMs"].some((end) => pass[end] && pass[end] !== found?.[end]);
    }),
  );
  expect(lost.map(({ elements }) => elements.noradId)).toEqual([]);
});
