import { screen, waitFor } from "@testing-library/react-native";

import {
  askToBeFriends,
  befriend,
  createScorer,
  fillIn,
  pressAndConfirm,
  SAMPLE_CATALOG,
  waitForSession,
} from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import { claimFor } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

const openProfile = (options) => openApp(server, { route: "/profile", ...options });

async function openWithPendingCheckIn() {
  const claim = claimFor({ catalog: SAMPLE_CATALOG }, { at: server.nowMs });
  const player = await server.createPlayer();
  const pending = [{ claim, name: "International Space Station", points: 100 }];
  return openProfile({
    player,
    offline: true,
    prepare: ({ checkIns }) => checkIns.setState({ userId: player.id, pending }),
  });
}

test("a player sees their points, rank and points of this week", async () => {
  await createScorer(server, 600);
  const player = await createScorer(server, 450);

  await openProfile({ player, now: "2027-01-04T00:00:00Z" });

  expect(await screen.findByLabelText("Points: 450")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rank: #2")).toBeOnTheScreen();
  expect(screen.getByLabelText("This week: 0")).toBeOnTheScreen();
});

test("offline, Profile shows the points that it last knew", async () => {
  const app = await openProfile({ player: await createScorer(server, 80) });
  await app.waitUntilStored("weeklyPoints");

  await app.setOnline(false);
  await app.restart("/profile");

  expect(await screen.findByLabelText("Points: 80")).toBeOnTheScreen();
  expect(await screen.findByText("Offline. Showing a saved copy.")).toBeOnTheScreen();
});

test("Profile leads into SatSpot", async () => {
  const app = await openProfile({ player: await server.createPlayer() });

  await pressButton(app, "Play SatSpot");

  expect(await screen.findByRole("heading", { name: "SatSpot" })).toBeOnTheScreen();
});

test("SatSpot is not offered on a phone with no motion sensors", async () => {
  await openProfile({
    player: await server.createPlayer(),
    hasMotion: false,
  });
  await screen.findByLabelText("Points: 0");

  expect(screen.queryAllByText(/SatSpot|game|check-in/)).toHaveLength(0);
});

test("a friend request shows on coming back to Profile", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player });
  await screen.findByLabelText("Points: 0");
  await app.go("/news");

  await askToBeFriends(await server.createPlayer(), player);
  await app.go("/profile");

  expect(await screen.findByText("1 request")).toBeOnTheScreen();
});

test("the history gives a check-in's time, error, points and cheers", async () => {
  const player = await createScorer(server, 80);
  const friend = await server.createPlayer();
  await befriend(player, friend);
  const { checkIns } = (await friend.api.get("/orbit/feed")).body;
  await friend.api.put(`/orbit/cheers/${checkIns[0].id}`);
  const app = await openProfile({ player });

  await pressButton(app, "Your check-ins");

  expect(await screen.findByRole("button", { name: /Es'hail 2/ })).toHaveTextContent(
    /Today, 4:00\sPM 2\.0° off\+801 cheer$/,
  );
});

test("the history marks a check-in that is still to be sent", async () => {
  const app = await openWithPendingCheckIn();

  await pressButton(app, "Your check-ins");

  expect(await screen.findByRole("button", { name: /Space Station/ })).toHaveTextContent(
    /\+100Pending$/,
  );
});

test.each([
  ["/profile/favourites", "No favourites yet"],
  ["/profile/presets", "No presets yet"],
  ["/profile/check-ins", "No check-ins yet"],
  ["/profile/orbit", "Add friends to build your Orbit"],
])("a new player's %s reads: %s", async (route, name) => {
  await openApp(server, { route, player: await server.createPlayer() });

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

test("a favourite that has re-entered keeps its name in the list", async () => {
  const { noradId } = SAMPLE_CATALOG.find((object) => object.decayDate);

  await openApp(server, {
    route: "/profile/favourites",
    prepare: (services) => services.favourites.add(noradId),
  });

  expect(await screen.findByText("Cosmos 103")).toBeOnTheScreen();
  expect(screen.getByText(/Has re-entered/)).toBeOnTheScreen();
});

test("a guest can turn night mode on", async () => {
  const app = await openProfile();

  await app.user.press(screen.getByRole("switch", { name: "Night mode" }));

  expect(app.services.settings.getState().nightMode).toBe(true);
});

test("a changed handle shows on Profile", async () => {
  const app = await openProfile({ player: await server.createPlayer() });

  await pressButton(app, "Change handle");
  await fillIn(app, "Handle", "Herschel");
  await pressButton(app, "Save handle");

  expect(await screen.findByRole("heading", { name: "Herschel" })).toBeOnTheScreen();
});

test("signing out ends the session on the server", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player });

  await pressAndConfirm(app, "Sign out");

  await waitFor(async () => expect((await player.api.get("/me")).status).toBe(401));
});

test("a sign-out made offline ends the session when the server is back, after a restart too", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player, offline: true });
  await pressAndConfirm(app, "Sign out");
  await waitFor(() => expect(app.readToasts()).toContain("Signed out"));
  await app.restart();
  await screen.findByText("Catalog not yet downloaded");

  await app.setOnline(true);

  await waitFor(async () => expect((await player.api.get("/me")).status).toBe(401));
});

test("a player who is warned of an unsent check-in can still sign out offline", async () => {
  const app = await openWithPendingCheckIn();

  await pressButton(app, "Sign out");
  expect(screen.getByText(/You will lose 1 check-in/)).toBeOnTheScreen();
  await pressButton(app, "Sign out anyway");

  await waitForSession(app, "guest");
});

test("cancelling the deletion keeps the account", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player });

  await pressButton(app, "Delete account");
  await pressButton(app, "Cancel");

  expect(screen.getByRole("button", { name: "Delete account" })).toBeOnTheScreen();
  expect((await player.api.get("/me")).status).toBe(200);
});

test("a deletion that cannot reach the server says so, and leaves the player signed in", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player, offline: true });

  await pressButton(app, "Delete account");
  await pressButton(app, "Delete");

  expect(await screen.findByText(/The deletion could not be confirmed/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: player.handle })).toBeOnTheScreen();
});
