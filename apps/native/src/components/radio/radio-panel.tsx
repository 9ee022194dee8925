import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconPlusMinus from "@tabler/icons-react-native/IconPlusMinus";
import IconSelector from "@tabler/icons-react-native/IconSelector";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Vibration, View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Hairline } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import { useApp } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import type { ObjectPass, PassStage } from "@/lib/passes/passes";
import { cueAt, formatCue, watchCues } from "@/lib/radio/cues";
import { type Channel, planChannels, usesChannels } from "@/lib/radio/dials";
import { formatSettings } from "@/lib/radio/format";
import { describeWithoutTone } from "@/lib/radio/tones";
import { applyCorrection, restoreTuning } from "@/lib/radio/tuner";
import { combineStops, onChangeOf } from "@/lib/tasks";
import { toast } from "@/lib/toast";
import type { Transmitter } from "@skyglint/api/radio";

import { ChannelDials, ChannelTable, DopplerDials } from "./dials";
import { TransmitterLabel } from "./transmitter-sheet";
import { BandTuner, CorrectionTuner } from "./tuners";

/** Vibrates at each step of a pass and, if the operator wants it, says each cue. */
function useCues(pass: ObjectPass, channels: Channel[]): void {
  const { clock, speech, tuner } = useApp();
  const inFront = useInFront();
  const readCue = useEffectEvent(() => cueAt(pass, channels, clock.nowMs()));

  useEffect(() => {
    if (!inFront) return undefined;
    const isSpoken = (): boolean => tuner.getState().speaksCues;

    function say(text: string): void {
      if (!text || !isSpoken()) return;
      speech.say(text).catch(() => {
        tuner.setState({ speaksCues: false });
        toast.error("This phone could not speak");
      });
    }

    // Turning the cues on always says something, by which to set the volume.
    function answerSwitch(): void {
      if (isSpoken()) say(formatCue(readCue()) || "Cues start a minute before it rises.");
      else void speech.stop();
    }

    say(formatCue(readCue()));
    return combineStops([
      watchCues(clock, () => readCue(), {
        onStep(cue) {
          // The usual haptics are too faint for a phone that is strapped to a boom.
          Vibration.vibrate();
          say(formatCue(cue));
        },
        onMove: ({ position }) => say(position),
      }),
      onChangeOf(tuner, (state) => state.speaksCues)(answerSwitch),
      () => isSpoken() && speech.stop(),
    ]);
  }, [clock, inFront, speech, tuner]);
}

interface RadioPanelProps {
  pass: ObjectPass;
  stage: PassStage;
  transmitter: Transmitter;
  /** Left out if there is no other to choose. */
  onChooseTransmitter?(): void;
}

/** What to set the radio to, and under it the controls that change that. */
export function RadioPanel(props: RadioPanelProps): ReactNode {
  const { pass, stage, transmitter, onChooseTransmitter } = props;
  const { tuner } = useApp();
  const own = useStore(tuner, ({ byTransmitterId }) => byTransmitterId[transmitter.id]);
  const [isCorrecting, setIsCorrecting] = useState(false);

  const tuning = restoreTuning(transmitter, own);
  const correctionHz = own?.correctionHz ?? 0;
  const corrected = applyCorrection(tuning, correctionHz);
  const channels = usesChannels(transmitter) ? planChannels(pass, corrected) : [];
  useCues(pass, channels);
  if (stage === "over") return null;

  const Channels = stage === "up" ? ChannelDials : ChannelTable;
  return (
    <>
      <Card className="p-0">
        <View className="flex-row items-center pr-2">
          <Pressable
            role="button"
            accessibilityHint="Chooses another transmitter"
            disabled={!onChooseTransmitter}
            onPress={onChooseTransmitter}
            className="min-h-14 flex-1 flex-row items-center gap-2 py-2 pr-3 pl-4 active:opacity-60"
          >
            <TransmitterLabel
              transmitter={transmitter}
              name={describeWithoutTone(transmitter)}
              facts={formatSettings(transmitter, correctionHz)}
              numberOfLines={1}
            />
            {onChooseTransmitter && <Icon icon={IconSelector} size={18} colour="muted" />}
          </Pressable>
          {transmitter.downlinkHz !== null && (
            <IconButton
              icon={isCorrecting ? IconCheck : IconPlusMinus}
              label={isCorrecting ? "Finish correcting" : "Correct the frequency"}
              variant="floating"
              selected={isCorrecting}
              onPress={() => setIsCorrecting(!isCorrecting)}
            />
          )}
        </View>
        <Hairline />
        {channels.length > 0 ? (
          <Channels channels={channels} />
        ) : (
          <DopplerDials pass={pass} tuning={corrected} />
        )}
      </Card>
      {isCorrecting ? (
        <CorrectionTuner
          correctionHz={correctionHz}
          onChange={(changedHz) => tuner.change(transmitter, { correctionHz: changedHz })}
        />
      ) : (
        <BandTuner
          transmitter={transmitter}
          tuning={tuning}
          onTune={(link, frequencyHz) =>
            tuner.change(transmitter, { place: { link, frequencyHz } })
          }
        />
      )}
    </>
  );
}
