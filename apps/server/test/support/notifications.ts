import { range, union } from "es-toolkit";
import { expect } from "vitest";

import { HOUR_MS } from "@skyglint/astro/time";
import { formatApproaches } from "@skyglint/dev/feeds/celestrak-csv";
import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { createPlayer } from "@skyglint/tests/support/players";

import { HUBBLE, ISS, SO_50, SOYUZ, startWithObjects } from "./catalog";

/** More objects than a day has pushes. */
export const FLEET = range(10).map((index) => ({ ...SO_50, noradId: 60_000 + index }));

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

/** At each of these hours, the next of the fleet passes Hubble. */
export function fleetApproaches(hours) {
  return hours.map((hour, index) => approachIn(hour, { primaryId: FLEET[index].noradId }));
}

/** Adds players who each have an iPhone, follow SO-50, and want every event of this kind. */
export async function addCrowd({ context }, count, kind) {
  await context.db.$client.query(
    `with crowd as (
       insert into users (email, handle, email_verified)
       select n || '@crowd.test', 'crowd_' || n, true from generate_series(1, $1::int) n returning id
     ), favoured as (
       insert into favourites (user_id, norad_id, created_at) select id, $2, now() from crowd
     ), subscribed as (
       insert into subscriptions (user_id, kind, favourites_only, enabled) select id, $3, false, true from crowd
     ), signed_in as (
       insert into sessions (user_id, token, expires_at, created_at, updated_at)
       select id, id, now() + interval '1 day', now(), now() from crowd returning id
     )
     insert into push_tokens (token, platform, session_id) select id, 'ios', id from signed_in`,
    [count, SO_50.noradId, kind],
  );
}

/** A server that knows these objects, and one player on it. */
export async function startWithPlayer({
  objects = [HUBBLE, ISS, SO_50, SOYUZ],
  favourites = [],
  subscriptions = [],
} = {}) {
  const server = await startWithObjects(union(objects, favourites));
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
    async schedule(launch) {
      const body = formatLibraryPage([launch]);
      server.feeds.script({ path: "/launch-library/launches/upcoming", body });
      expect(await server.runJob("upcoming-launches")).toBe("succeeded");
    },
    /** Runs the job this long after the start, and gives what that run pushed. */
    async announce(hours = 0) {
      server.clock.holdAt(hoursOn(hours));
      expect(await server.runJob("events")).toBe("succeeded");
      return server.push.sent.splice(0).map(({ payload }) => payload);
    },
  };
}
