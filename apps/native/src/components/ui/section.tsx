import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { Action } from "@/hooks/use-action";
import { twMerge } from "@/lib/classes";

import { TextButton } from "./button";
import { Text } from "./text";

// Reanimated skips this when the system asks for reduced motion.
const FADE_IN = FadeIn.duration(300);

interface SectionHeaderProps {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionHeader({ title, action, className }: SectionHeaderProps): ReactNode {
  return (
    <View className={twMerge("flex-row items-center gap-3", className)}>
      <Text variant="section" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <TextButton {...action} className="-my-2 -mr-2" />}
    </View>
  );
}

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
