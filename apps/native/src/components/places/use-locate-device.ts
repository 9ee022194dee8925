import { useMutation } from "@tanstack/react-query";

import { useApp } from "@/hooks/use-app";
import { usePermission } from "@/hooks/use-permission";
import type { FollowOutcome } from "@/lib/places/place";

interface DeviceLocating {
  locate(): void;
  busy: boolean;
  /** Why the last try failed. */
  problem: Exclude<FollowOutcome, "located"> | null;
}

export function useLocateDevice(onLocated: () => void): DeviceLocating {
  const { location, places } = useApp();
  const isGranted = usePermission(location.permission).state === "granted";
  const {
    mutate,
    isPending: busy,
    data: outcome,
  } = useMutation({ mutationFn: () => places.followDevice() });

  function locate(): void {
    mutate(undefined, { onSuccess: (result) => result === "located" && onLocated() });
  }

  // A refusal is out of date once the permission has been given in Settings.
  const isRefused = (outcome === "declined" || outcome === "blocked") && !isGranted;
  return { locate, busy, problem: isRefused || outcome === "no-fix" ? outcome : null };
}
