import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "csv-parse/sync";
import { median, partition } from "es-toolkit";
import { expect, test } from "vitest";

import { estimateDecay } from "@skyglint/astro/orbit/decay";

import { REFERENCE } from "./folders";

const cases = parse(readFileSync(join(REFERENCE, "decay-backtest.csv")), { columns: true }).map(
  (row) => {
    const epochMs = Date.parse(`${row.EPOCH}Z`);
    const estimate = estimateDecay({
      epochMs,
      meanMotion: Number(row.MEAN_MOTION),
      eccentricity: Number(row.ECCENTRICITY),
      meanMotionDot: Number(row.MEAN_MOTION_DOT),
    });
    return { epochMs, estimate, decayDate: row.DECAY_DATE };
  },
);
const [fallen, survivors] = partition(cases, ({ decayDate }) => decayDate !== "");

test("the median error on real re-entries is at most 16% of the time left", () => {
  const errors = fallen
    .filter(({ estimate }) => estimate)
    .map(({ epochMs, estimate, decayDate }) => {
      const actualMs = Date.parse(`${decayDate}T12:00:00Z`);
      return Math.abs(estimate.predictedAtMs - actualMs) / (actualMs - epochMs);
    });
  expect(errors.length).toBeGreaterThan(fallen.length / 2);
  expect(median(errors)).toBeLessThanOrEqual(0.16);
});

test("no look-alike that stayed up gets an estimate", () => {
  expect(new Set(survivors.map(({ estimate }) => estimate))).toEqual(new Set([null]));
});
