import IconCloudDownload from "@tabler/icons-react-native/IconCloudDownload";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { SYNC_STEPS, type SyncStep } from "@/lib/catalog/store";
import { twMerge } from "@/lib/classes";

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
