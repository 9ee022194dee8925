import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColour } from "@/hooks/use-colours";
import { useBottomInset } from "@/hooks/use-insets";

const HEADER_DEPTH = 130;
const FOOTER_DEPTH = 170;

/** Dims the scene behind the controls, so that they can be read over a sunlit desert too. */
export function Shade(): ReactNode {
  const ground = useColour("ground");
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View pointerEvents="none" className="absolute inset-0 justify-between">
      <LinearGradient colors={[ground, `${ground}00`]} style={{ height: top + HEADER_DEPTH }} />
      <LinearGradient
        colors={[`${ground}00`, `${ground}d8`, ground]}
        locations={[0, 0.32, 1]}
        style={{ height: bottom + FOOTER_DEPTH }}
      />
    </View>
  );
}
