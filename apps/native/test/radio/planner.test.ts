import { expect, test } from "vitest";

import { chooseSatellites, filterSatellites } from "@/lib/radio/planner";
import { arrangeWeek, searchWeek, WEEK_MS } from "@/lib/radio/week";
import { runToEnd } from "@/lib/slices";
import { createTimeFormat, UTC_FORMAT } from "@/lib/time-format";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { listPasses } from "@skyglint/astro/passes/pass-list";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { near } from "@skyglint/tests/support/near";

import { makeCatalog } from "../catalog/builders";
import { RISE_MS, riseAt, SO_50_ELEMENTS, UTRECHT } from "../passes/builders";
import { BEACON, REPEATER, TRANSPONDER } from "./builders";

const [FM, LINEAR, STILL, SILENT, DOCKED] = [1, 2, 3, 4, 5];
const OVER_AFRICA = { meanMotion: 1.0027, eccentricity: 0, inclination: 0, raan: 260 };
const MADRID = { latDeg: 40.4, lonDeg: -3.7, heightM: 0 };
const NOW_MS = RISE_MS - 10 * MINUTE_MS;
const QUERY = { observer: UTRECHT, other: null, fromMs: NOW_MS, minPeakDeg: 10 };

const catalog = makeCatalog([
  { noradId: FM, elements: SO_50_ELEMENTS },
  { noradId: LINEAR, elements: riseAt(RISE_MS + 5 * MINUTE_MS) },
  { noradId: STILL, elements: OVER_AFRICA },
  { noradId: SILENT, name: "Hubble" },
  { noradId: DOCKED, hostId: FM },
]);
const SOURCES = {
  listed: [
    { noradId: FM, name: "SO-50", transmitters: [BEACON, REPEATER] },
    { noradId: LINEAR, name: "RS-44", transmitters: [TRANSPONDER] },
    { noradId: STILL, name: "QO-100", transmitters: [TRANSPONDER] },
  ],
  saved: [],
  favouriteIds: null,
};
const satellites = chooseSatellites(catalog, SOURCES);

function search(noradIds, change = {}) {
  return runToEnd(searchWeek(catalog, noradIds, { ...QUERY, ...change }));
}

function arrange(week, change = {}) {
  const view = { hours: { fromHour: 0, toHour: 0 }, times: UTC_FORMAT, nowMs: NOW_MS };
  return arrangeWeek(week, satellites, { ...view, ...change });
}

function listEntries({ days }) {
  return days.flatMap(({ entries }) => entries);
}

test("a satellite is listed with the transmitter that people work", () => {
  expect(satellites[0]).toEqual({
    noradId: FM,
    name: "SO-50",
    kinds: ["fm"],
    transmitter: REPEATER,
  });
});

test("the transmitter last tuned to takes its place", () => {
  const saved = [{ noradId: FM, transmitters: [], chosenId: BEACON.id }];

  expect(chooseSatellites(catalog, { ...SOURCES, saved })[0].transmitter).toBe(BEACON);
});

test("a favourite needs no transmitter, and a docked one counts as its station", () => {
  const favourites = chooseSatellites(catalog, { ...SOURCES, favouriteIds: [SILENT, DOCKED, FM] });

  expect(favourites.map(({ name }) => name)).toEqual(["Hubble", "SO-50"]);
});

test.each([
  [{ kinds: ["linear"] }, [LINEAR, STILL]],
  [{ kinds: ["fm", "weather"] }, [FM]],
  [{ hiddenIds: [LINEAR] }, [FM, STILL]],
  [{ hiddenIds: [LINEAR], favouritesOnly: true }, [FM, LINEAR, STILL]],
])("the filters %j leave %j", (change, noradIds) => {
  const left = filterSatellites(satellites, { kinds: [], hiddenIds: [], ...change });

  expect(left.map(({ noradId }) => noradId)).toEqual(noradIds);
});

