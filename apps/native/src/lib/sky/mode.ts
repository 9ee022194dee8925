import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SelectionStore } from "@/lib/catalog/store";
import type { ViewTimeStore } from "@/lib/view-time";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";

import type { IdentifyQuery } from "./identify";
import type { Marker } from "./markers";

/** What the user is doing in Sky, which decides what lies at the foot of the screen. */
export type SkyMode =
  | { name: "look" | "sheet" | "options" }
  | { name: "identify"; query: IdentifyQuery }
  | { name: "facts"; markerId: string; returnsToSpot: boolean }
  | { name: "align"; references: NaturalLight[]; chosen: NaturalLight | undefined }
  | { name: "spot"; noradId: number | null };

export interface SkyModeStore extends StoreApi<{ mode: SkyMode }> {
  enter(mode: SkyMode): void;
  leave(): void;
  /**
   * Handles a tap on a marker. A satellite becomes the target in SatSpot, and otherwise opens its
   * sheet. An aircraft or a natural light shows its facts. Ignored while aiming.
   */
  pick(id: Marker["id"]): void;
}

const SkyOptions = z.object({
  /** Off means the star chart. */
  camera: z.boolean().default(true),
  aircraft: z.boolean().default(false),
  /** Off hides, after dusk, what the eye cannot see. */
  faintObjects: z.boolean().default(true),
});
export type SkyOptions = z.infer<typeof SkyOptions>;

function returnsToSpot(mode: SkyMode): boolean {
  return mode.name === "facts" && mode.returnsToSpot;
}

export function isAiming(mode: SkyMode): boolean {
  return mode.name === "align" || (mode.name === "spot" && mode.noradId !== null);
}

/** These are about the real sky, so the view is live for as long as they last. */
function needsRealTime({ name }: SkyMode): boolean {
  return name === "spot" || name === "align" || name === "identify";
}

export function createSkyModeStore(
  selection: SelectionStore,
  viewTime: ViewTimeStore,
): SkyModeStore {
  const store = createStore<{ mode: SkyMode }>(() => ({ mode: { name: "look" } }));

  function enter(mode: SkyMode): void {
    if (needsRealTime(mode)) viewTime.goLive();
    store.setState({ mode });
  }

  viewTime.subscribe(({ isLive }) => {
    if (!isLive && needsRealTime(store.getState().mode)) enter({ name: "look" });
  });

  return {
    ...store,
    enter,
    leave: () =>
      enter(
        returnsToSpot(store.getState().mode) ? { name: "spot", noradId: null } : { name: "look" },
      ),
    pick(id) {
      const { mode } = store.getState();
      if (isAiming(mode)) return;
      const isInSpot = mode.name === "spot" || returnsToSpot(mode);
      if (typeof id === "string") {
        enter({ name: "facts", markerId: id, returnsToSpot: isInSpot });
      } else if (isInSpot) {
        enter({ name: "spot", noradId: id });
      } else {
        selection.setState({ noradId: id });
        enter({ name: "sheet" });
      }
    },
  };
}

export function createSkyOptionsStore(services: Services): StoreApi<SkyOptions> {
  return createStoredState(services, {
    key: "sky-options",
    schema: SkyOptions,
    initial: SkyOptions.parse({}),
  });
}
