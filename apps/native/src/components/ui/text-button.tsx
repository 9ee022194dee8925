import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { twMerge } from "@/lib/classes";

import type { Action } from "./button";
import { Text } from "./text";

/** A small action that sits in a line of other things. */
export function TextButton({
  label,
  onPress,
  className,
}: Action & { className?: string }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={twMerge(
        "min-h-11 min-w-11 items-center justify-center px-2 active:opacity-60",
        className,
      )}
    >
      <Text className="text-glint font-medium">{label}</Text>
    </Pressable>
  );
}
