import { type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CatalogMissing } from "@/components/catalog/catalog-missing";
import { ObjectSheet } from "@/components/catalog/object-sheet";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useCatalog, useCatalogObject } from "@/hooks/use-catalog";
import { useSelectedId } from "@/hooks/use-selection";
import { useServices } from "@/hooks/use-services";
import { useRunningSwarm } from "@/hooks/use-swarm";
import type { Catalog } from "@/lib/catalog/catalog";
import { selectObject } from "@/lib/selection";

import { GlobeFooter } from "./globe-footer";
import { GlobeHeader } from "./globe-header";
import { GlobeView } from "./globe-view";
import { Shade } from "./shade";
import { useGlobeCamera } from "./use-globe-camera";
import { useGlobeLinks } from "./use-globe-links";

/** The part of the screen between the status bar and the tab bar. Touches fall through it. */
function ClearArea({ children }: { children: ReactNode }): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 justify-between"
      style={{ paddingTop, paddingBottom }}
    >
      {children}
    </View>
  );
}

function Globe({ catalog }: { catalog: Catalog }): ReactNode {
  const services = useServices();
  const selectedId = useSelectedId();
  const isSheetOpen = useCatalogObject(selectedId) !== undefined;
  const { camera, recentre } = useGlobeCamera(isSheetOpen);
  const deselect = useCallback(() => selectObject(services, null), [services]);
  useGlobeLinks(catalog, camera);
  useRunningSwarm();

  return (
    <View collapsable={false} className="flex-1">
      <GlobeView camera={camera} />
      <Shade />
      <ClearArea>
        <GlobeHeader />
        {!isSheetOpen && <GlobeFooter camera={camera} recentre={recentre} />}
      </ClearArea>
      <ObjectSheet noradId={selectedId} onClose={deselect} />
    </View>
  );
}

export function GlobeScreen(): ReactNode {
  const catalog = useCatalog();
  if (catalog) return <Globe catalog={catalog} />;
  return (
    <ClearArea>
      <CatalogMissing />
    </ClearArea>
  );
}
