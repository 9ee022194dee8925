import { MutationObserver } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { expect, onTestFinished, test, vi } from "vitest";

import { ApiError } from "@/lib/api-error";
import { refetchDelayMs } from "@/lib/query-client";
import { DAY_MS } from "@skyglint/astro/time";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const ADA = { token: "ada-token", user: { id: "1", handle: "ada" } };
const BOB = { token: "bob-token", user: { id: "2", handle: "bob" } };

const WAYS_TO_LEAVE = [
  ["signs out", (app) => app.session.signOut()],
  ["gives way to another", (app) => app.session.signIn(BOB)],
];

async function launchWithAdasData() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const app = createHeadlessApp();
  await app.session.signIn(ADA);
  const { queryClient, queryPersistence } = app;
  await persistQueryClient({ queryClient, ...queryPersistence.options })[1];
  queryClient.setQueryData(["news"], "Launch day");
  queryClient.setQueryData(["me"], "ada@example.test");
  await vi.advanceTimersByTimeAsync(5000);
  return { app, queryClient };
}

test.each(WAYS_TO_LEAVE)("what was fetched is forgotten when the account %s", async (_, leave) => {
  const { app, queryClient } = await launchWithAdasData();

  await leave(app);

  expect(queryClient.getQueryData(["me"])).toBeUndefined();
});

test.each(WAYS_TO_LEAVE)("the stored copy goes at once when the account %s", async (_, leave) => {
  const { app } = await launchWithAdasData();
  expect(app.storage.getString("queries")).toContain("ada@example.test");

  await leave(app);
  await vi.advanceTimersByTimeAsync(0);

  expect(app.storage.getString("queries") ?? "").not.toContain("ada@example.test");
});

test("a change that is waiting its turn is not stored, since no later launch could send it", async () => {
  const { app, queryClient } = await launchWithAdasData();
  const changes = new MutationObserver(queryClient, {
    scope: { id: "in order" },
    mutationFn: () => new Promise(() => {}),
  });

  void changes.mutate("first");
  void changes.mutate("second");
  await vi.advanceTimersByTimeAsync(5000);

  expect(JSON.parse(app.storage.getString("queries")).clientState.mutations).toEqual([]);
});

test("what was fetched is kept for a week in an app that is never closed", async () => {
  const { app, queryClient } = await launchWithAdasData();

  await vi.advanceTimersByTimeAsync(6.9 * DAY_MS);

  expect(queryClient.getQueryData(["news"])).toBe("Launch day");
  expect(app.storage.getString("queries")).toContain("Launch day");
});

test("a refused query is not fetched again before Retry-After", () => {
  const error = new ApiError({ status: 503, message: "Down.", retryAfterMs: 60_000 });

  expect(refetchDelayMs({ error, errorUpdateCount: 1 })).toBeGreaterThanOrEqual(60_000);
});

test("a query that was refused for good is not fetched again", () => {
  const error = new ApiError({ status: 404, message: "Gone.", retryAfterMs: 0 });

  expect(refetchDelayMs({ error, errorUpdateCount: 1 })).toBe(false);
});
