import { setImmediate } from "node:timers/promises";

import { parse } from "csv-parse/sync";
import { chunk } from "es-toolkit";
import { z } from "zod";

import { noReadableRow, type Parsed, parseRows } from "../rows";

const LINES_PER_PIECE = 500;

/** Nothing was in orbit before this, and PostgreSQL has no year 0. */
const SPACE_AGE = "1957";

export const DayCell = z.iso.date().refine((day) => day >= SPACE_AGE);

/** CelesTrak's times are UTC but do not say so, which JavaScript would take for local time. */
export const TimeCell = z
  .string()
  .overwrite((text) => text.replace(" ", "T").replace(/Z?$/, "Z"))
  .pipe(z.iso.datetime().refine((time) => time >= SPACE_AGE))
  .transform((time) => new Date(time));

export function orEmpty<Value>(cell: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess((text) => text || null, cell.nullable());
}

/** A quote that is left open would swallow the lines after it. */
function hasPairedQuotes(line: string): boolean {
  return line.split('"').length % 2 === 1;
}

/** Reads a file in pieces, and lets the server answer requests between them. */
export async function parseCsv<Row>(schema: z.ZodType<Row>, text: string): Promise<Parsed<Row>> {
  const [header, ...lines] = text.trim().split(/[\r\n]+/);
  const rows: Row[] = [];
  let firstRecord: unknown;
  for (const piece of chunk(lines, LINES_PER_PIECE)) {
    const records = parse([header, ...piece.filter(hasPairedQuotes)].join("\n"), {
      columns: true,
      relax_quotes: true,
      skip_records_with_error: true,
    });
    firstRecord ??= records[0];
    rows.push(...parseRows(schema, records).rows);
    await setImmediate();
  }
  if (rows.length === 0) throw noReadableRow("CelesTrak", schema, firstRecord);
  return { rows, skipped: lines.length - rows.length };
}
