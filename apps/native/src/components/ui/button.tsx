import type { ReactNode } from "react";
import { View } from "react-native";

import type { Action } from "@/hooks/use-action";
import type { ColourName } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";

import { type Glyph, Icon } from "./icon";
import { Spinner } from "./loading";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

const VARIANTS = {
  primary: { box: "bg-glint", text: "text-on-glint", colour: "on-glint" },
  secondary: { box: "border border-edge bg-raised", text: "text-ink", colour: "ink" },
  plain: { box: "px-3", text: "text-glint", colour: "glint" },
  danger: { box: "border border-danger/30 bg-danger/10", text: "text-danger", colour: "danger" },
} as const;

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  /** A screen has one primary button at most. */
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** Shows a spinner, and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { box, text, colour } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={twMerge(
        "border-continuous min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-5 py-2 active:opacity-70",
        box,
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {busy ? <Spinner colour={colour} /> : icon && <Icon icon={icon} colour={colour} />}
      <Text variant="row" className={twMerge("shrink text-center font-medium", text)}>
        {label}
      </Text>
    </Pressable>
  );
}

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
