import { act, screen } from "@testing-library/react-native";

import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";
import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { toLaunchId } from "@skyglint/dev/sample/launches/schedule";

import { findCount, pressButton } from "../support/app/globe";
import { findRow, scrollDownTo } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { createRideshare } from "../support/app/rideshare";
import { serverForFile } from "../support/app/server";

const server = serverForFile({
  catalog: createRideshare(60),
  jobs: ["catalog", "past-launches", "launch-schedule", "news"],
});

async function publishSchedule(launches) {
  await server.scriptFeed({
    path: "/launch-library/launches/upcoming",
    body: formatLibraryPage(launches),
  });
  await server.runJob("launch-schedule");
}

afterEach(async () => {
  await server.resetFeeds();
  await server.runJob("launch-schedule");
});

test("the next firm launch counts down", async () => {
  const app = await openApp(server, { route: "/events" });
  const card = await findRow("Starlink Group 21-4");
  expect(card.getByText("T−3:20:00")).toBeOnTheScreen();

  await app.advance(5 * SECOND_MS);

  expect(card.getByText("T−3:19:55")).toBeOnTheScreen();
});

test("a countdown that has run out claims no liftoff", async () => {
  const app = await openApp(server, { route: `/launch/${toLaunchId("Starlink Group 21-4")}` });
  await screen.findByText("T−3:20:00");

  await app.advance(4 * HOUR_MS);

  expect(screen.getByRole("timer")).toHaveTextContent("Awaiting news");
});

test("a launch on hold says so, and has no countdown", async () => {
  await openApp(server, { route: "/events" });
  const row = await findRow("Tidewatch 3");
  expect(row.getByText("On hold")).toBeOnTheScreen();
  expect(row.queryByRole("timer")).toBeNull();
});

test("a placeholder date shows only its month, with no countdown, in the list and the detail", async () => {
  await publishSchedule([
    { name: "Someday 1", date: new Date("2027-03-31T00:00Z"), precision: "month", status: "go" },
  ]);
  const app = await openApp(server, { route: "/events" });
  expect((await findRow("Someday 1")).getByLabelText("March 2027")).toBeOnTheScreen();
  expect(screen.queryByRole("timer")).toBeNull();

  await pressButton(app, "Someday 1");

  await screen.findByRole("heading", { name: "Someday 1" });
  expect(screen.getByText("March 2027")).toBeOnTheScreen();
  expect(screen.queryByRole("timer")).toBeNull();
});

test("a link to a launch that has left the schedule says so", async () => {
  await publishSchedule([{ name: "Someday 1", date: new Date("2027-03-31T00:00Z") }]);
  await openApp(server, { route: `/launch/${toLaunchId("Progress MS-41")}` });
  expect(await screen.findByText("No longer scheduled for this date")).toBeOnTheScreen();
});

test("recent launches show how they went", async () => {
  const app = await openApp(server, { route: "/events" });
  await pressButton(app, "Recent");
  expect((await findRow("Skua Pathfinder")).getByText("Failure")).toBeOnTheScreen();
  expect(screen.queryByText("Progress MS-41")).toBeNull();
});

test("a launch's objects run on past the first page, to one that has decayed", async () => {
  await openApp(server, { route: "/launch/2021-006" });
  await screen.findByRole("heading", { name: "60 objects" });

  await scrollDownTo("Rider 60");

  expect(screen.getByText("Satellite · 47465 · 2021-006CH · Came down")).toBeOnTheScreen();
});

test("a launch's objects can be shown on the Globe", async () => {
  const app = await openApp(server, { route: "/launch/2021-006" });
  await pressButton(app, "Show on the Globe");
  expect(await screen.findByText("Launch 2021-006")).toBeOnTheScreen();
  expect(await findCount(59)).toBeOnTheScreen();
});

test("a launch that has not flown shows its site, and takes a guest's reminder", async () => {
  const app = await openApp(server, { route: `/launch/${toLaunchId("Crew-16")}` });
  await pressButton(app, "Remind me");
  await screen.findByRole("button", { name: /^Cancel .*reminder$/ });

  expect(app.phone.notifications.scheduled.size).toBe(1);
  expect(screen.getByLabelText("The launch site on the Earth")).toBeOnTheScreen();
  expect(screen.queryByText("When can I see it?")).toBeNull();
});

test("a reminder moves as soon as its open page hears of a slip", async () => {
  const app = await openApp(server, { route: `/launch/${toLaunchId("Crew-16")}` });
  await pressButton(app, "Remind me");
  await publishSchedule([{ name: "Crew-16", date: new Date("2027-01-20T15:00Z") }]);

  await act(() => app.services.queryClient.invalidateQueries());

  expect(await screen.findByText("Cancel 9:45 AM reminder")).toBeOnTheScreen();
});

test("a flown launch answers when it can be seen, and takes no reminder", async () => {
  await openApp(server, { route: "/launch/2021-006" });
  expect(await screen.findByText("Not in the next two weeks")).toBeOnTheScreen();
  expect(screen.queryByText("Remind me")).toBeNull();
});

test("a launch shows its own news", async () => {
  await openApp(server, { route: `/launch/${toLaunchId("Tidewatch 3")}` });
  expect(await screen.findByText("High Winds Put Tidewatch 3 on Hold")).toBeOnTheScreen();
  expect(screen.queryByText(/Clear Skies Forecast/)).toBeNull();
});

test("offline after a restart, a launch that was only listed opens with its objects in orbit", async () => {
  const app = await openApp(server);
  await findCount(59);
  await app.go("/events");
  await pressButton(app, "Recent");
  await app.waitUntilStored("2021-006");
  await app.setOnline(false);
  await app.restart("/events");

  await pressButton(app, "Recent");
  await pressButton(app, /60 objects/);

  expect(await screen.findByText(/Only those still in orbit/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Designator: 2021-006")).toBeOnTheScreen();
  expect(await scrollDownTo("Rider 59")).toBeOnTheScreen();
});

test("events that were never fetched say that there is no connection, and load when it is back", async () => {
  const app = await openApp(server, { route: "/events", offline: true });
  await screen.findByText("No connection");
  await app.setOnline(true);
  expect(await screen.findByText("Starlink Group 21-4")).toBeOnTheScreen();
});
