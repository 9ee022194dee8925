import { mapValues } from "es-toolkit";
import { expect, test } from "vitest";

import { parseImage } from "../src/wikimedia/commons";
import { parseWikidataItems } from "../src/wikimedia/wikidata";
import { parseSummary } from "../src/wikimedia/wikipedia";

const WIKI = "https://en.wikipedia.org/wiki/";
const FILES = "http://commons.wikimedia.org/wiki/Special:FilePath/";
const UNKNOWN = "http://www.wikidata.org/.well-known/genid/0a1b";

function parseItems(...items) {
  const bindings = items.map((item) => mapValues(item, (value) => ({ value })));
  return parseWikidataItems(JSON.stringify({ results: { bindings } }));
}

function parsePage({ type = "standard", extract = "A satellite.", page = `${WIKI}Terra` }) {
  return parseSummary(JSON.stringify({ type, extract, content_urls: { desktop: { page } } }));
}

function parseFile(metadata) {
  const info = {
    thumburl: "https://images.example.org/960px-a.jpg",
    descriptionurl: "https://commons.example.org/File:A.jpg",
    extmetadata: mapValues(metadata, (value) => ({ value })),
  };
  return parseImage(JSON.stringify({ query: { pages: { 7: { imageinfo: [info] } } } }));
}

test("an item's padded number and escaped addresses are read", () => {
  const item = { scn: "00005", article: `${WIKI}Es%27hail_2`, image: `${FILES}A%20b%2Cc.jpg` };
  expect(parseItems(item).rows).toEqual([
    { noradId: 5, articleTitle: "Es'hail 2", imageFile: "A b,c.jpg" },
  ]);
});

test("a title keeps its slash", () => {
  expect(parseItems({ scn: "37224", article: `${WIKI}O/OREOS` }).rows[0].articleTitle).toBe(
    "O/OREOS",
  );
});

test("a number on two items goes to the one with more sitelinks", () => {
  const { rows } = parseItems(
    { scn: "25544", sitelinks: "45", article: `${WIKI}Zarya` },
    { scn: "25544", sitelinks: "130", article: `${WIKI}International_Space_Station` },
  );
  expect(rows).toMatchObject([{ articleTitle: "International Space Station" }]);
});

test("an item with two images gets the same one in either order", () => {
  const [a, b] = ["A.jpg", "B.jpg"].map((file) => ({ scn: "5", image: FILES + file }));
  expect(parseItems(b, a)).toEqual(parseItems(a, b));
});

test("an item whose number is unknown is skipped and counted", () => {
  expect(parseItems({ scn: UNKNOWN }, { scn: "5" })).toMatchObject({
    rows: [{ noradId: 5 }],
    skipped: 1,
  });
});

test.each([UNKNOWN, `${FILES}100%`])("the image %s counts as none", (image) => {
  expect(parseItems({ scn: "5", image }).rows[0].imageFile).toBeNull();
});

test("an item whose other terms are null is kept", () => {
  const bindings = [{ scn: { value: "5" }, sitelinks: null, image: null, article: null }];
  expect(parseWikidataItems(JSON.stringify({ results: { bindings } })).rows).toHaveLength(1);
});

test("a summary gives its text and its article's address", () => {
  expect(parsePage({})).toEqual({ description: "A satellite.", articleUrl: `${WIKI}Terra` });
});

test("a list of meanings is no description", () => {
  expect(parsePage({ type: "disambiguation" })).toBeNull();
});

test("a page that can have no summary is no description", () => {
  expect(parsePage({ type: "no-extract", extract: null })).toBeNull();
});

test("a summary whose link is not a web address is refused", () => {
  expect(() => parsePage({ page: "tel:123" })).toThrow("Invalid URL");
});

test.each([
  ['<a href="//example.org">NASA</a> &amp; <b>ESA</b>', "NASA & ESA"],
  ['Unknown author<span style="display: none;">Unknown author</span>', "Unknown author"],
  ["<p>Ada\n Byron</p>", "Ada Byron"],
  ["", "Wikimedia Commons"],
  [null, "Wikimedia Commons"],
])("the artist %j is credited as %j", (Artist, imageCredit) => {
  expect(parseFile({ Artist, LicenseShortName: "CC BY 4.0" })).toMatchObject({
    imageCredit,
    imageLicence: "CC BY 4.0",
  });
});

test("an image that states no licence is not used", () => {
  expect(parseFile({ Artist: "NASA" })).toBeNull();
});

test("a deleted file gives no image", () => {
  expect(parseImage('{"query":{"pages":{"-1":{"missing":""}}}}')).toBeNull();
});
