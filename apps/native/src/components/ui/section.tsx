import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { twMerge } from "@/lib/classes";

import { SectionHeader, type SectionHeaderProps } from "./section-header";

// Reanimated skips this when the system asks for reduced motion.
const FADE_IN = FadeIn.duration(300);

export function Section({
  title,
  action,
  className,
  children,
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Animated.View entering={FADE_IN}>
      <View className={twMerge("gap-3", className)}>
        <SectionHeader title={title} action={action} />
        {children}
      </View>
    </Animated.View>
  );
}
