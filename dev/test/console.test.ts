import { afterAll, expect, test } from "vitest";

import { createHttpClient } from "@skyglint/tests/support/http";
import { startTestServer } from "@skyglint/tests/support/server";

import { startConsole } from "../server/console";

const server = await startTestServer();
const listener = await startConsole(server, server.feeds, 0);
const devConsole = createHttpClient(`http://127.0.0.1:${listener.port}`);
afterAll(async () => {
  await listener.close(0);
  await server.stop();
});

test("mail that the server sends over SMTP is listed", async () => {
  const mail = { to: "ada@skyglint.test", subject: "Hello", text: "Look up.\n" };
  await server.context.mailer.send(mail);
  expect((await devConsole.get("/mail")).body).toEqual([mail]);
});

test("the server's clock can be moved", async () => {
  await devConsole.put("/clock", { now: "2027-01-03T00:00:00Z", hold: true });
  expect(server.context.clock.now()).toEqual(new Date("2027-01-03T00:00:00Z"));
});

test("a job can be run by name", async () => {
  expect((await devConsole.post("/jobs/events")).body).toEqual({ outcome: "succeeded" });
});

test("an unknown job is not found", async () => {
  expect((await devConsole.post("/jobs/laundry")).status).toBe(404);
});

test("a stand-in feed says what it is told to", async () => {
  await devConsole.post("/feeds", { path: "/satnogs", status: 503, body: "Down" });
  const reply = await createHttpClient(server.feeds.url).get("/satnogs/transmitters/");
  expect(reply).toMatchObject({ status: 503, body: "Down" });
});
