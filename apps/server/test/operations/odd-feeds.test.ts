import { uniqBy } from "es-toolkit";
import { get } from "es-toolkit/compat";
import fc from "fast-check";
import { expect, test } from "vitest";

import { Aircraft } from "@skyglint/api/sky";
import { fetchAircraft } from "@skyglint/feeds/aircraft";
import {
  listUsualSuspects,
  oddValueFor,
  toOddJson,
  withChanges,
} from "@skyglint/tests/support/odd-values";
import { startOwnServer } from "@skyglint/tests/support/own-server";

const SEED = 1957;
const RUNS = 5;

/** How a reply is taken apart and put together again, and the column of each place in a row. */
function table(separator) {
  return {
    parse: (text) =>
      text
        .trim()
        .split(/\r?\n/)
        .map((line) => line.split(separator)),
    format: (lines) => lines.map((cells) => cells.join(separator)).join("\n"),
    columnOf: ([line, column]) => line > 0 && column,
  };
}

function json(rowDepth) {
  return {
    parse: JSON.parse,
    format: toOddJson,
    columnOf: (place) => place.slice(rowDepth).join(),
  };
}

const RSS_TEXT = /(?<=<title>|<link>|<pubDate>|CDATA\[|<p>|href=")([^<"\]]+)/;

/** In each item, markup and text alternate. */
const rss = {
  parse: (text) => text.split(/(?=<item>)/).map((item) => item.split(RSS_TEXT)),
  format: (items) =>
    items
      .flatMap((parts) =>
        parts.map((part, index) => (index % 2 ? String(part).replaceAll("<", "&lt;") : part)),
      )
      .join(""),
  columnOf: ([item, part]) => item > 0 && part % 2 === 1 && part,
};

/** The path of keys to everything that a JSON value holds. */
function listPlaces(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listPlaces(value[key]).map((place) => [key, ...place]),
  ]);
}

/** One of these places in a JSON value, and something odd to put there. */
function oddChange(value, places) {
  return fc
    .constantFrom(...places)
    .chain((place) =>
      fc.record({ place: fc.constant(place), odd: oddValueFor(get(value, place)) }),
    );
}

/** Has the feed at `path` answer with `count` odd values in its usual reply, and calls `check`. */
async function checkOddReplies(server, { path, form, count }, check) {
  const reply = form.parse(await (await fetch(server.feeds.url + path)).text());
  const places = listPlaces(reply).filter(form.columnOf);
  const change = oddChange(reply, places);
  const property = fc.asyncProperty(
    fc.array(change, { minLength: count, maxLength: count }),
    async (changes) => {
      server.feeds.script({
        path: path.split("?")[0],
        body: form.format(withChanges(reply, changes)),
      });
      await check();
    },
  );
  const examples = uniqBy(places.toReversed(), form.columnOf).map((place) => [
    [{ place, odd: listUsualSuspects(get(reply, place))[0] }],
  ]);
  await fc.assert(property, {
    seed: SEED,
    examples,
    numRuns: examples.length + RUNS,
    endOnFailure: true,
  });
}

// Each count is as high as it can be while most of that feed's rows stay whole.
test.each([
  ["/celestrak/pub/satcat.csv", table(","), 150, "catalog", "/catalog"],
  ["/celestrak/NORAD/elements/gp.php?GROUP=visual", table(","), 4, "catalog", "/elements"],
  ["/celestrak/SOCRATES/sort-minRange.csv", table(","), 2, "conjunctions", "/events"],
  ["/satnogs/transmitters/", json(1), 5, "transmitters", "/objects/25544/transmitters"],
  ["/satnogs/satellites/", json(1), 2, "transmitters", "/catalog"],
  ["/wikimedia/wikidata", json(3), 3, "descriptions", "/objects/25544"],
  ["/gcat/cat/satcat.tsv", table("\t"), 80, "object-facts", "/catalog"],
  ["/gcat/derived/launchlog.tsv", table("\t"), 80, "past-launches", "/launches"],
  ["/gcat/tables/sites.tsv", table("\t"), 5, "past-launches", "/launches"],
  [
    "/launch-library/launches/upcoming/?limit=100&offset=0",
    json(2),
    6,
    "upcoming-launches",
    "/events",
  ],
  ["/nasa/missions/station/feed/", rss, 1, "news", "/news"],
  ["/spaceflight-news/articles/", json(2), 3, "news", "/news"],
])("rows of %s with odd values are stored or skipped", async (path, form, count, job, route) => {
  const server = await startOwnServer({ jobs: ["catalog"] });
  server.context.feeds.celestrak.elementQueries = [];

  await checkOddReplies(server, { path, form, count }, async () => {
    expect(await server.runJob(job), server.logLines.at(-2)).toBe("succeeded");
    expect(await server.runJob("events"), server.logLines.at(-2)).toBe("succeeded");
    expect((await server.api.get(route)).status).toBe(200);
  });
});

test.each([
  "/wikimedia/wikipedia/page/summary/International_Space_Station",
  "/wikimedia/commons?titles=File:iss.jpg",
])("an object still opens when %s sends odd values", async (path) => {
  const server = await startOwnServer({ jobs: ["catalog", "descriptions"] });

  await checkOddReplies(server, { path, form: json(0), count: 1 }, async () => {
    await server.context.db.$client.query(
      "update descriptions set refresh_at = null; delete from rate_limits",
    );
    expect((await server.api.get("/objects/25544")).body).toMatchObject({
      descriptionPending: false,
    });
  });
});

test("aircraft with odd values are listed by the contract or skipped", async () => {
  const server = await startOwnServer();

  await checkOddReplies(
    server,
    { path: "/aircraft/52/5/97", form: json(2), count: 20 },
    async () => {
      const { rows } = await fetchAircraft(server.context, {
        latDeg: 52,
        lonDeg: 5,
        radiusKm: 179,
      });
      expect(Aircraft.array().parse(rows)).not.toEqual([]);
    },
  );
});
