import { screen, waitFor } from "@testing-library/react-native";

import { befriend, SAMPLE_CATALOG } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import { holdOn, openSatSpot, spot } from "../support/app/sky";
import { checkIn, GEOSTATIONARY, ISS } from "../support/check-ins";

const HUBBLE = 20580;
const TIANGONG = 48274;
const ISS_OVERHEAD = "2027-01-02T00:01:46Z";

const server = serverForFile({ jobs: ["catalog"] });

async function createCollector(noradIds, handle) {
  const player = await server.createPlayer({ handle });
  for (const noradId of noradIds) {
    await checkIn({ catalog: SAMPLE_CATALOG }, player, { noradId, at: server.nowMs });
  }
  return player;
}

test("a missing piece that is overhead leads to the aim, and catching it wins the badge", async () => {
  const player = await createCollector([HUBBLE, TIANGONG]);
  const app = await openApp(server, { route: "/profile", player, now: ISS_OVERHEAD });
  await pressButton(app, "The big three, 2 of 3");

  await pressButton(app, /Overhead now/);
  await screen.findByText("Off target");
  await holdOn(app, ISS, { durationMs: 2500 });

  expect(await screen.findByRole("button", { name: "Badge won" })).toHaveTextContent(
    /The big three/,
  );
});

test("a catch made offline shows the object, what it adds and the way to its page", async () => {
  const { app } = await openSatSpot(server);
  await waitFor(() => expect(app.services.collection.getState().saved).not.toBeNull());
  await app.setOnline(false);

  await spot(app, GEOSTATIONARY);

  await screen.findByText("100 points pending");
  expect(screen.getByText("New to you")).toBeOnTheScreen();
  expect(screen.getByLabelText("High and low, 1 of 4")).toBeOnTheScreen();
  await pressButton(app, /^A Qatari television satellite/);
  expect(await screen.findByText(/It hangs over one spot on the equator/)).toBeOnTheScreen();
});

test("a guest sees what there is to win, and is told what never rises where they are", async () => {
  const app = await openApp(server, { route: "/profile" });

  await pressButton(app, "See all");
  await pressButton(app, "The big three");

  expect(await screen.findByText("None rises high enough where you are.")).toBeOnTheScreen();
});

test("a collection that was never downloaded says so offline, and loads when the server is back", async () => {
  const player = await createCollector([ISS]);
  const app = await openApp(server, { route: "/profile", player, offline: true });
  await screen.findByText(/^Your collection did not load/);

  await app.setOnline(true);

  expect(await screen.findByText("1 object caught · 0 of 20 badges")).toBeOnTheScreen();
});

test("a friend's sheet shows their badges", async () => {
  const player = await server.createPlayer();
  await befriend(player, await createCollector([ISS, HUBBLE, TIANGONG], "Caroline"));
  const app = await openApp(server, { route: "/profile/leaderboards", player });

  await pressButton(app, /Caroline/);

  expect(await screen.findByLabelText("Their badges")).toHaveTextContent(/The big three/);
});
