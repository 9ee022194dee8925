import IconBolt from "@tabler/icons-react-native/IconBolt";
import IconStar from "@tabler/icons-react-native/IconStar";
import { range, sortBy } from "es-toolkit";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { RowGroup } from "@/components/ui/list-row";
import { PickerField } from "@/components/ui/picker-field";
import { FormScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useCatalog, useFilters } from "@/hooks/use-catalog";
import { useRunningDots, useShownCount } from "@/hooks/use-globe";
import { useBottomInset } from "@/hooks/use-insets";
import { countFilters } from "@/lib/catalog/filters";
import { formatCount, formatDistance } from "@/lib/format";
import { MAX_ADDED_WITHIN_DAYS, NO_FILTERS } from "@skyglint/api/catalog/filters";
import { GROUPS } from "@skyglint/api/catalog/groups";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { GroupChips, OwnerChips, TypeChips } from "./filter-bar";
import { PresetForm } from "./preset-form";
import { PresetList } from "./preset-list";

/** Close together through low orbit, then either side of the navigation and geostationary orbits. */
const ALTITUDES_KM = [
  200, 300, 400, 500, 600, 700, 800, 1000, 1200, 1500, 2000, 5000, 10_000, 18_000, 25_000, 35_000,
  36_500, 50_000,
];

const DAY_OPTIONS: Option[] = [
  { label: "Any time", value: null },
  ...range(1, MAX_ADDED_WITHIN_DAYS + 1).map((days) => ({
    label: formatCount(days, "day"),
    value: days,
  })),
];

interface Option {
  label: string;
  value: number | null;
}

function listAltitudesBetween(lowestKm: number | null, highestKm: number | null): Option[] {
  const allowedKm = ALTITUDES_KM.filter(
    (km) => km > (lowestKm ?? 0) && km < (highestKm ?? Infinity),
  );
  return [
    { label: "No limit", value: null },
    ...allowedKm.map((km) => ({ label: formatDistance(km), value: km })),
  ];
}

function AddedWithinPicker(): ReactNode {
  const { filters } = useApp();
  return (
    <PickerField
      label="Added to the catalog within"
      options={DAY_OPTIONS}
      value={useFilters().addedWithinDays}
      onChange={(addedWithinDays) => filters.change({ addedWithinDays })}
    />
  );
}

/** Each end offers only what keeps the band in order. */
function AltitudePickers(): ReactNode {
  const { filters } = useApp();
  const { altMinKm, altMaxKm } = useFilters();
  return (
    <View className="flex-row gap-3">
      <PickerField
        label="Lowest altitude"
        options={listAltitudesBetween(null, altMaxKm)}
        value={altMinKm}
        onChange={(km) => filters.change({ altMinKm: km })}
        className="flex-1"
      />
      <PickerField
        label="Highest altitude"
        options={listAltitudesBetween(altMinKm, null)}
        value={altMaxKm}
        onChange={(km) => filters.change({ altMaxKm: km })}
        className="flex-1"
      />
    </View>
  );
}

interface ListPickerProps {
  label: string;
  /** What the field says while nothing is chosen. */
  anyLabel: string;
  field: "groups" | "owners";
  options: { label: string; value: string }[];
  /** A chip for each choice. */
  children: ReactNode;
}

function ListPicker({ label, anyLabel, field, options, children }: ListPickerProps): ReactNode {
  const { filters } = useApp();
  const chosen = useFilters()[field];
  const remaining = options.filter(({ value }) => !chosen.includes(value));

  return (
    <View className="gap-1">
      <PickerField<string | null>
        label={label}
        options={[
          { label: chosen.length > 0 ? "Add another" : anyLabel, value: null },
          ...sortBy(remaining, [(option) => option.label.toLowerCase()]),
        ]}
        value={null}
        onChange={(value) => value && filters.change({ [field]: [...chosen, value] })}
      />
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

function GroupPicker(): ReactNode {
  const options = GROUPS.map(({ id, name }) => ({ label: name, value: id }));
  return (
    <ListPicker label="Group" anyLabel="Any" field="groups" options={options}>
      <GroupChips />
    </ListPicker>
  );
}

function OwnerPicker(): ReactNode {
  const owners = useCatalog()?.owners ?? [];
  const options = owners.map((code) => ({ label: nameOwner(code), value: code }));
  return (
    <ListPicker label="Country or owner" anyLabel="Anyone" field="owners" options={options}>
      <OwnerChips />
    </ListPicker>
  );
}

function Switches(): ReactNode {
  const { filters } = useApp();
  const { activeOnly, favouritesOnly } = useFilters();
  return (
    <RowGroup>
      <SwitchRow
        icon={IconBolt}
        label="Active only"
        description="Satellites that still work"
        value={activeOnly}
        onChange={(isOn) => filters.change({ activeOnly: isOn })}
      />
      <SwitchRow
        icon={IconStar}
        label="Favourites only"
        value={favouritesOnly}
        onChange={(isOn) => filters.change({ favouritesOnly: isOn })}
      />
    </RowGroup>
  );
}

/** Filters apply as they are changed, so the count here is live. */
function Footer(): ReactNode {
  const { filters } = useApp();
  const marginBottom = useBottomInset();
  const isFiltered = countFilters(useFilters()) > 0;
  const count = formatCount(useShownCount() ?? 0, "object");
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
        <GroupPicker />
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
