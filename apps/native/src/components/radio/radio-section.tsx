import IconAntennaOff from "@tabler/icons-react-native/IconAntennaOff";
import { type ReactNode, useState } from "react";

import { RowGroup } from "@/components/ui/row-group";
import { Section } from "@/components/ui/section";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { TextButton } from "@/components/ui/text-button";
import { useTransmitters } from "@/hooks/use-transmitters";

import { TransmitterRow } from "./transmitter-row";
import { TransmittersMissing } from "./transmitters-missing";

const SHOWN_AT_FIRST = 5;

function Transmitters({ noradId }: { noradId: number }): ReactNode {
  const { data: transmitters, isError, refetch } = useTransmitters(noradId);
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
  return (
    <SettingsSection footnote="From SatNOGS DB, CC BY-SA 4.0. Each pass shows these corrected for Doppler.">
      {transmitters.slice(0, shownCount).map((transmitter) => (
        <TransmitterRow key={transmitter.id} transmitter={transmitter} />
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

export function RadioSection({ noradId }: { noradId: number }): ReactNode {
  return (
    <Section title="Radio">
      <Transmitters noradId={noradId} />
    </Section>
  );
}
