import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { PickerField } from "@/components/ui/picker-field";
import { Section } from "@/components/ui/section";
import { useApp } from "@/hooks/use-app";
import type { Forecast } from "@/lib/passes/forecast";
import { formatChoice, formatMode } from "@/lib/radio/format";
import { transmittersQuery } from "@/lib/radio/transmitters";
import { isTunable, tuneTo, tuneToMiddle, type Tuning } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";
import { toLocator } from "@skyglint/astro/geometry/locator";

import { BandTuner } from "./band-tuner";
import { DopplerDials } from "./doppler-dials";
import { TransmittersMissing } from "./transmitters-missing";

/** What to tune to during a pass. Shows nothing for an object with no known frequency. */
export function PassRadio({ forecast }: { forecast: Forecast }): ReactNode {
  const { radio } = useApp();
  const { data, isError, refetch } = useQuery(transmittersQuery(radio, forecast.noradId));
  const [chosenId, setChosenId] = useState(radio.find(forecast.noradId)?.chosenId);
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
    label: `From ${toLocator(forecast.observer)}`,
    onPress: () => router.push("/location"),
  };

  return (
    <Section title="Radio" action={locator}>
      <DopplerDials forecast={forecast} tuning={tuning} />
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
