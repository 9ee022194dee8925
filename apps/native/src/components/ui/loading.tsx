import { type ReactNode, useEffect } from "react";
import { ActivityIndicator, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { type ColourName, useColour } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";

const TITLE_WIDTHS = ["w-3/5", "w-2/5", "w-1/2"];

export function Spinner({ colour = "muted" }: { colour?: ColourName }): ReactNode {
  return <ActivityIndicator color={useColour(colour)} aria-label="Loading" />;
}

/** Pulses the `SkeletonBlock`s in it, unless motion is reduced, and reads as one "Loading". */
export function Skeleton({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible aria-label="Loading" aria-busy style={pulse}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={twMerge("bg-raised rounded-md", className)} />;
}

/** Shaped like `ListRow`s. */
export function SkeletonRows({ count = 6 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="gap-2.5 px-4 py-3.5">
          <SkeletonBlock className={twMerge("h-4", TITLE_WIDTHS[row % TITLE_WIDTHS.length])} />
          <SkeletonBlock className="h-3 w-4/5" />
        </View>
      ))}
    </Skeleton>
  );
}
