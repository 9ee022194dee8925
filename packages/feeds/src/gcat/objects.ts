import { z } from "zod";

import { downloadText, MEGABYTE } from "../download";
import type { Parsed } from "../parse";
import type { FeedContext } from "../settings";
import { Cell, parseTable } from "./table";

/** Catalog numbers from 100000 are in the second. Each has a table of payloads beside it. */
export const GCAT_CATALOGS = ["satcat", "satcat100k"] as const;
export type GcatCatalog = (typeof GCAT_CATALOGS)[number];

const KIND_BY_LETTER: Record<string, "payload" | "stage" | "part" | "fragment"> = {
  P: "payload",
  R: "stage",
  C: "part",
  D: "fragment",
};

const Measure = z.number().positive().nullable().catch(null);
/** 0 stands for unknown. */
const MeasureCell = Cell.transform((text) => Measure.parse(Number(text) || null));

const ObjectRow = z
  .object({
    JCAT: Cell.regex(/^S\d{1,9}$/),
    Satcat: Cell,
    /** A letter for each property, by its place. */
    Type: Cell,
    Name: Cell.min(1),
    SDate: Cell,
    Owner: Cell,
    Mass: MeasureCell,
    DryMass: MeasureCell,
    Span: MeasureCell,
    AltNames: Cell,
  })
  .transform((row) => {
    const noradId = Number(row.JCAT.slice(1));
    const kind = KIND_BY_LETTER[row.Type.charAt(0)] ?? null;
    return {
      jcat: row.JCAT,
      noradId,
      /** Until GCAT knows which of a launch's objects is which, its numbers for them are guesses. */
      isIdentified: Number(row.Satcat) === noradId,
      kind,
      name: row.Name,
      // A name with a colon is a serial number, or holds for only a part of the object's life.
      altNames: row.AltNames.split(",").filter((name) => name && !name.includes(":")),
      subtype: /^...([A-Z])/.exec(row.Type)?.[1] ?? null,
      separationYear: Number(/^\d{4}(?= |$)/.exec(row.SDate)?.[0]) || null,
      ownerCode: row.Owner.split("/")[0]!,
      // A stage's `Mass` includes propellant that it went on to burn.
      massKg: kind === "payload" ? row.Mass : row.DryMass,
      spanM: row.Span,
    };
  });
export type GcatObjectRow = z.infer<typeof ObjectRow>;

const PayloadRow = z.object({ JCAT: Cell.min(1), Category: Cell }).transform((row) => ({
  jcat: row.JCAT,
  category: row.Category || null,
}));
type GcatPayloadRow = z.infer<typeof PayloadRow>;

export function parseObjects(text: string): Promise<Parsed<GcatObjectRow>> {
  return parseTable(ObjectRow, text);
}

export async function fetchObjects(
  context: FeedContext,
  catalog: GcatCatalog,
): Promise<Parsed<GcatObjectRow>> {
  const url = `${context.feeds.gcat.url}/cat/${catalog}.tsv`;
  return parseObjects(await downloadText(context, url, { maxBytes: 100 * MEGABYTE }));
}

export async function fetchPayloads(
  context: FeedContext,
  catalog: GcatCatalog,
): Promise<Parsed<GcatPayloadRow>> {
  const url = `${context.feeds.gcat.url}/cat/p${catalog}.tsv`;
  return parseTable(PayloadRow, await downloadText(context, url, { maxBytes: 100 * MEGABYTE }));
}
