import { expect, test } from "vitest";

import { UNDO_WINDOW_MS } from "@/lib/friends/declines";
import { toastStore } from "@/lib/toast";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const ANN = { id: "ann-id", handle: "Ann", points: 0 };
const DECLINE_PATH = "/orbit/requests/ann-id/decline";

async function startPhone(services = {}) {
  const server = { isReachable: true, paths: [] };
  async function fetch(request) {
    if (!server.isReachable) throw new Error("fetch failed: offline");
    server.paths.push(new URL(request.url).pathname);
    return new Response(null, { status: 204 });
  }
  const app = createHeadlessApp({ network: { fetch }, ...services });
  await app.session.signIn({ token: "token", user: { id: "bob-id", handle: "Bob" } });

  function flushAfter(durationMs) {
    app.clock.moveTo(app.clock.nowMs() + durationMs);
    return app.declines.flush();
  }
  return { ...app, server, flushAfter };
}

const undo = () => toastStore.getState().current.action.onPress();

test("a decline is sent only once it can no longer be undone", async () => {
  const { declines, server, flushAfter } = await startPhone();
  declines.add(ANN);

  await flushAfter(UNDO_WINDOW_MS - 1);
  expect(server.paths).toEqual([]);

  await flushAfter(1);
  expect(server.paths).toEqual([DECLINE_PATH]);
});

test("one undo takes back a decline that was tapped twice", async () => {
  const { declines, server, flushAfter } = await startPhone();
  declines.add(ANN);
  declines.add(ANN);

  undo();
  await flushAfter(UNDO_WINDOW_MS);

  expect(server.paths).toEqual([]);
});

test("a decline outlasts a lost connection and a restart", async () => {
  const { declines, server, flushAfter, storage } = await startPhone();
  server.isReachable = false;
  declines.add(ANN);
  await flushAfter(UNDO_WINDOW_MS);

  const restarted = await startPhone({ storage });
  await restarted.flushAfter(UNDO_WINDOW_MS);

  expect(restarted.server.paths).toEqual([DECLINE_PATH]);
});

test("a decline is not sent for the next account on the phone", async () => {
  const { declines, session, server, flushAfter } = await startPhone();
  declines.add(ANN);

  await session.signIn({ token: "other", user: { id: "cas-id", handle: "Cas" } });
  await flushAfter(UNDO_WINDOW_MS);

  expect(server.paths).not.toContain(DECLINE_PATH);
});
