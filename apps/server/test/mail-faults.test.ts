import { expect, test } from "vitest";

import { startMailCatcher } from "@skyglint/dev/server/mail-catcher";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayers, newAddress, requestCode } from "@skyglint/tests/support/players";

import { createSmtpMailer } from "../src/mailer";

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
