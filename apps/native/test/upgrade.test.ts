import { expect, test } from "vitest";

import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import stored from "../../../tests/screens/stored-by-0.1.0.json";

function openUpgraded() {
  const storage = createMemoryStorage();
  for (const [key, state] of Object.entries(stored.storage))
    storage.set(key, JSON.stringify(state));
  return createHeadlessApp({ storage });
}

test.each([
  ["favourites", "favourites"],
  ["filters", "filters"],
  ["place", "places"],
  ["presets", "presets"],
  ["reminders", "reminders"],
  ["settings", "settings"],
  ["sky-options", "skyOptions"],
])("what release 0.1.0 stored as %s opens whole", (key, store) => {
  expect(openUpgraded()[store].getState()).toMatchObject(stored.storage[key]);
});

test("the transmitter chosen in release 0.1.0 is still chosen", () => {
  expect(openUpgraded().radio.find(27607).chosenId).toBe("so50-fm");
});

test("whoever listed their favourites' passes in release 0.1.0 finds them in the planner", () => {
  expect(openUpgraded().planner.getState().favouritesOnly).toBe(true);
});

test("a preset of release 0.1.0 ends the group that is on, as it does any other filter", () => {
  const { filters, presets } = openUpgraded();
  filters.change({ groups: ["starlink"] });

  filters.change(presets.getState().presets[0]);

  expect(filters.getState().groups).toEqual([]);
});
