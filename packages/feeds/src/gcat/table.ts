import { setImmediate } from "node:timers/promises";

import { chunk } from "es-toolkit";
import type { z } from "zod";

import { FeedText, type Parsed, parseRows } from "../rows";

/** `-` stands for an empty cell. */
export const Cell = FeedText.max(500).overwrite((text) => (text === "-" ? "" : text));

/** A cell less the `?` that marks it as uncertain. */
export const LikelyCell = Cell.overwrite((text) => text.replace(/\?$/, ""));

/** Reads GCAT's unquoted TSV a few lines at a time, so that requests are answered meanwhile. */
export async function parseTable<Row>(text: string, schema: z.ZodType<Row>): Promise<Parsed<Row>> {
  const [header = "", ...lines] = text.split("\n");
  const names = header.trim().replace(/^#/, "").split("\t");
  const dataLines = lines.filter((line) => line.trim() !== "" && !line.startsWith("#"));

  const table: Parsed<Row> = { rows: [], skipped: 0 };
  for (const batch of chunk(dataLines, 500)) {
    const records = batch.map((line) =>
      Object.fromEntries(line.split("\t").map((cell, column) => [names[column], cell])),
    );
    const { rows, skipped } = parseRows(schema, records);
    table.rows.push(...rows);
    table.skipped += skipped;
    await setImmediate();
  }
  if (table.rows.length === 0) throw new Error("GCAT sent no row that could be read");
  return table;
}
