import IconClock from "@tabler/icons-react-native/IconClock";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { OwnElementsRow } from "@/components/catalog/own-elements-screen";
import { PickerField } from "@/components/ui/picker-field";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsSection, SwitchRow } from "@/components/ui/settings";
import { useApp, useSetting } from "@/hooks/use-app";
import { formatDegrees } from "@/lib/format";

const PEAK_OPTIONS = [0, 5, 10, 15, 20, 30, 45, 60].map((value) => ({
  label: value === 0 ? "Any height" : `${formatDegrees(value)} or higher`,
  value,
}));

export function PassSettings(): ReactNode {
  const { settings } = useApp();
  return (
    <SettingsSection>
      <View className="p-4">
        <PickerField
          label="List passes that reach"
          hint="A fist at arm’s length is about 10°."
          options={PEAK_OPTIONS}
          value={useSetting("leastPeakElevationDeg")}
          onChange={(leastPeakElevationDeg) => settings.setState({ leastPeakElevationDeg })}
        />
      </View>
      <SwitchRow
        icon={IconClock}
        label="Show times in UTC"
        value={useSetting("utcTimes")}
        onChange={(utcTimes) => settings.setState({ utcTimes })}
      />
      <OwnElementsRow />
    </SettingsSection>
  );
}

export function PassSettingsScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Pass settings" }} />
      <PassSettings />
    </ScrollScreen>
  );
}
