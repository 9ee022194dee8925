import { z } from "zod";

import { NoradId } from "@skyglint/api/fields";

import { MEGABYTE } from "../download";
import type { Parsed } from "../parse";
import { numberCell, orEmpty, parseCsv, TimeCell } from "./csv";
import type { CelestrakRequest } from "./request";

/** The file is 22 MB, closest first, and every approach under 1 km is well within this much. */
const WANTED_BYTES = 2 * MEGABYTE;

const Approach = z
  .object({
    NORAD_CAT_ID_1: numberCell(NoradId),
    NORAD_CAT_ID_2: numberCell(NoradId),
    TCA: TimeCell,
    TCA_RANGE: numberCell(z.number().min(0)),
    TCA_RELATIVE_SPEED: numberCell(z.number().min(0)),
    MAX_PROB: orEmpty(numberCell(z.number().min(0).max(1))),
  })
  .transform((row) => ({
    primaryId: row.NORAD_CAT_ID_1,
    secondaryId: row.NORAD_CAT_ID_2,
    tca: row.TCA,
    missKm: row.TCA_RANGE,
    relativeSpeedKmS: row.TCA_RELATIVE_SPEED,
    probability: row.MAX_PROB,
  }));
export type Approach = z.infer<typeof Approach>;

/** Reads the whole lines of the range that we ask for, even when the whole file was sent. */
export function parseApproaches(text: string): Promise<Parsed<Approach>> {
  const end = text.length < WANTED_BYTES ? text.length : text.lastIndexOf("\n", WANTED_BYTES - 1);
  return parseCsv(Approach, text.slice(0, end));
}

export const APPROACHES_REQUEST: CelestrakRequest<Approach> = {
  path: "/SOCRATES/sort-minRange.csv",
  isFile: true,
  headers: { Range: `bytes=0-${WANTED_BYTES - 1}` },
  maxBytes: 50 * MEGABYTE,
  parse: parseApproaches,
};
