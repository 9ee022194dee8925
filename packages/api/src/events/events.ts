import { z } from "zod";

import { MAX_FAVOURITES } from "../account/saved-items";
import { integerParam, NextOffset, NoradId, PageQuery } from "../fields";
import { ListedConjunction } from "./conjunctions";
import { DecayOrder, DecayPrediction } from "./decays";
import { Launch } from "./launches";

export const EventKind = z.enum(["launches", "decays", "conjunctions"]);
export type EventKind = z.infer<typeof EventKind>;

export const FavouritesQuery = z.object({
  favourites: z
    .string()
    .transform((list): unknown => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(integerParam(NoradId)).max(MAX_FAVOURITES))
    .optional()
    .describe("A guest's favourites, as catalog numbers with commas. A player's are known."),
});

export const EventsQuery = z.object({
  ...PageQuery.shape,
  ...FavouritesQuery.shape,
  kind: EventKind.optional().describe("Without it, the reply has a page of every kind."),
  when: z.enum(["upcoming", "recent"]).default("upcoming").describe("Which launches to list."),
  order: DecayOrder.default("soonest").describe("How to order re-entries."),
});
export type EventsQuery = z.infer<typeof EventsQuery>;

/** A kind that was not asked for is empty. */
export const Events = z
  .object({
    launches: z.array(Launch),
    decays: z.array(DecayPrediction),
    conjunctions: z.array(ListedConjunction).describe("Those of favourites come first."),
    nextOffset: NextOffset,
  })
  .meta({ id: "Events" });
export type Events = z.infer<typeof Events>;
