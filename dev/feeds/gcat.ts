import { uniq } from "es-toolkit";
import { Hono } from "hono";

import { nameLaunchSite } from "@skyglint/api/catalog/launch-sites";

import { listPastLaunches, type PastLaunch } from "../sample/launches/past";
import { type FeedSource, readRecording } from "./source";

function formatTable(columns: string, rows: string[][]): string {
  const header = `#${columns.replaceAll(" ", "\t")}`;
  return [header, "# Made-up sample", ...rows.map((cells) => cells.join(" \t")), ""].join("\n");
}

/** Such as `1957 Oct  4 1928:34`. */
function formatDate(date: Date): string {
  const [, , month, year, time = ""] = date.toUTCString().split(" ");
  return `${year} ${month} ${String(date.getUTCDate()).padStart(2)} ${time.replace(":", "")}`;
}

export function formatLaunchLog(launches: PastLaunch[]): string {
  const rows = launches.flatMap(({ tag, date, vehicle, siteCode, failed, payloads }) =>
    payloads.map(({ name, noradId }) => {
      const jcat = noradId ? `S${String(noradId).padStart(5, "0")}` : "-";
      return [tag, formatDate(date), name, jcat, vehicle, siteCode, failed ? "OF" : "OS"];
    }),
  );
  return formatTable("Launch_Tag Launch_Date Name JCAT LV_Type Launch_Site Launch_Code", rows);
}

function formatSites(codes: string[]): string {
  const rows = codes.map((code) => [code, code, "-", nameLaunchSite(code), "-", "-"]);
  return formatTable("Site UCode ShortName Name Location EName", rows);
}

export function gcatStandIn(source: FeedSource): Hono {
  if (source.kind === "recordings") {
    return new Hono()
      .get("/derived/launchlog.tsv", async (c) =>
        c.text(await readRecording(source, "gcat/launchlog.tsv")),
      )
      .get("/tables/sites.tsv", async (c) => c.text(await readRecording(source, "gcat/sites.tsv")));
  }
  const start = source.clock.now();
  const listLaunches = (): PastLaunch[] => listPastLaunches(source.catalog, start);
  const listSiteCodes = (): string[] => uniq(source.catalog.map((object) => object.launchSite));
  return new Hono()
    .get("/derived/launchlog.tsv", (c) => c.text(formatLaunchLog(listLaunches())))
    .get("/tables/sites.tsv", (c) => c.text(formatSites(listSiteCodes())));
}
