import { expect, test } from "vitest";

import { findObjectPass } from "@/lib/passes/passes";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog } from "../catalog/builders";
import { RISE_MS, riseAt, UTRECHT } from "../passes/builders";

/** Object 1 rises at the first time, object 2 at the second. */
function loadRises(phone, risesMs) {
  const objects = risesMs.map((riseMs, index) => ({
    noradId: index + 1,
    standardMagnitude: 2,
    elements: riseAt(riseMs),
  }));
  phone.catalog.setState({ catalog: makeCatalog(objects) });
}

function createPhone(risesMs, services) {
  const phone = createHeadlessApp({
    clock: { nowMs: () => Math.min(...risesMs) - HOUR_MS },
    crashReporter: { report: expect.unreachable },
    ...services,
  });
  phone.notifications.permission.state = "granted";
  phone.places.setManual({ observer: UTRECHT, label: "Utrecht" });
  loadRises(phone, risesMs);
  return phone;
}

function remind(phone, noradId, peakMs, kind = "radio") {
  const pass = findObjectPass(phone.catalog.getState().catalog, { noradId, peakMs }, UTRECHT);
  return phone.reminders.add({ kind, pass });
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
  await phone.scheduler.refresh();

  expect(listScheduled(phone).map(({ atMs }) => (atMs - RISE_MS) / MINUTE_MS)).toEqual([
    expect.closeTo(7, 1),
  ]);
});

test("a move towards where the object rises brings its reminder forward", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS);
  const [before] = listScheduled(phone);

  phone.places.setManual({
    observer: { latDeg: 55, lonDeg: -1.6, heightM: 0 },
    label: "Newcastle",
  });
  await phone.scheduler.refresh();

  expect((before.atMs - listScheduled(phone)[0].atMs) / MINUTE_MS).toBeCloseTo(1, 0);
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
  await phone.scheduler.refresh();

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

  await phone.scheduler.refresh();

  expect(phone.reminders.getState().reminders).toEqual([]);
});

test("a watcher's reminder comes five minutes before the sighting, and describes it", async () => {
  const phone = createPhone([RISE_MS]);

  await remind(phone, 1, RISE_MS, "pass");

  const [{ atMs, body, url }] = listScheduled(phone);
  expect(new Date(atMs).toISOString()).toMatch(/T17:54:/);
  expect(body).toMatch(/^6:59\sPM UTC\+1, .* minutes, /);
  expect(url).toMatch(/^\/pass\/1-/);
});

test("a watcher's reminder of a pass in daylight says that it cannot be seen", async () => {
  const noonMs = RISE_MS - 6 * HOUR_MS;
  const phone = createPhone([noonMs]);

  await remind(phone, 1, noonMs, "pass");

  expect(listScheduled(phone)[0].body).toMatch(/^Not visible\. The sky is too bright\. Rises at/);
});

test("one pass can have a radio reminder beside a watcher's, and each opens its own screen", async () => {
  const phone = createPhone([RISE_MS]);

  await remind(phone, 1, RISE_MS, "pass");
  await remind(phone, 1, RISE_MS, "radio");

  expect(listScheduled(phone).map(({ url }) => url.split("/")[1])).toEqual(["pass", "radio"]);
});

test("a reminder stored without a kind still counts from the rise, under the same id", async () => {
  const storage = createMemoryStorage();
  const reminder = { noradId: 1, carrierId: 1, peakMs: 1798913020000, name: "SO-50", dueMs: null };
  const stored = { reminders: [reminder], leadMs: 10 * MINUTE_MS, hasOpenedAlarmSettings: true };
  storage.set("reminders", JSON.stringify(stored));
  const phone = createPhone([RISE_MS], { storage });

  await phone.scheduler.refresh();

  const [{ id, atMs }] = listScheduled(phone);
  expect([id, (RISE_MS - atMs) / MINUTE_MS]).toEqual(["1-1798913020", expect.closeTo(10, 1)]);
});

test("a reminder whose object has left the catalog says so, and gives no directions", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS, "pass");

  phone.catalog.setState({ catalog: makeCatalog([{ noradId: 2 }]) });
  await phone.scheduler.refresh();

  expect(listScheduled(phone).map(({ body }) => body)).toEqual([
    expect.stringMatching(/^It was due at about 7:03.*no longer has its orbit\.$/),
  ]);
});

test("while the catalog is missing, a scheduled reminder is left as it is", async () => {
  const phone = createPhone([RISE_MS]);
  await remind(phone, 1, RISE_MS);
  const [before] = listScheduled(phone);

  phone.catalog.setState({ catalog: null });
  await phone.scheduler.refresh();

  expect(listScheduled(phone)).toEqual([before]);
});
