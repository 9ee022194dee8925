import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";

const SkyDarkness = z.enum(["town", "suburb", "dark"]);
export type SkyDarkness = z.infer<typeof SkyDarkness>;

const Settings = z.object({
  onboarded: z.boolean().default(false),
  nightMode: z.boolean().default(false),
  utcTimes: z.boolean().default(false),
  /** Lists of passes leave out those that stay lower than this. */
  leastPeakElevationDeg: z.number().min(0).max(90).default(10),
  /** Lists of sightings leave out those that are too faint for such a sky. */
  skyDarkness: SkyDarkness.default("suburb"),
});
export type Settings = z.infer<typeof Settings>;

export function createSettingsStore(services: Services): StoreApi<Settings> {
  // Release 0.1.0 had a "Bright only" switch in Tonight, which listed what a town's sky shows.
  const wasBrightOnly = services.storage.getString("tonight-view")?.includes('"brightOnly":true');
  const schema = wasBrightOnly
    ? Settings.extend({ skyDarkness: SkyDarkness.default("town") })
    : Settings;
  return createStoredState(services, { key: "settings", schema, initial: schema.parse({}) });
}
