// A pass is known by its object and the time of its peak. New elements or a new place move that
// time a little, so a pass is found again by looking near it.
import { minBy } from "es-toolkit";
import { z } from "zod";

import type { Observer } from "@skyglint/astro/geometry/frames";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { listPasses, spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

/** Two passes in low orbit are over an hour apart. */
const TOLERANCE_MS = 20 * MINUTE_MS;

export interface PassKey {
  noradId: number;
  peakMs: number;
}

/** "25544-1798912345". */
export function formatPassId({ noradId, peakMs }: PassKey): string {
  return `${noradId}-${Math.round(peakMs / SECOND_MS)}`;
}

function parsePassId(id: string): PassKey {
  const [noradId, peakS] = id.split("-");
  return { noradId: Number(noradId), peakMs: Number(peakS) * SECOND_MS };
}

export const PassParams = z.object({
  id: z
    .string()
    .regex(/^\d{1,9}-\d{1,10}$/)
    .transform(parsePassId),
});

export function routeOfPass(key: PassKey): `/pass/${string}` {
  return `/pass/${formatPassId(key)}`;
}

/** The operating screen. An object that is always up takes any time as its peak. */
export function routeOfRadio(key: PassKey): `/radio/${string}` {
  return `/radio/${formatPassId(key)}`;
}

export function isPassNear(pass: Pass, timeMs: number): boolean {
  const { fromMs, toMs } = spanOfPass(pass);
  return timeMs >= fromMs - TOLERANCE_MS && timeMs <= toMs + TOLERANCE_MS;
}

/** However low the pass is. */
export function findPassNear(orbit: Orbit, observer: Observer, timeMs: number): Pass | undefined {
  const around = { fromMs: timeMs - TOLERANCE_MS, toMs: timeMs + TOLERANCE_MS, minPeakDeg: 0 };
  return minBy(listPasses(orbit, observer, around), ({ peakMs }) => Math.abs(peakMs - timeMs));
}
