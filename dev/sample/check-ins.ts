import { groupBy, mapValues, range } from "es-toolkit";

import type { ElementSet } from "@skyglint/api/catalog/objects";
import { Catch } from "@skyglint/api/game/catches";
import type { CheckInClaim } from "@skyglint/api/game/check-ins";
import { type SetId, SETS } from "@skyglint/api/game/sets";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { findPasses } from "@skyglint/astro/passes/passes";
import { isOverhead, scoringObserver } from "@skyglint/astro/pointing/scoring";
import { DAY_MS } from "@skyglint/astro/time";
import type { Context } from "@skyglint/core/context";
import { recordCheckIn } from "@skyglint/core/game/check-ins";
import { Refusal } from "@skyglint/core/refusal";
import { selectCatalogColumns, selectElementColumns } from "@skyglint/db/queries/catalog/columns";
import { selectNewestElementSet } from "@skyglint/db/queries/catalog/element-sets";

import { aimAt } from "./aim";

/** Over a week, so that weekly and global points differ. */
const HISTORY_DAYS = 8;

const NO_CIRCUMSTANCES = {
  orbit: null,
  reentryMs: null,
  newLaunchSize: 0,
  atMs: 0,
  lonDeg: 0,
  elevationDeg: 0,
  visible: false,
};

export interface CheckInPlan {
  place: GroundPoint;
  /** The objects that this player looks for, once a day each. */
  noradIds: number[];
  /** The sets that this player has worked on, with one check-in for each piece within reach. */
  setIds: SetId[];
}

function claimEachDay(elements: ElementSet, place: GroundPoint, nowMs: number): CheckInClaim[] {
  const orbit = createOrbit(elements);
  const today = Math.floor(nowMs / DAY_MS);
  return range(today - HISTORY_DAYS, today + 1).flatMap((day) => {
    const passes = findPasses(
      orbit,
      scoringObserver(place),
      day * DAY_MS,
      Math.min((day + 1) * DAY_MS, nowMs),
    );
    const pass = passes.find(
      ({ riseMs, setMs, peakElevationDeg }) => riseMs && setMs && isOverhead(peakElevationDeg),
    );
    if (!pass) return [];
    const atMs = Math.round(pass.peakMs);
    const errorDeg = ((day * elements.noradId) % 47) / 10;
    return aimAt(elements, { id: `seed-${day}-${elements.noradId}`, place, atMs, errorDeg });
  });
}

async function listClaims(
  { db, clock }: Context,
  noradId: number,
  place: GroundPoint,
): Promise<CheckInClaim[]> {
  const elements = await selectNewestElementSet(db, noradId);
  return elements ? claimEachDay(elements, place, clock.now().getTime()) : [];
}

async function claimFirstInReach(
  context: Context,
  candidates: Catch[],
  place: GroundPoint,
): Promise<CheckInClaim | null> {
  for (const { object } of candidates) {
    const [claim] = await listClaims(context, object.noradId, place);
    if (claim) return { ...claim, id: `seed-piece-${object.noradId}` };
  }
  return null;
}

async function play(context: Context, userId: string, claim: CheckInClaim): Promise<void> {
  const then = { ...context, clock: { now: () => new Date(claim.at) } };
  await recordCheckIn(then, userId, claim).catch((error) => {
    // A developer may have checked in that pass by hand.
    if (!(error instanceof Refusal)) throw error;
  });
}

/** Every object with an orbit, for the sets that ask only what an object is. */
export async function listCatchable({ db }: Context): Promise<Catch[]> {
  const columns = await selectCatalogColumns(db);
  const orbiting = new Set((await selectElementColumns(db)).noradId);
  return columns.noradId.flatMap((noradId, row) => {
    if (!orbiting.has(noradId)) return [];
    const object = Catch.shape.object.parse(mapValues(columns, (column) => column[row]));
    return { ...NO_CIRCUMSTANCES, object };
  });
}

/** Plays the last few days by the real rules. The ids are fixed, so a second run adds nothing. */
export async function seedCheckIns(
  context: Context,
  userId: string,
  { place, noradIds, setIds }: CheckInPlan,
  catchable: Catch[],
): Promise<void> {
  for (const noradId of noradIds) {
    for (const claim of await listClaims(context, noradId, place))
      await play(context, userId, claim);
  }
  for (const { findPiece, size } of SETS.filter(({ id }) => setIds.includes(id))) {
    const byPiece = groupBy(catchable.filter(findPiece), (caught) => findPiece(caught)!);
    for (const candidates of Object.values(byPiece).slice(0, size)) {
      const claim = await claimFirstInReach(context, candidates, place);
      if (claim) await play(context, userId, claim);
    }
  }
}
