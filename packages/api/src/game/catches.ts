import { z } from "zod";

import { MAX_TRAIN_AGE_DAYS, SpaceObject } from "../catalog/objects";

const DAY_MS = 86_400_000;
/** By the Sun at the player's longitude, so that no evening is split anywhere, even past midnight. */
const DAY_START_HOUR = 3;

/** A check-in, made or possible, with all that sets and challenges may ask about it. */
export const Catch = z.object({
  object: SpaceObject.pick({
    noradId: true,
    displayName: true,
    type: true,
    owner: true,
    groups: true,
    active: true,
    launchDate: true,
  }),
  orbit: z.object({ perigeeKm: z.number(), apogeeKm: z.number() }).nullable(),
  /** When it came down, or is expected to. Null if that is not soon. */
  reentryMs: z.number().nullable(),
  /** How many satellites its launch carried if `isNewLaunch`, and otherwise 0. */
  newLaunchSize: z.int(),
  atMs: z.number(),
  lonDeg: z.number(),
  elevationDeg: z.number(),
  visible: z.boolean(),
});
export type Catch = z.infer<typeof Catch>;

type Moment = Pick<Catch, "atMs" | "lonDeg">;

function toSolarDays({ atMs, lonDeg }: Moment): number {
  return atMs / DAY_MS + lonDeg / 360;
}

/** The player's own day, counted from 1970. Challenges and streaks go by it. */
export function toPlayerDay(moment: Moment): number {
  return Math.floor(toSolarDays(moment) - DAY_START_HOUR / 24);
}

export function isMorning(moment: Moment): boolean {
  return toSolarDays(moment) % 1 < 0.5;
}

/** Young enough for its satellites to form a train. */
export function isNewLaunch(launchDate: string | null, atMs: number): boolean {
  return launchDate !== null && atMs - Date.parse(launchDate) < MAX_TRAIN_AGE_DAYS * DAY_MS;
}

export function isInLastWeek({ reentryMs, atMs }: Catch): boolean {
  return reentryMs !== null && reentryMs - atMs <= 7 * DAY_MS;
}

export function isLaunchAnniversary(caught: Catch): boolean {
  const { launchDate } = caught.object;
  const today = new Date(toPlayerDay(caught) * DAY_MS).toISOString().slice(0, 10);
  return launchDate !== today && launchDate?.slice(5) === today.slice(5);
}
