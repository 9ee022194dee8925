import { expect, test } from "vitest";

import {
  findDarkHours,
  findEndOfPolarDayMs,
  findFirstNoonMs,
  findMidnightMs,
  nameNight,
} from "@/lib/passes/nights";
import { createTimeFormat, UTC_FORMAT } from "@/lib/time-format";
import { DAY_MS } from "@skyglint/astro/time";

const GREENWICH = { latDeg: 51.5, lonDeg: 0, heightM: 0 };
const at = (time) => Date.parse(`2027-01-${time}Z`);
const NOON_MS = at("02T12:00");

test.each([
  ["in the afternoon", "02T15:00", "02T12:00"],
  ["before dawn", "03T06:00", "02T12:00"],
  ["after dawn", "03T08:00", "03T12:00"],
])("%s, at %s, the first night is that after %s", (_, now, noon) => {
  expect(findFirstNoonMs(GREENWICH, at(now))).toBe(at(noon));
});

test("a polar night runs from noon to noon", () => {
  const observer = { ...GREENWICH, latDeg: 80 };

  expect(findFirstNoonMs(observer, at("03T11:00"))).toBe(NOON_MS);
  expect(findDarkHours(observer, NOON_MS)).toEqual({ fromMs: NOON_MS, toMs: NOON_MS + DAY_MS });
});

test("at the South Pole it does not get dark until April", () => {
  const observer = { ...GREENWICH, latDeg: -90 };

  expect(findDarkHours(observer, NOON_MS)).toBeNull();
  expect(new Date(findEndOfPolarDayMs(observer, NOON_MS)).toISOString()).toMatch(/^2027-04-0/);
});

test.each([
  ["02T09:00", "Tonight"],
  ["03T02:00", "This morning"],
  ["01T21:00", "Tomorrow night"],
])("at %s, the night of 2 January is called %s", (now, title) => {
  expect(nameNight(NOON_MS, UTC_FORMAT, at(now)).title).toBe(title);
});

test("morning begins at midnight by the place's clocks", () => {
  const times = createTimeFormat({ timeZone: "Europe/Madrid", uses24HourClock: true });

  expect(findMidnightMs(NOON_MS, times)).toBe(at("02T23:00"));
});

test("with times in UTC, morning in America begins by the Sun", () => {
  expect(findMidnightMs(at("02T20:00"), UTC_FORMAT)).toBe(at("03T08:00"));
});
