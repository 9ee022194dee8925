// The SGP4 verification set of Vallado, Crawford, Hujsak and Kelso (AIAA 2006-6753).
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { createOrbit, stateAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { near } from "../support/near";
import { REFERENCE } from "./folders";

const read = (name) => readFileSync(join(REFERENCE, "vallado", name), "utf8");

function parseTle(first, second) {
  const year = Number(first.slice(18, 20));
  return {
    epochMs: Date.UTC(year + (year < 57 ? 2000 : 1900)) + (first.slice(20, 32) - 1) * DAY_MS,
    bstar: Number(`${first[53]}.${first.slice(54, 59)}e${first.slice(59, 61)}`),
    inclination: Number(second.slice(8, 16)),
    raan: Number(second.slice(17, 25)),
    eccentricity: Number(`.${second.slice(26, 33)}`),
    argPerigee: Number(second.slice(34, 42)),
    meanAnomaly: Number(second.slice(43, 51)),
    meanMotion: Number(second.slice(52, 63)),
  };
}

const tables = read("tcppver.out")
  .split(/^\d+ xx\s*$/m)
  .slice(1);
const RUNS = [...read("SGP4-VER.TLE").matchAll(/^(1 .*)\r?\n(2 .*)/gm)].map(
  ([, first, second], i) => ({
    noradId: Number(first.slice(2, 7)),
    orbit: createOrbit(parseTle(first, second)),
    rows: tables[i]
      .trim()
      .split("\n")
      .map((line) => line.trim().split(/\s+/, 7).map(Number)),
  }),
);

const stateAfter = (orbit, minutes) => stateAt(orbit, orbit.elements.epochMs + minutes * MINUTE_MS);

// The one row under 33334 is left over from the run before it.
test.each(RUNS.filter(({ noradId }) => noradId !== 33334))(
  "run $noradId matches to a metre",
  ({ orbit, rows }) => {
    for (const [minutes, ...state] of rows) {
      expect(stateAfter(orbit, minutes)).toEqual({
        positionKm: state.slice(0, 3).map((km) => near(km, 0.001)),
        velocityKmS: state.slice(3).map((kmS) => near(kmS, 0.000_001)),
      });
    }
  },
);

test.each([
  [22312, 494.2028672],
  [28350, 1560],
  [28872, 55],
  [29141, 440],
  [33333, 25],
  [33334, 0],
  [20413, 1_844_345],
])("run %i ends with no position, after %d minutes", (noradId, minutes) => {
  expect(stateAfter(RUNS.find((run) => run.noradId === noradId).orbit, minutes)).toBeNull();
});
