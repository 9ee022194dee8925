import { afterAll, expect, test } from "vitest";

import { selectUserByEmail } from "@skyglint/db/queries/account/users";
import {
  createPlayer,
  newAddress,
  readMailedCode,
  requestCode,
} from "@skyglint/tests/support/players";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

async function submit(path, fields) {
  const response = await fetch(server.url + path, {
    method: "POST",
    body: new URLSearchParams(fields),
  });
  return { status: response.status, html: (await response.text()).split("<main>")[1] };
}

async function requestDeletionCode(email) {
  await submit("/delete-account", { email });
  return readMailedCode(server, email);
}

function confirm(email, code) {
  return submit("/delete-account/confirm", { email, code });
}

async function hasAccount(email) {
  return Boolean(await selectUserByEmail(server.context.db, email));
}

test("the page starts with a form for the address", async () => {
  const { body } = await server.api.get("/delete-account");
  expect(body).toMatch(/<form method="post" action="\/delete-account">.*name="email"/s);
});

test("the mailed code deletes the account", async () => {
  const { email } = await createPlayer(server);
  const { html } = await confirm(email, await requestDeletionCode(email));

  expect(html).toContain("All done");
  expect(await hasAccount(email)).toBe(false);
});

test("the pages are the same whether or not the address has an account", async () => {
  async function walk(email) {
    const pages = [
      await submit("/delete-account", { email }),
      await confirm(email, readMailedCode(server, email) === "000000" ? "000001" : "000000"),
      await confirm(email, readMailedCode(server, email)),
    ];
    return JSON.stringify(pages).replaceAll(email, "");
  }
  expect(await walk((await createPlayer(server)).email)).toBe(await walk(newAddress()));
});

test("the page opens no account", async () => {
  const email = newAddress();
  await confirm(email, await requestDeletionCode(email));
  expect(await hasAccount(email)).toBe(false);
});

test("a sign-in code deletes nothing, and the form says why", async () => {
  const { email } = await createPlayer(server);
  const { status, html } = await confirm(email, await requestCode(server, email));

  expect(status).toBe(400);
  expect(html).toMatch(/name="code".*That code is wrong or no longer works/s);
  expect(await hasAccount(email)).toBe(true);
});

test("a deletion code signs nobody in", async () => {
  const email = newAddress();
  const code = await requestDeletionCode(email);
  expect((await server.api.post("/auth/verify", { email, code })).body.code).toBe("wrong_code");
});

test("a used code cannot delete the address's next account", async () => {
  const { email } = await createPlayer(server);
  const code = await requestDeletionCode(email);
  await confirm(email, code);
  await createPlayer(server, { email });

  await confirm(email, code);

  expect(await hasAccount(email)).toBe(true);
});

test("a bad address comes back as text, with the reason", async () => {
  const { html } = await submit("/delete-account", { email: '"><script>' });
  expect(html).toMatch(/value="&quot;&gt;&lt;script&gt;".*Enter an email address/s);
});
