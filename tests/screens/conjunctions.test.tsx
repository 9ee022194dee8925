import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { HOUR_MS } from "@skyglint/astro/time";

import { predictApproaches } from "../support/app/approaches";
import { pressButton } from "../support/app/globe";
import { findRow, scrollDownTo } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });
const LANDSAT_9 = 49260;

beforeEach(async () => {
  await server.resetFeeds();
  await server.runJob("conjunctions");
});

async function openConjunctions() {
  const app = await openApp(server, { route: "/events" });
  await app.user.press(await screen.findByText("Conjunctions"));
  await screen.findAllByText("apart");
  return app;
}

function getFirstRow() {
  return screen.getAllByRole("button", { name: "apart" })[0];
}

async function fetchFirstRoute() {
  const { conjunctions } = (await server.api.get("/events?kind=conjunctions")).body;
  return `/conjunction/${conjunctions[0].id}`;
}

test("a conjunction's detail has both objects and every figure", async () => {
  await pressButton(await openConjunctions(), "Hubble Space Telescope");

  expect(await screen.findByText("Satellite · 20580")).toBeOnTheScreen();
  expect(screen.getByText("Debris · 12767")).toBeOnTheScreen();
  expect(screen.getByLabelText("Closest approach: Jan 4, 2027, 4:37:31 AM")).toBeOnTheScreen();
  expect(screen.getByText("629 m apart")).toBeOnTheScreen();
  expect(screen.getByLabelText("Relative speed: 13.39 km/s")).toBeOnTheScreen();
  expect(screen.getByLabelText("Worst-case probability: 1 in 20,000")).toBeOnTheScreen();
});

test("a conjunction's detail pictures where it happens", async () => {
  await openApp(server, { route: await fetchFirstRoute() });
  expect(await screen.findByLabelText("The two paths over the Earth")).toBeOnTheScreen();
  expect(screen.getByText(/^4[67]\d km above /)).toBeOnTheScreen();
});

test("a guest's new favourite has moved above the closest on going back", async () => {
  const app = await openConjunctions();
  expect(getFirstRow()).toHaveTextContent(/Landsat 9/);

  await pressButton(app, "Hubble Space Telescope");
  await pressButton(app, "Add Hubble Space Telescope to favourites");
  await pressButton(app, "Close");

  await waitFor(() => expect(getFirstRow()).toHaveTextContent(/Hubble/));
});

test("the whole list is one tap further, and runs on past its first page", async () => {
  await predictApproaches(server, ...range(1, 61));
  await pressButton(await openConjunctions(), "All 60 close approaches");
  expect(await scrollDownTo("Tue, Jan 5, 4:00 AM")).toBeOnTheScreen();
});

test("a link to a withdrawn conjunction says so", async () => {
  const route = await fetchFirstRoute();
  await predictApproaches(server, 5);

  await openApp(server, { route });

  expect(await screen.findByRole("heading", { name: "No longer predicted" })).toBeOnTheScreen();
});

test("a link to a past conjunction says so", async () => {
  await openApp(server, { route: await fetchFirstRoute(), now: "2027-01-04T12:00Z" });
  expect(await screen.findByText(/^This approach is over.* 2 hours ago\.$/)).toBeOnTheScreen();
});

test("a listed conjunction is marked once its time has gone by", async () => {
  const app = await openConjunctions();
  await app.advance(40 * HOUR_MS);
  expect((await findRow("Hubble Space Telescope")).getByText("Past")).toBeOnTheScreen();
});

test("offline after a restart, a conjunction that was only listed still opens", async () => {
  const app = await openConjunctions();
  await app.waitUntilStored("Landsat 9");
  await app.setOnline(false);
  app.services.favourites.add(LANDSAT_9);
  await app.restart("/events");

  await app.user.press(await screen.findByText("Conjunctions"));
  await pressButton(app, "Landsat 9");

  expect(await screen.findByText("128 m apart")).toBeOnTheScreen();
});
