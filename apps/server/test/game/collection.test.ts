import { afterAll, expect, onTestFinished, test } from "vitest";

import { checkIn, claimFor, GEOSTATIONARY, ISS } from "@skyglint/tests/support/check-ins";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayer, makeFriends } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { createReleasedDatabase } from "../support/released-database";

const BIG_THREE = [ISS, 48274, 20580];
const GPS = 24876;

/** Five satellites went up together. The first was caught, visible, just before it came down. */
const STORED_BY_0_1_0 = `
  insert into objects (norad_id, name, intl_designator, type, owner, active, in_orbit, added_at, launch_date, decayed_at)
  select n, 'STARLINK-' || n, '2026-100' || chr(64 + n), 'payload', 'US', false, false, '2026-05-01', '2026-05-01', '2026-05-12'
  from generate_series(1, 5) n;
  insert into users (email, handle, email_verified) values ('old@example.test', 'Veteran', true);
  insert into check_ins (client_id, user_id, norad_id, at, lat, lon, error_deg, elevation_deg, points, bonus_points)
  select day, id, 1, '2026-05-08T21:00Z'::timestamptz + day * interval '1 day', 52, 5, 0, 40, 120, 20
  from users, generate_series(0, 1) day;`;

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

async function createCollector(noradIds) {
  const player = await createPlayer(server);
  await Promise.all(noradIds.map((noradId) => checkIn(server, player, { noradId })));
  return player;
}

const readCollection = async ({ api }) => (await api.get("/me/collection")).body;
const readBadges = ({ api }, { id }) => api.get(`/orbit/friends/${id}/badges`);

test("check-ins that arrive together are all collected, and a full set wins its badge", async () => {
  expect(await readCollection(await createCollector(BIG_THREE))).toMatchObject({
    objectCount: 3,
    badges: expect.arrayContaining(["landmarks"]),
  });
});

test("a miss adds nothing", async () => {
  const player = await createPlayer(server);
  await checkIn(server, player, { errorDeg: 9.5 });
  expect(await readCollection(player)).toMatchObject({ objectCount: 0, playedDays: [] });
});

test("a docked craft is collected as its station", async () => {
  const { noradId } = server.catalog.find(({ hostId }) => hostId === ISS);
  expect((await readCollection(await createCollector([noradId]))).noradIds).toEqual([ISS]);
});

test("a queued check-in counts for the day on which it was made", async () => {
  const player = await createPlayer(server);
  const claim = claimFor(server, { noradId: GEOSTATIONARY, at: "2027-01-01T22:00:00Z" });

  await player.api.post("/checkins", {
    ...claim,
    queuedMs: server.clock.now() - Date.parse(claim.at),
  });

  expect((await readCollection(player)).playedDays).toEqual([
    Date.parse("2027-01-01") / 86_400_000,
  ]);
});

test("a piece stays after its object has left its group and come down", async () => {
  const player = await createCollector([GPS]);
  await server.context.db.$client.query(
    "update objects set groups = '{}', in_orbit = false, decayed_at = now() where norad_id = $1",
    [GPS],
  );

  await checkIn(server, player);

  expect((await readCollection(player)).pieces.navigation).toMatchObject([
    { id: "gps", noradId: GPS },
  ]);
});

test("an account that is deleted and opened again has an empty collection", async () => {
  const { api, email } = await createCollector([ISS]);
  await api.delete("/me");
  expect((await readCollection(await createPlayer(server, { email }))).objectCount).toBe(0);
});

test("check-ins stored by 0.1.0 count, by what their object was at the time", async () => {
  const database = await createReleasedDatabase(STORED_BY_0_1_0);
  onTestFinished(database.drop);
  const upgraded = await startOwnServer({ databaseUrl: database.url });

  expect(
    await readCollection(await createPlayer(upgraded, { email: "old@example.test" })),
  ).toMatchObject({
    objectCount: 1,
    badges: ["train", "last_week"],
    pieces: { internet: [{ id: "starlink" }], nights: [{ noradId: 1 }, { noradId: 1 }] },
  });
});

test("a friend sees the ids of a player's badges, and nothing else", async () => {
  const [player, friend] = [await createCollector(BIG_THREE), await createPlayer(server)];
  await makeFriends(player, friend);

  const { badges } = await readCollection(player);
  expect((await readBadges(friend, player)).body).toEqual({ badges });
});

test.each([
  ["a stranger", () => {}],
  [
    "one who has only asked",
    (other, { id }) => other.api.post("/orbit/requests", { playerId: id }),
  ],
  [
    "a friend who has been blocked",
    async (other, player) => {
      await makeFriends(other, player);
      await player.api.put(`/orbit/blocks/${other.id}`);
    },
  ],
])("%s does not see a player's badges", async (_, relate) => {
  const [player, other] = [await createPlayer(server), await createPlayer(server)];
  await relate(other, player);
  expect(await readBadges(other, player)).toMatchObject({ status: 404 });
});
