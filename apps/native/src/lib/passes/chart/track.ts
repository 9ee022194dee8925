// A chart shows the sky as it is seen from below, turned so that the way to face is at the bottom.
import { compact } from "es-toolkit";

import { lookAtObject, type ObjectPass, type ObservedObject } from "@/lib/passes/passes";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { sampleTimes, type Span } from "@skyglint/astro/passes/spans";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

import { toPolar } from "./polar";

export interface ChartView {
  /** One of the eight main points of the compass. */
  facingDeg: number;
  horizonRadius: number;
}

/** Faces where the object is highest while it can be seen, or else its peak. */
export function createChartView(pass: ObjectPass, horizonRadius: number): ChartView {
  const azimuthDeg = lookAtObject(pass, pass.sighting?.highestMs ?? pass.peakMs)?.azimuthDeg ?? 0;
  return { facingDeg: Math.round(azimuthDeg / 45) * 45, horizonRadius };
}

export function toChart({ azimuthDeg, elevationDeg }: SkyPoint, view: ChartView): ScreenPoint {
  const ahead = { azimuthDeg: azimuthDeg - view.facingDeg, elevationDeg };
  const { x, y } = toPolar(ahead, view.horizonRadius);
  return { x, y: -y };
}

export function locateOnChart(
  object: ObservedObject,
  timeMs: number,
  view: ChartView,
): ScreenPoint | null {
  const look = lookAtObject(object, timeMs);
  return look && toChart(look, view);
}

export function traceOnChart(
  pass: ObjectPass,
  view: ChartView,
  pointCount: number,
  span: Span = spanOfPass(pass),
): ScreenPoint[] {
  return compact(sampleTimes(span, pointCount).map((timeMs) => locateOnChart(pass, timeMs, view)));
}
