import { z } from "zod";

import { Instant } from "./fields";

/** Aircraft further than this over the ground are left out. */
export const AIRCRAFT_RANGE_KM = 100;

/** An aircraft that has not been heard for longer is left out. */
export const AIRCRAFT_MAX_AGE_MS = 60_000;

/** Some locales write a number with a decimal comma, or with a true minus sign. */
function degreesParam(limitDeg: number): z.ZodType<number, unknown> {
  const advice = `Write degrees from -${limitDeg} to ${limitDeg}, such as 52.37.`;
  return z.preprocess(
    (text) => text && Number(String(text).replace(",", ".").replace("−", "-")),
    z.number(advice).min(-limitDeg, advice).max(limitDeg, advice),
  );
}

export const AircraftQuery = z.object({ lat: degreesParam(90), lon: degreesParam(180) });

export const Aircraft = z
  .object({
    icao24: z.string().describe("The transponder's address. One that starts with ~ is made up."),
    callsign: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    altM: z.number(),
    headingDeg: z.number().describe("The way it is moving, clockwise from true north."),
    groundSpeedMS: z
      .number()
      .describe("Metres a second. It is 0 when the speed or the heading is unknown."),
    seenAt: Instant.describe("When it was at this position."),
  })
  .meta({ id: "Aircraft" });
export type Aircraft = z.infer<typeof Aircraft>;

export const AircraftList = z
  .object({
    aircraft: z.array(Aircraft).describe("Nearest first."),
    serverTime: Instant.describe("Count each age from this, since a phone's clock may be wrong."),
  })
  .meta({ id: "AircraftList" });
