import { z } from "zod";

import { NoradId } from "@skyglint/api/fields";

import { MEGABYTE } from "../download";
import type { Parsed } from "../parse";
import { numberCell, orEmpty, parseCsv, TimeCell } from "./csv";
import type { CelestrakRequest } from "./request";

const Angle = numberCell(z.number().min(0).max(360));

export const ElementRow = z
  .object({
    NORAD_CAT_ID: numberCell(NoradId),
    EPOCH: TimeCell,
    MEAN_MOTION: numberCell(z.number().positive().max(20)),
    ECCENTRICITY: numberCell(z.number().min(0).lt(1)),
    INCLINATION: numberCell(z.number().min(0).max(180)),
    RA_OF_ASC_NODE: Angle,
    ARG_OF_PERICENTER: Angle,
    MEAN_ANOMALY: Angle,
    BSTAR: numberCell(z.number()),
    MEAN_MOTION_DOT: orEmpty(numberCell(z.number())),
  })
  .transform((row) => ({
    noradId: row.NORAD_CAT_ID,
    epoch: row.EPOCH,
    meanMotion: row.MEAN_MOTION,
    eccentricity: row.ECCENTRICITY,
    inclination: row.INCLINATION,
    raan: row.RA_OF_ASC_NODE,
    argPerigee: row.ARG_OF_PERICENTER,
    meanAnomaly: row.MEAN_ANOMALY,
    bstar: row.BSTAR,
    meanMotionDot: row.MEAN_MOTION_DOT ?? 0,
  }));
export type ElementRow = z.infer<typeof ElementRow>;

export function parseElements(text: string): Promise<Parsed<ElementRow>> {
  return parseCsv(ElementRow, text);
}

/** `query` is one of CelesTrak's, such as `INTDES=1998` or `GROUP=active`. */
export function elementsRequest(query: string): CelestrakRequest<ElementRow> {
  return {
    path: `/NORAD/elements/gp.php?${query}&FORMAT=csv`,
    isFile: false,
    maxBytes: 25 * MEGABYTE,
    parse: parseElements,
  };
}
