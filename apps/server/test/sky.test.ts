import { expect, test } from "vitest";

import { measureGroundDistanceKm, moveOverGround } from "@skyglint/astro/geometry/ground";
import { SECOND_MS } from "@skyglint/astro/time";
import { createTrafficCache, findAircraft } from "@skyglint/core/sky";
import { formatAircraftReply } from "@skyglint/dev/feeds/aircraft-reply";
import { FEED_FAULTS, withShortTimeout } from "@skyglint/tests/support/feed-faults";
import { startOwnServer } from "@skyglint/tests/support/own-server";

const PLANE = { icao24: "4ca7b5", callsign: "RYR12", lat: 52.1, lon: 4.3, altM: 10_500 };
const UNAVAILABLE = {
  status: 503,
  body: { code: "unavailable", message: "The aircraft feed is unavailable right now." },
};

function scriptFlights(server, changes) {
  const flights = changes.map((change) => ({ ...PLANE, ...change }));
  const body = formatAircraftReply(server.clock.now().getTime(), flights);
  server.feeds.script({ path: "/aircraft", body });
}

function ask(server, lat = 52, lon = 5) {
  return server.api.get(`/aircraft?lat=${lat}&lon=${lon}`);
}

async function listCallsigns(server, lat, lon) {
  const { body } = await ask(server, lat, lon);
  return body.aircraft.map(({ callsign }) => callsign);
}

function allowRequests(requestsPerDay) {
  return (settings) => ({ ...settings, aircraft: { ...settings.aircraft, requestsPerDay } });
}

function askAs(clientAddress, { context }) {
  const observer = { latDeg: 52, lonDeg: 5 };
  return findAircraft(context, createTrafficCache(), { observer, clientAddress });
}

test("an aircraft comes with its position, course and time", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [{ headingDeg: 270, groundSpeedMS: 230, ageS: 3 }]);
  expect((await ask(server)).body).toEqual({
    aircraft: [
      { ...PLANE, headingDeg: 270, groundSpeedMS: 230, seenAt: "2027-01-02T20:59:57.000Z" },
    ],
    serverTime: "2027-01-02T21:00:00.000Z",
  });
});

test("aircraft are cut to 100 km from the user, nearest first", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [
    { callsign: "KM99", lat: 53.29, lon: 5 },
    { callsign: "KM101", lat: 51.49, lon: 5 },
    { callsign: "KM11", lat: 52.5, lon: 5 },
  ]);
  expect(await listCallsigns(server, 52.4, 5)).toEqual(["KM11", "KM99"]);
});

test("a position may have decimal commas and a true minus sign", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [{ lon: -4.3 }]);
  expect(await listCallsigns(server, "52,37", "−4,9")).toEqual(["RYR12"]);
});

test("a parked aircraft is left out and the rest are shown", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [{ callsign: "PARKED", altM: "ground" }, { callsign: "FLYING" }]);
  expect(await listCallsigns(server)).toEqual(["FLYING"]);
});

test("a cached aircraft is dropped a minute after it was heard", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [{ ageS: 55 }]);
  expect(await listCallsigns(server)).toEqual(["RYR12"]);
  server.passTime(6 * SECOND_MS);
  expect(await listCallsigns(server)).toEqual([]);
});

test("observers on either side of the date line get the same aircraft from one request", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [
    { callsign: "EAST", lat: -17, lon: 179.7 },
    { callsign: "WEST", lat: -17, lon: -179.5 },
  ]);
  expect(await listCallsigns(server, -17, 179.99)).toEqual(["EAST", "WEST"]);
  expect(await listCallsigns(server, -17, -179.99)).toEqual(["EAST", "WEST"]);
  expect(server.feeds.requests).toHaveLength(1);
});

test("an aircraft just across the pole is in range", async () => {
  const server = await startOwnServer();
  scriptFlights(server, [{ lat: 89.7, lon: -160 }]);
  expect(await listCallsigns(server, 89.8, 20)).toEqual(["RYR12"]);
});

test("neighbours share one request, which names only their cell", async () => {
  const server = await startOwnServer();
  await Promise.all([ask(server, 52.37, 4.89), ask(server, 51.92, 5.12), ask(server, 52.09, 5.4)]);
  expect(server.feeds.requests).toEqual(["/aircraft/52/5/97"]);
});

test("a cell is asked for again after 30 seconds", async () => {
  const server = await startOwnServer();
  const requestCounts = [];
  for (const seconds of [0, 29, 1]) {
    server.passTime(seconds * SECOND_MS);
    await ask(server);
    requestCounts.push(server.feeds.requests.length);
  }
  expect(requestCounts).toEqual([1, 1, 2]);
});

