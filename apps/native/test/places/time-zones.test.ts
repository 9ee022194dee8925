import { expect, test } from "vitest";

import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const NOW_MS = Date.parse("2027-01-02T21:00:00Z");
const TOKYO = { latDeg: 35.69, lonDeg: 139.69, heightM: 0 };

function startInZurich(storage = createMemoryStorage()) {
  const timeSettings = { timeZone: "Europe/Zurich", uses24HourClock: true };
  return createHeadlessApp({ storage, localization: { readTimeSettings: () => timeSettings } });
}

function readFormatAt(latDeg, lonDeg, timeZone) {
  const { places, timeFormat } = startInZurich();
  places.setManual({ label: "There", observer: { latDeg, lonDeg, heightM: 0 }, timeZone });
  return timeFormat.getState().chosen;
}

test.each([
  ["Tokyo", 35.69, 139.69, "06:00 UTC+9"],
  ["Kathmandu", 27.7, 85.32, "02:45 UTC+5:45"],
  ["St John's", 47.56, -52.71, "17:30 UTC−3:30"],
  ["London", 51.51, -0.13, "21:00 UTC"],
  ["the South Atlantic", -40, -30, "19:00 UTC−2"],
  ["Berlin, whose clocks agree with the phone's,", 52.52, 13.41, "22:00"],
])("coordinates in %s give its own time", (_, latDeg, lonDeg, time) => {
  expect(readFormatAt(latDeg, lonDeg).time(NOW_MS)).toBe(time);
});

test("a city's own zone counts, not the map's", () => {
  expect(readFormatAt(43.8, 87.6, "Asia/Shanghai").time(NOW_MS)).toBe("05:00 UTC+8");
});

test("a zone that the phone lacks leaves the phone's time", () => {
  expect(readFormatAt(35.69, 139.69, "Mars/Jezero").time(NOW_MS)).toBe("22:00");
});

test("days are the place's too", () => {
  const format = readFormatAt(TOKYO.latDeg, TOKYO.lonDeg);

  expect(format.dayAndTime(Date.parse("2027-01-03T09:00:00Z"), NOW_MS)).toBe("Today, 18:00 UTC+9");
});

test("the label follows the place's summer time", () => {
  const { time } = readFormatAt(40.71, -74.01);

  expect(["2027-03-14T06:30Z", "2027-03-14T07:30Z"].map((at) => time(Date.parse(at)))).toEqual([
    "01:30 UTC−5",
    "03:30 UTC−4",
  ]);
});

test("the UTC switch outranks the place", () => {
  const { places, settings, timeFormat } = startInZurich();
  places.setManual({ label: "Tokyo", observer: TOKYO });

  settings.setState({ utcTimes: true });

  expect(timeFormat.getState().chosen.time(NOW_MS)).toBe("21:00 UTC");
});

test("going back to the phone's location brings back the phone's time", async () => {
  const { places, timeFormat } = startInZurich();
  places.setManual({ label: "Tokyo", observer: TOKYO });

  await places.followDevice();

  expect(timeFormat.getState().chosen.time(NOW_MS)).toBe("22:00");
});

test("a place that release 0.1.0 stored has a zone, and is among the recent ones", () => {
  const storage = createMemoryStorage();
  const manual = { observer: TOKYO, source: "manual", label: "Tokyo", approximate: false };
  storage.set("place", JSON.stringify({ followsDevice: false, device: null, manual }));

  const { places, timeFormat } = startInZurich(storage);

  expect(timeFormat.getState().chosen.time(NOW_MS)).toBe("06:00 UTC+9");
  expect(places.getState().recent).toEqual([manual]);
});
