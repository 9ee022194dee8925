import IconAlarm from "@tabler/icons-react-native/IconAlarm";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { PickerField } from "@/components/ui/picker-field";
import { ScrollScreen } from "@/components/ui/screen";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { usePushPermission } from "@/hooks/use-notifications";
import { useObjectPass } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { formatCount } from "@/lib/format";
import { formatPassId, routeOfPass } from "@/lib/passes/identity";
import type { Reminder } from "@/lib/passes/reminders";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { MINUTE_MS } from "@skyglint/astro/time";

import { PassThumbnail } from "./polar-plot";
import { ExactAlarmBanner, NotificationsOffBanner } from "./reminder-controls";

const LEAD_OPTIONS = [1, 2, 5, 10, 15, 30, 60].map((minutes) => ({
  label: `${formatCount(minutes, "minute")} before the rise`,
  value: minutes * MINUTE_MS,
}));

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { reminders } = useApp();
  const pass = useObjectPass(reminder);
  const name = pass?.displayName ?? reminder.name;
  const place = usePlace();
  const catalog = useCatalog();
  const timeMs = pass ? spanOfPass(pass).fromMs : reminder.peakMs;
  const when = useTimeFormat().dayAndTime(timeMs, useNow(MINUTE_MS));
  return (
    <ListRow
      title={name}
      facts={place && catalog && !pass ? `${when} · Paused: it does not rise here then` : when}
      leading={pass && <PassThumbnail pass={pass} />}
      onPress={() => router.push(routeOfPass(reminder))}
      actions={
        <IconButton
          icon={IconBellOff}
          label={`Cancel the reminder for ${name}, ${when}`}
          colour="muted"
          onPress={() => reminders.remove(reminder)}
        />
      }
    />
  );
}

export function RemindersScreen(): ReactNode {
  const app = useApp();
  const reminders = useStore(app.reminders, (state) => state.reminders);
  const leadMs = useStore(app.reminders, (state) => state.leadMs);
  const permission = usePushPermission();

  // Clears away what is over, and schedules the rest if notifications have just been allowed.
  useEffect(() => {
    if (permission.state) void app.reminders.refresh();
  }, [permission.state, app]);

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Pass reminders" }} />
      {reminders.length === 0 ? (
        <EmptyState
          icon={IconAlarm}
          title="No reminders"
          message="Open a pass and choose “Remind me”."
          action={{ label: "See tonight's passes", onPress: () => router.push("/tonight") }}
        />
      ) : (
        <>
          <NotificationsOffBanner permission={permission} />
          <RowGroup>
            {reminders.map((reminder) => (
              <ReminderRow key={formatPassId(reminder)} reminder={reminder} />
            ))}
          </RowGroup>
        </>
      )}
      <PickerField
        label="When to remind"
        options={LEAD_OPTIONS}
        value={leadMs}
        onChange={(chosenMs) => app.reminders.setLead(chosenMs)}
      />
      <ExactAlarmBanner />
    </ScrollScreen>
  );
}
