import { setImmediate } from "node:timers/promises";

import { countBy, range, sortBy } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";

import { refreshWhileClosed } from "@/background-tasks";
import { MAX_REMINDERS } from "@/lib/notifications/reminders";
import { MAX_SCHEDULED } from "@/lib/notifications/scheduler";
import { PassParams } from "@/lib/passes/identity";
import { findObjectPass } from "@/lib/passes/passes";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";
import { createTestClock } from "@skyglint/tests/support/app/clock";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import {
  ISS_ELEMENTS,
  makeBatch,
  makeCatalog,
  toCatalogReply,
  toElementColumns,
} from "../catalog/builders";
import { UTRECHT } from "../passes/builders";

const START_MS = Date.parse("2027-01-14T12:00:00Z");
/** By Skyfield 1.54, the first sighting from Utrecht after that to climb over 20°. */
const FIRST_MS = Date.parse("2027-01-14T18:18:26Z");
const ISS = { noradId: 25_544, name: "ISS", standardMagnitude: -1.3 };
const LATER_ISS = { ...ISS, elements: { epochMs: ISS_ELEMENTS.epochMs + 3 * MINUTE_MS } };

function sync(phone, objects) {
  const marks = { elementsTag: JSON.stringify(objects), syncedAtMs: phone.clock.nowMs() };
  phone.catalog.setState({ catalog: makeCatalog(objects), marks });
}

function createPhone(services) {
  const phone = createHeadlessApp({
    clock: createTestClock(START_MS),
    crashReporter: { report: expect.unreachable },
    ...services,
  });
  phone.notifications.permission.state = "granted";
  phone.localization.timeSettings = { timeZone: "Europe/Amsterdam", uses24HourClock: true };
  phone.places.setManual({ observer: UTRECHT, label: "Utrecht" });
  return phone;
}

async function turnOn(objects = [ISS], services = {}) {
  const phone = createPhone(services);
  sync(phone, objects);
  await phone.sightingAlerts.setOn(true);
  return phone;
}

function listScheduled({ notifications }) {
  return sortBy([...notifications.scheduled.values()], ["atMs"]);
}

function listAlerts(phone) {
  return listScheduled(phone).filter(({ id }) => id.startsWith("alert-"));
}

function remindOf(phone, { url }) {
  const key = PassParams.parse({ id: url.split("/")[2] }).id;
  const pass = findObjectPass(phone.catalog.getState().catalog, key, UTRECHT);
  return phone.reminders.add({ kind: "pass", pass });
}

/** Objects that come over soon after the ISS, each fainter than the last. */
async function watchFollowers(count) {
  const followers = range(1, count + 1).map((noradId) => ({
    noradId,
    standardMagnitude: 1 + noradId / 10,
    elements: { meanAnomaly: ISS_ELEMENTS.meanAnomaly - 4 * noradId },
  }));
  const phone = await turnOn([...followers, ISS]);
  for (const { noradId } of followers) await phone.sightingAlerts.setObject(noradId, true);
  return phone;
}

test("the first alert skips a low sighting, and comes ten minutes before a good one", async () => {
  const [first] = listAlerts(await turnOn());

  expect((FIRST_MS - first.atMs) / MINUTE_MS).toBeCloseTo(10, 0);
  expect(first).toMatchObject({
    title: "ISS passes over",
    body: expect.stringMatching(/^About 19:18, .*, three minutes, brighter than any star\.$/),
  });
});

test("alerts are scheduled though the phone is locked at once, which stops Android's timers", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  onTestFinished(() => vi.useRealTimers());
  const phone = createPhone();
  sync(phone, [ISS]);

  void phone.sightingAlerts.setOn(true);
  await setImmediate();
  phone.lifecycle.setActive(false);
  await setImmediate();

  expect(listAlerts(phone)).not.toEqual([]);
});

test("the last notification, at noon in two weeks, asks for the app to be opened", async () => {
  expect(listScheduled(await turnOn()).at(-1)).toMatchObject({
    title: "Your sighting alerts are running out",
    atMs: Date.parse("2027-01-28T12:00:00+01:00"),
    canWait: true,
  });
});

test("turning the switch off cancels everything", async () => {
  const phone = await turnOn();

  await phone.sightingAlerts.setOn(false);

  expect(listScheduled(phone)).toEqual([]);
});

