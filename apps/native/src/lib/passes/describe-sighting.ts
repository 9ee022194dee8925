import { compact } from "es-toolkit";

import { formatCompassName, formatNumber } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { isDark, isVisibleAt } from "@skyglint/astro/light/visibility";
import { MIN_SIGHTING_ELEVATION_DEG } from "@skyglint/astro/sightings/sightings";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import type { ObjectPass } from "./passes";
import {
  BRIGHT_MAGNITUDE,
  isApproximate,
  isInShadow,
  isTooFar,
  LIMITING_MAGNITUDES,
  type ObjectSighting,
  spanOfSighting,
} from "./sightings";

const SIRIUS_MAGNITUDE = -1.5;
const RATINGS = [
  { faintest: SIRIUS_MAGNITUDE, word: "Brilliant", phrase: "brighter than any star" },
  { faintest: BRIGHT_MAGNITUDE, word: "Bright", phrase: "like a bright star" },
  { faintest: LIMITING_MAGNITUDES.town, word: "Fair", phrase: "like an ordinary star" },
  { faintest: LIMITING_MAGNITUDES.suburb, word: "Faint", phrase: "like a faint star" },
  { faintest: LIMITING_MAGNITUDES.dark, word: "Very faint", phrase: "only seen in a dark sky" },
];
const TOO_FAINT = { word: "Too faint", phrase: "too faint for the eye" };

const UNSEEN = {
  far: { word: "Too far", sentence: "It is too far away to see by eye." },
  faint: { word: "Too faint", sentence: "It is sunlit, but too faint to see by eye." },
  daylight: { word: "Daylight", sentence: "The sky is too bright." },
  shadow: { word: "In shadow", sentence: "It is in the Earth’s shadow." },
  low: { word: "Too low", sentence: "It stays too low, in the haze." },
  brief: { word: "Too brief", sentence: "It shows for only a few seconds." },
};

/** Satellites that are further apart than this do not strike the eye as a line. */
const MAX_LINE_GAP_MS = 20 * SECOND_MS;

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
  if (elevationDeg < 55) return `halfway up in the ${direction}`;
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

function describeLength(sighting: ObjectSighting): string {
  const minutes = countMinutes(sighting);
  if (minutes > 1) return `${SMALL_NUMBERS[minutes] ?? minutes} minutes`;
  const { fromMs, toMs } = spanOfSighting(sighting);
  return toMs - fromMs < MINUTE_MS ? "under a minute" : "one minute";
}

/** "19:20", or "about 19:20" if it is far ahead. */
export function formatSightingTime(sighting: ObjectSighting, times: TimeFormat): string {
  return `${isApproximate(sighting) ? "about " : ""}${times.time(sighting.fromMs)}`;
}

/** "22 lights in a line". Null for a single object. */
function describeLine({ train, fromMs, toMs }: ObjectSighting): string | null {
  if (!train) return null;
  const gapMs = (train.durationMs - (toMs - fromMs)) / (train.count - 1);
  return `${formatNumber(train.count)} lights ${gapMs <= MAX_LINE_GAP_MS ? "in a line" : "one after another"}`;
}

/** "brighter than any star", or "22 lights in a line, each like a bright star". */
export function describeLights(sighting: ObjectSighting): string {
  return compact([describeLine(sighting), rateMagnitude(sighting.magnitude).phrase]).join(
    ", each ",
  );
}

/** "low in the west, four minutes, brighter than any star", for where the time stands beside it. */
export function describeAppearance(sighting: ObjectSighting): string {
  return compact([
    describeLine(sighting),
    describeWhere(sighting),
    describeLength(sighting),
    rateMagnitude(sighting.magnitude).phrase,
  ]).join(", ");
}

/** "19:20, low in the west, four minutes, brighter than any star". */
export function describeSighting(sighting: ObjectSighting, times: TimeFormat): string {
  return `${formatSightingTime(sighting, times)}, ${describeAppearance(sighting)}`;
}

/** Why the eye gets no sighting from a pass, in a word and in a sentence. */
export function explainUnseen(pass: ObjectPass): {
  word: string;
  sentence: string;
} {
  const { orbit, observer, peakMs, peakElevationDeg, sighting } = pass;
  if (sighting) return UNSEEN.faint;
  if (isTooFar(pass)) return UNSEEN.far;
  if (!isDark(observer, peakMs)) return UNSEEN.daylight;
  if (isInShadow(orbit, peakMs)) return UNSEEN.shadow;
  if (!isVisibleAt(orbit, observer, peakMs)) return UNSEEN.far;
  return peakElevationDeg <= MIN_SIGHTING_ELEVATION_DEG ? UNSEEN.low : UNSEEN.brief;
}
