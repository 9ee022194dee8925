import { expect, test } from "vitest";

import { GLOBE_ARC_MS } from "@skyglint/astro/orbit/arcs";
import { createOrbit, orbitShape } from "@skyglint/astro/orbit/orbit";

import { measureGlobeArcErrorKm } from "../support/globe-arc";
import { ELEMENT_SETS } from "./recorded-orbits";

test("every object's arcs keep within 15 km around its perigee, where its path bends most", () => {
  const strays = ELEMENT_SETS.flatMap((elements) => {
    const orbit = createOrbit(elements);
    const perigeeMs =
      elements.epochMs + (1 - elements.meanAnomaly / 360) * orbitShape(elements).periodMs;
    const starts = [0, 0.25, 0.4, 0.5, 0.6, 0.75, 1].map(
      (share) => perigeeMs - share * GLOBE_ARC_MS,
    );
    const errorKm = Math.max(
      ...starts.map((startMs) => measureGlobeArcErrorKm(orbit, elements.epochMs, startMs)),
    );
    return errorKm < 15 ? [] : { noradId: elements.noradId, errorKm };
  });
  expect(strays).toEqual([]);
});
