import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { formatCount } from "./numbers";

function split(durationMs: number): Record<"days" | "hours" | "minutes" | "seconds", number> {
  const wholeMs = Math.max(0, Math.round(durationMs / SECOND_MS)) * SECOND_MS;
  return {
    days: Math.floor(wholeMs / DAY_MS),
    hours: Math.floor((wholeMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((wholeMs % HOUR_MS) / MINUTE_MS),
    seconds: (wholeMs % MINUTE_MS) / SECOND_MS,
  };
}

function pad(value: number): string {
  return String(value).padStart(2, "0");
}

/** The two largest units: "45 s", "6 min 20 s", "2 h", "3 days 4 h". */
export function formatDuration(durationMs: number): string {
  const { days, hours, minutes, seconds } = split(durationMs);
  if (days) return formatCount(days, "day") + (hours ? ` ${hours} h` : "");
  if (hours) return `${hours} h` + (minutes ? ` ${minutes} min` : "");
  if (minutes) return `${minutes} min` + (seconds ? ` ${seconds} s` : "");
  return `${seconds} s`;
}

/** "04:09", "2:04:09", "3 days 2:04:09". It stops at zero. */
export function formatCountdown(remainingMs: number): string {
  const { days, hours, minutes, seconds } = split(remainingMs);
  const tail = `${pad(minutes)}:${pad(seconds)}`;
  if (days) return `${formatCount(days, "day")} ${hours}:${tail}`;
  return hours ? `${hours}:${tail}` : tail;
}

function formatLargestUnit(durationMs: number): string {
  const { days, hours, minutes } = split(durationMs);
  if (days >= 730) return formatCount(Math.floor(days / 365), "year");
  if (days) return formatCount(days, "day");
  return hours ? formatCount(hours, "hour") : formatCount(minutes, "minute");
}

/** "in 5 minutes", "3 hours ago", "just now". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelative(timeMs: number, nowMs: number): string {
  const apartMs = Math.abs(timeMs - nowMs);
  if (apartMs < MINUTE_MS) return timeMs > nowMs ? "in under a minute" : "just now";
  const span = formatLargestUnit(apartMs);
  return timeMs > nowMs ? `in ${span}` : `${span} ago`;
}
