import { act, screen, waitFor } from "@testing-library/react-native";
import { without } from "es-toolkit";

import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { enterMailedCode, SAMPLE_CATALOG, waitForSession } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import { fetchPoints, openSatSpot, spot } from "../support/app/sky";
import { checkIn, GEOSTATIONARY, HOME, listTargets } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

async function checkInOffline() {
  const { app, player } = await openSatSpot(server);
  await app.setOnline(false);
  await spot(app, GEOSTATIONARY, { errorDeg: 2 });
  await screen.findByText("80 points pending");
  return { app, player };
}

/** Checks in with the first try handled by `meddle(request, init)`. */
async function checkInThrough(meddle) {
  let tries = 0;
  function send(request, init) {
    const isFirstTry =
      request.method === "POST" && request.url.endsWith("/checkins") && tries++ === 0;
    return (isFirstTry ? meddle : nodeFetch)(request, init);
  }
  const { app, player } = await openSatSpot(server, { send });
  await spot(app, GEOSTATIONARY, { errorDeg: 2 });
  await waitFor(() => expect(tries).toBe(1));
  return { app, player };
}

async function expectConfirmed(app, player) {
  await waitFor(() => expect(app.readToasts()).toContain("80 points confirmed"));
  expect(await fetchPoints(player)).toBe(80);
  expect(app.services.checkIns.getState()).toMatchObject({ pending: [], notices: [] });
}

test("a check-in made offline counts when the server is back, hours later", async () => {
  const { app, player } = await checkInOffline();

  await app.advance(23 * HOUR_MS);
  await app.setOnline(true);

  await expectConfirmed(app, player);
});

test("the queue survives a restart, and Profile shows its points as pending", async () => {
  const { app, player } = await checkInOffline();

  await app.restart("/profile");

  expect(await screen.findByText(/^80 points pending\. 1 check-in will be sent/)).toBeOnTheScreen();
  await app.setOnline(true);
  await expectConfirmed(app, player);
});

test("a check-in whose reply was lost counts once", async () => {
  const { app, player } = await checkInThrough(async (request, init) => {
    await nodeFetch(request, init);
    throw new Error("fetch failed: the connection was lost");
  });
  await screen.findByText("Next target");

  await app.advance(MINUTE_MS);

  await expectConfirmed(app, player);
});

test("a check-in is not lost if the app is closed while it is being sent", async () => {
  const { app, player } = await checkInThrough(() => new Promise(() => {}));

  await app.restart();

  await expectConfirmed(app, player);
});

test.each([
  [429, "rate_limited"],
  [500, "internal"],
])("a check-in that meets a %d is tried again", async (status, code) => {
  const { app, player } = await checkInThrough(
    async () => new Response(JSON.stringify({ code, message: "Not now." }), { status }),
  );
  await screen.findByText("80 points pending");

  await app.advance(MINUTE_MS);

  await expectConfirmed(app, player);
});

test("the queue waits out an expired session", async () => {
  const { app, player } = await checkInOffline();
  await player.api.post("/auth/sign-out");
  await app.setOnline(true);
  await waitForSession(app, "expired");
  expect(await screen.findByText(/will be sent when you sign in again/)).toBeOnTheScreen();

  await enterMailedCode(app, server, player.email);

  await expectConfirmed(app, await server.createPlayer(player));
});

test.each([
  ["signing out", (services) => services.session.signOut()],
  [
    "another player signing in",
    (services, other) => services.session.signIn({ token: other.token, user: other }),
  ],
])("%s clears the queue", async (_, leave) => {
  const { app, player } = await checkInOffline();
  const other = await server.createPlayer();

  await act(() => leave(app.services, other));
  await app.setOnline(true);
  await app.restart();

  expect(app.services.checkIns.getState().pending).toEqual([]);
  expect(await fetchPoints(await server.createPlayer(player))).toBe(0);
  expect(await fetchPoints(other)).toBe(0);
});

test("after 24 hours a queued check-in is dropped, with a notice that stays until it is read", async () => {
  const { app, player } = await checkInOffline();

  await app.advance(24 * HOUR_MS + MINUTE_MS);
  await app.setOnline(true);
  await app.restart("/profile");

  const notice =
    "Your check-in with Es'hail 2 did not count. It could not be sent within 24 hours.";
  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(await fetchPoints(player)).toBe(0);
  await pressButton(app, "Dismiss");
  expect(screen.queryByText(notice)).toBeNull();
});

test("the server's refusal of a queued check-in is shown", async () => {
  const { app, player } = await checkInOffline();
  await checkIn({ catalog: SAMPLE_CATALOG }, player, {
    noradId: GEOSTATIONARY,
    at: server.nowMs,
    place: HOME,
  });
  await pressButton(app, "Next target");

  await app.setOnline(true);

  expect(await screen.findByText(/did not count\. Already checked in this pass/)).toBeOnTheScreen();
});

test("a repeat made offline is refused, and adds no pending points", async () => {
  const { app } = await checkInOffline();
  await pressButton(app, "Next target");

  await spot(app, GEOSTATIONARY);

  expect(await screen.findByText("Already checked in this pass")).toBeOnTheScreen();
  expect(app.services.checkIns.getState().pending).toHaveLength(1);
});

test("a card that is still open shows the points once they are confirmed", async () => {
  const { app } = await checkInOffline();

  await app.setOnline(true);

  expect(await screen.findByLabelText("Total points: 80")).toBeOnTheScreen();
});

test("a card that is still open shows that its check-in was dropped", async () => {
  const { app } = await checkInOffline();

  await app.advance(24 * HOUR_MS + MINUTE_MS);

  expect(await screen.findByText("It could not be sent within 24 hours.")).toBeOnTheScreen();
});

test.each([
  ["before the first check-in", 0, 1],
  ["as soon as it has accepted the first check-in", 1, 0],
])(
  "a repeat is refused when the server starts to fail %s",
  async (_, acceptedCount, pendingCount) => {
    let checkInCount = 0;
    async function send(request, init) {
      const isCheckIn = new URL(request.url).pathname === "/checkins";
      if (isCheckIn) checkInCount++;
      const isUp = isCheckIn ? checkInCount <= acceptedCount : checkInCount === 0;
      if (isUp) return nodeFetch(request, init);
      return new Response(JSON.stringify({ code: "internal", message: "Not now." }), {
        status: 500,
      });
    }
    const { app } = await openSatSpot(server, { send });
    await spot(app, GEOSTATIONARY);
    await pressButton(app, "Next target");

    await spot(app, GEOSTATIONARY);

    expect(await screen.findByText("Already checked in this pass")).toBeOnTheScreen();
    expect(app.services.checkIns.getState().pending).toHaveLength(pendingCount);
  },
);

test("a pending check-in that is the day's last stops play until 00:00 UTC", async () => {
  const player = await server.createPlayer();
  const catalog = { catalog: SAMPLE_CATALOG };
  for (const noradId of without(listTargets(catalog), GEOSTATIONARY).slice(0, 29)) {
    await checkIn(catalog, player, { noradId, at: server.nowMs });
  }
  const { app } = await openSatSpot(server, { player });
  await app.waitUntilStored("check-ins");
  await app.setOnline(false);
  await spot(app, GEOSTATIONARY);

  await pressButton(app, "Next target");
  expect(
    screen.getByText(/^You have made today’s 30 check-ins\. A new day starts in 3 h/),
  ).toBeOnTheScreen();

  await app.advance(3 * HOUR_MS);
  expect(await screen.findByLabelText("Targets")).toBeOnTheScreen();
});
