import { geoNaturalEarth1, geoPath } from "d3-geo";
import { once } from "es-toolkit";

import { drawLandAndGrid, outlineNight, toLonLat } from "@/lib/globe/earth-view";
import { groundPositionAt, type Orbit, orbitShape } from "@skyglint/astro/orbit/orbit";
import { traceGroundTrack } from "@skyglint/astro/orbit/tracks";
import type { Span } from "@skyglint/astro/passes/spans";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

export const MAP_WIDTH = 360;
export const MAP_HEIGHT = 200;
const ORBITS_BEHIND = 0.25;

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

function drawSpan(orbit: Orbit, span: Span): string {
  const coordinates = traceGroundTrack(orbit, span).map(toLonLat);
  return draw({ type: "LineString", coordinates }) ?? "";
}

/** Null if the object has no position then. */
export function drawGroundTrack(orbit: Orbit, timeMs: number): GroundTrackDrawing | null {
  const place = groundPositionAt(orbit, timeMs);
  if (!place) return null;

  const { periodMs } = orbitShape(orbit.elements);
  const [x, y] = project(toLonLat(place))!;
  return {
    position: { x, y },
    behind: drawSpan(orbit, { fromMs: timeMs - ORBITS_BEHIND * periodMs, toMs: timeMs }),
    ahead: drawSpan(orbit, { fromMs: timeMs, toMs: timeMs + periodMs }),
    night: draw(outlineNight(timeMs)) ?? "",
  };
}
