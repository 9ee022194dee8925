import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";

import type { Action } from "./button";
import { Pressable } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

/** A small action that sits in a line of other things. */
export function TextButton({
  label,
  onPress,
  busy = false,
  className,
}: Action & { className?: string }): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      className={twMerge(
        "min-h-11 min-w-11 items-center justify-center px-2 active:opacity-60",
        className,
      )}
    >
      {/* The label keeps its room, so that the line beside it does not wrap anew. */}
      <Text className={twMerge("text-glint font-medium", busy && "opacity-0")}>{label}</Text>
      {busy && (
        <View className="absolute inset-0 justify-center">
          <Spinner colour="glint" />
        </View>
      )}
    </Pressable>
  );
}
