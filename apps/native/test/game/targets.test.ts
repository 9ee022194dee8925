import { expect, test } from "vitest";

import { listTargets } from "@/lib/game/targets";
import { runToEnd } from "@/lib/slices";
import { angleBetweenDeg } from "@skyglint/astro/geometry/vectors";
import { localSunDirection } from "@skyglint/astro/sky/sky-queries";
import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";
import { DUSK_MS, makeFullCatalog, makeSky } from "../sky/builders";

const catalog = makeFullCatalog();

function list(sky, nowMs, { checkIns = [], showing } = {}) {
  return runToEnd(listTargets(sky, [], checkIns, () => nowMs, showing));
}

const idsOf = (targets) => targets.map(({ object }) => object.noradId);

test("at dusk SatSpot's targets are thirty visible objects, brightest first", () => {
  const targets = list(makeSky(catalog), DUSK_MS);

  const magnitudes = targets.filter(({ visible }) => visible).map(({ magnitude }) => magnitude);
  expect(magnitudes).toHaveLength(30);
  expect(magnitudes).toEqual(magnitudes.toSorted((a, b) => a - b));
});

test.each([
  ["a minute left above 10° is a", "2027-01-02T00:05:00Z", 1],
  ["seconds left above 10° is no", "2027-01-02T00:05:55Z", 0],
])("an object with %s target", (_, now, count) => {
  const nowMs = Date.parse(now);
  const sky = makeSky(makeCatalog([{ noradId: 25544 }]), { nowMs });

  expect(list(sky, nowMs)).toHaveLength(count);
});

test("rows keep their places, even those that sink, and new ones follow", () => {
  const sky = makeSky(catalog);
  const showing = list(sky, DUSK_MS);

  const later = list(sky, DUSK_MS + 150 * SECOND_MS, { showing });

  expect(idsOf(later).slice(0, 30)).toEqual(idsOf(showing));
  expect(later.some(({ gone }) => gone)).toBe(true);
  expect(later.filter(({ gone }) => !gone)).toHaveLength(30);
});

test("a list whose rows have mostly sunk is made afresh", () => {
  const sky = makeSky(catalog);
  const showing = list(sky, DUSK_MS);

  const later = list(sky, DUSK_MS + HOUR_MS, { showing });

  expect(idsOf(later)).toEqual(idsOf(list(sky, DUSK_MS + HOUR_MS)));
});

test("a target that is done goes last", () => {
  const sky = makeSky(catalog);
  const [noradId] = idsOf(list(sky, DUSK_MS));

  const targets = list(sky, DUSK_MS, { checkIns: [{ noradId, atMs: DUSK_MS }] });

  expect(targets.at(-1)).toMatchObject({ object: { noradId }, done: true });
});

test("with the Sun overhead there are thirty targets, and none is within 15° of it", () => {
  const nowMs = Date.parse("2027-01-02T12:00:00Z");
  const sky = makeSky(catalog, { nowMs, observer: { latDeg: -23, lonDeg: 0, heightM: 0 } });
  const sun = localSunDirection(sky.tracker, nowMs);

  const fromSunDeg = list(sky, nowMs).map(({ direction }) => angleBetweenDeg(direction, sun));

  expect(fromSunDeg).toHaveLength(30);
  expect(Math.min(...fromSunDeg)).toBeGreaterThanOrEqual(15);
});
