import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";

import { Pressable } from "./pressable";
import { Text } from "./text";

interface SegmentedControlProps<Value> {
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      className={twMerge(
        "border-continuous border-edge bg-surface flex-row rounded-xl border px-1",
        className,
      )}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            className="shrink grow py-1 active:opacity-70"
          >
            <View
              className={twMerge(
                "border-continuous min-h-9 justify-center rounded-lg px-2",
                selected && "bg-muted/15",
              )}
            >
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                className={twMerge(
                  "text-center font-medium",
                  selected ? "text-glint" : "text-muted",
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
