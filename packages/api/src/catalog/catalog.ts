import { z } from "zod";

import { typedText } from "../fields";
import { ObjectType } from "./objects";

export const CatalogQuery = z.object({
  since: typedText(200).optional().describe("The `cursor` of the last reply."),
});

/** One array for each field, all of one length and in order of catalog number. */
export const CatalogColumns = z
  .object({
    noradId: z.array(z.int()),
    name: z.array(z.string()),
    displayName: z.array(z.string()),
    shortName: z.array(z.string().nullable()).describe("For labels, where the name is long."),
    summaryIndex: z.array(z.int()).describe("Its place in the reply's `summaries`."),
    groups: z.array(z.array(z.string())),
    standardMagnitude: z.array(z.number()).describe("When half lit and 1,000 km away."),
    otherNames: z.array(z.array(z.string())),
    intlDesignator: z.array(z.string()),
    type: z.array(ObjectType),
    owner: z.array(z.string()),
    active: z.array(z.boolean()),
    addedAtMs: z.array(z.number()),
    launchDate: z.array(z.iso.date().nullable()),
    hostId: z.array(z.int().nullable()).describe("The station that it is docked to."),
    bright: z.array(z.boolean()).describe("On CelesTrak's list of the brightest objects."),
    rcsM2: z.array(z.number().nullable()).describe("Radar cross-section. Recent objects lack it."),
  })
  .meta({ id: "CatalogColumns" });
export type CatalogColumns = z.infer<typeof CatalogColumns>;

export const CatalogReply = z
  .object({
    cursor: z.string().describe("Send it as `since` to get only what changes from here on."),
    replacement: z.boolean().describe("Whether this is the whole catalog, and not a delta."),
    objects: CatalogColumns,
    summaries: z
      .array(z.string())
      .describe("Sentences that say what these objects are, each once."),
    removedIds: z.array(z.int()).describe("Objects that are no longer in Earth orbit."),
  })
  .meta({ id: "CatalogReply" });
export type CatalogReply = z.infer<typeof CatalogReply>;

/** In order of catalog number. Angles are in degrees, and mean motion in revolutions a day. */
export const ElementColumns = z
  .object({
    noradId: z.array(z.int()),
    epochMs: z.array(z.number()),
    meanMotion: z.array(z.number()),
    eccentricity: z.array(z.number()),
    inclination: z.array(z.number()),
    raan: z.array(z.number()),
    argPerigee: z.array(z.number()),
    meanAnomaly: z.array(z.number()),
    bstar: z.array(z.number()),
  })
  .meta({ id: "ElementColumns" });
export type ElementColumns = z.infer<typeof ElementColumns>;

export const ElementsReply = z.object({ elements: ElementColumns }).meta({ id: "ElementsReply" });
export type ElementsReply = z.infer<typeof ElementsReply>;
