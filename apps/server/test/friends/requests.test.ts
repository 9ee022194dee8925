import { countBy, mapValues } from "es-toolkit";
import { afterAll, beforeEach, expect, test } from "vitest";

import { DAY_MS } from "@skyglint/astro/time";
import { deleteExpiredRequests } from "@skyglint/core/friends/requests";
import { createPlayers, makeFriends } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const NOBODY = { friends: [], incoming: [], outgoing: [], blocked: [] };

const server = await startTestServer();
afterAll(() => server.stop());

let ann, bob;
beforeEach(async () => {
  [ann, bob] = await createPlayers(server, 2);
});

const ask = (player, other) => player.api.post("/orbit/requests", { playerId: other.id });
const cancel = (player, other) => player.api.delete(`/orbit/requests/${other.id}`);
const accept = (player, other) => player.api.post(`/orbit/requests/${other.id}/accept`);
const decline = (player, other) => player.api.post(`/orbit/requests/${other.id}/decline`);
const block = (player, other) => player.api.put(`/orbit/blocks/${other.id}`);
const unblock = (player, other) => player.api.delete(`/orbit/blocks/${other.id}`);

async function readFriends(player) {
  return mapValues((await player.api.get("/orbit")).body, (list) => list.map(({ id }) => id));
}

function giveFriends(player, count) {
  return server.context.db.$client.query(
    `with friends as (
       insert into users (email, handle, email_verified)
       select gen_random_uuid(), gen_random_uuid(), true from generate_series(1, $2) returning id)
     insert into friendships (from_id, to_id, state, requested_at)
     select $1, id, 'accepted', now() from friends`,
    [player.id, count],
  );
}

test("a request shows on both sides", async () => {
  await ask(ann, bob);
  expect(await readFriends(ann)).toEqual({ ...NOBODY, outgoing: [bob.id] });
  expect(await readFriends(bob)).toEqual({ ...NOBODY, incoming: [ann.id] });
});

test("accepting puts each player in the other's Orbit", async () => {
  await makeFriends(ann, bob);
  expect(await readFriends(ann)).toEqual({ ...NOBODY, friends: [bob.id] });
  expect(await readFriends(bob)).toEqual({ ...NOBODY, friends: [ann.id] });
});

test("accepting is safe to repeat", async () => {
  await makeFriends(ann, bob);
  expect((await accept(bob, ann)).status).toBe(204);
});

test("a second request to the same player is refused", async () => {
  await ask(ann, bob);
  expect((await ask(ann, bob)).body.message).toBe("You have already sent that player a request.");
});

test("a request to a friend is refused", async () => {
  await makeFriends(ann, bob);
  expect((await ask(bob, ann)).body.message).toBe("That player is already in your Orbit.");
});

test("a player cannot ask themselves, in whatever case they write their id", async () => {
  expect((await ask(ann, { id: ann.id.toUpperCase() })).status).toBe(400);
});

test("a sender cannot accept their own request", async () => {
  await ask(ann, bob);
  expect((await accept(ann, bob)).status).toBe(404);
});

test("requests that cross make one friendship", async () => {
  const replies = await Promise.all([ask(ann, bob), ask(bob, ann)]);
  expect(replies.map(({ body }) => body.relation).sort()).toEqual(["friend", "outgoing"]);
  expect(await readFriends(ann)).toEqual({ ...NOBODY, friends: [bob.id] });
});

test("a cancelled request cannot be accepted", async () => {
  await ask(ann, bob);
  await cancel(ann, bob);
  expect((await accept(bob, ann)).body.message).toBe("That request is no longer open.");
});

test("declining is silent", async () => {
  await ask(ann, bob);
  await decline(bob, ann);
  expect(await readFriends(bob)).toEqual(NOBODY);
  expect(await readFriends(ann)).toEqual({ ...NOBODY, outgoing: [bob.id] });
});

test.each([
  [29, 0],
  [30, 1],
])("asking again %i days after being declined delivers %i requests", async (days, delivered) => {
  await ask(ann, bob);
  await decline(bob, ann);
  server.passTime(days * DAY_MS);
  await ask(ann, bob);
  expect((await readFriends(bob)).incoming).toHaveLength(delivered);
});

test.each([
  ["cancelling", [cancel]],
  ["blocking and unblocking", [block, unblock]],
])("%s neither reveals a decline nor gets round it", async (_name, steps) => {
  await ask(ann, bob);
  await decline(bob, ann);
  for (const step of steps) await step(ann, bob);

  expect(await readFriends(ann)).toEqual(NOBODY);
  expect((await ask(ann, bob)).body).toEqual({ relation: "outgoing" });
  expect(await readFriends(bob)).toEqual(NOBODY);
});

test("a player who declined can change their mind by asking", async () => {
  await ask(ann, bob);
  await decline(bob, ann);
  expect((await ask(bob, ann)).body).toEqual({ relation: "friend" });
});

test("a friendship does not expire as a request does", async () => {
  await makeFriends(ann, bob);
  server.passTime(400 * DAY_MS);
  await deleteExpiredRequests(server.context);
  expect((await readFriends(ann)).friends).toEqual([bob.id]);
});

test("removing a friend ends the friendship for both", async () => {
  await makeFriends(ann, bob);
  await bob.api.delete(`/orbit/friends/${ann.id}`);
  expect([await readFriends(ann), await readFriends(bob)]).toEqual([NOBODY, NOBODY]);
});

test("a full Orbit can send no request", async () => {
  await giveFriends(ann, 200);
  expect((await ask(ann, bob)).body.message).toBe(
    "Your Orbit is full, at 200 friends. Remove one first.",
  );
});

test.each([
  ["accepts", (other) => [other, ann]],
  ["is accepted by", (other) => [ann, other]],
])("a player who %s ten others at once stops at 200 friends", async (_name, pairWith) => {
  await giveFriends(ann, 197);
  const pairs = (await createPlayers(server, 10)).map(pairWith);
  for (const [asker, asked] of pairs) await ask(asker, asked);

  const replies = await Promise.all(pairs.map(([asker, asked]) => accept(asked, asker)));

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 3, 409: 7 });
  expect((await readFriends(ann)).friends).toHaveLength(200);
});

test("blocking ends a friendship, and shows only to the blocker", async () => {
  await makeFriends(ann, bob);
  await block(ann, bob);
  expect(await readFriends(ann)).toEqual({ ...NOBODY, blocked: [bob.id] });
  expect(await readFriends(bob)).toEqual(NOBODY);
});

test("a blocked player's request is answered as if the blocker did not exist", async () => {
  await block(ann, bob);
  const toNobody = await ask(bob, { id: crypto.randomUUID() });
  expect(await ask(bob, ann)).toMatchObject({ status: 404, body: toNobody.body });
});

test("only the blocker can lift a block", async () => {
  await block(ann, bob);
  await unblock(bob, ann);
  expect((await ask(bob, ann)).status).toBe(404);
  await unblock(ann, bob);
  expect((await ask(bob, ann)).status).toBe(200);
});
