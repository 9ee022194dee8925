import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useServices } from "@/hooks/use-services";
import { changeSettings } from "@/lib/settings";

export default function OnboardingRoute(): ReactNode {
  const services = useServices();
  return (
    <EmptyState
      icon={IconSatellite}
      title="Welcome to Skyglint"
      action={{
        label: "Get started",
        onPress: () => changeSettings(services, { onboarded: true }),
      }}
    />
  );
}
