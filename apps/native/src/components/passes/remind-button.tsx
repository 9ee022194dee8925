import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { usePushPermission } from "@/hooks/use-notifications";
import { useReminder } from "@/hooks/use-passes";
import type { Forecast } from "@/lib/passes/forecast";
import { MAX_REMINDERS } from "@/lib/passes/reminders";
import { toast } from "@/lib/toast";

import { LateAlarmBanner } from "./late-alarm-banner";
import { SilencedBanner } from "./silenced-banner";

export function RemindButton({ forecast }: { forecast: Forecast }): ReactNode {
  const { reminders } = useApp();
  const times = useTimeFormat();
  const permission = usePushPermission();
  const reminder = useReminder(forecast);
  const mayBeLate = useStore(reminders, (state) => !state.hasOpenedAlarmSettings);
  const [wasRefused, setWasRefused] = useState(false);

  async function remind(): Promise<void> {
    const isAllowed = (await permission.request()) === "granted";
    setWasRefused(!isAllowed);
    if (!isAllowed) return;

    const outcome = await reminders.add(forecast);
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
      {(reminder || wasRefused) && <SilencedBanner permission={permission} />}
      {reminder && mayBeLate && <LateAlarmBanner />}
    </>
  );
}
