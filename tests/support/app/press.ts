import { pressButton } from "./globe";

/** Waits for each named button in turn, and presses it. */
export async function pressButtons(app, ...names) {
  for (const name of names) await pressButton(app, name);
}
