import type { Icon as TablerIcon } from "@tabler/icons-react-native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { type ColourName, useColour } from "@/hooks/use-colours";
import { MAX_FONT_SCALE } from "@/lib/fonts";

export type Glyph = TablerIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  colour?: ColourName;
}

/** Grows with the text beside it. Screen readers skip it. */
export function Icon({ icon: Drawing, size = 20, colour = "ink" }: IconProps): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const color = useColour(colour);
  return (
    <View aria-hidden>
      <Drawing size={size * scale} color={color} strokeWidth={1.75} />
    </View>
  );
}
