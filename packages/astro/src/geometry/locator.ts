import { wrap360 } from "./angles";
import type { GroundPoint } from "./ground";

const FIELDS = "ABCDEFGHIJKLMNOPQR";
const DIGITS = "0123456789";
const SUBSQUARES = "abcdefghijklmnopqrstuvwx";

/**
 * A Maidenhead locator is pairs of symbols, longitude then latitude. Each pair divides the cell
 * of the pair before it by the length of its own alphabet.
 */
export const LOCATOR_ALPHABETS = [FIELDS, DIGITS, SUBSQUARES, DIGITS, SUBSQUARES];

function encode(offsetDeg: number, spanDeg: number): string[] {
  let cells = 1;
  return [FIELDS, DIGITS, SUBSQUARES].map((alphabet) => {
    cells *= alphabet.length;
    // The North Pole is the far edge of the last cell.
    const cell = Math.min(Math.floor((offsetDeg * cells) / spanDeg), cells - 1);
    return alphabet[cell % alphabet.length]!;
  });
}

/** Six characters, such as "IO91wm". */
export function toLocator({ latDeg, lonDeg }: GroundPoint): string {
  const north = encode(latDeg + 90, 180);
  return encode(wrap360(lonDeg + 180), 360)
    .map((east, pair) => east + north[pair])
    .join("");
}

/** The locator must be whole pairs from `LOCATOR_ALPHABETS`, in their case. */
export function centreOfLocator(locator: string): GroundPoint {
  let [east, north, cells] = [0, 0, 1];
  LOCATOR_ALPHABETS.slice(0, locator.length / 2).forEach((alphabet, pair) => {
    east = east * alphabet.length + alphabet.indexOf(locator[2 * pair]!);
    north = north * alphabet.length + alphabet.indexOf(locator[2 * pair + 1]!);
    cells *= alphabet.length;
  });
  return { latDeg: ((north + 0.5) * 180) / cells - 90, lonDeg: ((east + 0.5) * 360) / cells - 180 };
}
