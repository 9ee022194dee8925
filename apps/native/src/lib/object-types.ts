import { OBJECT_TYPES, type ObjectType } from "@skyglint/api/objects";

export const TYPE_LABELS: Record<ObjectType, string> = {
  payload: "Payload",
  rocket_body: "Rocket body",
  debris: "Debris",
  unknown: "Unknown",
};

/** A newer server may have types that this build lacks. */
export function toKnownType(type: string): ObjectType {
  return OBJECT_TYPES.find((known) => known === type) ?? "unknown";
}
