import { length, subtract } from "@skyglint/astro/geometry/vectors";
import { ARC_FLOATS, GLOBE_ARC_MS, readArc, writeGlobeArc } from "@skyglint/astro/orbit/arcs";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import { SECOND_MS } from "@skyglint/astro/time";

/** How far an arc strays from SGP4 where it is worst: at its ends and its middle. */
export function measureGlobeArcErrorKm(orbit, originMs, startMs) {
  const arcs = new Float32Array(ARC_FLOATS);
  writeGlobeArc({ arcs, slot: 0, originMs }, orbit, {
    fromMs: startMs,
    toMs: startMs + GLOBE_ARC_MS,
  });
  const errorsKm = [0, 0.5, 1].map((share) => {
    const timeMs = startMs + share * GLOBE_ARC_MS;
    const drawnKm = [0, 0, 0];
    readArc(arcs, 0, (timeMs - originMs) / SECOND_MS, drawnKm);
    return length(subtract(drawnKm, stateAt(orbit, timeMs).positionKm));
  });
  return Math.max(...errorsKm);
}
