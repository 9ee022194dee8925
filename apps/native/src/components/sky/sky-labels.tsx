import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";

import type { SkyFrame } from "@/lib/sky/label-placement";
import type { LabelOptions } from "@/lib/sky/markers";
import type { Sky } from "@/lib/sky/sky";

import { SkyLabel } from "./sky-label";
import { useLabels, usePlacements } from "./use-labels";

interface SkyLabelsProps {
  sky: Sky;
  labelOptions: LabelOptions;
  frame: SkyFrame;
}

export function SkyLabels({ sky, labelOptions, frame }: SkyLabelsProps): ReactNode {
  const labels = useLabels(sky, labelOptions, frame);
  const placements = usePlacements(labels, frame);

  // In a steady order, so that a change of rank neither moves views nor a screen reader's place.
  return sortBy(labels, [({ marker }) => String(marker.id)]).map(({ marker, elevationDeg }) => (
    <SkyLabel
      key={marker.id}
      id={marker.id}
      kind={marker.kind}
      name={marker.name}
      elevationDeg={elevationDeg}
      fontScale={frame.fontScale}
      placements={placements}
    />
  ));
}
