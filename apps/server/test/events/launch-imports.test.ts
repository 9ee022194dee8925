import { expect, test } from "vitest";

import { DATE_PRECISIONS, isGoodToTheHour } from "@skyglint/api/events/launches";
import { listRecentLaunches, listUpcomingLaunches } from "@skyglint/core/events/launches/read";
import { formatLaunchLog } from "@skyglint/dev/feeds/gcat";
import { formatLibraryPage } from "@skyglint/dev/feeds/launch-library";
import { toLaunchId } from "@skyglint/dev/sample/launches/schedule";
import { startOwnServer } from "@skyglint/tests/support/own-server";

const ALL = { limit: 100, offset: 0 };
const LARK = { name: "Lark", date: new Date("2027-01-03T10:00:00Z") };
const WREN = { name: "Wren", date: new Date("2027-01-05T10:00:00Z") };
const TERN = { name: "Tern", date: new Date("2027-01-09T10:00:00Z") };
const FLOWN = { name: "Swan", date: new Date("2026-12-28T09:44:00Z"), status: "success" };

async function importSchedule(server, launches, options) {
  const body = formatLibraryPage(launches, options);
  server.feeds.script({ path: "/launch-library/launches/upcoming", body });
  expect(await server.runJob("upcoming-launches")).toBe("succeeded");
}

async function importLog(server, timesByTag) {
  const usual = { vehicle: "Vega C", siteCode: "FRGUI", payloads: [{ name: "Payload" }] };
  const launches = Object.entries(timesByTag).map(([tag, time]) => ({
    ...usual,
    tag,
    date: new Date(time),
  }));
  server.feeds.script({ path: "/gcat/derived", body: formatLaunchLog(launches) });
  expect(await server.runJob("past-launches")).toBe("succeeded");
}

async function listUpcomingNames(server) {
  return (await listUpcomingLaunches(server.context, ALL)).rows.map(({ name }) => name);
}

async function listRecentIds(server) {
  return (await listRecentLaunches(server.context, ALL)).rows.map(({ id }) => id);
}

test("upcoming launches are those still to fly, soonest first", async () => {
  const server = await startOwnServer();
  const overdue = { name: "Dodo", date: new Date("2026-12-20T00:00:00Z") };
  await importSchedule(server, [overdue, FLOWN, WREN, LARK]);
  expect(await listUpcomingNames(server)).toEqual(["Lark", "Wren"]);
});

test("a placeholder date is served as good only to its month", async () => {
  const server = await startOwnServer();
  const date = "2027-03-31T00:00:00.000Z";
  await importSchedule(server, [{ ...LARK, date: new Date(date), precision: "month" }]);
  const { body } = await server.api.get(`/launches/${toLaunchId("Lark")}`);
  expect(body).toMatchObject({ date, precision: "month" });
  expect(isGoodToTheHour(body.precision)).toBe(false);
});

test("a launch that leaves the schedule is unlisted, and its link says so", async () => {
  const server = await startOwnServer();
  await importSchedule(server, [LARK, WREN]);
  await importSchedule(server, [WREN]);
  expect(await listUpcomingNames(server)).toEqual(["Wren"]);
  expect((await server.api.get(`/launches/${toLaunchId("Lark")}`)).body.status).toBe("withdrawn");
});

test("a launch that returns to the schedule is listed again", async () => {
  const server = await startOwnServer();
  for (const launches of [[LARK], [WREN], [LARK, WREN]]) await importSchedule(server, launches);
  expect(await listUpcomingNames(server)).toEqual(["Lark", "Wren"]);
});

test("the first page withdraws nothing that belongs on a later one", async () => {
  const server = await startOwnServer();
  await importSchedule(server, [LARK, WREN, TERN]);
  await importSchedule(server, [WREN], { hasMore: true });
  expect(await listUpcomingNames(server)).toEqual(["Wren", "Tern"]);
});

