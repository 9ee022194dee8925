import { groupBy } from "es-toolkit";

import type { TimeFormat } from "@/lib/time-format";

import type { Forecast } from "./forecast";

export interface PassDay {
  heading: string;
  forecasts: Forecast[];
}

/** Each pass goes under the day of its rise, in the zone of its times. Today, if that is not known. */
export function groupByDay(forecasts: Forecast[], times: TimeFormat, nowMs: number): PassDay[] {
  const days = groupBy(forecasts, (pass) => times.dayNumber(pass.riseMs ?? nowMs));
  return Object.values(days).map((ofDay) => ({
    heading: times.day(ofDay[0]!.riseMs ?? nowMs, nowMs),
    forecasts: ofDay,
  }));
}
