import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CatalogList } from "@/components/catalog/catalog-list";
import { FilterBar } from "@/components/catalog/filter-bar";
import { CatalogMissing } from "@/components/catalog/sync-status";
import { EmptyState } from "@/components/ui/empty-state";
import { SkeletonRows } from "@/components/ui/loading";
import { useCatalog, useFilters } from "@/hooks/use-catalog";
import { useEmptyReason, useRunningDots, useShownRows } from "@/hooks/use-globe";
import { formatFilters } from "@/lib/catalog/filters";
import { formatCount } from "@/lib/format";

/** The objects that the Globe shows, as a list. */
export function ObjectsScreen(): ReactNode {
  const hasCatalog = useCatalog() !== null;
  const shown = useShownRows();
  const filters = useFilters();
  const emptyReason = useEmptyReason();
  useRunningDots();

  if (!hasCatalog) return <CatalogMissing />;
  return (
    <>
      <Stack.Screen
        options={{ title: shown ? formatCount(shown.rows.length, "object") : "Objects" }}
      />
      <View className="py-1">
        <FilterBar />
      </View>
      {shown ? (
        <CatalogList
          {...shown}
          resetKey={formatFilters(filters)}
          empty={<EmptyState icon={IconFilterOff} {...emptyReason} />}
        />
      ) : (
        <SkeletonRows />
      )}
    </>
  );
}
