import "@/polyfills";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { Circle } from "react-native-svg";

import { SkyScreen } from "@/components/sky/sky-screen";
import { useSetting } from "@/hooks/use-app";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import {
  chooseTarget,
  fetchPoints,
  giveExactFix,
  holdOn,
  locate,
  lookTowards,
  openSatSpot,
  openSky,
  spot,
} from "../support/app/sky";
import { GEOSTATIONARY, HOME, ISS, SO_50 } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

const SO_50_IN_SUNLIGHT = "2027-01-02T18:02:00Z";

const readTargets = () => within(screen.getByLabelText("Targets")).getAllByRole("button");
const Remounting = () => <SkyScreen key={String(useSetting("nightMode"))} />;

/** From 0 to 1. */
function readRingFill() {
  const ring = screen.UNSAFE_getAllByType(Circle).find(({ props }) => props.testID === "hold-ring");
  return 1 - ring.props.jestAnimatedProps.value.strokeDashoffset / ring.props.strokeDasharray[0];
}

function setClockOff(minutes) {
  return ({ clock }) => clock.moveTo(clock.nowMs() + minutes * MINUTE_MS);
}

test("a guest sees what they would have scored and is asked to sign in, and nothing is kept", async () => {
  const send = jest.fn(nodeFetch);
  const app = await openSky(server, { send });
  await pressButton(app, "SatSpot");

  await spot(app, GEOSTATIONARY, { errorDeg: 2 });

  await screen.findByText("You would have scored");
  expect(screen.getByText("80 points")).toBeOnTheScreen();
  expect(send.mock.calls.map(([{ url }]) => url).join()).not.toContain("checkins");
  expect(app.services.checkIns.getState().pending).toEqual([]);
  await pressButton(app, "Sign in");
  expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
});

