import { memoize } from "es-toolkit";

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
