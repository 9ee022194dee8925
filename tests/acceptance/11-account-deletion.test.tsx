import { screen } from "@testing-library/react-native";

import { fillIn } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

test("deleting the account signs the player out, and nobody can find the handle", async () => {
  const ada = await server.createPlayer({ handle: "ada" });
  const bob = await server.createPlayer({ handle: "bob" });
  expect((await bob.api.get("/orbit/search?handle=ada")).body.players).toHaveLength(1);
  const adasApp = await openApp(server, { route: "/profile", player: ada });

  await pressButton(adasApp, "Delete account");
  await pressButton(adasApp, "Delete");

  expect(await screen.findByText("Try SatSpot")).toBeOnTheScreen();
  expect(await adasApp.phone.secrets.get("session-token")).toBeNull();
  expect((await ada.api.get("/me")).status).toBe(401);
  adasApp.close();

  const bobsApp = await openApp(server, { route: "/profile/orbit", player: bob });
  await fillIn(bobsApp, "Search by handle", "ada");
  expect(await screen.findByText("No players found")).toBeOnTheScreen();
});
