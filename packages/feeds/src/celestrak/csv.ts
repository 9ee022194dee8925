import { parse } from "csv-parse/sync";
import { z } from "zod";

import { type Parsed, parseWholeFile } from "../parse";

/** Nothing was in orbit before this, and PostgreSQL has no year 0. */
const SPACE_AGE = "1957";

export const DayCell = z.iso.date().refine((day) => day >= SPACE_AGE);

/** CelesTrak's times are UTC but do not say so, which JavaScript would take for local time. */
export const TimeCell = z
  .string()
  .overwrite((text) => text.replace(" ", "T").replace(/Z?$/, "Z"))
  .pipe(z.iso.datetime().refine((time) => time >= SPACE_AGE))
  .transform((time) => new Date(time));

/** `z.coerce.number()` would read an empty cell as 0. */
export function numberCell(schema: z.ZodNumber): z.ZodType<number> {
  return z.string().trim().min(1).transform(Number).pipe(schema);
}

export function orEmpty<Value>(cell: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess((text) => text || null, cell.nullable());
}

/** A quote that is left open would swallow the lines after it. */
function hasPairedQuotes(line: string): boolean {
  return line.split('"').length % 2 === 1;
}

export function parseCsv<Row>(schema: z.ZodType<Row>, text: string): Promise<Parsed<Row>> {
  const [header, ...lines] = text.trim().split(/[\r\n]+/);
  return parseWholeFile(schema, lines, (batch) =>
    parse([header, ...batch.filter(hasPairedQuotes)].join("\n"), {
      columns: true,
      relax_quotes: true,
      skip_records_with_error: true,
    }),
  );
}
