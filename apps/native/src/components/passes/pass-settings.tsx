import IconClock from "@tabler/icons-react-native/IconClock";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PickerField } from "@/components/ui/picker-field";
import { SettingsSection, SwitchRow } from "@/components/ui/settings";
import { useApp, useSetting } from "@/hooks/use-app";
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
