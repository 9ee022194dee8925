import IconCloudDownload from "@tabler/icons-react-native/IconCloudDownload";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useRetryAction } from "@/hooks/use-action";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useReachable } from "@/hooks/use-connection";
import { type CatalogState, SYNC_STEPS, type SyncStep } from "@/lib/catalog/store";
import { twMerge } from "@/lib/classes";
import { formatRelative } from "@/lib/format";
import { MINUTE_MS } from "@skyglint/astro/time";

const DAMAGED = "The copy on this phone was damaged, so it is being replaced.";
const FIRST_TIME = "It is under 2 MB, and after this Skyglint works offline.";

const STEP_LABELS: Record<SyncStep, string> = {
  objects: "Fetching the objects",
  elements: "Fetching their orbits",
  preparing: "Putting them in place",
};

function Progress({ step }: { step: SyncStep }): ReactNode {
  const current = SYNC_STEPS.indexOf(step);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={STEP_LABELS[step]}
      aria-valuetext={`Step ${current + 1} of ${SYNC_STEPS.length}`}
      className="items-center gap-3"
    >
      <View className="flex-row gap-1.5">
        {SYNC_STEPS.map((name, index) => (
          <View
            key={name}
            className={twMerge("h-1 w-14 rounded-full", index <= current ? "bg-glint" : "bg-line")}
          />
        ))}
      </View>
      <Text variant="caption">{STEP_LABELS[step]}</Text>
    </View>
  );
}

function describeSyncProblem({ failure, isSlow }: CatalogState): string | null {
  if (failure) return "Could not update.";
  return isSlow ? "Slow connection." : null;
}

/** What a screen shows in place of itself until there is a catalog. */
export function CatalogMissing(): ReactNode {
  const { catalog } = useApp();
  const { step, failure, wasCacheDamaged } = useStore(catalog);

  // A retry keeps the failure on screen until it gets somewhere, so that the screen does not flash.
  if (failure && (step === null || step === "objects")) {
    return (
      <EmptyState
        icon={IconCloudOff}
        title="Catalog not yet downloaded"
        message={wasCacheDamaged ? `${DAMAGED} ${failure}` : failure}
        action={{ label: "Retry", busy: step !== null, onPress: () => void catalog.sync() }}
      />
    );
  }
  return (
    <View className="grow justify-center">
      <EmptyState
        icon={IconCloudDownload}
        title="Downloading the catalog"
        message={wasCacheDamaged ? DAMAGED : FIRST_TIME}
        className="grow-0"
      />
      <Progress step={step ?? "objects"} />
    </View>
  );
}

/** Says how old the catalog is, but only while it cannot be brought up to date. */
export function SyncBanner({ className }: { className?: string }): ReactNode {
  const { catalog } = useApp();
  const nowMs = useNow(MINUTE_MS);
  const syncedAtMs = useStore(catalog, ({ marks }) => marks?.syncedAtMs);
  const syncProblem = useStore(catalog, describeSyncProblem);
  const isSlow = useStore(catalog, (state) => state.isSlow);
  const retry = useRetryAction(() => catalog.sync());
  const problem = useReachable() ? syncProblem : "Offline.";
  if (!problem || syncedAtMs === undefined) return null;

  return (
    <Banner
      icon={IconCloudOff}
      message={`${problem} Last synced ${formatRelative(Math.min(syncedAtMs, nowMs), nowMs)}.`}
      action={{ ...retry, busy: retry.busy || isSlow }}
      className={className}
    />
  );
}
