import IconClock from "@tabler/icons-react-native/IconClock";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useQuery } from "@tanstack/react-query";
import { range, xor } from "es-toolkit";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { PassSettings } from "@/components/passes/pass-settings-screen";
import { Banner } from "@/components/ui/banner";
import { Chip } from "@/components/ui/chip";
import { PickerField } from "@/components/ui/picker-field";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsSection, SwitchRow } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { usePlaceLabel } from "@/hooks/use-places";
import { KIND_LABELS, listKinds } from "@/lib/radio/planner";
import { radioSatellitesQuery } from "@/lib/radio/queries";
import { RADIO_KINDS, type RadioKind } from "@skyglint/api/radio";

export function ModeChips(): ReactNode {
  const { planner } = useApp();
  const { kinds, favouritesOnly } = useStore(planner);
  return (
    <View className="pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {RADIO_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={KIND_LABELS[kind]}
            selected={kinds.includes(kind)}
            onPress={() => planner.setState({ kinds: xor(kinds, [kind]) })}
          />
        ))}
        <Chip
          icon={IconStar}
          label="Favourites"
          selected={favouritesOnly}
          onPress={() => planner.setState({ favouritesOnly: !favouritesOnly })}
        />
      </ScrollView>
    </View>
  );
}

/** Where the passes are for, with whom, and at what hours. */
export function PlaceChips(): ReactNode {
  const { planner } = useApp();
  const { station, fromHour, toHour } = useStore(planner);
  const times = useTimeFormat();
  const placeLabel = usePlaceLabel();
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      <Chip
        icon={IconMapPin}
        label={placeLabel ?? "Set location"}
        onPress={() => router.push("/location")}
      />
      {station ? (
        <Chip
          selected
          removable
          icon={IconUsers}
          label={`With ${station.label}`}
          onPress={() => planner.setState({ station: null })}
        />
      ) : (
        <Chip
          icon={IconUsers}
          label="Add a station"
          onPress={() => router.push("/planner/station")}
        />
      )}
      {fromHour !== toHour && (
        <Chip
          selected
          removable
          icon={IconClock}
          label={`${times.hourOfDay(fromHour)} to ${times.hourOfDay(toHour)}`}
          onPress={() => planner.setState({ fromHour: 0, toHour: 0 })}
        />
      )}
    </View>
  );
}

function HoursSection(): ReactNode {
  const { planner } = useApp();
  const { fromHour, toHour } = useStore(planner);
  const times = useTimeFormat();
  const options = range(24).map((value) => ({ label: times.hourOfDay(value), value }));
  return (
    <SettingsSection
      title="Hours of the day"
      footnote={fromHour === toHour ? "All day and all night." : undefined}
    >
      <View className="flex-row gap-3 p-4">
        <PickerField
          label="From"
          options={options}
          value={fromHour}
          onChange={(hour) => planner.setState({ fromHour: hour })}
          className="flex-1"
        />
        <PickerField
          label="Until"
          options={options}
          value={toHour}
          onChange={(hour) => planner.setState({ toHour: hour })}
          className="flex-1"
        />
      </View>
    </SettingsSection>
  );
}

function SatelliteSwitches({ kind }: { kind: RadioKind }): ReactNode {
  const { planner, radio } = useApp();
  const hiddenIds = useStore(planner, (filters) => filters.hiddenIds);
  const { data = [] } = useQuery(radioSatellitesQuery(radio));
  const satellites = data
    .filter(({ transmitters }) => listKinds(transmitters).includes(kind))
    .sort((a, b) => a.name.localeCompare(b.name, "en", { numeric: true }));
  if (satellites.length === 0) return null;
  return (
    <SettingsSection title={`${KIND_LABELS[kind]} satellites`}>
      {satellites.map(({ noradId, name }) => (
        <SwitchRow
          key={noradId}
          label={name}
          value={!hiddenIds.includes(noradId)}
          onChange={() => planner.setState({ hiddenIds: xor(hiddenIds, [noradId]) })}
        />
      ))}
    </SettingsSection>
  );
}

export function PlannerFiltersScreen(): ReactNode {
  const station = useStore(useApp().planner, (filters) => filters.station);
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Planner filters" }} />
      {station && (
        <Banner message={`Passes shared with ${station.label} are listed however low they are.`} />
      )}
      <PassSettings />
      <HoursSection />
      {RADIO_KINDS.map((kind) => (
        <SatelliteSwitches key={kind} kind={kind} />
      ))}
    </ScrollScreen>
  );
}
