import { expect, onTestFinished, test } from "vitest";

import { startOwnServer } from "@skyglint/tests/support/own-server";
import { createPlayer } from "@skyglint/tests/support/players";

import { createReleasedDatabase } from "../support/released-database";

/**
 * A player follows five objects, which each pass a sixth at 500 m. The third approach has been
 * withdrawn and the fourth revised. The fifth object is also coming down, and a launch is near.
 */
const STORED_BY_0_1_0 = `
  insert into objects (norad_id, name, intl_designator, type, owner, active, in_orbit, added_at)
  select n, 'SAT ' || n, '2020-001A', 'payload', 'US', true, true, '2020-01-01' from generate_series(1, 6) n;
  insert into users (email, handle, email_verified) values ('old@example.test', 'Veteran', true);
  insert into favourites (user_id, norad_id, created_at) select id, generate_series(1, 5), now() from users;
  insert into subscriptions (user_id, kind, favourites_only, enabled) select id, 'launch', false, true from users;

  insert into conjunctions (primary_id, secondary_id, tca, miss_km, relative_speed_km_s, withdrawn_at)
  select n, 6, '2027-01-04T03:00Z', case n when 4 then 1.4 else 0.5004 end, 10, case n when 3 then now() end
  from generate_series(1, 5) n;
  insert into decay_predictions values (5, '2027-01-07T01:00Z', 40, 200, now(), null);
  insert into launches (id, source, name, date, precision, status, vehicle, site, vehicle_terms, site_terms)
  values ('l1', 'launch_library', 'Tern', '2027-01-02T21:30Z', 'minute', 'go', 'Vega', 'Kourou', '', '');

  insert into notices (kind, event, stage, title, body, url, norad_ids, useful_until, standing, created_at)
  select 'conjunction', id, 'predicted', 'Close approach ahead',
    'SAT ' || primary_id || ' and SAT 6 are predicted to pass 500 m apart on 4 January at 03:00 UTC.',
    '/conjunction/' || id, array[primary_id, 6], tca, primary_id not in (3, 4), '2027-01-02T20:30Z'
  from conjunctions order by primary_id;
  insert into notices (kind, event, stage, title, body, url, norad_ids, useful_until, standing, created_at) values
    ('decay', '5', 'within a week', 'Coming down: SAT 5', 'Soon.', '/decay/5', '{5}', '2027-01-07T01:00Z', true, '2027-01-02T20:30Z'),
    ('launch', 'l1', 'an hour before', 'Launch within the hour: Tern', 'Soon.', '/launch/l1', '{}', '2027-01-02T21:30Z', true, '2027-01-02T20:30Z');
  insert into notifications (user_id, notice_id, followed, created_at, read, push, push_at)
  select users.id, notices.id, kind <> 'launch', notices.created_at, kind = 'decay',
    (array['waiting', 'queued', 'skipped', 'skipped', 'skipped', 'sent', 'sent'])[notices.id], notices.created_at
  from users, notices;`;

/** Starts on those rows, after `change`, and runs the job once. */
async function startAfterUpgrade(change = "") {
  const database = await createReleasedDatabase(STORED_BY_0_1_0 + change);
  onTestFinished(database.drop);
  return startOwnServer({ databaseUrl: database.url, jobs: ["events"] });
}

test("an object stored by 0.1.0 has a name, a summary and a brightness before any import", async () => {
  const { body } = await (await startAfterUpgrade()).api.get("/objects/1");
  expect(body.displayName).toMatch(/^sat 1$/i);
  expect(body.summary).toMatch(/satellite/);
  expect(body.standardMagnitude).toBeGreaterThan(3);
});

test("an inbox stored by 0.1.0 opens whole, and shows what has become of its approaches", async () => {
  const player = await createPlayer(await startAfterUpgrade(), { email: "old@example.test" });
  expect((await player.api.get("/inbox")).body.notifications).toMatchObject([
    { id: 1, title: "Close approach ahead", read: false },
    { id: 2, title: "Close approach ahead" },
    { id: 3, title: "Close approach withdrawn" },
    { id: 4, title: "Close approach revised" },
    { id: 5, title: "Close approach ahead" },
    { id: 6, title: "Coming down: SAT 5", read: true },
    { id: 7, title: "Launch within the hour: Tern" },
  ]);
});

test("the pushes that 0.1.0 left pending go out, and no other is repeated", async () => {
  const { push } = await startAfterUpgrade();
  expect(push.sent.map(({ payload }) => payload.body.slice(0, 5)).toSorted()).toEqual([
    "SAT 1",
    "SAT 2",
  ]);
});

test("the pushes that 0.1.0 sent today count towards the cap", async () => {
  const { push } = await startAfterUpgrade(
    "update notifications set push = 'sent' where notice_id = 4",
  );
  // Three were sent, and one is kept for the liftoff.
  expect(push.sent).toHaveLength(1);
});

test("a preset stored by 0.1.0 is unchanged, and has no groups", async () => {
  const server = await startAfterUpgrade(`
    insert into presets (user_id, id, name, types, active_only, alt_max_km, owners, favourites_only)
    select id, gen_random_uuid(), 'Low debris', '{debris}', false, 600, '{}', false from users`);
  const { api } = await createPlayer(server, { email: "old@example.test" });
  expect((await api.get("/me/presets")).body.presets).toMatchObject([
    { name: "Low debris", types: ["debris"], altMaxKm: 600, groups: [] },
  ]);
});
