import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
/** "09:04" on a 24-hour clock, but "9:04 AM". */
const LOCAL_HOUR = hour12 === false ? "2-digit" : "numeric";

/** Wording and order follow the phone's locale. A time in UTC says so. */
export interface TimeFormat {
  /** "21:04". */
  time(timeMs: number): string;
  /** "21:04:09". */
  exactTime(timeMs: number): string;
  /** "2 Jan 2027". */
  date(timeMs: number): string;
  /** "January 2027". */
  month(timeMs: number): string;
  /** "2 Jan 2027, 21:04". */
  dateAndTime(timeMs: number): string;
  /** "Today", "Tomorrow", "Yesterday" or "Tue 5 Jan". */
  day(timeMs: number, nowMs: number): string;
  /** "Tomorrow, 21:04". */
  dayAndTime(timeMs: number, nowMs: number): string;
  /** The same for all times that are shown on one day, and one more for the next. */
  dayNumber(timeMs: number): number;
}

export function createTimeFormat(zone: "local" | "utc"): TimeFormat {
  const isUtc = zone === "utc";

  function prepare(options: Intl.DateTimeFormatOptions, suffix = ""): (timeMs: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (timeMs) => {
      format ??= new Intl.DateTimeFormat(
        undefined,
        isUtc ? { ...options, timeZone: "UTC" } : options,
      );
      return format.format(timeMs) + suffix;
    };
  }

  function prepareClock(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
    return isUtc
      ? prepare({ ...options, hour: "2-digit", hourCycle: "h23" }, " UTC")
      : prepare({ ...options, hour: LOCAL_HOUR });
  }

  function dayNumber(timeMs: number): number {
    const offsetMs = isUtc ? 0 : new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
    return Math.floor((timeMs - offsetMs) / DAY_MS);
  }

  const time = prepareClock({ minute: "2-digit" });
  const date = prepare({ day: "numeric", month: "short", year: "numeric" });
  const weekday = prepare({ weekday: "short", day: "numeric", month: "short" });

  function day(timeMs: number, nowMs: number): string {
    return NEAR_DAYS[dayNumber(timeMs) - dayNumber(nowMs)] ?? weekday(timeMs);
  }

  return {
    time,
    exactTime: prepareClock({ minute: "2-digit", second: "2-digit" }),
    date,
    month: prepare({ month: "long", year: "numeric" }),
    dateAndTime: (timeMs) => `${date(timeMs)}, ${time(timeMs)}`,
    day,
    dayAndTime: (timeMs, nowMs) => `${day(timeMs, nowMs)}, ${time(timeMs)}`,
    dayNumber,
  };
}

/** For what is dated in UTC wherever the user is, such as the day of a launch. */
export const UTC_FORMAT = createTimeFormat("utc");
