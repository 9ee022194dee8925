import { expect, onTestFinished, test } from "vitest";

import { followMotion, pointingStore } from "@/lib/sky/pointing";
import { deviceClock } from "@/services/clock";
import { angleBetweenDeg } from "@skyglint/astro/geometry/vectors";
import { createStandInMotion } from "@skyglint/dev-app/stand-ins/motion";

function readAxes(rollDeg, screenRotationDeg) {
  const clock = { ...deviceClock, nowMs: () => Date.UTC(2027, 0, 2) };
  const tablet = { clock, motion: createStandInMotion("android", clock) };
  tablet.motion.screenRotationDeg = screenRotationDeg;
  tablet.motion.aim({ azimuthDeg: 140, elevationDeg: 35, rollDeg });
  onTestFinished(followMotion(tablet, { latDeg: 52, lonDeg: 5, heightM: 0 }));
  return pointingStore(tablet).getState().axes;
}

test.each([
  ["left", -90, 90],
  ["right", 90, -90],
  ["down", 180, 180],
])("the sky is upright on a screen that turned as the top edge went %s", (_, rollDeg, turnDeg) => {
  const upright = readAxes(0, 0);

  const turned = readAxes(rollDeg, turnDeg);

  for (const axis of ["right", "up", "forward"]) {
    expect(angleBetweenDeg(turned[axis], upright[axis])).toBeCloseTo(0, 4);
  }
});
