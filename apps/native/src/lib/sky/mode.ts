import { createStore } from "zustand/vanilla";

import type { Services } from "@/services/services";
import type { NaturalLight } from "@skyglint/astro/natural-lights";

import { oncePerApp } from "../once-per-app";
import { selectObject } from "../selection";
import { awaitSlices } from "../slices";
import { listReferences } from "./align";
import { askAbout, type Question } from "./identify";
import { pointingStore } from "./pointing";
import type { Sky } from "./sky";
import { catchUpSky } from "./survey";

/** What the user is doing in Sky, which decides what lies at the foot of the screen. */
export type SkyMode =
  | { name: "look" | "sheet" | "options" }
  | { name: "identify"; question: Question }
  | { name: "align"; references: NaturalLight[]; chosen: NaturalLight | undefined }
  | { name: "spot"; noradId: number | null };

export const skyModeStore = oncePerApp(() =>
  createStore<{ mode: SkyMode }>(() => ({ mode: { name: "look" } })),
);

export function enterMode(services: Services, mode: SkyMode): void {
  skyModeStore(services).setState({ mode });
}

export function leaveMode(services: Services): void {
  enterMode(services, { name: "look" });
}

export function isAiming(mode: SkyMode): boolean {
  return mode.name === "align" || (mode.name === "spot" && mode.noradId !== null);
}

/** In SatSpot the object becomes the target. Anywhere else its sheet opens. */
export function pickObject(services: Services, noradId: number): void {
  if (skyModeStore(services).getState().mode.name === "spot") {
    enterMode(services, { name: "spot", noradId });
  } else {
    selectObject(services, noradId);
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
