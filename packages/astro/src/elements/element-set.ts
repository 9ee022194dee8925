import type { OrbitElements } from "../orbit/orbit";

const FIRST_LAUNCH_MS = Date.UTC(1957, 0);

export const MAX_NAME_LENGTH = 40;

const LIMITS: [field: keyof OrbitElements, label: string, min: number, max: number][] = [
  ["epochMs", "epoch", FIRST_LAUNCH_MS, Infinity],
  ["meanMotion", "mean motion", 0.01, 20],
  ["eccentricity", "eccentricity", 0, 0.9999999],
  ["inclination", "inclination", 0, 180],
  ["raan", "right ascension", 0, 360],
  ["argPerigee", "argument of perigee", 0, 360],
  ["meanAnomaly", "mean anomaly", 0, 360],
  ["bstar", "drag term", -100, 100],
];

export interface ParsedElementSet {
  /** "Object 25544" if the text gives none. */
  name: string;
  noradId: number;
  /** Such as `1998-067A`, or empty. */
  intlDesignator: string;
  elements: OrbitElements;
}

/** Its message is fit to show. */
export class ElementsError extends Error {}

export function nameByNumber(noradId: number): string {
  return `Object ${noradId}`;
}

/** Refuses a set that no orbit could have, naming the line on which it starts. */
export function completeSet(set: ParsedElementSet, lineNumber: number): ParsedElementSet {
  for (const [field, label, min, max] of LIMITS) {
    const value = set.elements[field];
    if (!(value >= min && value <= max)) {
      throw new ElementsError(`The elements on line ${lineNumber} have an impossible ${label}.`);
    }
  }
  // Control characters go with the white space.
  return {
    ...set,
    name:
      set.name
        .replace(/[^!-~\u00a1-\uffff]+/g, " ")
        .trim()
        .slice(0, MAX_NAME_LENGTH) || nameByNumber(set.noradId),
  };
}

/** Gives the number of the line at an index of the text. The indexes must come in order. */
export function createLineCounter(text: string): (index: number) => number {
  let lineNumber = 1;
  let countedTo = 0;
  return (index) => {
    lineNumber += text.slice(countedTo, index).split("\n").length - 1;
    countedTo = index;
    return lineNumber;
  };
}
