import { groupBy, sortBy } from "es-toolkit";

import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import type { SampleObject } from "../objects/types";

export interface PastLaunch {
  tag: string;
  date: Date;
  vehicle: string;
  /** CelesTrak's code for the site. */
  siteCode: string;
  failed?: boolean;
  payloads: { name: string; noradId?: number }[];
}

const VEHICLE_BY_STAGE: Record<string, string> = {
  "ARIANE 5 R/B": "Ariane 5ECA",
  "ATLAS 5 CENTAUR R/B": "Atlas V 401",
  "CZ-4B R/B": "Chang Zheng 4B",
  "CZ-6A R/B": "Chang Zheng 6A",
  "DELTA 1 R/B": "Delta 2310",
  "FALCON 9 R/B": "Falcon 9",
  "H-2A R/B": "H-IIA 202",
  "SL-4 R/B": "Soyuz-U",
  "SL-8 R/B": "Kosmos 11K65M",
  "SL-12 R/B": "Proton-K",
};

/** For a launch whose stage does not tell: what flew from each site, by the year that it began. */
const VEHICLES_BY_SITE: Record<string, Record<number, string>> = {
  AFETR: { 1957: "Atlas Centaur", 1981: "Space Shuttle", 1994: "Delta 7925", 2013: "Falcon 9" },
  AFWTR: { 1957: "Thor Agena D", 1972: "Delta 2310", 1990: "Delta 7920", 2018: "Falcon 9" },
  DLS: { 1957: "Dnepr" },
  FRGUI: { 1957: "Ariane 44L", 2002: "Ariane 5ECA", 2024: "Ariane 62" },
  JSC: { 1957: "Chang Zheng 2D" },
  PLMSC: { 1957: "Kosmos 11K65M", 2010: "Soyuz-2-1B" },
  RLLB: { 1957: "Electron" },
  SRILR: { 1957: "PSLV-XL" },
  TAISC: { 1957: "Chang Zheng 4B", 2022: "Chang Zheng 6A" },
  TANSC: { 1957: "H-IIA 202", 2024: "H3-22S" },
  TYMSC: { 1957: "Sputnik 8K71PS", 1959: "Vostok 8K72", 1967: "Proton-K", 2006: "Soyuz-2-1A" },
  VOSTO: { 1957: "Soyuz-2-1B" },
  WSC: { 1957: "Chang Zheng 5B" },
  XICLF: { 1957: "Chang Zheng 3B" },
};

function chooseVehicle(objects: SampleObject[], siteCode: string, date: Date): string {
  const byStage = objects.map(({ name }) => VEHICLE_BY_STAGE[name]).find(Boolean);
  if (byStage) return byStage;
  const eras = Object.entries(VEHICLES_BY_SITE[siteCode] ?? {});
  return eras.findLast(([year]) => Number(year) <= date.getUTCFullYear())?.[1] ?? "Pegasus XL";
}

function toLaunch(tag: string, objects: SampleObject[], now: Date): PastLaunch {
  const { launchDate, launchSite, noradId } = objects[0]!;
  const timeOfDayMs = (noradId * 7919 * SECOND_MS) % DAY_MS;
  const date = new Date(Math.min(Date.parse(launchDate) + timeOfDayMs, now.getTime()));
  const payloads = objects.filter((object) => object.type === "payload");
  return {
    tag,
    date,
    vehicle: chooseVehicle(objects, launchSite, date),
    siteCode: launchSite,
    payloads: payloads.length > 0 ? payloads : [{ name: "Test payload" }],
  };
}

/** A launch for every object of the catalog, earliest first. */
export function listPastLaunches(catalog: SampleObject[], now: Date): PastLaunch[] {
  const objectsByTag = groupBy(catalog, (object) => object.intlDesignator.slice(0, 8));
  const launches = Object.entries(objectsByTag).map(([tag, objects]) =>
    toLaunch(tag, objects, now),
  );
  return sortBy(launches, ["date"]);
}
