import { z } from "zod";

import { normaliseHandle } from "./account/account";
import { ObjectSummary } from "./catalog/objects";
import { NextOffset, typedText } from "./fields";

export const MAX_FRIENDS = 200;

/** All that one player may know of another. */
export const Player = z
  .object({ id: z.uuid(), handle: z.string(), points: z.int() })
  .meta({ id: "Player" });
export type Player = z.infer<typeof Player>;

/** Lower case, as PostgreSQL writes it, so that two ids can be compared as text. */
const Uuid = z.uuid().toLowerCase();

export const PlayerChoice = z.object({ playerId: Uuid });

export const FriendLists = z
  .object({
    friends: z.array(Player),
    incoming: z.array(Player).describe("Those who have asked you."),
    outgoing: z.array(Player).describe("Those whom you have asked."),
    blocked: z.array(Player),
  })
  .meta({ id: "OrbitLists" });
export type FriendLists = z.infer<typeof FriendLists>;

export const Relation = z.enum(["none", "friend", "incoming", "outgoing"]).meta({ id: "Relation" });
export type Relation = z.infer<typeof Relation>;

export const PlayerSearchQuery = z.object({
  handle: typedText(50)
    .overwrite(normaliseHandle)
    .min(1, "Type the start of a handle.")
    .describe("The start of a handle, in any case."),
});

export const PlayerMatches = z
  .object({ players: z.array(z.object({ ...Player.shape, relation: Relation })) })
  .meta({ id: "PlayerMatches" });
export type PlayerMatches = z.infer<typeof PlayerMatches>;

export const RequestOutcome = z
  .object({ relation: z.enum(["outgoing", "friend"]).describe("Crossed requests make friends.") })
  .meta({ id: "RequestOutcome" });
export type RequestOutcome = z.infer<typeof RequestOutcome>;

export const ReportReason = z.enum(["offensive_handle", "impersonation", "harassment", "cheating"]);
export type ReportReason = z.infer<typeof ReportReason>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive_handle: "Offensive handle",
  impersonation: "Pretending to be someone else",
  harassment: "Harassment or unwanted requests",
  cheating: "Cheating",
};

export const PlayerReport = PlayerChoice.extend({ reason: ReportReason }).meta({
  id: "PlayerReport",
});
export type PlayerReport = z.infer<typeof PlayerReport>;

export const FriendCheckIn = z
  .object({
    id: z.uuid(),
    player: z.object({ id: z.uuid(), handle: z.string() }),
    object: ObjectSummary,
    points: z.int(),
    day: z.iso.date().describe("In UTC. Friends never learn the time or the place."),
    cheers: z.int(),
    cheered: z.boolean().describe("Whether one of the cheers is yours."),
  })
  .meta({ id: "FriendCheckIn" });
export type FriendCheckIn = z.infer<typeof FriendCheckIn>;

export const FriendFeed = z
  .object({ checkIns: z.array(FriendCheckIn), nextOffset: NextOffset })
  .meta({ id: "FriendFeed" });
export type FriendFeed = z.infer<typeof FriendFeed>;

export const CheerParams = z.object({ checkInId: Uuid });

/** A player's relation to the owner of these lists. */
export function findRelation(lists: FriendLists, playerId: string): Relation {
  if (lists.friends.some(({ id }) => id === playerId)) return "friend";
  if (lists.incoming.some(({ id }) => id === playerId)) return "incoming";
  if (lists.outgoing.some(({ id }) => id === playerId)) return "outgoing";
  return "none";
}
