import { addHours } from "date-fns";
import { omit } from "es-toolkit";

import type { DecayOrder, DecayPrediction } from "@skyglint/api/events/decays";
import type { PageQuery } from "@skyglint/api/fields";
import { estimateDecay } from "@skyglint/astro/orbit/decay";
import type { ElementSetRow } from "@skyglint/db/queries/catalog/element-sets";
import {
  type DecayRow,
  type NewPrediction,
  replacePredictions,
  selectDecay,
  selectDecayingElementSets,
  selectUpcomingDecays,
} from "@skyglint/db/queries/events/decays";

import type { Context } from "../context";
import { type Page, readPage } from "../paging";
import { Refusal } from "../refusal";

/** An orbit that decays more slowly has months left, so most of the catalog need not be read. */
const MIN_MEAN_MOTION_DOT = 1e-4;

function predict({ noradId, epoch, ...elements }: ElementSetRow): NewPrediction[] {
  const estimate = estimateDecay({ ...elements, epochMs: epoch.getTime() });
  if (!estimate) return [];
  const { predictedAtMs, windowHours, perigeeKm } = estimate;
  return [
    {
      noradId,
      predictedAt: new Date(predictedAtMs),
      windowHours,
      perigeeKm: Math.round(perigeeKm),
    },
  ];
}

export async function estimateDecays({ db, clock }: Context): Promise<void> {
  const decaying = await selectDecayingElementSets(db, MIN_MEAN_MOTION_DOT);
  await replacePredictions(db, decaying.flatMap(predict), clock.now());
}

function getStatus(row: DecayRow, now: Date): DecayPrediction["status"] {
  if (row.decayedAt) return "decayed";
  if (row.withdrawnAt) return "withdrawn";
  return addHours(row.predictedAt, row.windowHours) < now ? "unconfirmed" : "predicted";
}

function toDecayPrediction(row: DecayRow, now: Date): DecayPrediction {
  return {
    ...omit(row, ["withdrawnAt"]),
    predictedAt: row.predictedAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    decayedAt: row.decayedAt?.toISOString() ?? null,
    status: getStatus(row, now),
  };
}

export function listDecays(
  { db, clock }: Context,
  order: DecayOrder,
  page: PageQuery,
): Promise<Page<DecayPrediction>> {
  const now = clock.now();
  return readPage(page, async (range) => {
    const rows = await selectUpcomingDecays(db, now, order, range);
    return rows.map((row) => toDecayPrediction(row, now));
  });
}

/** A withdrawn prediction is returned too, since a notification may link to it. */
export async function getDecay({ db, clock }: Context, noradId: number): Promise<DecayPrediction> {
  const row = await selectDecay(db, noradId);
  if (!row) throw new Refusal("not_found", "No re-entry is expected for this object.");
  return toDecayPrediction(row, clock.now());
}
