import { z } from "zod";

export const OBJECT_TYPES = ["payload", "rocket_body", "debris", "unknown"] as const;

export const ObjectType = z.enum(OBJECT_TYPES).meta({ id: "ObjectType" });
export type ObjectType = z.infer<typeof ObjectType>;

/** Enough of an object to show it in a row and open it. */
export const ObjectSummary = z
  .object({ noradId: z.int(), name: z.string(), type: ObjectType })
  .meta({ id: "ObjectSummary" });
export type ObjectSummary = z.infer<typeof ObjectSummary>;
