import { expect, test } from "vitest";

import {
  formatCompassName,
  formatCompassPoint,
  formatCoordinates,
  formatCount,
  formatCountdown,
  formatDegrees,
  formatDistance,
  formatDuration,
  formatRelative,
  formatSpeed,
} from "@/lib/format";
import { createTimeFormat, UTC_FORMAT } from "@/lib/time-format";

const newYork = createTimeFormat({ timeZone: "America/New_York", uses24HourClock: false });

test.each([
  [0.5, "500 m"],
  [0.9996, "1.0 km"],
  [4.24, "4.2 km"],
  [9.96, "10 km"],
  [35_786.2, "35,786 km"],
])("a distance of %d km reads %s", (km, text) => {
  expect(formatDistance(km)).toBe(text);
});

test.each([null, undefined, NaN, Infinity])("a figure that is %s reads as a dash", (value) => {
  expect([formatDistance(value), formatSpeed(value), formatDegrees(value)]).toEqual([
    "—",
    "—",
    "—",
  ]);
});

test.each([
  [-12.4, "−12°"],
  [-0.3, "0°"],
])("an angle of %d reads %s", (angleDeg, text) => {
  expect(formatDegrees(angleDeg)).toBe(text);
});

test.each([
  [0, "0 passes"],
  [1, "1 pass"],
  [1200, "1,200 passes"],
])("a count of %d reads %s", (count, text) => {
  expect(formatCount(count, "pass", "passes")).toBe(text);
});

test.each([
  [0, "N", "north"],
  [355, "N", "north"],
  [30, "NNE", "north-east"],
  [-90, "W", "west"],
])("an azimuth of %d is %s, or %s", (azimuthDeg, point, name) => {
  expect([formatCompassPoint(azimuthDeg), formatCompassName(azimuthDeg)]).toEqual([point, name]);
});

test("coordinates name their hemispheres", () => {
  expect(formatCoordinates({ latDeg: -34.6, lonDeg: 151.209 })).toBe("34.60° S, 151.21° E");
});

test.each([
  [-5, "0 s", "00:00"],
  [59.7, "1 min", "01:00"],
  [380, "6 min 20 s", "06:20"],
  [7449, "2 h 4 min", "2:04:09"],
  [90_000, "1 day 1 h", "1 day 1:00:00"],
])("%d seconds read %s, or %s on a countdown", (seconds, duration, countdown) => {
  expect([formatDuration(seconds * 1000), formatCountdown(seconds * 1000)]).toEqual([
    duration,
    countdown,
  ]);
});

test.each([
  [-20, "just now"],
  [20, "in under a minute"],
  [330, "in 5 minutes"],
  [-3700, "1 hour ago"],
  [-15 * 86_400, "15 days ago"],
])("%d seconds from now is %s", (seconds, text) => {
  expect(formatRelative(seconds * 1000, 0)).toBe(text);
});

test("a time in UTC is on the 24-hour clock and says so", () => {
  expect(UTC_FORMAT.exactTime(Date.parse("2027-01-03T00:04:09Z"))).toBe("00:04:09 UTC");
});

test("a day's name follows the zone that its times are shown in", () => {
  const nowMs = Date.parse("2027-01-02T21:00:00Z");
  const passMs = Date.parse("2027-01-03T01:00:00Z");

  expect([newYork.day(passMs, nowMs), UTC_FORMAT.day(passMs, nowMs)]).toEqual([
    "Today",
    "Tomorrow",
  ]);
});

test("the 25-hour day on which summer time ends is one day", () => {
  const startMs = Date.parse("2027-11-07T00:10:00-04:00");

  expect(newYork.day(Date.parse("2027-11-07T23:50:00-05:00"), startMs)).toBe("Today");
});

test.each([
  [true, /^00:04$/],
  [false, /^12:04\sAM$/],
])("with the 24-hour switch %s, just after midnight is %s", (uses24HourClock, text) => {
  const london = createTimeFormat({ timeZone: "Europe/London", uses24HourClock });

  expect(london.time(Date.parse("2027-01-03T00:04:00Z"))).toMatch(text);
});

test("days begin at midnight in the phone's zone, whichever zone Date has kept", () => {
  const india = createTimeFormat({ timeZone: "Asia/Kolkata", uses24HourClock: true });
  const nowMs = Date.parse("2027-01-02T23:50:00+05:30");

  expect(india.dayAndTime(Date.parse("2027-01-03T00:10:00+05:30"), nowMs)).toBe("Tomorrow, 00:10");
});

test("a zone that Intl does not know gives way to its default", () => {
  const unknown = createTimeFormat({ timeZone: "Mars/Jezero", uses24HourClock: true });
  const nowMs = Date.parse("2027-01-02T16:00:00-05:00");

  expect(unknown.dayAndTime(Date.parse("2027-01-02T23:00:00-05:00"), nowMs)).toBe("Today, 23:00");
});
