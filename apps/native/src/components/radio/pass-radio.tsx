import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { PickerField } from "@/components/ui/picker-field";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { lookAtObject, type ObjectPass } from "@/lib/passes/passes";
import { formatChoice, formatDial, formatMode, formatShift } from "@/lib/radio/format";
import { transmittersQuery } from "@/lib/radio/queries";
import { isTunable, tuneTo, tuneToMiddle, type Tuning } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";
import { toLocator } from "@skyglint/astro/geometry/locator";
import { listenHz, sendHz } from "@skyglint/astro/orbit/doppler";

import { BandTuner } from "./band-tuner";
import { TransmittersMissing } from "./radio-section";

interface DialProps {
  label: string;
  frequencyHz: number;
  unshiftedHz: number;
}

function Dial({ label, frequencyHz, unshiftedHz }: DialProps): ReactNode {
  const dial = formatDial(frequencyHz);
  return (
    <View accessible aria-label={`${label} ${dial} MHz`} className="grow">
      <Text variant="caption">{label} (MHz)</Text>
      <Text variant="figure" className="font-mono">
        {dial}
      </Text>
      <Text variant="caption" className="font-mono">
        {formatShift(frequencyHz - unshiftedHz)}
      </Text>
    </View>
  );
}

/** Both links, corrected for this second. Until the rise, they are corrected for the rise. */
function DopplerDials({ pass, tuning }: { pass: ObjectPass; tuning: Tuning }): ReactNode {
  const nowMs = useNow();
  const fromMs = pass.riseMs ?? nowMs;
  const look = lookAtObject(pass, Math.max(nowMs, fromMs));
  if (!look) return null;

  const { downlink, uplink } = tuning;
  return (
    <Card className="gap-2 py-3">
      <View className="flex-row flex-wrap gap-3">
        {downlink !== null && (
          <Dial
            label="Listen on"
            frequencyHz={listenHz(downlink, look.rangeRateKmS)}
            unshiftedHz={downlink}
          />
        )}
        {uplink !== null && (
          <Dial
            label="Send on"
            frequencyHz={sendHz(uplink, look.rangeRateKmS)}
            unshiftedHz={uplink}
          />
        )}
      </View>
      {nowMs < fromMs && (
        <Text variant="caption">Corrected for Doppler at the rise, and live from then on.</Text>
      )}
    </Card>
  );
}

/** What to tune to during a pass. Shows nothing for an object with no known frequency. */
export function PassRadio({ pass }: { pass: ObjectPass }): ReactNode {
  const { radio } = useApp();
  const { data, isError, refetch } = useQuery(transmittersQuery(radio, pass.noradId));
  const [chosenId, setChosenId] = useState(() => radio.find(pass.noradId)?.chosenId);
  const [ownTuning, setOwnTuning] = useState<Tuning | null>(null);

  if (!data) return isError && <TransmittersMissing onRetry={refetch} />;
  const transmitters = data.filter(isTunable);
  const transmitter = transmitters.find(({ id }) => id === chosenId) ?? transmitters[0];
  if (!transmitter) return null;
  const tuning = ownTuning ?? tuneToMiddle(transmitter);

  function choose(chosen: Transmitter): void {
    radio.rememberChoice(chosen);
    setChosenId(chosen.id);
    setOwnTuning(null);
  }

  // Stations swap locators in every contact, and someone out on a hill may not know theirs.
  const locator = {
    label: `From ${toLocator(pass.observer)}`,
    onPress: () => router.push("/location"),
  };

  return (
    <Section title="Radio" action={locator}>
      <DopplerDials pass={pass} tuning={tuning} />
      <PickerField
        label="Transmitter"
        hint={`${transmitter.description}. Mode: ${formatMode(transmitter)}`}
        options={transmitters.map((value) => ({ label: formatChoice(value), value }))}
        value={transmitter}
        onChange={choose}
      />
      <BandTuner
        key={transmitter.id}
        transmitter={transmitter}
        tuning={tuning}
        onTune={(link, frequencyHz) => setOwnTuning(tuneTo(transmitter, link, frequencyHz))}
      />
    </Section>
  );
}
