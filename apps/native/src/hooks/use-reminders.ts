import { useEffect } from "react";

import { catalogStore } from "@/lib/catalog/store";
import type { Forecast } from "@/lib/passes/forecast";
import {
  findReminder,
  refreshReminders,
  type Reminder,
  remindersStore,
} from "@/lib/passes/reminders";
import { placeStore, selectPlace } from "@/lib/places/place";
import { settingsStore } from "@/lib/settings";
import { localTimeStore } from "@/lib/time-format";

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
