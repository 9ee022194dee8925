import { formatCompassName, formatNumber } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { NAKED_EYE_MAGNITUDE } from "@skyglint/astro/light/brightness";
import { MINUTE_MS } from "@skyglint/astro/time";

import {
  isApproximate,
  LIMITING_MAGNITUDES,
  type ObjectSighting,
  spanOfSighting,
} from "./sightings";

const SIRIUS_MAGNITUDE = -1.5;
const RATINGS = [
  { faintest: SIRIUS_MAGNITUDE, word: "Brilliant", phrase: "brighter than any star" },
  { faintest: 1.5, word: "Bright", phrase: "like a bright star" },
  { faintest: LIMITING_MAGNITUDES.town, word: "Fair", phrase: "like an ordinary star" },
  { faintest: LIMITING_MAGNITUDES.suburb, word: "Faint", phrase: "like a faint star" },
  { faintest: NAKED_EYE_MAGNITUDE, word: "Very faint", phrase: "only seen in a dark sky" },
];
const TOO_FAINT = { word: "Too faint", phrase: "too faint for the eye" };

const SMALL_NUMBERS = "zero one two three four five six seven eight nine ten".split(" ");

/** How bright a magnitude is, in a word and in a phrase for a sentence. */
export function rateMagnitude(magnitude: number): { word: string; phrase: string } {
  return RATINGS.find(({ faintest }) => magnitude <= faintest) ?? TOO_FAINT;
}

export function nameOfSighting({ train, displayName }: ObjectSighting): string {
  return train?.name ?? displayName;
}

/** "low in the west", "overhead". */
export function describeSkyPoint({ azimuthDeg, elevationDeg }: SkyPoint): string {
  const direction = formatCompassName(azimuthDeg);
  if (elevationDeg < 30) return `low in the ${direction}`;
  if (elevationDeg < 50) return `well up in the ${direction}`;
  return elevationDeg < 75 ? `high in the ${direction}` : "overhead";
}

/** "low in the west", or "from the west to overhead" if it appears elsewhere than it is highest. */
function describeWhere({ start, highest }: ObjectSighting): string {
  const from = formatCompassName(start.azimuthDeg);
  const top = describeSkyPoint(highest);
  const staysPut = top.endsWith(` ${from}`) || top === describeSkyPoint(start);
  return staysPut ? top : `from the ${from} to ${top}`;
}

/** In whole minutes, and at least one. */
export function countMinutes(sighting: ObjectSighting): number {
  const { fromMs, toMs } = spanOfSighting(sighting);
  return Math.max(1, Math.round((toMs - fromMs) / MINUTE_MS));
}

/** "19:20", or "about 19:20" if it is far ahead. */
export function formatSightingTime(sighting: ObjectSighting, times: TimeFormat): string {
  return `${isApproximate(sighting) ? "about " : ""}${times.time(sighting.fromMs)}`;
}

/** "low in the west, four minutes, brighter than any star", for where the time stands beside it. */
export function describeAppearance(sighting: ObjectSighting): string {
  const { train, magnitude } = sighting;
  const minutes = countMinutes(sighting);
  return [
    ...(train ? [`${formatNumber(train.count)} lights in a line`] : []),
    describeWhere(sighting),
    `${SMALL_NUMBERS[minutes] ?? minutes} ${minutes === 1 ? "minute" : "minutes"}`,
    rateMagnitude(magnitude).phrase,
  ].join(", ");
}

/** "19:20, low in the west, four minutes, brighter than any star". */
export function describeSighting(sighting: ObjectSighting, times: TimeFormat): string {
  return `${formatSightingTime(sighting, times)}, ${describeAppearance(sighting)}`;
}
