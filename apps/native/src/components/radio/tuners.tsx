import Slider from "@react-native-community/slider";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { capitalize, clamp } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type KeyboardTypeOptions, Platform, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useColours } from "@/hooks/use-colours";
import {
  formatBand,
  formatKilohertz,
  formatMegahertz,
  parseCorrection,
  parseFrequencyIn,
} from "@/lib/radio/format";
import { type Link, listBands, MAX_CORRECTION_HZ, type Tuning } from "@/lib/radio/tuning";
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
  frequencyHz: number | null;
  format(frequencyHz: number): string;
  /** Gives null for text that cannot be used, and `problem` is then shown. */
  parse(typed: string): number | null;
  problem: string;
  keyboardType: KeyboardTypeOptions;
  onChange(frequencyHz: number): void;
}

function FrequencyField(props: FrequencyFieldProps): ReactNode {
  const { label, frequencyHz, format, parse, problem, keyboardType, onChange } = props;
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  if (draft && draft.frequencyHz !== frequencyHz) setDraft(null);

  function readTyped(text: string): void {
    const typedHz = parse(text);
    setDraft({ text, isUsable: typedHz !== null, frequencyHz: typedHz ?? frequencyHz });
    if (typedHz !== null) onChange(typedHz);
  }

  return (
    <TextField
      label={label}
      value={draft?.text ?? (frequencyHz === null ? "" : format(frequencyHz))}
      placeholder={frequencyHz === null ? "Out of band" : undefined}
      error={draft && !draft.isUsable && !isTyping ? problem : null}
      keyboardType={keyboardType}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={readTyped}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      className="flex-1"
      inputClassName="px-3 font-mono"
    />
  );
}

interface StepperProps {
  /** Starts the buttons' labels. */
  verb: string;
  onStep(stepHz: number): void;
  children?: ReactNode;
}

function Stepper({ verb, onStep, children }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        repeatable
        icon={IconMinus}
        label={`${verb} down ${FINE_STEP_HZ} Hz`}
        variant="floating"
        onPress={() => onStep(-FINE_STEP_HZ)}
      />
      {children}
      <IconButton
        repeatable
        icon={IconPlus}
        label={`${verb} up ${FINE_STEP_HZ} Hz`}
        variant="floating"
        onPress={() => onStep(FINE_STEP_HZ)}
      />
    </View>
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
            label={`${capitalize(band.link)} at satellite`}
            frequencyHz={tuning[band.link]}
            format={formatMegahertz}
            parse={(typed) => parseFrequencyIn(band, typed)}
            problem={`Stay within ${formatBand(band)}.`}
            keyboardType="decimal-pad"
            onChange={(frequencyHz) => onTune(band.link, frequencyHz)}
          />
        ))}
      </View>
      <Stepper verb="Tune" onStep={(stepHz) => tuneToOffset(offsetHz + stepHz)}>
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
      </Stepper>
    </View>
  );
}

interface CorrectionTunerProps {
  correctionHz: number;
  onChange(correctionHz: number): void;
}

export function CorrectionTuner({ correctionHz, onChange }: CorrectionTunerProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row">
        <FrequencyField
          label="Your correction (kHz)"
          frequencyHz={correctionHz}
          format={formatKilohertz}
          parse={parseCorrection}
          problem={`Type up to ${formatKilohertz(MAX_CORRECTION_HZ)} kHz either way, such as -1.5.`}
          // On iOS, the number pads have no minus sign.
          keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"}
          onChange={onChange}
        />
      </View>
      <Stepper
        verb="Correct"
        onStep={(stepHz) =>
          onChange(clamp(correctionHz + stepHz, -MAX_CORRECTION_HZ, MAX_CORRECTION_HZ))
        }
      >
        <Text variant="caption" className="flex-1 text-center">
          Adjust it until “Listen on” is where you really hear the signal.
        </Text>
      </Stepper>
    </View>
  );
}
