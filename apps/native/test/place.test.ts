import { expect, test } from "vitest";

import { followDevice, placeStore, refreshPlace, selectPlace, setManualPlace } from "@/lib/place";
import { createStandInLocation } from "@skyglint/dev-app/stand-ins/location";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

const SYDNEY = { label: "Sydney", observer: { latDeg: -33.87, lonDeg: 151.21, heightM: 0 } };

function launch() {
  const services = { location: createStandInLocation(), storage: createMemoryStorage() };
  return {
    services,
    location: services.location,
    readPlace: () => selectPlace(placeStore(services).getState()),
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

test("taking the permission away falls back to the manual place", async () => {
  const { services, location, readPlace } = launch();
  setManualPlace(services, SYDNEY);
  await followDevice(services);

  location.permission.state = "blocked";
  await refreshPlace(services);

  expect(readPlace()).toMatchObject({ ...SYDNEY, source: "manual" });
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
