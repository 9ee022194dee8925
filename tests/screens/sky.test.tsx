import "@/polyfills";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";

import { SkyScreen } from "@/components/sky/sky-screen";
import { MINUTE_MS } from "@skyglint/astro/time";

import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import {
  CROSSHAIR,
  expectUnderCrosshair,
  flipOption,
  locate,
  lookTowards,
  openSky,
  pointAt,
  readPlace,
} from "../support/app/sky";
import { GEOSTATIONARY, ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

/** The ISS is 40° up in the west-south-west. */
const ISS_PASS = "2027-01-02T00:01:46Z";
/** It is as high in the east, where no star's label takes the place of its own. */
const ISS_CLEAR_OF_STARS = "2027-01-02T00:03:38Z";
const ISS_LABEL = /^ISS, 4\d degrees up$/;
const CREW_DRAGON = 100882;
const GOES_18 = 51850;

async function openOnIss(options) {
  const app = await openSky(server, { now: ISS_CLEAR_OF_STARS, ...options });
  await lookTowards(app, locate(app, ISS));
  await screen.findByRole("button", { name: ISS_LABEL });
  await pointAt(app, locate(app, ISS));
  return app;
}

function readActivity({ phone }) {
  return {
    cameras: screen.queryAllByTestId("camera", { includeHiddenElements: true }).length,
    sensors: phone.motion.subscriberCount,
    wakeLocks: phone.system.wakeLocks,
  };
}

// Es'hail 2 is 27.4° up at 154.1°, which a compass there reads as 151.3°.
test.each([
  ["ios", { alpha: -1.0694, beta: 1.0926, gamma: Math.PI }],
  ["android", { alpha: 0.5014, beta: 1.0926, gamma: -Math.PI }],
])("a raw reading on %s puts the right object under the crosshair", async (platform, angles) => {
  function subscribe(onReading) {
    onReading({ ...angles, screenRotationDeg: 0, timestampS: 1 });
    return () => {};
  }

  await openApp(server, {
    route: "/sky",
    now: "2027-01-02T12:00:00Z",
    prepare: ({ motion }) => Object.assign(motion, { platform, subscribe }),
  });

  await expectUnderCrosshair(GEOSTATIONARY);
  expect(screen.getByRole("button", { name: "Es'hail 2, 27 degrees up" })).toBeOnTheScreen();
});

test("moving the phone moves the labels and renders nothing", async () => {
  const onRender = jest.fn();
  const Profiled = () => (
    <Profiler id="sky" onRender={onRender}>
      <SkyScreen />
    </Profiler>
  );
  const app = await openOnIss({
    extraRoutes: { "(tabs)/sky/index": Profiled },
    permissions: { camera: "blocked" },
  });
  await expectUnderCrosshair(ISS);
  const { azimuthDeg, elevationDeg } = locate(app, ISS);
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  for (let step = 1; step <= 100; step++)
    await pointAt(app, { azimuthDeg, elevationDeg: elevationDeg + step / 10 });

  await waitFor(() => expect(readPlace(`mark-${ISS}`).y - CROSSHAIR.y).toBeCloseTo(174.4, 0));
  expect(onRender).toHaveBeenCalledTimes(0);
});

test("tapping a label opens the object's sheet", async () => {
  const app = await openOnIss();

  await pressButton(app, ISS_LABEL);

  expect(
    await screen.findByRole("heading", { name: "International Space Station" }),
  ).toBeOnTheScreen();
});

test("a sheet opened in the Sky and closed on the Globe gives the Sky its buttons back", async () => {
  const app = await openOnIss();
  await pressButton(app, ISS_LABEL);
  await app.go("/");

  await pressButton(app, "Close");
  await app.go("/sky");

  expect(await screen.findByRole("button", { name: "SatSpot" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "What’s that light?" })).toBeOnTheScreen();
});

test("an object that the Globe's filters leave out loses its label", async () => {
  const app = await openOnIss();

  await act(async () => app.services.filters.change({ types: ["debris"] }));

  await waitFor(() => expect(screen.queryByText("ISS")).toBeNull());
  expect(screen.getByRole("button", { name: "Filters are on" })).toBeOnTheScreen();
});

test("an arrow leads up to a favourite that is above the screen", async () => {
  const app = await openSky(server, {
    now: ISS_PASS,
    prepare: (services) => services.favourites.add(ISS),
  });

  await pointAt(app, { azimuthDeg: locate(app, ISS).azimuthDeg, elevationDeg: -20 });

  await waitFor(() =>
    expect(readPlace(`arrow-${ISS}`)).toMatchObject({
      x: expect.closeTo(CROSSHAIR.x, 0),
      turnDeg: expect.closeTo(0, 0),
    }),
  );
});

test("finding a docked craft leads to its station", async () => {
  await openSky(server, { route: `/sky?find=${CREW_DRAGON}`, now: ISS_PASS });

  expect(await screen.findByText(/^40° up in the south-west\. Sets in 6 min/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: ISS_LABEL })).toBeOnTheScreen();
  expect(screen.queryByText(/Dragon/)).toBeNull();
});

