import type { ReactNode } from "react";

import type { ColourName } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";

import { type Glyph, Icon } from "./icon";
import { Pressable } from "./pressable";

interface IconButtonProps {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** "floating" has a disc behind it, to stand over the globe, the camera or a picture. */
  variant?: "plain" | "floating";
  colour?: ColourName;
  selected?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  colour = "ink",
  selected,
  disabled,
  repeatable,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className={twMerge(
        "size-11 items-center justify-center rounded-full active:opacity-60",
        variant === "floating" && [
          "border-line bg-surface/90 border",
          selected && "border-glint/60",
        ],
        disabled && "opacity-40",
        className,
      )}
    >
      <Icon icon={icon} size={22} colour={selected ? "glint" : colour} />
    </Pressable>
  );
}
