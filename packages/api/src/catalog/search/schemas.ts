import { z } from "zod";

import { typedText } from "../../fields";
import { SpaceObject } from "../objects";
import { MATCH_GRADES } from "./match";

export const MAX_QUERY_LENGTH = 100;

const MatchGrade = z
  .enum(MATCH_GRADES)
  .describe(
    "What matched: a whole name, number or designator; whole words; their starts; their insides; or a respelling.",
  );

export const ObjectSearchQuery = z.object({
  q: typedText(MAX_QUERY_LENGTH).describe("Words of a name, a catalog number or a designator."),
});

const FoundObject = SpaceObject.pick({
  noradId: true,
  name: true,
  displayName: true,
  type: true,
  intlDesignator: true,
  decayedAt: true,
  orbitCentre: true,
})
  .extend({
    match: MatchGrade,
    matchedName: z.string().nullable().describe("The name that matched, if not the display name."),
  })
  .meta({ id: "FoundObject" });
export type FoundObject = z.infer<typeof FoundObject>;

export const FoundObjects = z
  .object({ objects: z.array(FoundObject).describe("Best first.") })
  .meta({ id: "FoundObjects" });
