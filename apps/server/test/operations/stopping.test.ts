import { once } from "node:events";
import { Agent, get, request } from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";

import { withTimeout } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";

import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { formatAircraftReply } from "@skyglint/dev/feeds/aircraft-reply";
import { formatApproaches } from "@skyglint/dev/feeds/celestrak-csv";
import { ISS, SO_50 } from "@skyglint/tests/support/check-ins";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { PATIENTLY } from "@skyglint/tests/support/patience";
import { createPlayer } from "@skyglint/tests/support/players";

import { listen } from "../../src/http/listen";
import { openDatabaseLink } from "../support/database-link";
import { settingsFor, startProductionServer } from "../support/production";
import { IPHONE } from "../support/push-relay";

vi.setConfig({ testTimeout: 180_000 });

/** Docker's ten seconds, and a margin for a busy machine. */
const KILL_AFTER_MS = 13_000;

function startHost() {
  return startOwnServer({ now: new Date().toISOString(), jobs: ["catalog"] });
}

async function serve(handle) {
  const listener = await listen(handle, { port: 0, host: "127.0.0.1" });
  onTestFinished(() => listener.close(0));
  return { ...listener, url: `http://127.0.0.1:${listener.port}` };
}

function stopOrKill(server) {
  return withTimeout(() => server.kill("SIGTERM"), KILL_AFTER_MS).catch(() =>
    server.kill("SIGKILL"),
  );
}

/** Sends SIGTERM while a request waits on the aircraft feed, which answers when the test says. */
async function stopDuringRequest() {
  let answer;
  const feed = await serve(() => new Promise((resolve) => (answer = resolve)));
  const server = await startProductionServer({
    ...settingsFor(await startHost()),
    AIRCRAFT_URL: feed.url,
  });
  const reply = server.api.get("/aircraft?lat=52&lon=5").catch((error) => error);
  await expect.poll(() => answer, PATIENTLY).toBeDefined();
  server.kill("SIGTERM");
  await expect.poll(server.readOutput, PATIENTLY).toContain('"msg":"Stopping"');
  const answerFeed = () => answer(new Response(formatAircraftReply(Date.now(), [])));
  return { server, reply, answerFeed };
}

test("a request that is waiting on a feed at SIGTERM is answered", async () => {
  const { reply, answerFeed } = await stopDuringRequest();
  answerFeed();
  expect(await reply).toMatchObject({ status: 200 });
});

test("a second signal, such as npm passes on, cuts no request", async () => {
  const { server, reply, answerFeed } = await stopDuringRequest();

  const ended = server.kill("SIGTERM");
  answerFeed();

  expect([await reply, await ended]).toMatchObject([{ status: 200 }, { exitCode: 0 }]);
});

test.each([
  ["with no pause", 0],
  ["with short pauses", 50],
])("connections that are reused %s are each told to close, and none is cut", async (_, pauseMs) => {
  const server = await startProductionServer(settingsFor(await startHost()));
  const agents = Array.from({ length: 8 }, () => new Agent({ keepAlive: true, maxSockets: 1 }));
  async function ask(agent) {
    const [reply] = await once(get(`${server.url}/news`, { agent }), "response");
    await buffer(reply);
    expect(reply.statusCode).toBe(200);
    return reply.headers.connection;
  }
  async function askUntilToldToClose(agent) {
    while ((await ask(agent)) !== "close") await setTimeout(pauseMs);
  }
  await Promise.all(agents.map(ask));

  const [ended] = await Promise.all([server.kill("SIGTERM"), ...agents.map(askUntilToldToClose)]);

  expect(ended.exitCode).toBe(0);
});

test("a download that a slow client is still reading is finished", async () => {
  const body = Buffer.alloc(30_000_000);
  const listener = await serve(() => new Response(body));
  const [reply] = await once(get(listener.url), "response");

  const closed = listener.close(MINUTE_MS);
  await setTimeout(3000);

  expect((await buffer(reply)).length).toBe(body.length);
  await closed;
});

test("with a relay and a request both stuck, a stop still has time to hand its jobs back", async () => {
  const host = await startHost();
  const player = await createPlayer(host);
  await player.api.put(`/me/favourites/${SO_50}`);
  await player.api.put("/push-token", IPHONE);
  const tca = new Date(Date.now() + 3 * HOUR_MS);
  const body = formatApproaches([{ primaryId: SO_50, secondaryId: ISS, tca, missKm: 0.1 }]);
  host.feeds.script({ path: "/celestrak/SOCRATES", body });
  await host.runJob("conjunctions");
  const neverAnswer = vi.fn(() => new Promise(() => {}));
  const relay = await serve(neverAnswer);
  const server = await startProductionServer({ ...settingsFor(host), PUSH_RELAY_URL: relay.url });
  await expect.poll(() => neverAnswer, PATIENTLY).toHaveBeenCalled();
  const upload = request(`${server.url}/auth/code`, {
    method: "POST",
    headers: { Expect: "100-continue" },
  });
  upload.on("error", () => {});
  await once(upload, "continue");

  expect(await stopOrKill(server)).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/"msg":"Stopped"}\n$/),
  });
});

test("a database that has stopped answering does not hold up a stop", async () => {
  const host = await startHost();
  const link = await openDatabaseLink(host.databaseUrl);
  host.feeds.script({ path: "/gcat", hang: true });
  const server = await startProductionServer({ ...settingsFor(host), DATABASE_URL: link.url });
  await expect.poll(() => host.feeds.requests.join(), PATIENTLY).toContain("/gcat");
  link.silence();

  expect(await stopOrKill(server)).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/"msg":"Stopped with work unfinished"}\n$/),
  });
});
