import { mapValues } from "es-toolkit";

import { runToEnd } from "@/lib/slices";
import { ellipseTimeS, readEllipse } from "@skyglint/astro/orbit/ellipses";
import { packEllipses, refitEllipses } from "@skyglint/astro/orbit/pack-ellipses";

/** Packs element sets as the catalog's columns are, and reads each back by its index. */
export function packElementSets(elementSets, originMs) {
  const columns = mapValues(elementSets[0], (_, field) =>
    Float64Array.from(elementSets, (elements) => elements[field]),
  );
  const ellipses = runToEnd(packEllipses(columns, originMs));
  return {
    ellipses,
    refit: (timeMs) => Array.from(refitEllipses(ellipses, columns, timeMs)),
    positionAt(row, timeMs) {
      const temeKm = [0, 0, 0];
      return readEllipse(ellipses, row, ellipseTimeS(ellipses, timeMs), temeKm) ? temeKm : null;
    },
  };
}
