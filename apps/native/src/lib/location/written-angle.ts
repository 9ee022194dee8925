const NUMBER = String.raw`(\d+(?:[.,]\d+|\.)?|[.,]\d+)`;
const SECONDS = `(?:${NUMBER} ?"?)?`;
const MINUTES = `(?:${NUMBER}(?: ?[': ] ?${SECONDS})?)?`;
const DEGREES = `${NUMBER}(?: ?[°: ] ?${MINUTES})?`;
const ANGLE = new RegExp(`^([NSEW]?) ?([+-]?) ?${DEGREES} ?([NSEW]?)$`);
const TWO_BARE_NUMBERS = new RegExp(`^[+-]?${NUMBER} ${NUMBER}$`);
const BETWEEN_ANGLES = /[ ,;/]+|(?<=[NSEW])(?=\d)/g;

/** An angle as it was written, whether or not it makes sense. */
export interface WrittenAngle {
  text: string;
  isNegative: boolean;
  /** N, S, E, W or nothing. */
  hemisphere: string;
  /** Degrees, then minutes and seconds if there are any. */
  parts: number[];
}

/** Keyboards and web pages have many look-alikes for each mark. */
function tidy(text: string): string {
  return text
    .replace(/[º˚]/g, "°")
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[−‐–—]/g, "-")
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0]!)
    .replace(/[\s()\u200e]+/g, " ")
    .replace(/^ |[ ,;]+$/g, "");
}

function readAngle(text: string): WrittenAngle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, before = "", sign, degrees, minutes, seconds, after = ""] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasEarlyFraction || (before && after)) return null;
  return {
    text,
    isNegative: sign === "-",
    hemisphere: before + after,
    parts: parts.map((part) => Number(part.replace(",", "."))),
  };
}

function listPairs(text: string): WrittenAngle[][] {
  return [...text.matchAll(BETWEEN_ANGLES)].flatMap((gap) => {
    const first = readAngle(text.slice(0, gap.index));
    const second = readAngle(text.slice(gap.index + gap[0].length));
    return first && second ? [[first, second]] : [];
  });
}

/**
 * Each thing that a text can mean: one angle, or two. "52,37" is one angle with a decimal comma,
 * but "52 37" could be degrees and minutes or a pair, and so has two readings.
 */
export function listReadings(typed: string): WrittenAngle[][] {
  const text = tidy(typed);
  const single = readAngle(text);
  if (!single) return listPairs(text);
  return TWO_BARE_NUMBERS.test(text) ? [[single], ...listPairs(text)] : [[single]];
}
