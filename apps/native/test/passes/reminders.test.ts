import { expect, test } from "vitest";

import { findObjectPass } from "@/lib/passes/passes";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog } from "../catalog/builders";
import { RISE_MS, riseAt, UTRECHT } from "./builders";

/** Object 1 rises at the first time, object 2 at the second. */
function loadRises(phone, risesMs) {
  const objects = risesMs.map((riseMs, index) => ({
    noradId: index + 1,
    elements: riseAt(riseMs),
  }));
  phone.catalog.setState({ catalog: makeCatalog(objects) });
}

function createPhone(risesMs) {
  const phone = createHeadlessApp({
    clock: { nowMs: () => Math.min(...risesMs) - HOUR_MS },
    crashReporter: { report: expect.unreachable },
  });
  phone.notifications.permission.state = "granted";
  phone.places.setManual({ observer: UTRECHT, label: "Utrecht" });
  loadRises(phone, risesMs);
  return phone;
}

function remind(phone, noradId, peakMs) {
  return phone.reminders.add(
    findObjectPass(phone.catalog.getState().catalog, { noradId, peakMs }, UTRECHT),
  );
}

function listScheduled({ notifications }) {
  return [...notifications.scheduled.values()];
}

test("as summer time ends in Berlin, two passes both read 2:30, in order, with reminders an hour apart", async () => {
  const risesMs = ["2027-10-31T01:30:20Z", "2027-10-31T00:30:20Z"].map(Date.parse);
  const phone = createPhone(risesMs);
  phone.localization.timeSettings.timeZone = "Europe/Berlin";
  phone.timeFormat.refresh();

  await remind(phone, 1, risesMs[0]);
  await remind(phone, 2, risesMs[1]);

  const [later, earlier] = listScheduled(phone);
  expect([earlier.body, later.body]).toEqual(
    Array(2).fill(expect.stringMatching(/^Rises at 0?2:30/)),
  );
  expect((later.atMs - earlier.atMs) / MINUTE_MS).toBeCloseTo(60, 1);
  expect(phone.reminders.getState().reminders.map(({ noradId }) => noradId)).toEqual([2, 1]);
});

test("elements that delay a pass delay its reminder as much", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS);

  loadRises(phone, [RISE_MS + 12 * MINUTE_MS]);
  await phone.reminders.refresh();

  expect(listScheduled(phone).map(({ atMs }) => (atMs - RISE_MS) / MINUTE_MS)).toEqual([
    expect.closeTo(7, 1),
  ]);
});

test.each([
  [10, 10],
  [30, 5],
])(
  "20 minutes before the rise, a lead changed from 5 to %i minutes gives %i minutes' notice",
  async (leadMinutes, noticeMinutes) => {
    const phone = createPhone([RISE_MS]);
    await remind(phone, 1, RISE_MS);
    phone.clock.nowMs = () => RISE_MS - 20 * MINUTE_MS;

    await phone.reminders.setLead(leadMinutes * MINUTE_MS);

    expect((RISE_MS - listScheduled(phone)[0].atMs) / MINUTE_MS).toBeCloseTo(noticeMinutes, 1);
  },
);

test("a pass that new elements bring ahead of its reminder is announced as it rises", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS);
  phone.clock.nowMs = () => RISE_MS - 10 * MINUTE_MS;

  loadRises(phone, [RISE_MS - 8 * MINUTE_MS]);
  await phone.reminders.refresh();

  expect((RISE_MS - listScheduled(phone)[0].atMs) / MINUTE_MS).toBeCloseTo(8, 1);
});

test("a pass that new elements have moved gets no second reminder", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS);

  loadRises(phone, [RISE_MS + 2 * MINUTE_MS]);
  await remind(phone, 1, RISE_MS);

  expect(listScheduled(phone)).toHaveLength(1);
});

test("the next pass of the same object gets a reminder of its own", async () => {
  const phone = createPhone([RISE_MS]);

  await remind(phone, 1, RISE_MS);
  await remind(phone, 1, RISE_MS + 100 * MINUTE_MS);

  expect(listScheduled(phone)).toHaveLength(2);
});

test("a reminder cancelled while the phone is still taking it leaves no notification", async () => {
  const phone = createPhone([RISE_MS]);
  const { schedule } = phone.notifications;
  let cancelling;
  phone.notifications.schedule = (notification) => {
    cancelling = phone.reminders.remove(phone.reminders.getState().reminders[0]);
    return schedule(notification);
  };

  await remind(phone, 1, RISE_MS);
  await cancelling;

  expect(listScheduled(phone)).toEqual([]);
  expect(phone.reminders.getState().reminders).toEqual([]);
});

test("a reminder whose pass is over is cleared, though notifications have been turned off", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS);
  phone.notifications.permission.state = "blocked";
  phone.clock.nowMs = () => RISE_MS + HOUR_MS;

  await phone.reminders.refresh();

  expect(phone.reminders.getState().reminders).toEqual([]);
});

test("a reminder says when its pass can be seen", async () => {
  const phone = createPhone([RISE_MS]);

  await remind(phone, 1, RISE_MS);

  expect(listScheduled(phone)[0].body).toMatch(
    / Visible from 6:59\sPM UTC\+1 to 7:0\d\sPM UTC\+1\.$/,
  );
});
