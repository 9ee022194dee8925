// CelesTrak's CSV and JSON both have the keywords of the CCSDS Orbit Mean-Elements Message.
import Papa from "papaparse";

import {
  completeSet,
  createLineCounter,
  ElementsError,
  type ParsedElementSet,
} from "./element-set";

const KEYWORD = /\b(?:OBJECT.NAME|NORAD.CAT.ID|MEAN.MOTION)\b/i;
/** A spreadsheet saves with semicolons where the decimal mark is a comma, and copies with tabs. */
const DELIMITER = /[,;\t]/;
const JSON_KEY = /"\w+"\s*:/;
const DECIMAL = /^[-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?$/i;
const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(Z|[-+]\d\d:\d\d)?$/i;
const DESIGNATOR = /^\d{4}-\d{3}[A-Z]{0,3}$/;

/** The text under each keyword. */
type Message = Map<string, string>;

function toMessage(entries: [string, unknown][]): Message {
  return new Map(entries.map(([key, value]) => [toKeyword(key), String(value ?? "").trim()]));
}

function toKeyword(key: string): string {
  return key.trim().toUpperCase().replace(/ /g, "_");
}

/** A time with no zone is UTC, which JavaScript would take for local time. */
function readTimeMs([, day, time, fraction = "", zone = "Z"]: string[]): number {
  return Date.parse(`${day}T${time}.${fraction.padEnd(3, "0").slice(0, 3)}${zone.toUpperCase()}`);
}

function readSet(message: Message, lineNumber: number): ParsedElementSet {
  function match(keyword: string, pattern: RegExp, kind: string): string[] {
    const text = message.get(keyword);
    if (!text) throw new ElementsError(`The elements on line ${lineNumber} lack ${keyword}.`);
    const found = pattern.exec(text);
    if (!found) throw new ElementsError(`${keyword} on line ${lineNumber} must be ${kind}.`);
    return found;
  }

  function readDecimal(keyword: string): number {
    return Number(match(keyword, DECIMAL, "a number")[0]!.replace(",", "."));
  }

  const designator = message.get("OBJECT_ID")?.toUpperCase() ?? "";
  const set = {
    name: message.get("OBJECT_NAME") ?? "",
    noradId: Number(match("NORAD_CAT_ID", /^\d{1,9}$/, "up to nine digits")[0]),
    intlDesignator: DESIGNATOR.test(designator) ? designator : "",
    elements: {
      epochMs: readTimeMs(match("EPOCH", TIME, "a time such as 2027-01-02T21:00:00")),
      meanMotion: readDecimal("MEAN_MOTION"),
      eccentricity: readDecimal("ECCENTRICITY"),
      inclination: readDecimal("INCLINATION"),
      raan: readDecimal("RA_OF_ASC_NODE"),
      argPerigee: readDecimal("ARG_OF_PERICENTER"),
      meanAnomaly: readDecimal("MEAN_ANOMALY"),
      bstar: readDecimal("BSTAR"),
    },
  };
  return completeSet(set, lineNumber);
}

function parseObject(json: string, lineNumber: number): object {
  try {
    // Mail may have wrapped it in the middle of a name.
    return JSON.parse(json.replace(/\s+/g, " "));
  } catch {
    throw new ElementsError(`The JSON from line ${lineNumber} is cut short or damaged.`);
  }
}

/** Each object is read by itself, so that what surrounds them need not be JSON. */
export function readJson(text: string): ParsedElementSet[] {
  const lineNumberAt = createLineCounter(text);
  const objects = [...text.matchAll(/\{\s*"[^{}]*\}?/g)].filter(([json]) => KEYWORD.test(json));
  return objects.map((found) => {
    const lineNumber = lineNumberAt(found.index);
    return readSet(toMessage(Object.entries(parseObject(found[0], lineNumber))), lineNumber);
  });
}

/** Quote marks around the whole line, or left over from around the whole text, belong to no cell. */
function splitCells(line: string, delimiter: string): string[] {
  const split = (text: string): string[] => Papa.parse<string[]>(text, { delimiter }).data[0] ?? [];
  const cells = split(line);
  const isUnpaired = line.split('"').length % 2 === 0;
  return cells.length === 1 || isUnpaired ? split(line.replace(/^"|"$/g, "")) : cells;
}

/** Prose has commas too, but not with a bare number or a designator between them. */
function isRow(cells: string[]): boolean {
  const values = cells.map((cell) => cell.trim());
  const numbers = values.filter((value) => DECIMAL.test(value));
  return numbers.length > 2 || values.slice(1).some((value) => DESIGNATOR.test(value));
}

/** The rows under each header. */
export function readCsv(lines: string[]): ParsedElementSet[] {
  const sets: ParsedElementSet[] = [];
  let header: string[] = [];
  let delimiter: string | undefined;
  lines.forEach((line, index) => {
    // CelesTrak's JSON is one long line, whose quote marks would take seconds to read as CSV.
    if (JSON_KEY.test(line)) return;
    const mayBeHeader = KEYWORD.test(line);
    const lineDelimiter = mayBeHeader ? DELIMITER.exec(line)?.[0] : delimiter;
    if (!lineDelimiter || !line.includes(lineDelimiter)) return;
    const cells = splitCells(line, lineDelimiter);
    if (mayBeHeader && cells.map(toKeyword).includes("EPOCH")) {
      header = cells;
      delimiter = lineDelimiter;
    } else if (delimiter && isRow(cells)) {
      if (header.slice(cells.length).some(Boolean) || cells.slice(header.length).some(Boolean)) {
        throw new ElementsError(
          `Line ${index + 1} has ${cells.length} columns, but its header has ${header.length}.`,
        );
      }
      sets.push(readSet(toMessage(header.map((key, column) => [key, cells[column]])), index + 1));
    }
  });
  return sets;
}
