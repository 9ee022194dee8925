import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import {
  formatCompassPoint,
  formatCountdown,
  formatDegrees,
  formatDuration,
  formatRelative,
} from "@/lib/format";
import { lookAtObject, type ObjectPass, stageOfPass } from "@/lib/passes/passes";
import { DAY_MS } from "@skyglint/astro/time";

function Countdown({ label, remainingMs }: { label: string; remainingMs: number }): ReactNode {
  const format = remainingMs < DAY_MS ? formatCountdown : formatDuration;
  return <Figure mono label={label} value={format(remainingMs)} className="flex-1" />;
}

/** The countdown, direction and height. Before a pass, they are those of its rise and its peak. */
export function AimFigures({ pass }: { pass: ObjectPass }): ReactNode {
  const nowMs = useNow();
  const times = useTimeFormat();
  const { riseMs, setMs, peakElevationDeg } = pass;
  if (setMs !== null && stageOfPass(pass, nowMs) === "over") {
    return (
      <Text variant="figure" className="text-center">
        Ended {formatRelative(setMs, nowMs)}
      </Text>
    );
  }

  const isComing = riseMs !== null && nowMs < riseMs;
  const endMs = isComing ? riseMs : setMs;
  const look = lookAtObject(pass, isComing ? riseMs : nowMs);
  return (
    <View className="flex-row gap-3">
      {endMs === null ? (
        <Figure
          label="From where you are"
          value={riseMs === null ? "Always up" : "Up for days"}
          className="flex-1"
        />
      ) : (
        <Countdown
          label={isComing ? `Until it rises at ${times.time(endMs)}` : "Until it sets"}
          remainingMs={endMs - nowMs}
        />
      )}
      {look && (
        <View className="flex-row gap-4">
          <Figure
            mono
            label={`${isComing ? "Rises" : "Direction"} ${formatCompassPoint(look.azimuthDeg)}`}
            value={formatDegrees(Math.round(look.azimuthDeg) % 360)}
            className="items-end"
          />
          <Figure
            mono
            label={isComing ? "Highest" : "Height"}
            value={formatDegrees(isComing ? peakElevationDeg : look.elevationDeg)}
            className="min-w-11 items-end"
          />
        </View>
      )}
    </View>
  );
}
