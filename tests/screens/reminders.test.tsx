import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { MAX_REMINDERS } from "@/lib/notifications/reminders";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
import { keepOnRealTime } from "@skyglint/dev-app/real-time-notifications";

import {
  at,
  findPassRows,
  ISS,
  openAt,
  readLabel,
  SO_50,
  SO_50_PASS,
  travelTo,
} from "../support/app/passes";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

const CREW_DRAGON = 100_882;
const RISE_MS = at("17:56:44");
const SILENCED = "Notifications are off for Skyglint, so it cannot remind you.";

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

function listScheduled({ phone }) {
  return [...phone.notifications.scheduled.values()];
}

/** How long before the rise each notification is due, to the nearest five seconds. */
function listLeadsS(app) {
  return listScheduled(app).map(({ atMs }) =>
    Math.abs(5 * Math.round((RISE_MS - atMs) / (5 * SECOND_MS))),
  );
}

async function pressRemindMe({ time = "17:00:00", ...options } = {}) {
  const app = await openAt(server, time, SO_50_PASS, options);
  await app.user.press(await screen.findByText("Remind me"));
  return app;
}

async function openWithReminder(options) {
  const app = await pressRemindMe(options);
  await waitFor(() => expect(app.readToasts()).toContain("Reminder set"));
  return app;
}

test("a guest is reminded five minutes before a faint pass rises, with the time of day in the text", async () => {
  const app = await openWithReminder();

  expect(listLeadsS(app)).toEqual([300]);
  expect(listScheduled(app)[0]).toMatchObject({
    title: "SO-50 passes over",
    body: expect.stringMatching(/too faint to see by eye\. Rises at 17:56 UTC /),
  });
  expect(screen.getByText("Cancel 17:51 UTC reminder")).toBeOnTheScreen();
});

test("a pass keeps its one reminder before, during and at the end of it", async () => {
  const app = await openWithReminder({ time: "17:56:00" });

  for (const time of ["17:56:10", "18:03:40", "18:10:00"]) {
    await app.advance(at(time) - server.nowMs);
    await app.restart(`/object/${SO_50}`);

    const marked = (await findPassRows())
      .map(readLabel)
      .filter((label) => label.includes("Reminder set"));
    expect(marked).toEqual([expect.stringContaining("Rises at 17:56 UTC")]);
    expect(listLeadsS(app)).toEqual([0]);
  }
});

test("a station's pass has the reminder that was set from a craft docked to it", async () => {
  const app = await openAt(server, "21:00:00", `/object/${CREW_DRAGON}`);
  await app.user.press((await findPassRows())[0]);
  await app.user.press(await screen.findByText("Remind me"));
  await screen.findByText(/^Cancel .* reminder$/);

  await app.go(`/object/${ISS}`);

  expect(readLabel((await findPassRows())[0])).toContain("Reminder set");
});

test("a reminder that has gone off does not go off again at the start", async () => {
  const app = await openWithReminder();

  await app.advance(55 * MINUTE_MS);
  await app.restart(SO_50_PASS);

  await screen.findByText("Work it by radio");
  expect(listLeadsS(app)).toEqual([300]);
});

test("a reminder follows the pass when a sync brings new elements", async () => {
  const app = await openWithReminder();

  app.services.catalog.setState(({ catalog }) => {
    const epochMs = catalog.elements.epochMs.map((timeMs) => timeMs + MINUTE_MS);
    return { catalog: { ...catalog, elements: { ...catalog.elements, epochMs } } };
  });

  await waitFor(() => expect(listLeadsS(app)).toEqual([expect.closeTo(240, -1.5)]));
});

test("a reminder pauses where its pass does not happen, and resumes back home", async () => {
  const app = await openWithReminder();
  await app.go("/reminders");

  await travelTo(app, -31, 152);
  await screen.findByText(/Paused/);
  await waitFor(() => expect(listScheduled(app)).toEqual([]));

  await travelTo(app, 52, 5);
  await waitFor(() => expect(listLeadsS(app)).toEqual([300]));
});

