import { afterAll, afterEach, expect, test } from "vitest";

import { formatNasaFeed } from "@skyglint/dev/feeds/nasa";
import { formatSpaceflightNews } from "@skyglint/dev/feeds/spaceflight-news";
import { createSampleCatalog } from "@skyglint/dev/sample/catalog";
import { toLaunchId } from "@skyglint/dev/sample/launches/schedule";
import { TEST_NOW } from "@skyglint/tests/support/now";
import { startTestServer } from "@skyglint/tests/support/server";

const sample = createSampleCatalog(new Date(TEST_NOW), "small");
const namesakes = [
  "HOPE",
  "DRAGON",
  "SWOT",
  "GHOST-1",
  "TWIN 1",
  "TWIN 1",
  "STARLINK-2026",
  "TURKSAT 6A",
].map((name, index) => ({ ...sample[0], noradId: 80001 + index, name }));
const server = await startTestServer({
  catalog: [...sample, ...namesakes],
  jobs: ["catalog", "past-launches", "launch-schedule", "news"],
});
afterEach(() => server.feeds.reset());
afterAll(() => server.stop());

/** Older than the sample's articles, so that it stays off their pages. */
function createStory() {
  const url = `https://www.example.org/${crypto.randomUUID()}/`;
  return {
    title: "A story",
    url,
    publishedAt: new Date("2026-01-01"),
    source: "Pad Report",
    summary: "In short.",
  };
}

function scriptFullText(story, html) {
  server.feeds.script({ path: "/nasa", body: formatNasaFeed([{ ...story, html }]) });
}

function scriptSummary(story) {
  server.feeds.script({ path: "/spaceflight-news", body: formatSpaceflightNews([story]) });
}

async function importAndOpen(story) {
  await server.runJob("news");
  const { articles } = (await server.api.get("/news?limit=100")).body;
  const matches = articles.filter(({ url }) => url.includes(story.url.split("/")[3]));
  expect(matches).toHaveLength(1);
  return (await server.api.get(`/news/${matches[0].id}`)).body;
}

async function listTitles(query) {
  return (await server.api.get(`/news?${query}`)).body.articles.map(({ title }) => title);
}

test("news from both feeds is paged, latest first", async () => {
  expect((await server.api.get("/news?limit=2")).body).toMatchObject({
    articles: [
      { source: "Pad Report", fullText: false, publishedAt: "2027-01-02T20:00:00.000Z" },
      { source: "NASA", fullText: true, bodyMd: expect.stringContaining("## Why the station") },
    ],
    nextOffset: 2,
  });
});

test("news can be narrowed to an object", async () => {
  expect(await listTitles("noradId=27607")).toEqual([
    "SO-50 Is Still the Best First Contact in Amateur Radio",
  ]);
});

test("news can be narrowed to a launch", async () => {
  expect(await listTitles(`launchId=${toLaunchId("Tidewatch 3")}`)).toEqual([
    "High Winds Put Tidewatch 3 on Hold",
  ]);
});

test("an unknown launch has no news", async () => {
  expect(await listTitles("launchId=1900-001")).toEqual([]);
});

test("an unknown article is not found", async () => {
  expect((await server.api.get("/news/nothing")).status).toBe(404);
});

test.each([
  ["The International Space Station passed over.", ["ISS (ZARYA)"]],
  ["Hubble’s view is sharp.", ["HST"]],
  ["These Landsat 9 images are new.", ["LANDSAT 9"]],
  [
    'Data from <a href="/s">Sentinel-2A</a> and <b>NOAA-20</b>.',
    ["SENTINEL-2A", "NOAA 20 (JPSS-1)"],
  ],
  ["Türksat 6A is in its slot.", ["TURKSAT 6A"]],
  ["NASA’s Terra satellite saw it.", ["TERRA"]],
  ["It was seen by the SWOT mission.", ["SWOT"]],
  ["Hope remains, and we hope for the best. HOPE IS HIGH.", []],
  ["The Dragon spacecraft docked.", []],
  ["Edwin Hubble gave us the Hubble constant.", []],
  ["Firefly’s Blue Ghost 1 landed.", []],
  ["Twin 1 is the name of two satellites.", []],
  ["The Starlink 2026 report is out.", []],
  ["With Landsat, 9 in 10 fields are mapped.", []],
  ['See <a href="https://example.org/ISS/Landsat-9">this</a>.', []],
])("%j is tagged with %j", async (html, names) => {
  const story = createStory();
  scriptFullText(story, html);
  expect((await importAndOpen(story)).objects.map(({ name }) => name)).toEqual(names);
});

test("a mission that the text names is tagged", async () => {
  const story = createStory();
  scriptFullText(story, "<p>NASA’s SpaceX Crew-16 is ready.</p>");
  expect((await importAndOpen(story)).launches).toMatchObject([
    { name: "Crew-16", vehicle: "Falcon 9" },
  ]);
});

test("an article in both feeds is one, with NASA's text and the other's launch", async () => {
  const story = createStory();
  const launchIds = [toLaunchId("Galileo L18")];
  scriptFullText(story, "<p>In full.</p>");
  scriptSummary({
    ...story,
    url: `${story.url.replace("www.", "").slice(0, -1)}?utm_source=x`,
    launchIds,
  });
  expect(await importAndOpen(story)).toMatchObject({ bodyMd: "In full.", launchIds });
});

test("a full text outlasts its place in NASA's feed", async () => {
  const story = createStory();
  scriptFullText(story, "<p>In full.</p>");
  await server.runJob("news");
  server.feeds.reset();
  scriptSummary(story);
  expect((await importAndOpen(story)).bodyMd).toBe("In full.");
});

test("a tag follows its launch through a merge", async () => {
  const story = { ...createStory(), title: "Nimbus flies" };
  scriptSummary({ ...story, launchIds: [toLaunchId("2026-300")] });
  expect((await importAndOpen(story)).launchIds).toEqual(["2026-300"]);
  expect(await listTitles("launchId=2026-300")).toEqual(["Nimbus flies"]);
});

test("a launch that would not open gets no tag", async () => {
  const story = createStory();
  scriptSummary({ ...story, launchIds: [toLaunchId("Never heard of")] });
  expect((await importAndOpen(story)).launchIds).toEqual([]);
});

test("NASA's failure does not stop Spaceflight News", async () => {
  const story = createStory();
  server.feeds.script({ path: "/nasa", status: 500 });
  scriptSummary(story);
  expect((await importAndOpen(story)).bodyMd).toBe("In short.");
});

test("Spaceflight News's failure does not stop NASA", async () => {
  const story = createStory();
  server.feeds.script({ path: "/spaceflight-news", status: 500 });
  scriptFullText(story, "<p>In full.</p>");
  expect((await importAndOpen(story)).bodyMd).toBe("In full.");
});

test("a NUL character, however it is spelt, does not cost the article", async () => {
  const story = { ...createStory(), summary: "A&#0;B\0" };
  scriptFullText(story, "<p>A&#0;B\0</p>");
  expect((await importAndOpen(story)).bodyMd).toMatch(/^A.?B$/);
});
