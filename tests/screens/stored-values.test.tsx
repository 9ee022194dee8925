import { screen } from "@testing-library/react-native";

import { filtersStore } from "@/lib/catalog/filters";
import { remindersStore } from "@/lib/passes/reminders";
import { tonightViewStore } from "@/lib/passes/tonight";
import { findSavedRadio } from "@/lib/radio/transmitters";
import { settingsStore } from "@/lib/settings";
import { skyOptionsStore } from "@/lib/sky/options";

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

test("everything that release 0.1.0 stored opens whole", async () => {
  const send = jest.fn(() => Promise.reject(new Error("fetch failed: offline")));
  const app = await openApp(server, { send, prepare: restore });

  await app.restart("/profile");

  expect(await screen.findByRole("heading", { name: "ada" })).toBeOnTheScreen();
  for (const text of [/92 points pending/, /HST did not count/, /will sync/, /was not saved/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  for (const [name, value] of [
    ["Favourites", /2$/],
    ["Filter presets", /1$/],
    ["Location", /Utrecht$/],
  ]) {
    expect(screen.getByRole("button", { name })).toHaveTextContent(value);
  }
  expect(screen.getByRole("switch", { name: "Night mode" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Show times in UTC" })).toBeChecked();
  await app.go("/reminders");
  expect(await screen.findByText("SAUDISAT 1C (SO-50)")).toBeOnTheScreen();
  for (const [key, store] of [
    ["filters", filtersStore],
    ["reminders", remindersStore],
    ["settings", settingsStore],
    ["sky-options", skyOptionsStore],
    ["tonight-view", tonightViewStore],
  ]) {
    expect(store(app.services).getState()).toMatchObject(stored.storage[key]);
  }
  expect(findSavedRadio(app.services, 27607).chosenId).toBe("so50-fm");
  expect(send.mock.lastCall[0].headers.get("Authorization")).toBe("Bearer adas-token");
  expect(app.phone.crashReporter.report).not.toHaveBeenCalled();
});
