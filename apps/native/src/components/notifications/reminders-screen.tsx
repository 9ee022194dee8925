import IconAlarm from "@tabler/icons-react-native/IconAlarm";
import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import IconSunMoon from "@tabler/icons-react-native/IconSunMoon";
import { compact } from "es-toolkit";
import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { type Glyph, Icon } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { PickerField } from "@/components/ui/picker-field";
import { ScrollScreen } from "@/components/ui/screen";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { QUARTER_HOUR_MS, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { usePushPermission } from "@/hooks/use-notifications";
import { useLimitingMagnitude } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import { formatCount, UNKNOWN } from "@/lib/format";
import { forecastReminder } from "@/lib/notifications/reminder-forecast";
import { formatReminderId, type Reminder } from "@/lib/notifications/reminder-kinds";
import { MINUTE_MS } from "@skyglint/astro/time";

import { ExactAlarmBanner, NotificationsOffBanner } from "./reminder-controls";

const LEAD_OPTIONS = [1, 2, 5, 10, 15, 30, 60].map((minutes) => ({
  label: `${formatCount(minutes, "minute")} before a pass`,
  value: minutes * MINUTE_MS,
}));

const KINDS: Record<Reminder["kind"], { label: string; icon: Glyph }> = {
  pass: { label: "Pass", icon: IconSatellite },
  radio: { label: "Radio pass", icon: IconAntenna },
  launch: { label: "Launch", icon: IconRocket },
  transit: { label: "Transit", icon: IconSunMoon },
};

function ReminderRow({ reminder, leadMs }: { reminder: Reminder; leadMs: number }): ReactNode {
  const { reminders } = useApp();
  const { label, icon } = KINDS[reminder.kind];
  const inputs = {
    catalog: useCatalog(),
    observer: usePlace()?.observer,
    times: useTimeFormat(),
    maxMagnitude: useLimitingMagnitude(),
    leadMs,
    nowMs: useStartOf(QUARTER_HOUR_MS),
  };
  const { result } = useSlicedWork(forecastReminder, [reminder, inputs]);
  const { name, when } = result ?? { name: reminder.name, when: UNKNOWN };
  return (
    <ListRow
      title={name}
      subtitle={when}
      facts={compact([label, result?.problem]).join(" · ")}
      leading={<Icon icon={icon} colour="muted" />}
      onPress={() => result && router.push(result.url)}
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
    if (permission.state) void app.scheduler.refresh();
  }, [permission.state, app]);

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Reminders" }} />
      {reminders.length === 0 ? (
        <EmptyState
          icon={IconAlarm}
          title="No reminders"
          message="Open a pass or a launch and choose “Remind me”."
          action={{ label: "See what is up tonight", onPress: () => router.push("/tonight") }}
        />
      ) : (
        <>
          <NotificationsOffBanner permission={permission} />
          <RowGroup>
            {reminders.map((reminder) => (
              <ReminderRow key={formatReminderId(reminder)} reminder={reminder} leadMs={leadMs} />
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
