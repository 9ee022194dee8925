import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";

const Settings = z.object({
  onboarded: z.boolean().default(false),
  nightMode: z.boolean().default(false),
  utcTimes: z.boolean().default(false),
  /** Lists of passes leave out those that stay lower than this. */
  leastPeakElevationDeg: z.number().min(0).max(90).default(10),
});
export type Settings = z.infer<typeof Settings>;

export function createSettingsStore(services: Services): StoreApi<Settings> {
  return createStoredState(services, {
    key: "settings",
    schema: Settings,
    initial: Settings.parse({}),
  });
}
