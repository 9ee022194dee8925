import { screen, waitFor } from "@testing-library/react-native";

import { createSampleCatalog } from "@skyglint/dev/sample/catalog";

import { earn } from "../check-ins";
import { TEST_NOW } from "../now";
import { pressButton } from "./globe";

export const SAMPLE_CATALOG = createSampleCatalog(new Date(TEST_NOW), "small");

/** A new player who has just won these points, 10 to 600, by real check-ins. */
export async function createScorer(server, points, handle) {
  const player = await server.createPlayer({ handle });
  await earn({ catalog: SAMPLE_CATALOG, clock: { now: () => server.nowMs } }, player, points);
  return player;
}

export async function askToBeFriends(asker, asked) {
  await asker.api.post("/orbit/requests", { playerId: asked.id });
}

/** Requests that cross make a friendship. */
export async function befriend(one, other) {
  await askToBeFriends(one, other);
  await askToBeFriends(other, one);
}

export async function fillIn({ user }, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function askForCode(app, email) {
  await fillIn(app, "Email address", email);
  await pressButton(app, "Send me a code");
  await screen.findByText("Check your email");
}

/** Goes through the screens, with the code from the real mail. */
export async function enterMailedCode(app, server, email) {
  await app.go("/sign-in");
  await askForCode(app, email);
  await fillIn(app, "Code", await server.readCode(email));
}

/** Presses a button, and then the one of the same name in the dialog that it opens. */
export async function pressAndConfirm(app, name) {
  await pressButton(app, name);
  await screen.findByRole("button", { name: "Cancel" });
  await app.user.press(screen.getAllByRole("button", { name }).at(-1));
}

export function waitForSession(app, status) {
  return waitFor(() => expect(app.services.session.getState().status).toBe(status));
}

/** Ends the session on the server, and lets the app find out. */
export async function expireSession(app, player) {
  await player.api.post("/auth/sign-out");
  await app.services.api.GET("/me");
  await waitForSession(app, "expired");
}
