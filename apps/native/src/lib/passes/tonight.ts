import { chunk, uniq } from "es-toolkit";

import type { Observer } from "@skyglint/astro/frames";
import { type PassQuery, spanOfPass } from "@skyglint/astro/pass-list";

import { type Catalog, findBrightRows, findRows } from "../catalog/catalog";
import type { SlicedWork } from "../slices";
import { findSubject, type Forecast, forecastPasses, forecastVisiblePasses } from "./forecast";

const OBJECTS_PER_SLICE = 4;

/** The visible passes of the brightest objects and the favourites, or every pass of the favourites. */
export type TonightKind = "visible" | "favourites";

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
  for (const noradIds of chunk(chooseIds(catalog, request), OBJECTS_PER_SLICE)) {
    yield;
    for (const noradId of noradIds) {
      const subject = findSubject(catalog, noradId, request.observer);
      if (subject) found.push(...forecast(subject, request));
    }
  }
  yield;
  return found.sort((a, b) => spanOfPass(a).fromMs - spanOfPass(b).fromMs);
}
