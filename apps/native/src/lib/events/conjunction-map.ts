import { outlineNight, toLonLat, viewEarthAbove } from "@/lib/globe/earth-view";
import { type GroundPosition, groundPositionAt, type Orbit } from "@skyglint/astro/orbit/orbit";
import { traceGroundTrack } from "@skyglint/astro/orbit/tracks";
import { MINUTE_MS } from "@skyglint/astro/time";

/** The Earth's radius in the drawing, whose origin is the place of the closest approach. */
export const DISC_RADIUS = 140;
/** How far each track reaches before and after the closest approach. */
export const TRACK_HALF_SPAN_MS = 10 * MINUTE_MS;

/** The strings are SVG paths. */
export interface ConjunctionDrawing {
  place: GroundPosition;
  land: string;
  grid: string;
  night: string;
  tracks: { path: string; start: { x: number; y: number } }[];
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
    night: draw(outlineNight(timeMs)) ?? "",
    tracks: orbits.map((orbit) => {
      const coordinates = traceGroundTrack(orbit, span).map(toLonLat);
      const [x, y] = project(coordinates[0]!)!;
      return { path: draw({ type: "LineString", coordinates }) ?? "", start: { x, y } };
    }),
  };
}
