import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import { fetchOrbitingObjects, findCount } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });
const newServer = serverForFile();

async function findEveryObject(on = server) {
  return findCount((await fetchOrbitingObjects(on)).length);
}

/** A connection whose replies to `/elements` pass through `tamper`, which a test can replace. */
function createLine() {
  const line = {
    tamper: (response) => response,
    async send(request, init) {
      const response = await nodeFetch(request, init);
      return request.url.endsWith("/elements") ? line.tamper(response) : response;
    },
  };
  return line;
}

const stall = () => new Promise(() => {});

async function openSyncedApp(send) {
  const app = await openApp(server, { send });
  await findEveryObject();
  return app;
}

test("the first download shows how far it has come", async () => {
  const line = createLine();
  line.tamper = stall;

  await openApp(server, { send: line.send });

  expect(
    await screen.findByRole("progressbar", { name: "Fetching their orbits" }),
  ).toHaveAccessibilityValue({ text: "Step 2 of 3" });
});

test("the app waits out the server's first import by itself", async () => {
  const app = await openApp(newServer);
  await screen.findByText("Catalog not yet downloaded");

  await newServer.runJob("catalog");
  await app.advance(15 * SECOND_MS);

  expect(await findEveryObject(newServer)).toBeOnTheScreen();
});

test("offline, the cached catalog opens with the time of the last sync", async () => {
  const app = await openSyncedApp();
  await app.setOnline(false);
  await app.advance(3 * HOUR_MS);

  await app.restart();

  expect(await screen.findByText("Offline. Last synced 3 hours ago.")).toBeOnTheScreen();
  expect(await findEveryObject()).toBeOnTheScreen();
});

test("the banner goes when the network returns", async () => {
  const app = await openSyncedApp();
  await app.setOnline(false);
  await app.restart();
  await screen.findByText(/Last synced/);

  await app.setOnline(true);

  await waitFor(() => expect(screen.queryAllByText(/Last synced/).length).toBe(0));
});

test("Retry on the banner shows progress, even when it fails at once", async () => {
  const app = await openSyncedApp();
  await app.setOnline(false);
  await app.restart();

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(screen.getByRole("button", { name: "Retry" })).toBeBusy();
  expect(await screen.findByRole("button", { name: "Retry", busy: false })).toBeEnabled();
});

test("a 500 does not read as being offline", async () => {
  const line = createLine();
  const app = await openSyncedApp(line.send);
  line.tamper = () => new Response("Internal Server Error", { status: 500 });

  await app.restart();

  expect(await screen.findByText("Could not update. Last synced just now.")).toBeOnTheScreen();
});

test("a change of network starts no sync while the catalog is up to date", async () => {
  const send = jest.fn(nodeFetch);
  const app = await openSyncedApp(send);
  send.mockClear();

  await app.setOnline(true);
  await app.advance(SECOND_MS);

  expect(send.mock.calls.filter(([{ url }]) => url.includes("/catalog"))).toEqual([]);
});

test("a slow server brings up the banner over the cached catalog", async () => {
  const line = createLine();
  const app = await openSyncedApp(line.send);
  line.tamper = stall;
  await app.restart();
  await findEveryObject();

  await app.advance(8 * SECOND_MS);

  expect(screen.getByText("Slow connection. Last synced just now.")).toBeOnTheScreen();
});

test("a cut download on coming back to the app keeps the old catalog", async () => {
  const line = createLine();
  const app = await openSyncedApp(line.send);
  line.tamper = () => new Response('{"elements":{"noradId":[5,');

  await app.setActive(false);
  await app.setActive(true);
  await screen.findByText("Could not update. Last synced just now.");
  await app.restart();

  expect(await findEveryObject()).toBeOnTheScreen();
});

test.each([
  ["numbers.a", () => new ArrayBuffer(64)],
  ["text.a", (text) => text.replace("ISS", "IRS")],
])("damage to the cache's %s is explained, and mended once online", async (key, damage) => {
  const app = await openSyncedApp();
  const { catalogStorage } = app.phone;
  catalogStorage.set(key, damage(catalogStorage.getString(key)));
  await app.setOnline(false);

  await app.restart();
  expect(
    await screen.findByText(/copy on this phone was damaged.*Check your connection/),
  ).toBeOnTheScreen();
  await app.setOnline(true);

  expect(await findEveryObject()).toBeOnTheScreen();
});