test("one station can be muted while the switch stays on", async () => {
  const phone = await turnOn([ISS, { ...LATER_ISS, noradId: 48_274, name: "Tiangong" }]);

  await phone.sightingAlerts.setObject(ISS.noradId, false);

  expect(new Set(listAlerts(phone).map(({ title }) => title))).toEqual(
    new Set(["Tiangong passes over"]),
  );
});

test("an object that is too faint for the user's sky gets no alert", async () => {
  expect(listAlerts(await turnOn([{ ...ISS, standardMagnitude: 8 }]))).toEqual([]);
});

test("quiet hours go by the phone's clock, and silence only what falls in them", async () => {
  const phone = await turnOn();
  const all = listAlerts(phone);
  const beforeEleven = all.filter(({ atMs }) => new Date(atMs).getUTCHours() + 5 < 23);

  phone.localization.timeSettings = { timeZone: "Asia/Karachi", uses24HourClock: true };
  phone.timeFormat.refresh();
  await phone.scheduler.refresh();

  expect(beforeEleven.length).toBeLessThan(all.length);
  expect(listAlerts(phone)).toEqual(beforeEleven);
});

test("a sighting before dawn is announced only once quiet hours are off", async () => {
  const phone = await turnOn();
  phone.localization.timeSettings = { timeZone: "Australia/Sydney", uses24HourClock: true };
  phone.places.setManual({ observer: { latDeg: -34, lonDeg: 151, heightM: 0 }, label: "Sydney" });
  await phone.sightingAlerts.refresh();
  const countEarly = () => listAlerts(phone).filter(({ body }) => / 0[0-6]:/.test(body)).length;
  expect(countEarly()).toBe(0);

  await phone.sightingAlerts.setQuietHours({ quietFromHour: null });

  expect(countEarly()).toBeGreaterThan(0);
});

test("a night gets three alerts at most, and keeps its brightest", async () => {
  const alerts = listAlerts(await watchFollowers(4));

  const perNight = countBy(alerts, ({ atMs }) => Math.round(atMs / DAY_MS));
  expect(Math.max(...Object.values(perNight))).toBe(3);
  expect(alerts[0].title).toBe("ISS passes over");
});

test("alerts that have gone off leave no room for more that night", async () => {
  const phone = await watchFollowers(4);
  const before = listAlerts(phone);
  phone.clock.moveTo(before[2].atMs);

  await phone.scheduler.refresh();

  expect(listAlerts(phone)).toEqual(before);
});

test("a pass that has a reminder gets no alert as well", async () => {
  const phone = await turnOn();

  await remindOf(phone, listAlerts(phone)[0]);

  expect(listScheduled(phone).filter(({ atMs }) => atMs < FIRST_MS)).toHaveLength(1);
});

test("new elements move an alert", async () => {
  const phone = await turnOn();

  sync(phone, [LATER_ISS]);
  await phone.sightingAlerts.refresh();

  expect((FIRST_MS - listAlerts(phone)[0].atMs) / MINUTE_MS).toBeCloseTo(7, 0);
});

test("the user's own, newer elements move an alert too", async () => {
  const phone = await turnOn();
  const [before] = listAlerts(phone);

  phone.ownElements.add([{ ...LATER_ISS, elements: { ...ISS_ELEMENTS, ...LATER_ISS.elements } }]);
  await phone.sightingAlerts.refresh();

  expect((listAlerts(phone)[0].atMs - before.atMs) / MINUTE_MS).toBeCloseTo(3, 0);
});

test("an alert that has gone off does not come again when new elements delay its pass", async () => {
  const phone = await turnOn();
  const [first, second] = listAlerts(phone);
  phone.clock.moveTo(first.atMs + MINUTE_MS);

  sync(phone, [LATER_ISS]);
  await phone.sightingAlerts.refresh();

  expect(listAlerts(phone).filter(({ atMs }) => atMs < second.atMs)).toEqual([first]);
});

test("a new place replaces the old one's alerts", async () => {
  const phone = await turnOn();

  phone.places.setManual({ observer: { latDeg: 78, lonDeg: 15, heightM: 0 }, label: "Svalbard" });
  await phone.sightingAlerts.refresh();

  expect(listAlerts(phone)).toEqual([]);
});

