import { upperFirst } from "es-toolkit";

import type { TimeFormat } from "@/lib/time-format";
import type { CalendarEvent } from "@/services/system";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";

import { createSkyChart, type SkyChart } from "./chart/sky-chart";
import {
  describeAppearance,
  describeSighting,
  explainUnseen,
  formatSightingTime,
  nameOfSighting,
} from "./describe-sighting";
import { describePass } from "./format";
import { findPassNear } from "./identity";
import type { PassWithSighting } from "./pass-status";
import { type ObjectPass, toObjectPass } from "./passes";
import { type ObjectSighting, spanOfSighting } from "./sightings";

/** About 55 km. An exact track among the stars would give the place away to within a kilometre or two. */
const PLACE_GRID_DEG = 0.5;

export interface SightingPicture {
  name: string;
  when: string;
  sentence: string;
  chart: SkyChart;
}

function snapToGrid(angleDeg: number): number {
  return Math.round(angleDeg / PLACE_GRID_DEG) * PLACE_GRID_DEG;
}

/** The same pass from the nearest point of the grid. A sighting that just fails there keeps its own times. */
function blurPlace(sighting: ObjectSighting): ObjectPass {
  const { latDeg, lonDeg } = sighting.observer;
  const observer = { latDeg: snapToGrid(latDeg), lonDeg: snapToGrid(lonDeg), heightM: 0 };
  const nearby = findPassNear(sighting.orbit, observer, sighting.peakMs) ?? sighting.pass;
  const pass = toObjectPass({ ...sighting, observer }, nearby);
  return { ...pass, sighting: pass.sighting ?? sighting };
}

/** It names no place, and its date is not "Today", since others will see it. */
export function createSightingPicture(
  sighting: ObjectSighting,
  times: TimeFormat,
  chartSize: number,
): SightingPicture {
  return {
    name: nameOfSighting(sighting),
    when: `${times.date(sighting.fromMs)}, ${formatSightingTime(sighting, times)}`,
    sentence: `${upperFirst(describeAppearance(sighting))}.`,
    chart: createSkyChart(blurPlace(sighting), times, chartSize),
  };
}

/** It names no place, since calendars are shared too. */
export function createCalendarEvent(
  { pass, sighting }: PassWithSighting,
  times: TimeFormat,
): CalendarEvent {
  if (sighting) {
    return {
      ...spanOfSighting(sighting),
      title: `Look up: ${nameOfSighting(sighting)}`,
      notes: `${upperFirst(describeSighting(sighting, times))}.`,
    };
  }
  return {
    ...spanOfPass(pass),
    title: `${pass.displayName} pass, not visible`,
    notes: `${describePass(pass, times)} ${explainUnseen(pass).sentence}`,
  };
}
