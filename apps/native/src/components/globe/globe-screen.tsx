import { type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CatalogMissing } from "@/components/catalog/catalog-missing";
import { ObjectSheet } from "@/components/catalog/object-sheet";
import { useApp } from "@/hooks/use-app";
import { useCatalog, useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { useRunningDots } from "@/hooks/use-globe";
import { useBottomInset } from "@/hooks/use-insets";
import type { Catalog } from "@/lib/catalog/catalog";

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
  const { selection } = useApp();
  const selectedId = useSelectedId();
  const isSheetOpen = useCatalogObject(selectedId) !== undefined;
  const { camera, recentre } = useGlobeCamera(isSheetOpen);
  const deselect = useCallback(() => selection.setState({ noradId: null }), [selection]);
  useGlobeLinks(catalog, camera);
  useRunningDots();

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
