import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Figure } from "@/components/ui/facts";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useViewTime } from "@/hooks/use-clock";
import { hasOwnElements } from "@/lib/catalog/own-catalog";
import { twMerge } from "@/lib/classes";
import { formatDistance, formatSpeed } from "@/lib/format";
import type { ObjectType } from "@skyglint/api/catalog/objects";
import { groundPositionAt, isStale, type Orbit } from "@skyglint/astro/orbit/orbit";
import { MINUTE_MS } from "@skyglint/astro/time";

const FILLS: Record<ObjectType, string> = {
  payload: "bg-payload",
  rocket_body: "bg-rocket-body",
  debris: "bg-debris",
  unknown: "bg-unknown",
};

export function TypeDot({ type }: { type: ObjectType }): ReactNode {
  return <View className={twMerge("size-2 rounded-full", FILLS[type])} />;
}

/** Shows only once the elements are too old to trust. */
export function StaleBadge({ epochMs }: { epochMs: number }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  if (!isStale(epochMs, nowMs)) return null;
  return <Badge label="Stale" tone="warning" icon={IconClockExclamation} />;
}

/** Shows only for an object that is tracked from the user's own elements. */
export function OwnBadge({ noradId }: { noradId: number }): ReactNode {
  return hasOwnElements(useCatalog(), noradId) && <Badge label="Your elements" tone="glint" />;
}

function Figures({ orbit, timeMs }: { orbit: Orbit; timeMs: number }): ReactNode {
  const position = groundPositionAt(orbit, timeMs);
  return (
    <View className="flex-row gap-3">
      <Figure
        mono
        label="Altitude"
        value={formatDistance(position?.altitudeKm)}
        className="flex-1"
      />
      <Figure mono label="Speed" value={formatSpeed(position?.speedKmS)} className="flex-1" />
    </View>
  );
}

/** Altitude and speed, worked out afresh each second. */
export function LiveFigures({ orbit }: { orbit: Orbit }): ReactNode {
  return <Figures orbit={orbit} timeMs={useNow()} />;
}

/** The same at the time that the Globe and the Sky show. */
export function ViewTimeFigures({ orbit }: { orbit: Orbit }): ReactNode {
  return <Figures orbit={orbit} timeMs={useViewTime()} />;
}
