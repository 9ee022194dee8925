import { tzOffset } from "@date-fns/tz";
import { attempt, compact, memoize } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { TimeSettings } from "@/services/localization";
import type { Services } from "@/services/services";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { type PlacesStore, selectPlace, timeZoneOf } from "./places/place";
import type { Settings } from "./settings";

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

// "09:04", but "9:04 AM".
const HOURS_24 = { hour: "2-digit", hourCycle: "h23" } as const;
const HOURS_12 = { hour: "numeric", hourCycle: "h12" } as const;

/** Wording and order follow the phone's locale. A time in another zone than the phone's says so. */
export interface TimeFormat {
  /** "21:04". */
  time(timeMs: number): string;
  /** The same without its zone, for a mark on a chart. */
  shortTime(timeMs: number): string;
  /** "21:00" for 21. */
  hourOfDay(hour: number): string;
  /** "21:04:09". */
  exactTime(timeMs: number): string;
  /** "2 Jan 2027". */
  date(timeMs: number): string;
  /** "Tue". */
  weekday(timeMs: number): string;
  /** "January 2027". */
  month(timeMs: number): string;
  /** "Jan". */
  shortMonth(timeMs: number): string;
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
  /** "UTC+9", or null if times need no such label. */
  zoneLabel(timeMs: number): string | null;
}

/** "UTC", "UTC−5" or "UTC+5:30". */
function formatUtcOffset(offsetMs: number): string {
  if (offsetMs === 0) return "UTC";
  const minutes = Math.abs(offsetMs) / MINUTE_MS;
  const part = minutes % 60 === 0 ? "" : `:${minutes % 60}`;
  return `UTC${offsetMs < 0 ? "−" : "+"}${Math.floor(minutes / 60)}${part}`;
}

/** Intl can lack a name that the system has. Its default zone is then the best that is left. */
function toIntlZone(timeZone: string | null): string | undefined {
  if (!timeZone) return undefined;
  const [error] = attempt(() => new Intl.DateTimeFormat(undefined, { timeZone }));
  return error ? undefined : timeZone;
}

/** On a phone `Date` keeps the zone that the app started in, and Intl ignores the 24-hour switch. */
export function createTimeFormat(
  settings: TimeSettings,
  needsLabel: (timeMs: number, utcOffsetMs: number) => boolean = () => false,
): TimeFormat {
  const timeZone = toIntlZone(settings.timeZone);

  function prepare(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (timeMs) => {
      format ??= new Intl.DateTimeFormat(undefined, { timeZone, ...options });
      return format.format(timeMs);
    };
  }

  function addZone(format: (timeMs: number) => string): (timeMs: number) => string {
    return (timeMs) => compact([format(timeMs), zoneLabel(timeMs)]).join(" ");
  }

  function utcOffsetMs(timeMs: number): number {
    const moment = new Date(timeMs);
    return (timeZone ? tzOffset(timeZone, moment) : -moment.getTimezoneOffset()) * MINUTE_MS;
  }

  function zoneLabel(timeMs: number): string | null {
    const offsetMs = utcOffsetMs(timeMs);
    return needsLabel(timeMs, offsetMs) ? formatUtcOffset(offsetMs) : null;
  }

  function dayNumber(timeMs: number): number {
    return Math.floor((timeMs + utcOffsetMs(timeMs)) / DAY_MS);
  }

  const hours = settings.uses24HourClock ? HOURS_24 : HOURS_12;
  const shortTime = prepare({ ...hours, minute: "2-digit" });
  const utcTime = prepare({ ...hours, minute: "2-digit", timeZone: "UTC" });
  const time = addZone(shortTime);
  const date = prepare({ day: "numeric", month: "short", year: "numeric" });
  const weekdayAndDate = prepare({ weekday: "short", day: "numeric", month: "short" });

  function day(timeMs: number, nowMs: number): string {
    return NEAR_DAYS[dayNumber(timeMs) - dayNumber(nowMs)] ?? weekdayAndDate(timeMs);
  }

  return {
    time,
    shortTime,
    hourOfDay: (hour) => utcTime(hour * HOUR_MS),
    exactTime: addZone(prepare({ ...hours, minute: "2-digit", second: "2-digit" })),
    date,
    weekday: prepare({ weekday: "short" }),
    month: prepare({ month: "long", year: "numeric" }),
    shortMonth: prepare({ month: "short" }),
    dateAndTime: (timeMs) => `${date(timeMs)}, ${time(timeMs)}`,
    day,
    dayAndTime: (timeMs, nowMs) => `${day(timeMs, nowMs)}, ${time(timeMs)}`,
    dayNumber,
    utcOffsetMs,
    zoneLabel,
  };
}

/** For what is dated in UTC wherever the user is, such as the day of a launch. */
export const UTC_FORMAT = createTimeFormat({ timeZone: "UTC", uses24HourClock: true }, () => true);

interface TimeFormats {
  /** In the phone's zone, and by its 24-hour switch. */
  local: TimeFormat;
  /** The same in the zone of the user's place, or UTC if they have chosen that. */
  chosen: TimeFormat;
}

interface FormatChoices {
  phone: TimeSettings;
  placeZone: string | null;
  utcTimes: boolean;
}

export interface TimeFormatStore extends StoreApi<TimeFormats> {
  /** Reads the phone's settings and the user's choices again. */
  refresh(): void;
}

function createFormats({ phone, placeZone, utcTimes }: FormatChoices): TimeFormats {
  const local = createTimeFormat(phone);
  if (utcTimes) return { local, chosen: UTC_FORMAT };
  const timeZone = toIntlZone(placeZone);
  if (!timeZone) return { local, chosen: local };
  const differsFromPhone = (timeMs: number, offsetMs: number): boolean =>
    offsetMs !== local.utcOffsetMs(timeMs);
  return { local, chosen: createTimeFormat({ ...phone, timeZone }, differsFromPhone) };
}

export function createTimeFormatStore(
  { localization }: Services,
  { settings, places }: { settings: StoreApi<Settings>; places: PlacesStore },
): TimeFormatStore {
  const getFormats = memoize(createFormats, { getCacheKey: (choices) => JSON.stringify(choices) });

  function read(): TimeFormats {
    const place = selectPlace(places.getState());
    return getFormats({
      phone: localization.readTimeSettings(),
      placeZone: place && timeZoneOf(place),
      utcTimes: settings.getState().utcTimes,
    });
  }

  const store = createStore(read);
  return { ...store, refresh: () => store.setState(read(), true) };
}
