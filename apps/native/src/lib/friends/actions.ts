import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import type { ConfirmOptions, Dialogs } from "@/services/dialogs";
import type { Player, Relation } from "@skyglint/api/friends";

import type { DeclineQueue } from "./declines";

/** Shown wherever a friend request is sent or accepted. */
export const WHAT_FRIENDS_SEE =
  "Friends see your check-ins, and could work out your region from them.";

const WARNINGS: Partial<Record<FriendAction, Pick<ConfirmOptions, "action" | "message">>> = {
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

export type FriendAction =
  | "request"
  | "cancel"
  | "accept"
  | "decline"
  | "remove"
  | "block"
  | "unblock";
export type RelationOrBlocked = Relation | "blocked";

function send(
  api: Api,
  action: Exclude<FriendAction, "decline">,
  playerId: string,
): Promise<unknown> {
  const params = { path: { playerId } };
  switch (action) {
    case "request":
      return unwrap(api.POST("/orbit/requests", { body: { playerId } }));
    case "cancel":
      return unwrap(api.DELETE("/orbit/requests/{playerId}", { params }));
    case "accept":
      return unwrap(api.POST("/orbit/requests/{playerId}/accept", { params }));
    case "remove":
      return unwrap(api.DELETE("/orbit/friends/{playerId}", { params }));
    case "block":
      return unwrap(api.PUT("/orbit/blocks/{playerId}", { params }));
    case "unblock":
      return unwrap(api.DELETE("/orbit/blocks/{playerId}", { params }));
  }
}

/** It asks first if the action would end a friendship. */
export async function runFriendAction(
  { api, declines, dialogs }: { api: Api; declines: DeclineQueue; dialogs: Dialogs },
  action: FriendAction,
  player: Player,
): Promise<void> {
  const warning = WARNINGS[action];
  if (warning) {
    const title = `${warning.action} ${player.handle}?`;
    if (!(await dialogs.confirm({ ...warning, title, destructive: true }))) return;
  }
  if (action === "decline") declines.add(player);
  else await send(api, action, player.id);
}
