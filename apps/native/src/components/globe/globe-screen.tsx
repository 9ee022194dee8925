import { useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ObjectSheet } from "@/components/catalog/object-sheet";
import { CatalogMissing } from "@/components/catalog/sync-status";
import { useTimeLink } from "@/components/time/time-control";
import { useApp } from "@/hooks/use-app";
import { useCatalog, useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { useRunningDots } from "@/hooks/use-globe";
import { useBottomInset, useIsShortScreen } from "@/hooks/use-insets";
import { type Catalog, findRow, findRows, hasOrbit, orbitAt } from "@/lib/catalog/catalog";
import { findGroupSummary } from "@/lib/catalog/groups";
import { findTrainOf } from "@/lib/catalog/trains";
import { glideTo, type GlobeCamera } from "@/lib/globe/camera";
import { viewOfGroup, viewOfObject } from "@/lib/globe/camera-geometry";
import type { Subset } from "@/lib/globe/dot-filter";
import { toast } from "@/lib/toast";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";
import { GROUP_IDS } from "@skyglint/api/catalog/groups";
import { type GroundPosition, groundPositionAt } from "@skyglint/astro/orbit/orbit";

import { GlobeFooter, GlobeHeader, Scrim } from "./globe-controls";
import { GlobeView, useGlobeCamera } from "./globe-view";

/** A smaller group could be all behind the Earth, so the Globe turns to one of its members. */
const MIN_COUNT_ALL_ROUND = 25;

type GlobeParams = {
  focus?: string;
  group?: string;
  launch?: string;
  objects?: string;
  train?: string;
  with?: string;
};

/**
 * Acts on `?focus=25544`, `?focus=20580&with=12767`, `?group=gps`, `?train=101806` and
 * `?launch=2017-073&objects=43013,43017`, then clears them so that the same link works again.
 */
function useGlobeLinks(catalog: Catalog, camera: GlobeCamera): void {
  const { filters, globe, selection, viewTime } = useApp();
  const navigation = useNavigation<{ setParams(params: GlobeParams): void }>();
  const { focus, group, launch, objects, train, with: other } = useLocalSearchParams<GlobeParams>();

  function locate(row: number | undefined): GroundPosition | null {
    const orbit = row === undefined ? null : orbitAt(catalog, row);
    return orbit && groundPositionAt(orbit, viewTime.timeMs());
  }

  function turnTo(row: number | undefined): void {
    const position = locate(row);
    if (position) glideTo(camera, viewOfObject(position));
  }

  const focusOn = useEffectEvent((noradId: number) => {
    const row = findRow(catalog, noradId);
    if (row === undefined) toast.info("That object is not in orbit");
    else selection.setState({ noradId });
    turnTo(row);
  });

  const showSubset = useEffectEvent((shown: Subset) => {
    globe.showSubset(shown);
    selection.setState({ noradId: null });
    turnTo(findRows(catalog, shown.noradIds).find((row) => hasOrbit(catalog, row)));
  });

  const findTrain = useEffectEvent((noradId: number): Subset | undefined => {
    const found = findTrainOf(catalog, noradId, viewTime.timeMs());
    return found && { name: found.name, noradIds: found.rows.map((row) => catalog.noradId[row]!) };
  });

  const showGroup = useEffectEvent((id: string) => {
    // Any other filter could hide the whole group.
    filters.change({ ...NO_FILTERS, groups: [id] });
    globe.showSubset(null);
    selection.setState({ noradId: null });
    const summary = findGroupSummary(catalog, id);
    if (!summary) return;
    const member = summary.count < MIN_COUNT_ALL_ROUND ? locate(summary.firstRow) : null;
    glideTo(camera, viewOfGroup(member ?? camera.goal, summary.apogeeKm));
  });

  useEffect(() => {
    const groupId = GROUP_IDS.find((id) => id === group);
    if (groupId) showGroup(groupId);
    const members = train && findTrain(Number(train));
    if (members) showSubset(members);
    if (launch)
      showSubset({ name: `Launch ${launch}`, noradIds: String(objects).split(",").map(Number) });
    if (focus && other)
      showSubset({
        name: "Close approach",
        noradIds: [focus, other].map(Number),
        isApproach: true,
      });
    else if (focus) focusOn(Number(focus));
    if (group || train || launch || focus)
      navigation.setParams({
        focus: undefined,
        group: undefined,
        launch: undefined,
        objects: undefined,
        train: undefined,
        with: undefined,
      });
  }, [focus, group, launch, navigation, objects, other, train]);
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
  const isShort = useIsShortScreen();
  const { camera, recentre } = useGlobeCamera(isSheetOpen);
  const deselect = () => selection.setState({ noradId: null });
  // First, so that the Globe turns to where an object is at the link's time.
  useTimeLink();
  useGlobeLinks(catalog, camera);
  useRunningDots();

  return (
    <View collapsable={false} className="flex-1">
      <GlobeView camera={camera} />
      {!(isSheetOpen && isShort) && (
        <>
          <Scrim />
          <SafeArea>
            <GlobeHeader />
            {!isSheetOpen && <GlobeFooter camera={camera} recentre={recentre} />}
          </SafeArea>
        </>
      )}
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
