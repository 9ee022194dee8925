import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { FavouritesStore } from "@/lib/account/saved-items";
import type { Catalog } from "@/lib/catalog/catalog";
import type { FiltersStore } from "@/lib/catalog/filters";
import type { CatalogStore } from "@/lib/catalog/store";
import { runInSlices, type SlicedWork } from "@/lib/slices";
import { combineStops, onChangeOf } from "@/lib/tasks";
import type { Services } from "@/services/services";
import { SECOND_MS } from "@skyglint/astro/time";

import { createDotFilter, type FilterInputs, type ShownLaunch } from "./dot-filter";
import { catchUpDots, createDots, type GlobeDots } from "./dots";

interface FilteredDots extends GlobeDots {
  inputs: FilterInputs;
}

interface GlobeState {
  /** The one set that the scene, the count and the list all come from. It changes in place. */
  dots: FilteredDots | null;
  /** A newer catalog's dots. They fill off screen, so that a sync does not empty the Globe. */
  successor: FilteredDots | null;
  shownCount: number;
  /** Replaced each time that the work ends with other dots shown. Null during the first fill. */
  settled: { dots: GlobeDots; revision: number; shownCount: number } | null;
  launch: ShownLaunch | null;
}

export interface GlobeStore extends StoreApi<GlobeState> {
  /** Narrows the Globe to the objects of one launch. Null ends that. */
  showLaunch(launch: ShownLaunch | null): void;
  /** Keeps the dots in step with the clock, the catalog and the filters, until it is stopped. */
  start(onError: (error: unknown) => void): () => void;
}

interface Dependencies {
  catalog: CatalogStore;
  filters: FiltersStore;
  favourites: FavouritesStore;
}

export function createGlobeStore({ clock }: Services, sources: Dependencies): GlobeStore {
  const store = createStore<GlobeState>(() => ({
    dots: null,
    successor: null,
    shownCount: 0,
    settled: null,
    launch: null,
  }));

  function readInputs(): FilterInputs {
    return {
      filters: sources.filters.getState(),
      favouriteIds: sources.favourites.getState().noradIds,
      launch: store.getState().launch,
    };
  }

  function startDots(catalog: Catalog): FilteredDots {
    const inputs = readInputs();
    const nowMs = clock.nowMs();
    const filter = createDotFilter(catalog, inputs, nowMs);
    return { ...createDots(catalog, inputs.favouriteIds, filter, nowMs), inputs };
  }

  function advance(dots: FilteredDots): SlicedWork {
    const inputs = readInputs();
    const nowMs = clock.nowMs();
    if (!shallow(inputs, dots.inputs)) {
      dots.inputs = inputs;
      dots.filter = createDotFilter(dots.catalog, inputs, nowMs);
    }
    return catchUpDots(dots, nowMs);
  }

  function settle(dots: FilteredDots): void {
    const { revision, shownCount } = dots;
    const settled = { dots, revision, shownCount };
    if (!shallow(settled, store.getState().settled)) store.setState({ dots, shownCount, settled });
  }

  function* catchUp(catalog: Catalog): SlicedWork {
    let { dots, successor } = store.getState();
    if (!dots) {
      dots = startDots(catalog);
      store.setState({ dots });
      yield;
    }
    yield* advance(dots);
    settle(dots);
    if (dots.catalog === catalog) return;

    if (successor?.catalog !== catalog) {
      yield;
      successor = startDots(catalog);
      store.setState({ successor });
    }
    yield;
    yield* advance(successor);
    store.setState({ successor: null });
    settle(successor);
  }

  function onProgress(): void {
    const { dots, successor } = store.getState();
    if (dots && !successor) store.setState({ shownCount: dots.shownCount });
  }

  function start(onError: (error: unknown) => void): () => void {
    let cancelWork: (() => void) | undefined;

    function wake(): void {
      const { catalog } = sources.catalog.getState();
      cancelWork?.();
      if (catalog) cancelWork = runInSlices(catchUp(catalog), { onProgress, onError });
    }

    wake();
    return combineStops([
      clock.every(SECOND_MS, wake),
      sources.catalog.subscribe(wake),
      sources.filters.subscribe(wake),
      sources.favourites.subscribe(wake),
      onChangeOf(store, (state) => state.launch)(wake),
      () => cancelWork?.(),
    ]);
  }

  return { ...store, showLaunch: (launch) => store.setState({ launch }), start };
}
