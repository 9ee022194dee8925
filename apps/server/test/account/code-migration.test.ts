import { createHmac } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { withConnection } from "@skyglint/db/client";
import { MIGRATIONS_FOLDER } from "@skyglint/db/migrate";
import { startOwnServer } from "@skyglint/tests/support/own-server";

test("a code that 0.1.0 mailed works after the upgrade, unless its guesses were used up", async () => {
  const { api, context, databaseUrl } = await startOwnServer();
  const hash = (text) => createHmac("sha256", context.secret).update(`code:${text}`).digest("hex");
  const [initial, ...later] = readdirSync(MIGRATIONS_FOLDER)
    .filter((name) => name.endsWith(".sql"))
    .map((name) => readFileSync(join(MIGRATIONS_FOLDER, name), "utf8"));
  await withConnection(databaseUrl, async (client) => {
    await client.query(`drop schema public cascade; create schema public; ${initial}`);
    for (const guesses of [0, 5]) {
      await client.query(
        "insert into email_codes values (default, $1, $2, now() + '9 minutes', now(), now())",
        [hash(`sign-in-otp-${guesses}@example.test`), `${hash("123456")}:${guesses}`],
      );
    }
    for (const migration of later) await client.query(migration);
  });

  const verify = (email) => api.post("/auth/verify", { email, code: "123456" });
  expect((await verify("0@example.test")).status).toBe(200);
  expect((await verify("5@example.test")).status).toBe(400);
});
