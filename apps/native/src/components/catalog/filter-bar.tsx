import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconArrowsCross from "@tabler/icons-react-native/IconArrowsCross";
import IconBolt from "@tabler/icons-react-native/IconBolt";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconStar from "@tabler/icons-react-native/IconStar";
import { sortBy, without, xor } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { Chip, type ChipProps } from "@/components/ui/chip";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { TYPE_LABELS } from "@/lib/catalog/describe-object";
import { countFilters, formatAddedWithin, formatAltitudeBand } from "@/lib/catalog/filters";
import type { Filters } from "@skyglint/api/catalog/filters";
import { nameGroup } from "@skyglint/api/catalog/groups";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { TypeDot } from "./object-status";

function useTypeChips(): ChipProps[] {
  const { filters } = useApp();
  const { types } = useFilters();
  return OBJECT_TYPES.map((type) => ({
    label: TYPE_LABELS[type],
    leading: <TypeDot type={type} />,
    selected: types.includes(type),
    onPress: () => filters.change({ types: xor(types, [type]) }),
  }));
}

/** Those in use come first. */
function QuickFilters(): ReactNode {
  const app = useApp();
  const filters = useFilters();
  const { activeOnly, favouritesOnly } = filters;
  const count = countFilters(filters);
  const addedWithin = formatAddedWithin(filters);
  const band = formatAltitudeBand(filters);
  const changeTo = (change: Partial<Filters>) => () => app.filters.change(change);
  const toggles: ChipProps[] = [
    ...useTypeChips(),
    {
      icon: IconBolt,
      label: "Active",
      selected: activeOnly,
      onPress: changeTo({ activeOnly: !activeOnly }),
    },
    {
      icon: IconStar,
      label: "Favourites",
      selected: favouritesOnly,
      onPress: changeTo({ favouritesOnly: !favouritesOnly }),
    },
  ];

  return (
    <>
      <Chip
        icon={IconAdjustmentsHorizontal}
        label={count > 0 ? `Filters · ${count}` : "Filters"}
        selected={count > 0}
        onPress={() => router.push("/filters")}
      />
      <GroupChips />
      {addedWithin && (
        <Chip
          selected
          removable
          label={addedWithin}
          onPress={changeTo({ addedWithinDays: null })}
        />
      )}
      {band && (
        <Chip
          selected
          removable
          label={band}
          onPress={changeTo({ altMinKm: null, altMaxKm: null })}
        />
      )}
      <OwnerChips />
      {sortBy(toggles, [({ selected }) => !selected]).map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </>
  );
}

export function TypeChips(): ReactNode {
  return useTypeChips().map((chip) => <Chip key={chip.label} {...chip} />);
}

export function GroupChips(): ReactNode {
  const { filters } = useApp();
  const { groups } = useFilters();
  return groups.map((id) => (
    <Chip
      key={id}
      label={nameGroup(id)}
      selected
      removable
      onPress={() => filters.change({ groups: without(groups, id) })}
    />
  ));
}

export function OwnerChips(): ReactNode {
  const { filters } = useApp();
  const { owners } = useFilters();
  return owners.map((owner) => (
    <Chip
      key={owner}
      label={nameOwner(owner)}
      selected
      removable
      onPress={() => filters.change({ owners: without(owners, owner) })}
    />
  ));
}

/** A subset is shown whatever the filters, so its chip then stands alone. */
export function FilterBar(): ReactNode {
  const { filters, globe } = useApp();
  const subset = useStore(globe, (state) => state.subset);
  const bar = useRef<ScrollView>(null);
  useEffect(() => filters.subscribe(() => bar.current?.scrollTo({ x: 0 })), [filters]);

  return (
    <ScrollView
      ref={bar}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {subset ? (
        <Chip
          selected
          removable
          icon={subset.isApproach ? IconArrowsCross : IconRocket}
          label={subset.name}
          onPress={() => globe.showSubset(null)}
        />
      ) : (
        <QuickFilters />
      )}
    </ScrollView>
  );
}
