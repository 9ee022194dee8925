// Forums collapse a TLE's spaces and mail wraps its lines, so it is read by the shapes of its fields
// and not by their columns. Its checksum ignores spaces, and so still holds.
import { DAY_MS } from "../time";
import {
  completeSet,
  createLineCounter,
  ElementsError,
  MAX_NAME_LENGTH,
  type ParsedElementSet,
} from "./element-set";

/** In Alpha-5, a letter stands for 10 to 33 ten-thousands. I and O look too like digits. */
const ALPHA_5 = "0123456789ABCDEFGHJKLMNPQRSTUVWXYZ";

const NUMBER = /([A-HJ-NP-Z]\d{4}|\d{1,5})[A-Z]?/;
const ANGLE = /(\d{1,3}\.\d{4})/;
/** `-12345-6` is −0.12345 × 10⁻⁶. */
const EXPONENTIAL = /([-+0]?)(\d{5})([-+]\d)/;

/** An iPhone turns two typed spaces into a full stop and a space. */
function joinFields(...fields: RegExp[]): RegExp {
  return new RegExp(`^${fields.map(({ source }) => source).join("\\.?\\s+")}(?!\\d)`, "i");
}

const FIRST_LINE = joinFields(
  /1/,
  NUMBER,
  // The designator, which may be blank, and the epoch's year and day.
  /(?:(\w{1,8}(?: [A-Z]{1,3})?)\.?\s+)?(\d\d) ?(\d{1,3}\.\d{8})/,
  /[-+0]?\.\d{8}/,
  /[-+0]?\d{5}[-+]\d/,
  EXPONENTIAL,
  // The model, which may be blank, and the set's number with the checksum.
  /(?:(\d)\.?\s+)?\d{1,5}/,
);
const SECOND_LINE = joinFields(
  /2/,
  NUMBER,
  ANGLE,
  ANGLE,
  /(\d{7})/,
  ANGLE,
  ANGLE,
  // The mean motion, and the count of revolutions with the checksum.
  /(\d{1,2}\.\d{8})\.?\s*\d{1,6}/,
);
/** Enough to tell a line of a TLE from prose, even if the rest of it is damaged. */
const LINE_START =
  /\b(?:1 (?:\w\d{4}[UCS]\b|\w{1,6} (?:\w{1,8} (?:[A-Z]{1,3} )?)?\d{5}\.\d{8})|2 \w{1,5}\.? \d{1,3}\.\d{4})/gi;
/** A line has 69 characters, and may have been wrapped. */
const MAX_LINE_LENGTH = 80;

const PROSE_MARKS = /[:;,!?@=]|\.$|\b[a-z]+ [a-z]+\b/;
const PROSE_WORDS =
  /^(?:hi|hello|thanks|regards|cheers|73|quote|code|text)\b|\b(?:these|this|here|below|tles?|keps|elements)\b/i;

interface TleLine {
  isFirst: boolean;
  /** Of the whole text. */
  lineNumber: number;
  /** The text between the line before and this one. */
  preamble: string;
  fields: string[];
}

/** The last digit of the sum of the digits, with each minus sign as 1. */
function computeChecksum(text: string): number {
  const digits = text.replace(/-/g, "1").match(/\d/g) ?? [];
  return digits.reduce((sum, digit) => sum + Number(digit), 0) % 10;
}

function findLines(text: string): TleLine[] {
  const lineNumberAt = createLineCounter(text);
  const lines: TleLine[] = [];
  let end = 0;
  for (const { index } of text.matchAll(LINE_START)) {
    const isFirst = text[index] === "1";
    const lineNumber = lineNumberAt(index);
    const where = `Line ${lineNumber}, the ${isFirst ? "first" : "second"} line of a TLE,`;
    const pattern = isFirst ? FIRST_LINE : SECOND_LINE;
    const [whole, ...fields] = pattern.exec(text.slice(index, index + MAX_LINE_LENGTH)) ?? [];
    if (!whole) throw new ElementsError(`${where} is cut short or damaged. Copy it again.`);
    if (computeChecksum(whole.slice(0, -1)) !== Number(whole.slice(-1))) {
      throw new ElementsError(`${where} has a wrong checksum. Copy it again.`);
    }
    lines.push({ isFirst, lineNumber, preamble: text.slice(end, index), fields });
    end = index + whole.length;
  }
  return lines;
}

/** The line above the first, unless that is prose. Where lines are double spaced, it is two above. */
function readName(first: TleLine, second: TleLine): string {
  const above = first.preamble.split("\n");
  const line = above[above.length - second.preamble.split("\n").length] ?? "";
  const name = line.replace(/^[\s"'*]+/, "").replace(/["'*\s]{1,4}$/, "");
  if (name.length > MAX_NAME_LENGTH || !/[^\s\-_#~]/.test(name)) return "";
  // Space-Track marks a name as line 0.
  if (name.startsWith("0 ")) return name.slice(2);
  return PROSE_MARKS.test(name) || PROSE_WORDS.test(name) ? "" : name;
}

function readNumber(field: string): number {
  const digits = field.toUpperCase().padStart(5, "0");
  return ALPHA_5.indexOf(digits[0]!) * 10_000 + Number(digits.slice(1));
}

function toFullYear(year: string): number {
  return Number(year) + (Number(year) < 57 ? 2000 : 1900);
}

function readEpochMs(year: string, day: number): number {
  if (day >= 367) return NaN;
  return Math.round(Date.UTC(toFullYear(year), 0) + (day - 1) * DAY_MS);
}

function readDesignator(field: string): string {
  const [, year, launch, piece] = /^(\d\d)(\d{3}) ?([A-Z]*)$/.exec(field.toUpperCase()) ?? [];
  return year ? `${toFullYear(year)}-${launch}${piece}` : "";
}

function readSet(first: TleLine, second: TleLine): ParsedElementSet {
  const [number, designator = "", year, day, sign, mantissa, exponent, model] = first.fields;
  const [, inclination, raan, eccentricity, argPerigee, meanAnomaly, meanMotion] = second.fields;
  if (model === "4") {
    throw new ElementsError(`Line ${first.lineNumber} is for SGP4-XP. Use an ordinary TLE.`);
  }
  return {
    name: readName(first, second),
    noradId: readNumber(number!),
    intlDesignator: readDesignator(designator),
    elements: {
      epochMs: readEpochMs(year!, Number(day)),
      meanMotion: Number(meanMotion),
      eccentricity: Number(`.${eccentricity}`),
      inclination: Number(inclination),
      raan: Number(raan),
      argPerigee: Number(argPerigee),
      meanAnomaly: Number(meanAnomaly),
      bstar: Number(`${sign}.${mantissa}e${exponent}`),
    },
  };
}

/** Every set of two or three lines in a text. */
export function readTles(text: string): ParsedElementSet[] {
  const lines = findLines(text.replace(/[ \t]+/g, " "));
  const sets: ParsedElementSet[] = [];
  for (let index = 0; index < lines.length; index += 2) {
    const first = lines[index]!;
    const second = lines[index + 1];
    const { lineNumber } = first;
    if (!first.isFirst) {
      throw new ElementsError(`A TLE’s first line is missing before line ${lineNumber}.`);
    }
    if (!second || second.isFirst) {
      throw new ElementsError(`A TLE’s second line is missing after line ${lineNumber}.`);
    }
    if (readNumber(first.fields[0]!) !== readNumber(second.fields[0]!)) {
      throw new ElementsError(
        `Line ${second.lineNumber} is of another object than line ${lineNumber}, so lines are missing.`,
      );
    }
    sets.push(completeSet(readSet(first, second), lineNumber));
  }
  return sets;
}
