import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { PickerField } from "@/components/ui/picker-field";
import { SettingsSection } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import type { WatchedPermission } from "@/hooks/use-permission";
import { ALERT_LEAD_MS, MAX_ALERTS_PER_NIGHT } from "@/lib/notifications/alert-rules";
import { wantsAlerts } from "@/lib/notifications/sighting-alerts";
import { MINUTE_MS } from "@skyglint/astro/time";

import { ObjectChoice } from "./object-alerts";
import { SightingAlertsSwitch } from "./sighting-alerts";

const BEDTIME_HOURS = [20, 21, 22, 23, 0, 1, 2];
const WAKING_HOURS = range(4, 11);

function QuietHours(): ReactNode {
  const { sightingAlerts, timeFormat } = useApp();
  const fromHour = useStore(sightingAlerts, (state) => state.quietFromHour);
  const untilHour = useStore(sightingAlerts, (state) => state.quietUntilHour);
  const times = useStore(timeFormat, ({ local }) => local);
  const toOption = (hour: number) => ({ label: times.hourOfDay(hour), value: hour });
  return (
    <View className="flex-row gap-3 p-4">
      <View className="flex-1">
        <PickerField<number | null>
          label="Quiet from"
          options={[...BEDTIME_HOURS.map(toOption), { label: "Never", value: null }]}
          value={fromHour}
          onChange={(quietFromHour) => sightingAlerts.setQuietHours({ quietFromHour })}
        />
      </View>
      {fromHour !== null && (
        <View className="flex-1">
          <PickerField
            label="Quiet until"
            options={WAKING_HOURS.map(toOption)}
            value={untilHour}
            onChange={(quietUntilHour) => sightingAlerts.setQuietHours({ quietUntilHour })}
          />
        </View>
      )}
    </View>
  );
}

export function SightingSettings({ permission }: { permission: WatchedPermission }): ReactNode {
  const { sightingAlerts } = useApp();
  const addedIds = useStore(sightingAlerts, (state) => state.addedIds);
  const mutedIds = useStore(sightingAlerts, (state) => state.mutedIds);
  const hasAlerts = useStore(sightingAlerts, wantsAlerts);
  return (
    <SettingsSection
      title="Your sky"
      footnote={`${ALERT_LEAD_MS / MINUTE_MS} minutes before a good sighting, at most ${MAX_ALERTS_PER_NIGHT} a night. Add any other object from its details.`}
    >
      <SightingAlertsSwitch permission={permission} />
      {[...mutedIds, ...addedIds].map((noradId) => (
        <ObjectChoice
          key={noradId}
          noradId={noradId}
          enabled={addedIds.includes(noradId)}
          onRemove={() => sightingAlerts.setObject(noradId, mutedIds.includes(noradId))}
        />
      ))}
      {hasAlerts && <QuietHours />}
    </SettingsSection>
  );
}
