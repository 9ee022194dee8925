import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { usePresets } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { areSameFilters, formatFilters } from "@/lib/catalog/filters";
import type { FilterPreset } from "@skyglint/api/catalog/filters";

/** The saved presets, each of which a tap applies. It shows nothing if there are none. */
export function PresetList({ onApplied }: { onApplied?(): void }): ReactNode {
  const app = useApp();
  const filters = useFilters();
  const presets = usePresets();
  if (presets.length === 0) return null;

  function apply(preset: FilterPreset): void {
    app.filters.change(preset);
    onApplied?.();
  }

  async function confirmDeletion({ id, name }: FilterPreset): Promise<void> {
    const confirmed = await app.dialogs.confirm({
      title: `Delete ${name}?`,
      message: "The filters that are on now will stay on.",
      action: "Delete",
      destructive: true,
    });
    if (confirmed) app.presets.remove(id);
  }

  return (
    <RowGroup>
      {presets.map((preset) => (
        <ListRow
          key={preset.id}
          title={preset.name}
          facts={formatFilters(preset)}
          trailing={areSameFilters(preset, filters) && <Icon icon={IconCheck} colour="glint" />}
          onPress={() => apply(preset)}
          actions={
            <IconButton
              icon={IconTrash}
              label={`Delete ${preset.name}`}
              colour="muted"
              onPress={() => void confirmDeletion(preset)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
