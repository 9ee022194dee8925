import { sortBy } from "es-toolkit";

import type { Services } from "@/services/services";

import type { Forecast } from "../passes/forecast";
import { formatPassId } from "../passes/identity";
import { scheduleReminders } from "./schedule";
import { findReminder, MAX_REMINDERS, type Reminder, remindersStore } from "./store";

type ReminderOutcome = "set" | "too-many" | "failed";

export function refreshReminders(services: Services): Promise<void> {
  return scheduleReminders(services).catch(services.crashReporter.report);
}

export function cancelReminder(services: Services, cancelled: Reminder): Promise<void> {
  remindersStore(services).setState(({ reminders }) => ({
    reminders: reminders.filter((reminder) => formatPassId(reminder) !== formatPassId(cancelled)),
  }));
  return refreshReminders(services);
}

/** A pass that has a reminder gets no second one. */
export async function setReminder(
  services: Services,
  forecast: Forecast,
): Promise<ReminderOutcome> {
  const store = remindersStore(services);
  const { reminders } = store.getState();
  if (findReminder(reminders, forecast)) return "set";
  if (reminders.length >= MAX_REMINDERS) return "too-many";

  const { noradId, carrierId, peakMs, name } = forecast;
  const reminder = { noradId, carrierId, peakMs, name, dueMs: null };
  store.setState({ reminders: sortBy([...reminders, reminder], ["peakMs"]) });
  try {
    await scheduleReminders(services);
    return "set";
  } catch (error) {
    services.crashReporter.report(error);
    await cancelReminder(services, reminder);
    return "failed";
  }
}

export function changeReminderLead(services: Services, leadMs: number): Promise<void> {
  remindersStore(services).setState({ leadMs });
  return refreshReminders(services);
}
