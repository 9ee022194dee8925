import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import {
  enterMailedCode,
  expireSession,
  pressAndConfirm,
  waitForSession,
} from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import { ISS, SO_50 } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

const newPreset = (name) => ({ ...NO_FILTERS, id: randomUUID(), name, activeOnly: true });
const readFavourites = (app) => app.services.favourites.getState().noradIds;
const readPresets = (app) => app.services.presets.getState().presets;
const openProfile = (options) => openApp(server, { route: "/profile", ...options });

function expectInAccount(player, list, items) {
  return waitFor(async () =>
    expect((await player.api.get(`/me/${list}`)).body[list]).toEqual(items),
  );
}

async function createFan(noradId) {
  const player = await server.createPlayer();
  await player.api.put(`/me/favourites/${noradId}`);
  return player;
}

async function createPlayerWithNoRoomForPresets() {
  const player = await server.createPlayer();
  const presets = Array.from({ length: 50 }, (_, index) => newPreset(`Preset ${index}`));
  await player.api.post("/me/merge", { favourites: [], presets });
  return player;
}

/** Keeps the server's replies to one kind of request from the app until `release`. */
function holdReplies(method, path) {
  const hold = { held: 0 };
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.send = async (request, init) => {
    const response = await nodeFetch(request, init);
    if (request.method === method && request.url.includes(path)) {
      hold.held += 1;
      await released;
    }
    return response;
  };
  hold.waitForOne = () => waitFor(() => expect(hold.held).toBe(1));
  return hold;
}

test("a guest's favourites and presets join the account's at sign-in", async () => {
  const player = await createFan(ISS);
  const preset = newPreset("Working");
  const app = await openProfile();
  app.services.favourites.add(SO_50);
  app.services.presets.save(preset);

  await enterMailedCode(app, server, player.email);

  await waitFor(() => expect(readFavourites(app)).toEqual([ISS, SO_50]));
  await expectInAccount(player, "favourites", [ISS, SO_50]);
  await expectInAccount(player, "presets", [preset]);
});

