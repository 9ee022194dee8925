import { afterAll, expect, test } from "vitest";

import { readRecording } from "@skyglint/dev/feeds/source";
import { parseLaunchLog } from "@skyglint/feeds/gcat/launch-log";
import { parseSites } from "@skyglint/feeds/gcat/sites";
import { parseLibraryPage } from "@skyglint/feeds/launch-library";
import { parseNasaNews } from "@skyglint/feeds/news/nasa";
import { parseSpaceflightNews } from "@skyglint/feeds/news/spaceflight-news";

import { startTestServer } from "../support/server";
import { RECORDINGS } from "./folders";

const read = (path) => readRecording({ folder: RECORDINGS }, path);

const server = await startTestServer({
  recordings: RECORDINGS,
  now: (await read("recorded-at.txt")).trim(),
  jobs: [
    "catalog",
    "transmitters",
    "past-launches",
    "upcoming-launches",
    "launch-schedule",
    "news",
  ],
});
afterAll(() => server.stop());

async function search(query) {
  return (await server.api.get(`/launches?${new URLSearchParams(query)}`)).body;
}

const { articles } = (await server.api.get("/news")).body;

test.each([
  ["gcat/launchlog.tsv", 7499, parseLaunchLog],
  ["gcat/sites.tsv", 715, parseSites],
  ["launch-library/upcoming.json", 100, parseLibraryPage],
  ["launch-library/upcoming-page-2.json", 100, parseLibraryPage],
  ["launch-library/previous.json", 100, parseLibraryPage],
  ["news/nasa.xml", 7, parseNasaNews],
  ["news/spaceflight-news.json", 5, parseSpaceflightNews],
])("%s gives %i rows and skips none", async (path, count, parse) => {
  const { rows, skipped } = await parse(await read(path));
  expect([rows.length, skipped]).toEqual([count, 0]);
});

test("2021-01-24 gives the Falcon 9 launch 2021-006 with its 148 objects", async () => {
  const { launches } = await search({ from: "2021-01-24", to: "2021-01-24" });
  expect(launches).toMatchObject([{ designatorPrefix: "2021-006", vehicle: "Falcon 9" }]);
  expect(launches[0].objectIds).toHaveLength(148);
});

test("all but three of the 71,849 objects are on exactly one launch", async () => {
  const noradIds = [];
  let offset = 0;
  while (offset !== null) {
    const page = await search({ limit: 100, offset });
    noradIds.push(...page.launches.flatMap(({ objectIds }) => objectIds));
    offset = page.nextOffset;
  }
  expect([noradIds.length, new Set(noradIds).size]).toEqual([71_846, 71_846]);
});

test.each([
  [69798, { launchId: "2026-079", launchDate: "2026-04-11", launchSite: "AFETR" }],
  [63523, { launchId: "2024-211", launchDate: "2024-11-15", launchSite: "WSC" }],
])("%i, released from a station, has its own launch's date and site", async (noradId, launch) => {
  expect((await server.api.get(`/objects/${noradId}`)).body).toMatchObject(launch);
});

test("the ISS went up with its rocket stage and no other satellite", async () => {
  const { objects } = (await server.api.get("/launches/1998-067?limit=3")).body;
  expect(objects.map(({ type }) => type)).toEqual(["payload", "rocket_body", "debris"]);
});

test("no launch that both providers know is listed twice", async () => {
  expect((await search({ to: "2026-12-31" })).total).toBe(7499);
});

test.each([
  [{ vehicle: "falcon 9", to: "2010-06-30" }, "2010-026"],
  [{ vehicle: "falcon9", to: "2010-06-30" }, "2010-026"],
  [{ vehicle: "long march", to: "1970-12-31" }, "1970-034"],
  [{ vehicle: "saturn 5", site: "kennedy space centre", to: "1969-07-31" }, "1969-059"],
  [{ site: "baikonur", to: "1957-10-31" }, "1957-001"],
  [{ site: "cape canaveral", to: "1958-02-01" }, "1958-001"],
  [{ site: "kourou", vehicle: "ariane 5", to: "2021-12-31" }, "2021-130"],
  [{ designator: "1998-067a" }, "1998-067"],
  [{ designator: "98067A" }, "1998-067"],
])("the search %j finds %s first", async (query, id) => {
  expect((await search(query)).launches[0].id).toBe(id);
});

test("the news is tagged with what it is about and nothing else", () => {
  const tags = articles.map(({ title, noradIds, launchIds }) => [title, ...noradIds, ...launchIds]);
  expect(tags.filter((row) => row.length > 1)).toEqual([
    [expect.stringContaining("Swift"), 28485],
    [expect.stringContaining("Crew-13"), 25544, "2026-226"],
    [expect.stringContaining("Space Station Research"), 25544],
    [expect.stringContaining("National Park"), 49260],
  ]);
});

test("no article keeps HTML or a part of NASA's web page", () => {
  const bodies = articles.map(({ bodyMd }) => bodyMd).join("\n");
  expect(bodies).not.toMatch(/<\w|&#?\w+;|min read|Discover More|You may also be interested/i);
});
