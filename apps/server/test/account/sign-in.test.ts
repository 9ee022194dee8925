import { countBy, range } from "es-toolkit";
import { afterAll, expect, onTestFinished, test } from "vitest";

import { startOwnServer } from "@skyglint/tests/support/own-server";
import {
  clientWithToken,
  newAddress,
  readMailedCode,
  requestCode,
  signIn,
} from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";
import { dropSpareDatabases } from "@skyglint/tests/support/spare-databases";

const server = await startTestServer();
afterAll(() => server.stop());

const pool = server.context.db.$client;

function verify(email, code) {
  return server.api.post("/auth/verify", { email, code });
}

function otherCode(code, step = 1) {
  return String((Number(code) + step) % 1_000_000).padStart(6, "0");
}

async function guessWrongly(email, code, times) {
  for (let step = 1; step <= times; step++) await verify(email, otherCode(code, step));
}

test("a mailed code opens an account with a made-up handle and no points", async () => {
  const email = newAddress();
  const { body } = await verify(email, await requestCode(server, email));

  expect(body.user).toEqual({
    id: expect.any(String),
    email,
    handle: expect.stringMatching(/^spotter_\d{8}$/),
    handleChosen: false,
    createdAt: expect.any(String),
    points: 0,
    weeklyPoints: 0,
    rank: null,
    checkInsLeftToday: 30,
  });
});

test("the token of a sign-in opens its account", async () => {
  const email = newAddress();
  const { body } = await verify(email, await requestCode(server, email));
  expect((await clientWithToken(server, body.token).get("/me")).body).toEqual(body.user);
});

test("an address reaches the same account whatever its case and spaces", async () => {
  const player = await signIn(server, { email: "vera@example.test", handle: "Vera" });
  await server.api.post("/auth/code", { email: " Vera@Example.TEST\n" });

  const { body } = await verify("VERA@example.test ", readMailedCode(server, player.email));

  expect(body.user).toMatchObject({ id: player.id, handle: "Vera" });
});

test("a code may be pasted with spaces", async () => {
  const email = newAddress();
  const code = await requestCode(server, email);
  expect((await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
});

test.each([
  "",
  "vera",
  "vera@example",
  "vera@example.t",
  "vera@example.test”",
  "vera@127.0.0.1",
  "vera..b@example.test",
  "vera.@example.test",
  "vera@example.test@other.test",
  "a@example.test,b@example.test",
  "a@example.test\nBcc: b@example.test",
])("%j is refused as an address", async (email) => {
  expect(await server.api.post("/auth/code", { email })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("Enter an email address") },
  });
});

test.each(["a&b@example.test", "o'neill=x@example.test", "vera@xn--e1afmkfd.xn--80akhbyknj4f"])(
  "%s can sign in",
  async (email) => {
    await server.api.post("/auth/code", { email });
    const { body } = await verify(email, readMailedCode(server, email));
    expect(body.user.email).toBe(email);
  },
);

test("a domain reaches the same account in its own script as in punycode", async () => {
  const player = await signIn(server, { email: "vera@xn--bcher-kva.test" });
  await server.api.post("/auth/code", { email: "vera@Bücher.test" });

  const { body } = await verify("vera@Bücher.test", readMailedCode(server, player.email));

  expect(body.user.id).toBe(player.id);
});

test("codes differ from one address to the next", async () => {
  const codes = await Promise.all(range(3).map(() => requestCode(server, newAddress())));
  expect(new Set(codes).size).toBeGreaterThan(1);
});

test("no reply reveals whether an address has an account", async () => {
  const known = await signIn(server);
  async function probe(email) {
    const asked = await server.api.post("/auth/code", { email });
    const guessed = await verify(email, otherCode(readMailedCode(server, email)));
    return [asked.status, asked.body, guessed.status, guessed.body];
  }
  expect(await probe(known.email)).toEqual(await probe(newAddress()));
});

test("a code works once, even when it is sent many times together", async () => {
  const email = newAddress();
  const code = await requestCode(server, email);
  const replies = await Promise.all(range(8).map(() => verify(email, code)));
  expect(countBy(replies, (reply) => reply.status)).toEqual({ 200: 1, 400: 7 });
});

test("a code does not work for another address", async () => {
  const code = await requestCode(server, newAddress());
  expect((await verify(newAddress(), code)).body.code).toBe("wrong_code");
});

test("a new code replaces the one before", async () => {
  const email = newAddress();
  const [first, second] = [await requestCode(server, email), await requestCode(server, email)];
  expect((await verify(email, first)).status).toBe(400);
  expect((await verify(email, second)).status).toBe(200);
});

