import { findKey, once, orderBy } from "es-toolkit";
import { Hono } from "hono";

import { DAY_MS } from "@skyglint/astro/time";
import { PRECISION_BY_ID, STATUS_BY_ID } from "@skyglint/feeds/launch-library-ids";

import { listPastLaunches } from "../sample/launches/past";
import {
  advanceLaunch,
  createSchedule,
  type ScheduledLaunch,
  toLaunchId,
} from "../sample/launches/schedule";
import { type FeedSource, readRecording, type RecordedSource, type SampleSource } from "./source";

function toResult(launch: ScheduledLaunch): { id: string } & Record<string, unknown> {
  const { name, status = "go", precision = "minute", vehicle = "Falcon 9" } = launch;
  return {
    id: launch.id ?? toLaunchId(name),
    name: `${vehicle} | ${name}`,
    launch_designator: launch.designatorPrefix ?? null,
    status: { id: Number(findKey(STATUS_BY_ID, (value) => value === status)) },
    net: launch.date.toISOString(),
    net_precision: { id: Number(findKey(PRECISION_BY_ID, (value) => value === precision)) },
    launch_service_provider: { name: launch.provider ?? "Unknown" },
    rocket: { configuration: { name: vehicle } },
    mission: launch.description
      ? { name, description: launch.description, orbit: { name: launch.orbit ?? "Unknown" } }
      : null,
    pad: {
      name: launch.pad ?? "Unknown Pad",
      latitude: launch.coordinates?.latDeg ?? null,
      longitude: launch.coordinates?.lonDeg ?? null,
      location: { name: launch.site ?? "Cape Canaveral SFS, FL, USA" },
    },
    image: null,
  };
}

/** Unless it says otherwise, a launch is a Falcon 9, Go, good to the minute, with `toLaunchId(name)`. */
export function formatLibraryLaunch(launch: ScheduledLaunch): string {
  return JSON.stringify(toResult(launch));
}

export function formatLibraryPage(launches: ScheduledLaunch[], { hasMore = false } = {}): string {
  const next = hasMore ? "https://launch-library.invalid/next-page" : null;
  return JSON.stringify({ count: launches.length, next, results: launches.map(toResult) });
}

function serveSample({ catalog, clock }: SampleSource): Hono {
  const start = clock.now();
  const getSchedule = once(() => createSchedule(start, listPastLaunches(catalog, start)));
  const listLaunches = (order: "asc" | "desc"): ScheduledLaunch[] =>
    orderBy(getSchedule(), ["date"], [order]).map((launch) => advanceLaunch(launch, clock.now()));

  return new Hono()
    .get("/launches/upcoming/", (c) => {
      // A launch stays on this list for a day after it has flown.
      const since = new Date(clock.now().getTime() - DAY_MS);
      return c.body(formatLibraryPage(listLaunches("asc").filter(({ date }) => date >= since)));
    })
    .get("/launches/previous/", (c) =>
      c.body(formatLibraryPage(listLaunches("desc").filter(({ date }) => date <= clock.now()))),
    )
    .get("/launches/:id/", (c) => {
      const results = listLaunches("asc").map(toResult);
      const result = results.find(({ id }) => id === c.req.param("id"));
      return result ? c.json(result) : c.notFound();
    });
}

function serveRecordings(source: RecordedSource): Hono {
  const read = (name: string): Promise<string> =>
    readRecording(source, `launch-library/${name}.json`);

  return new Hono()
    .get("/launches/upcoming/", async (c) => {
      if (!Number(c.req.query("offset"))) return c.body(await read("upcoming"));
      // The list ends here, since no later page was recorded.
      return c.json({ ...JSON.parse(await read("upcoming-page-2")), next: null });
    })
    .get("/launches/previous/", async (c) => c.body(await read("previous")))
    .get("/launches/:id/", async (c) => {
      const results: { id: string }[] = JSON.parse(await read("upcoming")).results;
      const result = results.find(({ id }) => id === c.req.param("id"));
      return result ? c.json(result) : c.notFound();
    });
}

export function launchLibraryStandIn(source: FeedSource): Hono {
  return source.kind === "sample" ? serveSample(source) : serveRecordings(source);
}
