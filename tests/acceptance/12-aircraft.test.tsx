import { screen } from "@testing-library/react-native";

import { serverForFile } from "../support/app/server";
import { flipOption, lookTowards, openSky, scriptFlights } from "../support/app/sky";

const server = serverForFile({ jobs: ["catalog"] });

test("a plane 50 km away has a label, which is gone after 70 seconds with no update", async () => {
  await scriptFlights(server, [
    { icao24: "4ca7b5", callsign: "RYR12", lat: 52.45, lon: 5, altM: 10_500 },
  ]);
  const app = await openSky(server);
  await lookTowards(app, { azimuthDeg: 0, elevationDeg: 12 });

  await flipOption(app, "Aircraft");
  expect(await screen.findByLabelText("RYR12, 12 degrees up")).toBeOnTheScreen();

  await app.advance(70_000, { stepMs: 10_000 });
  expect(screen.queryByText("RYR12")).toBeNull();
});
