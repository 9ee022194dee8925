import IconFilter from "@tabler/icons-react-native/IconFilter";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { PresetList } from "@/components/catalog/preset-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/screen";
import { usePresets } from "@/hooks/use-account";
import type { Action } from "@/hooks/use-action";
import { useOpenTab } from "@/hooks/use-navigation";

import { SyncNotices, useSyncOnOpen } from "./sync-status";

const MAKE_PRESET: Action = { label: "Make a preset", onPress: () => router.push("/filters") };

export function PresetsScreen(): ReactNode {
  const openTab = useOpenTab();
  const hasPresets = usePresets().length > 0;
  return (
    <ScrollScreen onRefresh={useSyncOnOpen()} className="gap-3">
      <Stack.Screen options={{ title: "Filter presets" }} />
      <SyncNotices />
      <PresetList onApplied={() => openTab("/")} />
      {hasPresets ? (
        <Button {...MAKE_PRESET} variant="secondary" />
      ) : (
        <EmptyState
          icon={IconFilter}
          title="No presets yet"
          message="Save a set of filters under a name, and bring it back with one tap."
          action={MAKE_PRESET}
        />
      )}
    </ScrollScreen>
  );
}
