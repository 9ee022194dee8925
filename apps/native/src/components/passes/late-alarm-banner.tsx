import IconAlarm from "@tabler/icons-react-native/IconAlarm";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useApp } from "@/hooks/use-app";

/** Android 14 refuses exact alarms by default, and an inexact one can come after the pass is over. */
export function LateAlarmBanner(): ReactNode {
  const { reminders, system } = useApp();
  if (Platform.OS !== "android") return null;

  function openSettings(): void {
    reminders.setState({ hasOpenedAlarmSettings: true });
    void system.openSettings();
  }

  return (
    <Banner
      icon={IconAlarm}
      message="Android can deliver reminders late unless you allow “Alarms & reminders” for Skyglint."
      action={{ label: "Allow", onPress: openSettings }}
    />
  );
}
