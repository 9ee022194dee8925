import { useMemo, useState } from "react";
import { type LayoutChangeEvent, type LayoutRectangle, useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/lib/fonts";
import type { SkyFrame } from "@/lib/sky/label-placement";
import { createViewport } from "@skyglint/astro/pointing/projection";

interface MeasuredFrame {
  frame: SkyFrame;
  onViewLayout(event: LayoutChangeEvent): void;
  /** For the gap between the controls at the top and those at the bottom. */
  onGapLayout(event: LayoutChangeEvent): void;
}

export function useSkyFrame(): MeasuredFrame {
  const window = useWindowDimensions();
  const [view, setView] = useState<LayoutRectangle>();
  const [gap, setGap] = useState<LayoutRectangle>();

  const frame = useMemo(() => {
    const { width, height } = view ?? window;
    const top = gap?.y ?? 0;
    return {
      viewport: createViewport(width, height),
      clear: { left: 0, right: width, top, bottom: top + (gap?.height ?? height) },
      fontScale: Math.min(window.fontScale, MAX_FONT_SCALE),
    };
  }, [gap, view, window]);

  return {
    frame,
    onViewLayout: ({ nativeEvent }) => setView(nativeEvent.layout),
    onGapLayout: ({ nativeEvent }) => setGap(nativeEvent.layout),
  };
}
