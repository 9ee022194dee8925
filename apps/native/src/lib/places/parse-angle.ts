const NUMBER = String.raw`(\d+(?:[.,]\d+|\.)?|[.,]\d+)`;
const SECONDS = `(?:${NUMBER} ?"?)?`;
const MINUTES = `(?:${NUMBER}(?: ?[': ] ?${SECONDS})?)?`;
const DEGREES = `${NUMBER}(?: ?[°: ] ?${MINUTES})?`;
const ANGLE = new RegExp(`^(?:(LAT|LON) )?(([NSEW]?) ?([+-]?) ?${DEGREES} ?([NSEW]?))$`);
const TWO_BARE_NUMBERS = new RegExp(`^[+-]?${NUMBER} ${NUMBER}$`);
const BETWEEN_ANGLES = /[ ,;/]+|(?<=[NSEW])(?=\d)/g;

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** How geo URIs and the links of Google, Apple and OpenStreetMap give a pin, or else the map's centre. */
const PAIRS_IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)(?:[+ ]|%20)?${DECIMAL}`,
  `/@${DECIMAL},${DECIMAL}`,
  `#map=[0-9.]+/${DECIMAL}/${DECIMAL}`,
  // Android puts 0,0 before the name of a place to search for.
  `geo:(?!0,0[?]q=)${DECIMAL}, ?${DECIMAL}`,
].map((pattern) => new RegExp(pattern, "i"));

/** An angle as it was written, whether or not it makes sense. */
export interface ParsedAngle {
  /** LAT, LON or nothing. */
  label: string;
  /** Without the label. */
  text: string;
  isNegative: boolean;
  /** N, S, E, W or nothing. */
  hemisphere: string;
  /** Degrees, then minutes and seconds if there are any. */
  parts: number[];
}

/** Copied text often carries direction marks, joiners and soft hyphens. */
export function stripInvisible(text: string): string {
  return text.replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "");
}

export function isLink(text: string): boolean {
  return /\b(?:geo|https?):/i.test(text);
}

/** The s of "52d22m12s" marks seconds. It is south in "33d52m12S" and in "33d52m12s 151d12m36e". */
function replaceUnitLetters(text: string): string {
  const hasUnmarkedSeconds = /m ?[\d.,]+[new]/i.test(text);
  const seconds = /(?<=m ?[\d.,]+ ?)s(?![eo])|(?<=M ?[\d.,]+ ?)S(?![EOeo])/g;
  return (hasUnmarkedSeconds ? text : text.replace(seconds, '"'))
    .replace(/(?<=\d) ?(?:degrees?|deg|d)/gi, "°")
    .replace(/(?<=°[ \d.,]*\d) ?(?:minutes?|min|m)/gi, "'")
    .replace(/(?<=\d) ?(?:seconds?|sec)/gi, '"');
}

/** Keyboards and web pages have many look-alikes for each mark. */
function normalise(text: string): string {
  // Only full-width forms are normalised, since NFKC would also turn "5²" into 52.
  const narrow = text.replace(/[！-～]/g, (wide) => wide.normalize("NFKC"));
  return replaceUnitLetters(narrow.replace(/[º˚⁰ᵒ∘]/g, "°"))
    .replace(/[′‘’´`ʹ]/g, "'")
    .replace(/[″“”ʺ]|''/g, '"')
    .replace(/[−‐‑‒–—]/g, "-")
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0]!)
    .replace(/"?LAT(?:ITUDE)?[".]?\s*[:=]?/g, " LAT ")
    .replace(/"?(?:LONGITUDE|LONG?|LNG)[".]?\s*[:=]?/g, " LON ")
    .replace(/[\s(){}&]+/g, " ")
    .replace(/^ |[ ,;.]+$/g, "");
}

function parseAngle(written: string): ParsedAngle | null {
  const match = ANGLE.exec(written);
  if (!match) return null;
  const [, label = "", text = "", before = "", sign, degrees, minutes, seconds, after = ""] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasEarlyFraction || (before && after)) return null;
  return {
    label,
    text,
    isNegative: sign === "-",
    hemisphere: before + after,
    parts: parts.map((part) => Number(part.replace(",", "."))),
  };
}

/** People write both halves alike, so "52,37 4,90" is not 52° and 37°4.9′. */
function listPairs(text: string): ParsedAngle[][] {
  const pairs = [...text.matchAll(BETWEEN_ANGLES)].flatMap((gap) => {
    const first = parseAngle(text.slice(0, gap.index));
    const second = parseAngle(text.slice(gap.index + gap[0].length));
    if (!first || !second || (first.label && first.label === second.label)) return [];
    return [[first, second]];
  });
  const alike = pairs.filter(([first, second]) => first!.parts.length === second!.parts.length);
  return alike.length > 0 ? alike : pairs;
}

function parseLink(link: string): ParsedAngle[][] {
  const match = PAIRS_IN_LINKS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? listPairs(`${match[1]} ${match[2]}`) : [];
}

/**
 * Each thing that a text can mean: one angle, or two. "52,37" is one angle with a decimal comma,
 * but "52 37" could be degrees and minutes or a pair, and so has two readings.
 */
export function listReadings(typed: string): ParsedAngle[][] {
  const visible = stripInvisible(typed);
  if (isLink(visible)) return parseLink(visible);
  const text = normalise(visible);
  const single = parseAngle(text);
  if (!single) return listPairs(text);
  return TWO_BARE_NUMBERS.test(text) ? [[single], ...listPairs(text)] : [[single]];
}
