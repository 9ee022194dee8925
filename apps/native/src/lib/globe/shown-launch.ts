import { createStore } from "zustand/vanilla";

import type { Services } from "@/services/services";

import { oncePerApp } from "../once-per-app";

export interface ShownLaunch {
  name: string;
  /** Listed, because what a station releases has the station's designator and not its launch's. */
  noradIds: number[];
}

export const shownLaunchStore = oncePerApp(() =>
  createStore<{ launch: ShownLaunch | null }>(() => ({ launch: null })),
);

/** Narrows the Globe to the objects of one launch. Null ends that. */
export function showLaunch(services: Services, launch: ShownLaunch | null): void {
  shownLaunchStore(services).setState({ launch });
}
