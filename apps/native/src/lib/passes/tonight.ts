import { uniq, uniqBy } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { type Catalog, findBrightRows, findHostOrOwnRow } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { findDarkSpans } from "@skyglint/astro/light/visibility";
import { type PassQuery, spanOfPass } from "@skyglint/astro/passes/pass-list";

import { type ObjectPass, observedObjectAt, predictPasses, predictVisiblePasses } from "./passes";

const TonightView = z.object({ kind: z.enum(["visible", "favourites"]), brightOnly: z.boolean() });
export type TonightView = z.infer<typeof TonightView>;

/** The visible passes of the brightest objects and the favourites, or every pass of the favourites. */
export type TonightKind = TonightView["kind"];

export interface TonightRequest extends PassQuery {
  kind: TonightKind;
  favouriteIds: number[];
  observer: Observer;
}

function chooseRows(catalog: Catalog, { kind, favouriteIds }: TonightRequest): number[] {
  const brightRows = kind === "visible" ? findBrightRows(catalog) : [];
  const noradIds = [...favouriteIds, ...brightRows.map((row) => catalog.noradId[row]!)];
  return uniq(noradIds.flatMap((noradId) => findHostOrOwnRow(catalog, noradId) ?? []));
}

/** In order of rising. */
export function* searchTonight(
  catalog: Catalog,
  request: TonightRequest,
): SlicedWork<ObjectPass[]> {
  const predict = request.kind === "visible" ? predictVisiblePasses : predictPasses;
  const spans = request.kind === "visible" ? findDarkSpans(request.observer, request) : [request];
  const queries = spans.map((span) => ({ ...request, ...span }));
  const found: ObjectPass[] = [];
  for (const row of chooseRows(catalog, request)) {
    yield;
    const object = observedObjectAt(catalog, row, request.observer);
    const passes = object ? queries.flatMap((query) => predict(object, query)) : [];
    // Near a pole, one pass can last from the end of a night to the start of the next.
    found.push(...uniqBy(passes, ({ peakMs }) => peakMs));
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
