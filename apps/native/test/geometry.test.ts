import { expect, test } from "vitest";

import { createDotGeometry } from "@/components/gl/geometry";
import { ARC_FLOATS } from "@skyglint/astro/orbit/arcs";

test("no more points are drawn than have a style", () => {
  const { geometry } = createDotGeometry({
    arcs: new Float32Array(100 * ARC_FLOATS),
    styles: { shown: new Float32Array(3) },
  });

  expect(geometry.drawRange).toEqual({ start: 0, count: 3 });
});
