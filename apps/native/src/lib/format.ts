import { memoize } from "es-toolkit";

import type { ScreenPoint } from "@skyglint/astro/pointing/projection";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

/** Stands for a figure that is not known. */
export const UNKNOWN = "—";

export type Decimals = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7;
type Figure = number | null | undefined;

// Hermes takes far longer to make a formatter than to use one.
const formatOf = memoize(
  (digits: Decimals) =>
    new Intl.NumberFormat(undefined, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);

function isKnown(value: Figure): value is number {
  return Number.isFinite(value);
}

/** "32,535", in the phone's locale. */
export function formatNumber(value: Figure, decimals: Decimals = 0): string {
  if (!isKnown(value)) return UNKNOWN;
  // What rounds to nothing would otherwise keep its minus sign.
  const isZero = Math.abs(value) < 0.5 / 10 ** decimals;
  return formatOf(decimals)
    .format(isZero ? 0 : value)
    .replace("-", "−");
}

/** "1 object", "2 objects". */
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "500 m", "4.2 km", "35,786 km". */
export function formatDistance(km: Figure): string {
  if (!isKnown(km)) return UNKNOWN;
  const metres = Math.round(Math.abs(km) * 1000);
  if (metres < 1000) return `${formatNumber(km * 1000)} m`;
  return `${formatNumber(km, metres < 9950 ? 1 : 0)} km`;
}

/** "7.66 km/s". */
export function formatSpeed(kmS: Figure): string {
  return isKnown(kmS) ? `${formatNumber(kmS, 2)} km/s` : UNKNOWN;
}

/** "51.6°". */
export function formatDegrees(angleDeg: Figure, decimals: Decimals = 0): string {
  return isKnown(angleDeg) ? `${formatNumber(angleDeg, decimals)}°` : UNKNOWN;
}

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

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const NAMES = "north north-east east south-east south south-west west north-west".split(" ");

function pickNearest(rose: string[], azimuthDeg: number): string {
  return rose.at(Math.round((azimuthDeg / 360) * rose.length) % rose.length)!;
}

/** "NNE". */
export function formatCompassPoint(azimuthDeg: number): string {
  return pickNearest(POINTS, azimuthDeg);
}

/** "north-east", for sentences and screen readers. */
export function formatCompassName(azimuthDeg: number): string {
  return pickNearest(NAMES, azimuthDeg);
}

/** "52.37° N, 4.90° E". */
export function formatCoordinates(
  { latDeg, lonDeg }: { latDeg: number; lonDeg: number },
  decimals: Decimals = 2,
): string {
  const latitude = `${formatDegrees(Math.abs(latDeg), decimals)} ${latDeg < 0 ? "S" : "N"}`;
  const longitude = `${formatDegrees(Math.abs(lonDeg), decimals)} ${lonDeg < 0 ? "W" : "E"}`;
  return `${latitude}, ${longitude}`;
}

/** For the `points` of an SVG line. */
export function formatPoints(points: ScreenPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}
