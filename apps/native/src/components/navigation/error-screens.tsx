import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useApp } from "@/hooks/use-app";
import { useOpenTab } from "@/hooks/use-navigation";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useApp();
  useEffect(() => {
    crashReporter.report(error);
  }, [crashReporter, error]);

  return (
    <EmptyState
      icon={IconAlertTriangle}
      title="Something went wrong"
      message="Skyglint could not show this screen. Your favourites and check-ins are safe."
      action={{ label: "Try again", onPress: retry }}
      className="bg-ground"
    />
  );
}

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
