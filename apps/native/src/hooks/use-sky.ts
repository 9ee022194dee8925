import { useEffect } from "react";
import { useStore } from "zustand";

import { type Catalog, findHostOrOwnRow } from "@/lib/catalog/catalog";
import type { Observer } from "@skyglint/astro/geometry/frames";

import { useFavourites } from "./use-account";
import { useApp } from "./use-app";
import { useInFront } from "./use-focus";

/** Whether the phone can tell where it points. Sky and SatSpot are hidden if not. */
export function useHasMotion(): boolean {
  return useStore(useApp().pointing.sensors, ({ available }) => available);
}

/** Runs the motion sensors while this screen is in front. */
export function usePointingSensors(observer: Observer, isNeeded = true): void {
  const { pointing } = useApp();
  const isOn = useInFront() && isNeeded;
  useEffect(() => (isOn ? pointing.start(observer) : undefined), [isOn, observer, pointing]);
}

/** Whether the sensors are running, and have given a reading. */
export function useIsPointing(): boolean {
  return useStore(useApp().pointing, ({ axes }) => axes !== null);
}

export function useFavouriteRows(catalog: Catalog): number[] {
  const noradIds = useFavourites();
  return noradIds.flatMap((id) => findHostOrOwnRow(catalog, id) ?? []);
}
