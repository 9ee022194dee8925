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

/** Keeps the rows that fit the schema, so that one bad row does not cost the rest. */
export function parseRows<Row>(schema: z.ZodType<Row>, records: unknown[]): Parsed<Row> {
  const rows = records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
  return { rows, skipped: records.length - rows.length };
}
