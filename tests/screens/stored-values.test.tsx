import { screen, waitFor } from "@testing-library/react-native";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import stored from "./stored-by-0.1.0.json";

// Phones hold exactly this, so it must never be edited. A release with a new format adds a file.

const server = serverForFile();

async function restore({ storage, secrets }) {
  for (const [key, state] of Object.entries(stored.storage))
    storage.set(key, JSON.stringify(state));
  for (const [key, secret] of Object.entries(stored.secrets)) await secrets.set(key, secret);
}

/** Offline, so that nothing but the phone's storage can be the source. */
async function openUpgraded(route = "/profile") {
  const send = jest.fn(() => Promise.reject(new Error("fetch failed: offline")));
  const app = await openApp(server, { route: "/about", send });
  app.close();
  await restore(app.phone);
  await app.restart(route);
  return { ...app, send };
}

test("nothing that release 0.1.0 stored is unreadable", async () => {
  const { phone } = await openUpgraded();

  expect(phone.crashReporter.report).not.toHaveBeenCalled();
});

test("its player is still signed in", async () => {
  await openUpgraded();

  expect(await screen.findByRole("heading", { name: "ada" })).toBeOnTheScreen();
});

test("its token is sent with requests", async () => {
  const { send } = await openUpgraded();

  await waitFor(() =>
    expect(send.mock.lastCall[0].headers.get("Authorization")).toBe("Bearer adas-token"),
  );
});

test.each([
  ["queued check-in", /92 points pending/],
  ["notice of a lost check-in", /HST did not count/],
  ["unsent change", /will sync/],
  ["notice of a refused change", /was not saved/],
])("its %s shows on Profile", async (_, text) => {
  await openUpgraded();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("its reminder is listed, and is not called paused for want of a catalog", async () => {
  await openUpgraded("/reminders");

  expect(await screen.findByText("SAUDISAT 1C (SO-50)")).toBeOnTheScreen();
  expect(screen.queryByText(/Paused/)).toBeNull();
});
