import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { openApp } from "../support/app/open-app";
import { pressButtons } from "../support/app/press";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: [] });
const USE_DEVICE = "Use my phone’s location";

function openLocation(options) {
  return openApp(server, { route: "/location", permissions: { location: "askable" }, ...options });
}

async function openForm(name) {
  const app = await openLocation({ offline: true });
  await pressButtons(app, name);
  return app;
}

async function typeInto({ user }, label, text) {
  await user.type(await screen.findByLabelText(label), text);
}

test("the phone's location is shown with its coordinates and locator", async () => {
  const app = await openLocation();
  app.phone.location.fix = { latDeg: -33.87, lonDeg: 151.21, heightM: 0, approximate: false };

  await pressButtons(app, USE_DEVICE);

  expect(await screen.findByLabelText("Coordinates: 33.87° S, 151.21° E")).toBeOnTheScreen();
  expect(screen.getByLabelText("Locator: QF56od")).toBeOnTheScreen();
});

test("a declined prompt is explained", async () => {
  const app = await openLocation();
  app.phone.location.permission.answer = "askable";

  await pressButtons(app, USE_DEVICE);

  expect(await screen.findByText(/^Location was not allowed/)).toBeOnTheScreen();
});

test("a blocked permission leads to Settings", async () => {
  const app = await openLocation({ permissions: { location: "blocked" } });

  await pressButtons(app, USE_DEVICE, "Settings");

  expect(app.phone.system.openSettings).toHaveBeenCalledTimes(1);
});

test("a permission given in Settings takes effect on return", async () => {
  const app = await openLocation({ permissions: { location: "blocked" } });
  await pressButtons(app, USE_DEVICE);
  await screen.findByText(/^Location is turned off/);

  await app.setPermission("location", "granted");

  expect(await screen.findByLabelText("Locator: JO22ma")).toBeOnTheScreen();
  expect(screen.queryByText(/^Location is turned off/)).toBeNull();
});

test("a phone with no fix says so, and the chosen city stays", async () => {
  const app = await openForm("Find a city");
  app.phone.location.fix = null;

  await pressButtons(app, /^Tokyo/, USE_DEVICE);

  expect(await screen.findByText(/^Your phone could not find where it is/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Tokyo" })).toBeOnTheScreen();
});

test("an approximate location is explained", async () => {
  const app = await openLocation();
  app.phone.location.fix.approximate = true;

  await pressButtons(app, USE_DEVICE);

  expect(await screen.findByText(/only a rough location/)).toBeOnTheScreen();
});

test("a city that is searched for becomes the place", async () => {
  const app = await openForm("Find a city");

  await typeInto(app, "City, region or country", "zurich");
  await pressButtons(app, /^Zürich$/);

  expect(await screen.findByLabelText("Coordinates: 47.38° N, 8.55° E")).toBeOnTheScreen();
});

test("an unknown city leads on to coordinates", async () => {
  const app = await openForm("Find a city");

  await typeInto(app, "City, region or country", "zzz");
  await pressButtons(app, "Enter coordinates");

  expect(await screen.findByLabelText("Latitude")).toBeOnTheScreen();
});

test("typed coordinates become the place", async () => {
  const app = await openForm("Enter coordinates");

  await typeInto(app, "Latitude", "52,37");
  await typeInto(app, "Longitude", "-0,2");
  await pressButtons(app, "Use these coordinates");

  expect(await screen.findByLabelText("Coordinates: 52.37° N, 0.20° W")).toBeOnTheScreen();
});

test.each(["Latitude", "Longitude"])("the keyboard for %s has a minus sign", async (label) => {
  await openForm("Enter coordinates");

  expect(await screen.findByLabelText(label)).toHaveProp(
    "keyboardType",
    { ios: "numbers-and-punctuation", android: "default" }[Platform.OS],
  );
});

test("a pasted pair fills both fields", async () => {
  const app = await openForm("Enter coordinates");

  await app.user.paste(await screen.findByLabelText("Latitude"), "-33.87, 151.21");

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("-33.87");
  expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("151.21");
});

test("a pair typed key by key into one field becomes the place", async () => {
  const app = await openForm("Enter coordinates");

  await typeInto(app, "Latitude", "-33.87, 151.21");
  await pressButtons(app, "Use these coordinates");

  expect(await screen.findByLabelText("Locator: QF56od")).toBeOnTheScreen();
});

test("each wrong coordinate gets its own message, and keeps its text", async () => {
  const app = await openForm("Enter coordinates");

  await typeInto(app, "Latitude", "91");
  await pressButtons(app, "Use these coordinates");

  expect(screen.getByText("A latitude is between −90 and 90.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a longitude.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("91");
});

test("a locator puts the place at the centre of its square", async () => {
  const app = await openForm("Enter a locator");

  await typeInto(app, "Maidenhead locator", "io91WM");
  await pressButtons(app, "Use this locator");

  expect(await screen.findByLabelText("Coordinates: 51.52° N, 0.13° W")).toBeOnTheScreen();
  expect(screen.getByLabelText("Locator: IO91wm")).toBeOnTheScreen();
});

test("an impossible locator is refused with the cause", async () => {
  const app = await openForm("Enter a locator");

  await typeInto(app, "Maidenhead locator", "AS00aa");
  await pressButtons(app, "Use this locator");

  expect(screen.getByText("Character 2 must be from A to R.")).toBeOnTheScreen();
});
