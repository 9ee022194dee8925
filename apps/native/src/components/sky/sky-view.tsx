import { useQuery } from "@tanstack/react-query";
import { union } from "es-toolkit";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from "react";
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  useWindowDimensions,
  View,
} from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ObjectSheet } from "@/components/catalog/object-sheet";
import { SpotPanel } from "@/components/game/spot-panel";
import { TimeControl, useTimeLink } from "@/components/time/time-control";
import { useApp, useSetting } from "@/hooks/use-app";
import { useCatalogObject, useFilters, useSelectedId } from "@/hooks/use-catalog";
import { useIsLive, useTimeFormat } from "@/hooks/use-clock";
import { usePolling } from "@/hooks/use-connection";
import { useInFront, useKeepAwake } from "@/hooks/use-focus";
import { useBottomInset } from "@/hooks/use-insets";
import { useFavouriteRows, usePointingSensors } from "@/hooks/use-sky";
import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";
import { type Catalog, findHostOrOwnRow, findRows, hasOrbit } from "@/lib/catalog/catalog";
import { MAX_FONT_SCALE } from "@/lib/fonts";
import type { SkyFrame } from "@/lib/sky/label-placement";
import { type LabelOptions, type Layers, markLight } from "@/lib/sky/markers";
import { isAiming, type SkyMode } from "@/lib/sky/mode";
import { aircraftQuery, type AircraftReport } from "@/lib/sky/queries";
import { applyFilters, createSky, type Sky } from "@/lib/sky/sky";
import {
  markMinutes,
  markTrackedObject,
  type TrackedObject,
  trackObject,
} from "@/lib/sky/tracked-object";
import { followTime, startUpdating } from "@/lib/sky/updates";
import { toast } from "@/lib/toast";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { createViewport } from "@skyglint/astro/pointing/projection";
import { scoringObserver } from "@skyglint/astro/pointing/scoring";
import { SECOND_MS } from "@skyglint/astro/time";

import { AlignPanel } from "./align-panel";
import { AnswersPanel } from "./answers-panel";
import { FactsPanel } from "./facts-panel";
import { LookControls } from "./look-controls";
import { OptionsPanel } from "./options-panel";
import { SkyHeader, SkyNotices, SunWarning } from "./sky-header";
import { SkyLabels } from "./sky-labels";
import { CompassPoints, Crosshair, CROSSHAIR_SIZE } from "./sky-overlays";
import { PanelHeightContext } from "./sky-panel";
import { SkyPicture, useBackdrop } from "./sky-picture";

const AIRCRAFT_INTERVAL_MS = 15 * SECOND_MS;
const TRACK_CHECK_INTERVAL_MS = 250;

const NO_AIRCRAFT: AircraftReport = { aircraft: [], failure: null };

interface MeasuredFrame {
  frame: SkyFrame;
  onViewLayout(event: LayoutChangeEvent): void;
  /** For the gap between the controls at the top and those at the bottom. */
  onGapLayout(event: LayoutChangeEvent): void;
}

type SkyParams = { find?: string; spot?: string; with?: string };

function useSkyFrame(): MeasuredFrame {
  const window = useWindowDimensions();
  const [view, setView] = useState<LayoutRectangle>();
  const [gap, setGap] = useState<LayoutRectangle>();

  const { width, height } = view ?? window;
  const top = gap?.y ?? 0;
  const frame = {
    viewport: createViewport(width, height),
    clear: { left: 0, right: width, top, bottom: top + (gap?.height ?? height) },
    fontScale: Math.min(window.fontScale, MAX_FONT_SCALE),
  };

  return {
    frame,
    onViewLayout: ({ nativeEvent }) => setView(nativeEvent.layout),
    onGapLayout: ({ nativeEvent }) => setGap(nativeEvent.layout),
  };
}