test("weather satellites are left out of the windows shared with another station", () => {
  const weather = { ...satellites[0], kinds: ["weather"] };
  const filters = { kinds: [], hiddenIds: [], station: { label: "Madrid", observer: MADRID } };

  expect(filterSatellites([weather, ...satellites], filters)).toEqual(satellites);
});

test("every pass of the week is there once, even one that spans two stages of the search", () => {
  const fromMs = RISE_MS + MINUTE_MS - DAY_MS;
  const whole = { fromMs, toMs: fromMs + WEEK_MS, minPeakDeg: 10 };

  expect(search([FM], { fromMs }).map(({ pass }) => pass)).toEqual(
    listPasses(createOrbit(SO_50_ELEMENTS), UTRECHT, whole),
  );
});

test("the first day is given before the rest is searched", () => {
  const [firstDay] = [...searchWeek(catalog, [FM, LINEAR], QUERY)].filter(Boolean);

  expect(firstDay.map(({ fromMs }) => fromMs)).toEqual(
    search([FM, LINEAR])
      .map(({ fromMs }) => fromMs)
      .filter((ms) => ms < NOW_MS + DAY_MS),
  );
});

test("passes that overlap name each other", () => {
  const [first, second] = listEntries(arrange(search([FM, LINEAR])));

  expect([first.overlaps, second.overlaps]).toEqual([["RS-44"], ["SO-50"]]);
});

test("a satellite that is always up is listed once, apart, and overlaps nothing", () => {
  const timetable = arrange(search([FM, STILL]));

  expect(timetable.alwaysUp).toMatchObject([{ satellite: { name: "QO-100" } }]);
  expect(listEntries(timetable).flatMap(({ overlaps }) => overlaps)).toEqual([]);
});

test("a pass stays listed until it sets", () => {
  const week = search([FM]);
  const findFirst = (nowMs) => listEntries(arrange(week, { nowMs }))[0].window;

  expect(findFirst(week[0].toMs - 1)).toBe(week[0]);
  expect(findFirst(week[0].toMs)).toBe(week[1]);
});

// The pass lasts from 17:56 to 18:10 UTC, which is 02:56 to 03:10 in Tokyo.
test.each([
  ["UTC", 17, 18, true],
  ["UTC", 18, 20, true],
  ["UTC", 19, 17, false],
  ["Asia/Tokyo", 22, 3, true],
  ["Asia/Tokyo", 17, 19, false],
])("in %s, whether the hours %i to %i keep a pass is %s", (timeZone, fromHour, toHour, isKept) => {
  const times = createTimeFormat({ timeZone, uses24HourClock: true });
  const { days } = arrange(search([FM]).slice(0, 1), { times, hours: { fromHour, toHour } });

  expect(days.length > 0).toBe(isKept);
});

test("the hours follow the clocks when they change during the week", () => {
  const times = createTimeFormat({ timeZone: "Europe/London", uses24HourClock: true });
  const fromMs = Date.parse("2027-03-29T17:10:00Z");
  const inSummer = { ...search([FM])[0], fromMs, toMs: fromMs + 10 * MINUTE_MS };
  const view = { times, nowMs: fromMs - 72 * HOUR_MS, hours: { fromHour: 18, toHour: 19 } };

  expect(arrange([inSummer], view).days).toHaveLength(1);
});

test("with another station, a window is the part of a pass that both have", () => {
  const [own] = search([FM]);
  const [theirs] = search([FM], { observer: MADRID, minPeakDeg: 0 });

  expect(search([FM], { other: MADRID })[0]).toMatchObject({
    fromMs: near(Math.max(own.fromMs, theirs.fromMs), 1000),
    toMs: near(Math.min(own.toMs, theirs.toMs), 1000),
    pass: own.pass,
  });
});

test("a shared window is listed however low it is", () => {
  const peaksDeg = search([FM], { other: MADRID }).map(({ pass }) => pass.peakElevationDeg);

  expect(Math.min(...peaksDeg)).toBeLessThan(QUERY.minPeakDeg);
});
