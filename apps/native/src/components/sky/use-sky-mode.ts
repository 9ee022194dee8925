import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import { useAppStore } from "@/hooks/use-app-store";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useSelectedId } from "@/hooks/use-selection";
import { useServices } from "@/hooks/use-services";
import { type Catalog, hasOrbit } from "@/lib/catalog/catalog";
import { selectObject } from "@/lib/selection";
import { enterMode, leaveMode, type SkyMode, skyModeStore } from "@/lib/sky/mode";
import { findSkyRow } from "@/lib/sky/sky";
import { toast } from "@/lib/toast";

type SkyParams = { find?: string; spot?: string };

/** It also acts on `?find=25544` and `?spot=1`, then clears them so that they work again. */
export function useSkyMode(catalog: Catalog): SkyMode {
  const services = useServices();
  const navigation = useNavigation<{ setParams(params: SkyParams): void }>();
  const { find, spot } = useLocalSearchParams<SkyParams>();
  const mode = useAppStore(skyModeStore, (state) => state.mode);
  const selected = useCatalogObject(useSelectedId());

  // The Globe shares the selection, and may clear it.
  useEffect(() => {
    if (mode.name === "sheet" && !selected) leaveMode(services);
  }, [mode, selected, services]);

  useEffect(() => {
    if (find) {
      const row = findSkyRow(catalog, Number(find));
      if (row !== undefined && hasOrbit(catalog, row)) selectObject(services, Number(find));
      else toast.info("That object cannot be tracked");
      enterMode(services, { name: "look" });
    }
    if (spot) enterMode(services, { name: "spot", noradId: null });
    if (find || spot) navigation.setParams({ find: undefined, spot: undefined });
  }, [catalog, find, navigation, services, spot]);

  return mode;
}
