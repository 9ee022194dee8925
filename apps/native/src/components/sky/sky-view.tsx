import { type ReactNode, useCallback, useMemo } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ObjectSheet } from "@/components/catalog/object-sheet";
import { SpotPanel } from "@/components/game/spot-panel";
import { useApp } from "@/hooks/use-app";
import { useSelectedId } from "@/hooks/use-catalog";
import { useBottomInset } from "@/hooks/use-insets";
import type { Catalog } from "@/lib/catalog/catalog";
import { markCourse } from "@/lib/sky/course";
import { type LabelOptions, markLight } from "@/lib/sky/markers";
import { isAiming } from "@/lib/sky/mode";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { scoringObserver } from "@skyglint/astro/pointing/scoring";

import { AlignPanel } from "./align-panel";
import { AnswersPanel } from "./answers-panel";
import { CompassPoints } from "./compass-points";
import { Crosshair, CROSSHAIR_SIZE } from "./crosshair";
import { FactsPanel } from "./facts-panel";
import { LookControls } from "./look-controls";
import { OptionsPanel } from "./options-panel";
import { SkyHeader } from "./sky-header";
import { SkyLabels } from "./sky-labels";
import { SkyNotices } from "./sky-notices";
import { PanelHeightContext } from "./sky-panel";
import { SkyPicture } from "./sky-picture";
import { SunWarning } from "./sun-warning";
import { useAircraftLayer } from "./use-aircraft";
import { useBackdrop } from "./use-backdrop";
import { useCourse } from "./use-course";
import { useFavouriteRows, useSky } from "./use-sky";
import { useSkyFrame } from "./use-sky-frame";
import { useSkyMode } from "./use-sky-mode";

export function SkyView({
  catalog,
  observer,
}: {
  catalog: Catalog;
  observer: Observer;
}): ReactNode {
  const { skyMode } = useApp();
  const margins = { paddingTop: useSafeAreaInsets().top + 8, paddingBottom: useBottomInset() + 12 };
  const { frame, onViewLayout, onGapLayout } = useSkyFrame();
  const panelHeight = (frame.viewport.height - CROSSHAIR_SIZE) / 2 - margins.paddingBottom;
  const sky = useSky(catalog, observer);
  const mode = useSkyMode(catalog);
  const backdrop = useBackdrop();
  const { aircraft, failure } = useAircraftLayer(observer);
  const favouriteRows = useFavouriteRows(catalog);
  const holdProgress = useSharedValue(0);
  const closeSheet = useCallback(() => skyMode.leave(), [skyMode]);

  const selectedId = useSelectedId();
  const spotter = useMemo(() => scoringObserver(observer), [observer]);
  const isSpotting = mode.name === "spot";
  const course = useCourse(
    catalog,
    isSpotting ? mode.noradId : selectedId,
    isSpotting ? spotter : observer,
  );

  const reference = mode.name === "align" ? mode.chosen : undefined;
  const targetOnly = isAiming(mode);
  const namesLights = backdrop.picture === "star-chart";
  const labelOptions = useMemo((): LabelOptions => {
    const target = reference ? markLight(sky, reference, "target") : course && markCourse(course);
    return { target, targetOnly, favouriteRows, aircraft, namesLights };
  }, [aircraft, course, favouriteRows, namesLights, reference, sky, targetOnly]);

  return (
    <View collapsable={false} onLayout={onViewLayout} className="bg-ground flex-1 overflow-hidden">
      <SkyPicture
        sky={sky}
        aircraft={aircraft}
        track={reference ? undefined : course?.track}
        backdrop={backdrop}
        viewport={frame.viewport}
      />
      <CompassPoints frame={frame} />
      <Crosshair holdProgress={isSpotting && course ? holdProgress : null} />
      <SkyLabels sky={sky} labelOptions={labelOptions} frame={frame} />

      <View pointerEvents="box-none" className="flex-1 gap-2 px-4" style={margins}>
        <SkyHeader />
        <SunWarning sky={sky} />
        {mode.name === "look" && <SkyNotices backdrop={backdrop} aircraftFailure={failure} />}
        <View onLayout={onGapLayout} pointerEvents="none" className="min-h-20 grow" />
        {mode.name === "look" && <LookControls sky={sky} course={course} />}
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
            <SpotPanel
              sky={sky}
              course={course}

              holdProgress={holdProgress}
            />
          )}
        </PanelHeightContext>
      </View>
      <ObjectSheet noradId={mode.name === "sheet" ? selectedId : null} onClose={closeSheet} />
    </View>
  );
}
