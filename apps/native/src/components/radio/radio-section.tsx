import IconAntennaOff from "@tabler/icons-react-native/IconAntennaOff";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { TextButton } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/loading";
import { Section } from "@/components/ui/section";
import { SettingsRow, SettingsSection } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { transmittersQuery } from "@/lib/radio/transmitters";
import { markInactive } from "@skyglint/api/radio";

import { TransmitterRow } from "./transmitter-row";
import { TransmittersMissing } from "./transmitters-missing";

const SHOWN_AT_FIRST = 5;

interface RadioSectionProps {
  noradId: number;
  /** It has come down, or probably has. */
  isDown: boolean;
}

function Transmitters({ noradId, isDown }: RadioSectionProps): ReactNode {
  const {
    data: transmitters,
    isError,
    refetch,
  } = useQuery(transmittersQuery(useApp().radio, noradId));
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);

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
  const note = isDown
    ? "It carried these while in orbit."
    : "Each pass shows these corrected for Doppler.";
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
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </SettingsSection>
  );
}

export function RadioSection(props: RadioSectionProps): ReactNode {
  return (
    <Section title="Radio">
      <Transmitters {...props} />
    </Section>
  );
}
