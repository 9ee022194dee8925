import { useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ObjectSheet } from "@/components/catalog/object-sheet";
import { CatalogMissing } from "@/components/catalog/sync-status";
import { useApp } from "@/hooks/use-app";
import { useCatalog, useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { useRunningDots } from "@/hooks/use-globe";
import { useBottomInset } from "@/hooks/use-insets";
import { type Catalog, findRow, findRows, hasOrbit, orbitAt } from "@/lib/catalog/catalog";
import { glideTo, type GlobeCamera } from "@/lib/globe/camera";
import { viewOfObject } from "@/lib/globe/camera-geometry";
import { toast } from "@/lib/toast";
import { groundPositionAt } from "@skyglint/astro/orbit/orbit";

import { GlobeFooter, GlobeHeader, Scrim } from "./globe-controls";
import { GlobeView, useGlobeCamera } from "./globe-view";

type GlobeParams = { focus?: string; launch?: string; objects?: string };

/**
 * Acts on `?focus=25544` and `?launch=2017-073&objects=43013,43017`, then clears them so that the
 * same link works again.
 */
function useGlobeLinks(catalog: Catalog, camera: GlobeCamera): void {
  const { clock, globe, selection } = useApp();
  const navigation = useNavigation<{ setParams(params: GlobeParams): void }>();
  const { focus, launch, objects } = useLocalSearchParams<GlobeParams>();

  function turnTo(row: number | undefined): void {
    const orbit = row === undefined ? null : orbitAt(catalog, row);
    const position = orbit && groundPositionAt(orbit, clock.nowMs());
    if (position) glideTo(camera, viewOfObject(position));
  }

  const focusOn = useEffectEvent((noradId: number) => {
    const row = findRow(catalog, noradId);
    if (row === undefined) toast.info("That object is not in orbit");
    else selection.setState({ noradId });
    turnTo(row);
  });

  const showLaunch = useEffectEvent((name: string, noradIds: number[]) => {
    globe.showLaunch({ name, noradIds });
    selection.setState({ noradId: null });
    turnTo(findRows(catalog, noradIds).find((row) => hasOrbit(catalog, row)));
  });

  useEffect(() => {
    if (launch) showLaunch(launch, String(objects).split(",").map(Number));
    if (focus) focusOn(Number(focus));
    if (launch || focus)
      navigation.setParams({ focus: undefined, launch: undefined, objects: undefined });
  }, [focus, launch, navigation, objects]);
}

/** The part of the screen between the status bar and the tab bar. Touches fall through it. */
function SafeArea({ children }: { children: ReactNode }): ReactNode {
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
  const deselect = () => selection.setState({ noradId: null });
  useGlobeLinks(catalog, camera);
  useRunningDots();

  return (
    <View collapsable={false} className="flex-1">
      <GlobeView camera={camera} />
      <Scrim />
      <SafeArea>
        <GlobeHeader />
        {!isSheetOpen && <GlobeFooter camera={camera} recentre={recentre} />}
      </SafeArea>
      <ObjectSheet noradId={selectedId} onClose={deselect} />
    </View>
  );
}

export function GlobeScreen(): ReactNode {
  const catalog = useCatalog();
  if (catalog) return <Globe catalog={catalog} />;
  return (
    <SafeArea>
      <CatalogMissing />
    </SafeArea>
  );
}