test("the daily job reads every page from the configured address", async () => {
  const server = await startOwnServer();
  const path = "/launch-library/launches/upcoming/?format=json&limit=100&mode=normal&offset=";
  await importSchedule(server, [TERN]);
  server.feeds.script({ path: `${path}0`, body: formatLibraryPage([LARK], { hasMore: true }) });
  server.feeds.script({ path: `${path}100`, body: formatLibraryPage([WREN]) });
  await server.runJob("launch-schedule");
  expect(await listUpcomingNames(server)).toEqual(["Lark", "Wren"]);
});

test("a new object finds its launch before GCAT has it", async () => {
  const server = await startOwnServer();
  await importSchedule(server, [{ ...FLOWN, designatorPrefix: "2026-300" }]);
  await server.runJob("catalog");
  expect((await server.api.get("/objects/101840")).body.launchId).toBe(toLaunchId("Swan"));
});

test.each([
  ["its designator", "2026-300", "2026-12-28T12:00:00Z"],
  ["its time", null, "2026-12-28T09:44:25Z"],
])("a launch that both providers know by %s is listed once", async (_, designatorPrefix, time) => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  await importLog(server, { "2026-299": "2026-12-28T08:00:00Z", "2026-300": time });
  await importSchedule(server, [{ ...FLOWN, designatorPrefix }]);
  expect(await listRecentIds(server)).toEqual(["2026-300", "2026-299"]);
});

test("two launches on one day stay two", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  await importLog(server, { "2026-299": "2026-12-28T08:00:00Z" });
  await importSchedule(server, [FLOWN]);
  expect(await listRecentIds(server)).toEqual([toLaunchId("Swan"), "2026-299"]);
});

test("a merged launch still opens by its old id, under its mission's name", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  await importSchedule(server, [FLOWN]);
  await importLog(server, { "2026-300": FLOWN.date });
  const { body } = await server.api.get(`/launches/${toLaunchId("Swan")}`);
  expect(body).toMatchObject({ id: "2026-300", name: "Swan", objectIds: [101840] });
});

test("a launch that GCAT tags anew is listed once", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  for (const tag of ["2026-F01", "2026-U01"]) {
    await importLog(server, {
      "2026-001": "2026-01-01",
      [tag]: "2026-01-02",
      "2026-002": "2026-01-03",
    });
  }
  expect(await listRecentIds(server)).toEqual(["2026-002", "2026-U01", "2026-001"]);
});

test("a log that is cut short withdraws nothing", async () => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  await importLog(server, { "2026-001": "2026-01-01", "2026-002": "2026-01-03" });
  await importLog(server, { "2026-001": "2026-01-01" });
  expect(await listRecentIds(server)).toEqual(["2026-002", "2026-001"]);
});

const allowTwoRequests = (feeds) => ({
  ...feeds,
  launchLibrary: { ...feeds.launchLibrary, requestsPerHour: 2 },
});

test("two instances share the hour's requests to Launch Library", async () => {
  const first = await startOwnServer({ changeFeeds: allowTwoRequests, jobs: ["launch-schedule"] });
  const second = await startOwnServer({
    changeFeeds: allowTwoRequests,
    databaseUrl: first.databaseUrl,
  });
  await second.runJob("upcoming-launches");
  expect(second.feeds.requests).toEqual([]);
});

test("the sample schedule has a launch at every precision", async () => {
  const server = await startOwnServer({ jobs: ["upcoming-launches"] });
  const { rows } = await listUpcomingLaunches(server.context, ALL);
  expect(new Set(rows.map(({ precision }) => precision))).toEqual(new Set(DATE_PRECISIONS));
});

test("every sample object is on one sample launch", async () => {
  const server = await startOwnServer({ jobs: ["catalog", "past-launches", "launch-schedule"] });
  const { rows } = await listRecentLaunches(server.context, { limit: 10_000, offset: 0 });
  const noradIds = rows.flatMap(({ objectIds }) => objectIds).sort((a, b) => a - b);
  expect(noradIds).toEqual(server.catalog.map(({ noradId }) => noradId));
});
