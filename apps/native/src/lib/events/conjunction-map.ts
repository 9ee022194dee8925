import { geoCircle } from "d3-geo";

import { viewEarthAbove } from "@/lib/globe/earth-view";
import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { siderealRad } from "@skyglint/astro/geometry/frames";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";
import { type GroundPosition, groundPositionAt, type Orbit } from "@skyglint/astro/orbit/orbit";
import { traceGroundTrack } from "@skyglint/astro/orbit/tracks";
import { MINUTE_MS } from "@skyglint/astro/time";

/** The Earth's radius in the drawing, whose origin is the place of the closest approach. */
export const DISC_RADIUS = 140;
/** How far each track reaches before and after the closest approach. */
export const TRACK_HALF_SPAN_MS = 10 * MINUTE_MS;

type LonLat = [number, number];

/** The strings are SVG paths. */
export interface ConjunctionDrawing {
  place: GroundPosition;
  land: string;
  grid: string;
  night: string;
  tracks: { path: string; start: { x: number; y: number } }[];
}

function toLonLat({ lonDeg, latDeg }: GroundPoint): LonLat {
  return [lonDeg, latDeg];
}

/** The point on the ground that faces straight away from the Sun. */
function antisolarPointAt(timeMs: number): LonLat {
  const [x, y, z] = sunDirectionTeme(timeMs);
  return [(Math.atan2(-y, -x) - siderealRad(timeMs)) * DEG_PER_RAD, Math.asin(-z) * DEG_PER_RAD];
}

/** The Earth from above the place where two objects meet. Null if either has no position then. */
export function drawConjunction(orbits: [Orbit, Orbit], timeMs: number): ConjunctionDrawing | null {
  const [place, otherPlace] = orbits.map((orbit) => groundPositionAt(orbit, timeMs));
  if (!place || !otherPlace) return null;

  const { land, grid, project, draw } = viewEarthAbove(place, DISC_RADIUS);
  const span = { fromMs: timeMs - TRACK_HALF_SPAN_MS, toMs: timeMs + TRACK_HALF_SPAN_MS };

  return {
    place,
    land,
    grid,
    night: draw(geoCircle().center(antisolarPointAt(timeMs))()) ?? "",
    tracks: orbits.map((orbit) => {
      const coordinates = traceGroundTrack(orbit, span).map(toLonLat);
      const [x, y] = project(coordinates[0]!)!;
      return { path: draw({ type: "LineString", coordinates }) ?? "", start: { x, y } };
    }),
  };
}
