import { expect, test } from "vitest";

import { formatStaleAge, selectPlace } from "@/lib/places/place";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const SYDNEY = { label: "Sydney", observer: { latDeg: -33.87, lonDeg: 151.21, heightM: 0 } };

function launch(storage = createMemoryStorage()) {
  let nowMs = Date.parse("2027-01-02T21:00:00Z");
  const clock = { nowMs: () => nowMs };
  const services = createHeadlessApp({ clock, storage });
  return {
    services,
    location: services.location,
    readPlace: () => selectPlace(services.places.getState()),
    readStaleAge: () => formatStaleAge(services.places.getState(), nowMs),
    advance: (durationMs) => (nowMs += durationMs),
  };
}

test("coming to the front never prompts for location", async () => {
  const { services, location } = launch();

  await services.places.refresh();

  expect(location.permission.prompts).toBe(0);
});

test.each([
  ["granted", "located"],
  ["askable", "declined"],
  ["blocked", "blocked"],
])("a prompt that leaves the permission %s ends as %s", async (answer, outcome) => {
  const { services, location } = launch();
  location.permission.answer = answer;

  expect(await services.places.followDevice()).toBe(outcome);
});

test("the place follows the device when it moves", async () => {
  const { services, location, readPlace } = launch();
  await services.places.followDevice();

  location.fix = { ...location.fix, latDeg: 52.01 };
  await services.places.refresh();

  expect(readPlace().observer).toEqual({ latDeg: 52.01, lonDeg: 5, heightM: 0 });
});

test.each([
  ["a few metres' drift", { latDeg: 52.0001, lonDeg: 5, heightM: 3, approximate: false }],
  ["no fix", null],
])("%s leaves the place as it was", async (_, fix) => {
  const { services, location, readPlace } = launch();
  await services.places.followDevice();
  const before = readPlace();

  location.fix = fix;
  await services.places.refresh();

  expect(readPlace()).toBe(before);
});

test("when “Allow once” lapses, the last fix stays the place, and is stale", async () => {
  const { services, location, readPlace, readStaleAge, advance } = launch();
  services.places.setManual(SYDNEY);
  await services.places.followDevice();

  advance(2 * MINUTE_MS);
  location.permission.state = "askable";
  await services.places.refresh();

  expect(readPlace().observer).toEqual({ latDeg: 52, lonDeg: 5, heightM: 0 });
  expect(readStaleAge()).toBe("2 minutes ago");
});

test("refusing location forgets the fix, and brings back no earlier place", async () => {
  const { services, location, readPlace } = launch();
  services.places.setManual(SYDNEY);
  await services.places.followDevice();

  location.permission.state = "blocked";
  await services.places.refresh();

  expect(readPlace()).toBeNull();
});

test.each([
  [15, null],
  [16, "16 minutes ago"],
  [3000, "2 days ago"],
  [-3000, "a while ago"],
])("after %i minutes with no fix, the stale age is %s", async (minutes, age) => {
  const { services, location, readStaleAge, advance } = launch();
  await services.places.followDevice();

  advance(minutes * MINUTE_MS);
  location.fix = null;
  await services.places.refresh();

  expect(readStaleAge()).toBe(age);
});

test("a fix on the same spot makes a stale place fresh", async () => {
  const { services, readStaleAge, advance } = launch();
  await services.places.followDevice();

  advance(3 * HOUR_MS);
  await services.places.refresh();

  expect(readStaleAge()).toBeNull();
});

test("a place chosen by hand is never stale", async () => {
  const { services, readStaleAge, advance } = launch();
  await services.places.followDevice();
  services.places.setManual(SYDNEY);

  advance(3 * HOUR_MS);

  expect(readStaleAge()).toBeNull();
});

test("a fix that release 0.1.0 stored opens as a stale place of unknown age", () => {
  const storage = createMemoryStorage();
  const device = { ...SYDNEY, source: "device", label: "Your location", approximate: false };
  storage.set("place", JSON.stringify({ followsDevice: true, device, manual: null }));
  const { readPlace, readStaleAge } = launch(storage);

  expect(readPlace()).toEqual(device);
  expect(readStaleAge()).toBe("a while ago");
});

test("a permission that is granted later, in Settings, is taken up", async () => {
  const { services, location, readPlace } = launch();
  services.places.setManual(SYDNEY);
  location.permission.state = "blocked";
  await services.places.followDevice();

  location.permission.state = "granted";
  await services.places.refresh();

  expect(readPlace().source).toBe("device");
});

test("a slow fix does not replace a place that was chosen meanwhile", async () => {
  const { services, location, readPlace } = launch();
  location.locate = async () => {
    services.places.setManual(SYDNEY);
    return location.fix;
  };

  await services.places.followDevice();

  expect(readPlace().label).toBe("Sydney");
});

function chooseLatitudes({ places }, latitudesDeg) {
  for (const latDeg of latitudesDeg) {
    places.setManual({ label: `${latDeg}° N`, observer: { latDeg, lonDeg: 0, heightM: 0 } });
  }
}

const listRecent = ({ places }) => places.getState().recent.map(({ observer }) => observer.latDeg);

test("the last five places outlast a restart, the latest first", () => {
  const storage = createMemoryStorage();

  chooseLatitudes(launch(storage).services, [1, 2, 3, 4, 5, 6]);

  expect(listRecent(launch(storage).services)).toEqual([6, 5, 4, 3, 2]);
});

test("a place that is chosen again is listed once", () => {
  const { services } = launch();

  chooseLatitudes(services, [1, 2, 1]);

  expect(listRecent(services)).toEqual([1, 2]);
});

test("a recent place can be removed", () => {
  const { services } = launch();
  chooseLatitudes(services, [1, 2, 3]);

  services.places.removeRecent(services.places.getState().recent[1]);

  expect(listRecent(services)).toEqual([3, 1]);
});
