import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { formatLibraryLaunch } from "@skyglint/dev/feeds/launch-library";
import { toLaunchId } from "@skyglint/dev/sample/launches/schedule";

import { hoursOn, startWithPlayer } from "../support/notifications";

const LIFTOFF_HOUR = 2;
const PLAN = { name: "Tidewatch 4", date: hoursOn(LIFTOFF_HOUR) };
const ID = toLaunchId(PLAN.name);
const REFRESH_PATH = `/launch-library/launches/${ID}/`;

function answerRefresh(server, change) {
  server.feeds.script({ path: REFRESH_PATH, body: formatLibraryLaunch({ ...PLAN, ...change }) });
}

function countRefreshes(server) {
  return server.feeds.requests.filter((request) => request.startsWith(REFRESH_PATH)).length;
}

async function startWithLaunch(change, subscriptions = [{ kind: "launch", enabled: true }]) {
  const server = await startWithPlayer({ subscriptions });
  await server.schedule({ ...PLAN, ...change });
  answerRefresh(server, change);
  return server;
}

test("a launch is announced once, an hour before", async () => {
  const server = await startWithLaunch();
  expect(await server.announce(0.99)).toEqual([]);
  expect(await server.announce(1)).toEqual([
    {
      title: "Launch within the hour: Tidewatch 4",
      body: "Falcon 9 is set to lift off from Cape Canaveral SFS, FL, USA on 2 January at 23:00 UTC.",
      url: `/launch/${ID}`,
    },
  ]);
  expect(await server.announce(1.5)).toEqual([]);
});

test.each([
  ["go", 0],
  ["in_flight", 1],
  ["success", 1],
  ["deployed", 1],
  ["partial_failure", 1],
  ["hold", 0],
  ["failure", 0],
])("at liftoff, a launch that is now %s gets %i", async (status, count) => {
  const server = await startWithLaunch();
  await server.announce(1);
  answerRefresh(server, { status });
  const pushes = await server.announce(LIFTOFF_HOUR);
  expect(pushes.map(({ title }) => title)).toEqual(Array(count).fill("Liftoff: Tidewatch 4"));
});

test("a hold that the check for liftoff finds shows on the launch's page", async () => {
  const server = await startWithLaunch();
  answerRefresh(server, { status: "hold" });
  await server.announce(LIFTOFF_HOUR);
  expect((await server.api.get(`/launches/${ID}`)).body.status).toBe("hold");
});

test("a launch scrubbed to the next day gets no liftoff", async () => {
  const server = await startWithLaunch();
  answerRefresh(server, { date: hoursOn(26) });
  expect(await server.announce(LIFTOFF_HOUR)).toEqual([]);
});

test("liftoff waits until Launch Library can confirm it", async () => {
  const server = await startWithLaunch();
  server.feeds.script({ path: REFRESH_PATH, status: 500 });
  expect(await server.announce(LIFTOFF_HOUR)).toEqual([]);

  answerRefresh(server, { status: "in_flight" });

  expect(await server.announce(2.1)).toMatchObject([
    { body: expect.stringContaining("lifted off") },
  ]);
});

test.each([
  ["in_flight", 1],
  ["go", 4],
])("a launch that is %s after its time costs %i of the hour's requests", async (status, count) => {
  const server = await startWithLaunch();
  answerRefresh(server, { status });
  for (const minute of range(-2, 34)) await server.announce(LIFTOFF_HOUR + minute / 60);
  expect(countRefreshes(server)).toBe(count);
});

test("a launch that is Go at its time, is scrubbed and flies two days later is told as it happened", async () => {
  const server = await startWithLaunch();
  const secondAttempt = { ...PLAN, date: hoursOn(50) };
  const pushes = [await server.announce(1), await server.announce(LIFTOFF_HOUR)];

  await server.schedule(secondAttempt);
  answerRefresh(server, { ...secondAttempt, status: "in_flight" });
  pushes.push(await server.announce(49), await server.announce(50));

  expect(pushes.map(({ length }) => length)).toEqual([1, 0, 1, 1]);
  expect((await server.readInbox()).notifications.map(({ body }) => body)).toEqual([
    expect.stringMatching(/lifted off .* 4 January/),
    expect.stringMatching(/is set to lift off .* 4 January/),
    expect.stringMatching(/is set to lift off .* 2 January/),
  ]);
});

test("a slip of twenty minutes brings no second warning", async () => {
  const server = await startWithLaunch();
  await server.announce(1);
  await server.schedule({ ...PLAN, date: hoursOn(LIFTOFF_HOUR + 1 / 3) });
  expect(await server.announce(1.5)).toEqual([]);
});

test.each([
  [30, 1],
  [31, 0],
])("a liftoff %i minutes ago gets %i", async (minutes, count) => {
  const server = await startWithLaunch();
  answerRefresh(server, { status: "success" });
  expect(await server.announce(LIFTOFF_HOUR + minutes / 60)).toHaveLength(count);
});

test.each(["hold", "to_be_confirmed"])("a launch that is %s gets no warning", async (status) => {
  const server = await startWithLaunch({ status });
  expect(await server.announce(1.5)).toEqual([]);
});

test("a placeholder date gets no push, before it or at it", async () => {
  const server = await startWithLaunch({ date: new Date("2027-03-31T00:00Z"), precision: "month" });
  for (const time of ["2027-03-30T23:30Z", "2027-03-31T00:00Z"]) {
    server.clock.holdAt(new Date(time));
    expect(await server.runJob("events")).toBe("succeeded");
  }
  expect(server.push.sent).toEqual([]);
});

test("launches are neither announced nor refreshed until a player chooses them", async () => {
  const server = await startWithLaunch({}, []);
  expect([...(await server.announce(1)), ...(await server.announce(LIFTOFF_HOUR))]).toEqual([]);
  expect(countRefreshes(server)).toBe(0);
});
