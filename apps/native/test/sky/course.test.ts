import { expect, test } from "vitest";

import { plotCourse } from "@/lib/sky/course";
import { HOUR_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";
import { HOME } from "./builders";

const catalog = makeCatalog([{ noradId: 25544 }]);

function plotAt(time, leastPeakDeg = 10) {
  const request = { noradId: 25544, observer: HOME, leastPeakDeg };
  return plotCourse(catalog, request, Date.parse(time));
}

test("before a pass, the course lasts until the rise", () => {
  const { next, untilMs } = plotAt("2027-01-01T23:50:00Z");

  expect(next).toMatchObject({ kind: "upcoming", pass: { riseMs: untilMs } });
});

test("a pass too low to wait for is followed until it sets", () => {
  const { next, untilMs } = plotAt("2027-01-02T00:02:00Z", 90);

  expect(next).toMatchObject({ kind: "up-now", pass: { setMs: untilMs } });
});

test("with no pass near, the course lasts an hour", () => {
  expect(plotAt("2027-01-02T12:00:00Z").untilMs).toBe(Date.parse("2027-01-02T12:00:00Z") + HOUR_MS);
});
