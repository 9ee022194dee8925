import { difference, Mutex } from "es-toolkit";

import type { LocalNotification } from "@/services/notifications";
import type { Services } from "@/services/services";

/** iOS keeps this many waiting notifications, and silently drops the rest. */
export const MAX_SCHEDULED = 64;

/** An id alone leaves whatever the phone holds under it as it is. */
export type Planned = LocalNotification | Pick<LocalNotification, "id">;

/** Gives all that a source wants scheduled, within the slots that earlier sources have left. */
type Source = (freeSlots: number) => Planned[] | Promise<Planned[]>;

export interface Scheduler {
  /** Makes the phone's notifications match the sources' plans. Gives the ids that it refused. */
  refresh(): Promise<string[]>;
}

/** The one owner of the phone's local notifications: it cancels any that no source plans. */
export function createScheduler(services: Services, sources: Source[]): Scheduler {
  const { clock, crashReporter, notifications } = services;
  const mutex = new Mutex();

  async function gatherPlans(): Promise<Planned[]> {
    const plan: Planned[] = [];
    for (const source of sources) plan.push(...(await source(MAX_SCHEDULED - plan.length)));
    return plan;
  }

  async function cancelUnplanned(plan: Planned[]): Promise<void> {
    const plannedIds = plan.map(({ id }) => id);
    const scheduledIds = await notifications.listScheduledIds();
    for (const id of difference(scheduledIds, plannedIds)) await notifications.cancel(id);
  }

  /** Unchanged ones too, since Android drops alarms that it goes on listing. */
  async function scheduleAll(plan: Planned[]): Promise<string[]> {
    const refusedIds: string[] = [];
    for (const planned of plan) {
      if (!("atMs" in planned) || planned.atMs <= clock.nowMs()) continue;
      await notifications.schedule(planned).catch((error) => {
        crashReporter.report(error);
        refusedIds.push(planned.id);
      });
    }
    return refusedIds;
  }

  return {
    async refresh() {
      await mutex.acquire();
      try {
        const plan = await gatherPlans();
        // First, so that the phone never holds more than it keeps.
        await cancelUnplanned(plan);
        const isAllowed = (await notifications.permission.check()) === "granted";
        return isAllowed ? await scheduleAll(plan) : [];
      } catch (error) {
        crashReporter.report(error);
        return [];
      } finally {
        mutex.release();
      }
    },
  };
}
