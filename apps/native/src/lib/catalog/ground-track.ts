import { geoNaturalEarth1, geoPath } from "d3-geo";
import { once, range } from "es-toolkit";

import { formatPoints } from "@/lib/format";
import { drawLandAndGrid, outlineNight, toLonLat } from "@/lib/globe/earth-view";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { groundPositionAt, type Orbit, orbitShape } from "@skyglint/astro/orbit/orbit";
import { traceGroundTrack } from "@skyglint/astro/orbit/tracks";
import type { Span } from "@skyglint/astro/passes/spans";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

export const MAP_WIDTH = 360;
export const MAP_HEIGHT = 200;
const ORBITS_BEHIND = 0.25;
const BAND_STEPS = 15;

const SPHERE = { type: "Sphere" } as const;
const project = geoNaturalEarth1().fitExtent(
  [
    [1, 1],
    [MAP_WIDTH - 1, MAP_HEIGHT - 1],
  ],
  SPHERE,
);
const draw = geoPath(project).digits(1);

/** The strings are SVG paths. */
interface GroundTrackDrawing {
  position: ScreenPoint;
  behind: string;
  /** One whole orbit. */
  ahead: string;
  night: string;
}

/** SVG paths. The coasts have thousands of points, so they are projected only once. */
export const drawWorld = once(() => ({ ...drawLandAndGrid(draw), outline: draw(SPHERE) ?? "" }));

export function locateOnMap(place: GroundPoint): ScreenPoint {
  const [x, y] = project(toLonLat(place))!;
  return { x, y };
}

/** An SVG path round all that lies within a latitude of the equator. */
export function drawBand(maxLatDeg: number): string {
  const latitudes = range(-BAND_STEPS, BAND_STEPS + 1).map(
    (step) => (maxLatDeg * step) / BAND_STEPS,
  );
  // The map's parallels are straight, so only its two edges need tracing.
  const west = latitudes.map((latDeg) => locateOnMap({ latDeg, lonDeg: -180 }));
  const east = latitudes.map((latDeg) => locateOnMap({ latDeg: -latDeg, lonDeg: 180 }));
  return `M${formatPoints([...west, ...east])}Z`;
}

/** An SVG path of the ground track. It is smooth for up to a few orbits. */
export function drawSpan(orbit: Orbit, span: Span): string {
  const coordinates = traceGroundTrack(orbit, span).map(toLonLat);
  return draw({ type: "LineString", coordinates }) ?? "";
}

/** Null if the object has no position then. */
export function drawGroundTrack(orbit: Orbit, timeMs: number): GroundTrackDrawing | null {
  const place = groundPositionAt(orbit, timeMs);
  if (!place) return null;

  const { periodMs } = orbitShape(orbit.elements);
  return {
    position: locateOnMap(place),
    behind: drawSpan(orbit, { fromMs: timeMs - ORBITS_BEHIND * periodMs, toMs: timeMs }),
    ahead: drawSpan(orbit, { fromMs: timeMs, toMs: timeMs + periodMs }),
    night: draw(outlineNight(timeMs)) ?? "",
  };
}
