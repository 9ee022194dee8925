import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RemindersRow } from "@/components/passes/reminders-row";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { useFavourites, usePresets } from "@/hooks/use-account";
import { formatNumber } from "@/lib/format";

function summarise(items: unknown[], whenEmpty: string): { value?: string; description?: string } {
  return items.length > 0 ? { value: formatNumber(items.length) } : { description: whenEmpty };
}

export function SavedSection(): ReactNode {
  const favourites = summarise(useFavourites(), "No favourites yet");
  const presets = summarise(usePresets(), "No presets yet");
  return (
    <SettingsSection title="Saved">
      <SettingsRow
        icon={IconStar}
        label="Favourites"
        {...favourites}
        onPress={() => router.push("/profile/favourites")}
      />
      <SettingsRow
        icon={IconFilter}
        label="Filter presets"
        {...presets}
        onPress={() => router.push("/profile/presets")}
      />
      <RemindersRow />
    </SettingsSection>
  );
}
