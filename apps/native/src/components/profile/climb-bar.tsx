import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { formatNumber } from "@/lib/format";
import { measureClimb } from "@/lib/game/milestones";

export function ClimbBar({ points }: { points: number }): ReactNode {
  const climb = measureClimb(points);
  if (!climb) return null;
  const { next, fraction } = climb;
  return (
    <View className="gap-2">
      <View aria-hidden className="bg-line h-1.5 rounded-full">
        <View
          className="bg-glint h-full min-w-1.5 rounded-full"
          style={{ width: `${100 * fraction}%` }}
        />
      </View>
      <Text variant="caption">
        Each point lifts you a kilometre: {formatNumber(next.points - points)} more to reach{" "}
        {next.name}.
      </Text>
    </View>
  );
}
