import { afterAll, expect, onTestFinished, test } from "vitest";

import { createHttpClient } from "@skyglint/tests/support/http";
import { startTestServer } from "@skyglint/tests/support/server";

import { createApp } from "../../src/http/app";
import { listen } from "../../src/http/listen";

const { context, auth, stop } = await startTestServer();
afterAll(stop);

/** Two clients of an instance that allows two requests a minute. The first has made both. */
async function startWithSpentClient() {
  const options = { trustedProxies: 1, clientRequestsPerMinute: 2 };
  const app = createApp(context, auth, options);
  const listener = await listen(app.fetch, { port: 0, host: "127.0.0.1" });
  onTestFinished(() => listener.close(0));

  const [spent, other] = ["127.0.0.8", "127.0.0.9"].map((address) =>
    createHttpClient(`http://127.0.0.1:${listener.port}`, { "X-Forwarded-For": address }),
  );
  expect((await spent.get("/news")).status).toBe(200);
  expect((await spent.get("/nowhere")).status).toBe(404);
  return { spent, other };
}

test("a client past its requests for the minute is refused on any route", async () => {
  const { spent } = await startWithSpentClient();
  expect(await spent.get("/launches")).toMatchObject({
    status: 429,
    body: { message: expect.stringMatching(/^Too many requests from this network\. Try again in/) },
  });
});

test("one client's requests do not count against another", async () => {
  const { other } = await startWithSpentClient();
  expect((await other.get("/news")).status).toBe(200);
});

test("a health probe is never refused", async () => {
  const { spent } = await startWithSpentClient();
  expect((await spent.get("/health")).status).toBe(200);
});
