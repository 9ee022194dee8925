import IconAlarm from "@tabler/icons-react-native/IconAlarm";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SettingsRow } from "@/components/ui/settings";

/** The way to the list of reminders. */
export function RemindersRow(): ReactNode {
  return (
    <SettingsRow
      icon={IconAlarm}
      label="Pass reminders"
      onPress={() => router.push("/reminders")}
    />
  );
}
