import type { ReactNode } from "react";
import { G, Rect, Text } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

interface TagProps extends ScreenPoint {
  width: number;
  title: string;
  detail: string;
}

/** A label of two lines, centred on its position. */
export function Tag({ x, y, width, title, detail }: TagProps): ReactNode {
  const { raised, line, ink, muted } = useColours();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-width / 2} y={-27} width={width} height={54} rx={12} fill={raised} stroke={line} />
      <Text y={-4} textAnchor="middle" fontFamily={FONTS.medium} fontSize={15} fill={ink}>
        {title}
      </Text>
      <Text y={15} textAnchor="middle" fontFamily={FONTS.sans} fontSize={13} fill={muted}>
        {detail}
      </Text>
    </G>
  );
}
