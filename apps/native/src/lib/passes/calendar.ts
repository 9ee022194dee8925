import { generateIcsCalendar } from "ts-ics";

import type { TimeFormat } from "@/lib/time-format";
import type { SharedFile } from "@/services/system";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";

import type { Forecast } from "./forecast";
import { summarisePass } from "./format";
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
