import { useEffect, useEffectEvent, useState } from "react";

import type { Permission, PermissionState } from "@/services/permission";

import { useApp } from "./use-app";

/** Calls `run` on mounting, and each time that the app comes back to the front. */
function useOnForeground(run: () => void): void {
  const { lifecycle } = useApp();
  const runLatest = useEffectEvent(run);

  useEffect(() => {
    runLatest();
    return lifecycle.onChange((active) => {
      if (active) runLatest();
    });
  }, [lifecycle]);
}

export interface WatchedPermission {
  /** Null until the system has answered. */
  state: PermissionState | null;
  request(): Promise<PermissionState>;
}

/** Follows a permission, also when it is changed in Settings. */
export function usePermission(permission: Permission): WatchedPermission {
  const [state, setState] = useState<PermissionState | null>(null);
  useOnForeground(() => void permission.check().then(setState));

  const request = async () => {
    const answer = await permission.request();
    setState(answer);
    return answer;
  };

  return { state, request };
}
