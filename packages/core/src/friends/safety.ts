import { compact } from "es-toolkit";

import { type PlayerReport, REPORT_REASON_LABELS } from "@skyglint/api/friends";
import { DAY_MS } from "@skyglint/astro/time";
import { countBlocks, deleteBlock, insertBlock } from "@skyglint/db/queries/friends/friendships";
import { selectPlayer } from "@skyglint/db/queries/friends/players";

import type { Context } from "../context";
import { sendOrRefuse } from "../mail";
import { type RateLimit, withRateLimits } from "../rate-limits";
import { noSuchPlayer, Refusal } from "../refusal";
import { endFriendship, refuseSelf, withPairLocked } from "./pair";

const MAX_BLOCKS = 1000;
const REPORTS: RateLimit = { name: "reports", uses: 10, windowMs: DAY_MS };

export function blockPlayer(context: Context, userId: string, otherId: string): Promise<void> {
  return withPairLocked(context, userId, otherId, async (tx, { sent, received }) => {
    await insertBlock(tx, userId, otherId);
    if ((await countBlocks(tx, userId)) > MAX_BLOCKS) {
      throw new Refusal(
        "limit_reached",
        `You can block up to ${MAX_BLOCKS} players. Unblock one first.`,
      );
    }
    for (const friendship of compact([sent, received])) await endFriendship(tx, friendship);
  });
}

export function unblockPlayer({ db }: Context, userId: string, otherId: string): Promise<void> {
  return deleteBlock(db, userId, otherId);
}

export async function reportPlayer(
  context: Context,
  userId: string,
  { playerId, reason }: PlayerReport,
): Promise<void> {
  refuseSelf(userId, playerId);
  const reported = await selectPlayer(context.db, playerId);
  if (!reported) throw noSuchPlayer();

  const lines = [
    `Player: ${reported.handle}`,
    `Id: ${reported.id}`,
    `Points: ${reported.points}`,
    `Reason: ${REPORT_REASON_LABELS[reason]}`,
    `Reported by: ${userId}`,
  ];
  const mail = {
    to: context.operatorEmail,
    subject: `Skyglint report about ${reported.handle}`,
    text: lines.join("\n"),
  };
  await withRateLimits(context, [REPORTS], userId, () =>
    sendOrRefuse(context, mail, "The report could not be sent. Try again in a few minutes."),
  );
}
