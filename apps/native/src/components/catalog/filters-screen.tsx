import IconBolt from "@tabler/icons-react-native/IconBolt";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { RowGroup } from "@/components/ui/list-row";
import { FormScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { useRunningDots, useShownCount } from "@/hooks/use-globe";
import { useBottomInset } from "@/hooks/use-insets";
import { countFilters } from "@/lib/catalog/filters";
import { formatCount } from "@/lib/format";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { TypeChips } from "./filter-chips";
import { AddedWithinPicker, AltitudePickers, OwnerPicker } from "./filter-pickers";
import { PresetForm } from "./preset-form";
import { PresetList } from "./preset-list";

function Switches(): ReactNode {
  const app = useApp();
  const filters = useFilters();
  return (
    <RowGroup>
      <SwitchRow
        icon={IconBolt}
        label="Active only"
        description="Satellites that still work"
        value={filters.activeOnly}
        onChange={(activeOnly) => app.filters.change({ activeOnly })}
      />
      <SwitchRow
        icon={IconStar}
        label="Favourites only"
        value={filters.favouritesOnly}
        onChange={(favouritesOnly) => app.filters.change({ favouritesOnly })}
      />
    </RowGroup>
  );
}

/** Filters apply as they are changed, so the count here is live. */
function Footer(): ReactNode {
  const { filters } = useApp();
  const marginBottom = useBottomInset();
  const isFiltered = countFilters(useFilters()) > 0;
  const count = formatCount(useShownCount(), "object");
  useRunningDots();

  return (
    <View className="border-line flex-row gap-3 border-t px-4 py-3" style={{ marginBottom }}>
      <Button
        label="Reset"
        variant="secondary"
        disabled={!isFiltered}
        onPress={() => filters.change(NO_FILTERS)}
      />
      <Button label={`Show ${count}`} onPress={() => router.back()} className="flex-1 px-2" />
    </View>
  );
}

export function FiltersScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Filters" }} />
      <FormScreen>
        <PresetList />
        <Field label="Type of object">
          <View className="flex-row flex-wrap gap-x-2">
            <TypeChips />
          </View>
        </Field>
        <Switches />
        <AltitudePickers />
        <OwnerPicker />
        <AddedWithinPicker />
        <Section title="Keep as a preset">
          <PresetForm />
        </Section>
      </FormScreen>
      <Footer />
    </>
  );
}
