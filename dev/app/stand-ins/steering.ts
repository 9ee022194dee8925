import { clamp } from "es-toolkit";

import { DEG_PER_RAD, wrap360 } from "@skyglint/astro/geometry/angles";
import { createViewport } from "@skyglint/astro/pointing/projection";

import type { StandInMotion } from "./motion";

const MIN_DRAG_POINTS = 6;

/** In a browser, dragging the sky turns the phone for as long as its sensors run. */
export function steerByDragging(motion: StandInMotion): void {
  let last: PointerEvent | null = null;
  let draggedPoints = 0;

  function start(event: PointerEvent): void {
    last = motion.subscriberCount > 0 ? event : null;
    draggedPoints = 0;
  }

  function drag(event: PointerEvent): void {
    if (!last || event.buttons === 0) return;
    const across = event.clientX - last.clientX;
    const down = event.clientY - last.clientY;
    last = event;
    draggedPoints += Math.hypot(across, down);

    const degPerPoint = DEG_PER_RAD / createViewport(innerWidth, innerHeight).focalLength;
    const { azimuthDeg, elevationDeg } = motion.pose.getState();
    motion.aim({
      azimuthDeg: wrap360(azimuthDeg - across * degPerPoint),
      elevationDeg: clamp(elevationDeg + down * degPerPoint, -90, 90),
    });
  }

  // A label moves with the pointer, so a drag that began on one would end by pressing it.
  function swallowClick(event: MouseEvent): void {
    if (draggedPoints > MIN_DRAG_POINTS) event.stopPropagation();
  }

  addEventListener("pointerdown", start, { capture: true });
  addEventListener("pointermove", drag, { capture: true });
  addEventListener("click", swallowClick, { capture: true });
}
