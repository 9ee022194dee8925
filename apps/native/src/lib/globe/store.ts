import { inRange } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Catalog } from "@/lib/catalog/catalog";
import { runInSlices, runToEnd, type SlicedWork } from "@/lib/slices";
import { combineStops, onChangeOf } from "@/lib/tasks";
import type { ViewTimeStore } from "@/lib/view-time";
import type { Services } from "@/services/services";
import type { Filters } from "@skyglint/api/catalog/filters";
import { coversTime } from "@skyglint/astro/orbit/ellipses";
import { refitEllipses } from "@skyglint/astro/orbit/pack-ellipses";
import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";

import type { FilterInputs, Subset } from "./dot-filter";
import { createDots, type GlobeDots, recountDots } from "./dots";

/** Both are in the time shown. */
const RECOUNT_INTERVAL_MS = 30 * SECOND_MS;
const REFIT_INTERVAL_MS = HOUR_MS;

interface GlobeState {
  /** The one set that the scene, the count and the list all come from. It is replaced whole. */
  dots: GlobeDots | null;
  subset: Subset | null;
}

export interface GlobeStore extends StoreApi<GlobeState> {
  /** Narrows the Globe to these objects. Null ends that. */
  showSubset(subset: Subset | null): void;
  /**
   * Brings the dots up to date at once. Then it keeps them in step with the time shown, the catalog
   * and the filters, until it is stopped.
   */
  start(onError: (error: unknown) => void): () => void;
}

type Source<State> = Pick<StoreApi<State>, "getState" | "subscribe">;

interface Dependencies {
  catalog: Source<{ catalog: Catalog | null }>;
  filters: Source<Filters>;
  favourites: Source<{ noradIds: number[] }>;
  viewTime: ViewTimeStore;
}

/** Runs work in slices at each wake. A wake during a run lets it finish, and asks for one more. */
function createRunner(
  createWork: () => SlicedWork,
  onError: (error: unknown) => void,
): { wake(): void; stop(): void } {
  let cancel: (() => void) | null = null;
  let isWanted = false;

  function wake(): void {
    isWanted = cancel !== null;
    cancel ??= runInSlices(createWork(), { onDone, onError });
  }

  function onDone(): void {
    cancel = null;
    if (isWanted) wake();
  }

  return { wake, stop: () => cancel?.() };
}

export function createGlobeStore(
  { clock }: Pick<Services, "clock">,
  sources: Dependencies,
): GlobeStore {
  const { viewTime } = sources;
  const store = createStore<GlobeState>(() => ({ dots: null, subset: null }));
  let countedAtMs = -Infinity;

  function* update(): SlicedWork {
    const { catalog } = sources.catalog.getState();
    if (!catalog) return;
    const { dots, subset } = store.getState();
    const timeMs = viewTime.timeMs();
    const inputs: FilterInputs = {
      filters: sources.filters.getState(),
      favouriteIds: sources.favourites.getState().noradIds,
      subset,
    };
    const isCurrent =
      dots?.catalog === catalog &&
      shallow(inputs, dots.inputs) &&
      dots.fittedAtMs === dots.ellipses.fittedAtMs &&
      coversTime(dots.ellipses, timeMs);
    if (isCurrent && Math.abs(timeMs - countedAtMs) < RECOUNT_INTERVAL_MS) return;

    const updated = isCurrent
      ? yield* recountDots(dots, timeMs)
      : yield* createDots(catalog, inputs, clock.nowMs(), timeMs);
    countedAtMs = timeMs;
    if (updated !== dots) store.setState({ dots: updated });
  }

  /** In a drag, or at more than real speed, a refit would be out of date before it was done. */
  function* refit(): SlicedWork {
    const { dots } = store.getState();
    const timeMs = viewTime.timeMs();
    const { speed, startedAtMs } = viewTime.getState();
    if (!dots || speed > 1 || Math.abs(clock.nowMs() - startedAtMs) < SECOND_MS) return;
    if (Math.abs(timeMs - dots.ellipses.fittedAtMs) < REFIT_INTERVAL_MS) return;
    yield* refitEllipses(dots.ellipses, dots.catalog.elements, timeMs);
  }

  function start(onError: (error: unknown) => void): () => void {
    runToEnd(update());
    const updates = createRunner(update, onError);
    const refits = createRunner(refit, onError);
    return combineStops([
      clock.every(SECOND_MS, updates.wake),
      clock.every(SECOND_MS, refits.wake),
      viewTime.subscribe(({ startedAtMs }, previous) => {
        // The shader follows a drag by itself, so the count can wait for the next second.
        const isDrag = inRange(startedAtMs - previous.startedAtMs, 1, SECOND_MS);
        if (!isDrag) updates.wake();
      }),
      sources.catalog.subscribe(updates.wake),
      sources.filters.subscribe(updates.wake),
      sources.favourites.subscribe(updates.wake),
      onChangeOf(store, (state) => state.subset)(updates.wake),
      updates.stop,
      refits.stop,
    ]);
  }

  return { ...store, showSubset: (subset) => store.setState({ subset }), start };
}
