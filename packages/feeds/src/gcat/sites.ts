import { compact } from "es-toolkit";
import { z } from "zod";

import { SiteCoordinates } from "@skyglint/api/events/launches";

import { downloadText, MEGABYTE } from "../download";
import type { Parsed } from "../parse";
import type { FeedContext } from "../settings";
import { Cell, parseTable } from "./table";

export interface LaunchSite {
  code: string;
  name: string;
  otherNames: string[];
  coordinates: SiteCoordinates | null;
}

/**
 * GCAT has a site's official name at the time, such as "NIIP-5". These are the names that people
 * know, by the code that a site keeps through its renamings.
 */
const USUAL_NAMES = new Map([
  ["CC", "Cape Canaveral, Florida, USA"],
  ["CCA", "Cape Canaveral, Florida, USA"],
  ["CSG", "Guiana Space Centre, French Guiana"],
  ["GIK-1", "Plesetsk Cosmodrome, Russia"],
  ["GIK-5", "Baikonur Cosmodrome, Kazakhstan"],
  ["GNIIP", "Plesetsk Cosmodrome, Russia"],
  ["GTsP-4", "Kapustin Yar, Russia"],
  ["HCSLS", "Hainan Commercial Launch Site, Wenchang, China"],
  ["HHAI", "Yellow Sea, China"],
  ["JQ", "Jiuquan Satellite Launch Center, China"],
  ["KASC", "Uchinoura Space Center, Japan"],
  ["KSC", "Kennedy Space Center, Florida, USA"],
  ["MAHIA", "Mahia Peninsula, New Zealand"],
  ["NARO", "Naro Space Center, South Korea"],
  ["PA", "Vandenberg, California, USA"],
  ["SHAR", "Satish Dhawan Space Centre, India"],
  ["SOHAE", "Sohae, North Korea"],
  ["TNSC", "Tanegashima Space Center, Japan"],
  ["TYSC", "Taiyuan Satellite Launch Center, China"],
  ["V", "Vandenberg, California, USA"],
  ["VOST", "Vostochny Cosmodrome, Russia"],
  ["WEN", "Wenchang Space Launch Site, China"],
  ["XSC", "Xichang Satellite Launch Center, China"],
  ["YAS", "Yasny, Russia"],
]);

/** An empty cell is NaN, where `Number` would put the site at 0° N, 0° E. */
const Degrees = Cell.transform(Number.parseFloat);

const SiteRow = z
  .object({
    Site: Cell.min(1),
    UCode: Cell,
    ShortName: Cell,
    Name: Cell,
    Location: Cell,
    Longitude: Degrees,
    Latitude: Degrees,
    EName: Cell,
  })
  .transform((row): LaunchSite => ({
    code: row.Site,
    name: USUAL_NAMES.get(row.UCode) ?? (row.EName || row.Name || row.Site),
    otherNames: compact([row.Site, row.ShortName, row.Name, row.Location]),
    coordinates:
      SiteCoordinates.safeParse({ latDeg: row.Latitude, lonDeg: row.Longitude }).data ?? null,
  }));

export function parseSites(text: string): Promise<Parsed<LaunchSite>> {
  return parseTable(SiteRow, text);
}

export async function fetchSites(context: FeedContext): Promise<Parsed<LaunchSite>> {
  const url = `${context.feeds.gcat.url}/tables/sites.tsv`;
  return parseSites(await downloadText(context, url, { maxBytes: 2 * MEGABYTE }));
}
