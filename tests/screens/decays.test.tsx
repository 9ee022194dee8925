import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@skyglint/astro/time";

import { pressButton } from "../support/app/globe";
import { findRow } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

async function openDecays() {
  const app = await openApp(server, { route: "/events" });
  await app.user.press(await screen.findByText("Decays"));
  return app;
}

test("a listed decay gives its day with the leeway", async () => {
  await openDecays();
  const row = await findRow("Starlink 103");
  expect(row.getByText("In about 3 days")).toBeOnTheScreen();
  expect(row.getByText("Payload · Tue, Jan 5, give or take 1 day 11 h")).toBeOnTheScreen();
});

test("a decay's detail shows the window, and calls it an estimate", async () => {
  await pressButton(await openDecays(), "Starlink 103");
  expect(await screen.findByLabelText("Earliest: Tomorrow, 8:00 PM")).toBeOnTheScreen();
  expect(screen.getByLabelText("Latest: Wed, Jan 6, 6:00 PM")).toBeOnTheScreen();
  expect(screen.getByText(/^This is an estimate/)).toBeOnTheScreen();
});

test("a decay whose window closes while it is open becomes unconfirmed", async () => {
  const app = await openApp(server, { route: "/decay/44782" });
  await screen.findByRole("heading", { name: "In about 3 days" });
  await screen.findByText(/^It laps the Earth/);

  await app.advance(5 * DAY_MS);

  expect(screen.getByRole("heading", { name: "Probably down" })).toBeOnTheScreen();
  expect(screen.queryByText(/^It laps the Earth/)).toBeNull();
});

test("offline after a restart, a decay that was only listed still opens", async () => {
  const app = await openDecays();
  await app.waitUntilStored("Starlink 103");
  await app.setOnline(false);

  await app.restart("/decay/44782");

  expect(await screen.findByText("Offline. Showing a saved copy.")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "In about 3 days" })).toBeOnTheScreen();
});