test("finding an object that is below the horizon says when and where it rises", async () => {
  await openSky(server, { route: `/sky?find=${ISS}` });

  expect(
    await screen.findByText(
      /^Rises in the south in 33 minutes, at 4:33.PM\. Not visible: in shadow\.$/,
    ),
  ).toBeOnTheScreen();
  expect(await screen.findByText("Rises here")).toBeOnTheScreen();
});

test("an object that is being waited for is followed once it rises", async () => {
  const app = await openSky(server, { route: `/sky?find=${ISS}` });
  await screen.findByText("Rises here");

  await app.advance(38 * MINUTE_MS);

  expect(await screen.findByRole("button", { name: "ISS, 15 degrees up" })).toBeOnTheScreen();
});

test("finding an object that never rises says so", async () => {
  await openSky(server, { route: `/sky?find=${GOES_18}` });

  expect(await screen.findByText("It stays below your horizon.")).toBeOnTheScreen();
});

test.each(["999999", "hubble"])("a link to find %s says that it cannot be tracked", async (id) => {
  const app = await openSky(server, { route: `/sky?find=${id}` });

  expect(app.readToasts()).toEqual(["That object cannot be tracked"]);
});

test("the sheet's Find in the sky closes it and follows the object", async () => {
  const app = await openOnIss();
  await pressButton(app, ISS_LABEL);

  await pressButton(app, "Find in the sky");

  expect(
    await screen.findByRole("button", { name: "Stop following International Space Station" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Find in the sky")).toBeNull();
});

test("the camera is asked for only when the user chooses it", async () => {
  const app = await openSky(server, { permissions: { camera: "askable" } });
  await screen.findByRole("img", { name: "Star chart" });
  expect(app.phone.camera.permission.prompts).toBe(0);

  await pressButton(app, "Allow");

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("a refusal that Android would ask about again still leads to Settings", async () => {
  const app = await openSky(server, { permissions: { camera: "askable" } });
  app.phone.camera.permission.answer = "askable";

  await pressButton(app, "Allow");

  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

test("the camera starts on the way back from allowing it in Settings", async () => {
  const app = await openSky(server, { permissions: { camera: "blocked" } });

  await app.setPermission("camera", "granted");

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("a camera that fails gives way to the star chart", async () => {
  const app = await openSky(server);
  await screen.findByTestId("camera");

  await act(async () => screen.UNSAFE_getByType(app.phone.camera.View).props.onFailure());

  expect(screen.getByRole("img", { name: "Star chart" })).toBeOnTheScreen();
  expect(screen.getByText("The camera could not start.")).toBeOnTheScreen();
});

test("the choice of the star chart survives a restart", async () => {
  const app = await openSky(server);
  await flipOption(app, "Camera");

  await app.restart("/sky");

  expect(await screen.findByRole("img", { name: "Star chart" })).toBeOnTheScreen();
});

test.each([
  ["another tab", (app) => app.go("/news"), (app) => app.go("/sky")],
  ["another app", (app) => app.setActive(false), (app) => app.setActive(true)],
])(
  "the camera, the sensors and the wake lock stop while %s is in front",
  async (_, leave, comeBack) => {
    const app = await openSky(server);
    await screen.findByTestId("camera");

    await leave(app);
    expect(readActivity(app)).toEqual({ cameras: 0, sensors: 0, wakeLocks: 0 });

    await comeBack(app);
    expect(readActivity(app)).toEqual({ cameras: 1, sensors: 1, wakeLocks: 1 });
  },
);

test("night mode is one tap away", async () => {
  const app = await openSky(server);

  await pressButton(app, "Night mode");

  expect(app.services.settings.getState().nightMode).toBe(true);
});

test("with no location, Sky offers to enter one", async () => {
  const app = await openApp(server, { route: "/sky", permissions: { location: "blocked" } });

  await pressButton(app, "Set location");

  expect(await screen.findByText("Enter coordinates")).toBeOnTheScreen();
});

test("with no catalog, Sky says that it is not yet downloaded", async () => {
  await openApp(server, { route: "/sky", offline: true });

  expect(await screen.findByText("Catalog not yet downloaded")).toBeOnTheScreen();
});
