import { existsSync } from "node:fs";
import { join } from "node:path";

import { once } from "es-toolkit";
import { Hono } from "hono";

import type { SampleObject } from "../sample/objects/types";
import { formatElements, formatSatcat, formatSupplemental } from "./celestrak-csv";
import { type FeedSource, readRecording, type RecordedSource, type SampleSource } from "./source";

const SUPPLEMENTAL_FILE = "celestrak/supplemental-starlink.csv";

type Csv = string | Promise<string>;

interface Files {
  satcat(): Csv;
  brightest(): Csv;
  launchedIn(year: string): Csv;
  supplemental(): Csv;
}

function sampleFiles({ catalog }: SampleSource): Files {
  const catalogued = (): SampleObject[] => catalog.filter(({ temporaryId }) => !temporaryId);
  return {
    satcat: () => formatSatcat(catalogued()),
    brightest: () => formatElements(catalogued().filter(({ bright }) => bright)),
    launchedIn: (year) =>
      formatElements(catalogued().filter(({ intlDesignator }) => intlDesignator.startsWith(year))),
    supplemental: () =>
      formatSupplemental(catalog.filter(({ name }) => name.startsWith("STARLINK"))),
  };
}

function recordedFiles(source: RecordedSource): Files {
  // The recording is the replies for all years, joined.
  const readLines = once(async () => (await readRecording(source, "celestrak/gp.csv")).split("\n"));
  return {
    satcat: () => readRecording(source, "celestrak/satcat.csv"),
    brightest: () => readRecording(source, "celestrak/gp-visual.csv"),
    async launchedIn(year) {
      const designator = new RegExp(`,${Number(year)}-\\d{3}`);
      const lines = await readLines();
      return lines.filter((line, index) => index === 0 || designator.test(line)).join("\r\n");
    },
    supplemental: () =>
      existsSync(join(source.folder, SUPPLEMENTAL_FILE))
        ? readRecording(source, SUPPLEMENTAL_FILE)
        : "",
  };
}

function hasRows(csv: string): boolean {
  return csv.trim().includes("\n");
}

export function celestrakStandIn(source: FeedSource): Hono {
  const files = source.kind === "sample" ? sampleFiles(source) : recordedFiles(source);
  return new Hono()
    .get("/pub/satcat.csv", async (c) => c.text(await files.satcat()))
    .get("/NORAD/elements/gp.php", async (c) => {
      const { INTDES: year, GROUP: group } = c.req.query();
      if (!year && group !== "visual") return c.text(`Invalid query: "GROUP=${group}"`);
      const csv = await (year ? files.launchedIn(year) : files.brightest());
      return hasRows(csv) ? c.text(csv) : c.text("No GP data found", 404);
    })
    .get("/NORAD/elements/supplemental/sup-gp.php", async (c) => {
      const csv = c.req.query("FILE") === "starlink" ? await files.supplemental() : "";
      return hasRows(csv) ? c.text(csv) : c.text("No SupGP data found", 404);
    });
}
