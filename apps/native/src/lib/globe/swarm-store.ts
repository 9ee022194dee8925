import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Catalog } from "@/lib/catalog/catalog";
import { favouritesStore } from "@/lib/catalog/favourites";
import { filtersStore } from "@/lib/catalog/filters";
import { catalogStore } from "@/lib/catalog/store";
import { oncePerApp } from "@/lib/once-per-app";
import { runInSlices, type SlicedWork } from "@/lib/slices";
import type { Services } from "@/services/services";
import { SECOND_MS } from "@skyglint/astro/time";

import { createDotStyler, type DotChoice } from "./dot-styles";
import { shownLaunchStore } from "./shown-launch";
import { advanceSwarm, createSwarm, type Swarm } from "./swarm";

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
}

export const swarmStore = oncePerApp(() =>
  createStore<SwarmState>(() => ({
    swarm: null,
    successor: null,
    shownCount: 0,
    settled: null,
  })),
);

function readChoice(services: Services): DotChoice {
  return {
    filters: filtersStore(services).getState(),
    favouriteIds: favouritesStore(services).getState().noradIds,
    launch: shownLaunchStore(services).getState().launch,
  };
}

function startSwarm(services: Services, catalog: Catalog): ChosenSwarm {
  const choice = readChoice(services);
  const nowMs = services.clock.nowMs();
  const styler = createDotStyler(catalog, choice, nowMs);
  return { ...createSwarm(catalog, choice.favouriteIds, styler, nowMs), choice };
}

function advance(services: Services, swarm: ChosenSwarm): boolean {
  const choice = readChoice(services);
  const nowMs = services.clock.nowMs();
  if (!shallow(choice, swarm.choice)) {
    swarm.choice = choice;
    swarm.styler = createDotStyler(swarm.catalog, choice, nowMs);
  }
  return advanceSwarm(swarm, nowMs);
}

function settle(services: Services, swarm: ChosenSwarm): void {
  const store = swarmStore(services);
  const { revision, shownCount } = swarm;
  const settled = { swarm, revision, shownCount };
  if (!shallow(settled, store.getState().settled)) store.setState({ swarm, shownCount, settled });
}

function* catchUp(services: Services, catalog: Catalog): SlicedWork {
  const store = swarmStore(services);
  let { swarm, successor } = store.getState();
  if (!swarm) {
    swarm = startSwarm(services, catalog);
    store.setState({ swarm });
    yield;
  }
  while (advance(services, swarm)) {
    store.setState({ shownCount: swarm.shownCount });
    yield;
  }
  settle(services, swarm);
  if (swarm.catalog === catalog) return;

  if (successor?.catalog !== catalog) {
    yield;
    successor = startSwarm(services, catalog);
    store.setState({ successor });
  }
  do yield;
  while (advance(services, successor));
  store.setState({ successor: null });
  settle(services, successor);
}

/** Keeps the swarm in step with the clock, the catalog and the filters, until it is stopped. */
export function runSwarm(services: Services, onError: (error: unknown) => void): () => void {
  let cancelWork: (() => void) | undefined;

  function wake(): void {
    const { catalog } = catalogStore(services).getState();
    cancelWork?.();
    if (catalog) cancelWork = runInSlices(catchUp(services, catalog), { onError });
  }

  const stops = [
    services.clock.every(SECOND_MS, wake),
    ...[catalogStore, filtersStore, favouritesStore, shownLaunchStore].map((store) =>
      store(services).subscribe(wake),
    ),
  ];
  wake();
  return () => {
    for (const stop of stops) stop();
    cancelWork?.();
  };
}
