import { screen } from "@testing-library/react-native";

import { serverForFile } from "../support/app/server";
import { fetchPoints, locate, openSatSpot, spot } from "../support/app/sky";
import { ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

test("holding within 1° of an object 40° up wins at least 90 points, and the total rises", async () => {
  const { app, player } = await openSatSpot(server, { now: "2027-01-02T00:01:46Z" });
  expect(Math.round(locate(app, ISS).elevationDeg)).toBe(40);
  await app.go("/profile");
  await screen.findByLabelText("Points: 0");
  await app.go("/sky");

  await spot(app, ISS, { errorDeg: 0.9 });

  const points = Number.parseInt((await screen.findByText(/^\d+ points$/)).props.children);
  expect(points).toBeGreaterThanOrEqual(90);
  expect(await fetchPoints(player)).toBe(points);
  await app.go("/profile");
  expect(await screen.findByLabelText(`Points: ${points}`)).toBeOnTheScreen();
});
