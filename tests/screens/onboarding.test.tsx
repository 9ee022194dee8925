import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { openApp } from "../support/app/open-app";
import { pressButtons } from "../support/app/press";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });
const GLOBE_COUNT = /^[1-9]\d+ objects$/;

function install(options) {
  return openApp(server, {
    settings: { onboarded: false },
    permissions: { location: "askable", notifications: "askable" },
    ...options,
  });
}

function countPrompts({ phone }) {
  return [phone.location.permission.prompts, phone.notifications.permission.prompts];
}

test("three cards come before the question of location", async () => {
  const app = await install();

  await pressButtons(app, "Next", "Next");
  expect(screen.getByLabelText("Page 3 of 3")).toBeOnTheScreen();
  await pressButtons(app, "Get started");

  expect(await screen.findByText("Find your sky")).toBeOnTheScreen();
});

test("allowing both permissions prompts once for each, and leads to the Globe with alerts on", async () => {
  const app = await install();

  await pressButtons(app, "Skip", "Allow location", "Allow notifications");

  expect(await screen.findByText(GLOBE_COUNT)).toBeOnTheScreen();
  expect(countPrompts(app)).toEqual([1, 1]);
  expect(app.services.sightingAlerts.getState().isOn).toBe(true);
});

test("skipping both permissions prompts for neither, and leads to the Globe", async () => {
  const app = await install();

  await pressButtons(app, "Skip", "Not now", "Not now");

  expect(await screen.findByText(GLOBE_COUNT)).toBeOnTheScreen();
  expect(countPrompts(app)).toEqual([0, 0]);
  expect(app.services.sightingAlerts.getState().isOn).toBe(false);
});

test("refusing notifications still leads to the Globe", async () => {
  const app = await install();
  app.phone.notifications.permission.answer = "blocked";

  await pressButtons(app, "Skip", "Not now", "Allow notifications");

  expect(await screen.findByText(GLOBE_COUNT)).toBeOnTheScreen();
});

test("refusing location is explained, with a place still on offer", async () => {
  const app = await install();
  app.phone.location.permission.answer = "blocked";

  await pressButtons(app, "Skip", "Allow location");

  expect(await screen.findByText(/^Location is turned off/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a place instead" })).toBeOnTheScreen();
});

test("a slow fix need not be waited for", async () => {
  const app = await install();
  app.phone.location.locate = () => new Promise(() => {});

  await pressButtons(app, "Skip", "Allow location", "Not now");

  expect(await screen.findByText("Get a heads-up")).toBeOnTheScreen();
});

test("a city can be chosen in place of the phone's location", async () => {
  const app = await install();

  await pressButtons(app, "Skip", "Choose a place instead", "Find a city", /^Shanghai/, "Done");
  expect(await screen.findByText("Watching from Shanghai")).toBeOnTheScreen();
  await pressButtons(app, "Continue");

  expect(await screen.findByText("Get a heads-up")).toBeOnTheScreen();
});

test("onboarding works with no connection", async () => {
  const app = await install({ offline: true });

  await pressButtons(app, "Skip", "Allow location", "Allow notifications");

  expect(await screen.findByText("Catalog not yet downloaded")).toBeOnTheScreen();
});

test("the catalog downloads behind the first card", async () => {
  const app = await install();

  await waitFor(() => expect(app.services.catalog.getState().catalog?.size).toBeGreaterThan(10));

  expect(screen.getByLabelText("Page 1 of 3")).toBeOnTheScreen();
});

test("onboarding is not shown a second time", async () => {
  const app = await install();
  await pressButtons(app, "Skip", "Not now", "Not now");

  await app.restart();

  expect(await screen.findByText(GLOBE_COUNT)).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button returns to the step before", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await pressButtons(await install(), "Skip", "Not now");

    await act(async () => listen.mock.lastCall[1]());

    expect(await screen.findByText("Find your sky")).toBeOnTheScreen();
  });
}

test("a phone with no motion sensors is promised neither the Sky nor the game", async () => {
  await install({ hasMotion: false });

  await screen.findByRole("button", { name: "Get started" });

  expect(screen.queryAllByText(/Hold your phone|crosshair/)).toHaveLength(0);
});
