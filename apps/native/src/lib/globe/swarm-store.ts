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

import { createDotStyler, type DotChoice, type ShownLaunch } from "./dot-styles";
import { catchUpSwarm, createSwarm, type Swarm } from "./swarm";

interface ChosenSwarm extends Swarm {
  choice: DotChoice;
}

interface SwarmState {
  /** The one set that the dots, the count and the list all come from. It changes in place. */
  swarm: ChosenSwarm | null;
  /** A newer catalog's swarm. It fills out of sight, so that a sync does not empty the Globe. */
  successor: ChosenSwarm | null;
  shownCount: number;
  /** Replaced each time that the swarm comes to rest with other dots. Null during the first fill. */
  settled: { swarm: Swarm; revision: number; shownCount: number } | null;
  launch: ShownLaunch | null;
}

export interface GlobeStore extends StoreApi<SwarmState> {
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
  const store = createStore<SwarmState>(() => ({
    swarm: null,
    successor: null,
    shownCount: 0,
    settled: null,
    launch: null,
  }));

  function readChoice(): DotChoice {
    return {
      filters: sources.filters.getState(),
      favouriteIds: sources.favourites.getState().noradIds,
      launch: store.getState().launch,
    };
  }

  function startSwarm(catalog: Catalog): ChosenSwarm {
    const choice = readChoice();
    const nowMs = clock.nowMs();
    const filter = createDotStyler(catalog, choice, nowMs);
    return { ...createSwarm(catalog, choice.favouriteIds, filter, nowMs), choice };
  }

  function advance(swarm: ChosenSwarm): SlicedWork {
    const choice = readChoice();
    const nowMs = clock.nowMs();
    if (!shallow(choice, swarm.choice)) {
      swarm.choice = choice;
      swarm.filter = createDotStyler(swarm.catalog, choice, nowMs);
    }
    return catchUpSwarm(swarm, nowMs);
  }

  function settle(swarm: ChosenSwarm): void {
    const { revision, shownCount } = swarm;
    const settled = { swarm, revision, shownCount };
    if (!shallow(settled, store.getState().settled)) store.setState({ swarm, shownCount, settled });
  }

  function* catchUp(catalog: Catalog): SlicedWork {
    let { swarm, successor } = store.getState();
    if (!swarm) {
      swarm = startSwarm(catalog);
      store.setState({ swarm });
      yield;
    }
    yield* advance(swarm);
    settle(swarm);
    if (swarm.catalog === catalog) return;

    if (successor?.catalog !== catalog) {
      yield;
      successor = startSwarm(catalog);
      store.setState({ successor });
    }
    yield;
    yield* advance(successor);
    store.setState({ successor: null });
    settle(successor);
  }

  function onProgress(): void {
    const { swarm, successor } = store.getState();
    if (swarm && !successor) store.setState({ shownCount: swarm.shownCount });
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
