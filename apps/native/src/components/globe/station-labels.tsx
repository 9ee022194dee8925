import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { moveTo } from "@/components/gl/scene-canvas";
import { Text } from "@/components/ui/text";
import type { Point } from "@/lib/globe/camera";
import { STATIONS } from "@/lib/globe/dots";
import { LABEL_RISE } from "@/lib/globe/pick";

/** Where each station's dot is. The scene sets it in each frame, without a React render. */
export type StationPoints = SharedValue<(Point | null)[]>;

function StationLabel({ index, points }: { index: number; points: StationPoints }): ReactNode {
  const { label, width } = STATIONS[index]!;
  const position = useAnimatedStyle(() => moveTo(points.get()[index]));
  return (
    <Animated.View
      style={[{ position: "absolute", left: -width / 2, top: -LABEL_RISE, width }, position]}
    >
      <View className="bg-ground/80 self-center rounded-full px-1.5">
        <Text variant="caption" allowFontScaling={false} className="text-ink font-medium">
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

/** The Globe's own gestures take their taps, and a screen reader finds the stations in the list. */
export function StationLabels({ points }: { points: StationPoints }): ReactNode {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {STATIONS.map(({ noradId }, index) => (
        <StationLabel key={noradId} index={index} points={points} />
      ))}
    </View>
  );
}
