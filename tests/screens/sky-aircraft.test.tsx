import { act, screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@skyglint/astro/time";

import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import {
  expectNamedAtCrosshair,
  flipOption,
  giveExactFix,
  openSky,
  pointAt,
  scriptFlights,
} from "../support/app/sky";
import { EASTBOUND, LEAVING } from "../support/flights";

const server = serverForFile({ jobs: ["catalog"] });

// The server remembers the feed's last answer for a while, so each test has an hour of its own.
let hours = 0;
beforeEach(async () => {
  await server.setClock(server.nowMs + ++hours * HOUR_MS);
  await server.resetFeeds();
});

async function openFacingNorth(options) {
  const app = await openSky(server, options);
  await pointAt(app, { azimuthDeg: 0, elevationDeg: 11.1 });
  return app;
}

async function watchPlane(flight, options) {
  await scriptFlights(server, [flight]);
  const app = await openFacingNorth(options);
  await flipOption(app, "Aircraft");
  await screen.findByText("RYR12");
  return app;
}

/** Lets the first request for aircraft through, and leaves the rest unanswered. */
function answerOnce() {
  const queries = [];
  function send(request, init) {
    const { pathname, search } = new URL(request.url);
    if (pathname === "/aircraft" && queries.push(search) > 1) return new Promise(() => {});
    return nodeFetch(request, init);
  }
  return { send, queries };
}

test("a plane flies on between reports", async () => {
  const app = await watchPlane(EASTBOUND, answerOnce());

  await app.advance(40_000);
  await pointAt(app, { azimuthDeg: 11.3, elevationDeg: 10.85 });

  await expectNamedAtCrosshair("RYR12");
});

test.each([
  ["right", 0],
  ["70 s fast", 70_000],
  ["70 s slow", -70_000],
])(
  "with the phone's clock %s, a plane shows for a minute after it was last seen",
  async (_, offsetMs) => {
    const prepare = ({ clock }) => clock.moveTo(clock.nowMs() + offsetMs);
    const app = await watchPlane(EASTBOUND, { ...answerOnce(), prepare });
    await expectNamedAtCrosshair("RYR12");

    await app.advance(59_000);
    expect(screen.getByText("RYR12")).toBeOnTheScreen();

    await app.advance(2000);
    expect(screen.queryByText("RYR12")).toBeNull();
  },
);

test("a plane goes when it flies beyond 100 km", async () => {
  const app = await watchPlane(LEAVING);

  await app.advance(10_000);

  expect(screen.queryByText("RYR12")).toBeNull();
});

test("tapping a plane's label gives facts about it", async () => {
  const app = await watchPlane(EASTBOUND);

  await pressButton(app, "RYR12, 11 degrees up");

  expect(screen.getByText("An aircraft, 51 km away, flying east.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Altitude: 10,000 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("Speed: 900 km/h")).toBeOnTheScreen();
});

test("a plane's facts go when it does", async () => {
  const app = await watchPlane(LEAVING);
  await pressButton(app, /^RYR12/);

  await app.advance(10_000);

  expect(screen.getByText(/^It has flown out of range/)).toBeOnTheScreen();
});

test("a throttled feed empties the layer, which says why", async () => {
  const app = await watchPlane(EASTBOUND);
  await server.resetFeeds();
  await server.scriptFeed({ path: "/aircraft", status: 429 });

  await app.advance(35_000);

  expect(await screen.findByText("The aircraft feed is unavailable right now.")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("RYR12")).toBeNull());
});

test("offline, the layer says that it needs a connection", async () => {
  const app = await openFacingNorth();
  await app.setOnline(false);

  await flipOption(app, "Aircraft");

  expect(await screen.findByText("Aircraft need a connection.")).toBeOnTheScreen();
});

test("turning the layer off takes the planes away", async () => {
  const app = await watchPlane(EASTBOUND);

  await flipOption(app, "Aircraft");

  expect(screen.queryByText("RYR12")).toBeNull();
});

test("the server is asked about a rounded position, and only while Sky is in front", async () => {
  const { send, queries } = answerOnce();
  const app = await watchPlane(EASTBOUND, { send, prepare: giveExactFix });

  await app.setActive(false);
  await app.advance(60_000);

  expect(queries).toEqual(["?lat=52&lon=5"]);
});

test("a light can be named as a plane while the layer is off", async () => {
  await scriptFlights(server, [EASTBOUND]);
  const app = await openFacingNorth();

  await pressButton(app, "What’s that light?");

  expect(await screen.findByText("An aircraft, 51 km away")).toBeOnTheScreen();
});

test("offline, the answer about a light says that aircraft were not checked", async () => {
  const app = await openFacingNorth();
  await app.setOnline(false);

  await pressButton(app, "What’s that light?");

  expect(await screen.findByText(/^Aircraft could not be checked/)).toBeOnTheScreen();
});

test("aircraft show only while the view is live", async () => {
  const app = await watchPlane(EASTBOUND);

  await act(async () => app.services.viewTime.setSpeed(0));
  expect(screen.queryByText("RYR12")).toBeNull();

  await act(async () => app.services.viewTime.goLive());
  expect(await screen.findByText("RYR12")).toBeOnTheScreen();
});
