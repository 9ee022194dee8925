import { expect, test } from "vitest";

import { trackObject } from "@/lib/sky/tracked-object";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";
import { HOME } from "./builders";

const catalog = makeCatalog([{ noradId: 25544 }]);

function trackAt(time, minPeakDeg = 10) {
  const request = { noradId: 25544, observer: HOME, minPeakDeg };
  return trackObject(catalog, request, Date.parse(time));
}

test("before a pass, the track is kept until the rise", () => {
  const { next, untilMs } = trackAt("2027-01-01T23:50:00Z");

  expect(next).toMatchObject({ kind: "upcoming", pass: { riseMs: untilMs } });
});

test("a pass too low to wait for is followed until it sets", () => {
  const { next, untilMs } = trackAt("2027-01-02T00:02:00Z", 90);

  expect(next).toMatchObject({ kind: "up-now", pass: { setMs: untilMs } });
});

test("with no pass near, the track is kept for an hour", () => {
  expect(trackAt("2027-01-02T12:00:00Z").untilMs).toBe(
    Date.parse("2027-01-02T12:00:00Z") + HOUR_MS,
  );
});

test("a pass is marked at every whole minute from its rise to its set", () => {
  const { next, minuteMarks } = trackAt("2027-01-01T23:50:00Z");
  const firstMs = Math.ceil(next.pass.riseMs / MINUTE_MS) * MINUTE_MS;

  expect(minuteMarks.map(({ timeMs }) => (timeMs - firstMs) / MINUTE_MS)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});
