import { z } from "zod";

import type { Services } from "@/services/services";

import { oncePerApp } from "../once-per-app";
import { createStoredState } from "../stored-state";

const SkyOptions = z.object({
  /** Off means the star chart. */
  camera: z.boolean().default(true),
  aircraft: z.boolean().default(false),
});
type SkyOptions = z.infer<typeof SkyOptions>;

export const skyOptionsStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "sky-options",
    schema: SkyOptions,
    initial: SkyOptions.parse({}),
  }),
);

export function changeSkyOptions(services: Services, change: Partial<SkyOptions>): void {
  skyOptionsStore(services).setState(change);
}
