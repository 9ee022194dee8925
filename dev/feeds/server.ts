import { Hono } from "hono";
import { z } from "zod";

import type { FeedSettings } from "@skyglint/feeds/settings";
import { listen } from "@skyglint/server/http/listen";

import { aircraftStandIn } from "./aircraft";
import { celestrakStandIn } from "./celestrak";
import { gcatStandIn } from "./gcat";
import { launchLibraryStandIn } from "./launch-library";
import { nasaStandIn } from "./nasa";
import { satnogsStandIn } from "./satnogs";
import { socratesStandIn } from "./socrates";
import type { FeedSource } from "./source";
import { spaceflightNewsStandIn } from "./spaceflight-news";
import { wikimediaStandIn } from "./wikimedia";

/** A reply that overrides a stand-in feed's usual one. */
export const ScriptedReply = z.object({
  /** It answers each request whose path and query start with this, such as `/celestrak/pub`. */
  path: z.string().startsWith("/"),
  status: z.int().min(200).max(599).default(200),
  headers: z.record(z.string(), z.string()).default({}),
  body: z.string().default(""),
  /** Never answer. */
  hang: z.boolean().default(false),
});
export type ScriptedReply = z.input<typeof ScriptedReply>;

export interface StandInFeeds {
  url: string;
  settings: FeedSettings;
  /** The path and query of each request so far. */
  requests: string[];
  /** The latest script that matches a request wins. */
  script(reply: ScriptedReply): void;
  /** Forgets the scripts and the requests. */
  reset(): void;
  stop(): Promise<void>;
}

/** The stand-ins have none of the providers' pauses and quotas. */
function settingsFor(url: string): FeedSettings {
  return {
    userAgent: "Skyglint/dev",
    timeoutMs: 60_000,
    celestrak: {
      url: `${url}/celestrak`,
      requestGapMs: 0,
      pauseMs: 0,
      pathBackoffMs: 0,
      bytesPerDay: Infinity,
    },
    satnogs: { url: `${url}/satnogs` },
    gcat: { url: `${url}/gcat` },
    launchLibrary: { url: `${url}/launch-library`, requestsPerHour: 1_000_000 },
    nasa: { url: `${url}/nasa` },
    spaceflightNews: { url: `${url}/spaceflight-news` },
    wikimedia: {
      wikidataUrl: `${url}/wikimedia/wikidata`,
      wikipediaUrl: `${url}/wikimedia/wikipedia`,
      commonsUrl: `${url}/wikimedia/commons`,
    },
    aircraft: {
      urlTemplate: `${url}/aircraft/{lat}/{lon}/{nm}`,
      headers: {},
      requestsPerDay: 1_000_000,
    },
  };
}

/** Answers as every provider would, which lets the shipped feed clients work unchanged. */
export async function startStandInFeeds(source: FeedSource): Promise<StandInFeeds> {
  const requests: string[] = [];
  const scripts: ScriptedReply[] = [];

  const app = new Hono()
    .use(async (c, next) => {
      const { pathname, search } = new URL(c.req.url);
      const request = pathname + search;
      requests.push(request);
      const script = scripts.findLast(({ path }) => request.startsWith(path));
      if (!script) return next();
      const { hang, body, status, headers } = ScriptedReply.parse(script);
      return hang ? new Promise<never>(() => {}) : new Response(body || null, { status, headers });
    })
    .route("/celestrak/SOCRATES", socratesStandIn(source))
    .route("/celestrak", celestrakStandIn(source))
    .route("/satnogs", satnogsStandIn(source))
    .route("/gcat", gcatStandIn(source))
    .route("/launch-library", launchLibraryStandIn(source))
    .route("/nasa", nasaStandIn(source))
    .route("/spaceflight-news", spaceflightNewsStandIn(source))
    .route("/wikimedia", wikimediaStandIn())
    .route("/aircraft", aircraftStandIn(source));

  const listener = await listen(app.fetch, { port: 0, host: "127.0.0.1" });
  const url = `http://127.0.0.1:${listener.port}`;
  return {
    url,
    settings: settingsFor(url),
    requests,
    script: (reply) => void scripts.push(reply),
    reset() {
      scripts.length = 0;
      requests.length = 0;
    },
    stop: () => listener.close(0),
  };
}
