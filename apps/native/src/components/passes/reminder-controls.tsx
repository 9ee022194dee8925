import IconAlarm from "@tabler/icons-react-native/IconAlarm";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";

import { PermissionBanner } from "@/components/notifications/prompts";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SettingsRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { usePushPermission } from "@/hooks/use-notifications";
import { useReminder } from "@/hooks/use-passes";
import type { WatchedPermission } from "@/hooks/use-permission";
import type { ObjectPass } from "@/lib/passes/passes";
import { MAX_REMINDERS } from "@/lib/passes/reminders";
import { toast } from "@/lib/toast";

export function NotificationsOffBanner({
  permission,
}: {
  permission: WatchedPermission;
}): ReactNode {
  return (
    <PermissionBanner
      permission={permission}
      message="Notifications are off for Skyglint, so it cannot remind you."
    />
  );
}

/** Android 14 refuses exact alarms by default, and an inexact one can come after the pass is over. */
export function ExactAlarmBanner(): ReactNode {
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

export function RemindersRow(): ReactNode {
  return (
    <SettingsRow
      icon={IconAlarm}
      label="Pass reminders"
      onPress={() => router.push("/reminders")}
    />
  );
}

export function RemindButton({ pass }: { pass: ObjectPass }): ReactNode {
  const { reminders } = useApp();
  const times = useTimeFormat();
  const permission = usePushPermission();
  const reminder = useReminder(pass);
  const mayBeLate = useStore(reminders, (state) => !state.hasOpenedAlarmSettings);
  const [wasRefused, setWasRefused] = useState(false);

  async function remind(): Promise<void> {
    const isAllowed = (await permission.request()) === "granted";
    setWasRefused(!isAllowed);
    if (!isAllowed) return;

    const outcome = await reminders.add(pass);
    if (outcome === "set") toast.success("Reminder set");
    else if (outcome === "too-many") toast.error(`At most ${MAX_REMINDERS} reminders`);
    else toast.error("Could not set the reminder");
  }

  return (
    <>
      {reminder ? (
        <Button
          label={
            reminder.dueMs ? `Cancel ${times.time(reminder.dueMs)} reminder` : "Cancel reminder"
          }
          icon={IconBellOff}
          variant="secondary"
          onPress={() => reminders.remove(reminder)}
        />
      ) : (
        <Button label="Remind me" icon={IconBell} onPress={remind} />
      )}
      {(reminder || wasRefused) && <NotificationsOffBanner permission={permission} />}
      {reminder && mayBeLate && <ExactAlarmBanner />}
    </>
  );
}
