import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@skyglint/astro/time";

import { findRow } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog", "object-facts"] });

async function openDecays() {
  const app = await openApp(server, { route: "/events" });
  await app.user.press(await screen.findByText("Decays"));
  return app;
}

test("a listed decay gives its size, its day, and whether it comes over the user", async () => {
  await openDecays();
  const row = await findRow("Starlink 103");
  expect(row.getByText("730 kg · 30 m across")).toBeOnTheScreen();
  expect(row.getByText("Tue, Jan 5")).toBeOnTheScreen();
  expect(row.getByText("± 35 hours")).toBeOnTheScreen();
  expect(await row.findByText("Passes over you")).toBeOnTheScreen();
});

test("a decay's detail shows the window and its passes, and says once that it is an estimate", async () => {
  await openApp(server, { route: "/decay/44782" });
  expect(await screen.findByText(/^Yes, \d+ times$/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Its path over the Earth")).toBeOnTheScreen();
  expect(screen.getByLabelText("Earliest: Tomorrow, 8:00 PM")).toBeOnTheScreen();
  expect(screen.getByLabelText("Latest: Wed, Jan 6, 6:00 PM")).toBeOnTheScreen();
  expect(screen.getAllByText(/estimate/i)).toHaveLength(1);
});

test("without a place, a decay's detail asks for one", async () => {
  await openApp(server, { route: "/decay/44782", permissions: { location: "blocked" } });
  expect(await screen.findByRole("button", { name: "Set location" })).toBeOnTheScreen();
});

test("a decay whose window closes while it is open becomes unconfirmed", async () => {
  const app = await openApp(server, { route: "/decay/44782" });
  await screen.findByRole("heading", { name: "In about 3 days" });
  await screen.findByText("Does it come over me?");

  await app.advance(5 * DAY_MS);

  expect(screen.getByRole("heading", { name: "Probably down" })).toBeOnTheScreen();
  expect(screen.queryByText("Does it come over me?")).toBeNull();
});

test("offline after a restart, a decay that was only listed still opens", async () => {
  const app = await openDecays();
  await app.waitUntilStored("Starlink 103");
  await app.setOnline(false);

  await app.restart("/decay/44782");

  expect(await screen.findByText("Offline. Showing a saved copy.")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "In about 3 days" })).toBeOnTheScreen();
});
