import { expect, test } from "vitest";

import { formatLaunchLog } from "@skyglint/dev/feeds/gcat";

import { ISS, SO_50, startWithObjects } from "../support/catalog";

const OWN_LAUNCH = { launchDate: "2026-04-11", launchSite: "AFETR" };
const FREIGHTER = { ...SO_50, ...OWN_LAUNCH, noradId: 80001, intlDesignator: "2026-079A" };
const CUBESAT = { ...ISS, noradId: 80002, name: "LARK", intlDesignator: "1998-067YP" };
const NOT_IN_GCAT = { ...CUBESAT, noradId: 80003, intlDesignator: "1998-067YQ" };
const DEBRIS = { ...CUBESAT, noradId: 80004, intlDesignator: "1998-067YR", type: "debris" };

function toLaunch(payloads) {
  const { intlDesignator, launchDate, launchSite: siteCode } = payloads[0];
  const tag = intlDesignator.slice(0, 8);
  return { tag, date: new Date(launchDate), vehicle: "Rocket", siteCode, payloads };
}

async function startAfter(jobs = ["catalog", "past-launches"]) {
  const server = await startWithObjects([ISS, FREIGHTER, CUBESAT, NOT_IN_GCAT, DEBRIS], {
    jobs: [],
  });
  const body = formatLaunchLog([toLaunch([ISS]), toLaunch([FREIGHTER, CUBESAT])]);
  server.feeds.script({ path: "/gcat/derived", body });
  for (const job of jobs)
    expect(await server.runJob(job), server.logLines.at(-2)).toBe("succeeded");
  return server;
}

test.each([
  ["catalog", "past-launches"],
  ["past-launches", "catalog"],
])("after %s and %s, a released satellite has its own launch's date and site", async (...jobs) => {
  const server = await startAfter(jobs);
  expect(await server.read("/objects/80002")).toMatchObject({
    ...OWN_LAUNCH,
    launchId: "2026-079",
    addedAt: "2026-04-11T00:00:00.000Z",
  });
});

test("phones get the corrected date in their next delta", async () => {
  const server = await startAfter(["catalog"]);
  const { cursor } = await server.read("/catalog");
  await server.runJob("past-launches");
  expect((await server.read(`/catalog?since=${cursor}`)).objects).toMatchObject({
    noradId: [80002],
    launchDate: ["2026-04-11"],
  });
});

test("the next import of the catalog leaves the correction alone", async () => {
  const server = await startAfter();
  const { cursor } = await server.read("/catalog");
  await server.runJob("catalog");
  expect((await server.read(`/catalog?since=${cursor}`)).objects.noradId).toEqual([]);
});

test("a released satellite that GCAT does not list has no known launch", async () => {
  const server = await startAfter();
  expect(await server.read("/objects/80003")).toMatchObject({
    launchDate: null,
    launchSite: null,
    launchId: null,
  });
});

test("the station's launch lists the station and its debris, and nothing that it released", async () => {
  const server = await startAfter();
  expect((await server.read("/launches/1998-067")).objectIds).toEqual([25544, 80004]);
});
