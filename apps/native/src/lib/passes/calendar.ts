import { generateIcsCalendar } from "ts-ics";

import type { TimeFormat } from "@/lib/time-format";
import type { SharedFile } from "@/services/system";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";

import { summarisePass } from "./format";
import { formatPassId } from "./identity";
import type { ObjectPass } from "./passes";

/** The event names no place, since the file may be sent on to others. */
export function createCalendarFile(pass: ObjectPass, times: TimeFormat, nowMs: number): SharedFile {
  const { fromMs, toMs } = spanOfPass(pass);
  const summary = `${pass.displayName} pass`;
  const event = {
    uid: `${formatPassId(pass)}@skyglint`,
    stamp: { date: new Date(nowMs) },
    start: { date: new Date(fromMs) },
    end: { date: new Date(toMs) },
    summary,
    description: summarisePass(pass, times),
  };
  return {
    name: `${summary}.ics`,
    mimeType: "text/calendar",
    text: generateIcsCalendar({ version: "2.0", prodId: "-//Skyglint//EN", events: [event] }),
  };
}
