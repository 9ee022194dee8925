import { z } from "zod";

import { ObjectSummary } from "../catalog/objects";
import { Instant, NextOffset, NoradId, typedText } from "../fields";

export const MAX_CHECK_INS_PER_DAY = 30;
export const MAX_QUEUED_HOURS = 24;

export const CheckInClaim = z
  .object({
    id: typedText(200)
      .min(1, "Give the check-in an id.")
      .describe("Made by the phone, and the same on every try, so that none counts twice."),
    noradId: NoradId,
    at: Instant,
    queuedMs: z
      .number()
      .describe("0 on a first try; later, the phone's time at sending minus `at`."),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    aimAzimuthDeg: z.number().min(0).max(360),
    aimElevationDeg: z.number().min(-90).max(90),
    errorDeg: z.number().min(0).max(180).describe("Between the aim and the object, by the phone."),
    elementsEpochMs: z
      .number()
      .min(0)
      .max(1e13)
      .describe("Names the element set that the phone used."),
  })
  .meta({ id: "CheckInClaim" });
export type CheckInClaim = z.infer<typeof CheckInClaim>;

export const CheckIn = z
  .object({
    id: z.string().describe("The id that the phone gave it."),
    object: ObjectSummary.describe("For a docked craft, its host."),
    at: Instant,
    errorDeg: z.number().describe("By the server."),
    elevationDeg: z.number(),
    points: z.int().describe("With the bonus."),
    bonusPoints: z.int().describe("More than 0 if the object was visible."),
    cheers: z.int(),
  })
  .meta({ id: "CheckIn" });
export type CheckIn = z.infer<typeof CheckIn>;

export const CheckInResult = z
  .object({ ...CheckIn.shape, totalPoints: z.int(), checkInsLeftToday: z.int() })
  .meta({ id: "CheckInResult" });
export type CheckInResult = z.infer<typeof CheckInResult>;

export const CheckInHistory = z
  .object({ checkIns: z.array(CheckIn), nextOffset: NextOffset })
  .meta({ id: "CheckInHistory" });
export type CheckInHistory = z.infer<typeof CheckInHistory>;
