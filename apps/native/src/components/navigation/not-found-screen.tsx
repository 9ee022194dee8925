import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useOpenTab } from "@/hooks/use-navigation";

export function NotFoundScreen(): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={IconSatelliteOff}
      title="Nothing in this orbit"
      message="That link does not lead anywhere in Skyglint."
      action={{ label: "Go to the Globe", onPress: () => openTab("/") }}
    />
  );
}
