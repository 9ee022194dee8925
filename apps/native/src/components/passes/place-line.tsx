import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useSetting } from "@/hooks/use-app";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { usePlaceLabel } from "@/hooks/use-places";
import { HOUR_MS } from "@skyglint/astro/time";

/** Names the place of a list of passes, and the zone of its times if that is not the phone's. */
export function PlaceLine(): ReactNode {
  const label = usePlaceLabel();
  const zone = useTimeFormat().zoneLabel(useNow(HOUR_MS));
  const utcTimes = useSetting("utcTimes");
  if (!label) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Chip icon={IconMapPin} label={label} onPress={() => router.push("/location")} />
      {zone !== null && (
        <Text variant="muted">{utcTimes ? "Times in UTC" : `Local time there, ${zone}`}</Text>
      )}
    </View>
  );
}
