import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMapPinQuestion from "@tabler/icons-react-native/IconMapPinQuestion";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { usePermission } from "@/hooks/use-permission";
import { useStalePlaceAge } from "@/hooks/use-places";
import type { FollowOutcome } from "@/lib/places/place";

const MESSAGES = {
  declined: "Location was not allowed. Try again, or choose a place yourself.",
  blocked: "Location is turned off for Skyglint. Allow it in Settings, or choose a place yourself.",
  "no-fix":
    "Your phone could not find where it is. Check that its location is switched on, or try outdoors.",
  approximate:
    "Your phone gives only a rough location, so satellites can appear a few degrees off. Turn on precise location in Settings.",
};

interface LocateDevice {
  locate(): void;
  busy: boolean;
  /** Why the last try failed. */
  problem: Exclude<FollowOutcome, "located"> | null;
}

export function useLocateDevice(onLocated: () => void): LocateDevice {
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

export function LocationProblem({ problem }: { problem: keyof typeof MESSAGES }): ReactNode {
  const { system } = useApp();
  const needsSettings = problem === "blocked" || problem === "approximate";
  useAnnouncement(MESSAGES[problem]);
  return (
    <Banner
      icon={IconAlertTriangle}
      tone="warning"
      message={MESSAGES[problem]}
      action={needsSettings ? { label: "Settings", onPress: system.openSettings } : undefined}
    />
  );
}

/** Shows nothing unless the place is a stale fix. */
export function StalePlaceBanner({ className }: { className?: string }): ReactNode {
  const age = useStalePlaceAge();
  if (!age) return null;
  return (
    <Banner
      icon={IconMapPinQuestion}
      tone="warning"
      message={`Shown for where you were ${age}.`}
      action={{ label: "Update", onPress: () => router.push("/location") }}
      className={className}
    />
  );
}

export function PlaceNeeded(): ReactNode {
  return (
    <EmptyState
      icon={IconMapPin}
      title="Where are you watching from?"
      message="What comes over, and when, is different in every place."
      action={{ label: "Set location", onPress: () => router.push("/location") }}
    />
  );
}