/** Runs the sky and the sensors, and keeps the display on, while the screen is in front. */
function useSky(catalog: Catalog, observer: Observer): Sky {
  const { clock, viewTime } = useApp();
  const inFront = useInFront();
  const onError = useThrowToBoundary();
  const filters = useFilters();
  const favouriteRows = useFavouriteRows(catalog);

  const sky = useMemo(
    () => createSky(catalog, observer, viewTime.timeMs()),
    [catalog, observer, viewTime],
  );

  // Before the next frame, in which a new sky would otherwise have no dots.
  useLayoutEffect(() => {
    if (!inFront) return undefined;
    const favouriteIds = favouriteRows.map((row) => sky.catalog.noradId[row]!);
    applyFilters(sky, filters, favouriteIds, clock.nowMs());
    return startUpdating(sky, { clock, viewTime }, onError);
  }, [clock, favouriteRows, filters, inFront, onError, sky, viewTime]);

  usePointingSensors(observer);
  useKeepAwake();
  return sky;
}

/** The mode. Also acts on `?find=25544` and `?spot=1`, then clears them to work again. */
function useSkyMode(catalog: Catalog): SkyMode {
  const { selection, skyMode } = useApp();
  const navigation = useNavigation<{ setParams(params: SkyParams): void }>();
  const { find, spot } = useLocalSearchParams<SkyParams>();
  const mode = useStore(skyMode, (state) => state.mode);
  const selected = useCatalogObject(useSelectedId());

  // The Globe shares the selection, and may clear it.
  useEffect(() => {
    if (mode.name === "sheet" && !selected) skyMode.leave();
  }, [mode, selected, skyMode]);

  useEffect(() => {
    if (find) {
      const row = findHostOrOwnRow(catalog, Number(find));
      if (row !== undefined && hasOrbit(catalog, row))
        selection.setState({ noradId: Number(find) });
      else toast.info("That object cannot be tracked");
      skyMode.enter({ name: "look" });
    }
    if (spot) skyMode.enter({ name: "spot", noradId: null });
    if (find || spot) navigation.setParams({ find: undefined, spot: undefined });
  }, [catalog, find, navigation, selection, skyMode, spot]);

  return mode;
}

function useAircraftLayer(observer: Observer): AircraftReport {
  const { api, clock, skyOptions } = useApp();
  const isWanted = useStore(skyOptions, ({ aircraft }) => aircraft);
  const isOn = useIsLive() && isWanted;
  const enabled = useInFront() && isOn;
  const { data = NO_AIRCRAFT, refetch } = useQuery({
    ...aircraftQuery(api, clock, observer),
    enabled,
  });

  usePolling(() => refetch({ cancelRefetch: false }), {
    route: "/aircraft",
    intervalMs: AIRCRAFT_INTERVAL_MS,
    enabled,
  });

  return isOn ? data : NO_AIRCRAFT;
}

/** The favourites, after the other object of a close approach that `?with=12767` replays. */
function useLabelledRows(catalog: Catalog): number[] {
  const { with: other } = useLocalSearchParams<SkyParams>();
  const isLive = useIsLive();
  const favouriteRows = useFavouriteRows(catalog);
  return isLive || !other
    ? favouriteRows
    : union(findRows(catalog, [Number(other)]), favouriteRows);
}

/** Computed again each time that the object rises or sets. */
function useTrackedObject(
  catalog: Catalog,
  noradId: number | null,
  observer: Observer,
): TrackedObject | null {
  const { clock, viewTime } = useApp();
  const inFront = useInFront();
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const [latest, setLatest] = useState<{ noradId: number; tracked: TrackedObject | null }>();

  useEffect(() => {
    if (!inFront || noradId === null) return undefined;
    const request = { noradId, observer, minPeakDeg };
    let fromMs = Infinity;
    let untilMs = Infinity;

    function updateIfDue(): void {
      const timeMs = viewTime.timeMs();
      if (timeMs >= fromMs && timeMs <= untilMs) return;
      const tracked = trackObject(catalog, request, timeMs);
      fromMs = timeMs;
      untilMs = tracked?.untilMs ?? Infinity;
      setLatest({ noradId: request.noradId, tracked });
    }

    updateIfDue();
    return followTime({ clock, viewTime }, TRACK_CHECK_INTERVAL_MS, updateIfDue);
  }, [catalog, clock, inFront, minPeakDeg, noradId, observer, viewTime]);

  return latest?.noradId === noradId ? latest.tracked : null;
}

