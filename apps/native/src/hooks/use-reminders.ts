import { useEffect } from "react";

import { catalogStore } from "@/lib/catalog/store";
import { localTimeStore } from "@/lib/local-time";
import type { Forecast } from "@/lib/passes/forecast";
import { placeStore, selectPlace } from "@/lib/place";
import { refreshReminders } from "@/lib/reminders/actions";
import { findReminder, type Reminder, remindersStore } from "@/lib/reminders/store";
import { settingsStore } from "@/lib/settings";

import { useAppStore } from "./use-app-store";
import { useOnForeground } from "./use-on-foreground";
import { useServices } from "./use-services";

export function useReminder(forecast: Forecast): Reminder | undefined {
  return useAppStore(remindersStore, ({ reminders }) => findReminder(reminders, forecast));
}

/** Keeps each reminder's time and words right as the elements, the place and the time zone change. */
export function useReminderUpkeep(): void {
  const services = useServices();
  useOnForeground(() => void refreshReminders(services));

  useEffect(() => {
    const refresh = (): void => void refreshReminders(services);
    const stops = [
      localTimeStore(services).subscribe(refresh),
      placeStore(services).subscribe((places, previous) => {
        if (selectPlace(places) !== selectPlace(previous)) refresh();
      }),
      catalogStore(services).subscribe(({ catalog }, previous) => {
        if (catalog !== previous.catalog) refresh();
      }),
      settingsStore(services).subscribe(({ utcTimes }, previous) => {
        if (utcTimes !== previous.utcTimes) refresh();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [services]);
}
