import { compact, range } from "es-toolkit";

import { formatCompassPoint } from "@/lib/format";
import { listMarkTimes, type ObjectPass } from "@/lib/passes/passes";
import { endsInShadow } from "@/lib/passes/sightings";
import type { TimeFormat } from "@/lib/time-format";
import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { createSite, type Observer, toLocalDirection } from "@skyglint/astro/geometry/frames";
import {
  angleBetweenDeg,
  combine,
  toSkyPoint,
  type Vector,
} from "@skyglint/astro/geometry/vectors";
import { listNaturalLights } from "@skyglint/astro/light/natural-lights";
import { listConstellationLines, listConstellations, listStars } from "@skyglint/astro/light/stars";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";
import { isDark } from "@skyglint/astro/light/visibility";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

import { type ChartLabel, placeChartLabels } from "./labels";
import { type ChartView, createChartView, locateOnChart, toChart, traceOnChart } from "./track";

const TRACK_POINT_COUNT = 81;
/** Room outside the horizon for the points of the compass. */
const RIM_WIDTH = 22;
/** The stars that most people can find by name. */
const MAX_NAMED_MAGNITUDE = 1;
/** Those that are easy to find. A name on each of the 88 would bury the track. */
const NAMED_CONSTELLATIONS = new Set([
  "Andromeda",
  "Boötes",
  "Cassiopeia",
  "Centaurus",
  "Crux",
  "Cygnus",
  "Gemini",
  "Leo",
  "Orion",
  "Pegasus",
  "Perseus",
  "Sagittarius",
  "Scorpius",
  "Taurus",
  "Ursa Major",
]);

type Charted<Thing> = Thing & ScreenPoint;

interface ChartedMoon extends ScreenPoint {
  /** From the Sun, which gives its phase. */
  elongationDeg: number;
  /** The way that its lit side faces, clockwise from the top of the chart. */
  sunwardDeg: number;
}

/** What is above the horizon at one moment. Until it is dark, that is only the Sun and the Moon. */
interface ChartedSky {
  sun: ScreenPoint | undefined;
  moon: ChartedMoon | undefined;
  /** With the planets. */
  stars: Charted<{ magnitude: number }>[];
  /** They may run on below the horizon. */
  constellationLines: ScreenPoint[][];
  labels: ChartLabel[];
}

interface ChartedPass {
  /** From rise to set. */
  track: ScreenPoint[];
  /** Empty without a sighting. */
  seenTrack: ScreenPoint[];
  minuteMarks: ScreenPoint[];
  /** Where the Earth's shadow ends the sighting. */
  fade: ScreenPoint | undefined;
  labels: ChartLabel[];
}

export interface SkyChart extends ChartedSky, ChartedPass {
  view: ChartView;
  compass: Charted<{ text: string }>[];
}

function toChartLabel(kind: ChartLabel["kind"], text: string, { x, y }: ScreenPoint): ChartLabel {
  return { kind, text, x, y };
}

function headingDeg(from: ScreenPoint, to: ScreenPoint): number {
  return Math.atan2(to.x - from.x, from.y - to.y) * DEG_PER_RAD;
}

function chartSky(observer: Observer, timeMs: number, view: ChartView): ChartedSky {
  const site = createSite(observer);
  const locate = (teme: Vector): ScreenPoint =>
    toChart(toSkyPoint(toLocalDirection(site, teme, timeMs)), view);
  const isUp = ({ x, y }: ScreenPoint): boolean => Math.hypot(x, y) < view.horizonRadius;
  const chartAll = <Thing extends { teme: Vector }>(things: Thing[]): Charted<Thing>[] =>
    things.map((thing) => ({ ...thing, ...locate(thing.teme) })).filter(isUp);

  const isNight = isDark(observer, timeMs);
  const sunTeme = sunDirectionTeme(timeMs);
  const [sun] = chartAll([{ name: "Sun", teme: sunTeme }]);
  const lights = chartAll(listNaturalLights(observer, timeMs)).filter(({ kind, magnitude }) =>
    isNight ? kind !== "star" || magnitude <= MAX_NAMED_MAGNITUDE : kind === "moon",
  );
  const moon = lights.find(({ kind }) => kind === "moon");
  const constellations = chartAll(isNight ? listConstellations(timeMs) : []);
  const lines = isNight ? listConstellationLines(timeMs) : [];

  return {
    sun,
    moon: moon && {
      ...moon,
      elongationDeg: angleBetweenDeg(moon.teme, sunTeme),
      sunwardDeg: headingDeg(moon, locate(combine(moon.teme, 1, sunTeme, 0.01))),
    },
    stars: [
      ...chartAll(isNight ? listStars(timeMs) : []),
      ...lights.filter(({ kind }) => kind === "planet"),
    ],
    constellationLines: lines.map((line) => line.map(locate)).filter((line) => line.some(isUp)),
    labels: [
      ...compact([sun, ...lights]).map((light) => toChartLabel("light", light.name, light)),
      ...constellations
        .filter(({ name }) => NAMED_CONSTELLATIONS.has(name))
        .map((constellation) => toChartLabel("constellation", constellation.name, constellation)),
    ],
  };
}

function chartPass(pass: ObjectPass, times: TimeFormat, view: ChartView): ChartedPass {
  const { orbit, sighting } = pass;
  const seenTrack = sighting ? traceOnChart(pass, view, TRACK_POINT_COUNT, sighting) : [];
  const start = seenTrack[0];
  const fade = sighting && endsInShadow(orbit, sighting) ? seenTrack.at(-1) : undefined;
  const minuteMarks = listMarkTimes(sighting ?? spanOfPass(pass)).flatMap((timeMs) => {
    const point = locateOnChart(pass, timeMs, view);
    return point ? toChartLabel("minute", times.shortTime(timeMs), point) : [];
  });
  return {
    track: traceOnChart(pass, view, TRACK_POINT_COUNT),
    seenTrack,
    minuteMarks,
    fade,
    labels: compact([
      start && toChartLabel("event", "Appears", start),
      fade && toChartLabel("event", "Fades", fade),
      ...minuteMarks,
    ]),
  };
}

/** A pass against the sky of its best moment, in a square of `size` points around the origin. */
export function createSkyChart(pass: ObjectPass, times: TimeFormat, size: number): SkyChart {
  const view = createChartView(pass, size / 2 - RIM_WIDTH);
  const sky = chartSky(pass.observer, pass.sighting?.highestMs ?? pass.peakMs, view);
  const path = chartPass(pass, times, view);
  const labels = [...path.labels, ...sky.labels];
  const namedLights = sky.labels.filter(({ kind }) => kind === "light");
  const obstacles = [...(pass.sighting ? path.seenTrack : path.track), ...namedLights];
  const rim = { ...view, horizonRadius: view.horizonRadius + RIM_WIDTH / 2 + 1 };
  return {
    ...sky,
    ...path,
    view,
    labels: placeChartLabels(labels, obstacles, view.horizonRadius),
    compass: range(0, 360, 45).map((azimuthDeg) => ({
      text: formatCompassPoint(azimuthDeg),
      ...toChart({ azimuthDeg, elevationDeg: 0 }, rim),
    })),
  };
}
