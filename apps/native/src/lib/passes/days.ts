import { groupBy } from "es-toolkit";

import { spanOfPass } from "@skyglint/astro/pass-list";

import type { TimeFormat } from "../format/times";
import type { Forecast } from "./forecast";

export interface PassDay {
  heading: string;
  forecasts: Forecast[];
}

/** Each pass goes under the day of its rise, in the zone of its times. */
export function groupByDay(forecasts: Forecast[], times: TimeFormat, nowMs: number): PassDay[] {
  const days = groupBy(forecasts, (pass) => times.dayNumber(spanOfPass(pass).fromMs));
  return Object.values(days).map((ofDay) => ({
    heading: times.day(spanOfPass(ofDay[0]!).fromMs, nowMs),
    forecasts: ofDay,
  }));
}
