import { createHmac } from "node:crypto";

import { expect, onTestFinished, test } from "vitest";

import { DEV_SETTINGS } from "@skyglint/dev/server/start";
import { startOwnServer } from "@skyglint/tests/support/own-server";

import { createReleasedDatabase } from "../support/released-database";

function hash(text) {
  return createHmac("sha256", DEV_SETTINGS.AUTH_SECRET).update(`code:${text}`).digest("hex");
}

test.each([
  [0, 200],
  [5, 400],
])(
  "a code that 0.1.0 mailed, and that was guessed at %i times, gets a %i",
  async (guesses, status) => {
    const email = "old@example.test";
    const database = await createReleasedDatabase(`
    insert into email_codes values (default, '${hash(`sign-in-otp-${email}`)}',
      '${hash("123456")}:${guesses}', now() + '9 minutes', now(), now())`);
    onTestFinished(database.drop);
    const { api } = await startOwnServer({ databaseUrl: database.url });

    expect((await api.post("/auth/verify", { email, code: "123456" })).status).toBe(status);
  },
);
