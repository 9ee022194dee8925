import { expect, test, vi } from "vitest";

import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { FEED_FAULTS, withShortTimeout } from "@skyglint/tests/support/feed-faults";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { PATIENTLY } from "@skyglint/tests/support/patience";

const ISS = 25544;

async function startDescribingServer(changeFeeds) {
  const server = await startOwnServer({ jobs: ["catalog", "descriptions"], changeFeeds });
  server.feeds.reset();
  return server;
}

/** Asks again while the description is on its way, as the app does. */
function view(server, noradId) {
  return vi.waitUntil(async () => {
    const { body } = await server.api.get(`/objects/${noradId}`);
    return !body.descriptionPending && body;
  }, PATIENTLY);
}

test("an object's detail has its description, credited image and model", async () => {
  const server = await startDescribingServer();
  expect(await view(server, ISS)).toMatchObject({
    description: expect.stringMatching(/^The International Space Station is a laboratory/),
    articleUrl: "https://en.wikipedia.org/wiki/International_Space_Station",
    imageUrl: expect.stringMatching(/^data:image\/jpeg/),
    imageCredit: "Skyglint sample drawing",
    imageLicence: "CC0",
    imagePageUrl: "https://commons.wikimedia.org/",
    modelUrl: "/models/iss.glb",
  });
});

test("an object with no article costs Wikimedia nothing", async () => {
  const server = await startDescribingServer();
  expect(await view(server, 44909)).toMatchObject({ description: null, imageUrl: null });
  expect(server.feeds.requests).toEqual([]);
});

test("views at once and later share one fetch of the text and one of the image", async () => {
  const server = await startDescribingServer();
  await Promise.all([view(server, ISS), view(server, ISS)]);
  await view(server, ISS);
  expect(server.feeds.requests).toHaveLength(2);
});

test("the weekly job keeps what was fetched for an unchanged item", async () => {
  const server = await startDescribingServer();
  const before = await view(server, ISS);
  await server.runJob("descriptions");
  server.feeds.script({ path: "/wikimedia", status: 500 });
  expect(await view(server, ISS)).toEqual(before);
});

test("an item that names another article gets that description", async () => {
  const server = await startDescribingServer();
  await view(server, ISS);
  const item = {
    scn: { value: "25544" },
    article: { value: "https://en.wikipedia.org/wiki/Envisat" },
  };
  server.feeds.script({
    path: "/wikimedia/wikidata",
    body: JSON.stringify({ results: { bindings: [item] } }),
  });
  await server.runJob("descriptions");
  expect(await view(server, ISS)).toMatchObject({
    description: expect.stringMatching(/^Envisat/),
    imageUrl: null,
  });
});

test("the detail does not wait for a provider that hangs, and says that more is coming", async () => {
  const server = await startDescribingServer();
  server.feeds.script({ path: "/wikimedia", hang: true });
  expect(await server.api.get(`/objects/${ISS}`)).toMatchObject({
    status: 200,
    body: { description: null, descriptionPending: true, modelUrl: "/models/iss.glb" },
  });
});

test("Wikimedia gets at most three requests at once", async () => {
  const server = await startDescribingServer();
  server.feeds.script({ path: "/wikimedia", hang: true });
  await Promise.all(
    [ISS, 48274, 20580, 43017, 27607].map((id) => server.api.get(`/objects/${id}`)),
  );
  await expect.poll(() => server.feeds.requests, PATIENTLY).toHaveLength(3);
});

test("a failed summary does not cost the image", async () => {
  const server = await startDescribingServer();
  server.feeds.script({ path: "/wikimedia/wikipedia", status: 500 });
  expect(await view(server, ISS)).toMatchObject({ description: null, imageLicence: "CC0" });
});

test("a failed fetch is tried again after five minutes, and not before", async () => {
  const server = await startDescribingServer();
  server.feeds.script({ path: "/wikimedia", status: 500 });
  await view(server, ISS);
  server.feeds.reset();
  expect(await view(server, ISS)).toMatchObject({ imageLicence: null });
  server.passTime(5 * MINUTE_MS);
  await expect.poll(() => view(server, ISS), PATIENTLY).toMatchObject({ imageLicence: "CC0" });
});

test("a Retry-After holds for every object", async () => {
  const server = await startDescribingServer();
  server.feeds.script({ path: "/wikimedia", status: 429, headers: { "Retry-After": "120" } });
  await view(server, ISS);
  await view(server, 20580);
  expect(server.feeds.requests).toHaveLength(1);
});

test.each(FEED_FAULTS)("an old description outlasts a provider that %s", async (_, fault) => {
  const server = await startDescribingServer(withShortTimeout);
  const before = await view(server, ISS);
  server.feeds.script({ path: "/wikimedia", ...fault });
  server.passTime(8 * DAY_MS);
  await view(server, ISS);
  await expect
    .poll(() => server.logLines.filter((line) => line.includes("was not fetched")), PATIENTLY)
    .toHaveLength(2);
  expect(await view(server, ISS)).toEqual(before);
});

test.each([
  ...FEED_FAULTS,
  ["sends no items", { body: '{"results":{"bindings":[]}}' }],
  ["names no articles", { body: '{"results":{"bindings":[{"scn":{"value":"5"}}]}}' }],
])("the list of articles outlasts a Wikidata that %s", async (_, fault) => {
  const server = await startDescribingServer(withShortTimeout);
  server.feeds.script({ path: "/wikimedia/wikidata", ...fault });
  expect(await server.runJob("descriptions")).toBe("failed");
  expect(await view(server, 20580)).toMatchObject({
    otherNames: ["Hubble Space Telescope"],
    description: expect.stringMatching(/^Hubble has watched/),
  });
});
