import { z } from "zod";

import { ObjectSummary, SpaceObject } from "../catalog/objects";
import { Instant } from "../fields";

export const DecayOrder = z.enum(["soonest", "large_first"]);
export type DecayOrder = z.infer<typeof DecayOrder>;

export const DecayPrediction = z
  .object({
    ...ObjectSummary.shape,
    ...SpaceObject.pick({ massKg: true, spanM: true }).shape,
    large: z.boolean().describe("Known to weigh a tonne or more, and not a Starlink."),
    predictedAt: Instant.describe("An estimate from the object's elements."),
    windowHours: z.int().describe("How far to either side of `predictedAt` it may fall."),
    perigeeKm: z.int(),
    updatedAt: Instant,
    decayedAt: Instant.nullable().describe("The start of the UTC day on which it came down."),
    status: z
      .enum(["predicted", "unconfirmed", "decayed", "withdrawn"])
      .describe("It is unconfirmed when the window has closed and the catalog has no word yet."),
  })
  .meta({ id: "DecayPrediction" });
export type DecayPrediction = z.infer<typeof DecayPrediction>;
