import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";

export function PlaceNeeded(): ReactNode {
  return (
    <EmptyState
      icon={IconMapPin}
      title="Where are you watching from?"
      message="The times and paths of passes depend on your location."
      action={{ label: "Set location", onPress: () => router.push("/location") }}
    />
  );
}
