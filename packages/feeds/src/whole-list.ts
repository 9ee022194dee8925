import { setImmediate } from "node:timers/promises";

import { chunk } from "es-toolkit";
import { z } from "zod";

import { type Parsed, parseRows } from "./rows";

const LINES_PER_PIECE = 500;

/** A list that is empty or mostly unreadable has changed its format, or is no list at all. */
function isUsable({ rows, skipped }: Parsed<unknown>): boolean {
  return rows.length > 0 && skipped <= rows.length;
}

function explainUnusable(
  { rows, skipped }: Parsed<unknown>,
  schema: z.ZodType,
  records: unknown[],
): Error {
  const issue = z.array(schema).safeParse(records).error?.issues[0];
  const reason = issue
    ? `. In the first, ${[...issue.path.slice(1), issue.message].join(": ")}`
    : "";
  return new Error(
    `The reply has ${rows.length} usable rows and ${skipped} unreadable ones${reason}`,
  );
}

/**
 * Reads a provider's list, and throws unless it is fit to import. A row that the schema turns into
 * null is of no use to us, but is not counted as unreadable.
 */
export function parseWholeList<Row>(schema: z.ZodType<Row | null>, list: unknown): Parsed<Row> {
  const records = z.array(z.unknown()).parse(list);
  const { rows, skipped } = parseRows(schema, records);
  const parsed = { rows: rows.filter((row) => row !== null), skipped };
  if (!isUsable(parsed)) throw explainUnusable(parsed, schema, records);
  return parsed;
}

/** The same for a long file with a row on each line. The server answers requests between its pieces. */
export async function parseWholeFile<Row>(
  schema: z.ZodType<Row>,
  lines: string[],
  toRecords: (lines: string[]) => unknown[],
): Promise<Parsed<Row>> {
  const pieces = chunk(lines, LINES_PER_PIECE);
  const rows: Row[] = [];
  for (const piece of pieces) {
    rows.push(...parseRows(schema, toRecords(piece)).rows);
    await setImmediate();
  }
  const parsed = { rows, skipped: lines.length - rows.length };
  if (!isUsable(parsed)) throw explainUnusable(parsed, schema, toRecords(pieces[0] ?? []));
  return parsed;
}
