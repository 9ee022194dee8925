import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAppActive } from "./use-app-active";
import { useOnServerBack } from "./use-reachable";

/** Fetches what is stale or has failed when the user, or the server, comes back. */
export function useQueryRefresh(): void {
  const client = useQueryClient();
  const active = useAppActive();

  useEffect(() => focusManager.setFocused(active), [active]);
  useOnServerBack(() => {
    void client.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
  });
}