test("choosing more notice moves the reminders that are already set", async () => {
  const app = await openWithReminder();
  await app.go("/reminders");

  pickOption("When to remind", "15 minutes before a pass");

  await waitFor(() => expect(listLeadsS(app)).toEqual([900]));
});

test("a reminder is cancelled from the list", async () => {
  const app = await openWithReminder();
  await app.go("/reminders");

  await app.user.press(
    await screen.findByLabelText("Cancel the reminder for SO-50, Today, 17:56 UTC"),
  );

  expect(await screen.findByText("No reminders")).toBeOnTheScreen();
  await waitFor(() => expect(listScheduled(app)).toEqual([]));
});

test("a reminder leaves the list once its pass is over", async () => {
  const app = await openWithReminder();

  await app.advance(71 * MINUTE_MS);
  await app.go("/reminders");

  expect(await screen.findByText("No reminders")).toBeOnTheScreen();
});

test("tapping a reminder opens its pass, though the app was closed and is offline", async () => {
  const app = await openWithReminder();
  await app.setOnline(false);
  app.close();

  await app.tapNotification(listScheduled(app)[0].url);
  await app.restart();

  expect(await screen.findByText(/^Today, 17:56 UTC/)).toBeOnTheScreen();
});

test("a refused permission is explained, with the way to Settings", async () => {
  const app = await pressRemindMe({
    permissions: { notifications: "askable" },
    prepare: ({ notifications }) => (notifications.permission.answer = "blocked"),
  });

  expect(await screen.findByText(SILENCED)).toBeOnTheScreen();
  await app.user.press(screen.getByText("Settings"));

  expect(app.phone.system.openSettings).toHaveBeenCalled();
  expect(listScheduled(app)).toEqual([]);
});

test("the list warns when notifications have since been turned off", async () => {
  const app = await openWithReminder();
  await app.go("/reminders");

  await app.setPermission("notifications", "blocked");

  expect(await screen.findByText(SILENCED)).toBeOnTheScreen();
});

test("a reminder that the phone will not take is not shown as set", async () => {
  const app = await pressRemindMe({
    prepare: ({ notifications }) =>
      (notifications.schedule = () => Promise.reject(new Error("No room"))),
  });

  await waitFor(() => expect(app.readToasts()).toEqual(["Could not set the reminder"]));
  expect(screen.getByText("Remind me")).toBeOnTheScreen();
});

test("no more reminders are taken than a phone will keep", async () => {
  const reminders = range(1, MAX_REMINDERS + 1).map((day) => ({
    kind: "pass",
    noradId: ISS,
    carrierId: ISS,
    name: "ISS",
    peakMs: RISE_MS + day * DAY_MS,
    dueMs: null,
  }));

  const app = await pressRemindMe({
    prepare: (services) => services.reminders.setState({ reminders }),
  });

  await waitFor(() => expect(app.readToasts()).toEqual(["At most 50 reminders"]));
});

test("on a clock set back to replay recordings, the reminder is due in real time", async () => {
  const app = await openWithReminder({
    prepare: ({ notifications }) =>
      Object.assign(notifications, keepOnRealTime({ ...notifications }, -5 * DAY_MS)),
  });

  expect(new Date(listScheduled(app)[0].atMs).toISOString()).toMatch(/^2027-01-07T17:51:4/);
});

test("a waiting reminder is reworded for the phone's new zone and clock", async () => {
  const app = await openWithReminder({ settings: { utcTimes: false } });
  expect(listScheduled(app)[0].body).toMatch(/Rises at 12:56\sPM/);

  await app.setActive(false);
  app.phone.localization.timeSettings = { timeZone: "Europe/Amsterdam", uses24HourClock: true };
  await app.setActive(true);

  await waitFor(() => expect(listScheduled(app)[0].body).toMatch(/Rises at 18:56 in/));
});
