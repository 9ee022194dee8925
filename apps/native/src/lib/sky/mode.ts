import { createStore } from "zustand/vanilla";

import { onAccountLeft } from "@/lib/account/session";
import type { CheckInOutcome, PendingCheckIn } from "@/lib/game/check-ins";
import { oncePerApp } from "@/lib/once-per-app";
import { selectObject } from "@/lib/selection";
import { awaitSlices } from "@/lib/slices";
import type { Services } from "@/services/services";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";

import { listReferences } from "./align";
import { askAbout, type Question } from "./identify";
import type { Marker } from "./markers";
import { pointingStore } from "./pointing";
import type { Sky } from "./sky";
import { catchUpSky } from "./survey";

/** The check-in that ended an aim. It is kept here so that no remount starts the aim again. */
export interface Submission {
  checkIn: PendingCheckIn;
  /** Null during the first try. */
  outcome: CheckInOutcome | null;
}

/** What the user is doing in Sky, which decides what lies at the foot of the screen. */
export type SkyMode =
  | { name: "look" | "sheet" | "options" }
  | { name: "identify"; question: Question }
  | { name: "facts"; markerId: string; isOverSpot: boolean }
  | { name: "align"; references: NaturalLight[]; chosen: NaturalLight | undefined }
  | { name: "spot"; noradId: number | null; submission?: Submission };

export const skyModeStore = oncePerApp((services) => {
  const store = createStore<{ mode: SkyMode }>(() => ({ mode: { name: "look" } }));
  onAccountLeft(services, () => store.setState(store.getInitialState()));
  return store;
});

export function enterMode(services: Services, mode: SkyMode): void {
  skyModeStore(services).setState({ mode });
}

function isOverSpot(mode: SkyMode): boolean {
  return mode.name === "facts" && mode.isOverSpot;
}

export function leaveMode(services: Services): void {
  const { mode } = skyModeStore(services).getState();
  enterMode(services, isOverSpot(mode) ? { name: "spot", noradId: null } : { name: "look" });
}

export function isAiming(mode: SkyMode): boolean {
  return mode.name === "align" || (mode.name === "spot" && mode.noradId !== null);
}

/**
 * A satellite becomes SatSpot's target, and anywhere else its sheet opens. Anything else shows its
 * facts. It never ends an aim.
 */
export function pickObject(services: Services, id: Marker["id"]): void {
  const { mode } = skyModeStore(services).getState();
  if (isAiming(mode)) return;
  const isInSpot = mode.name === "spot" || isOverSpot(mode);
  if (typeof id === "string") {
    enterMode(services, { name: "facts", markerId: id, isOverSpot: isInSpot });
  } else if (isInSpot) {
    enterMode(services, { name: "spot", noradId: id });
  } else {
    selectObject(services, id);
    enterMode(services, { name: "sheet" });
  }
}

export async function startIdentifying(services: Services, sky: Sky): Promise<void> {
  const { clock } = services;
  const { axes } = pointingStore(services).getState();
  if (!axes) return;
  // A sky that is still filling would lack the answer.
  await awaitSlices(catchUpSky(sky, clock.nowMs));
  enterMode(services, { name: "identify", question: askAbout(sky, axes.forward, clock.nowMs()) });
}

export function startAligning(services: Services, sky: Sky): void {
  const references = listReferences(sky, services.clock.nowMs());
  enterMode(services, { name: "align", references, chosen: references[0] });
}
