import { expect, test } from "vitest";

import { listTargets } from "@/lib/game/targets";
import { runToEnd } from "@/lib/slices";
import { FIRST_TEMPORARY_ID } from "@skyglint/api/catalog/objects";
import { toPlayerDay } from "@skyglint/api/game/catches";
import { EMPTY_COLLECTION } from "@skyglint/api/game/collection";
import { SETS } from "@skyglint/api/game/sets";
import { angleBetweenDeg } from "@skyglint/astro/geometry/vectors";
import { localSunDirection } from "@skyglint/astro/light/sun";
import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../catalog/builders";
import { DUSK_MS, makeFullCatalog, makeSky } from "../sky/builders";

const catalog = makeFullCatalog();

/** Every badge is won, and the day's challenge is done. */
const FINISHED = {
  ...EMPTY_COLLECTION,
  pieces: Object.fromEntries(
    SETS.map(({ id, size }) => [id, Array.from({ length: size }, () => ({}))]),
  ),
  challengeDays: [toPlayerDay({ atMs: DUSK_MS, lonDeg: 5 })],
};

function list(sky, nowMs, { checkIns = [], collection = null, showing } = {}) {
  return runToEnd(listTargets(sky, { pinnedRows: [], checkIns, collection }, () => nowMs, showing));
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

test("an object with a temporary number is no target", () => {
  const nowMs = Date.parse("2027-01-02T00:05:00Z");
  const sky = makeSky(makeCatalog([{ noradId: FIRST_TEMPORARY_ID }]), { nowMs });

  expect(list(sky, nowMs, { collection: EMPTY_COLLECTION })).toEqual([]);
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
  const sun = localSunDirection(sky.tracker.site, nowMs);

  const fromSunDeg = list(sky, nowMs).map(({ direction }) => angleBetweenDeg(direction, sun));

  expect(fromSunDeg).toHaveLength(30);
  expect(Math.min(...fromSunDeg)).toBeGreaterThanOrEqual(15);
});

test("the two brightest lead, and the day's challenge comes next", () => {
  const debrisDayMs = DUSK_MS - 48 * HOUR_MS;
  const sky = makeSky(catalog, { nowMs: debrisDayMs });

  const targets = list(sky, debrisDayMs, { collection: EMPTY_COLLECTION });

  expect(idsOf(targets).slice(0, 2)).toEqual(idsOf(list(sky, debrisDayMs)).slice(0, 2));
  expect(targets[2]).toMatchObject({ object: { type: "debris" }, reason: "Today’s challenge" });
});

test("a faint object that would win a badge goes ahead of most that are visible, and says so", () => {
  const kinds = [{ id: "payload" }, { id: "rocket_body" }];
  const collection = { ...FINISHED, pieces: { ...FINISHED.pieces, kinds } };

  expect(list(makeSky(catalog), DUSK_MS, { collection })[2]).toMatchObject({
    object: { type: "debris" },
    reason: "Wins the badge “Hat trick”",
  });
});

test("what is new to the player goes ahead of what they have caught", () => {
  const sky = makeSky(catalog);
  const [, , caughtId, nextId] = idsOf(list(sky, DUSK_MS));

  const targets = list(sky, DUSK_MS, { collection: { ...FINISHED, noradIds: [caughtId] } });

  expect(targets[2]).toMatchObject({ object: { noradId: nextId }, reason: "New to you" });
});
