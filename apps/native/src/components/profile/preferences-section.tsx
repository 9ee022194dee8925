import IconBell from "@tabler/icons-react-native/IconBell";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMoon from "@tabler/icons-react-native/IconMoon";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useApp, useSetting } from "@/hooks/use-app";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";

export function PreferencesSection(): ReactNode {
  const { settings } = useApp();
  const place = usePlace();
  const staleAge = useStalePlaceAge();
  const isNight = useSetting("nightMode");
  return (
    <SettingsSection title="Settings">
      <SettingsRow
        icon={IconMapPin}
        label="Location"
        description={staleAge ? `Last found ${staleAge}` : undefined}
        value={place?.source === "device" ? "Automatic" : (place?.label ?? "Not set")}
        onPress={() => router.push("/location")}
      />
      <SettingsRow
        icon={IconBell}
        label="Notifications"
        onPress={() => router.push("/notification-settings")}
      />
      <SwitchRow
        icon={IconMoon}
        label="Night mode"
        description="Red light spares your night vision"
        value={isNight}
        onChange={(nightMode) => settings.setState({ nightMode })}
      />
    </SettingsSection>
  );
}
