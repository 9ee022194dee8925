import { type StoreApi, useStore } from "zustand";

import type { PerApp } from "@/lib/once-per-app";

import { useServices } from "./use-services";

/** Reads part of a `oncePerApp` store. `select` must not build a new object each time. */
export function useAppStore<State, Part>(
  store: PerApp<StoreApi<State>>,
  select: (state: State) => Part,
): Part {
  return useStore(store(useServices()), select);
}
