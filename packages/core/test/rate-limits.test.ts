import { afterAll, expect, test } from "vitest";

import { HOUR_MS } from "@skyglint/astro/time";
import { rateLimits } from "@skyglint/db/schema/coordination";
import { startOwnServer } from "@skyglint/tests/support/own-server";
import { startTestServer } from "@skyglint/tests/support/server";

import { enforceRateLimit } from "../src/rate-limits";

const { context, databaseUrl, stop } = await startTestServer();
afterAll(stop);

const ONE_WISH = { name: "wishes", uses: 1, windowMs: 3 * HOUR_MS };

test("a use past the limit is refused, with the wait", async () => {
  await enforceRateLimit(context, ONE_WISH, "ada");
  await expect(enforceRateLimit(context, ONE_WISH, "ada")).rejects.toThrow(
    "Too many wishes. Try again in 3 hours.",
  );
});

test("one caller's uses do not count against another", async () => {
  await enforceRateLimit(context, ONE_WISH, "bea");
  await expect(enforceRateLimit(context, ONE_WISH, "cy")).resolves.toBeUndefined();
});

test("two instances share a limit", async () => {
  const second = await startOwnServer({ databaseUrl });
  await enforceRateLimit(context, ONE_WISH, "dee");
  await expect(enforceRateLimit(second.context, ONE_WISH, "dee")).rejects.toThrow("Too many");
});

test("the table does not hold who was counted", async () => {
  await enforceRateLimit(context, ONE_WISH, "eve@skyglint.test");
  expect(JSON.stringify(await context.db.select().from(rateLimits))).not.toContain("eve@");
});
