import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@skyglint/astro/time";

import { serverForFile } from "../support/app/server";
import { fetchPoints, openSatSpot, spot } from "../support/app/sky";
import { ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

test("a check-in with a time ten minutes off is refused, and wins no points", async () => {
  const { app, player } = await openSatSpot(server, {
    now: "2027-01-01T23:52:00Z",
    prepare: ({ clock }) => clock.moveTo(clock.nowMs() + 10 * MINUTE_MS),
  });

  await spot(app, ISS);

  expect(await screen.findByText(/^Your phone’s clock is 10 minutes fast/)).toBeOnTheScreen();
  expect(await fetchPoints(player)).toBe(0);
});
