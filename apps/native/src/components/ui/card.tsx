import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { twMerge } from "@/lib/classes";

import { Pressable } from "./pressable";

const CARD = "border-continuous overflow-hidden rounded-xl border border-edge bg-surface p-4";

interface CardProps extends ViewProps {
  onPress?(): void;
}

export function Card({ onPress, className, ...props }: CardProps): ReactNode {
  const whenPressed = useReducedMotion() ? "active:opacity-70" : "active:scale-[0.97]";
  if (!onPress) return <View className={twMerge(CARD, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={twMerge(CARD, whenPressed, className)}
      {...props}
    />
  );
}
