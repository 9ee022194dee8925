import { isNil, round } from "es-toolkit";
import { z } from "zod";

import type { Aircraft } from "@skyglint/api/sky";

import { downloadText, MEGABYTE } from "./download";
import { FeedText, type Parsed, parseRows } from "./parse";
import type { FeedContext } from "./settings";

const METRES_PER_FOOT = 0.3048;
const METRES_PER_NAUTICAL_MILE = 1852;
const TIMEOUT_MS = 5000;

const Envelope = z.object({
  ac: z.array(z.unknown()),
  now: z.number().min(0).max(Date.UTC(9999, 0)),
});

const Feet = z.number().min(-5000).max(200_000);
const Heading = z.number().min(0).max(360);

const Report = z.object({
  hex: z.string().regex(/^~?[0-9a-f]{6}$/i),
  flight: FeedText.max(16).nullish(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  alt_baro: z.union([Feet, z.literal("ground")]).nullish(),
  alt_geom: Feet.nullish(),
  gs: z.number().min(0).max(5000).nullish(),
  track: Heading.nullish(),
  true_heading: Heading.nullish(),
  seen_pos: z.number().min(0).max(86_400),
});

function toAircraft(report: z.infer<typeof Report>, nowMs: number): Aircraft | null {
  // A parked aircraft may still report a geometric altitude.
  if (report.alt_baro === "ground") return null;
  const altitudeFt = report.alt_geom ?? report.alt_baro;
  if (isNil(altitudeFt)) return null;

  const headingDeg = report.track ?? report.true_heading;
  // With no heading, a speed would only carry the aircraft the wrong way between reports.
  const speedKnots = isNil(headingDeg) ? 0 : (report.gs ?? 0);
  return {
    icao24: report.hex.toLowerCase(),
    callsign: report.flight || null,
    lat: report.lat,
    lon: report.lon,
    altM: Math.round(altitudeFt * METRES_PER_FOOT),
    headingDeg: headingDeg ?? 0,
    groundSpeedMS: round((speedKnots * METRES_PER_NAUTICAL_MILE) / 3600, 1),
    seenAt: new Date(nowMs - report.seen_pos * 1000).toISOString(),
  };
}

/** The airborne aircraft of a readsb-style reply. */
export function parseAircraft(text: string): Parsed<Aircraft> {
  const { ac, now } = Envelope.parse(JSON.parse(text));
  const { rows, skipped } = parseRows(Report, ac);
  return { rows: rows.flatMap((report) => toAircraft(report, now) ?? []), skipped };
}

export async function fetchAircraft(
  context: FeedContext,
  area: { latDeg: number; lonDeg: number; radiusKm: number },
): Promise<Parsed<Aircraft>> {
  const { urlTemplate, headers } = context.feeds.aircraft;
  const url = urlTemplate
    .replaceAll("{lat}", String(area.latDeg))
    .replaceAll("{lon}", String(area.lonDeg))
    .replaceAll("{nm}", String(Math.ceil((area.radiusKm * 1000) / METRES_PER_NAUTICAL_MILE)));
  return parseAircraft(
    await downloadText(context, url, { headers, maxBytes: 5 * MEGABYTE, timeoutMs: TIMEOUT_MS }),
  );
}
