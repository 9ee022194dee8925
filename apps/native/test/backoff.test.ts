import { expect, test } from "vitest";

import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

/** Gives a function that has a request answered, and gives the wait that follows in seconds. */
function createWaitMeter() {
  let reply;
  const { api, clock } = createHeadlessApp({
    network: { fetch: async () => Response.json({}, reply) },
  });
  return async (status, headers) => {
    reply = { status, headers };
    await api.GET("/health");
    const startMs = clock.nowMs();
    while (api.backoffs.getState()["/health"]?.isWaiting) clock.moveTo(clock.nowMs() + 500);
    return (clock.nowMs() - startMs) / 1000;
  };
}

function expectJittered(waitS, minS) {
  expect(waitS).toBeGreaterThanOrEqual(minS);
  expect(waitS).toBeLessThanOrEqual(minS * 1.5);
}

test("the wait doubles from 3 seconds to 2 minutes", async () => {
  const measureWaitS = createWaitMeter();

  for (const minS of [3, 6, 12, 24, 48, 96, 120, 120])
    expectJittered(await measureWaitS(500), minS);
});

test("a success starts the count again", async () => {
  const measureWaitS = createWaitMeter();
  for (const status of [500, 500, 500, 200]) await measureWaitS(status);

  expectJittered(await measureWaitS(500), 3);
});

test("a final refusal brings no wait", async () => {
  expect(await createWaitMeter()(404)).toBe(0);
});

test.each([
  ["600", 600],
  ["0", 3],
  ["-5", 3],
  ["soon", 3],
  ["1e12", 86_400],
])("Retry-After: %s brings a wait of %d seconds", async (header, minS) => {
  expectJittered(await createWaitMeter()(429, { "Retry-After": header }), minS);
});
