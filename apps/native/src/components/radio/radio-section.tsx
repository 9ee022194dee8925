import IconAntennaOff from "@tabler/icons-react-native/IconAntennaOff";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useQuery } from "@tanstack/react-query";
import { capitalize } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { TextButton } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/loading";
import { Section } from "@/components/ui/section";
import { SettingsRow, SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { formatLink, formatMode } from "@/lib/radio/format";
import { transmittersQuery } from "@/lib/radio/queries";
import { countLeading } from "@/lib/radio/ranking";
import { formatTone } from "@/lib/radio/tones";
import { markInactive, type Transmitter } from "@skyglint/api/radio";

import { AlwaysUpRadioRow } from "./radio-row";

function Line({ label, value }: { label: string; value: string | null }): ReactNode {
  if (value === null) return null;
  return (
    <View className="flex-row items-baseline gap-2">
      <Text variant="caption" className="min-w-12">
        {label}
      </Text>
      <Text variant="mono" className="flex-1">
        {value}
      </Text>
    </View>
  );
}

export function StatusBadge({ transmitter }: { transmitter: Transmitter }): ReactNode {
  const { status, unconfirmed } = transmitter;
  if (status !== "active") return <Badge label={capitalize(status)} />;
  return unconfirmed ? (
    <Badge label="Unconfirmed" tone="warning" />
  ) : (
    <Badge label="Active" tone="good" />
  );
}

function TransmitterRow({ transmitter }: { transmitter: Transmitter }): ReactNode {
  return (
    <View accessible role="listitem" className="gap-1 px-4 py-3">
      <View className="flex-row items-start gap-3">
        <Text variant="row" className="flex-1 font-medium">
          {transmitter.description}
        </Text>
        <View className="mt-0.5">
          <StatusBadge transmitter={transmitter} />
        </View>
      </View>
      <Line label="Down" value={formatLink(transmitter, "downlink")} />
      <Line label="Up" value={formatLink(transmitter, "uplink")} />
      <Line label="Tone" value={formatTone(transmitter)} />
      <Line label="Mode" value={formatMode(transmitter)} />
    </View>
  );
}

interface RadioSectionProps {
  noradId: number;
  /** It has come down, or probably has. */
  isDown: boolean;
}

function Transmitters({ noradId, isDown }: RadioSectionProps): ReactNode {
  const { radio } = useApp();
  const { data: transmitters, isError, refetch } = useQuery(transmittersQuery(radio, noradId));
  const [isUnfolded, setIsUnfolded] = useState(false);

  if (!transmitters) {
    return isError ? <TransmittersMissing onRetry={refetch} /> : <SkeletonRows count={2} />;
  }
  if (transmitters.length === 0) {
    return (
      <RowGroup>
        <SettingsRow
          icon={IconAntennaOff}
          label="No transmitter data"
          description="The SatNOGS network lists none for this object."
        />
      </RowGroup>
    );
  }
  const shownCount = isUnfolded ? transmitters.length : countLeading(transmitters);
  const note = isDown ? "It carried these while in orbit." : "Open a pass to work it by radio.";
  return (
    <SettingsSection footnote={`From SatNOGS DB, CC BY-SA 4.0. ${note}`}>
      {transmitters.slice(0, shownCount).map((transmitter) => (
        <TransmitterRow
          key={transmitter.id}
          transmitter={isDown ? markInactive(transmitter) : transmitter}
        />
      ))}
      {transmitters.length > shownCount && (
        <TextButton
          label={`Show all ${transmitters.length} transmitters`}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </SettingsSection>
  );
}

/** For when it is not known whether an object has transmitters. */
export function TransmittersMissing({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <Banner
      icon={IconCloudOff}
      tone="warning"
      message="Transmitters are not downloaded yet."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

export function RadioSection(props: RadioSectionProps): ReactNode {
  return (
    <Section title="Radio">
      <AlwaysUpRadioRow noradId={props.noradId} />
      <Transmitters {...props} />
    </Section>
  );
}
