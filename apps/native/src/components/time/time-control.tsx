import IconClock from "@tabler/icons-react-native/IconClock";
import IconPlayerPauseFilled from "@tabler/icons-react-native/IconPlayerPauseFilled";
import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { useIsLive, useNow, useTimeFormat, useViewTime } from "@/hooks/use-clock";
import { useInFront } from "@/hooks/use-focus";
import { formatRelative } from "@/lib/format";
import { haptics } from "@/lib/haptics";
import { canJumpTo, SPEEDS } from "@/lib/view-time";
import { SECOND_MS } from "@skyglint/astro/time";

import { type RulerScale, TimeRuler } from "./time-ruler";

type TimeParams = { at?: string; speed?: string };

/** Acts on `?at=1798923600000&speed=10` and `?at=now`, then clears them to work again. */
export function useTimeLink(): void {
  const { clock, viewTime } = useApp();
  const navigation = useNavigation<{ setParams(params: TimeParams): void }>();
  const { at, speed } = useLocalSearchParams<TimeParams>();

  useEffect(() => {
    if (!at) return;
    if (canJumpTo(Number(at), clock.nowMs())) {
      viewTime.jumpTo(Number(at));
      if (SPEEDS.includes(Number(speed))) viewTime.setSpeed(Number(speed));
    } else {
      viewTime.goLive();
    }
    navigation.setParams({ at: undefined, speed: undefined });
  }, [at, clock, navigation, speed, viewTime]);
}

interface CycleButtonProps {
  text: string;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
}

/** Shows a choice, and moves on to the next at each tap. */
function CycleButton({ text, label, onPress }: CycleButtonProps): ReactNode {
  return (
    <Pressable
      repeatable
      role="button"
      aria-label={label}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className="min-h-11 min-w-12 justify-center active:opacity-70"
    >
      <View className="border-line bg-raised min-h-8 items-center justify-center rounded-full border px-1.5">
        <Text variant="caption" className="text-ink font-medium">
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

function NowButton(): ReactNode {
  const { viewTime } = useApp();
  return (
    <Pressable
      role="button"
      accessibilityHint="Returns to the present."
      onPress={() => {
        haptics.tap();
        viewTime.goLive();
      }}
      className="min-h-11 min-w-12 justify-center active:opacity-70"
    >
      <View className="bg-glint min-h-8 items-center justify-center rounded-full px-3">
        <Text className="text-on-glint font-medium">Now</Text>
      </View>
    </Pressable>
  );
}

function OpenTimeControl(): ReactNode {
  const { viewTime } = useApp();
  const times = useTimeFormat();
  const inFront = useInFront();
  const speed = useStore(viewTime, (state) => state.speed);
  const playSpeed = useStore(viewTime, (state) => state.playSpeed);
  const [scale, setScale] = useState<RulerScale>("minutes");
  const nowMs = useNow(10 * SECOND_MS);
  // The ticking time is throttled, and the ruler must keep up with the finger.
  const pausedMs = useStore(viewTime, (state) =>
    inFront && state.speed === 0 ? state.startMs : null,
  );
  const tickingMs = useViewTime();
  const timeMs = pausedMs ?? tickingMs;
  useAnnouncement(inFront ? "The view is not live" : null);

  return (
    <Card className="border-glint w-full max-w-lg self-center px-2 py-1">
      <View className="flex-row items-center gap-1.5">
        <View accessible role="timer" className="flex-1 pl-2">
          <Text
            variant="row"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-glint font-mono"
          >
            {speed === 1 ? times.exactTime(timeMs) : times.time(timeMs)}
          </Text>
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {times.day(timeMs, nowMs)} · {formatRelative(timeMs, nowMs)}
          </Text>
        </View>
        <CycleButton
          text={`${playSpeed}×`}
          label={playSpeed === 1 ? "Speed: real time" : `Speed: ${playSpeed} times`}
          onPress={() => viewTime.setSpeed(SPEEDS.find((faster) => faster > playSpeed) ?? 1)}
        />
        <NowButton />
      </View>
      <View className="flex-row items-center gap-1.5">
        <IconButton
          icon={speed === 0 ? IconPlayerPlayFilled : IconPlayerPauseFilled}
          label={speed === 0 ? "Play" : "Pause"}
          onPress={() => viewTime.setSpeed(speed === 0 ? playSpeed : 0)}
          className="-mx-1"
        />
        <TimeRuler scale={scale} timeMs={timeMs} nowMs={nowMs} />
        <CycleButton
          text={scale === "minutes" ? "Mins" : "Hours"}
          label={`Scale: ${scale}`}
          onPress={() => setScale(scale === "minutes" ? "hours" : "minutes")}
        />
      </View>
    </Card>
  );
}

/** Shows nothing while the view is live, and cannot be closed while it is not. */
export function TimeControl(): ReactNode {
  return !useIsLive() && <OpenTimeControl />;
}

/** Pauses the view, which opens the time control. Shows nothing while that is open. */
export function TimeButton(): ReactNode {
  const { viewTime } = useApp();
  if (!useIsLive()) return null;
  return (
    <IconButton
      variant="floating"
      icon={IconClock}
      label="Change the time"
      onPress={() => viewTime.setSpeed(0)}
    />
  );
}
