import { router } from "expo-router";
import { useStore } from "zustand";

import { haptics } from "@/lib/haptics";
import { type ChosenPlace, formatStaleAge, type Place, selectPlace } from "@/lib/places/place";

import { useApp } from "./use-app";
import { useClockValue } from "./use-clock";

/** Where the user watches from. It stays the same object until they move. */
export function usePlace(): Place | null {
  return useStore(useApp().places, selectPlace);
}

/** "3 hours ago" if the place is a stale fix, and otherwise null. */
export function useStalePlaceAge(): string | null {
  const places = useStore(useApp().places);
  return useClockValue((nowMs) => formatStaleAge(places, nowMs));
}

/** The place's name, or its age if it is a stale fix. */
export function usePlaceLabel(): string | undefined {
  const place = usePlace();
  const age = useStalePlaceAge();
  return age ? `Located ${age}` : place?.label;
}

/** Saves a place and returns to the Location screen, whose map shows up a typo. */
export function useChoosePlace(): (place: ChosenPlace) => void {
  const { places } = useApp();
  return (place) => {
    places.setManual(place);
    haptics.success();
    router.dismissTo("/location");
  };
}
