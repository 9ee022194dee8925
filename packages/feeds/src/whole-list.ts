import { z } from "zod";

import { type Parsed, parseRows } from "./rows";

/**
 * Reads a list that will replace the one we hold, and so throws if it is empty or mostly
 * unreadable. A row that the schema turns into null is of no use to us, but is not counted as bad.
 */
export function parseWholeList<Row>(schema: z.ZodType<Row | null>, list: unknown): Parsed<Row> {
  const { rows: readable, skipped } = parseRows(schema, z.array(z.unknown()).parse(list));
  const rows = readable.filter((row) => row !== null);
  if (rows.length === 0 || skipped > readable.length) {
    throw new Error(`The list has ${rows.length} usable rows and ${skipped} unreadable ones`);
  }
  return { rows, skipped };
}
