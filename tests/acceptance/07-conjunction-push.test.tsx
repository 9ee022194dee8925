import { screen } from "@testing-library/react-native";

import { predictApproaches } from "../support/app/approaches";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

test("a favourite's approach at 0.5 km sends one push, and tapping it opens the conjunction", async () => {
  const player = await server.createPlayer();
  await player.api.put("/me/favourites/27607");
  const app = await openApp(server, { player });
  await predictApproaches(server, 30);

  await server.runJob("events");
  await server.runJob("events");

  const pushes = await server.readPushes();
  expect(pushes).toMatchObject([{ userId: player.id }]);

  await app.tapNotification(pushes[0].payload.url);

  expect(await screen.findByRole("heading", { name: "500 m apart" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "SO-50" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Hubble Space Telescope" })).toBeOnTheScreen();
});
