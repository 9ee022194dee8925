import { tzOffset } from "@date-fns/tz";
import { attempt, memoize } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { TimeSettings } from "@/services/localization";
import type { Services } from "@/services/services";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { Settings } from "./settings";

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

// "09:04", but "9:04 AM".
const HOURS_24 = { hour: "2-digit", hourCycle: "h23" } as const;
const HOURS_12 = { hour: "numeric", hourCycle: "h12" } as const;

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
  /** How far ahead of UTC the zone is at that time. */
  utcOffsetMs(timeMs: number): number;
}

/** Intl can lack a name that the system has. Its default zone is then the best that is left. */
function toIntlZone(timeZone: string | null): string | undefined {
  if (!timeZone) return undefined;
  const [error] = attempt(() => new Intl.DateTimeFormat(undefined, { timeZone }));
  return error ? undefined : timeZone;
}

/** On a phone `Date` keeps the zone that the app started in, and Intl ignores the 24-hour switch. */
export function createTimeFormat(settings: TimeSettings, clockSuffix = ""): TimeFormat {
  const timeZone = toIntlZone(settings.timeZone);

  function prepare(options: Intl.DateTimeFormatOptions, suffix = ""): (timeMs: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (timeMs) => {
      format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone });
      return format.format(timeMs) + suffix;
    };
  }

  function prepareClock(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
    return prepare(
      { ...options, ...(settings.uses24HourClock ? HOURS_24 : HOURS_12) },
      clockSuffix,
    );
  }

  function utcOffsetMs(timeMs: number): number {
    const moment = new Date(timeMs);
    return (timeZone ? tzOffset(timeZone, moment) : -moment.getTimezoneOffset()) * MINUTE_MS;
  }

  function dayNumber(timeMs: number): number {
    return Math.floor((timeMs + utcOffsetMs(timeMs)) / DAY_MS);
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
    utcOffsetMs,
  };
}

/** For what is dated in UTC wherever the user is, such as the day of a launch. */
export const UTC_FORMAT = createTimeFormat({ timeZone: "UTC", uses24HourClock: true }, " UTC");

interface TimeFormats {
  /** In the phone's zone, and by its 24-hour switch. */
  local: TimeFormat;
  /** The same, or UTC if the user has chosen that. */
  chosen: TimeFormat;
}

export interface TimeFormatStore extends StoreApi<TimeFormats> {
  /** Reads the phone's settings and the user's choice again. */
  refresh(): void;
}

export function createTimeFormatStore(
  { localization }: Services,
  settings: StoreApi<Settings>,
): TimeFormatStore {
  const getFormat = memoize(createTimeFormat, {
    getCacheKey: (timeSettings) => JSON.stringify(timeSettings),
  });

  function read(): TimeFormats {
    const local = getFormat(localization.readTimeSettings());
    return { local, chosen: settings.getState().utcTimes ? UTC_FORMAT : local };
  }

  const store = createStore(read);
  return {
    ...store,
    refresh() {
      const formats = read();
      if (!shallow(formats, store.getState())) store.setState(formats);
    },
  };
}
