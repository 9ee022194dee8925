import { lookAtObject, type ObservedObject } from "@/lib/passes/passes";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { sampleTimes, type Span } from "@skyglint/astro/passes/spans";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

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
  object: ObservedObject,
  span: Span,
  { horizonRadius, pointCount }: { horizonRadius: number; pointCount: number },
): ScreenPoint[] {
  const looks = sampleTimes(span, pointCount).flatMap(
    (timeMs) => lookAtObject(object, timeMs) ?? [],
  );
  return looks.map((look) => toPolar(look, horizonRadius));
}
