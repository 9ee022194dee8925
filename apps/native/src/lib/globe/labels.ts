import { type Catalog, findObject, shortNameOf } from "@/lib/catalog/catalog";
import { ISS_ID, TIANGONG_ID } from "@skyglint/api/catalog/objects";

import type { Subset } from "./dot-filter";

export const LABEL_HEIGHT = 23;
const LETTER_WIDTH = 8;
const PADDING = 20;

/** A name that is centred over or under a dot. Lengths are in points. */
export interface DotLabel {
  noradId: number;
  text: string;
  width: number;
  /** Down from the dot. */
  top: number;
  colour: "ink" | "glint";
}

const STATION_LABELS: DotLabel[] = [
  { noradId: ISS_ID, text: "ISS", width: 44, top: -LABEL_HEIGHT, colour: "ink" },
  { noradId: TIANGONG_ID, text: "Tiangong", width: 72, top: -LABEL_HEIGHT, colour: "ink" },
];

/** In the colours of the two orbits. One is above and one below, since their dots meet. */
const APPROACH_STYLES = [
  { top: -40, colour: "glint" },
  { top: 24, colour: "ink" },
] as const;

/** The two objects of a close approach, and otherwise the stations. */
export function chooseDotLabels(catalog: Catalog, subset: Subset | null): DotLabel[] {
  if (!subset?.isApproach) return STATION_LABELS;
  return APPROACH_STYLES.flatMap((style, index) => {
    const object = findObject(catalog, subset.noradIds[index]!);
    if (!object) return [];
    const text = shortNameOf(object);
    return { noradId: object.noradId, text, width: text.length * LETTER_WIDTH + PADDING, ...style };
  });
}
