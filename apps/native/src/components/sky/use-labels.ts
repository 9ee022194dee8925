import { useEffect, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useApp } from "@/hooks/use-app";
import { useIsPointing } from "@/hooks/use-sky";
import { chooseLabels, type Label, LABEL_INTERVAL_MS } from "@/lib/sky/label-choice";
import { placeLabel, type Placement, type SkyFrame } from "@/lib/sky/label-placement";
import type { LabelOptions } from "@/lib/sky/markers";
import type { Sky } from "@/lib/sky/sky";

/** By marker id. */
export type Placements = SharedValue<Record<string, Placement | null>>;

/** Chooses the labels twice a second, and at once when there is something new to show. */
export function useLabels(sky: Sky, labelOptions: LabelOptions, frame: SkyFrame): Label[] {
  const app = useApp();
  const isPointing = useIsPointing();
  const [labels, setLabels] = useState<Label[]>([]);
  const latest = useRef(labels);

  useEffect(() => {
    if (!isPointing) return undefined;

    function choose(): void {
      const { axes } = app.pointing.getState();
      if (!axes) return;
      const view = { axes, frame, nowMs: app.clock.nowMs() };
      latest.current = chooseLabels(sky, labelOptions, latest.current, view);
      setLabels(latest.current);
    }

    choose();
    const stops = [app.clock.every(LABEL_INTERVAL_MS, choose), sky.snapshot.subscribe(choose)];
    return () => stops.forEach((stop) => stop());
  }, [frame, labelOptions, isPointing, app, sky]);

  return labels;
}

/** Moves the labels with each reading of the sensors, and renders nothing to do so. */
export function usePlacements(labels: Label[], frame: SkyFrame): Placements {
  const app = useApp();
  const placements: Placements = useSharedValue({});

  useEffect(() => {
    function place(): void {
      const { axes } = app.pointing.getState();
      if (!axes) return;
      const nowMs = app.clock.nowMs();
      const entries = labels.map(({ marker }) => {
        const local = marker.locate(nowMs);
        return [marker.id, local && placeLabel(marker, local, axes, frame)];
      });
      placements.set(Object.fromEntries(entries));
    }

    place();
    return app.pointing.subscribe(place);
  }, [frame, labels, placements, app]);

  return placements;
}
