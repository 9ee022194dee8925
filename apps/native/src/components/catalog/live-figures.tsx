import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/ui/facts";
import { useNow } from "@/hooks/use-clock";
import { formatDistance, formatSpeed } from "@/lib/format";
import { groundPositionAt, type Orbit } from "@skyglint/astro/orbit/orbit";

/** Altitude and speed, worked out afresh each second. */
export function LiveFigures({ orbit }: { orbit: Orbit }): ReactNode {
  const position = groundPositionAt(orbit, useNow());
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
