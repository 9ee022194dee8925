// Shapes as SVG path data, so that any number of them join into one native view.
import { range } from "es-toolkit";

import { formatPoints } from "@/lib/format";

export function box(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function disc(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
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
