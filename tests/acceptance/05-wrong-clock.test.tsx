import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@skyglint/astro/time";

import { serverForFile } from "../support/app/server";
import { fetchPoints, openSatSpot, spot } from "../support/app/sky";
import { GEOSTATIONARY, ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

test.each([
  ["the ISS", "fast", ISS, 10],
  ["a geostationary satellite", "fast", GEOSTATIONARY, 10],
  ["a geostationary satellite", "slow", GEOSTATIONARY, -10],
])(
  "a check-in with %s from a clock ten minutes %s wins nothing",
  async (_, way, noradId, minutes) => {
    const { app, player } = await openSatSpot(server, {
      now: "2027-01-01T23:52:00Z",
      prepare: ({ clock }) => clock.moveTo(clock.nowMs() + minutes * MINUTE_MS),
    });

    await spot(app, noradId);

    expect(
      await screen.findByText(new RegExp(`^Your phone's clock is 10 minutes ${way}`)),
    ).toBeOnTheScreen();
    expect(await fetchPoints(player)).toBe(0);
  },
);
