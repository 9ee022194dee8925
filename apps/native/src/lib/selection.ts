import { createStore } from "zustand/vanilla";

import type { Services } from "@/services/services";

import { oncePerApp } from "./once-per-app";

/** The object that the Globe and Sky both pick out. */
export const selectionStore = oncePerApp(() =>
  createStore<{ noradId: number | null }>(() => ({ noradId: null })),
);

export function selectObject(services: Services, noradId: number | null): void {
  selectionStore(services).setState({ noradId });
}
