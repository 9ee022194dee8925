import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { meQuery } from "@/lib/account/queries";
import type { Session } from "@/lib/account/session";
import type { Me } from "@skyglint/api/account/account";
import type { FilterPreset } from "@skyglint/api/catalog/filters";

import { useApp } from "./use-app";

export function useSession(): Session {
  return useStore(useApp().session);
}

/** While the session is expired, this keeps what was last fetched. */
export function useMe(): UseQueryResult<Me> {
  return useQuery({ ...meQuery(useApp().api), enabled: useSession().status === "signed-in" });
}

/** Catalog numbers, oldest first. */
export function useFavourites(): number[] {
  return useStore(useApp().favourites, ({ noradIds }) => noradIds);
}

export function useIsFavourite(noradId: number): boolean {
  return useStore(useApp().favourites, ({ noradIds }) => noradIds.includes(noradId));
}

export function usePresets(): FilterPreset[] {
  return useStore(useApp().presets, ({ presets }) => presets);
}
