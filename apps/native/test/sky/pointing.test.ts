import { expect, onTestFinished, test } from "vitest";

import { angleBetweenDeg } from "@skyglint/astro/geometry/vectors";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

function readAxes(rollDeg, screenRotationDeg) {
  const tablet = createHeadlessApp();
  tablet.motion.screenRotationDeg = screenRotationDeg;
  tablet.motion.aim({ azimuthDeg: 140, elevationDeg: 35, rollDeg });
  onTestFinished(tablet.pointing.start({ latDeg: 52, lonDeg: 5, heightM: 0 }));
  return tablet.pointing.getState().axes;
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
