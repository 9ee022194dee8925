import { z } from "zod";

import { MEGABYTE } from "../download";
import { FeedText } from "../parse";
import { parseCsv } from "./csv";
import { ElementRow } from "./elements";
import type { CelestrakRequest } from "./request";

const Identity = z
  .object({ OBJECT_NAME: FeedText.min(1).max(100), OBJECT_ID: FeedText.max(100) })
  .transform((row) => ({ name: row.OBJECT_NAME, intlDesignator: row.OBJECT_ID }));

const SupplementalRow = z.intersection(ElementRow, Identity);
export type SupplementalRow = z.infer<typeof SupplementalRow>;

/** SpaceX's own orbits for every Starlink, those that are not yet catalogued among them. */
export const SUPPLEMENTAL_REQUEST: CelestrakRequest<SupplementalRow> = {
  path: "/NORAD/elements/supplemental/sup-gp.php?FILE=starlink&FORMAT=csv",
  isFile: false,
  maxBytes: 25 * MEGABYTE,
  parse: (text) => parseCsv(SupplementalRow, text),
};
