import IconBell from "@tabler/icons-react-native/IconBell";
import IconEye from "@tabler/icons-react-native/IconEye";
import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { RowGroup } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { QUARTER_HOUR_MS, useClockValue, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { usePushPermission } from "@/hooks/use-notifications";
import type { WatchedPermission } from "@/hooks/use-permission";
import { usePlace } from "@/hooks/use-places";
import { listWatchedIds, MAX_ADDED_OBJECTS } from "@/lib/notifications/sighting-alerts";
import { toast } from "@/lib/toast";

import { DeliveryWarnings } from "./reminder-controls";

export const SIGHTING_ALERTS_LABEL = {
  icon: IconBell,
  label: "Tell me when to look",
  description: "Space stations and satellite trains",
};

/** What comes of the alerts for one object, or for all. Undefined while that is being worked out. */
function useNextAlert(noradId?: number): string | undefined {
  const { alerts, searchKey } = useStore(useApp().sightingAlerts);
  const times = useTimeFormat();
  const hasPlace = usePlace() !== null;
  const todayMs = useStartOf(QUARTER_HOUR_MS);
  const own = alerts.filter((alert) => noradId === undefined || alert.noradId === noradId);
  const next = useClockValue((nowMs) => own.find(({ dueMs }) => dueMs !== null && dueMs > nowMs));

  if (!hasPlace) return "Waiting for your location";
  if (searchKey === null) return undefined;
  return next
    ? `Next: ${times.dayAndTime(next.startMs, todayMs)}`
    : "None due in the next two weeks";
}

interface SwitchProps {
  permission: WatchedPermission;
}

export function SightingAlertsSwitch({ permission }: SwitchProps): ReactNode {
  const { sightingAlerts } = useApp();
  const isOn = useStore(sightingAlerts, (state) => state.isOn);
  const next = useNextAlert();

  function change(value: boolean): void {
    void sightingAlerts.setOn(value);
    if (value) void permission.request();
  }

  return (
    <SwitchRow
      {...SIGHTING_ALERTS_LABEL}
      description={compact([SIGHTING_ALERTS_LABEL.description, isOn && next]).join("\n")}
      value={isOn}
      onChange={change}
    />
  );
}

export function useIsWatched(noradId: number): boolean {
  return useStore(useApp().sightingAlerts, (state) => listWatchedIds(state).includes(noradId));
}

export function WatchSwitch({ noradId, permission }: SwitchProps & { noradId: number }): ReactNode {
  const { sightingAlerts } = useApp();
  const isWatched = useIsWatched(noradId);
  const isFull = useStore(sightingAlerts, ({ addedIds }) => addedIds.length >= MAX_ADDED_OBJECTS);
  const next = useNextAlert(noradId);

  function change(value: boolean): void {
    if (value && isFull) return toast.error(`Alerts for at most ${MAX_ADDED_OBJECTS} objects`);
    void sightingAlerts.setObject(noradId, value);
    if (value) void permission.request();
  }

  return (
    <SwitchRow
      icon={IconEye}
      label="When I can see it"
      description={isWatched && next ? next : "Before each good sighting"}
      value={isWatched}
      onChange={change}
    />
  );
}

/** Offers the switch to those who have it off, and tells the rest what would keep an alert from them. */
export function SightingAlertsOffer(): ReactNode {
  const isOn = useStore(useApp().sightingAlerts, (state) => state.isOn);
  // Fixed while the screen is open, so that the switch does not leave when it is tapped.
  const [isOffered] = useState(!isOn);
  const permission = usePushPermission();
  return (
    <>
      {isOffered && (
        <RowGroup>
          <SightingAlertsSwitch permission={permission} />
        </RowGroup>
      )}
      {isOn && <DeliveryWarnings permission={permission} />}
    </>
  );
}
