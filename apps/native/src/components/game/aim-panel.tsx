import type { ReactNode } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { PanelBody, SkyPanel } from "@/components/sky/sky-panel";
import { Figure } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { formatDegrees, formatNumber } from "@/lib/format";
import type { Hold } from "@/lib/game/hold";
import type { Course } from "@/lib/sky/course";
import { OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";

import { type Aim, useAim } from "./use-aim";

function advise({ sample, isHolding, isStalled }: Aim): string {
  if (isStalled) return "The motion sensors have stopped answering.";
  if (sample && !sample.overhead)
    return `It is under ${formatDegrees(OVERHEAD_DEG)}, too low for a check-in.`;
  return isHolding ? "Hold it there for two seconds." : "Put the crosshair on the marker.";
}

interface AimPanelProps {
  course: Course;
  holdProgress: SharedValue<number>;
  onHeld(hold: Hold): void;
  onClose(): void;
}

export function AimPanel({ course, holdProgress, onHeld, onClose }: AimPanelProps): ReactNode {
  const aim = useAim(course, holdProgress, onHeld);
  const sample = aim.isStalled ? null : aim.sample;
  const advice = advise(aim);
  useAnnouncement(advice);

  return (
    <SkyPanel title={course.object.name} onClose={onClose}>
      <PanelBody>
        <View className="flex-row items-center gap-3">
          <Figure
            mono
            label="Off target"
            value={formatDegrees(sample?.errorDeg, 1)}
            className="min-w-22"
          />
          <Figure
            mono
            label="Points"
            value={formatNumber(sample?.overhead ? sample.points : null)}
            className="min-w-11"
          />
          <Text className="flex-1">{advice}</Text>
        </View>
      </PanelBody>
    </SkyPanel>
  );
}
