import { expect, test } from "vitest";

import { parseNasaNews } from "../src/news/nasa";
import { parseSpaceflightNews } from "../src/news/spaceflight-news";

function formatItem({ html = "<p>Text.</p>", link = "https://example.org/a/", category = "ISS" }) {
  return `<item><title>Crew&#8217;s Day</title><link>${link}</link>
    <pubDate>Sat, 02 Jan 2027 15:25:27 +0000</pubDate><category>${category}</category>
    <description><![CDATA[Work &amp; rest, and [&#8230;]]]></description>
    <content:encoded><![CDATA[${html}]]></content:encoded></item>`;
}

function parseItems(...items) {
  return parseNasaNews(`<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel><title>News</title>${items.map(formatItem).join("")}</channel></rss>`);
}

async function convert(html) {
  return (await parseItems({ html })).rows[0].bodyMd;
}

function formatFigure(credit) {
  return `<div class="hds-media-wrapper"><figure><img src="/m.jpg" alt="The Moon"></figure>
    <figcaption><div>Moonrise.</div><div class="hds-credits">${credit}</div></figcaption></div>`;
}

test("an item of NASA's feed becomes a credited article", async () => {
  const { rows } = await parseItems({ html: "<h2>Plan</h2><ul><li><b>Eat</b></li></ul>" });
  expect(rows).toEqual([
    {
      title: "Crew’s Day",
      summary: "Work & rest, and…",
      bodyMd: "## Plan\n\n-   **Eat**",
      fullText: true,
      source: "NASA",
      url: "https://example.org/a/",
      imageUrl: null,
      publishedAt: new Date("2027-01-02T15:25:27Z"),
      launchIds: [],
    },
  ]);
});

test.each([
  "<nav><ul><li>Home</li></ul></nav>",
  "<button>Share</button>",
  "<svg><title>Arrow</title></svg>",
  "<video>Your browser cannot play this.</video>",
  "<script>track()</script>",
  '<div class="wp-block-nasa-blocks-related-articles"><p>Hubble</p></div>',
  '<div class="wp-block-nasa-blocks-article-hero-header"><div class="label">2 Min Read</div></div>',
])("the page's %s is dropped", async (html) => {
  expect(await convert(`<p>Text.</p>${html}`)).toBe("Text.");
});

test.each([
  ['<a href="/b_(c)">More</a>', "[More](https://example.org/b_%28c%29)"],
  ['<a href="javascript:go()">More</a>', "More"],
  ['<a href="mailto:press@example.org">More</a>', "More"],
  ['More<img src="data:image/png;base64,AAAA">', "More"],
  ["&lt;tel:112&gt; [More](tel:112)", "\\<tel:112> \\[More\\](tel:112)"],
])("only a web address is linked in %s", async (html, markdown) => {
  expect(await convert(html)).toBe(markdown);
});

test("bold text that ends in a line break still closes", async () => {
  expect(await convert("<strong>Task<br></strong>Look up.")).toBe("**Task**  \nLook up.");
});

test("a figure keeps its caption and credit", async () => {
  expect(await convert(formatFigure("NASA"))).toBe(
    "![The Moon](https://example.org/m.jpg)\n\n_Moonrise. · NASA_",
  );
});

test("the first image is the thumbnail", async () => {
  const { rows } = await parseItems({ html: formatFigure("NASA") });
  expect(rows[0].imageUrl).toBe("https://example.org/m.jpg");
});

test.each(["© A. Lens", "Image Copyright: A. Lens"])(
  "a figure credited %j is dropped",
  async (credit) => {
    expect(await convert(`${formatFigure(credit)}<p>Text.</p>`)).toBe("Text.");
  },
);

test("the Astronomy Picture of the Day is left out", async () => {
  expect((await parseItems({ category: "APOD" }, {})).rows).toHaveLength(1);
});

test("an item whose link is not a web address is skipped and counted", async () => {
  expect(await parseItems({ link: "ftp://example.org/a" }, {})).toMatchObject({
    rows: [{}],
    skipped: 1,
  });
});

const LAUNCH_ID = "0a1b2c3d-0000-4000-8000-000000000001";
const RESULT = {
  title: "Lark 2 Flies",
  url: "https://example.org/lark",
  image_url: "https://example.org/lark.png",
  news_site: "Pad Report",
  summary: "It cost *less*.\nThe post Lark 2 Flies appeared first on Pad Report.",
  published_at: "2027-01-02T10:00:00Z",
  launches: [{ launch_id: LAUNCH_ID }, { launch_id: null }],
};

test("a result of Spaceflight News becomes a summary with its launches and no thumbnail", () => {
  expect(parseSpaceflightNews(JSON.stringify({ results: [RESULT] })).rows).toEqual([
    {
      title: "Lark 2 Flies",
      summary: "It cost *less*.",
      bodyMd: "It cost \\*less\\*.",
      fullText: false,
      source: "Pad Report",
      url: "https://example.org/lark",
      imageUrl: null,
      publishedAt: new Date("2027-01-02T10:00:00Z"),
      launchIds: [LAUNCH_ID],
    },
  ]);
});

test.each([{ published_at: "soon" }, { url: "javascript:go()" }, { title: "\0" }])(
  "a result with %j is skipped and counted",
  (change) => {
    const text = JSON.stringify({ results: [{ ...RESULT, ...change }, RESULT] });
    expect(parseSpaceflightNews(text)).toMatchObject({ rows: [{}], skipped: 1 });
  },
);

test.each([
  [{ summary: null }, { summary: "" }],
  [{ launches: null }, { launchIds: [] }],
  [{ news_site: null }, { source: "example.org" }],
])("a result with %j is kept", (change, expected) => {
  const text = JSON.stringify({ results: [{ ...RESULT, ...change }] });
  expect(parseSpaceflightNews(text).rows).toMatchObject([expected]);
});
