import type { ReactNode } from "react";

import { twMerge } from "@/lib/classes";

import { type Glyph, Icon } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

const VARIANTS = {
  primary: { box: "bg-glint", text: "text-on-glint", colour: "on-glint" },
  secondary: { box: "border border-edge bg-raised", text: "text-ink", colour: "ink" },
  plain: { box: "px-3", text: "text-glint", colour: "glint" },
  danger: { box: "border border-danger/30 bg-danger/10", text: "text-danger", colour: "danger" },
} as const;

/** What an empty state, a banner or a heading offers. */
export interface Action {
  label: string;
  onPress(): void;
  /** Shows a spinner, and takes no presses. */
  busy?: boolean;
}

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
