import { z } from "zod";

import { NextOffset, PageQuery } from "../fields";
import { Player } from "../friends";

export const LeaderboardScope = z.enum(["global", "orbit", "weekly"]);
export type LeaderboardScope = z.infer<typeof LeaderboardScope>;

export const LeaderboardQuery = PageQuery.extend({ scope: LeaderboardScope.default("global") });
export type LeaderboardQuery = z.infer<typeof LeaderboardQuery>;

export const LeaderboardEntry = z
  .object({ ...Player.shape, rank: z.int().describe("Equal points share a rank: 1, 2, 2, 4.") })
  .meta({ id: "LeaderboardEntry" });
export type LeaderboardEntry = z.infer<typeof LeaderboardEntry>;

export const Leaderboard = z
  .object({
    entries: z.array(LeaderboardEntry),
    me: z
      .union([LeaderboardEntry, z.null()])
      .describe("Your own entry, whichever page it is on. Null if you are not on this board."),
    nextOffset: NextOffset,
  })
  .meta({ id: "Leaderboard" });
export type Leaderboard = z.infer<typeof Leaderboard>;
