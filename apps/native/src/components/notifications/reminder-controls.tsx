import IconAlarm from "@tabler/icons-react-native/IconAlarm";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellFilled from "@tabler/icons-react-native/IconBellFilled";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { Button, IconButton } from "@/components/ui/button";
import { SettingsRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { usePushPermission, useReminder } from "@/hooks/use-notifications";
import type { WatchedPermission } from "@/hooks/use-permission";
import { formatNumber } from "@/lib/format";
import { createReminder, type ReminderSubject } from "@/lib/notifications/reminder-kinds";
import { MAX_REMINDERS, type RemindersStore } from "@/lib/notifications/reminders";
import { toast } from "@/lib/toast";

import { PermissionBanner } from "./prompts";

const NOTIFICATIONS_OFF = "Notifications are off for Skyglint, so it cannot remind you.";

export function NotificationsOffBanner({
  permission,
}: {
  permission: WatchedPermission;
}): ReactNode {
  return <PermissionBanner permission={permission} message={NOTIFICATIONS_OFF} />;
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
      message="Android can deliver alerts and reminders late unless you allow “Alarms & reminders” for Skyglint."
      action={{ label: "Allow", onPress: openSettings }}
    />
  );
}

/** Whatever would keep a notification from arriving on time. */
export function DeliveryWarnings({ permission }: { permission: WatchedPermission }): ReactNode {
  const mayBeLate = useStore(useApp().reminders, (state) => !state.hasOpenedAlarmSettings);
  if (permission.state !== "granted") return <NotificationsOffBanner permission={permission} />;
  return mayBeLate && <ExactAlarmBanner />;
}

export function RemindersRow(): ReactNode {
  const count = useStore(useApp().reminders, ({ reminders }) => reminders.length);
  return (
    <SettingsRow
      icon={IconAlarm}
      label="Reminders"
      value={count > 0 ? formatNumber(count) : undefined}
      onPress={() => router.push("/reminders")}
    />
  );
}

/** Gives false if the user does not allow notifications. Any other outcome is shown as a toast. */
async function remind(
  reminders: RemindersStore,
  permission: WatchedPermission,
  subject: ReminderSubject,
): Promise<boolean> {
  if ((await permission.request()) !== "granted") return false;
  const outcome = await reminders.add(subject);
  if (outcome === "set") toast.success("Reminder set");
  else if (outcome === "too-many") toast.error(`At most ${MAX_REMINDERS} reminders`);
  else toast.error("Could not set the reminder");
  return true;
}

interface RemindButtonProps {
  subject: ReminderSubject;
  variant?: "primary" | "secondary";
}

export function RemindButton({ subject, variant }: RemindButtonProps): ReactNode {
  const { reminders } = useApp();
  const times = useTimeFormat();
  const permission = usePushPermission();
  const reminder = useReminder(subject);
  const [wasRefused, setWasRefused] = useState(false);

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
        <Button
          label="Remind me"
          icon={IconBell}
          variant={variant}
          onPress={async () => setWasRefused(!(await remind(reminders, permission, subject)))}
        />
      )}
      {(reminder || wasRefused) && <DeliveryWarnings permission={permission} />}
    </>
  );
}

/** Sets or cancels a reminder from a row of a list. */
export function ReminderBell({ subject }: { subject: ReminderSubject }): ReactNode {
  const { dialogs, reminders, system } = useApp();
  const permission = usePushPermission();
  const reminder = useReminder(subject);
  const { name } = createReminder(subject);

  async function remindOrExplain(): Promise<void> {
    if (await remind(reminders, permission, subject)) return;
    const question = { title: "Allow notifications", message: NOTIFICATIONS_OFF };
    if (await dialogs.confirm({ ...question, action: "Settings" })) await system.openSettings();
  }

  return (
    <IconButton
      icon={reminder ? IconBellFilled : IconBell}
      label={reminder ? `Cancel the reminder for ${name}` : `Remind me of ${name}`}
      colour="muted"
      selected={reminder !== undefined}
      onPress={() => (reminder ? reminders.remove(reminder) : remindOrExplain())}
    />
  );
}