test("an empty sky is not a failure", async () => {
  const server = await startOwnServer();
  scriptFlights(server, []);
  expect(await ask(server)).toMatchObject({ status: 200, body: { aircraft: [] } });
});

test.each([...FEED_FAULTS, ["is throttled", { status: 429, body: "Slow down" }]])(
  "a feed that %s is said to be unavailable",
  async (_, fault) => {
    const server = await startOwnServer({ changeFeeds: withShortTimeout });
    server.feeds.script({ path: "/aircraft", ...fault });
    expect(await ask(server)).toMatchObject(UNAVAILABLE);
  },
);

test("a failure logs nothing about where the user is", async () => {
  const server = await startOwnServer();
  server.feeds.script({ path: "/aircraft", status: 500 });
  await ask(server, -33.87, 151.21);
  expect(server.logLines.join("")).toContain("The aircraft feed is unavailable");
  expect(server.logLines.join("")).not.toMatch(/33\.87|-34\/151/);
});

test("every instance waits out a Retry-After, and no longer", async () => {
  const first = await startOwnServer();
  const second = await startOwnServer({ databaseUrl: first.databaseUrl });
  first.feeds.script({ path: "/aircraft", status: 429, headers: { "Retry-After": "600" } });
  await ask(first);

  second.passTime(599 * SECOND_MS);
  expect(await ask(second, 40, -74)).toMatchObject(UNAVAILABLE);
  second.passTime(SECOND_MS);
  await ask(second);
  expect(second.feeds.requests).toEqual(["/aircraft/52/5/97"]);
});

test("instances share the daily quota", async () => {
  const changeFeeds = allowRequests(2);
  const first = await startOwnServer({ changeFeeds });
  const second = await startOwnServer({ changeFeeds, databaseUrl: first.databaseUrl });
  await askAs("ada", first);
  await askAs("bea", second);
  expect(await ask(second, 30, 30)).toMatchObject(UNAVAILABLE);
  expect(second.feeds.requests).toEqual(["/aircraft/52/5/97"]);
});

test("one client can use up only a fifth of the daily quota", async () => {
  const server = await startOwnServer({ changeFeeds: allowRequests(10) });
  scriptFlights(server, [{}]);
  const replies = await Promise.all(Array.from({ length: 12 }, (_, lat) => ask(server, lat)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(10);
  expect(await askAs("ada", server)).toMatchObject([PLANE]);
});

test("a network's share of 50 requests a day lasts a phone five minutes", async () => {
  const server = await startOwnServer({ changeFeeds: allowRequests(50) });
  let watchedS = 0;
  while ((await ask(server)).status === 200) {
    server.passTime(15 * SECOND_MS);
    watchedS += 15;
  }
  expect(watchedS).toBe(300);
});

test("an answer from the cache is not taken from the client's share", async () => {
  const server = await startOwnServer({ changeFeeds: allowRequests(5) });
  await ask(server);
  expect((await ask(server)).status).toBe(200);
});

test("a client gets 60 answers a minute", async () => {
  const server = await startOwnServer();
  const replies = await Promise.all(Array.from({ length: 61 }, () => ask(server)));
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429 }]);
});

test.each([
  [91, 5],
  [52, 181],
  ["", 5],
  ["NaN", 5],
  [52, "Infinity"],
])("latitude %j with longitude %j is refused", async (lat, lon) => {
  const server = await startOwnServer();
  expect(await ask(server, lat, lon)).toMatchObject({
    status: 400,
    body: { code: "invalid_request" },
  });
});

test.each([
  [52, 5],
  [0.49, 0.49],
  [-17, 180],
  [90, 0],
])("a sample aircraft near %d, %d flies the course that it reports", async (lat, lon) => {
  const server = await startOwnServer();
  const [before] = (await ask(server, lat, lon)).body.aircraft;
  server.passTime(30 * SECOND_MS);
  const { aircraft } = (await ask(server, lat, lon)).body;
  const after = aircraft.find(({ icao24 }) => icao24 === before.icao24);

  const start = { latDeg: before.lat, lonDeg: before.lon };
  const reckoned = moveOverGround(start, before.headingDeg, (before.groundSpeedMS * 30) / 1000);
  expect(measureGroundDistanceKm(reckoned, { latDeg: after.lat, lonDeg: after.lon })).toBeLessThan(
    0.01,
  );
});
