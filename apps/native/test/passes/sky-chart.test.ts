import { expect, test } from "vitest";

import { placeChartLabels } from "@/lib/passes/chart/labels";
import { createSkyChart } from "@/lib/passes/chart/sky-chart";
import { toChart } from "@/lib/passes/chart/track";
import { findObjectPass } from "@/lib/passes/passes";
import { createSightingPicture } from "@/lib/passes/share";
import { UTC_FORMAT } from "@/lib/time-format";

import { makeCatalog } from "../catalog/builders";
import { riseAt, UTRECHT, watchEveningPass } from "./builders";

const { pass, sighting } = watchEveningPass();
const CHART = createSkyChart(pass, UTC_FORMAT, 360);

function chartPassAt(time) {
  const peakMs = Date.parse(time);
  const catalog = makeCatalog([{ noradId: 1, elements: riseAt(peakMs) }]);
  return createSkyChart(findObjectPass(catalog, { noradId: 1, peakMs }, UTRECHT), UTC_FORMAT, 360);
}

const readLabels = ({ labels }) => labels.map(({ text }) => text);

test("to someone who faces south, south is at the bottom and east on the left", () => {
  const view = { facingDeg: 180, horizonRadius: 100 };

  expect(toChart({ azimuthDeg: 180, elevationDeg: 0 }, view).y).toBeCloseTo(100);
  expect(toChart({ azimuthDeg: 90, elevationDeg: 0 }, view).x).toBeCloseTo(-100);
});

test("a January evening has its own stars, constellations and planets", () => {
  expect(readLabels(CHART)).toEqual(expect.arrayContaining(["Capella", "Ursa Major", "Saturn"]));
  expect(readLabels(CHART)).not.toContain("Arcturus");
});

test("a pass by day has the Sun and no stars", () => {
  const chart = chartPassAt("2027-01-02T12:00Z");

  expect(readLabels(chart)).toContain("Sun");
  expect(chart.stars).toEqual([]);
});

test("the Moon at first quarter is half lit", () => {
  expect(chartPassAt("2027-01-15T20:30Z").moon.elongationDeg).toBeCloseTo(90, -1);
});

test("the track is marked at each minute of the sighting", () => {
  expect(CHART.minuteMarks.map(({ text }) => text).join(" ")).toBe(
    "18:00 18:01 18:02 18:03 18:04 18:05 18:06",
  );
});

test("the chart marks where the object fades", () => {
  expect(CHART.fade).toEqual(toChart(sighting.end, CHART.view));
});

test("labels of one spot take a side each, until there is no room", () => {
  const labels = Array.from({ length: 6 }, () => ({ kind: "light", text: "Vega", x: 0, y: 0 }));

  expect(placeChartLabels(labels, [], 100).map(({ x }) => Math.sign(x))).toEqual([1, -1]);
});

test("a shared picture has the same chart from two places 15 km apart", () => {
  const [here, nearby] = [52.01, 52.15].map((latDeg) =>
    createSightingPicture(watchEveningPass({}, { ...UTRECHT, latDeg }).sighting, UTC_FORMAT, 360),
  );

  expect(here.chart).toEqual(nearby.chart);
});
