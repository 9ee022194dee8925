import IconCheck from "@tabler/icons-react-native/IconCheck";
import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Hairline } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import { SectionHeader } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { formatLink, formatMode } from "@/lib/radio/format";
import { countLeading } from "@/lib/radio/ranking";
import type { Transmitter } from "@skyglint/api/radio";

import { StatusBadge } from "./radio-section";

interface TransmitterLabelProps {
  transmitter: Transmitter;
  name: string;
  facts: string;
  /** For the name, some of which are whole sentences. */
  numberOfLines?: number;
}

/** A transmitter's name over its facts. Only one that may not be heard has a badge. */
export function TransmitterLabel({
  transmitter,
  name,
  facts,
  numberOfLines,
}: TransmitterLabelProps): ReactNode {
  const { status, unconfirmed } = transmitter;
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2">
        <Text variant="row" numberOfLines={numberOfLines} className="shrink font-medium">
          {name}
        </Text>
        {(status !== "active" || unconfirmed) && <StatusBadge transmitter={transmitter} />}
      </View>
      <Text variant="muted">{facts}</Text>
    </View>
  );
}

interface TransmitterSheetProps {
  /** Ranked. */
  transmitters: Transmitter[];
  chosen: Transmitter;
  onChoose(transmitter: Transmitter): void;
  onClose(): void;
}

/** The few transmitters that people work, and the chosen one. The rest are a tap away. */
export function TransmitterSheet(props: TransmitterSheetProps): ReactNode {
  const { transmitters, chosen, onChoose, onClose } = props;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shownCount = isUnfolded ? transmitters.length : countLeading(transmitters);
  const shown = transmitters.filter((each, index) => index < shownCount || each === chosen);

  function renderChoice(transmitter: Transmitter): ReactNode {
    const frequency = formatLink(transmitter, "downlink") ?? formatLink(transmitter, "uplink");
    return (
      <Fragment key={transmitter.id}>
        <Hairline />
        <Pressable
          role="radio"
          aria-checked={transmitter === chosen}
          onPress={() => onChoose(transmitter)}
          className="active:bg-raised flex-row items-center gap-3 px-4 py-2.5"
        >
          <TransmitterLabel
            transmitter={transmitter}
            name={transmitter.description}
            facts={`${frequency} · ${formatMode(transmitter)}`}
          />
          {transmitter === chosen && <Icon icon={IconCheck} colour="glint" />}
        </Pressable>
      </Fragment>
    );
  }

  return (
    <Sheet dimmed name="Transmitter" onClose={onClose}>
      <SectionHeader
        title="Transmitter"
        action={{ label: "Done", onPress: onClose }}
        className="px-4 py-3"
      />
      {shown.map(renderChoice)}
      {shown.length < transmitters.length && (
        <TextButton
          label={`Show all ${transmitters.length} transmitters`}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </Sheet>
  );
}
