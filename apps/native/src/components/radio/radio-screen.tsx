import IconAntennaOff from "@tabler/icons-react-native/IconAntennaOff";
import IconVolume from "@tabler/icons-react-native/IconVolume";
import IconVolumeOff from "@tabler/icons-react-native/IconVolumeOff";
import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { ReminderBell } from "@/components/notifications/reminder-controls";
import { NextPassButton, PassMissing, StaleBanners } from "@/components/passes/pass-states";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { SkeletonRows } from "@/components/ui/loading";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useKeepAwake } from "@/hooks/use-focus";
import { useBottomInset, useScrollProps } from "@/hooks/use-insets";
import { usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { shortNameOf } from "@/lib/catalog/catalog";
import { findPassNear, type PassKey, routeOfRadio } from "@/lib/passes/identity";
import {
  findObservedObject,
  type ObjectPass,
  type ObservedObject,
  type PassStage,
  stageOfPass,
} from "@/lib/passes/passes";
import { radioSatellitesQuery, transmittersQuery } from "@/lib/radio/queries";
import { isTunable } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";

import { AimFigures } from "./aim-figures";
import { AntennaPlot } from "./antenna-plot";
import { RadioPanel } from "./radio-panel";
import { TransmittersMissing } from "./radio-section";
import { TransmitterSheet } from "./transmitter-sheet";

/** Room under a field for the slider. The dials are just above it, so they stay in view too. */
const KEYBOARD_OFFSET = 64;

function HeaderButtons({ pass, stage }: { pass: ObjectPass; stage: PassStage }): ReactNode {
  const { tuner } = useApp();
  const speaksCues = useStore(tuner, (state) => state.speaksCues);
  return (
    <View className="flex-row">
      {stage === "coming" && <ReminderBell subject={{ kind: "radio", pass }} />}
      <IconButton
        icon={speaksCues ? IconVolume : IconVolumeOff}
        label="Spoken cues"
        colour="muted"
        selected={speaksCues}
        onPress={() => tuner.setState({ speaksCues: !speaksCues })}
      />
    </View>
  );
}

/** Amateurs know Es'hail 2 as QO-100. */
function useAmateurName(object: ObservedObject): string {
  const { data } = useQuery({ ...radioSatellitesQuery(useApp().radio), enabled: false });
  return data?.find(({ noradId }) => noradId === object.noradId)?.name ?? shortNameOf(object);
}

function OperatingView({ pass }: { pass: ObjectPass }): ReactNode {
  const { radio } = useApp();
  const { data, isError, refetch } = useQuery(transmittersQuery(radio, pass.noradId));
  const [chosenId, setChosenId] = useState(() => radio.find(pass.noradId)?.chosenId);
  const [isChoosing, setIsChoosing] = useState(false);
  const title = useAmateurName(pass);
  const scrollProps = useScrollProps();
  const bottomInset = useBottomInset();
  const stage = stageOfPass(pass, usePassTime([pass]));
  // Someone who holds a radio and an antenna has no hand free to wake the screen.
  useKeepAwake(stage !== "over");

  const transmitters = data?.filter(isTunable) ?? [];
  const transmitter = transmitters.find(({ id }) => id === chosenId) ?? transmitters[0];
  const headerButtons = transmitter && <HeaderButtons pass={pass} stage={stage} />;

  function startChoosing(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function choose(chosen: Transmitter): void {
    radio.rememberChoice(chosen);
    setChosenId(chosen.id);
    setIsChoosing(false);
  }

  function renderRadio(): ReactNode {
    if (!data)
      return isError ? <TransmittersMissing onRetry={refetch} /> : <SkeletonRows count={3} />;
    if (!transmitter)
      return <Banner icon={IconAntennaOff} message="No frequency is known for it." />;
    return (
      <RadioPanel
        key={transmitter.id}
        pass={pass}
        stage={stage}
        transmitter={transmitter}
        onChooseTransmitter={transmitters.length > 1 ? startChoosing : undefined}
      />
    );
  }

  return (
    <View className="flex-1">
      <Stack.Screen
        options={{
          title,
          headerRight: () => headerButtons,
          // On iOS, a swipe back from anywhere on the screen would take the drags that tune the radio.
          fullScreenGestureEnabled: false,
        }}
      />
      {/* The plot takes what room is left, so only a small screen or large text makes this scroll. */}
      <KeyboardAwareScrollView
        {...scrollProps}
        aria-hidden={isChoosing}
        alwaysBounceVertical={false}
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      >
        <View className="grow gap-3 px-4 py-2">
          <StaleBanners object={pass} />
          <AimFigures pass={pass} />
          <AntennaPlot pass={pass} stage={stage} />
          {renderRadio()}
          {stage === "over" && <NextPassButton object={pass} routeOf={routeOfRadio} />}
        </View>
      </KeyboardAwareScrollView>
      {isChoosing && transmitter && (
        <TransmitterSheet
          transmitters={transmitters}
          chosen={transmitter}
          onChoose={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

/** All that it takes to work one pass, for someone with an antenna in one hand. */
export function RadioScreen({ passKey }: { passKey: PassKey }): ReactNode {
  const { noradId, peakMs } = passKey;
  const catalog = useCatalog();
  const place = usePlace();
  // Not `useObjectPass`, since an object that is always up has no pass but can be worked.
  const object = catalog && place && findObservedObject(catalog, noradId, place.observer);
  const pass = object && findPassNear(object.orbit, object.observer, peakMs);
  if (!pass) return <PassMissing noradId={noradId} />;
  return <OperatingView pass={{ ...object, ...pass, sighting: null }} />;
}
