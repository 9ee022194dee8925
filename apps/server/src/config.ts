import { z } from "zod";

import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";
import { MEGABYTE } from "@skyglint/feeds/download";
import type { FeedSettings } from "@skyglint/feeds/settings";

import manifest from "../package.json" with { type: "json" };

const WebAddress = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ""));

const CelestrakQuery = z
  .string()
  .regex(/^\w+=[\w/.()%+-]+$/, "Write each query like GROUP=active or NAME=R/B.")
  .overwrite((query) => query.replace(/^\w+/, (key) => key.toUpperCase()));

const SECRET_ADVICE = "Set it to 32 or more random characters: openssl rand -base64 32";

const Environment = z.object({
  DATABASE_URL: z
    .string("Set it to PostgreSQL's address.")
    .regex(/^postgres(ql)?:\/\//, "It must start with postgres://"),
  AUTH_SECRET: z
    .string(SECRET_ADVICE)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, SECRET_ADVICE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Set it to an smtp:// or smtps:// address." }),
  MAIL_FROM: z.string("Set it to the sender of sign-in codes.").includes("@"),
  OPERATOR_EMAIL: z.email("Set it to the address that gets reports and providers' questions."),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["debug", "info", "warn", "error"]))
    .default("info"),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  CLIENT_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(30_000),
  PUSH_RELAY_URL: WebAddress.optional(),
  IOS_BUNDLE_ID: z.string().default("app.skyglint"),
  CELESTRAK_URL: WebAddress.default("https://celestrak.org"),
  CELESTRAK_QUERIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(CelestrakQuery).min(1))
    .optional(),
  SATNOGS_URL: WebAddress.default("https://db.satnogs.org/api"),
  GCAT_URL: WebAddress.default("https://planet4589.org/space/gcat/tsv"),
  LAUNCH_LIBRARY_URL: WebAddress.default("https://ll.thespacedevs.com/2.3.0"),
  NASA_URL: WebAddress.default("https://www.nasa.gov"),
  SPACEFLIGHT_NEWS_URL: WebAddress.default("https://api.spaceflightnewsapi.net/v4"),
  WIKIDATA_URL: WebAddress.default("https://query-next.wikidata.org/sparql"),
  WIKIPEDIA_URL: WebAddress.default("https://en.wikipedia.org/api/rest_v1"),
  COMMONS_URL: WebAddress.default("https://commons.wikimedia.org/w/api.php"),
  AIRCRAFT_URL: z
    .string()
    .regex(/^https?:\/\//, "It must start with https:// or http://")
    .default("https://api.adsb.lol/v2/point/{lat}/{lon}/{nm}"),
  AIRCRAFT_HEADER: z
    .string()
    .regex(/^[\w-]+\s*:\s*\S.*$/, "Write it like Name: value.")
    .transform((line): Record<string, string> => Object.fromEntries([line.split(/\s*:\s*(.*)/, 2)]))
    .default({}),
  AIRCRAFT_REQUESTS_PER_DAY: z.coerce.number().int().min(1).default(500),
});
export type Config = z.infer<typeof Environment>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names every bad setting. A blank value counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const trimmed = Object.entries(environment).map(([name, value]) => [
    // Node 20 reads a line of spaces in `.env`, or an indented comment, as part of the next name.
    name.replace(/^.*\s/s, ""),
    value?.trim() || undefined,
  ]);
  const result = Environment.safeParse(Object.fromEntries(trimmed));
  if (result.success) return result.data;
  throw new ConfigError(
    `Skyglint cannot start with these settings (see .env.example):\n${z.prettifyError(result.error)}`,
  );
}

export function toFeedSettings(config: Config): FeedSettings {
  return {
    userAgent: `Skyglint/${manifest.version} (${config.OPERATOR_EMAIL})`,
    timeoutMs: MINUTE_MS,
    celestrak: {
      url: config.CELESTRAK_URL,
      elementQueries: config.CELESTRAK_QUERIES,
      requestGapMs: 300,
      // CelesTrak updates every two hours, and blocks those who ask again sooner.
      pauseMs: 125 * MINUTE_MS,
      pathBackoffMs: DAY_MS,
      // It allows 100 MB, and the reply that crosses this limit can be 22 MB.
      bytesPerDay: 75 * MEGABYTE,
    },
    satnogs: { url: config.SATNOGS_URL },
    gcat: { url: config.GCAT_URL },
    launchLibrary: { url: config.LAUNCH_LIBRARY_URL, requestsPerHour: 15 },
    nasa: { url: config.NASA_URL },
    spaceflightNews: { url: config.SPACEFLIGHT_NEWS_URL },
    wikimedia: {
      wikidataUrl: config.WIKIDATA_URL,
      wikipediaUrl: config.WIKIPEDIA_URL,
      commonsUrl: config.COMMONS_URL,
    },
    aircraft: {
      urlTemplate: config.AIRCRAFT_URL,
      headers: config.AIRCRAFT_HEADER,
      requestsPerDay: config.AIRCRAFT_REQUESTS_PER_DAY,
    },
  };
}
