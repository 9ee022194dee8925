import { zipObject } from "es-toolkit";
import type { z } from "zod";

import { FeedText, type Parsed, parseWholeFile } from "../parse";

/** `-` stands for an empty cell. */
export const Cell = FeedText.max(500).overwrite((text) => (text === "-" ? "" : text));

/** A cell less the `?` that marks it as uncertain. */
export const LikelyCell = Cell.overwrite((text) => text.replace(/\?$/, ""));

/** GCAT's tables have tabs between their cells, and no quoting. */
export function parseTable<Row>(schema: z.ZodType<Row>, text: string): Promise<Parsed<Row>> {
  const [header = "", ...lines] = text.trimStart().split(/[\r\n]+/);
  const names = header.split("\t").map((name) => name.trim().replace(/^#/, ""));
  const dataLines = lines.filter((line) => line.trim() !== "" && !line.startsWith("#"));

  return parseWholeFile(schema, dataLines, (batch) =>
    batch
      .map((line) => line.split("\t"))
      // A stray tab would move every later cell into the wrong column.
      .filter((cells) => cells.slice(names.length).join("").trim() === "")
      .map((cells) => zipObject(names, cells)),
  );
}
