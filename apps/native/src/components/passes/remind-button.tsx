import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { useAppStore } from "@/hooks/use-app-store";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useReminder } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-services";
import { useTimeFormat } from "@/hooks/use-time-format";
import type { Forecast } from "@/lib/passes/forecast";
import { cancelReminder, MAX_REMINDERS, remindersStore, setReminder } from "@/lib/passes/reminders";
import { toast } from "@/lib/toast";

import { LateAlarmBanner } from "./late-alarm-banner";
import { SilencedBanner } from "./silenced-banner";

export function RemindButton({ forecast }: { forecast: Forecast }): ReactNode {
  const services = useServices();
  const times = useTimeFormat();
  const permission = usePushPermission();
  const reminder = useReminder(forecast);
  const mayBeLate = useAppStore(remindersStore, (state) => !state.hasOpenedAlarmSettings);
  const [wasRefused, setWasRefused] = useState(false);

  async function remind(): Promise<void> {
    const isAllowed = (await permission.request()) === "granted";
    setWasRefused(!isAllowed);
    if (!isAllowed) return;

    const outcome = await setReminder(services, forecast);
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
          onPress={() => cancelReminder(services, reminder)}
        />
      ) : (
        <Button label="Remind me" icon={IconBell} onPress={remind} />
      )}
      {(reminder || wasRefused) && <SilencedBanner permission={permission} />}
      {reminder && mayBeLate && <LateAlarmBanner />}
    </>
  );
}
