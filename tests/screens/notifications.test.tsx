import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { InboxButton } from "@/components/notifications/inbox-button";
import { ObjectAlerts } from "@/components/notifications/object-alerts";

import { predictApproaches } from "../support/app/approaches";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

const SETTINGS = "/notification-settings";
const TOGGLE = {
  route: "/toggle",
  extraRoutes: { "(details)/toggle": () => <ObjectAlerts noradId={25544} /> },
};
const BELL = { route: "/news", extraRoutes: { "(tabs)/news/index": InboxButton } };
const EVENTS_SWITCH = "Close approaches and re-entry";
const PERMISSION_OFF = /Notifications are off on this phone/;

function findSwitch(name, checked) {
  return screen.findByRole("switch", { name, checked });
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

function expectSaved(player, expected) {
  return waitFor(async () => {
    const { subscriptions } = (await player.api.get("/subscriptions")).body;
    expect(subscriptions).toEqual(expected);
  });
}

function issAlerts(enabled) {
  return ["conjunction", "decay"].map((kind) => ({
    kind,
    noradId: 25544,
    favouritesOnly: false,
    enabled,
  }));
}

async function sendTwoAlerts(player) {
  await player.api.put("/me/favourites/27607");
  await predictApproaches(server, 30, 40);
  await server.runJob("events");
}

async function openInboxOfTwo() {
  const player = await server.createPlayer();
  await sendTwoAlerts(player);
  const app = await openApp(server, { route: "/inbox", player });
  await screen.findByText("2 unread");
  return app;
}

test("the toggle turns on both of an object's alerts", async () => {
  const player = await server.createPlayer();
  const { user } = await openApp(server, { ...TOGGLE, player });

  await user.press(await findSwitch(EVENTS_SWITCH, false));

  await expectSaved(player, expect.arrayContaining(issAlerts(true)));
  expect(await findSwitch(EVENTS_SWITCH)).toBeChecked();
});

test("a favourite's toggle starts on, and mutes it", async () => {
  const player = await server.createPlayer();
  const { user } = await openApp(server, {
    ...TOGGLE,
    player,
    prepare: (services) => services.favourites.add(25544),
  });

  await user.press(await findSwitch(EVENTS_SWITCH, true));

  await expectSaved(player, expect.arrayContaining(issAlerts(false)));
});

test("the toggle asks for the system's permission when it is turned on", async () => {
  const player = await server.createPlayer();
  const app = await openApp(server, {
    ...TOGGLE,
    player,
    permissions: { notifications: "askable" },
  });

  await app.user.press(await findSwitch(EVENTS_SWITCH));

  expect(app.phone.notifications.permission.prompts).toBe(1);
});

test("the toggle asks a guest to sign in", async () => {
  const { user } = await openApp(server, TOGGLE);

  await user.press(await findSwitch(EVENTS_SWITCH, false));

  expect(screen.getByText("Sign in for alerts")).toBeOnTheScreen();
});

test("the inbox asks a guest to sign in", async () => {
  await openApp(server, { route: "/inbox" });

  expect(await screen.findByText("Sign in for alerts")).toBeOnTheScreen();
});

test("a guest's one switch schedules sightings, names the next, and has the closed app woken", async () => {
  const app = await openApp(server, { route: SETTINGS, permissions: { notifications: "askable" } });

  await app.user.press(await findSwitch("Tell me when to look", false));

  expect(await screen.findByText(/Next: /)).toBeOnTheScreen();
  await waitFor(() => expect(app.phone.notifications.scheduled.size).toBeGreaterThan(1));
  expect(app.phone.backgroundRefresh.isEnabled).toBe(true);
});

test("an object whose sightings a guest asks for is listed in the settings", async () => {
  const app = await openApp(server, TOGGLE);

  await app.user.press(await findSwitch("When I can see it", false));
  await app.go(SETTINGS);

  expect(await findButton("Remove International Space Station")).toBeOnTheScreen();
});

test("a switch in the settings is saved", async () => {
  const player = await server.createPlayer();
  const { user } = await openApp(server, { route: SETTINGS, player });

  await user.press(await findSwitch("Launches", false));

  await expectSaved(
    player,
    expect.arrayContaining([expect.objectContaining({ kind: "launch", enabled: true })]),
  );
});

test("a switch that could not be saved goes back and says why", async () => {
  const app = await openApp(server, { route: SETTINGS, player: await server.createPlayer() });
  await findSwitch("Launches");
  await app.setOnline(false);

  await app.user.press(await findSwitch("Launches"));

  expect(await screen.findByText(/Not saved.*cannot reach its server/)).toBeOnTheScreen();
  expect(await findSwitch("Launches")).not.toBeChecked();
});

test("a muted object is listed in the settings, and can be removed", async () => {
  const player = await server.createPlayer();
  await player.api.put("/subscriptions", { subscriptions: issAlerts(false) });
  const { user } = await openApp(server, { route: SETTINGS, player });
  await screen.findByText("Muted");

  await user.press(await findButton("Remove International Space Station"));

  await waitFor(() => expect(screen.queryByText("Muted")).toBeNull());
  await expectSaved(
    player,
    expect.not.arrayContaining([expect.objectContaining({ noradId: 25544 })]),
  );
});

test("a blocked permission is explained, with the way to the system's settings", async () => {
  const player = await server.createPlayer();
  const app = await openApp(server, {
    route: SETTINGS,
    player,
    permissions: { notifications: "blocked" },
  });
  await screen.findByText(PERMISSION_OFF);

  await app.user.press(await findButton("Settings"));

  expect(app.phone.system.openSettings).toHaveBeenCalled();
});

test("the bell counts what arrives while it is on screen", async () => {
  const player = await server.createPlayer();
  const app = await openApp(server, { ...BELL, player });
  await findButton("Inbox");

  await sendTwoAlerts(player);
  await app.advance(60_000);

  expect(await findButton("Inbox, 2 unread")).toBeOnTheScreen();
});

test("an empty inbox leads to the settings", async () => {
  const { user } = await openApp(server, { route: "/inbox", player: await server.createPlayer() });

  await user.press(await findButton("Choose alerts"));

  expect(await findSwitch("Close approaches")).toBeChecked();
});

test("opening an alert makes it read", async () => {
  const app = await openInboxOfTwo();

  await app.user.press(await findButton(/^Unread.*03:00 UTC/));
  await act(async () => router.back());

  expect(await findButton(/^Close approach ahead.*03:00 UTC/)).toBeOnTheScreen();
  expect(await screen.findByText("1 unread")).toBeOnTheScreen();
});

test("the whole inbox can be marked as read", async () => {
  const { user } = await openInboxOfTwo();

  await user.press(await findButton("Mark all as read"));

  await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/)).toHaveLength(0));
});

test("the inbox stays readable when the server is unreachable", async () => {
  const app = await openInboxOfTwo();
  await app.user.press(await findButton("Close"));
  await app.setOnline(false);

  await app.go("/inbox");

  expect(await screen.findByText("Offline. Showing a saved copy.")).toBeOnTheScreen();
  expect(screen.getAllByText("Close approach ahead")).toHaveLength(2);
});

test("the inbox says which approaches were withdrawn or revised", async () => {
  const player = await server.createPlayer();
  await player.api.put("/me/favourites/27607");
  for (const hours of [[50, 60], [60.1]]) {
    await predictApproaches(server, ...hours);
    await server.runJob("events");
  }

  await openApp(server, { route: "/inbox", player });

  expect(await findButton(/Close approach withdrawn.*no longer predicted/)).toBeOnTheScreen();
  expect(await findButton(/Close approach revised/)).toBeOnTheScreen();
});
