import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { syncSavedItems } from "@/lib/account/saved-items";
import { favouritesStore, setFavourite } from "@/lib/catalog/favourites";
import { presetsStore, savePreset } from "@/lib/catalog/presets";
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
const readFavourites = (app) => favouritesStore(app.services).getState().noradIds;
const readPresets = (app) => presetsStore(app.services).getState().presets;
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
  setFavourite(app.services, SO_50, true);
  savePreset(app.services, preset);

  await enterMailedCode(app, server, player.email);

  await waitFor(() => expect(readFavourites(app)).toEqual([ISS, SO_50]));
  await expectInAccount(player, "favourites", [ISS, SO_50]);
  await expectInAccount(player, "presets", [preset]);
});

test("the merge happens once, so what another phone removes stays removed", async () => {
  const player = await server.createPlayer();
  const app = await openProfile();
  setFavourite(app.services, ISS, true);
  await enterMailedCode(app, server, player.email);
  await waitForSession(app, "signed-in");
  await syncSavedItems(app.services);

  await player.api.delete(`/me/favourites/${ISS}`);
  await app.restart("/profile");

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

test("a merge says how many items found no room", async () => {
  const player = await createPlayerWithNoRoomForPresets();
  const app = await openProfile();
  savePreset(app.services, newPreset("One too many"));

  await enterMailedCode(app, server, player.email);

  expect(await screen.findByText(/^1 of this phone’s favourites and presets/)).toBeOnTheScreen();
});

test("a favourite from another phone arrives when the app comes back to the front", async () => {
  const player = await server.createPlayer();
  const app = await openApp(server, { route: "/profile/favourites", player });
  await syncSavedItems(app.services);
  await app.setActive(false);

  await player.api.put(`/me/favourites/${ISS}`);
  await app.setActive(true);

  expect(await screen.findByText("ISS (ZARYA)")).toBeOnTheScreen();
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
  await screen.findByText("ISS (ZARYA)");
  await app.setOnline(false);

  await pressButton(app, "Remove ISS (ZARYA) from favourites");
  await screen.findByText("No favourites yet");
  setFavourite(app.services, SO_50, true);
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
  setFavourite(app.services, ISS, true);
  await syncSavedItems(app.services);

  broken = false;
  await app.advance(30_000);

  await expectInAccount(player, "favourites", [ISS]);
});

test("a list that was already on its way does not undo a newer change", async () => {
  const hold = holdReplies("GET", "/me/favourites");
  const app = await openProfile({ player: await createFan(ISS), send: hold.send });
  await hold.waitForOne();

  setFavourite(app.services, SO_50, true);
  hold.release();
  await syncSavedItems(app.services);

  expect(readFavourites(app)).toEqual([ISS, SO_50]);
});

test("a favourite that is removed while it is being sent ends up removed", async () => {
  const player = await server.createPlayer();
  const hold = holdReplies("PUT", "/me/favourites");
  const app = await openProfile({ player, send: hold.send });
  setFavourite(app.services, ISS, true);
  await hold.waitForOne();

  setFavourite(app.services, ISS, false);
  hold.release();

  await expectInAccount(player, "favourites", []);
});

test("a change that the account has no room for is undone, with the server's reason", async () => {
  const app = await openProfile({
    player: await createPlayerWithNoRoomForPresets(),
    offline: true,
  });
  const preset = newPreset("One too many");
  savePreset(app.services, preset);

  await app.setOnline(true);

  expect(await screen.findByText(/You can keep up to 50 presets/)).toBeOnTheScreen();
  expect(app.readToasts()).toContain("Not saved. See Profile");
  await waitFor(() => expect(readPresets(app)).not.toContainEqual(preset));
});

test("an expired session keeps its favourites, and sends its changes after the next sign-in", async () => {
  const player = await createFan(ISS);
  const otherPhone = await server.createPlayer(player);
  const app = await openProfile({ player });
  await syncSavedItems(app.services);

  await expireSession(app, player);
  expect(readFavourites(app)).toEqual([ISS]);
  setFavourite(app.services, ISS, false);
  setFavourite(app.services, SO_50, true);
  await enterMailedCode(app, server, player.email);

  await expectInAccount(otherPhone, "favourites", [SO_50]);
});

test("another account gets nothing of an expired one's, after a warning", async () => {
  const player = await server.createPlayer();
  const newcomer = await createFan(SO_50);
  const app = await openProfile({ player });
  await expireSession(app, player);
  setFavourite(app.services, ISS, true);

  await enterMailedCode(app, server, newcomer.email);
  await pressButton(app, "Switch anyway");

  await waitFor(() => expect(readFavourites(app)).toEqual([SO_50]));
});

test("a phone whose account was deleted on another says so before it clears anything", async () => {
  const player = await createFan(ISS);
  const app = await openProfile({ player });
  await screen.findByText(player.email);
  await syncSavedItems(app.services);
  await (await server.createPlayer(player)).api.delete("/me");
  await syncSavedItems(app.services);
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
  await pressButton(app, /^Remove ISS.* from favourites$/);
  await expectInAccount(player, "favourites", []);

  await pressButton(app, "Undo");

  await expectInAccount(player, "favourites", [ISS]);
  expect(readFavourites(app)).toEqual([ISS]);
});

test("signing out clears favourites and presets from the phone, but not from the account", async () => {
  const player = await createFan(ISS);
  const otherPhone = await server.createPlayer(player);
  const app = await openProfile({ player });
  savePreset(app.services, newPreset("Working"));
  await syncSavedItems(app.services);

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
  await syncSavedItems(app.services);

  expect(readFavourites(app)).toEqual([]);
});

test("signing out warns of unsent changes, and cancelling keeps them", async () => {
  const player = await server.createPlayer();
  const app = await openProfile({ player, offline: true });
  setFavourite(app.services, ISS, true);

  await pressButton(app, "Sign out");
  expect(screen.getByText(/You will lose changes to favourites or presets/)).toBeOnTheScreen();
  await pressButton(app, "Cancel");
  await app.setOnline(true);

  await expectInAccount(player, "favourites", [ISS]);
});
