import { useEffect, useState } from "react";

import { useApp, useSetting } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import type { Catalog } from "@/lib/catalog/catalog";
import { type Course, plotCourse } from "@/lib/sky/course";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { SECOND_MS } from "@skyglint/astro/time";

/** An object's course, plotted again each time that it rises or sets. */
export function useCourse(
  catalog: Catalog,
  noradId: number | null,
  observer: Observer,
): Course | null {
  const { clock } = useApp();
  const inFront = useInFront();
  const leastPeakDeg = useSetting("leastPeakElevationDeg");
  const [plotted, setPlotted] = useState<{ noradId: number; course: Course | null }>();

  useEffect(() => {
    if (!inFront || noradId === null) return undefined;
    const request = { noradId, observer, leastPeakDeg };
    let fromMs = Infinity;
    let untilMs = Infinity;

    function plotIfDue(): void {
      const nowMs = clock.nowMs();
      if (nowMs >= fromMs && nowMs <= untilMs) return;
      const course = plotCourse(catalog, request, nowMs);
      fromMs = nowMs;
      untilMs = course?.untilMs ?? Infinity;
      setPlotted({ noradId: request.noradId, course });
    }

    plotIfDue();
    return clock.every(SECOND_MS, plotIfDue);
  }, [catalog, clock, inFront, leastPeakDeg, noradId, observer]);

  return plotted?.noradId === noradId ? plotted.course : null;
}
