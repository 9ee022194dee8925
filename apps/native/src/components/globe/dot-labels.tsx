import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";

import { moveTo } from "@/components/gl/scene-canvas";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useColour } from "@/hooks/use-colours";
import type { Point } from "@/lib/globe/camera";
import type { DotLabel } from "@/lib/globe/labels";

/** Where each label's dot is. The scene sets it in each frame, without a React render. */
export type LabelPoints = SharedValue<(Point | null)[]>;

interface LabelProps {
  label: DotLabel;
  index: number;
  points: LabelPoints;
}

function Label({ label: { text, width, top, colour }, index, points }: LabelProps): ReactNode {
  const color = useColour(colour);
  const position = useAnimatedStyle(() => moveTo(points.get()[index]));
  return (
    <Animated.View style={[{ position: "absolute", left: -width / 2, top, width }, position]}>
      <View className="bg-ground/80 max-w-full self-center rounded-full px-1.5">
        <Text
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          className="font-medium"
          style={{ color }}
        >
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

/** The Globe's own gestures take their taps, and a screen reader finds their objects in the list. */
export function DotLabels({ points }: { points: LabelPoints }): ReactNode {
  const labels = useStore(useApp().globe, ({ dots }) => dots?.labels);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {labels?.map((label, index) => (
        <Label key={label.noradId} label={label} index={index} points={points} />
      ))}
    </View>
  );
}
