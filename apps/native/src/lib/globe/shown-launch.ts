import { createStore } from "zustand/vanilla";

import type { Services } from "@/services/services";

import { oncePerApp } from "../once-per-app";

export const shownLaunchStore = oncePerApp(() =>
  createStore<{ launch: string | null }>(() => ({ launch: null })),
);

/** Narrows the Globe to the objects of one launch, such as `2021-006`. Null ends that. */
export function showLaunch(services: Services, designatorPrefix: string | null): void {
  shownLaunchStore(services).setState({ launch: designatorPrefix });
}
