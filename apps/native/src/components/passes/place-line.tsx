import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { usePlaceLabel } from "@/hooks/use-places";

/** Names the place of a list of passes, and leads to changing it. */
export function PlaceLine(): ReactNode {
  const label = usePlaceLabel();
  if (!label) return null;
  return (
    <View className="items-start">
      <Chip icon={IconMapPin} label={label} onPress={() => router.push("/location")} />
    </View>
  );
}
