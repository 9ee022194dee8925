import { expect } from "vitest";

import { HOUR_MS } from "@skyglint/astro/time";
import { formatApproaches } from "@skyglint/dev/feeds/celestrak-csv";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { createPlayer } from "@skyglint/tests/support/players";

import { HUBBLE, ISS, SO_50, SOYUZ, startWithObjects } from "./catalog-support";

export function hoursOn(hours) {
  return new Date(Date.parse(TEST_NOW) + Math.round(hours * HOUR_MS));
}

/** SO-50 passes Hubble at 500 m, unless `change` says otherwise. */
export function approachIn(hours, change) {
  return {
    primaryId: SO_50.noradId,
    secondaryId: HUBBLE.noradId,
    tca: hoursOn(hours),
    missKm: 0.5,
    ...change,
  };
}

/** A server that knows these objects, and one player on it. */
export async function startWithPlayer({
  objects = [HUBBLE, ISS, SO_50, SOYUZ],
  favourites = [],
  subscriptions = [],
} = {}) {
  const server = await startWithObjects(objects);
  const player = await createPlayer(server);
  for (const { noradId } of favourites) await player.api.put(`/me/favourites/${noradId}`);
  expect((await player.api.put("/subscriptions", { subscriptions })).status).toBe(200);

  return {
    ...server,
    player,
    readInbox: async (query = "") => (await player.api.get(`/inbox${query}`)).body,
    async predict(approaches) {
      server.feeds.script({ path: "/celestrak/SOCRATES", body: formatApproaches(approaches) });
      expect(await server.runJob("conjunctions")).toBe("succeeded");
    },
    /** Runs the job this long after the start, and gives what that run pushed. */
    async announce(hours = 0) {
      server.clock.holdAt(hoursOn(hours));
      expect(await server.runJob("events")).toBe("succeeded");
      return server.push.sent.splice(0).map(({ payload }) => payload);
    },
  };
}
