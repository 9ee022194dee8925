import { expect, test } from "vitest";

import { replacePredictions } from "@skyglint/db/queries/events/decays";

import { ISS, SO_50 } from "../support/catalog";
import { hoursOn, startWithPlayer } from "../support/notifications";

const ALL_DECAYS = { kind: "decay", favouritesOnly: false, enabled: true };
const SO_50_ALERTS = { ...ALL_DECAYS, noradId: SO_50.noradId };
const COMING_DOWN = { title: "Coming down: SO-50" };
const CHANGED = { title: "New re-entry estimate: SO-50" };

/** At the hour `at`, SO-50's re-entry is estimated for the hour `due`. Gives what is then pushed. */
async function estimate(server, { at, due, windowHours = 40 }) {
  const prediction = {
    noradId: SO_50.noradId,
    predictedAt: hoursOn(due),
    windowHours,
    perigeeKm: 200,
  };
  await replacePredictions(server.context.db, [prediction], hoursOn(at));
  return server.announce(at);
}

async function startWithEstimate(due) {
  const server = await startWithPlayer({ favourites: [SO_50] });
  await estimate(server, { at: 0, due });
  return server;
}

test("a favourite's re-entry within a week is pushed as an estimate with its window", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  expect(await estimate(server, { at: 0, due: 100 })).toEqual([
    {
      ...COMING_DOWN,
      body: "It is estimated to re-enter the atmosphere on 7 January at 01:00 UTC, give or take 40 hours.",
      url: "/decay/27607",
    },
  ]);
});

test("a rough estimate names only the day", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  const [{ body }] = await estimate(server, { at: 0, due: 160, windowHours: 61 });
  expect(body).toContain("on 9 January, give or take 3 days.");
});

test.each([
  ["has another favourite", 0, { favourites: [ISS] }],
  ["subscribed to the object", 1, { subscriptions: [SO_50_ALERTS] }],
  ["chose all decays", 1, { subscriptions: [ALL_DECAYS] }],
  [
    "chose all decays and has the favourite",
    1,
    { favourites: [SO_50], subscriptions: [ALL_DECAYS] },
  ],
  [
    "chose all decays and muted the object",
    0,
    { subscriptions: [ALL_DECAYS, { ...SO_50_ALERTS, enabled: false }] },
  ],
  [
    "turned all decays off and has the favourite",
    1,
    { favourites: [SO_50], subscriptions: [{ ...ALL_DECAYS, enabled: false }] },
  ],
  [
    "turned decays off without saying which",
    0,
    { favourites: [SO_50], subscriptions: [ALL_DECAYS, { kind: "decay", enabled: false }] },
  ],
  [
    "turned favourites' decays off",
    0,
    {
      favourites: [SO_50],
      subscriptions: [{ kind: "decay", favouritesOnly: true, enabled: false }],
    },
  ],
])("a player who %s gets %i", async (_, count, choices) => {
  expect(await estimate(await startWithPlayer(choices), { at: 0, due: 100 })).toHaveLength(count);
});

test("a distant estimate is announced once it falls within seven days", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  expect(await estimate(server, { at: 0, due: 169 })).toEqual([]);
  expect(await server.announce(1)).toMatchObject([COMING_DOWN]);
});

test("an estimate that stays is announced once", async () => {
  const server = await startWithEstimate(100);
  expect(await server.announce(30)).toEqual([]);
});

test.each([
  [6, []],
  [6.1, [CHANGED]],
  [-6.1, [CHANGED]],
])("a move counts as a change only past six hours: %d", async (move, pushes) => {
  const server = await startWithEstimate(100);
  expect(await estimate(server, { at: 8, due: 100 + move })).toMatchObject(pushes);
});

test("a change to a distant estimate is announced too", async () => {
  const server = await startWithEstimate(400);
  expect(await estimate(server, { at: 8, due: 380 })).toMatchObject([CHANGED]);
});

test("small moves add up from the last notice", async () => {
  const server = await startWithEstimate(100);
  await estimate(server, { at: 8, due: 104 });
  expect(await estimate(server, { at: 16, due: 108 })).toMatchObject([CHANGED]);
});

test("a second change waits until a day after the first", async () => {
  const server = await startWithEstimate(100);
  await estimate(server, { at: 8, due: 110 });
  expect(await estimate(server, { at: 31, due: 100 })).toEqual([]);
  expect(await server.announce(32)).toMatchObject([CHANGED]);
});

test.each([
  [39, 1],
  [41, 0],
])(
  "a new favourite %i hours past its estimate, with a window of 40, gets %i",
  async (late, count) => {
    const server = await startWithPlayer();
    await estimate(server, { at: 0, due: 10, windowHours: 40 });

    await server.player.api.put(`/me/favourites/${SO_50.noradId}`);

    expect(await server.announce(10 + late)).toHaveLength(count);
  },
);

test("a first estimate that is already past is announced while its window is open", async () => {
  const server = await startWithPlayer({ favourites: [SO_50] });
  expect(await estimate(server, { at: 0, due: -1 })).toMatchObject([COMING_DOWN]);
});

test("a narrower window is no change of estimate", async () => {
  const server = await startWithEstimate(100);
  expect(await estimate(server, { at: 50, due: 100, windowHours: 20 })).toEqual([]);
});