test("reminders take their slots first, and the notice then comes before the alerts end", async () => {
  const phone = await watchFollowers(2);
  const all = listAlerts(phone);
  const launch = { name: "A", date: "2027-03-01T12:00:00Z", precision: "minute", status: "go" };
  const reminders = range(MAX_REMINDERS).map((id) => ({
    ...launch,
    kind: "launch",
    id,
    dueMs: null,
  }));
  phone.reminders.setState({ reminders });

  await phone.scheduler.refresh();

  expect(listScheduled(phone)).toHaveLength(MAX_SCHEDULED);
  expect(listAlerts(phone)).toEqual(all.slice(0, 13));
  expect(phone.notifications.scheduled.get("alerts-run-out").atMs).toBeLessThan(all[13].atMs);
});

test("after a restart the alerts are scheduled again from storage, with no search", async () => {
  const storage = createMemoryStorage();
  const before = listScheduled(await turnOn([ISS], { storage }));
  const phone = createPhone({ storage });

  await phone.scheduler.refresh();

  expect(listScheduled(phone)).toEqual(before);
});

test("two satellites of one launch that are in no train get an alert each", async () => {
  const phone = await turnOn(makeBatch([0, 60], { firstId: 1, standardMagnitude: 1 }));

  await phone.sightingAlerts.setObject(1, true);
  await phone.sightingAlerts.setObject(2, true);

  expect(listAlerts(phone).filter(({ atMs }) => atMs < FIRST_MS)).toHaveLength(2);
});

function makeTrain(firstId) {
  return makeBatch([0, 10, 20, 30, 40], { firstId, standardMagnitude: 2 });
}

test("a train gets one alert, though one of its satellites is watched too", async () => {
  const phone = await turnOn(makeTrain(100_001));

  await phone.sightingAlerts.setObject(100_003, true);

  expect(listAlerts(phone).filter(({ atMs }) => atMs < FIRST_MS)).toMatchObject([
    { title: "Starlink train passes over", body: expect.stringContaining("5 lights") },
  ]);
});

test("a train keeps its alert beside a reminder of the stage that launched it", async () => {
  const [stage] = makeBatch([120], { firstId: 100_006, type: "rocket_body" });
  const phone = await turnOn([...makeTrain(100_001), stage]);
  const [first] = listAlerts(phone);

  await remindOf(phone, { url: first.url.replace("100001", "100006") });

  expect(listAlerts(phone)[0]).toEqual(first);
});

test("a reminder of any satellite of a train takes the place of the train's alert", async () => {
  const phone = await turnOn(makeTrain(100_001));
  const [first] = listAlerts(phone);

  await remindOf(phone, { url: first.url.replace("100001", "100003") });

  expect(listAlerts(phone)).not.toContainEqual(first);
});

test("a reminder of an early train follows it to its catalogued numbers", async () => {
  const phone = await turnOn(makeTrain(799_500_001));
  await remindOf(phone, listAlerts(phone)[0]);

  sync(phone, makeTrain(100_001));
  await phone.sightingAlerts.refresh();

  expect(listScheduled(phone).filter(({ atMs }) => atMs < FIRST_MS)).toMatchObject([
    { id: expect.stringMatching(/^100001-/), title: "Starlink train passes over" },
  ]);
});

test("woken with a locked keychain, the app fetches new orbits and schedules further ahead", async () => {
  const replies = {
    "/catalog": toCatalogReply([LATER_ISS]),
    "/elements": { elements: toElementColumns([LATER_ISS]) },
  };
  const fetch = async ({ url }) => Response.json(replies[new URL(url).pathname]);
  const phone = createPhone({ network: { fetch } });
  await phone.catalog.sync();
  await phone.sightingAlerts.setOn(true);
  await phone.session.signIn({ token: "secret", user: { id: "1", handle: "vega" } });
  phone.secrets.get = () => Promise.reject(new Error("User interaction is not allowed"));
  phone.clock.moveTo(START_MS + 3 * DAY_MS);

  await refreshWhileClosed(phone);

  expect(listScheduled(phone).at(-1).atMs).toBe(Date.parse("2027-01-31T12:00:00+01:00"));
  expect(phone.session.isSignedIn()).toBe(true);
});

test("woken within hours of a sync, the app downloads nothing", async () => {
  const fetch = vi.fn();
  const phone = await turnOn([ISS], { network: { fetch } });
  phone.clock.moveTo(START_MS + 6 * HOUR_MS);

  await refreshWhileClosed(phone);

  expect(fetch).not.toHaveBeenCalled();
});
