import { expect, test } from "vitest";

import {
  followDevice,
  formatStaleAge,
  placeStore,
  refreshPlace,
  selectPlace,
  setManualPlace,
} from "@/lib/places/place";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { createStandInLocation } from "@skyglint/dev-app/stand-ins/location";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

const SYDNEY = { label: "Sydney", observer: { latDeg: -33.87, lonDeg: 151.21, heightM: 0 } };

function launch() {
  let nowMs = Date.parse("2027-01-02T21:00:00Z");
  const clock = { nowMs: () => nowMs };
  const services = { clock, location: createStandInLocation(), storage: createMemoryStorage() };
  return {
    services,
    location: services.location,
    readPlace: () => selectPlace(placeStore(services).getState()),
    readStaleAge: () => formatStaleAge(placeStore(services).getState(), nowMs),
    advance: (durationMs) => (nowMs += durationMs),
  };
}

test("coming to the front never prompts for location", async () => {
  const { services, location } = launch();

  await refreshPlace(services);

  expect(location.permission.prompts).toBe(0);
});

test.each([
  ["granted", "located"],
  ["askable", "declined"],
  ["blocked", "blocked"],
])("a prompt that leaves the permission %s ends as %s", async (answer, outcome) => {
  const { services, location } = launch();
  location.permission.answer = answer;

  expect(await followDevice(services)).toBe(outcome);
});

test("the place follows the device when it moves", async () => {
  const { services, location, readPlace } = launch();
  await followDevice(services);

  location.fix = { ...location.fix, latDeg: 52.01 };
  await refreshPlace(services);

  expect(readPlace().observer).toEqual({ latDeg: 52.01, lonDeg: 5, heightM: 0 });
});

test.each([
  ["a few metres' drift", { latDeg: 52.0001, lonDeg: 5, heightM: 3, approximate: false }],
  ["no fix", null],
])("%s leaves the place as it was", async (_, fix) => {
  const { services, location, readPlace } = launch();
  await followDevice(services);
  const before = readPlace();

  location.fix = fix;
  await refreshPlace(services);

  expect(readPlace()).toBe(before);
});

test("when “Allow once” lapses, the last fix stays the place, and is stale", async () => {
  const { services, location, readPlace, readStaleAge, advance } = launch();
  setManualPlace(services, SYDNEY);
  await followDevice(services);

  advance(2 * MINUTE_MS);
  location.permission.state = "askable";
  await refreshPlace(services);

  expect(readPlace().observer).toEqual({ latDeg: 52, lonDeg: 5, heightM: 0 });
  expect(readStaleAge()).toBe("2 minutes ago");
});

test("refusing location forgets the fix, and brings back no earlier place", async () => {
  const { services, location, readPlace } = launch();
  setManualPlace(services, SYDNEY);
  await followDevice(services);

  location.permission.state = "blocked";
  await refreshPlace(services);

  expect(readPlace()).toBeNull();
});

test.each([
  [15, null],
  [16, "16 minutes ago"],
  [3000, "2 days ago"],
  [-3000, "a while ago"],
])("after %i minutes with no fix, the stale age is %s", async (minutes, age) => {
  const { services, location, readStaleAge, advance } = launch();
  await followDevice(services);

  advance(minutes * MINUTE_MS);
  location.fix = null;
  await refreshPlace(services);

  expect(readStaleAge()).toBe(age);
});

test("a fix on the same spot makes a stale place fresh", async () => {
  const { services, readStaleAge, advance } = launch();
  await followDevice(services);

  advance(3 * HOUR_MS);
  await refreshPlace(services);

  expect(readStaleAge()).toBeNull();
});

test("a place chosen by hand is never stale", async () => {
  const { services, readStaleAge, advance } = launch();
  await followDevice(services);
  setManualPlace(services, SYDNEY);

  advance(3 * HOUR_MS);

  expect(readStaleAge()).toBeNull();
});

test("a fix that release 0.1.0 stored opens as a stale place of unknown age", () => {
  const { services, readPlace, readStaleAge } = launch();
  const device = { ...SYDNEY, source: "device", label: "Your location", approximate: false };
  services.storage.set("place", JSON.stringify({ followsDevice: true, device, manual: null }));

  expect(readPlace()).toEqual(device);
  expect(readStaleAge()).toBe("a while ago");
});

test("a permission that is granted later, in Settings, is taken up", async () => {
  const { services, location, readPlace } = launch();
  setManualPlace(services, SYDNEY);
  location.permission.state = "blocked";
  await followDevice(services);

  location.permission.state = "granted";
  await refreshPlace(services);

  expect(readPlace().source).toBe("device");
});

test("a slow fix does not replace a place that was chosen meanwhile", async () => {
  const { services, location, readPlace } = launch();
  location.locate = async () => {
    setManualPlace(services, SYDNEY);
    return location.fix;
  };

  await followDevice(services);

  expect(readPlace().label).toBe("Sydney");
});
