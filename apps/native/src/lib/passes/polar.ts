import { RAD_PER_DEG } from "@skyglint/astro/angles";
import type { ScreenPoint } from "@skyglint/astro/projection";
import { type Span, spreadTimes } from "@skyglint/astro/spans";
import type { SkyPoint } from "@skyglint/astro/vectors";

import { lookAtSubject, type Subject } from "./forecast";

/** Laid out like a compass: overhead at the origin, north up and east to the right. */
export function toPolar(
  { azimuthDeg, elevationDeg }: SkyPoint,
  horizonRadius: number,
): ScreenPoint {
  const radius = horizonRadius * (1 - elevationDeg / 90);
  const azimuthRad = azimuthDeg * RAD_PER_DEG;
  return { x: radius * Math.sin(azimuthRad), y: -radius * Math.cos(azimuthRad) };
}

export function tracePolar(
  subject: Subject,
  span: Span,
  { horizonRadius, pointCount }: { horizonRadius: number; pointCount: number },
): ScreenPoint[] {
  const looks = spreadTimes(span, pointCount).flatMap(
    (timeMs) => lookAtSubject(subject, timeMs) ?? [],
  );
  return looks.map((look) => toPolar(look, horizonRadius));
}
