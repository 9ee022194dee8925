import { readFile } from "node:fs/promises";

import { Hono } from "hono";

import { ENCYCLOPEDIA, type EncyclopediaEntry } from "../sample/encyclopedia";

function toArticleUrl(title: string): string {
  return `https://en.wikipedia.org/wiki/${encodeURIComponent(title.replaceAll(" ", "_"))}`;
}

function formatBinding({ noradId, title, picture }: EncyclopediaEntry): object {
  return {
    scn: { type: "literal", value: String(noradId).padStart(5, "0") },
    sitelinks: { type: "literal", value: "12" },
    article: { type: "uri", value: toArticleUrl(title) },
    image: picture && {
      type: "uri",
      value: `http://commons.wikimedia.org/wiki/Special:FilePath/${picture}`,
    },
  };
}

function formatSummary({ title, summary }: EncyclopediaEntry): object {
  return {
    type: "standard",
    title,
    // The app credits Wikipedia for whatever this feed sends, and does so in a replay too.
    extract: `${summary} (This is Skyglint’s sample text, not Wikipedia’s.)`,
    content_urls: { desktop: { page: toArticleUrl(title) } },
  };
}

/** The picture travels inside its address, so that it shows on a phone with no internet. */
async function formatImagePage(picture: string): Promise<object> {
  const base64 = await readFile(
    new URL(`../sample/pictures/${picture}`, import.meta.url),
    "base64",
  );
  const info = {
    thumburl: `data:image/jpeg;base64,${base64}`,
    descriptionurl: "https://commons.wikimedia.org/",
    extmetadata: {
      Artist: { value: "<bdi>Skyglint sample drawing</bdi>" },
      LicenseShortName: { value: "CC0" },
    },
  };
  return { imageinfo: [info] };
}

/**
 * A replay gets the sample too. The recordings of Wikimedia show only the shape of its replies:
 * their items name no article, and their one summary is of a city.
 */
export function wikimediaStandIn(): Hono {
  return new Hono()
    .get("/wikidata", (c) => c.json({ results: { bindings: ENCYCLOPEDIA.map(formatBinding) } }))
    .get("/wikipedia/page/summary/:title", (c) => {
      const title = c.req.param("title").replaceAll("_", " ");
      const entry = ENCYCLOPEDIA.find((candidate) => candidate.title === title);
      return entry ? c.json(formatSummary(entry)) : c.notFound();
    })
    .get("/commons", async (c) => {
      const entry = ENCYCLOPEDIA.find(({ picture }) => c.req.query("titles") === `File:${picture}`);
      const pages = entry?.picture
        ? { 1: await formatImagePage(entry.picture) }
        : { "-1": { missing: "" } };
      return c.json({ query: { pages } });
    });
}
