import { expect, test } from "vitest";

import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

const LARK = {
  id: "lark",
  name: "Lark",
  vehicle: "Falcon 9",
  date: "2027-01-05T10:00:00.000Z",
  precision: "minute",
  status: "go",
};
const AS_SET = { at: "2027-01-05T09:45:00.000Z", url: "/launch/lark" };
const SLIP = { date: "2027-01-07T18:30:00.000Z" };
const AFTER_SLIP = { ...AS_SET, at: "2027-01-07T18:15:00.000Z" };

/** A guest's phone with a reminder set. `publish` changes the launch, and gives what is then scheduled. */
async function remindOf(launch) {
  let latest = launch;
  const network = { fetch: async () => Response.json(latest) };
  const phone = createHeadlessApp({ network });
  phone.notifications.permission.state = "granted";
  await phone.reminders.add({ kind: "launch", launch });

  async function publish(change, app = phone) {
    latest = { ...LARK, ...change };
    await app.reminders.refresh();
    return listScheduled(app);
  }
  return { phone, publish };
}

function listScheduled({ notifications }) {
  return [...notifications.scheduled.values()].map(({ atMs, url }) => ({
    at: new Date(atMs).toISOString(),
    url,
  }));
}

test("a launch's reminder is due a quarter of an hour before liftoff", async () => {
  expect(listScheduled((await remindOf(LARK)).phone)).toEqual([AS_SET]);
});

test("a reminder follows a slip, also after a restart", async () => {
  const { phone, publish } = await remindOf(LARK);
  const { network, notifications, storage } = phone;
  const restarted = createHeadlessApp({ network, notifications, storage });
  expect(await publish(SLIP, restarted)).toEqual([AFTER_SLIP]);
});

test("a reminder of a vague date waits until the date firms up", async () => {
  const { phone, publish } = await remindOf({ ...LARK, date: "2027-01-31", precision: "month" });
  expect(listScheduled(phone)).toEqual([]);
  expect(await publish({})).toEqual([AS_SET]);
});

test.each(["hold", "withdrawn"])(
  "a scrub to %s silences a reminder until the next attempt",
  async (status) => {
    const { publish } = await remindOf(LARK);
    expect(await publish({ status })).toEqual([]);
    expect(await publish(SLIP)).toEqual([AFTER_SLIP]);
  },
);

test("a reminder that has gone off goes off again for the next attempt", async () => {
  const { phone, publish } = await remindOf(LARK);
  phone.clock.moveTo(Date.parse(LARK.date));
  expect(await publish(SLIP)).toEqual([AFTER_SLIP]);
});

test("a launch that gets another id keeps its one reminder", async () => {
  const { publish } = await remindOf(LARK);
  expect(await publish({ id: "2027-004" })).toEqual([{ ...AS_SET, url: "/launch/2027-004" }]);
});

test("a launch that has flown early, and been merged, loses its reminder", async () => {
  const { phone, publish } = await remindOf(LARK);
  const flown = { id: "2027-004", date: "2027-01-02T20:00:00.000Z", status: "success" };
  expect(await publish(flown)).toEqual([]);
  expect(phone.reminders.getState().reminders).toEqual([]);
});

test("offline, a reminder stays as it was", async () => {
  const { notifications, storage } = (await remindOf(LARK)).phone;
  const offline = createHeadlessApp({ notifications, storage });
  await offline.reminders.refresh();
  expect(listScheduled(offline)).toEqual([AS_SET]);
});
