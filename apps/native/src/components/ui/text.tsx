import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { twMerge } from "@/lib/classes";
import { MAX_FONT_SCALE } from "@/lib/fonts";

const VARIANTS = {
  caption: "text-xs text-muted",
  body: "",
  muted: "text-muted",
  row: "text-base",
  section: "font-display text-xl",
  figure: "font-display text-2xl",
  title: "font-display text-3xl",
  mono: "font-mono",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = "body", className, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge("text-ink font-sans text-sm", VARIANTS[variant], className)}
      // iOS does not shrink a fixed line height, so the text would never fit and end up tiny.
      style={props.adjustsFontSizeToFit ? [{ lineHeight: undefined }, style] : style}
      {...props}
    />
  );
}
