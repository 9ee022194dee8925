import { delay } from "es-toolkit";
import { useState } from "react";

/** With no signal a request fails within a frame, which would look as if the tap did nothing. */
const MIN_BUSY_MS = 700;

/** What an empty state, a banner or a heading offers. */
export interface Action {
  label: string;
  onPress(): void;
  /** Shows a spinner, and takes no presses. */
  busy?: boolean;
}

export function useRetryAction(retry: () => unknown): Action {
  const [busy, setBusy] = useState(false);

  async function onPress(): Promise<void> {
    setBusy(true);
    await Promise.all([retry(), delay(MIN_BUSY_MS)]);
    setBusy(false);
  }

  return { label: "Retry", busy, onPress };
}
