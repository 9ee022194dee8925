import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";
import { isPlainObject } from "es-toolkit";

import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { predictApproaches } from "../support/app/approaches";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import { openSatSpot, spot } from "../support/app/sky";
import { GEOSTATIONARY, ISS, SO_50 } from "../support/check-ins";

// This build, against a server that has since gained fields, values and error codes.

const server = serverForFile({
  jobs: ["catalog", "conjunctions", "transmitters", "launch-schedule"],
});

const ENUM_FIELDS = new Set(["kind", "precision", "status", "type"]);

function modernise(field, value) {
  if (ENUM_FIELDS.has(field)) return value.map?.(() => "brand_new") ?? "brand_new";
  if (field === "types") return value.map(() => "brand_new");
  return isPlainObject(value) ? { ...value, newField: { values: [1] } } : value;
}

async function sendToNewerServer(request, init) {
  const response = await nodeFetch(request, init);
  const isJson = response.headers.get("Content-Type")?.includes("json");
  if (response.status !== 200 || !isJson) return response;
  return Response.json(JSON.parse(await response.text(), modernise));
}

function refuseWithNewCode(method, path) {
  return async (request, init) =>
    request.method === method && request.url.endsWith(path)
      ? Response.json({ code: "brand_new", message: "That one is off limits." }, { status: 403 })
      : nodeFetch(request, init);
}

async function fetchFirstEvent(kind) {
  return (await server.api.get(`/events?kind=${kind}`)).body[kind][0];
}

test("a change that is refused with a new code shows why, and holds up no other", async () => {
  const player = await server.createPlayer();
  const send = refuseWithNewCode("PUT", `/me/favourites/${ISS}`);
  const app = await openApp(server, { route: "/profile", player, send });

  app.services.favourites.add(ISS);
  app.services.favourites.add(SO_50);
  await app.services.accountSync.run();

  expect(await screen.findByText(/That one is off limits/)).toBeOnTheScreen();
  expect((await player.api.get("/me/favourites")).body.favourites).toEqual([SO_50]);
});

test("a check-in that is refused with a new code shows why, and leaves the queue", async () => {
  const { app } = await openSatSpot(server, { send: refuseWithNewCode("POST", "/checkins") });

  await spot(app, GEOSTATIONARY, { errorDeg: 2 });

  expect(await screen.findByText(/That one is off limits/)).toBeOnTheScreen();
  await waitFor(() => expect(app.services.checkIns.getState().pending).toEqual([]));
});

test.each([
  ["launch", "launches"],
  ["decay", "decays"],
  ["conjunction", "conjunctions"],
])("a %s shows a new status by its name", async (page, kind) => {
  const { id, noradId } = await fetchFirstEvent(kind);

  await openApp(server, { route: `/${page}/${id ?? noradId}`, send: sendToNewerServer });

  expect(await screen.findByText("Brand new")).toBeOnTheScreen();
});

test("a launch date of a new precision is given roughly", async () => {
  await openApp(server, { route: "/events", send: sendToNewerServer });

  expect(await screen.findAllByLabelText("Around January 2027")).not.toHaveLength(0);
});

test("an object of a new type is listed as unknown", async () => {
  const { user } = await openApp(server, { route: "/events", send: sendToNewerServer });

  await user.press(await screen.findByText("Decays"));

  expect(await screen.findAllByText(/^Unknown · /)).not.toHaveLength(0);
});

test("a catalog with new columns and types is accepted", async () => {
  await openApp(server, { route: "/search", send: sendToNewerServer });

  expect(await screen.findByText(/^Unknown · 25544/)).toBeOnTheScreen();
});

test("a notification of a new kind is listed", async () => {
  const player = await server.createPlayer();
  await player.api.put(`/me/favourites/${SO_50}`);
  await predictApproaches(server, 30);
  await server.runJob("events");

  await openApp(server, { route: "/inbox", player, send: sendToNewerServer });

  expect(await screen.findAllByRole("button", { name: /Received/ })).not.toHaveLength(0);
});

test("a preset with a new type costs none of the others", async () => {
  const player = await server.createPlayer();
  const presets = [
    { ...NO_FILTERS, id: randomUUID(), name: "Plain" },
    { ...NO_FILTERS, id: randomUUID(), name: "Typed", types: ["debris"] },
  ];
  await player.api.post("/me/merge", { favourites: [], presets });
  const app = await openApp(server, { route: "/news", player, send: sendToNewerServer });
  await app.services.accountSync.run();

  await app.setOnline(false);
  await app.restart("/news");

  expect(app.services.presets.getState().presets).toEqual([presets[0]]);
});

test("a transmitter with a new status costs none of those that are saved", async () => {
  const app = await openApp(server, {
    route: "/news",
    send: (request, init) =>
      (request.url.includes(`/${ISS}/`) ? sendToNewerServer : nodeFetch)(request, init),
  });
  const saved = await app.services.radio.download(SO_50);
  await app.services.radio.download(ISS);

  await app.restart("/news");

  expect(app.services.radio.find(SO_50).transmitters).toEqual(saved);
});
