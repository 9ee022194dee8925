// Phones hold exactly what the samples do, so none may be edited. A release with a new format adds one.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { beforeAll, describe, expect, test } from "vitest";

import { findObject } from "@/lib/catalog/catalog";
import { findObjectPass } from "@/lib/passes/passes";
import { createMemoryStorage, createStandInSecrets } from "@skyglint/dev-app/stand-ins/storage";
import { createWellKnownObjects } from "@skyglint/dev/sample/objects/well-known";
import { ISS, SO_50 } from "@skyglint/tests/support/check-ins";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";
import { createPlayer } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import FIRST from "../../../tests/screens/stored-by-0.1.0.json";
import LATEST from "../../../tests/screens/stored-by-0.2.0.json";

const SOURCE_FOLDER = join(import.meta.dirname, "../src");

/** The store that opens each key. The notifications' adapter opens its own, and is tested for that. */
const STORES = {
  "check-in-queue": "checkIns",
  collection: "collection",
  declines: "declines",
  favourites: "favourites",
  filters: "filters",
  outbox: "outbox",
  "own-elements": "ownElements",
  place: "places",
  planner: "planner",
  presets: "presets",
  radio: "radio",
  reminders: "reminders",
  session: "session",
  settings: "settings",
  "sighting-alerts": "sightingAlerts",
  "sky-options": "skyOptions",
  tuner: "tuner",
};

function fillStorage(values = {}, encode = (value, _key) => value) {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(values)) storage.set(key, encode(value, key));
  return storage;
}

function open(sample, services = {}) {
  const phone = createHeadlessApp({
    secrets: createStandInSecrets(fillStorage(sample.secrets)),
    storage: fillStorage(sample.storage, (state) => JSON.stringify(state)),
    catalogStorage: fillStorage(sample.catalogStorage, (text, key) =>
      key.startsWith("numbers") ? Uint8Array.from(Buffer.from(text, "base64")).buffer : text,
    ),
    ...services,
  });
  phone.notifications.permission.state = "granted";
  return phone;
}

async function listScheduled(phone) {
  await phone.scheduler.refresh();
  return [...phone.notifications.scheduled.values()];
}

describe.each([
  ["0.1.0", FIRST],
  ["0.2.0", LATEST],
])("what release %s stored", (_, sample) => {
  test.each(Object.keys(STORES).filter((key) => key in sample.storage))(
    "as %s opens whole",
    (key) => {
      expect(open(sample)[STORES[key]].getState()).toMatchObject(sample.storage[key]);
    },
  );
});

describe("after release 0.1.0", () => {
  test("whoever listed their favourites' passes finds them in the planner", () => {
    expect(open(FIRST).planner.getState().favouritesOnly).toBe(true);
  });

  test("whoever listed only bright passes has a town's sky, until they choose another", () => {
    const { settings, storage } = open(FIRST);
    expect(settings.getState().skyDarkness).toBe("town");

    settings.setState({ skyDarkness: "suburb" });

    expect(open(FIRST, { storage }).settings.getState().skyDarkness).toBe("suburb");
  });

  test("a preset ends the group that is on, as it does any other filter", () => {
    const { filters, presets } = open(FIRST);
    filters.change({ groups: ["starlink"] });

    filters.change(presets.getState().presets[0]);

    expect(filters.getState().groups).toEqual([]);
  });
});

describe("back online after release 0.1.0", () => {
  let server;
  beforeAll(async () => {
    // This puts the ISS where the queued check-in found it.
    const turned = { raan: 165.35, meanAnomaly: 53.04 };
    const catalog = createWellKnownObjects().map((object) =>
      object.noradId === ISS ? { ...object, elements: { ...object.elements, ...turned } } : object,
    );
    server = await startTestServer({ catalog, jobs: ["catalog"] });
    return server.stop;
  });

  async function openOnline() {
    const { api, token } = await createPlayer(server);
    const sample = { ...FIRST, secrets: { "session-token": token } };
    return { api, phone: open(sample, { apiUrl: server.url, network: { fetch } }) };
  }

  test("the queued check-in wins the points that it promised", async () => {
    const { api, phone } = await openOnline();

    await phone.checkIns.flush();

    expect((await api.get("/me")).body.points).toBe(92);
  });

  test("the queued check-in joins the collection", async () => {
    const { phone } = await openOnline();

    await phone.checkIns.flush();

    expect((await phone.collection.download()).noradIds).toEqual([ISS]);
  });

  test("the unsent favourites and preset reach the account", async () => {
    const { api, phone } = await openOnline();

    await phone.accountSync.run();

    expect((await api.get("/me/favourites")).body.favourites).toEqual([ISS, SO_50]);
    expect((await api.get("/me/presets")).body).toMatchObject(FIRST.storage.presets);
  });

  test("the reminder replaces its old notification, with the chosen lead before the rise", async () => {
    const { phone } = await openOnline();
    const { place, reminders } = FIRST.storage;
    const [reminder] = reminders.reminders;
    await phone.notifications.schedule({ id: "27607-1798999410", atMs: reminder.dueMs });

    await phone.catalog.sync();

    const pass = findObjectPass(phone.catalog.getState().catalog, reminder, place.manual.observer);
    expect(await listScheduled(phone)).toMatchObject([
      { id: "27607-1798999410", atMs: pass.riseMs - reminders.leadMs },
    ]);
  });
});

describe("after release 0.2.0, with no connection", () => {
  test("the catalog opens, and passes its check", async () => {
    const { catalog } = open(LATEST);

    await catalog.sync();

    expect(findObject(catalog.getState().catalog, ISS)).toMatchObject({
      shortName: "ISS",
      groups: ["stations"],
      elements: { inclination: 51.6329 },
    });
  });

  test("the planner has its satellites", () => {
    const { satellites } = LATEST.storage["radio-satellites"];

    expect(open(LATEST).radio.listSatellites()).toMatchObject(satellites);
  });

  test("every kind of reminder is scheduled, and so are the sighting alerts", async () => {
    const scheduled = await listScheduled(open(LATEST));

    expect(new Set(scheduled.map(({ id }) => id.split("-")[0]))).toEqual(
      new Set([String(ISS), "radio", "launch", "transit", "alert", "alerts"]),
    );
  });
});

test("the latest sample has every key that the app stores, and no other", () => {
  const keys = readdirSync(SOURCE_FOLDER, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(SOURCE_FOLDER, path), "utf8"))
    .flatMap((source) => [...source.matchAll(/createStoredState\(.*?key: "(.+?)"/gs)])
    .map(([, key]) => key);

  expect(Object.keys(LATEST.storage).sort()).toEqual(keys.sort());
});