test.each([
  [9, 200],
  [10, 400],
])("a code that is %i minutes old gets %i", async (minutes, status) => {
  const email = newAddress();
  const code = await requestCode(server, email);
  await pool.query("update email_codes set expires_at = expires_at - $1 * interval '1 minute'", [
    minutes,
  ]);
  expect((await verify(email, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])("after %i wrong guesses the right code gets %i", async (guesses, status) => {
  const email = newAddress();
  const code = await requestCode(server, email);
  await guessWrongly(email, code, guesses);
  expect((await verify(email, code)).status).toBe(status);
});

test("five wrong guesses use a code up, even when they are sent together", async () => {
  const email = newAddress();
  const code = await requestCode(server, email);
  await Promise.all(range(1, 6).map((step) => verify(email, otherCode(code, step))));
  expect((await verify(email, code)).body.code).toBe("wrong_code");
});

test("an address gets five codes in a quarter of an hour, even when they are asked for together", async () => {
  const email = newAddress();
  const replies = await Promise.all(range(8).map(() => server.api.post("/auth/code", { email })));

  expect(countBy(replies, (reply) => reply.status)).toEqual({ 204: 5, 429: 3 });
  expect(server.mailCatcher.mail.filter((mail) => mail.to === email)).toHaveLength(5);
  expect(replies.find((reply) => reply.status === 429).body.message).toBe(
    "Too many codes for this address. Try again in 15 minutes.",
  );
});

test.each([
  ["ada@example.test", "ada+sky+1@example.test"],
  ["ada@gmail.com", "a.d.a+sky@googlemail.com"],
])("%s shares its limit of codes with %s, which is the same inbox", async (email, alias) => {
  await Promise.all(range(5).map(() => requestCode(server, email)));
  expect((await server.api.post("/auth/code", { email: alias })).status).toBe(429);
});

test("a plus-address is an account of its own", async () => {
  const plain = await signIn(server, { email: "bea@example.test" });
  const tagged = await signIn(server, { email: "bea+sky@example.test" });
  expect(tagged.id).not.toBe(plain.id);
});

test("a class of forty can sign in together from one network", async () => {
  const players = await Promise.all(range(40).map(() => signIn(server)));
  expect(new Set(players.map((player) => player.handle)).size).toBe(40);
});

test("a network that has had its codes gets none for a fresh address", async () => {
  const own = await startOwnServer();
  await requestCode(own, newAddress());
  await own.context.db.$client.query("update rate_limits set points = 600");

  const { body } = await own.api.post("/auth/code", { email: newAddress() });

  expect(body.message).toMatch(/^Too many codes for this network/);
});

test("the token that the database holds is no bearer token", async () => {
  const player = await signIn(server);
  const { rows } = await pool.query("select token from sessions where user_id = $1", [player.id]);
  expect((await clientWithToken(server, rows[0].token).get("/me")).status).toBe(401);
});

test("an expired session is refused", async () => {
  const player = await signIn(server);
  await pool.query("update sessions set expires_at = created_at where user_id = $1", [player.id]);

  expect(await player.api.get("/me")).toMatchObject({
    status: 401,
    body: { code: "signed_out", message: "You have been signed out. Sign in again." },
  });
});

test("a session ignores the game's clock", async () => {
  const own = await startOwnServer();
  const player = await signIn(own);
  own.clock.holdAt(new Date("2040-01-01T00:00:00Z"));
  expect((await player.api.get("/me")).status).toBe(200);
});

test("a database fault is not mistaken for being signed out", async () => {
  onTestFinished(dropSpareDatabases);
  const own = await startOwnServer();
  const player = await signIn(own);
  await own.context.db.$client.query("alter table sessions rename to misplaced");

  expect((await player.api.get("/me")).status).toBe(500);
});

test("signing out ends that phone's session and no other", async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, { email: phone.email });

  await phone.api.post("/auth/sign-out");

  expect((await phone.api.get("/me")).status).toBe(401);
  expect((await tablet.api.get("/me")).status).toBe(200);
});

test("housekeeping deletes only the sessions and codes that have expired", async () => {
  const own = await startOwnServer();
  const ownPool = own.context.db.$client;
  const leaveSessionAndCode = async () => requestCode(own, (await signIn(own)).email);
  await leaveSessionAndCode();
  await ownPool.query("update sessions set expires_at = created_at");
  await ownPool.query("update email_codes set expires_at = created_at");
  await leaveSessionAndCode();

  await own.runJob("housekeeping");

  for (const table of ["sessions", "email_codes"]) {
    const { rows } = await ownPool.query(`select expires_at > now() as live from ${table}`);
    expect(rows).toEqual([{ live: true }]);
  }
});
