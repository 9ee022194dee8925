import { range, sortBy } from "es-toolkit";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { PickerField } from "@/components/ui/picker-field";
import { useApp } from "@/hooks/use-app";
import { useCatalog, useFilters } from "@/hooks/use-catalog";
import { formatCount, formatDistance } from "@/lib/format";
import { MAX_ADDED_WITHIN_DAYS } from "@skyglint/api/catalog/filters";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { OwnerChips } from "./filter-chips";

/** Close together through low orbit, then either side of the navigation and geostationary orbits. */
const ALTITUDES_KM = [
  200, 300, 400, 500, 600, 700, 800, 1000, 1200, 1500, 2000, 5000, 10_000, 18_000, 25_000, 35_000,
  36_500, 50_000,
];

interface Option {
  label: string;
  value: number | null;
}

const DAY_OPTIONS: Option[] = [
  { label: "Any time", value: null },
  ...range(1, MAX_ADDED_WITHIN_DAYS + 1).map((days) => ({
    label: formatCount(days, "day"),
    value: days,
  })),
];

function listAltitudesBetween(lowestKm: number | null, highestKm: number | null): Option[] {
  const allowedKm = ALTITUDES_KM.filter(
    (km) => km > (lowestKm ?? 0) && km < (highestKm ?? Infinity),
  );
  return [
    { label: "No limit", value: null },
    ...allowedKm.map((km) => ({ label: formatDistance(km), value: km })),
  ];
}

export function AddedWithinPicker(): ReactNode {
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
export function AltitudePickers(): ReactNode {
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

export function OwnerPicker(): ReactNode {
  const { filters } = useApp();
  const catalog = useCatalog();
  const { owners } = useFilters();
  const allOptions = useMemo(() => {
    const options = catalog?.owners.map((code) => ({ label: nameOwner(code), value: code })) ?? [];
    return sortBy(options, [({ label }) => label.toLowerCase()]);
  }, [catalog]);

  return (
    <View className="gap-1">
      <PickerField<string | null>
        label="Country or owner"
        options={[
          { label: owners.length > 0 ? "Add another" : "Anyone", value: null },
          ...allOptions.filter(({ value }) => !owners.includes(value)),
        ]}
        value={null}
        onChange={(owner) => owner && filters.change({ owners: [...owners, owner] })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <OwnerChips />
      </View>
    </View>
  );
}