test("the merge happens once, so what another phone removes stays removed", async () => {
  const player = await server.createPlayer();
  const app = await openProfile();
  app.services.favourites.add(ISS);
  await enterMailedCode(app, server, player.email);
  await waitForSession(app, "signed-in");
  await app.services.accountSync.run();

  await player.api.delete(`/me/favourites/${ISS}`);
  await app.restart("/profile/favourites");

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

test("a merge says how many items found no room", async () => {
  const player = await createPlayerWithNoRoomForPresets();
  const app = await openProfile();
  app.services.presets.save(newPreset("One too many"));

  await enterMailedCode(app, server, player.email);

  expect(await screen.findByText(/^1 of this phone’s favourites and presets/)).toBeOnTheScreen();
});

test("a favourite from another phone arrives when the app comes back to the front", async () => {
  const player = await server.createPlayer();
  const app = await openApp(server, { route: "/profile/favourites", player });
  await app.services.accountSync.run();
  await app.setActive(false);

  await player.api.put(`/me/favourites/${ISS}`);
  await app.setActive(true);

  expect(await screen.findByText("International Space Station")).toBeOnTheScreen();
});

test("deleting a preset takes it from the account", async () => {
  const player = await server.createPlayer();
  await player.api.post("/me/merge", { favourites: [], presets: [newPreset("Working")] });
  const app = await openApp(server, { route: "/profile/presets", player });

  await pressButton(app, "Delete Working");
  await pressButton(app, "Delete");

  await expectInAccount(player, "presets", []);
});

test("changes made offline outlast a restart, and are sent when the server is back", async () => {
  const player = await createFan(ISS);
  const app = await openApp(server, { route: "/profile/favourites", player });
  await screen.findByText("International Space Station");
  await app.setOnline(false);

  await pressButton(app, "Remove International Space Station from favourites");
  await screen.findByText("No favourites yet");
  app.services.favourites.add(SO_50);
  await app.restart("/profile");
  expect(await screen.findByText(/will sync when the server is back/)).toBeOnTheScreen();
  await app.setOnline(true);

  await expectInAccount(player, "favourites", [SO_50]);
});

test("a change that meets a server error is tried again", async () => {
  const player = await server.createPlayer();
  let broken = true;
  const send = async (request, init) =>
    broken && request.method === "PUT"
      ? Response.json({ code: "internal", message: "Broken." }, { status: 500 })
      : nodeFetch(request, init);
  const app = await openProfile({ player, send });
  app.services.favourites.add(ISS);
  await app.services.accountSync.run();

  broken = false;
  await app.advance(30_000);

  await expectInAccount(player, "favourites", [ISS]);
});

test("a list that was already on its way does not undo a newer change", async () => {
  const hold = holdReplies("GET", "/me/favourites");
  const app = await openProfile({ player: await createFan(ISS), send: hold.send });
  await hold.waitForOne();

  app.services.favourites.add(SO_50);
  hold.release();
  await app.services.accountSync.run();

  expect(readFavourites(app)).toEqual([ISS, SO_50]);
});

test("a favourite that is removed while it is being sent ends up removed", async () => {
  const player = await server.createPlayer();
  const hold = holdReplies("PUT", "/me/favourites");
  const app = await openProfile({ player, send: hold.send });
  app.services.favourites.add(ISS);
  await hold.waitForOne();

  app.services.favourites.remove(ISS);
  hold.release();

  await expectInAccount(player, "favourites", []);
});

test("a change that the account has no room for is undone, with the server's reason", async () => {
  const app = await openProfile({
    player: await createPlayerWithNoRoomForPresets(),
    offline: true,
  });
  const preset = newPreset("One too many");
  app.services.presets.save(preset);

  await app.setOnline(true);

  expect(await screen.findByText(/You can keep up to 50 presets/)).toBeOnTheScreen();
  expect(app.readToasts()).toContain("Not saved. See Profile");
  await waitFor(() => expect(readPresets(app)).not.toContainEqual(preset));
});

test("an expired session keeps its favourites, and sends its changes after the next sign-in", async () => {
  const player = await createFan(ISS);
  const otherPhone = await server.createPlayer(player);
  const app = await openProfile({ player });
  await app.services.accountSync.run();

  await expireSession(app, player);
  expect(readFavourites(app)).toEqual([ISS]);
  app.services.favourites.remove(ISS);
  app.services.favourites.add(SO_50);
  await enterMailedCode(app, server, player.email);

  await expectInAccount(otherPhone, "favourites", [SO_50]);
});

test("another account gets nothing of an expired one's, after a warning", async () => {
  const player = await server.createPlayer();
  const newcomer = await createFan(SO_50);
  const app = await openProfile({ player });
  await expireSession(app, player);
  app.services.favourites.add(ISS);

  await enterMailedCode(app, server, newcomer.email);
  await pressButton(app, "Switch anyway");

  await waitFor(() => expect(readFavourites(app)).toEqual([SO_50]));
});

test("a phone whose account was deleted on another says so before it clears anything", async () => {
  const player = await createFan(ISS);
  const app = await openProfile({ player });
  await screen.findByText(player.email);
  await app.services.accountSync.run();
  await (await server.createPlayer(player)).api.delete("/me");
  await app.services.accountSync.run();
  await waitForSession(app, "expired");

  await enterMailedCode(app, server, player.email);

  await screen.findByText(/was deleted, so this is a new one.*favourites and presets will leave/);
  await pressButton(app, "Cancel");
  expect(await screen.findByText(/Unless the account was deleted/)).toBeOnTheScreen();
  expect(readFavourites(app)).toEqual([ISS]);
});

test("undoing the removal of a favourite puts it back in the account", async () => {
  const player = await createFan(ISS);
  const app = await openApp(server, { route: "/profile/favourites", player });
  await pressButton(app, "Remove International Space Station from favourites");
  await expectInAccount(player, "favourites", []);

  await pressButton(app, "Undo");

  await expectInAccount(player, "favourites", [ISS]);
  expect(readFavourites(app)).toEqual([ISS]);
});

test("signing out clears favourites and presets from the phone, but not from the account", async () => {
  const player = await createFan(ISS);
  const otherPhone = await server.createPlayer(player);
  const app = await openProfile({ player });
  app.services.presets.save(newPreset("Working"));
  await app.services.accountSync.run();

  await pressAndConfirm(app, "Sign out");
  await waitForSession(app, "guest");
  await app.restart("/profile");

  expect([readFavourites(app), readPresets(app)]).toEqual([[], []]);
  await expectInAccount(otherPhone, "favourites", [ISS]);
});

test("a list that arrives after signing out is not kept", async () => {
  const hold = holdReplies("GET", "/me/favourites");
  const app = await openProfile({ player: await createFan(ISS), send: hold.send });
  await hold.waitForOne();

  await pressAndConfirm(app, "Sign out");
  await waitForSession(app, "guest");
  hold.release();
  await app.services.accountSync.run();

  expect(readFavourites(app)).toEqual([]);
});

test("signing out warns of unsent changes, and cancelling keeps them", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player, offline: true });
  app.services.favourites.add(ISS);

  await pressButton(app, "Sign out");
  expect(screen.getByText(/You will lose changes to favourites or presets/)).toBeOnTheScreen();
  await pressButton(app, "Cancel");
  await app.setOnline(true);

  await expectInAccount(player, "favourites", [ISS]);
});