export function SkyView({
  catalog,
  observer,
}: {
  catalog: Catalog;
  observer: Observer;
}): ReactNode {
  const { skyMode, skyOptions } = useApp();
  const margins = { paddingTop: useSafeAreaInsets().top + 8, paddingBottom: useBottomInset() + 12 };
  const { frame, onViewLayout, onGapLayout } = useSkyFrame();
  const panelHeight = (frame.viewport.height - CROSSHAIR_SIZE) / 2 - margins.paddingBottom;
  useTimeLink();
  const sky = useSky(catalog, observer);
  const mode = useSkyMode(catalog);
  const backdrop = useBackdrop();
  const { aircraft, failure } = useAircraftLayer(observer);
  const favouriteRows = useLabelledRows(catalog);
  const holdProgress = useSharedValue(0);
  const closeSheet = () => skyMode.leave();

  const selectedId = useSelectedId();
  const roundedObserver = scoringObserver(observer);
  const isSpotting = mode.name === "spot";
  const tracked = useTrackedObject(
    catalog,
    isSpotting ? mode.noradId : selectedId,
    isSpotting ? roundedObserver : observer,
  );

  const reference = mode.name === "align" ? mode.chosen : undefined;
  const targetOnly = isAiming(mode);
  const times = useTimeFormat();
  const faintObjects = useStore(skyOptions, (options) => options.faintObjects);
  const isChart = backdrop.picture === "star-chart";
  const layers = useMemo(
    (): Layers => ({ aircraft, isChart, faintObjects }),
    [aircraft, faintObjects, isChart],
  );
  const followed = reference ? null : tracked;
  const labelOptions = useMemo((): LabelOptions => {
    const target = reference
      ? markLight(sky, reference, "target")
      : followed && markTrackedObject(followed);
    const minutes = followed ? markMinutes(followed, times) : [];
    return { ...layers, target, targetOnly, minutes, favouriteRows };
  }, [favouriteRows, followed, layers, reference, sky, targetOnly, times]);

  return (
    <View collapsable={false} onLayout={onViewLayout} className="bg-ground flex-1 overflow-hidden">
      <SkyPicture
        sky={sky}
        layers={layers}
        tracked={followed}
        backdrop={backdrop}
        viewport={frame.viewport}
      />
      <CompassPoints frame={frame} />
      <Crosshair holdProgress={isSpotting && tracked ? holdProgress : null} />
      <SkyLabels sky={sky} labelOptions={labelOptions} frame={frame} />

      <View pointerEvents="box-none" className="flex-1 gap-2 px-4" style={margins}>
        <SkyHeader />
        <SunWarning sky={sky} />
        {mode.name === "look" && <SkyNotices backdrop={backdrop} aircraftFailure={failure} />}
        <View onLayout={onGapLayout} pointerEvents="none" className="min-h-20 grow" />
        {mode.name === "look" && <LookControls sky={sky} tracked={tracked} />}
        <PanelHeightContext value={panelHeight}>
          {mode.name === "options" && <OptionsPanel sky={sky} backdrop={backdrop} />}
          {mode.name === "identify" && <AnswersPanel sky={sky} query={mode.query} />}
          {mode.name === "facts" && (
            <FactsPanel sky={sky} aircraft={aircraft} markerId={mode.markerId} />
          )}
          {mode.name === "align" && (
            <AlignPanel sky={sky} references={mode.references} chosen={mode.chosen} />
          )}
          {mode.name === "spot" && (
            <SpotPanel sky={sky} tracked={tracked} holdProgress={holdProgress} />
          )}
        </PanelHeightContext>
        {mode.name !== "sheet" && <TimeControl />}
      </View>
      <ObjectSheet noradId={mode.name === "sheet" ? selectedId : null} onClose={closeSheet} />
    </View>
  );
}
