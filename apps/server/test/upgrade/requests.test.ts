import { readFile } from "node:fs/promises";

import { afterAll, expect, test } from "vitest";

import { clientWithToken } from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

import { createReleasedDatabase } from "../support/released-database";
// What 0.1.0 answered from those rows, to one request after another, less the catalog's cursor.
import served from "./served-by-0.1.0.json";

const rows = await readFile(new URL("stored-by-0.1.0.sql", import.meta.url), "utf8");
// A session ends by the real clock.
const database = await createReleasedDatabase(
  `${rows} update sessions set expires_at = now() + '1 day'`,
);
const server = await startTestServer({ databaseUrl: database.url });
afterAll(() => server.stop().then(database.drop));

test.each(served.requests)(
  "$request answers as 0.1.0 did, from the database that it left",
  async ({ request, body, status, reply }) => {
    const [method, path] = request.split(" ");

    const response = await clientWithToken(server, served.token)[method.toLowerCase()](path, body);

    expect(response).toMatchObject({ status, ...(reply && { body: reply }) });
  },
);
