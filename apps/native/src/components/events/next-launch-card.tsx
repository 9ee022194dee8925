import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTimeFormat } from "@/hooks/use-clock";
import { formatLaunchDate } from "@/lib/events/launches";
import type { Launch } from "@skyglint/api/events/launches";

import { Countdown } from "./countdown";

export function NextLaunchCard({ launch }: { launch: Launch }): ReactNode {
  const format = useTimeFormat();
  return (
    <Card onPress={() => router.push(`/launch/${launch.id}`)} className="mx-4 mt-1 mb-4 p-0">
      <View className="gap-0.5 px-4 pt-4">
        <Text variant="caption" className="font-medium">
          Next launch · {formatLaunchDate(launch, format)}
        </Text>
        <Text variant="figure">{launch.name}</Text>
        <Text variant="muted" className="mb-2">
          {launch.vehicle} · {launch.site}
        </Text>
        <Countdown date={launch.date} variant="figure" />
      </View>
      <Horizon trail="ascent" />
    </Card>
  );
}
