import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { Path, Svg } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useTimeFormat } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import type { ViewTimeStore } from "@/lib/view-time";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

/** Wider than it is ever shown, so that it needs no measuring. */
const WIDTH = 400;
const HEIGHT = 22;
const LABEL_WIDTH = 120;
const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const SCALES = {
  minutes: { tickMs: MINUTE_MS, ticksPerLabel: 15 },
  hours: { tickMs: HOUR_MS, ticksPerLabel: 12 },
};
export type RulerScale = keyof typeof SCALES;

interface TimeRulerProps {
  scale: RulerScale;
  timeMs: number;
  nowMs: number;
}

/** Sideways only, since in a sheet a drag up or down is the sheet's. */
function createDrag(viewTime: ViewTimeStore, msPerPoint: number): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onChange(({ changeX }) => viewTime.dragBy(-changeX * msPerPoint))
    .onEnd(() => viewTime.roundToMinute());
}

function Ticks({ scale, timeMs, nowMs }: TimeRulerProps): ReactNode {
  const { glint, muted } = useColours();
  const times = useTimeFormat();
  const { tickMs, ticksPerLabel } = SCALES[scale];
  const tickWidth = LABEL_WIDTH / ticksPerLabel;

  // Ticks are counted in local time, so that labels fall on round times in every zone.
  const offsetMs = times.utcOffsetMs(timeMs);
  const first = (timeMs + offsetMs) / tickMs - WIDTH / 2 / tickWidth;
  const ticks = range(Math.ceil(first), first + WIDTH / tickWidth);
  const xOf = (tick: number): number => (tick - first) * tickWidth;
  const hasLabel = (tick: number): boolean => tick % ticksPerLabel === 0;
  const path = ticks.map((tick) => `M${xOf(tick)} 2v${hasLabel(tick) ? 16 : 8}`).join("");

  function formatLabel(localMs: number): string {
    const namesDay = scale === "hours" && localMs % DAY_MS === DAY_MS / 2;
    return namesDay ? times.day(localMs - offsetMs, nowMs) : times.time(localMs - offsetMs);
  }

  return (
    <View aria-hidden pointerEvents="none" className="flex-1" style={{ width: WIDTH }}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={path} stroke={muted} />
        <Path d={`M${WIDTH / 2} 0V${HEIGHT}`} stroke={glint} strokeWidth={3} />
      </Svg>
      {ticks.filter(hasLabel).map((tick) => (
        <Text
          key={tick}
          variant="caption"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="absolute text-center"
          style={{ top: HEIGHT, left: xOf(tick) - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
        >
          {formatLabel(tick * tickMs)}
        </Text>
      ))}
    </View>
  );
}

/**
 * A scale that is dragged under a fixed mark. On a slider of four days, one point would be a
 * quarter of a low orbit.
 */
export function TimeRuler(props: TimeRulerProps): ReactNode {
  const { viewTime } = useApp();
  const times = useTimeFormat();
  const { tickMs, ticksPerLabel } = SCALES[props.scale];
  const dragging = createDrag(viewTime, (tickMs * ticksPerLabel) / LABEL_WIDTH);

  function step(actionName: string): void {
    viewTime.dragBy(actionName === "increment" ? tickMs : -tickMs);
    viewTime.roundToMinute();
  }

  return (
    <GestureDetector gesture={dragging}>
      <View
        collapsable={false}
        accessible
        accessibilityRole="adjustable"
        aria-label="Time shown"
        aria-valuetext={times.dayAndTime(props.timeMs, props.nowMs)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        className="h-11 flex-1 items-center overflow-hidden"
      >
        <Ticks {...props} />
      </View>
    </GestureDetector>
  );
}
