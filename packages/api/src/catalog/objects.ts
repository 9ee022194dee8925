import { z } from "zod";

import { Instant } from "../fields";
import { ObjectDescription } from "./descriptions";

export const OBJECT_TYPES = ["payload", "rocket_body", "debris", "unknown"] as const;

/** From here on, CelesTrak numbers satellites for the few days until they are catalogued. */
export const FIRST_TEMPORARY_ID = 799_500_000;

export const ISS_ID = 25_544;
export const TIANGONG_ID = 48_274;
export const HUBBLE_ID = 20_580;
/** The crewed ones. Having a craft docked makes no station: servicing craft dock too. */
export const STATION_IDS = [ISS_ID, TIANGONG_ID];

/** What a launch must have, and be, for its satellites to count as a train. */
export const MIN_TRAIN_SIZE = 5;
export const MAX_TRAIN_AGE_DAYS = 30;

export const ObjectType = z.enum(OBJECT_TYPES).meta({ id: "ObjectType" });
export type ObjectType = z.infer<typeof ObjectType>;

/** Enough of an object to show it in a row and open it. */
export const ObjectSummary = z
  .object({
    noradId: z.int(),
    name: z.string().describe("As CelesTrak's catalog has it."),
    displayName: z.string().describe("The name to show."),
    type: ObjectType,
  })
  .meta({ id: "ObjectSummary" });
export type ObjectSummary = z.infer<typeof ObjectSummary>;

export const SUMMARY_FIELDS = ObjectSummary.keyof().options;

/** Angles are in degrees, and mean motion in revolutions a day. */
export const ElementSet = z
  .object({
    noradId: z.int(),
    epochMs: z.number(),
    meanMotion: z.number(),
    eccentricity: z.number(),
    inclination: z.number(),
    raan: z.number(),
    argPerigee: z.number(),
    meanAnomaly: z.number(),
    bstar: z.number(),
  })
  .meta({ id: "ElementSet" });
export type ElementSet = z.infer<typeof ElementSet>;

export const ORBIT_FIELDS = ElementSet.keyof().exclude(["noradId", "epochMs"]).options;

export const SpaceObject = z
  .object({
    ...ObjectSummary.shape,
    shortName: z.string().nullable().describe("For labels, where the display name is long."),
    summary: z.string().describe("One sentence that says what it is."),
    groups: z.array(z.string()),
    standardMagnitude: z.number().describe("When half lit and 1,000 km away."),
    purpose: z.string().nullable(),
    operator: z.string().nullable(),
    massKg: z.number().nullable(),
    spanM: z.number().nullable().describe("Its greatest extent, with panels and booms."),
    otherNames: z.array(z.string()),
    intlDesignator: z.string(),
    owner: z.string().describe("CelesTrak's code for a country or an operator."),
    active: z.boolean(),
    inOrbit: z.boolean().describe("False once it has decayed, and for what has left Earth orbit."),
    orbitCentre: z
      .string()
      .nullable()
      .describe(
        "CelesTrak's code for where it went beyond Earth orbit, such as `MO` for the Moon.",
      ),
    hostId: z.int().nullable().describe("The station that it is docked to."),
    bright: z.boolean(),
    rcsM2: z.number().nullable().describe("Radar cross-section."),
    launchId: z.string().nullable(),
    launchDate: z.iso.date().nullable(),
    launchSite: z.string().nullable().describe("CelesTrak's code for the site."),
    addedAt: Instant,
    decayedAt: Instant.nullable().describe("The start of the UTC day on which it came down."),
    ...ObjectDescription.shape,
    elements: z.union([ElementSet, z.null()]).describe("None unless it has a published orbit."),
  })
  .meta({ id: "SpaceObject" });
export type SpaceObject = z.infer<typeof SpaceObject>;

/** A docked craft counts as its host. */
export function hostOrOwnId({ noradId, hostId }: Pick<SpaceObject, "noradId" | "hostId">): number {
  return hostId ?? noradId;
}

/**
 * Whether a number will always mean this object, to everyone. Only such a one may be a favourite, or
 * be checked in or subscribed to. The app numbers a user's own objects in the temporary range too.
 */
export function isCatalogued(noradId: number): boolean {
  return noradId < FIRST_TEMPORARY_ID;
}
