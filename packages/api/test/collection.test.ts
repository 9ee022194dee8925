import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { toPlayerDay } from "../src/game/catches";
import { getChallenge } from "../src/game/challenges";
import { addCatches, EMPTY_COLLECTION } from "../src/game/collection";

const DAY_MS = 86_400_000;
const NOW_MS = Date.parse("2027-01-02T21:00Z");

const PLAIN_OBJECT = {
  noradId: 1,
  displayName: "Plain",
  type: "payload",
  owner: "US",
  groups: [],
  active: true,
  launchDate: "2020-06-01",
};

function makeCatch({ object, ...circumstances } = {}) {
  return {
    object: { ...PLAIN_OBJECT, ...object },
    orbit: { perigeeKm: 500, apogeeKm: 510 },
    reentryMs: null,
    newLaunchSize: 0,
    atMs: NOW_MS,
    lonDeg: 5,
    elevationDeg: 40,
    visible: false,
    ...circumstances,
  };
}

const collect = (...catches) => addCatches(EMPTY_COLLECTION, catches.map(makeCatch));

test("a plain satellite caught by day adds only to the sets of variety", () => {
  const filled = Object.entries(collect({}).pieces).filter(([, held]) => held.length > 0);
  expect(filled.map(([id]) => id)).toEqual(["kinds", "orbits", "decades", "countries"]);
});

test.each([
  ["kinds", "debris", { object: { type: "debris" } }],
  ["visible", "1", { visible: true }],
  ["twilight", "evening", { visible: true }],
  ["twilight", "morning", { visible: true, lonDeg: 120 }],
  ["orbits", "medium", { orbit: { perigeeKm: 20_100, apogeeKm: 20_300 } }],
  ["orbits", "high", { orbit: { perigeeKm: 35_780, apogeeKm: 35_790 } }],
  ["orbits", "stretched", { orbit: { perigeeKm: 600, apogeeKm: 39_000 } }],
  ["decades", "1950", { object: { launchDate: "1958-03-17" } }],
  ["retired", "1", { object: { active: false } }],
  ["rockets", "JPN", { object: { type: "rocket_body", owner: "JPN" } }],
  ["navigation", "beidou", { object: { groups: ["geostationary", "beidou"] } }],
  ["brightest", "1", { object: { groups: ["brightest"] }, visible: true }],
  ["far_out", "1", { orbit: { perigeeKm: 7000, apogeeKm: 114_000 } }],
  ["anniversary", "1", { object: { launchDate: "1999-01-02" } }],
  ["train", "1", { newLaunchSize: 5 }],
  ["last_week", "1", { reentryMs: NOW_MS + 7 * DAY_MS }],
  ["landmarks", "20580", { object: { noradId: 20580 } }],
])("the set %s gains the piece %s from %j", (setId, id, caught) => {
  expect(collect(caught).pieces[setId]).toMatchObject([{ id }]);
});

test.each([
  ["kinds", { object: { type: "unknown" } }],
  ["decades", { object: { launchDate: null } }],
  ["countries", { object: { owner: "ITSO" } }],
  ["retired", { object: { type: "debris", active: false } }],
  ["brightest", { object: { groups: ["brightest"] } }],
  ["anniversary", { object: { launchDate: "2027-01-02" } }],
  ["train", { newLaunchSize: 4 }],
  ["train", { newLaunchSize: 20, object: { type: "rocket_body" } }],
  ["last_week", { reentryMs: NOW_MS + 8 * DAY_MS }],
])("the set %s gains nothing from %j", (setId, caught) => {
  expect(collect(caught).pieces[setId]).toEqual([]);
});

test.each([
  [9, 9, false],
  [12, 10, true],
])("%i visible objects give %i pieces, and the badge is won: %s", (count, held, isWon) => {
  const { pieces, badges } = collect(
    ...range(count).map((noradId) => ({ object: { noradId }, visible: true })),
  );
  expect([pieces.visible.length, badges.includes("visible")]).toEqual([held, isWon]);
});

test("a catch that is added twice counts once", () => {
  const once = collect({ visible: true });
  expect(addCatches(once, [makeCatch({ visible: true })])).toEqual(once);
});

test("what a newer server has put in a collection stays", () => {
  const newer = { ...EMPTY_COLLECTION, pieces: { comets: [{ id: "1" }] }, badges: ["comets"] };
  expect(addCatches(newer, [makeCatch()])).toMatchObject({
    pieces: newer.pieces,
    badges: ["comets"],
  });
});

test.each([
  ["California", -122, "-08:00"],
  ["Auckland", 175, "+13:00"],
  ["Madrid", -4, "+01:00"],
])("in %s one day runs from the morning until after midnight", (_, lonDeg, zone) => {
  const [first, ...rest] = ["02T06:00", "02T15:30", "02T21:00", "03T01:30", "03T06:00"].map(
    (time) => toPlayerDay({ atMs: Date.parse(`2027-01-${time}${zone}`), lonDeg }),
  );
  expect(rest).toEqual([first, first, first, first + 1]);
});

test("a catch meets a challenge only on that challenge's day", () => {
  const daily = range(13).map((day) => ({
    atMs: NOW_MS + day * DAY_MS,
    object: { type: "debris" },
  }));
  const goals = collect(...daily).challengeDays.map((day) => getChallenge(day).goal);
  expect(goals).toEqual(["Catch a piece of debris"]);
});
