import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useSetting } from "@/hooks/use-app";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import type { Subject } from "@/lib/passes/forecast";
import { routeOfPass } from "@/lib/passes/identity";
import { findNextPass, spanOfPass } from "@skyglint/astro/passes/pass-list";
import { MINUTE_MS } from "@skyglint/astro/time";

/** The way on from a pass that is over. Shows nothing if there is no other in three days. */
export function NextPassButton({ subject }: { subject: Subject }): ReactNode {
  const { noradId, orbit, observer } = subject;
  const nowMs = useNow(MINUTE_MS);
  const times = useTimeFormat();
  const next = findNextPass(orbit, observer, nowMs, useSetting("leastPeakElevationDeg"));
  if (!("pass" in next)) return null;
  return (
    <Button
      label={`Next pass: ${times.dayAndTime(spanOfPass(next.pass).fromMs, nowMs)}`}
      onPress={() => router.replace(routeOfPass({ noradId, peakMs: next.pass.peakMs }))}
    />
  );
}
