import { randomUUID } from "node:crypto";

import { afterAll, expect, onTestFinished, test } from "vitest";

import { NO_FILTERS } from "@skyglint/api/catalog/filters";
import { checkIn, claimFor } from "@skyglint/tests/support/check-ins";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import {
  createPlayer,
  createPlayers,
  makeFriends,
  newAddress,
  readMailedCode,
  requestCode,
  signIn,
} from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";
import { dropSpareDatabases } from "@skyglint/tests/support/spare-databases";

const FROM_HOME = { noradId: 43700, place: { latDeg: 52.37, lonDeg: 14.89 } };
const PRESET = { ...NO_FILTERS, id: randomUUID(), name: "Mine" };

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());

async function cheerEverything(player) {
  const { checkIns } = (await player.api.get("/orbit/feed")).body;
  for (const { id } of checkIns) await player.api.put(`/orbit/cheers/${id}`);
}

/** A player who has used everything, and has had everything done to them. */
async function createVeteran(handle) {
  const player = await signIn(server, { handle });
  const [friend, asker, asked, foe] = await createPlayers(server, 4);
  await player.api.post("/me/merge", { favourites: [25544], presets: [PRESET] });
  await player.api.post("/checkins", { ...claimFor(server, FROM_HOME), id: "first" });
  await checkIn(server, friend);
  await makeFriends(player, friend);
  await Promise.all([player, friend].map(cheerEverything));
  await asker.api.post("/orbit/requests", { playerId: player.id });
  await player.api.post("/orbit/requests", { playerId: asked.id });
  await player.api.put(`/orbit/blocks/${foe.id}`);
  await foe.api.put(`/orbit/blocks/${player.id}`);
  await foe.api.post("/orbit/reports", { playerId: player.id, reason: "cheating" });
  await requestCode(server, player.email);
  return { ...player, friend };
}

async function findTablesHolding(...texts) {
  const pool = server.context.db.$client;
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const found = [];
  for (const { tablename } of tables.rows) {
    const matches = await pool.query(`select from ${tablename} t where t::text ilike any($1)`, [
      texts.map((text) => `%${text}%`),
    ]);
    if (matches.rowCount > 0) found.push(tablename);
  }
  return found;
}

function readAll(player, paths) {
  return Promise.all(paths.map(async (path) => (await player.api.get(path)).body));
}

/** The dev mail catcher prints each mail, which the server itself never does. */
function readLog({ logLines }) {
  return logLines.filter((line) => !line.includes('"msg":"Mail to')).join("");
}

test("after deletion no table holds the player's id, handle or address", async () => {
  const { id, handle, email, api } = await createVeteran("Leaver");
  expect(await findTablesHolding(id)).toEqual(
    expect.arrayContaining([
      "users",
      "sessions",
      "favourites",
      "presets",
      "check_ins",
      "scores",
      "cheers",
      "friendships",
      "friend_notices",
      "blocks",
    ]),
  );

  await api.delete("/me");

  expect(await findTablesHolding(id, handle, email)).toEqual([]);
});

test("every column that names a user or session is deleted with it", async () => {
  const { rows } = await server.context.db.$client.query(`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name in ('user_id', 'session_id')
    except
    select table_name, column_name
    from information_schema.key_column_usage join information_schema.referential_constraints using (constraint_name)
    where delete_rule = 'CASCADE'`);
  expect(rows).toEqual([]);
});

test("after deletion every one of the account's tokens is refused", async () => {
  const phone = await createPlayer(server);
  const tablet = await createPlayer(server, { email: phone.email });
  await phone.api.delete("/me");
  for (const { api } of [phone, tablet]) expect((await api.get("/me")).status).toBe(401);
});

test("after deletion nobody finds the handle", async () => {
  const { api, friend } = await createVeteran("Vanisher");
  await api.delete("/me");
  expect((await friend.api.get("/orbit/search?handle=Vanisher")).body.players).toEqual([]);
});

test("friends who have cheered each other can all leave at once", async () => {
  const players = await createPlayers(server, 6);
  for (const [index, player] of players.entries()) {
    await checkIn(server, player);
    for (const other of players.slice(0, index)) await makeFriends(player, other);
  }
  await Promise.all(players.map(cheerEverything));

  const replies = await Promise.all(players.map((player) => player.api.delete("/me")));

  expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(204));
});

test("asking for a code leaves the address in no table", async () => {
  const email = newAddress();
  await requestCode(server, email);
  expect(await findTablesHolding(email)).toEqual([]);
});

test("a friend who uses a player's ids changes nothing of theirs", async () => {
  const { friend, ...owner } = await createVeteran("Owner");
  const paths = ["/me/favourites", "/me/presets", "/me/checkins"];
  const before = await readAll(owner, paths);

  await friend.api.put(`/me/presets/${PRESET.id}`, { ...PRESET, name: "Taken", userId: owner.id });
  await friend.api.delete(`/me/presets/${PRESET.id}`);
  await friend.api.delete("/me/favourites/25544");
  await friend.api.post("/checkins", {
    ...claimFor(server, { noradId: 5 }),
    id: "first",
    userId: owner.id,
  });

  expect(await readAll(owner, paths)).toEqual(before);
});

test("another player's check-in id does not fetch their check-in", async () => {
  const { friend } = await createVeteran("Original");
  const { body } = await friend.api.post("/checkins", {
    ...claimFor(server, { noradId: 5 }),
    id: "first",
  });
  expect(body.object.noradId).toBe(5);
});

test("a player's own lists hold nothing of anyone else's", async () => {
  await createVeteran("Collector");
  expect(
    await readAll(await createPlayer(server), ["/me/favourites", "/me/presets", "/me/checkins"]),
  ).toMatchObject([{ favourites: [] }, { presets: [] }, { checkIns: [] }]);
});

test("no reply that names a player holds their address, place, time or elevation", async () => {
  const { friend, email } = await createVeteran("Watched");
  const boards = ["global", "weekly", "orbit"].map((scope) => `/leaderboards?scope=${scope}`);

  for (const body of await readAll(friend, [
    "/orbit",
    "/orbit/feed",
    "/orbit/search?handle=Watched",
    ...boards,
  ])) {
    expect(JSON.stringify(body)).toContain("Watched");
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`${email}|52\\.37|14\\.89|21:00|elevation`),
    );
  }
});

test("the log holds no address, code, token, handle or place", async () => {
  const { email, token, friend } = await createVeteran("Unlogged");
  await friend.api.get("/orbit/search?handle=Unlogged");

  const log = readLog(server);
  for (const secret of [email, token.split(".")[0], "Unlogged", "52.37", "14.89"])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`\\b${readMailedCode(server, email)}\\b`));
});

test("failed queries are logged without what they were given", async () => {
  onTestFinished(dropSpareDatabases);
  const own = await startOwnServer({ jobs: ["catalog"] });
  const pool = own.context.db.$client;
  const [player, email] = [await signIn(own), newAddress()];
  await pool.query(
    "alter table check_ins add check (false); alter table users add check (false) not valid",
  );
  await checkIn(own, player, FROM_HOME);
  await own.api.post("/auth/verify", { email, code: await requestCode(own, email) });
  await pool.query("alter table sessions rename to misplaced");
  await player.api.get("/me");

  const log = readLog(own);
  expect(log.match(/A request failed/g)).toHaveLength(3);
  for (const secret of [email, player.token.split(".")[0], "52.37"])
    expect(log).not.toContain(secret);
});