test("with a location entered by hand, check-ins are off and the screen says why", async () => {
  await openSky(server, {
    route: "/sky?spot=1",
    player: await server.createPlayer(),
    prepare: (services) =>
      services.places.setManual({ observer: { ...HOME, heightM: 0 }, label: "Utrecht" }),
  });

  expect(
    await screen.findByText(/^Check-ins are off because you entered your location by hand/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("Targets")).toBeNull();
});

test("with nothing visible, a guest's first target is the highest, and none is under 10°", async () => {
  await openSatSpot(server, { player: undefined });

  expect(readTargets()[0]).toHaveTextContent(/^Galileo 10269° up, north-east/);
  expect(screen.queryByText(/^\d° up,/)).toBeNull();
});

test("tapping a label makes its object the target", async () => {
  const { app } = await openSatSpot(server, { now: "2027-01-02T14:00:00Z" });
  await lookTowards(app, locate(app, GEOSTATIONARY));

  await pressButton(app, "Es'hail 2, 27 degrees up");

  expect(await screen.findByRole("heading", { name: "Es'hail 2" })).toBeOnTheScreen();
  expect(screen.getByText("Off target")).toBeOnTheScreen();
});

test("an aim that rests 7° off shows its error and never checks in", async () => {
  const { app, player } = await openSatSpot(server);

  await spot(app, GEOSTATIONARY, { errorDeg: 7, durationMs: 4000 });

  expect(screen.getByLabelText("Off target: 7.0°")).toBeOnTheScreen();
  expect(screen.getByText("Put the crosshair on the marker.")).toBeOnTheScreen();
  expect(await fetchPoints(player)).toBe(0);
});

test("closing in at 3° a second wins full points", async () => {
  const { app } = await openSatSpot(server);
  await chooseTarget(app, GEOSTATIONARY);

  for (let errorDeg = 12; errorDeg > 0; errorDeg -= 0.75) {
    await holdOn(app, GEOSTATIONARY, { errorDeg, durationMs: 250 });
  }
  await holdOn(app, GEOSTATIONARY);

  expect(await screen.findByText("100 points")).toBeOnTheScreen();
});

test("a result stays, and nothing is sent again, when the screen is remounted", async () => {
  const send = jest.fn(nodeFetch);
  const { app } = await openSatSpot(server, {
    send,
    extraRoutes: { "(tabs)/sky/index": Remounting },
  });
  await spot(app, GEOSTATIONARY);
  await screen.findByText("100 points");

  await pressButton(app, "Night mode");
  await holdOn(app, GEOSTATIONARY, { durationMs: 3000 });

  expect(screen.getByText("100 points")).toBeOnTheScreen();
  const paths = send.mock.calls.map(([{ url }]) => new URL(url).pathname);
  expect(paths.filter((path) => path === "/checkins")).toHaveLength(1);
});

test("closing a planet's facts goes back to the targets", async () => {
  const { app } = await openSatSpot(server, { permissions: { camera: "blocked" } });
  await lookTowards(app, { azimuthDeg: 84, elevationDeg: 13 });
  await pressButton(app, "Jupiter, 13 degrees up");
  await screen.findByRole("heading", { name: "Jupiter" });

  await pressButton(app, "Close");

  expect(await screen.findByLabelText("Targets")).toBeOnTheScreen();
});

test("a hold that is broken starts again", async () => {
  const { app } = await openSatSpot(server);
  await spot(app, GEOSTATIONARY, { durationMs: 1500 });

  await holdOn(app, GEOSTATIONARY, { errorDeg: 20, durationMs: 250 });
  await holdOn(app, GEOSTATIONARY, { durationMs: 1500 });

  expect(screen.getByText("Hold it there for two seconds.")).toBeOnTheScreen();
});

test("a sensor that stalls empties the ring", async () => {
  const { app } = await openSatSpot(server);
  await spot(app, GEOSTATIONARY, { durationMs: 1000 });
  await waitFor(() => expect(readRingFill()).toBeGreaterThan(0.25));

  app.phone.motion.stalled = true;
  await app.advance(1000, { stepMs: 250 });

  await waitFor(() => expect(readRingFill()).toBe(0));
});

test("a sensor that stalls is reported, and makes no check-in", async () => {
  const { app, player } = await openSatSpot(server);
  await spot(app, GEOSTATIONARY, { durationMs: 1000 });

  app.phone.motion.stalled = true;
  await app.advance(3000, { stepMs: 250 });

  expect(screen.getByText("The motion sensors have stopped answering.")).toBeOnTheScreen();
  expect(await fetchPoints(player)).toBe(0);
});

test("the result shows the bonus for a visible pass and the check-ins left today", async () => {
  const { app } = await openSatSpot(server, { now: SO_50_IN_SUNLIGHT });

  await spot(app, SO_50);

  expect(await screen.findByText("Includes 20 for a visible pass")).toBeOnTheScreen();
  expect(screen.getByLabelText("Left today: 29")).toBeOnTheScreen();
});

test("SatSpot works over the star chart", async () => {
  const { app } = await openSatSpot(server, { permissions: { camera: "blocked" } });

  await spot(app, GEOSTATIONARY, { errorDeg: 3 });

  expect(await screen.findByText("70 points")).toBeOnTheScreen();
});

test("a check-in leaves the phone with its position rounded", async () => {
  const claims = [];
  async function send(request, init) {
    if (request.method === "POST" && request.url.endsWith("/checkins"))
      claims.push(await request.clone().json());
    return nodeFetch(request, init);
  }
  const { app } = await openSatSpot(server, { send, prepare: giveExactFix });

  await spot(app, GEOSTATIONARY);

  await screen.findByText("100 points");
  expect(claims).toMatchObject([{ lat: 52, lon: 5 }]);
});

test.each([
  ["fast", 10],
  ["slow", -10],
])(
  "a clock ten minutes %s wins nothing, even on a target that never moves",
  async (way, minutes) => {
    const { app, player } = await openSatSpot(server, { prepare: setClockOff(minutes) });

    await spot(app, GEOSTATIONARY);

    expect(await screen.findByText(new RegExp(`clock is 10 minutes ${way}`))).toBeOnTheScreen();
    expect(await fetchPoints(player)).toBe(0);
  },
);

test("a refusal that arrives after the player has moved on is still shown", async () => {
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  async function send(request, init) {
    if (request.method === "POST" && request.url.endsWith("/checkins")) await gate;
    return nodeFetch(request, init);
  }
  const { app } = await openSatSpot(server, { send, prepare: setClockOff(10) });
  await spot(app, GEOSTATIONARY);
  await screen.findByText("Checking in");
  await pressButton(app, "Close");

  letThrough();

  expect(await screen.findByText(/did not count\. Your phone’s clock/)).toBeOnTheScreen();
});

test("a geostationary target is still marked done hours later", async () => {
  const { app } = await openSatSpot(server);
  await spot(app, GEOSTATIONARY);
  await screen.findByText("Checked in");

  await app.advance(3 * HOUR_MS);
  await pressButton(app, "Next target");

  expect(await screen.findByText("Checked in this pass")).toBeOnTheScreen();
});

test("an object can be won again on its next pass", async () => {
  const { app } = await openSatSpot(server, { now: "2027-01-02T00:02:00Z" });
  await spot(app, ISS);
  await screen.findByText("Checked in");

  await app.advance(97 * MINUTE_MS);
  await pressButton(app, "Next target");
  await screen.findByLabelText("Targets");
  expect(screen.queryByText("Checked in this pass")).toBeNull();
  await spot(app, ISS);

  expect(await screen.findByLabelText("Left today: 28")).toBeOnTheScreen();
});

test("closing an aim goes back to the targets", async () => {
  const { app } = await openSatSpot(server);
  await chooseTarget(app, GEOSTATIONARY);

  await pressButton(app, "Close");

  expect(await screen.findByLabelText("Targets")).toBeOnTheScreen();
});

function replaceCatalog({ services }) {
  return act(async () => services.catalog.setState(({ catalog }) => ({ catalog: { ...catalog } })));
}

async function leaveAndReturn(app) {
  await app.setActive(false);
  await app.setActive(true);
}

test.each([
  ["a new catalog", replaceCatalog],
  ["a moment in the background", leaveAndReturn],
])("a hold goes on through %s", async (_, interrupt) => {
  const { app } = await openSatSpot(server);
  await spot(app, GEOSTATIONARY, { durationMs: 1250 });

  await interrupt(app);
  await holdOn(app, GEOSTATIONARY, { durationMs: 1000 });

  expect(await screen.findByText("Checked in")).toBeOnTheScreen();
});
