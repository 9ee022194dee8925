import { screen } from "@testing-library/react-native";

import { fillIn } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

async function expectInOrbitAndOnItsBoard(app, handle) {
  expect(await screen.findByRole("heading", { name: "In your Orbit" })).toBeOnTheScreen();
  expect(screen.getByText(handle)).toBeOnTheScreen();

  await app.go("/profile/leaderboards");
  await app.user.press(screen.getByRole("tab", { name: "Orbit" }));
  expect(await screen.findByLabelText(`Rank 1, ${handle}, 0 points`)).toBeOnTheScreen();
}

test("once a request is accepted, each player is in the other's Orbit and Orbit leaderboard", async () => {
  const ada = await server.createPlayer({ handle: "ada" });
  const bob = await server.createPlayer({ handle: "bob" });
  const openOrbit = (player) => openApp(server, { route: "/profile/orbit", player });

  const adasApp = await openOrbit(ada);
  await fillIn(adasApp, "Search by handle", "bob");
  await pressButton(adasApp, "Add bob");
  await screen.findByText(/Request sent/);
  adasApp.close();

  const bobsApp = await openOrbit(bob);
  await pressButton(bobsApp, "Accept ada");

  await expectInOrbitAndOnItsBoard(bobsApp, "ada");
  bobsApp.close();
  await expectInOrbitAndOnItsBoard(await openOrbit(ada), "bob");
});
