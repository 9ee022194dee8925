import { generateIcsCalendar } from "ts-ics";

import type { SharedFile } from "@/services/system";
import { spanOfPass } from "@skyglint/astro/pass-list";

import { summarisePass } from "../format/passes";
import type { TimeFormat } from "../format/times";
import type { Forecast } from "./forecast";
import { formatPassId } from "./identity";

/** The event names no place, since the file may be sent on to others. */
export function createCalendarFile(
  forecast: Forecast,
  times: TimeFormat,
  nowMs: number,
): SharedFile {
  const { fromMs, toMs } = spanOfPass(forecast);
  const summary = `${forecast.name} pass`;
  const event = {
    uid: `${formatPassId(forecast)}@skyglint`,
    stamp: { date: new Date(nowMs) },
    start: { date: new Date(fromMs) },
    end: { date: new Date(toMs) },
    summary,
    description: summarisePass(forecast, times),
  };
  return {
    name: `${summary}.ics`,
    mimeType: "text/calendar",
    text: generateIcsCalendar({ version: "2.0", prodId: "-//Skyglint//EN", events: [event] }),
  };
}
