import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { describePass, formatNextPass, formatPassLength } from "@/lib/passes/format";
import { findObjectPass, findObservedObject, searchPasses, stageOfPass } from "@/lib/passes/passes";
import { runToEnd } from "@/lib/slices";
import { UTC_FORMAT } from "@/lib/time-format";
import { isAlwaysUp } from "@skyglint/astro/passes/passes";
import { DAY_MS } from "@skyglint/astro/time";

import { makeCatalog, NOW_MS } from "../catalog/builders";
import { UTRECHT } from "./builders";

const BELT = { epochMs: NOW_MS, eccentricity: 0, inclination: 0.1, raan: 0, argPerigee: 0 };
/** It rises on 5 January, and creeps across the sky for five months. */
const SLOW_DRIFTER = { ...BELT, meanMotion: 1, meanAnomaly: 141 };

function listFrom(elements, fromMs = NOW_MS) {
  const catalog = makeCatalog([{ noradId: 1, elements }]);
  const object = findObservedObject(catalog, 1, UTRECHT);
  const passes = runToEnd(searchPasses(object, { fromMs, toMs: fromMs + 3 * DAY_MS }));
  return { catalog, listed: passes.filter((pass) => !isAlwaysUp(pass)) };
}

test.each([0.953, 0.978, 1])(
  "at %d turns a day, every listed pass opens with its rise and its set",
  (meanMotion) => {
    const lists = range(0, 170, 10).map((days) =>
      listFrom({ ...SLOW_DRIFTER, meanMotion }, NOW_MS + days * DAY_MS),
    );
    const listed = lists.flatMap((list) => list.listed);

    const opened = listed.map((pass) => findObjectPass(lists[0].catalog, pass, UTRECHT));

    expect(listed.length).toBeGreaterThan(4);
    expect(opened).toMatchObject(listed.map(({ riseMs, setMs }) => ({ riseMs, setMs })));
  },
);

test("a pass of days is described with dates", () => {
  const [pass] = listFrom({ ...BELT, meanMotion: 0.978, meanAnomaly: 27 }).listed;

  expect(describePass(pass, UTC_FORMAT)).toMatch(
    /^Rises on Dec 21, 2026 at .+ and sets on Jan 7, 2027 at /,
  );
});

test("a pass whose set is months away is given no set and no length", () => {
  const [pass] = listFrom(SLOW_DRIFTER).listed;

  expect(describePass(pass, UTC_FORMAT)).toMatch(/^Rises on Jan 5, .+ and stays up for days\.$/);
  expect(formatPassLength(pass)).toBe("over 3 days");
});

test("a pass whose set is not known is never over", () => {
  const [pass] = listFrom(SLOW_DRIFTER).listed;

  expect(stageOfPass(pass, pass.peakMs + 2 * DAY_MS)).toBe("up");
});

test("an object whose re-entry is overdue has no passes", () => {
  const overdue = { epochMs: NOW_MS - 6 * DAY_MS, meanMotion: 16.2, bstar: 0.001 };

  expect(listFrom(overdue).listed).toEqual([]);
});

test.each([
  [39, "39°"],
  [44.7, "44°"],
])("a pass of %d° under a limit of 45° is said to peak at %s", (highestPeakDeg, peak) => {
  const next = { kind: "stays-low", highestPeakDeg, minPeakDeg: 45 };

  expect(formatNextPass(next, UTC_FORMAT, NOW_MS).detail).toBe(
    `Its highest pass in the next three days peaks at ${peak}, under your 45° limit.`,
  );
});
