import IconClock from "@tabler/icons-react-native/IconClock";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RemindersRow } from "@/components/notifications/reminder-controls";
import { RowGroup } from "@/components/ui/list-row";
import { PickerField } from "@/components/ui/picker-field";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow, SettingsSection, SwitchRow } from "@/components/ui/settings";
import { useApp, useSetting } from "@/hooks/use-app";
import { usePlaceLabel } from "@/hooks/use-places";
import { formatDegrees } from "@/lib/format";

const PEAK_OPTIONS = [0, 5, 10, 15, 20, 30, 45, 60].map((value) => ({
  label: value === 0 ? "Every pass" : `${formatDegrees(value)} or higher`,
  value,
}));

export function PassSettings(): ReactNode {
  const { settings } = useApp();
  return (
    <SettingsSection title="Passes">
      <View className="p-4">
        <PickerField
          label="Least peak elevation"
          hint="Lower passes are left out. A fist at arm's length is about 10°."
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
    </SettingsSection>
  );
}

export function PassSettingsScreen(): ReactNode {
  const placeLabel = usePlaceLabel();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Pass settings" }} />
      <PassSettings />
      <RowGroup>
        <SettingsRow
          icon={IconMapPin}
          label="Location"
          value={placeLabel ?? "Not set"}
          onPress={() => router.push("/location")}
        />
        <RemindersRow />
      </RowGroup>
    </ScrollScreen>
  );
}
