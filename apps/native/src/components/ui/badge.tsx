import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";

import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

const TONES = {
  muted: { box: "bg-muted/12", text: "text-muted" },
  glint: { box: "bg-glint/12", text: "text-glint" },
  good: { box: "bg-good/12", text: "text-good" },
  warning: { box: "bg-warning/12", text: "text-warning" },
  danger: { box: "bg-danger/12", text: "text-danger" },
};

export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  className?: string;
}

export function Badge({ label, tone = "muted", icon, className }: BadgeProps): ReactNode {
  const { box, text } = TONES[tone];
  return (
    <View
      className={twMerge("flex-row items-center gap-1 rounded-full px-2 py-0.5", box, className)}
    >
      {icon && <Icon icon={icon} size={13} colour={tone} />}
      <Text variant="caption" className={twMerge("font-medium", text)}>
        {label}
      </Text>
    </View>
  );
}
