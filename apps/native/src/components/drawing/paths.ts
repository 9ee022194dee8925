// Shapes as SVG path data, so that any number of them join into one native view.
import { range } from "es-toolkit";

import { formatPoints } from "@/lib/format";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

/** Facing right. */
const ARROWHEAD_CORNERS = [
  { x: 7, y: 0 },
  { x: -5, y: -6 },
  { x: -2, y: 0 },
  { x: -5, y: 6 },
];

export function box(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function disc(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoints([{ x: x - radius, y }])}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

/** With one tip straight up. `waist` is how far out its notches lie, as a share of the radius. */
export function star(x: number, y: number, radius: number, tips = 4, waist = 0.3): string {
  const corners = range(2 * tips).map((index) => {
    const reach = index % 2 === 0 ? radius : radius * waist;
    const turnRad = (index * Math.PI) / tips;
    return { x: x + reach * Math.sin(turnRad), y: y - reach * Math.cos(turnRad) };
  });
  return `M${formatPoints(corners)}z`;
}

/** The lit part of a Moon around the origin, with the Sun straight up. */
export function moonPhase(radius: number, elongationDeg: number): string {
  const bulge = radius * Math.cos(elongationDeg * RAD_PER_DEG);
  const limb = `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`;
  return `${limb}A${radius} ${Math.abs(bulge).toFixed(2)} 0 0 ${bulge > 0 ? 0 : 1} ${-radius} 0`;
}

/** On a point of a line, facing the next. Empty if the line ends sooner. */
export function arrowhead(line: ScreenPoint[], index: number): string {
  const [at, next] = line.slice(index);
  if (!at || !next) return "";
  const headingRad = Math.atan2(next.y - at.y, next.x - at.x);
  const [cos, sin] = [Math.cos(headingRad), Math.sin(headingRad)];
  const corners = ARROWHEAD_CORNERS.map(({ x, y }) => ({
    x: at.x + x * cos - y * sin,
    y: at.y + x * sin + y * cos,
  }));
  return `M${formatPoints(corners)}z`;
}
