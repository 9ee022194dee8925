import { once } from "es-toolkit";
import { Hono } from "hono";

import { formatElements, formatSatcat } from "./celestrak-csv";
import { type FeedSource, readRecording, type RecordedSource, type SampleSource } from "./source";

type Csv = string | Promise<string>;

interface Files {
  satcat(): Csv;
  brightest(): Csv;
  launchedIn(year: string): Csv;
}

function sampleFiles({ catalog }: SampleSource): Files {
  return {
    satcat: () => formatSatcat(catalog),
    brightest: () => formatElements(catalog.filter(({ bright }) => bright)),
    launchedIn: (year) =>
      formatElements(catalog.filter(({ intlDesignator }) => intlDesignator.startsWith(year))),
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
  };
}

export function celestrakStandIn(source: FeedSource): Hono {
  const files = source.kind === "sample" ? sampleFiles(source) : recordedFiles(source);
  return new Hono()
    .get("/pub/satcat.csv", async (c) => c.text(await files.satcat()))
    .get("/NORAD/elements/gp.php", async (c) => {
      const { INTDES: year, GROUP: group } = c.req.query();
      if (!year && group !== "visual") return c.text(`Invalid query: "GROUP=${group}"`);
      const csv = await (year ? files.launchedIn(year) : files.brightest());
      return csv.trim().includes("\n") ? c.text(csv) : c.text("No GP data found", 404);
    });
}
