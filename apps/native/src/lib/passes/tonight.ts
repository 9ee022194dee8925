import { uniq } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { type Catalog, findBrightRows, findRows } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { type PassQuery, spanOfPass } from "@skyglint/astro/passes/pass-list";

import { findSubject, type Forecast, forecastPasses, forecastVisiblePasses } from "./forecast";

const TonightView = z.object({ kind: z.enum(["visible", "favourites"]), brightOnly: z.boolean() });
export type TonightView = z.infer<typeof TonightView>;

/** The visible passes of the brightest objects and the favourites, or every pass of the favourites. */
export type TonightKind = TonightView["kind"];

export interface TonightRequest extends PassQuery {
  kind: TonightKind;
  favouriteIds: number[];
  observer: Observer;
}

/** A docked craft counts as its station. */
function chooseIds(catalog: Catalog, { kind, favouriteIds }: TonightRequest): number[] {
  const rows = findRows(catalog, favouriteIds);
  if (kind === "visible") rows.push(...findBrightRows(catalog));
  return uniq(rows.map((row) => catalog.hostId[row] || catalog.noradId[row]!));
}

/** In order of rising. */
export function* searchTonight(catalog: Catalog, request: TonightRequest): SlicedWork<Forecast[]> {
  const forecast = request.kind === "visible" ? forecastVisiblePasses : forecastPasses;
  const found: Forecast[] = [];
  for (const noradId of chooseIds(catalog, request)) {
    yield;
    const subject = findSubject(catalog, noradId, request.observer);
    if (subject) found.push(...forecast(subject, request));
  }
  yield;
  return found.sort((a, b) => spanOfPass(a).fromMs - spanOfPass(b).fromMs);
}

/** A radio amateur opens Tonight for one list and a sky watcher for the other, every time. */
export function createTonightViewStore(services: Services): StoreApi<TonightView> {
  return createStoredState(services, {
    key: "tonight-view",
    schema: TonightView,
    initial: { kind: "visible", brightOnly: false },
  });
}
