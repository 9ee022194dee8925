import { afterAll, expect, test, vi } from "vitest";

import { findObject } from "@/lib/catalog/catalog";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { formatElements, formatSatcat } from "@skyglint/dev/feeds/celestrak-csv";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { startTestServer } from "@skyglint/tests/support/server";

import { createReleasedStorage, ISS_ELEMENTS, NOW_MS } from "./builders";

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

function createPhone({ url }, send = fetch, catalogStorage = createMemoryStorage()) {
  return createHeadlessApp({ apiUrl: url, network: { fetch: send }, catalogStorage });
}

async function sync(phone) {
  await phone.catalog.sync();
  return phone.catalog.getState();
}

/** Vanguard 1 comes down, and a new object takes its orbit. */
async function importChanges({ catalog, clock, feeds, runJob }) {
  const vanguard = catalog.find(({ noradId }) => noradId === 5);
  const objects = [
    ...catalog.filter((object) => object !== vanguard),
    { ...vanguard, decayDate: "2027-01-02" },
    { ...vanguard, noradId: 900_000, name: "NEWCOMER" },
  ];
  feeds.script({ path: "/celestrak/pub", body: formatSatcat(objects) });
  feeds.script({ path: "/celestrak/NORAD", body: formatElements(objects.slice(-1)) });
  clock.holdAt(new Date(NOW_MS + 1000));
  await runJob("catalog");
}

test("a second sync asks only for changes, and keeps the catalog that it has", async () => {
  const send = vi.fn(fetch);
  const phone = createPhone(server, send);
  const first = await sync(phone);
  phone.clock.moveTo(NOW_MS + 1000);

  const second = await sync(phone);

  expect(send.mock.calls[2][0].url).toContain("/catalog?since=");
  expect(send.mock.settledResults[3].value.status).toBe(304);
  expect(second.catalog).toBe(first.catalog);
  expect(second.marks.syncedAtMs).toBe(NOW_MS + 1000);
});

test("a 200 with the known ETag, as iOS gives for a 304, counts as unchanged", async () => {
  const phone = createPhone(server, (request) => fetch(request.url));
  const { catalog } = await sync(phone);

  const second = await sync(phone);

  expect([second.catalog === catalog, second.failure]).toEqual([true, null]);
});

test("a sync after an import gains the new objects and loses the decayed", async () => {
  const own = await startOwnServer({ jobs: ["catalog"] });
  const phone = createPhone(own);
  await sync(phone);
  await importChanges(own);

  const { catalog } = await sync(phone);

  expect([5, 25_544, 900_000].map((id) => findObject(catalog, id)?.name)).toEqual([
    undefined,
    "ISS (ZARYA)",
    "NEWCOMER",
  ]);
});

test("an object imported between a sync's two requests has its orbit after the next", async () => {
  const own = await startOwnServer({ jobs: ["catalog"] });
  const send = vi
    .fn(fetch)
    .mockImplementationOnce((request) => fetch(request).finally(() => importChanges(own)));
  const phone = createPhone(own, send);
  await sync(phone);

  const { catalog } = await sync(phone);

  expect(findObject(catalog, 900_000).elements.inclination).toBeCloseTo(34.3, 0);
});

test("syncs that overlap download once", async () => {
  const send = vi.fn(fetch);
  const phone = createPhone(server, send);

  await Promise.all([sync(phone), sync(phone)]);

  expect(send).toHaveBeenCalledTimes(2);
});

test("a phone too full for the cache still gets the catalog", async () => {
  const phone = createPhone(server);
  vi.spyOn(phone.catalogStorage, "set").mockImplementation(() => {
    throw new Error("No space left");
  });

  const { catalog } = await sync(phone);

  expect(findObject(catalog, 25_544).name).toBe("ISS (ZARYA)");
});

test.each([
  ["/catalog", 0],
  ["/catalog", 5000],
  ["/elements", 0],
  ["/elements", 5000],
])("%s cut to %d characters, as Android gives it, is a lost connection", async (path, length) => {
  const phone = createPhone(server, async (request) => {
    const body = await (await fetch(request)).text();
    return new Response(request.url.endsWith(path) ? body.slice(0, length) : body);
  });

  const { failure } = await sync(phone);

  expect(failure).toMatch(/Check your connection/);
  expect(phone.crashReporter.report).not.toHaveBeenCalled();
});

test("a whole reply of the wrong shape is reported as a bug", async () => {
  const phone = createPhone(server, async () => Response.json({ objects: 3 }));

  await sync(phone);

  expect(phone.crashReporter.report).toHaveBeenCalledOnce();
});

test("a name that was damaged in the cache is downloaded again", async () => {
  const phone = createPhone(server);
  await sync(phone);
  const { catalogStorage } = phone;
  catalogStorage.set("text.a", catalogStorage.getString("text.a").replace("ZARYA", "ZAYRA"));

  const { catalog } = await sync(createPhone(server, fetch, catalogStorage));

  expect(findObject(catalog, 25_544).name).toBe("ISS (ZARYA)");
});

test("a catalog that version 0.1.0 cached is replaced whole, though it is up to date", async () => {
  const fresh = await sync(createPhone(server));
  const storage = createReleasedStorage(fresh.marks);

  await sync(createPhone(server, fetch, storage));

  expect(createPhone(server, fetch, storage).catalog.getState().catalog).toEqual(fresh.catalog);
});

test("a catalog that version 0.1.0 cached opens offline", async () => {
  const phone = createPhone(
    server,
    () => Promise.reject(new Error("fetch failed: offline")),
    createReleasedStorage(),
  );

  const { catalog } = await sync(phone);

  expect(findObject(catalog, 25_544)).toMatchObject({
    displayName: "ISS (ZARYA)",
    intlDesignator: "2020-001A",
    owner: "US",
    elements: ISS_ELEMENTS,
  });
});
