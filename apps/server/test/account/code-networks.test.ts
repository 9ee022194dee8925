import { countBy, range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";

import { HOUR_MS } from "@skyglint/astro/time";
import { createHttpClient } from "@skyglint/tests/support/http";
import { createPlayer, newAddress, readMailedCode } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const [HOME, MOBILE, STRANGER] = ["192.0.2.1", "192.0.2.2", "192.0.2.3"];
const MANY_STRANGERS = range(1, 41).map((host) => `198.51.100.${host}`);

const server = await startTestServer({ trustedProxies: 1 });
afterAll(() => server.stop());

async function post(network, path, body) {
  const api = createHttpClient(server.url, { "X-Forwarded-For": network });
  return (await api.post(path, body)).status;
}

function submitForm(network, path, fields) {
  const headers = { "X-Forwarded-For": network };
  return fetch(server.url + path, { method: "POST", headers, body: new URLSearchParams(fields) });
}

async function askFromHome(email = newAddress()) {
  expect(await post(HOME, "/auth/code", { email })).toBe(204);
  return { email, code: readMailedCode(server, email) };
}

function guessWrongly(networks, { email, code }) {
  const wrong = { email, code: code === "000000" ? "000001" : "000000" };
  return Promise.all(networks.map((network) => post(network, "/auth/verify", wrong)));
}

/** Asks once from each, with time between for every limit but a day's to reset. */
async function askThroughTheDay(networks, email) {
  const statuses = [];
  for (const network of networks) {
    statuses.push(await post(network, "/auth/code", { email }));
    await server.context.db.$client.query("delete from rate_limits where expire < $1", [
      Date.now() + HOUR_MS,
    ]);
  }
  return countBy(statuses, (status) => status);
}

test("a code works on the network that asked, however many others have guessed", async () => {
  const answer = await askFromHome();
  await guessWrongly(MANY_STRANGERS, answer);
  expect(await post(HOME, "/auth/verify", answer)).toBe(200);
});

test("a code works after the phone changes network, however often a stranger has guessed", async () => {
  const answer = await askFromHome();
  await guessWrongly(Array(20).fill(STRANGER), answer);
  expect(await post(MOBILE, "/auth/verify", answer)).toBe(200);
});

test.each([
  [2, 200],
  [3, 400],
])("after %i wrong guesses from another network, its right one gets %i", async (count, status) => {
  const answer = await askFromHome();
  await guessWrongly(Array(count).fill(STRANGER), answer);
  expect(await post(STRANGER, "/auth/verify", answer)).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])("after %i other networks have guessed at once, the next one gets %i", async (count, status) => {
  const answer = await askFromHome();
  await guessWrongly(MANY_STRANGERS.slice(0, count), answer);
  expect(await post(STRANGER, "/auth/verify", answer)).toBe(status);
});

test("a code that a stranger asks for leaves the player's working", async () => {
  const answer = await askFromHome();
  await post(STRANGER, "/auth/code", { email: answer.email });
  expect(await post(HOME, "/auth/verify", answer)).toBe(200);
});

test("the newest mail's code works too, whoever asked for it", async () => {
  const { email } = await askFromHome();
  await post(STRANGER, "/auth/code", { email });
  const newest = { email, code: readMailedCode(server, email) };
  await guessWrongly(Array(20).fill(STRANGER), newest);

  expect(await post(HOME, "/auth/verify", newest)).toBe(200);
});

test("asking for a code gives a stranger no more guesses at the player's", async () => {
  const answer = await askFromHome();
  await guessWrongly(Array(3).fill(STRANGER), answer);
  await post(STRANGER, "/auth/code", { email: answer.email });
  expect(await post(STRANGER, "/auth/verify", answer)).toBe(400);
});

test("signing in ends the address's other codes", async () => {
  const first = await askFromHome();
  const { email } = first;
  await post(MOBILE, "/auth/code", { email });
  await post(MOBILE, "/auth/verify", { email, code: readMailedCode(server, email) });

  expect(await post(HOME, "/auth/verify", first)).toBe(400);
});

test("a stranger who asks all day cannot keep a player from signing in", async () => {
  const email = newAddress();
  await askThroughTheDay(Array(40).fill(STRANGER), email);
  expect(await post(HOME, "/auth/verify", await askFromHome(email))).toBe(200);
});

test("a stranger who asks and guesses cannot keep a player from deleting their account", async () => {
  const { email, api } = await createPlayer(server);
  await askThroughTheDay(Array(40).fill(STRANGER), email);
  await submitForm(HOME, "/delete-account", { email });
  const code = readMailedCode(server, email);
  for (const digit of range(10).filter((other) => other !== Number(code[0]))) {
    await submitForm(STRANGER, "/delete-account/confirm", { email, code: `${digit}00000` });
  }

  await submitForm(HOME, "/delete-account/confirm", { email, code });

  expect((await api.get("/me")).status).toBe(401);
});

test.each([
  ["one network", Array(40).fill(STRANGER), 10],
  ["the subnets of one IPv6 site", range(40).map((subnet) => `2001:db8:0:${subnet}::1`), 10],
  ["any number of networks", MANY_STRANGERS, 30],
])(
  "the codes that %s can have sent to an address in a day are limited",
  async (_, networks, sent) => {
    expect(await askThroughTheDay(networks, newAddress())).toEqual({ 204: sent, 429: 40 - sent });
  },
);
