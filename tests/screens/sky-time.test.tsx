import { act, screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@skyglint/astro/time";

import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import {
  expectUnderCrosshair,
  locate,
  lookTowards,
  openSatSpot,
  openSky,
} from "../support/app/sky";
import { ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

const ENVISAT = 27386;
const ENVISAT_IN_SUNLIGHT_MS = Date.parse("2027-01-02T17:56:00Z");
const NOON = "2027-01-02T11:44:00Z";
const SUN_AT_NOON = { azimuthDeg: 180, elevationDeg: 15 };
const EVENING_MS = Date.parse("2027-01-02T21:00:00Z");
const JUPITER_THAT_EVENING = { azimuthDeg: 84.13, elevationDeg: 12.76 };

function jumpTo(app, timeMs) {
  return act(async () => app.services.viewTime.jumpTo(timeMs));
}

test("at noon, tonight's bright satellite is labelled where it will be", async () => {
  const app = await openSky(server, { now: NOON });
  await lookTowards(app, locate(app, ENVISAT, ENVISAT_IN_SUNLIGHT_MS));

  await jumpTo(app, ENVISAT_IN_SUNLIGHT_MS);

  await expectUnderCrosshair(ENVISAT);
});

test("a planet is named and described at the time shown", async () => {
  const app = await openSky(server, { now: NOON });
  await lookTowards(app, JUPITER_THAT_EVENING);

  await jumpTo(app, EVENING_MS);
  await pressButton(app, "Jupiter, 13 degrees up");

  expect(screen.getByText(/It is 13° up in the east\.$/)).toBeOnTheScreen();
});

test("the track is of the pass at the time shown, with its minutes named", async () => {
  const passMs = Date.parse("2027-01-02T00:02:00Z");
  const app = await openSky(server, { now: NOON, route: `/sky?find=${ISS}` });
  const { azimuthDeg, elevationDeg } = locate(app, ISS, passMs);
  await lookTowards(app, { azimuthDeg, elevationDeg });

  await jumpTo(app, passMs - 90_000);

  expect(await screen.findByText(/^7:02.PM$/)).toBeOnTheScreen();
});

test("the warning is of the real Sun, whatever time is shown", async () => {
  const app = await openSky(server, { now: NOON });
  await jumpTo(app, EVENING_MS);

  await lookTowards(app, SUN_AT_NOON);

  expect(screen.getByText(/aiming near the Sun/)).toBeOnTheScreen();
});

test("at another time, neither SatSpot nor naming a light is offered", async () => {
  const app = await openSky(server);
  await screen.findByText("SatSpot");

  await jumpTo(app, EVENING_MS + 5 * HOUR_MS);

  expect(screen.queryByText(/SatSpot|that light/)).toBeNull();
});

test("aligning the compass returns to the present", async () => {
  const app = await openSky(server);
  await jumpTo(app, EVENING_MS + HOUR_MS);

  await pressButton(app, "Sky options");
  await pressButton(app, "Align the compass");

  expect(app.services.viewTime.getState().isLive).toBe(true);
});

test("a link to SatSpot returns to the present", async () => {
  const app = await openSky(server);
  await jumpTo(app, EVENING_MS + HOUR_MS);

  await app.go("/sky?spot=1");

  await waitFor(() => expect(app.services.viewTime.getState().isLive).toBe(true));
});

test("showing another time ends SatSpot", async () => {
  const { app } = await openSatSpot(server);

  await jumpTo(app, EVENING_MS + HOUR_MS);

  await waitFor(() => expect(screen.queryByLabelText("Targets")).toBeNull());
});
