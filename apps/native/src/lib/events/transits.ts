import { sortBy } from "es-toolkit";
import { z } from "zod";

import type { Catalog } from "@/lib/catalog/catalog";
import { findObservedObject, type ObservedObject } from "@/lib/passes/passes";
import type { SlicedWork } from "@/lib/slices";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { type Span, splitSpan } from "@skyglint/astro/passes/spans";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";
import { type TransitView, viewTransit } from "@skyglint/astro/transits/transit-view";
import { findTransits, type Transit, type TransitBody } from "@skyglint/astro/transits/transits";

export const MAX_TRANSIT_DISTANCE_KM = 100;
export const TRANSIT_WINDOW_MS = 14 * DAY_MS;
/** Two passes at most, which fit in a slice. */
const STEP_MS = 3 * HOUR_MS;
/** New elements or a new place can move a listed transit this far, and it is still found again. */
const MAX_SHIFT_MS = 20 * MINUTE_MS;
const MAX_SHIFTED_DISTANCE_KM = 3 * MAX_TRANSIT_DISTANCE_KM;

export interface ObjectTransit extends ObservedObject, Transit, TransitView {}

export interface TransitKey {
  noradId: number;
  body: TransitBody;
  atMs: number;
}

/** "25544-moon-1799867314". */
export function formatTransitId({ noradId, body, atMs }: TransitKey): string {
  return `${noradId}-${body}-${Math.round(atMs / SECOND_MS)}`;
}

function parseTransitId(id: string): TransitKey {
  const [noradId, body, atS] = id.split("-");
  return {
    noradId: Number(noradId),
    body: body === "sun" ? "sun" : "moon",
    atMs: Number(atS) * SECOND_MS,
  };
}

export const TransitParams = z.object({
  id: z
    .string()
    .regex(/^\d{1,9}-(sun|moon)-\d{1,10}$/)
    .transform(parseTransitId),
});

export function routeOfTransit(key: TransitKey): `/transit/${string}` {
  return `/transit/${formatTransitId(key)}`;
}

export function isSameTransit(a: TransitKey, b: TransitKey): boolean {
  return a.noradId === b.noradId && a.body === b.body && Math.abs(a.atMs - b.atMs) <= MAX_SHIFT_MS;
}

function listTransits(object: ObservedObject, span: Span, withinKm: number): ObjectTransit[] {
  const { orbit, observer } = object;
  return findTransits(orbit, observer, span.fromMs, span.toMs, withinKm).flatMap((transit) => {
    const view = viewTransit(orbit, observer, transit);
    return view ? { ...object, ...transit, ...view } : [];
  });
}

/** By these elements and from this place. */
export function findObjectTransit(
  catalog: Catalog,
  key: TransitKey,
  observer: Observer,
): ObjectTransit | undefined {
  const object = findObservedObject(catalog, key.noradId, observer);
  const around = { fromMs: key.atMs - MAX_SHIFT_MS, toMs: key.atMs + MAX_SHIFT_MS };
  const transits = object ? listTransits(object, around, MAX_SHIFTED_DISTANCE_KM) : [];
  return transits.find(({ body }) => body === key.body);
}

/** Those within 100 km in the next 14 days, in order. */
export function* searchTransits(
  catalog: Catalog,
  noradIds: number[],
  observer: Observer,
  nowMs: number,
): SlicedWork<ObjectTransit[]> {
  const transits: ObjectTransit[] = [];
  const objects = noradIds.flatMap((id) => findObservedObject(catalog, id, observer) ?? []);
  for (const object of objects) {
    for (const step of splitSpan({ fromMs: nowMs, toMs: nowMs + TRANSIT_WINDOW_MS }, STEP_MS)) {
      transits.push(...listTransits(object, step, MAX_TRANSIT_DISTANCE_KM));
      yield;
    }
  }
  return sortBy(transits, ["atMs"]);
}

/** Whether the object touches the disc from where the observer stands. */
export function isInStrip({ offsetRadii }: TransitView): boolean {
  return Math.abs(offsetRadii) < 1;
}
