import type { ScreenPoint } from "@skyglint/astro/projection";

/** For the `points` of an SVG line. */
export function formatPoints(points: ScreenPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}
