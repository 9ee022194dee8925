import { onTestFinished } from "vitest";

import { announceEvents } from "@skyglint/core/notifications/announce";

import { listen } from "../../src/http/listen";
import { createRelayGateway } from "../../src/push-relay";
import { SO_50 } from "./catalog";
import { FLEET, hoursOn, startWithPlayer } from "./notifications";

export const IPHONE = { platform: "ios", token: "0a1b".repeat(16) };
export const ANDROID = { platform: "android", token: "dQw4:APA91b-firebase_token" };
const PAYLOAD = { title: "T", body: "Text", url: "/conjunction/c1" };
const OPTIONS = { now: hoursOn(0), expiresAt: hoursOn(1), signal: new AbortController().signal };

/** Answers as gorush does with `core.sync` on. `errors` holds the tokens that it fails, and why. */
async function startMockRelay() {
  const relay = {
    status: 200,
    platforms: [1, 2],
    errors: {},
    requests: 0,
    delivered: [],
    async onRequest() {},
  };

  async function answer(request) {
    relay.requests += 1;
    if (request.method !== "POST" || !request.url.endsWith("/api/push"))
      return new Response(null, { status: 404 });
    if (relay.status !== 200) return new Response("Bad Gateway", { status: relay.status });

    const { notifications } = await request.json();
    if (notifications.length > 100) return Response.json({ code: 400 }, { status: 400 });
    await relay.onRequest();
    const accepted = notifications.filter(({ platform }) => relay.platforms.includes(platform));
    const logs = [];
    for (const entry of accepted) {
      const error = relay.errors[entry.tokens[0]];
      if (error) logs.push({ notif_id: entry.notif_id, type: "failed-push", token: "****", error });
      else relay.delivered.push(entry);
    }
    return Response.json({ success: "ok", counts: accepted.length, logs });
  }

  const listener = await listen(answer, { port: 0, host: "127.0.0.1" });
  onTestFinished(() => listener.close(0));
  return Object.assign(relay, { url: `http://127.0.0.1:${listener.port}` });
}

/** A player who follows SO-50 and the fleet, and has registered this phone, behind the real gateway. */
export async function startWithRelay(phone = IPHONE) {
  const server = await startWithPlayer({ favourites: [SO_50, ...FLEET] });
  if (phone) await server.player.api.put("/push-token", phone);
  const relay = await startMockRelay();
  const { db, log } = server.context;
  const push = createRelayGateway(db, log, { url: relay.url, iosBundleId: "app.skyglint" });
  return {
    ...server,
    relay,
    sendTo: ({ id }) => push.send(id, PAYLOAD, OPTIONS),
    /** Runs the job this long after the start, and gives what that run got through the relay. */
    async announce(hours = 0, stopSignal = server.context.stopSignal) {
      server.clock.holdAt(hoursOn(hours));
      await announceEvents({ ...server.context, push, stopSignal });
      return relay.delivered.splice(0);
    },
  };
}
