import type { ReactNode } from "react";
import { View } from "react-native";

import { Fact } from "@/components/ui/facts";
import { useNow } from "@/hooks/use-clock";
import { formatDegrees, formatDistance } from "@/lib/format";
import { formatBearing } from "@/lib/passes/format";
import { lookAtObject, type ObservedObject } from "@/lib/passes/passes";

/** Where to aim an antenna, or an eye, at this second. */
export function LivePointing({ object }: { object: ObservedObject }): ReactNode {
  const look = lookAtObject(object, useNow());
  return (
    <View className="flex-row flex-wrap gap-y-2">
      <Fact
        label="Direction"
        value={formatBearing(look?.azimuthDeg)}
        mono
        className="w-auto grow"
      />
      <Fact
        label="Elevation"
        value={formatDegrees(look?.elevationDeg, 1)}
        mono
        className="w-auto grow"
      />
      <Fact
        label="Distance"
        value={formatDistance(look?.rangeKm)}
        mono
        className="w-auto grow pr-0"
      />
    </View>
  );
}
