import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import type { Dialogs, Question } from "@/services/dialogs";
import type { OrbitLists, Player, Relation } from "@skyglint/api/friends";

/** Shown wherever a friend request is sent or accepted. */
export const WHAT_FRIENDS_SEE =
  "Friends see your check-ins, and could work out your region from them.";

export type OrbitAction =
  | "request"
  | "cancel"
  | "accept"
  | "decline"
  | "remove"
  | "block"
  | "unblock";
export type Standing = Relation | "blocked";

function send(api: Api, action: OrbitAction, playerId: string): Promise<unknown> {
  const params = { path: { playerId } };
  switch (action) {
    case "request":
      return unwrap(api.POST("/orbit/requests", { body: { playerId } }));
    case "cancel":
      return unwrap(api.DELETE("/orbit/requests/{playerId}", { params }));
    case "accept":
      return unwrap(api.POST("/orbit/requests/{playerId}/accept", { params }));
    case "decline":
      return unwrap(api.POST("/orbit/requests/{playerId}/decline", { params }));
    case "remove":
      return unwrap(api.DELETE("/orbit/friends/{playerId}", { params }));
    case "block":
      return unwrap(api.PUT("/orbit/blocks/{playerId}", { params }));
    case "unblock":
      return unwrap(api.DELETE("/orbit/blocks/{playerId}", { params }));
  }
}

const WARNINGS: Partial<Record<OrbitAction, Pick<Question, "action" | "message">>> = {
  remove: {
    action: "Remove",
    message: "You will leave each other’s Orbit. They will not be told.",
  },
  block: {
    action: "Block",
    message:
      "They will not be able to find you, send you requests or see your check-ins. They will not be told.",
  },
};

/** It asks first if the action would end a friendship. */
export async function takeOrbitAction(
  { api, dialogs }: { api: Api; dialogs: Dialogs },
  action: OrbitAction,
  { id, handle }: Player,
): Promise<void> {
  const warning = WARNINGS[action];
  const question = warning && {
    ...warning,
    title: `${warning.action} ${handle}?`,
    destructive: true,
  };
  if (!question || (await dialogs.confirm(question))) await send(api, action, id);
}

export function findStanding(lists: OrbitLists, playerId: string): Standing {
  const isAmong = (players: Player[]): boolean => players.some(({ id }) => id === playerId);
  if (isAmong(lists.blocked)) return "blocked";
  if (isAmong(lists.friends)) return "friend";
  if (isAmong(lists.incoming)) return "incoming";
  return isAmong(lists.outgoing) ? "outgoing" : "none";
}
