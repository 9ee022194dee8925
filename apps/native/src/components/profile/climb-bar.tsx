import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { measureClimb } from "@/lib/account/milestones";
import { formatNumber } from "@/lib/format/numbers";

export function ClimbBar({ points }: { points: number }): ReactNode {
  const climb = measureClimb(points);
  if (!climb) return null;
  const { next, fraction } = climb;
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row items-center">
        <View className="bg-glint/70 h-0.5 rounded-full" style={{ flexGrow: fraction }} />
        <View className="bg-glint size-2 rounded-full" />
        <View className="bg-line h-px" style={{ flexGrow: 1 - fraction }} />
        <View className="border-muted size-3 rounded-full border" />
      </View>
      <Text variant="caption">
        Each point lifts you a kilometre: {formatNumber(next.points - points)} more to reach{" "}
        {next.name}.
      </Text>
    </View>
  );
}
