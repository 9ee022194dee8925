import { countBy, keyBy, pick, uniqBy } from "es-toolkit";
import { expect, test } from "vitest";

import { length, subtract } from "@skyglint/astro/geometry/vectors";
import { estimateDecay } from "@skyglint/astro/orbit/decay";
import { createOrbit, groundPositionAt, isStale, stateAt } from "@skyglint/astro/orbit/orbit";
import { findSightings } from "@skyglint/astro/sightings/sightings";
import { DAY_MS } from "@skyglint/astro/time";

import { createSampleCatalog } from "../sample/catalog";

const NOW_MS = Date.parse("2028-03-10T08:00:00Z");

const full = createSampleCatalog(new Date(NOW_MS), "full");
const small = createSampleCatalog(new Date(NOW_MS), "small");
const byId = keyBy(full, (object) => object.noradId);

function toIdentity(object) {
  return pick(object, ["noradId", "name", "intlDesignator", "launchDate", "type"]);
}

test("the full sample has about as many objects of each type as the real catalog", () => {
  const counts = countBy(
    full.filter((object) => object.elements),
    (object) => object.type,
  );
  expect(counts).toEqual({
    payload: expect.closeTo(19_000, -3.5),
    rocket_body: expect.closeTo(2200, -3),
    debris: expect.closeTo(10_400, -3),
    unknown: 9,
  });
});

test.each(["noradId", "intlDesignator"])("no two objects share a %s", (field) => {
  expect(uniqBy(full, (object) => object[field])).toHaveLength(full.length);
});

test("every object with elements has a position today", () => {
  const lost = full.filter(({ elements }) => elements && !stateAt(createOrbit(elements), NOW_MS));
  expect(lost).toEqual([]);
});

test.each([
  [
    "launched in the last 30 days",
    ({ launchDate }) => NOW_MS - Date.parse(launchDate) < 30 * DAY_MS,
  ],
  ["decayed", ({ decayDate }) => decayDate],
  ["without a published orbit", ({ decayDate, elements }) => !decayDate && !elements],
  ["stale", ({ elements }) => elements && isStale(elements.epochMs, NOW_MS)],
  [
    "about to re-enter",
    ({ elements }) => elements && estimateDecay(elements)?.predictedAtMs > NOW_MS,
  ],
  ["docked", ({ hostId }) => hostId],
])("even the small sample has objects that are %s", (_, isOfKind) => {
  expect(small.filter(isOfKind).length).toBeGreaterThanOrEqual(3);
});

test("a week later there are new objects, and every old number means the same", () => {
  const later = createSampleCatalog(new Date(NOW_MS + 7 * DAY_MS), "full");
  const known = later.filter(({ noradId }) => noradId in byId);
  expect(known.length).toBeLessThan(later.length);
  expect(known.map(toIdentity)).toEqual(known.map(({ noradId }) => toIdentity(byId[noradId])));
});

// On the first of these, the newest train shares its launch day with another launch.
test.each(["2027-01-02T21:00:00Z", "2027-06-21T23:00:00Z", "2029-12-24T12:00:00Z"])(
  "at %s, a train that is not yet catalogued will pass high over 52°N 5°E within two days",
  (now) => {
    const catalog = createSampleCatalog(new Date(now), "full");
    const { elements } = catalog.find(({ temporaryId }) => temporaryId);
    const place = { latDeg: 52, lonDeg: 5, heightM: 0 };
    const nowMs = Date.parse(now);
    const sightings = findSightings(createOrbit(elements), place, nowMs, nowMs + 2 * DAY_MS);
    expect(Math.max(...sightings.map(({ pass }) => pass.peakElevationDeg))).toBeGreaterThan(80);
  },
);

test("two rocket stages are about to re-enter on any day", () => {
  const stages = full.filter(({ type, elements }) => type === "rocket_body" && elements);
  const falling = stages.filter(({ elements }) => estimateDecay(elements)?.predictedAtMs > NOW_MS);
  expect(falling).toHaveLength(2);
});

test("QO-100 stands over its real longitude on any day", () => {
  expect(groundPositionAt(createOrbit(byId[43700].elements), NOW_MS).lonDeg).toBeCloseTo(25.9, 0);
});

test("objects that are said to meet come within a kilometre", () => {
  const missesKm = full
    .filter(({ meets }) => meets)
    .map(({ elements, meets }) => {
      const [first, second] = [elements, byId[meets.noradId].elements].map(
        (set) => stateAt(createOrbit(set), elements.epochMs + meets.afterEpochMs).positionKm,
      );
      return length(subtract(first, second));
    });
  expect(missesKm.length).toBeGreaterThan(100);
  expect(Math.max(...missesKm)).toBeLessThan(1);
});
