import IconAntennaOff from "@tabler/icons-react-native/IconAntennaOff";
import IconVolume from "@tabler/icons-react-native/IconVolume";
import IconVolumeOff from "@tabler/icons-react-native/IconVolumeOff";
import { useQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { ReminderBell } from "@/components/notifications/reminder-controls";
import { PassMissing, StaleBanners } from "@/components/passes/pass-states";
import { Banner } from "@/components/ui/banner";
import { Button, IconButton, TextButton } from "@/components/ui/button";
import { SkeletonRows } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useApp, useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { useInFront } from "@/hooks/use-focus";
import { useBottomInset, useScrollProps } from "@/hooks/use-insets";
import { usePassTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useHasMotion } from "@/hooks/use-sky";
import { toLabel } from "@/lib/catalog/catalog";
import { findPassNear, type PassKey, routeOfRadio } from "@/lib/passes/identity";
import {
  findObservedObject,
  type ObjectPass,
  type PassStage,
  stageOfPass,
} from "@/lib/passes/passes";
import { transmittersQuery } from "@/lib/radio/queries";
import { isTunable } from "@/lib/radio/tuning";
import type { Transmitter } from "@skyglint/api/radio";
import { toLocator } from "@skyglint/astro/geometry/locator";
import { findNextPass, spanOfPass } from "@skyglint/astro/passes/pass-list";
import { MINUTE_MS } from "@skyglint/astro/time";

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

/** The plot, with a note in each of the corners that its circle leaves free at the foot. */
function PlotWithNotes({ pass }: { pass: ObjectPass }): ReactNode {
  const hasMotion = useHasMotion();
  return (
    <View className="grow">
      <AntennaPlot pass={pass} />
      <View className="-mt-9 -mb-2 flex-row items-center justify-between">
        <Text variant="caption">{hasMotion && "Point the\nphone’s top"}</Text>
        {/* Stations swap locators in every contact, and someone out on a hill may not know theirs. */}
        <TextButton
          label={toLocator(pass.observer)}
          onPress={() => router.push("/location")}
          className="-mr-2"
        />
      </View>
    </View>
  );
}

/** With no pass in the next three days, it leads to the object's page, which says why. */
function NextPassButton({ pass }: { pass: ObjectPass }): ReactNode {
  const { noradId, orbit, observer } = pass;
  const nowMs = usePassTime([pass]);
  const times = useTimeFormat();
  const next = findNextPass(
    orbit,
    observer,
    nowMs + MINUTE_MS,
    useSetting("leastPeakElevationDeg"),
  );
  if (!("pass" in next)) {
    return <Button label="See its passes" onPress={() => router.replace(`/object/${noradId}`)} />;
  }
  return (
    <Button
      label={`Next pass: ${times.dayAndTime(spanOfPass(next.pass).fromMs, nowMs)}`}
      onPress={() => router.replace(routeOfRadio({ noradId, peakMs: next.pass.peakMs }))}
    />
  );
}

function OperatingView({ pass }: { pass: ObjectPass }): ReactNode {
  const { radio, system } = useApp();
  const { data, isError, refetch } = useQuery(transmittersQuery(radio, pass.noradId));
  const [chosenId, setChosenId] = useState(() => radio.find(pass.noradId)?.chosenId);
  const [isChoosing, setIsChoosing] = useState(false);
  const scrollProps = useScrollProps();
  const bottomInset = useBottomInset();
  const stage = stageOfPass(pass, usePassTime([pass]));
  const isInUse = useInFront() && stage !== "over";
  // Someone who holds a radio and an antenna has no hand free to wake the screen.
  useEffect(() => (isInUse ? system.keepAwake() : undefined), [isInUse, system]);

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
          title: toLabel(pass),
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
          <PlotWithNotes pass={pass} />
          {renderRadio()}
          {stage === "over" && <NextPassButton pass={pass} />}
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
