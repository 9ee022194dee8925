import { existsSync } from "node:fs";
import { basename, join } from "node:path";

import { uniq } from "es-toolkit";
import { Hono } from "hono";

import { nameLaunchSite } from "@skyglint/api/catalog/launch-sites";

import { listPastLaunches, type PastLaunch } from "../sample/launches/past";
import { SITE_COORDINATES } from "../sample/launches/sites";
import { listObjectFacts, type ObjectFacts, ORGANISATIONS } from "../sample/object-facts";
import { createWellKnownObjects } from "../sample/objects/well-known";
import { type FeedSource, readRecording } from "./source";

function formatTable(columns: string, rows: (string | number | undefined)[][]): string {
  const header = `#${columns.replaceAll(" ", "\t")}`;
  const lines = rows.map((cells) => cells.map((cell) => cell ?? "-").join(" \t"));
  return [header, "# Made-up sample", ...lines, ""].join("\n");
}

function toJcat(noradId: number | undefined): string {
  return noradId ? `S${String(noradId).padStart(5, "0")}` : "-";
}

/** Such as `1957 Oct  4 1928:34`. */
function formatDate(date: Date): string {
  const [, , month, year, time = ""] = date.toUTCString().split(" ");
  return `${year} ${month} ${String(date.getUTCDate()).padStart(2)} ${time.replace(":", "")}`;
}

export function formatLaunchLog(launches: PastLaunch[]): string {
  const rows = launches.flatMap(({ tag, date, vehicle, siteCode, failed, payloads }) =>
    payloads.map(({ name, noradId }) => {
      const code = failed ? "OF" : "OS";
      return [tag, formatDate(date), name, name, toJcat(noradId), vehicle, "-", siteCode, code];
    }),
  );
  return formatTable(
    "Launch_Tag Launch_Date Name PLName JCAT LV_Type Flight_ID Launch_Site Launch_Code",
    rows,
  );
}

function formatSites(codes: string[]): string {
  const rows = codes.map((code) => {
    const { lonDeg, latDeg } = SITE_COORDINATES[code] ?? {};
    return [code, code, "-", nameLaunchSite(code), "-", lonDeg, latDeg, "-"];
  });
  return formatTable("Site UCode ShortName Name Location Longitude Latitude EName", rows);
}

export function formatObjects(objects: ObjectFacts[]): string {
  const rows = objects.map(({ noradId, isIdentified = true, massKg = 0, ...facts }) => [
    toJcat(noradId),
    isIdentified ? noradId : "NNA",
    facts.type,
    facts.name,
    facts.separationYear,
    facts.ownerCode,
    massKg,
    massKg,
    facts.spanM ?? 0,
    facts.altNames,
  ]);
  return formatTable("JCAT Satcat Type Name SDate Owner Mass DryMass Span AltNames", rows);
}

function formatPayloads(objects: ObjectFacts[]): string {
  const rows = objects
    .filter((facts) => facts.category)
    .map(({ noradId, category }) => [toJcat(noradId), category]);
  return formatTable("JCAT Category", rows);
}

function formatOrganisations(): string {
  const rows = ORGANISATIONS.map(([code, ...cells]) => [code, code, ...cells, "-", "-", "-", "-"]);
  return formatTable("Code UCode StateCode Class Name TStop Parent ShortEName EName", rows);
}

export function gcatStandIn(source: FeedSource): Hono {
  // The well-known objects are real, so their facts can stand in for a table that a folder lacks.
  const catalog = source.kind === "sample" ? source.catalog : createWellKnownObjects();
  const start = source.clock.now();
  const listFiveDigit = (): ObjectFacts[] =>
    listObjectFacts(catalog.filter(({ noradId }) => noradId < 100_000));
  const listSixDigit = (): ObjectFacts[] =>
    listObjectFacts(catalog.filter(({ noradId }) => noradId >= 100_000));
  const tables = {
    "/derived/launchlog.tsv": () => formatLaunchLog(listPastLaunches(catalog, start)),
    "/tables/sites.tsv": () => formatSites(uniq(catalog.map((object) => object.launchSite))),
    "/tables/orgs.tsv": formatOrganisations,
    "/cat/satcat.tsv": () => formatObjects(listFiveDigit()),
    "/cat/psatcat.tsv": () => formatPayloads(listFiveDigit()),
    "/cat/satcat100k.tsv": () => formatObjects(listSixDigit()),
    "/cat/psatcat100k.tsv": () => formatPayloads(listSixDigit()),
  };

  const app = new Hono();
  for (const [path, formatSample] of Object.entries(tables)) {
    const file = `gcat/${basename(path)}`;
    const isRecorded = source.kind === "recordings" && existsSync(join(source.folder, file));
    app.get(path, async (c) =>
      c.text(isRecorded ? await readRecording(source, file) : formatSample()),
    );
  }
  return app;
}
