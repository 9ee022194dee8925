import Slider from "@react-native-community/slider";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { capitalize, clamp } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useColours } from "@/hooks/use-colours";
import { formatBand, formatMegahertz, parseMegahertz } from "@/lib/radio/format";
import { type Band, isInBand, type Link, listBands, type Tuning } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";

const SLIDE_STEP_HZ = 1000;
const FINE_STEP_HZ = 100;

/** What was typed. It stays in the field until the frequency is changed in some other way. */
interface Draft {
  text: string;
  frequencyHz: number | null;
  isUsable: boolean;
}

interface FrequencyFieldProps {
  label: string;
  band: Band;
  frequencyHz: number | null;
  onChange(frequencyHz: number): void;
}

function FrequencyField({ label, band, frequencyHz, onChange }: FrequencyFieldProps): ReactNode {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  if (draft && draft.frequencyHz !== frequencyHz) setDraft(null);

  function readTyped(text: string): void {
    const typedHz = parseMegahertz(text);
    const isUsable = typedHz !== null && isInBand(band, typedHz);
    setDraft({ text, isUsable, frequencyHz: isUsable ? typedHz : frequencyHz });
    if (isUsable) onChange(typedHz);
  }

  return (
    <TextField
      label={label}
      value={draft?.text ?? (frequencyHz === null ? "" : formatMegahertz(frequencyHz))}
      placeholder="Out of band"
      error={draft && !draft.isUsable && !isTyping ? `Stay within ${formatBand(band)}.` : null}
      inputMode="decimal"
      returnKeyType="done"
      onChangeText={readTyped}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      className="flex-1"
      inputClassName="px-3 font-mono"
    />
  );
}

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
  const tuneToOffset = (toHz: number): void => onTune(link, clamp(lowHz + toHz, lowHz, highHz));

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
          label={`Tune down ${FINE_STEP_HZ} Hz`}
          variant="floating"
          onPress={() => tuneToOffset(offsetHz - FINE_STEP_HZ)}
        />
        <Slider
          accessibilityLabel="Place in the band"
          maximumValue={Math.ceil((highHz - lowHz) / SLIDE_STEP_HZ)}
          step={1}
          value={Math.round(offsetHz / SLIDE_STEP_HZ)}
          onValueChange={(steps) => tuneToOffset(steps * SLIDE_STEP_HZ)}
          minimumTrackTintColor={muted}
          maximumTrackTintColor={muted}
          thumbTintColor={glint}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          repeatable
          icon={IconPlus}
          label={`Tune up ${FINE_STEP_HZ} Hz`}
          variant="floating"
          onPress={() => tuneToOffset(offsetHz + FINE_STEP_HZ)}
        />
      </View>
      <Text variant="caption">Your place in the band, as the satellite hears and sends it.</Text>
    </View>
  );
}
