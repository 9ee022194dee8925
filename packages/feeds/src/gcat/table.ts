import { setImmediate } from "node:timers/promises";

import { chunk, zipObject } from "es-toolkit";
import type { z } from "zod";

import { FeedText, noReadableRow, type Parsed, parseRows } from "../rows";

/** `-` stands for an empty cell. */
export const Cell = FeedText.max(500).overwrite((text) => (text === "-" ? "" : text));

/** A cell less the `?` that marks it as uncertain. */
export const LikelyCell = Cell.overwrite((text) => text.replace(/\?$/, ""));

/** Reads GCAT's unquoted TSV a few lines at a time, so that requests are answered meanwhile. */
export async function parseTable<Row>(text: string, schema: z.ZodType<Row>): Promise<Parsed<Row>> {
  const [header = "", ...lines] = text.trimStart().split(/[\r\n]+/);
  const names = header.split("\t").map((name) => name.trim().replace(/^#/, ""));
  const dataLines = lines.filter((line) => line.trim() !== "" && !line.startsWith("#"));

  const rows: Row[] = [];
  let firstRecord: unknown;
  for (const batch of chunk(dataLines, 500)) {
    // A stray tab would move every later cell into the wrong column.
    const records = batch
      .map((line) => line.split("\t"))
      .filter((cells) => cells.slice(names.length).join("").trim() === "")
      .map((cells) => zipObject(names, cells));
    firstRecord ??= records[0];
    rows.push(...parseRows(schema, records).rows);
    await setImmediate();
  }
  if (rows.length === 0) throw noReadableRow("GCAT", schema, firstRecord);
  return { rows, skipped: dataLines.length - rows.length };
}
