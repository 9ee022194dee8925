import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { openApp } from "../support/app/open-app";
import { pressButtons } from "../support/app/press";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });
const USE_DEVICE = "Use my phone’s location";

function openLocation(options) {
  return openApp(server, { route: "/location", permissions: { location: "askable" }, ...options });
}

async function openForm(name) {
  const app = await openLocation({ offline: true });
  await pressButtons(app, name);
  return app;
}

/** Three hours after the last fix. */
async function openWithStalePlace(options) {
  const app = await openApp(server, options);
  await screen.findByRole("button", { name: "Your location" });
  app.phone.location.fix = null;
  await app.advance(3 * HOUR_MS);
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

  await pressButtons(app, /^Shanghai/, USE_DEVICE);

  expect(await screen.findByText(/^Your phone could not find where it is/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Shanghai" })).toBeOnTheScreen();
});

test("the place follows a phone that travels with the app open", async () => {
  const app = await openApp(server, { route: "/location" });
  await screen.findByLabelText("Locator: JO22ma");

  app.phone.location.fix.latDeg = 52.1;
  await app.advance(5 * MINUTE_MS);

  expect(await screen.findByLabelText("Coordinates: 52.10° N, 5.00° E")).toBeOnTheScreen();
});

test.each([
  ["/", "Located 3 hours ago"],
  ["/sky", "Shown for where you were 3 hours ago."],
  ["/tonight", "Shown for where you were 3 hours ago."],
  ["/profile", "Last found 3 hours ago"],
  ["/location", /^Your phone was here 3 hours ago/],
])("%s gives the age of a stale place", async (route, text) => {
  const app = await openWithStalePlace();

  await app.go(route);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("there are no check-ins from a stale place", async () => {
  const app = await openWithStalePlace({ player: await server.createPlayer() });

  await app.go("/sky?spot=1");

  expect(await screen.findByText(/^Check-ins are off until your phone finds/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Targets")).toBeNull();
});

test("a lapsed “Allow once” can be given again", async () => {
  const app = await openApp(server, { route: "/location" });
  await screen.findByRole("heading", { name: "Your location" });
  await app.setPermission("location", "askable");
  await screen.findByRole("heading", { name: "Last known location" });

  await pressButtons(app, USE_DEVICE);

  expect(await screen.findByRole("heading", { name: "Your location" })).toBeOnTheScreen();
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

  expect(await screen.findByLabelText("Coordinates: 47.37° N, 8.55° E")).toBeOnTheScreen();
  expect(screen.getByLabelText("Time zone: Europe/Zurich")).toBeOnTheScreen();
  expect(screen.getByLabelText("Height: 429 m")).toBeOnTheScreen();
});

test("a recent place is one tap away", async () => {
  const app = await openForm("Find a city");
  await pressButtons(app, /^Shanghai/, "Find a city", /^Beijing/);
  await screen.findByRole("heading", { name: "Beijing" });

  await pressButtons(app, /^Shanghai/);

  expect(await screen.findByRole("heading", { name: "Shanghai" })).toBeOnTheScreen();
});

test.each(["/tonight", "/object/25544"])(
  "%s names a far place, and shows its times",
  async (route) => {
    const app = await openLocation();
    await pressButtons(app, "Find a city", /^Shanghai/);

    await app.go(route);

    expect(await screen.findByRole("button", { name: "Shanghai" })).toBeOnTheScreen();
    expect(await screen.findAllByText(/^\d+:\d\d\s[AP]M UTC\+8$/)).not.toHaveLength(0);
  },
);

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
