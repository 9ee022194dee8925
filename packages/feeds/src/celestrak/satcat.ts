import { z } from "zod";

import { NoradId } from "@skyglint/api/fields";

import { MEGABYTE } from "../download";
import { FeedText, type Parsed } from "../parse";
import { DayCell, numberCell, orEmpty, parseCsv } from "./csv";
import type { CelestrakRequest } from "./request";

const TYPE_BY_CODE = {
  PAY: "payload",
  "R/B": "rocket_body",
  DEB: "debris",
  UNK: "unknown",
} as const;

/** Operational, partly so, on standby, a spare, and on an extended mission. */
const ACTIVE_CODES = new Set(["+", "P", "B", "S", "X"]);

/** Every phone downloads these cells. */
const Cell = FeedText.max(100);

const SatcatRow = z
  .object({
    OBJECT_NAME: Cell.min(1),
    OBJECT_ID: Cell,
    NORAD_CAT_ID: numberCell(NoradId),
    OBJECT_TYPE: orEmpty(z.enum(["PAY", "R/B", "DEB", "UNK"])),
    OPS_STATUS_CODE: Cell,
    OWNER: Cell,
    LAUNCH_DATE: orEmpty(DayCell),
    LAUNCH_SITE: orEmpty(Cell),
    DECAY_DATE: orEmpty(DayCell),
    RCS: orEmpty(numberCell(z.number().min(0))),
    /** A body such as `EA` for Earth, or the catalog number of what the object is docked to. */
    ORBIT_CENTER: Cell,
  })
  .transform((row) => {
    const docked = !row.DECAY_DATE && /^\d{1,9}$/.test(row.ORBIT_CENTER);
    const hasLeftEarth = /^[A-Z]/.test(row.ORBIT_CENTER) && row.ORBIT_CENTER !== "EA";
    return {
      noradId: row.NORAD_CAT_ID,
      name: row.OBJECT_NAME,
      intlDesignator: row.OBJECT_ID,
      type: TYPE_BY_CODE[row.OBJECT_TYPE ?? "UNK"],
      owner: row.OWNER,
      active: ACTIVE_CODES.has(row.OPS_STATUS_CODE),
      inOrbit: docked || (!row.DECAY_DATE && row.ORBIT_CENTER === "EA"),
      orbitCentre: hasLeftEarth ? row.ORBIT_CENTER : null,
      hostId: docked ? Number(row.ORBIT_CENTER) : null,
      launchDate: row.LAUNCH_DATE,
      launchSite: row.LAUNCH_SITE,
      decayedAt: row.DECAY_DATE ? new Date(row.DECAY_DATE) : null,
      rcsM2: row.RCS,
    };
  });
export type SatcatRow = z.infer<typeof SatcatRow>;

export function parseSatcat(text: string): Promise<Parsed<SatcatRow>> {
  return parseCsv(SatcatRow, text);
}

export const SATCAT_REQUEST: CelestrakRequest<SatcatRow> = {
  path: "/pub/satcat.csv",
  isFile: true,
  maxBytes: 100 * MEGABYTE,
  parse: parseSatcat,
};
