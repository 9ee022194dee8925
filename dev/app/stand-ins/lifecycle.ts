import type { Lifecycle } from "@/services/lifecycle";

import { createSignal } from "./signal";

export interface StandInLifecycle extends Lifecycle {
  setActive(active: boolean): void;
}

export function createStandInLifecycle(): StandInLifecycle {
  const changes = createSignal<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    onChange: changes.listen,
    setActive(active) {
      isActive = active;
      changes.emit(active);
    },
  };
}
