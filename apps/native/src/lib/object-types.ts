import type { ObjectType } from "@skyglint/api/objects";

export const TYPE_LABELS: Record<ObjectType, string> = {
  payload: "Payload",
  rocket_body: "Rocket body",
  debris: "Debris",
  unknown: "Unknown",
};
