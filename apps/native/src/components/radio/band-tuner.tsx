import Slider from "@react-native-community/slider";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { capitalize, clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useColours } from "@/hooks/use-colours";
import { type Link, listBands, type Tuning } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";

import { FrequencyField } from "./frequency-field";

const SLIDE_STEP_HZ = 1000;
const NUDGE_HZ = 100;

interface BandTunerProps {
  transmitter: Transmitter;
  tuning: Tuning;
  onTune(link: Link, frequencyHz: number): void;
}

/** Chooses a frequency within a transponder's band. Shows nothing for a single channel. */
export function BandTuner({ transmitter, tuning, onTune }: BandTunerProps): ReactNode {
  const { glint, muted } = useColours();
  const bands = listBands(transmitter);
  if (!bands[0]) return null;

  // The native slider holds a 32-bit float, too coarse for hertz, so it counts from the band's edge.
  const { link, lowHz, highHz } = bands[0];
  const offsetHz = (tuning[link] ?? lowHz) - lowHz;
  const moveTo = (toHz: number): void => onTune(link, clamp(lowHz + toHz, lowHz, highHz));

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {bands.map((band) => (
          <FrequencyField
            key={band.link}
            label={`${capitalize(band.link)} (MHz)`}
            band={band}
            frequencyHz={tuning[band.link]}
            onChange={(frequencyHz) => onTune(band.link, frequencyHz)}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          repeatable
          icon={IconMinus}
          label={`Tune down ${NUDGE_HZ} Hz`}
          variant="floating"
          onPress={() => moveTo(offsetHz - NUDGE_HZ)}
        />
        <Slider
          accessibilityLabel="Place in the band"
          maximumValue={Math.ceil((highHz - lowHz) / SLIDE_STEP_HZ)}
          step={1}
          value={Math.round(offsetHz / SLIDE_STEP_HZ)}
          onValueChange={(steps) => moveTo(steps * SLIDE_STEP_HZ)}
          minimumTrackTintColor={muted}
          maximumTrackTintColor={muted}
          thumbTintColor={glint}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          repeatable
          icon={IconPlus}
          label={`Tune up ${NUDGE_HZ} Hz`}
          variant="floating"
          onPress={() => moveTo(offsetHz + NUDGE_HZ)}
        />
      </View>
      <Text variant="caption">Your place in the band, as the satellite hears and sends it.</Text>
    </View>
  );
}
