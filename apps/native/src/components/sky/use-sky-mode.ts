import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useApp } from "@/hooks/use-app";
import { useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { type Catalog, hasOrbit } from "@/lib/catalog/catalog";
import type { SkyMode } from "@/lib/sky/mode";
import { findSkyRow } from "@/lib/sky/sky";
import { toast } from "@/lib/toast";

type SkyParams = { find?: string; spot?: string };

/** It also acts on `?find=25544` and `?spot=1`, then clears them so that they work again. */
export function useSkyMode(catalog: Catalog): SkyMode {
  const app = useApp();
  const navigation = useNavigation<{ setParams(params: SkyParams): void }>();
  const { find, spot } = useLocalSearchParams<SkyParams>();
  const mode = useStore(app.skyMode, (state) => state.mode);
  const selected = useCatalogObject(useSelectedId());

  // The Globe shares the selection, and may clear it.
  useEffect(() => {
    if (mode.name === "sheet" && !selected) app.skyMode.leave();
  }, [mode, selected, app]);

  useEffect(() => {
    if (find) {
      const row = findSkyRow(catalog, Number(find));
      if (row !== undefined && hasOrbit(catalog, row))
        app.selection.setState({ noradId: Number(find) });
      else toast.info("That object cannot be tracked");
      app.skyMode.enter({ name: "look" });
    }
    if (spot) app.skyMode.enter({ name: "spot", noradId: null });
    if (find || spot) navigation.setParams({ find: undefined, spot: undefined });
  }, [catalog, find, navigation, app, spot]);

  return mode;
}
