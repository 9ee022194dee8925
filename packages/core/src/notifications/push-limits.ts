import { partition, sortBy } from "es-toolkit";

import { MAX_PUSHES_PER_DAY } from "@skyglint/api/notifications/notifications";
import type { Push } from "@skyglint/db/queries/notifications/pushes";

/** A warning and a liftoff. */
const PUSHES_PER_LAUNCH = 2;

/** What becomes of one player's queued pushes. Those that are dropped stay in the inbox. */
export type PushPlan = Record<"today" | "tomorrow" | "dropped", Push[]>;

/** The order in which pushes get the day's quota. */
function rank(pushes: Push[]): Push[] {
  return sortBy(pushes, [
    (push) => push.notice.kind !== "launch",
    (push) => push.followedIds.length === 0,
    (push) => push.notice.missKm ?? 0,
    (push) => push.notice.usefulUntil.getTime(),
    "id",
  ]);
}

function fitsDailyCap(push: Push, today: Push[], awaitsLaunch: boolean): boolean {
  const launchPushes = today.filter(({ notice }) => notice.kind === "launch").length;
  const reserved =
    awaitsLaunch && push.notice.kind !== "launch" ? PUSHES_PER_LAUNCH - launchPushes : 0;
  return today.length + Math.max(reserved, 0) < MAX_PUSHES_PER_DAY;
}

function isCloser(push: Push, other: Push): boolean {
  return (push.notice.missKm ?? Infinity) < (other.notice.missKm ?? Infinity);
}

function schedule(push: Push, today: Push[], awaitsLaunch: boolean): keyof PushPlan {
  if (push.obsolete) return "dropped";
  if (push.notice.kind === "conjunction") {
    // An object gets one approach a day. If it has had today's, only a closer one is worth the wait.
    const earlier = push.followedIds.map((noradId) =>
      today.find(
        ({ notice, followedIds }) => notice.kind === "conjunction" && followedIds.includes(noradId),
      ),
    );
    if (earlier.every((other) => other !== undefined)) {
      return earlier.some((other) => isCloser(push, other)) ? "tomorrow" : "dropped";
    }
  }
  return fitsDailyCap(push, today, awaitsLaunch) ? "today" : "dropped";
}

/** Takes one player's queued pushes, and those sent to them today. */
export function planPushes(pushes: Push[], awaitsLaunch: boolean): PushPlan {
  const [sent, queued] = partition(pushes, (push) => push.sent);
  const plan: PushPlan = { today: [], tomorrow: [], dropped: [] };
  for (const push of rank(queued)) {
    plan[schedule(push, [...sent, ...plan.today], awaitsLaunch)].push(push);
  }
  return plan;
}
