import { screen, waitFor } from "@testing-library/react-native";

import { changeFilters } from "@/lib/filters";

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

const server = serverForFile({ jobs: ["catalog"] });

const JUPITER = { azimuthDeg: 84.13, elevationDeg: 12.76 };
const ENVISAT = 27386;
const ENVISAT_IN_SUNLIGHT = "2027-01-02T17:56:00Z";
const ISS_IN_SHADOW = "2027-01-02T00:01:46Z";

beforeEach(() => scriptFlights(server, []));

async function askAbout(app, skyPoint) {
  await pointAt(app, skyPoint);
  await pressButton(app, "What's that light?");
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
    prepare: (services) => changeFilters(services, { types: ["debris"] }),
  });

  await askAbout(app, locate(app, ENVISAT));

  expect(
    screen.getByRole("button", {
      name: /ENVISAT\. A satellite no longer in use, launched in 2002/,
    }),
  ).toBeOnTheScreen();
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
