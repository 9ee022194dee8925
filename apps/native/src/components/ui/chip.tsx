import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";

import { type Glyph, Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

export interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: Glyph;
  /** In place of an icon, such as a coloured dot. */
  leading?: ReactNode;
  /** Shows a cross, and reads as "Remove …". */
  removable?: boolean;
}

/** A 36-point pill inside a 44-point target, so wrapped rows need no gap between them. */
export function Chip({ label, onPress, selected, icon, leading, removable }: ChipProps): ReactNode {
  const colour = selected ? "glint" : "muted";
  return (
    <Pressable
      role="button"
      aria-label={removable ? `Remove ${label}` : label}
      aria-selected={selected}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className="max-w-full min-w-11 py-1 active:opacity-70"
    >
      <View
        className={twMerge(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
          selected ? "border-glint/70 bg-raised" : "border-line bg-surface/90",
        )}
      >
        {icon ? <Icon icon={icon} size={16} colour={colour} /> : leading}
        <Text numberOfLines={1} className={twMerge("shrink font-medium", selected && "text-glint")}>
          {label}
        </Text>
        {removable && <Icon icon={IconX} size={14} colour={colour} />}
      </View>
    </Pressable>
  );
}
