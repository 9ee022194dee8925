import { once } from "node:events";
import { text } from "node:stream/consumers";

import { range } from "es-toolkit";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

import { startMailCatcher } from "@skyglint/dev/server/mail-catcher";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayers, newAddress, requestCode } from "@skyglint/tests/support/players";

import { createSmtpMailer } from "../../src/mailer";

/** Runs `act` while the server's mail goes to a mail server that has stopped. Gives what it tried to send. */
async function duringOutage(server, act) {
  const stopped = await startMailCatcher(() => {});
  await stopped.stop();
  const { send } = createSmtpMailer(stopped.url, "hello@skyglint.test");
  const { mailer } = server.context;
  const unsent = [];
  server.context.mailer = {
    send(mail) {
      unsent.push(mail);
      return send(mail);
    },
  };
  await act();
  server.context.mailer = mailer;
  return unsent;
}

/** A server whose mail server reads each whole message, and leaves the reply to `acknowledge`. */
async function startWithMailServer({ acknowledge = (done) => done(), ...handlers }) {
  const codes = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, done) {
      codes.push((await text(stream)).match(/Subject: (\d{6})/)[1]);
      acknowledge(done);
    },
    ...handlers,
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  onTestFinished(() => smtp.close());

  const server = await startOwnServer();
  const url = `smtp://127.0.0.1:${socket.address().port}`;
  server.context.mailer = createSmtpMailer(url, "hello@skyglint.test");
  return { api: server.api, codes };
}

const AFTER_NINE_SECONDS = { acknowledge: (done) => setTimeout(done, 9000).unref() };

test("a code works although the mail server is slow to acknowledge it", async () => {
  const { api, codes } = await startWithMailServer(AFTER_NINE_SECONDS);
  const email = newAddress();

  expect((await api.post("/auth/code", { email })).status).toBe(204);
  expect((await api.post("/auth/verify", { email, code: codes[0] })).status).toBe(200);
});

test("codes that the mail server is slow to acknowledge count against the address", async () => {
  const { api } = await startWithMailServer(AFTER_NINE_SECONDS);
  const email = newAddress();

  await Promise.all(range(5).map(() => api.post("/auth/code", { email })));

  expect((await api.post("/auth/code", { email })).status).toBe(429);
});

test.each([
  ["rejects the message that it has read", { acknowledge: (done) => done(new Error("Spam")) }],
  ["falls silent before it has the message", { onRcptTo() {} }],
])("the user is told when the mail server %s", async (_, behaviour) => {
  const { api } = await startWithMailServer(behaviour);
  expect((await api.post("/auth/code", { email: newAddress() })).status).toBe(503);
});

test("the user is told when the mail server is down", async () => {
  const server = await startOwnServer();
  await server.mailCatcher.stop();

  expect(await server.api.post("/auth/code", { email: newAddress() })).toMatchObject({
    status: 503,
    body: {
      message: "The code could not be sent. Check the address, or try again in a few minutes.",
    },
  });
});

test("codes that could not be sent do not count against the address", async () => {
  const server = await startOwnServer();
  const email = newAddress();

  await duringOutage(server, async () => {
    for (let tries = 0; tries < 20; tries++) await server.api.post("/auth/code", { email });
  });

  expect((await server.api.post("/auth/code", { email })).status).toBe(204);
});

test("a code that could not be sent cannot be guessed", async () => {
  const server = await startOwnServer();
  const email = newAddress();

  const [mail] = await duringOutage(server, () => server.api.post("/auth/code", { email }));

  const reply = await server.api.post("/auth/verify", { email, code: mail.text.match(/\d{6}/)[0] });
  expect(reply.body.code).toBe("wrong_code");
});

test("a code that could not be sent leaves the last one working", async () => {
  const server = await startOwnServer();
  const email = newAddress();
  const code = await requestCode(server, email);

  await duringOutage(server, () => server.api.post("/auth/code", { email }));

  expect((await server.api.post("/auth/verify", { email, code })).status).toBe(200);
});

test("reports that could not be sent do not count against the player", async () => {
  const server = await startOwnServer();
  const [player, other] = await createPlayers(server, 2);
  const report = () =>
    player.api.post("/orbit/reports", { playerId: other.id, reason: "cheating" });

  await duringOutage(server, async () => {
    for (let tries = 0; tries < 10; tries++) await report();
  });

  expect((await report()).status).toBe(204);
});
