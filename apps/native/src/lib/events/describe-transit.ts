import { round } from "es-toolkit";

import { shortNameOf } from "@/lib/catalog/catalog";
import { formatCompassName, formatDegrees, formatDistance, formatNumber } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import { SECOND_MS } from "@skyglint/astro/time";

import { isInStrip, type ObjectTransit } from "./transits";

export const BODY_NAMES = { sun: "Sun", moon: "Moon" };
/** Nearer the Sun, the Moon is too thin to see by day, and a search for it may sweep over the Sun. */
const MIN_SAFE_ELONGATION_DEG = 20;

/** "ISS crosses the Moon". */
export function nameTransit(transit: ObjectTransit): string {
  const isNewMoon = transit.body === "moon" && transit.elongationDeg < MIN_SAFE_ELONGATION_DEG;
  return `${shortNameOf(transit)} crosses the ${isNewMoon ? "new Moon" : BODY_NAMES[transit.body]}`;
}

/** "21:04:09.3". Hermes's Intl has no fractions of a second. */
export function formatTransitTime({ atMs }: ObjectTransit, times: TimeFormat): string {
  const roundedMs = Math.round(atMs / 100) * 100;
  const fraction = formatNumber((roundedMs % SECOND_MS) / SECOND_MS, 1).slice(1);
  return times.exactTime(roundedMs).replace(/\p{Nd}(.\p{Nd}{2}){2}/u, `$&${fraction}`);
}

/** "0.6 seconds". */
export function formatTransitLength({ durationMs }: ObjectTransit): string {
  return `${formatNumber(durationMs / SECOND_MS, 1)} seconds`;
}

/** "42 km south", or "where you are" inside the strip. */
export function describeViewpoint(transit: ObjectTransit): string {
  if (isInStrip(transit)) return "where you are";
  return `${formatDistance(transit.distanceKm)} ${formatCompassName(transit.bearingDeg)}`;
}

/** Null if it is safe to look. */
export function warnOfSun({ body, elongationDeg }: ObjectTransit): string | null {
  if (body === "sun")
    return "Never look at the Sun, or aim a camera or telescope at it, without a solar filter. It can blind you.";
  if (elongationDeg >= MIN_SAFE_ELONGATION_DEG) return null;
  return `The Moon is only ${formatDegrees(elongationDeg)} from the Sun, and too thin to see. Do not search for it through a lens: the Sun can blind you.`;
}

/** Opens the phone's own maps app at the centre line. */
export function toMapsUrl({ centre }: ObjectTransit, isIos: boolean): string {
  const point = `${round(centre.latDeg, 5)},${round(centre.lonDeg, 5)}`;
  return isIos ? `maps://?ll=${point}&q=Centre%20line` : `geo:${point}?q=${point}(Centre%20line)`;
}
