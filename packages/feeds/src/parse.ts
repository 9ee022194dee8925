import { setImmediate } from "node:timers/promises";

import { chunk } from "es-toolkit";
import { compile } from "html-to-text";
import { z } from "zod";

export interface Parsed<Row> {
  rows: Row[];
  /** How many rows could not be read. */
  skipped: number;
}

/** A provider's text, less the NULs and half characters that PostgreSQL cannot store. */
export const FeedText = z.string().overwrite((text) =>
  text
    .replaceAll("\0", "")
    .replace(/\p{Cs}/gu, "")
    .trim(),
);

const LINES_PER_BATCH = 500;

const convert = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
    // Commons' templates repeat their text in a hidden element, for machines.
    { selector: '[style*="display: none"]', format: "skip" },
    { selector: '[style*="display:none"]', format: "skip" },
  ],
});

/** Keeps the rows that fit the schema, so that one bad row does not cost the rest. */
export function parseRows<Row>(schema: z.ZodType<Row>, records: unknown[]): Parsed<Row> {
  const rows = records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
  return { rows, skipped: records.length - rows.length };
}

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

/** The same for a long file with a row on each line. It yields between batches. */
export async function parseWholeFile<Row>(
  schema: z.ZodType<Row>,
  lines: string[],
  toRecords: (lines: string[]) => unknown[],
): Promise<Parsed<Row>> {
  const batches = chunk(lines, LINES_PER_BATCH);
  const rows: Row[] = [];
  for (const batch of batches) {
    rows.push(...parseRows(schema, toRecords(batch)).rows);
    await setImmediate();
  }
  const parsed = { rows, skipped: lines.length - rows.length };
  if (!isUsable(parsed)) throw explainUnusable(parsed, schema, toRecords(batches[0] ?? []));
  return parsed;
}

/** The words of a batch of HTML, on one line. */
export function toPlainText(html: string): string {
  return convert(html).replace(/\s+/g, " ").trim();
}
