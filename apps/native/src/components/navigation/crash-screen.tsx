import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useApp } from "@/hooks/use-app";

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
