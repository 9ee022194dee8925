import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { findObject } from "@/lib/catalog/catalog";
import { MAX_FONT_SCALE } from "@/lib/fonts";
import { measureTag } from "@/lib/sky/label-placement";
import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { magneticDeclinationDeg } from "@skyglint/astro/pointing/pointing";
import { formatAircraftReply } from "@skyglint/dev/feeds/aircraft-reply";

import { HOME } from "../check-ins";
import { SAMPLE_CATALOG } from "./account";
import { pressButton } from "./globe";
import { openApp } from "./open-app";

const OBSERVER = { ...HOME, heightM: 0 };
const HOLD_STEP_MS = 250;

export const CROSSHAIR = {
  x: Dimensions.get("window").width / 2,
  y: Dimensions.get("window").height / 2,
};

export function findSample(noradId) {
  return SAMPLE_CATALOG.find((object) => object.noradId === noradId);
}

/** For `prepare`: a position that rounds to the usual one. */
export function giveExactFix({ location }) {
  Object.assign(location.fix, { latDeg: 52.00432, lonDeg: 4.99876 });
}

export async function openSky(server, options) {
  const app = await openApp(server, { route: "/sky", ...options });
  await waitFor(() => expect(app.phone.motion.subscriberCount).toBe(1));
  return app;
}

/** Where an object of the sample catalog is, by default at the phone's time. */
export function locate({ phone }, noradId, timeMs = phone.clock.nowMs()) {
  return lookAt(createOrbit(findSample(noradId).elements), OBSERVER, timeMs);
}

/** Turns the phone to a true direction. The app gets raw angles from magnetic north, as on a phone. */
export function pointAt({ phone }, { azimuthDeg, elevationDeg, rollDeg = 0 }) {
  const magneticDeg = azimuthDeg - magneticDeclinationDeg(OBSERVER, phone.clock.nowMs());
  return act(async () => phone.motion.aim({ azimuthDeg: magneticDeg, elevationDeg, rollDeg }));
}

/** Turns the phone, and lets the labels catch up. */
export async function lookTowards(app, pose) {
  await pointAt(app, pose);
  await app.advance(500);
}

/** Where a label's tag, mark or arrow is drawn. */
export function readPlace(testId) {
  const { transform } = getAnimatedStyle(screen.getByTestId(testId));
  const { translateX, translateY, rotate } = Object.assign({}, ...transform);
  return { x: translateX, y: translateY, turnDeg: (Number.parseFloat(rotate) * 180) / Math.PI };
}

export function expectUnderCrosshair(id) {
  const { x, y } = CROSSHAIR;
  return waitFor(() =>
    expect(readPlace(`mark-${id}`)).toMatchObject({
      x: expect.closeTo(x, -0.5),
      y: expect.closeTo(y, -0.5),
    }),
  );
}

/** For a label that has no mark: its tag's foot is centred just above the crosshair. */
export function expectNamedAtCrosshair(name) {
  const { width, height } = measureTag(
    { name },
    Math.min(Dimensions.get("window").fontScale, MAX_FONT_SCALE),
  );
  return waitFor(() =>
    expect(readPlace(`tag-${name}`)).toMatchObject({
      x: expect.closeTo(CROSSHAIR.x - width / 2, -0.5),
      y: expect.closeTo(CROSSHAIR.y - height - 24, -0.5),
    }),
  );
}

export async function flipOption(app, name) {
  await pressButton(app, "Sky options");
  await app.user.press(screen.getByRole("switch", { name }));
  await pressButton(app, "Close");
}

export function scriptFlights(server, flights) {
  return server.scriptFeed({ path: "/aircraft", body: formatAircraftReply(server.nowMs, flights) });
}

/** Follows an object with the crosshair, `errorDeg` above it. */
export async function holdOn(app, noradId, { errorDeg = 0, durationMs = 2000 } = {}) {
  for (let heldMs = 0; heldMs < durationMs; heldMs += HOLD_STEP_MS) {
    const { azimuthDeg, elevationDeg } = locate(app, noradId);
    await pointAt(app, { azimuthDeg, elevationDeg: elevationDeg + errorDeg });
    await app.advance(HOLD_STEP_MS);
  }
}

export async function chooseTarget(app, noradId) {
  const rows = await screen.findByLabelText("Targets");
  const { displayName } = findObject(app.services.catalog.getState().catalog, noradId);
  fireEvent.press(await within(rows).findByText(displayName));
  await screen.findByText("Off target");
}

/** From SatSpot's list of targets to the end of the hold. */
export async function spot(app, noradId, hold) {
  await chooseTarget(app, noradId);
  await holdOn(app, noradId, hold);
}

/** SatSpot's list of targets, for a new player. */
export async function openSatSpot(server, options) {
  const player = await server.createPlayer();
  const app = await openSky(server, { route: "/sky?spot=1", player, ...options });
  await screen.findByLabelText("Targets");
  return { app, player };
}

export async function fetchPoints(player) {
  return (await player.api.get("/me")).body.points;
}
