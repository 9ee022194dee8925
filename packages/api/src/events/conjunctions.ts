import { z } from "zod";

import { ObjectSummary } from "../catalog/objects";
import { Instant } from "../fields";

export const ConjunctionParams = z.object({
  id: z.guid("This is not the id of a close approach."),
});

export const Conjunction = z
  .object({
    id: z.string(),
    primaryId: z.int(),
    secondaryId: z.int(),
    primary: ObjectSummary,
    secondary: ObjectSummary,
    tca: Instant.describe("The time of closest approach."),
    missKm: z.number(),
    relativeSpeedKmS: z.number(),
    probability: z
      .number()
      .nullable()
      .describe("The highest that the odds of a collision could be. The real odds are lower."),
    status: z
      .enum(["upcoming", "past", "withdrawn"])
      .describe("It is withdrawn when a later screening no longer predicts it."),
  })
  .meta({ id: "Conjunction" });
export type Conjunction = z.infer<typeof Conjunction>;

export const ListedConjunction = z
  .object({
    ...Conjunction.shape,
    favourite: z.boolean().describe("Either object is a favourite."),
  })
  .meta({ id: "ListedConjunction" });
export type ListedConjunction = z.infer<typeof ListedConjunction>;

export const ConjunctionHighlights = z
  .object({
    favourites: z.array(Conjunction).describe("The next few of the favourites', soonest first."),
    closest: z.array(Conjunction).describe("The next seven days' closest few, apart from those."),
    favouriteCount: z.int().describe("All of the favourites' that are to come."),
    total: z.int().describe("All that are to come."),
  })
  .meta({ id: "ConjunctionHighlights" });
export type ConjunctionHighlights = z.infer<typeof ConjunctionHighlights>;
