import IconCalendarPlus from "@tabler/icons-react-native/IconCalendarPlus";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/list-row";
import { SettingsRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { createCalendarFile } from "@/lib/passes/calendar";
import type { Forecast } from "@/lib/passes/forecast";
import { toast } from "@/lib/toast";

import { RemindersRow } from "./reminders-row";

export function PassLinks({ forecast }: { forecast: Forecast }): ReactNode {
  const { clock, system } = useApp();
  const times = useTimeFormat();

  function share(): void {
    const file = createCalendarFile(forecast, times, clock.nowMs());
    system.shareFile(file).catch(() => toast.error("Could not share this pass"));
  }

  return (
    <RowGroup>
      {forecast.riseMs !== null && forecast.setMs !== null && (
        <SettingsRow icon={IconCalendarPlus} label="Share to a calendar" onPress={share} />
      )}
      <SettingsRow
        icon={IconSatellite}
        label={`About ${forecast.name}`}
        onPress={() => router.push(`/object/${forecast.noradId}`)}
      />
      <RemindersRow />
    </RowGroup>
  );
}
