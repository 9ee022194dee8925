import type { GroupId } from "../catalog/groups";
import type { Catch } from "./catches";
import { isRetired, NAVIGATION_GROUPS } from "./sets";

export interface Challenge {
  goal: string;
  isMetBy(caught: Catch): boolean;
}

function isInAny(...ids: GroupId[]): Challenge["isMetBy"] {
  return ({ object }) => ids.some((id) => object.groups.includes(id));
}

/**
 * They take turns. Each must have an answer overhead everywhere, at the poles too, and by day. Their
 * number is no multiple of seven, so that none keeps to one weekday.
 */
export const CHALLENGES: Challenge[] = [
  { goal: "Catch a rocket body", isMetBy: ({ object }) => object.type === "rocket_body" },
  { goal: "Catch a navigation satellite", isMetBy: isInAny(...NAVIGATION_GROUPS) },
  {
    goal: "Catch something from before 1980",
    isMetBy: ({ object }) => object.launchDate !== null && object.launchDate < "1980",
  },
  { goal: "Catch a weather satellite", isMetBy: isInAny("weather") },
  { goal: "Catch something over 60° up", isMetBy: ({ elevationDeg }) => elevationDeg > 60 },
  { goal: "Catch a piece of debris", isMetBy: ({ object }) => object.type === "debris" },
  { goal: "Catch something Chinese", isMetBy: ({ object }) => object.owner === "PRC" },
  { goal: "Catch a OneWeb satellite", isMetBy: isInAny("oneweb") },
  { goal: "Catch a dead satellite", isMetBy: isRetired },
  { goal: "Catch an Earth imaging satellite", isMetBy: isInAny("earth_imaging") },
  { goal: "Catch something Russian or Soviet", isMetBy: ({ object }) => object.owner === "CIS" },
  { goal: "Catch a Starlink", isMetBy: isInAny("starlink") },
  { goal: "Catch a science satellite", isMetBy: isInAny("science") },
];

export function getChallenge(playerDay: number): Challenge {
  return CHALLENGES[playerDay % CHALLENGES.length]!;
}
