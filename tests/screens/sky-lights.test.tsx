import { screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS } from "@skyglint/astro/time";

import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import {
  expectNamedAtCrosshair,
  locate,
  lookTowards,
  openSky,
  pointAt,
  scriptFlights,
} from "../support/app/sky";
import { ISS } from "../support/check-ins";
import { EASTBOUND } from "../support/flights";

const server = serverForFile({ jobs: ["catalog"] });

const JUPITER = { azimuthDeg: 84.13, elevationDeg: 12.76 };
const ENVISAT = 27386;
const ENVISAT_IN_SUNLIGHT = "2027-01-02T17:56:00Z";
const ISS_IN_SHADOW = "2027-01-02T00:01:46Z";
const NOON = "2027-01-02T11:44:00Z";
const SUN_AT_NOON = { azimuthDeg: 180, elevationDeg: 15 };

beforeEach(() => scriptFlights(server, []));

async function askAbout(app, skyPoint) {
  await pointAt(app, skyPoint);
  await pressButton(app, "What’s that light?");
  await screen.findByRole("heading");
  await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());
}

async function startAligning() {
  const app = await openSky(server, { permissions: { camera: "blocked" } });
  await lookTowards(app, JUPITER);
  await screen.findByText("Jupiter");
  await pressButton(app, "Sky options");
  await pressButton(app, "Align the compass");
  return app;
}

test("a planet is named through eight degrees of compass error", async () => {
  const app = await openSky(server);

  await askAbout(app, { ...JUPITER, azimuthDeg: JUPITER.azimuthDeg + 8 });

  expect(screen.getByLabelText(/^Likeliest: Jupiter\. A planet/)).toBeOnTheScreen();
});

test("a visible satellite is described in plain words, whatever the filters", async () => {
  const app = await openSky(server, {
    now: ENVISAT_IN_SUNLIGHT,
    prepare: (services) => services.filters.change({ types: ["debris"] }),
  });

  await askAbout(app, locate(app, ENVISAT));

  const { summary } = (await server.api.get(`/objects/${ENVISAT}`)).body;
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

test("the ISS is no answer while it is in the Earth's shadow", async () => {
  const app = await openSky(server, { now: ISS_IN_SHADOW });

  await askAbout(app, locate(app, ISS));

  expect(screen.queryByText(/International Space Station/)).toBeNull();
});

test("an empty piece of sky has no good match", async () => {
  const app = await openSky(server);

  await askAbout(app, { azimuthDeg: 205, elevationDeg: 20 });

  expect(screen.getByText("No good match")).toBeOnTheScreen();
});

test("aligning on a planet cancels the compass's error", async () => {
  const app = await startAligning();

  await pointAt(app, { ...JUPITER, azimuthDeg: JUPITER.azimuthDeg - 12 });
  await pressButton(app, "Align");
  await app.advance(500);

  await expectNamedAtCrosshair("Jupiter");
  expect(app.readToasts()).toEqual(["Compass aligned"]);
});

test("aligning is refused when the crosshair is at the wrong height for that light", async () => {
  const app = await startAligning();

  await pointAt(app, { ...JUPITER, elevationDeg: JUPITER.elevationDeg + 20 });
  await pressButton(app, "Align");

  expect(screen.getByText("The crosshair is 20° too high to be on Jupiter.")).toBeOnTheScreen();
});

test("beside a planet, a plane is offered in case the light moves", async () => {
  await server.setClock(server.nowMs + MINUTE_MS);
  await server.resetFeeds();
  await scriptFlights(server, [{ ...EASTBOUND, lat: 52.01, lon: 5.63 }]);
  const app = await openSky(server);

  await askAbout(app, JUPITER);

  expect(screen.getByLabelText(/^Likeliest: Jupiter/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^If it moves, it is: RYR12/)).toBeOnTheScreen();
});

test("an answer closes after a minute", async () => {
  const app = await openSky(server);
  await askAbout(app, JUPITER);

  await app.advance(MINUTE_MS / 2);
  expect(screen.getByText("That light is probably")).toBeOnTheScreen();

  await app.advance(MINUTE_MS / 2);
  expect(screen.getByRole("button", { name: "What’s that light?" })).toBeOnTheScreen();
});

test("a warning shows for as long as the crosshair is near the Sun", async () => {
  const app = await openSky(server, { now: NOON });

  await lookTowards(app, { ...SUN_AT_NOON, azimuthDeg: 170 });
  expect(screen.getByText(/aiming near the Sun/)).toBeOnTheScreen();

  await lookTowards(app, { ...SUN_AT_NOON, azimuthDeg: 150 });
  expect(screen.queryByText(/aiming near the Sun/)).toBeNull();
});

test("the Sun is named, with a warning", async () => {
  const app = await openSky(server, { now: NOON });

  await askAbout(app, SUN_AT_NOON);

  expect(screen.getByLabelText(/^Likeliest: Sun\. Never look at it/)).toBeOnTheScreen();
});

test("tapping a planet's label gives facts about it", async () => {
  const app = await openSky(server, { permissions: { camera: "blocked" } });
  await lookTowards(app, JUPITER);

  await pressButton(app, "Jupiter, 13 degrees up");

  expect(screen.getByRole("heading", { name: "Jupiter" })).toBeOnTheScreen();
  expect(screen.getByText(/^A planet.* It is 13° up in the east\.$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Distance: 68\d million km$/)).toBeOnTheScreen();
});
