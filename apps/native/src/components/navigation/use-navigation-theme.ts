import type { Theme } from "expo-router";
import { useMemo } from "react";

import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

const regular = { fontFamily: FONTS.sans, fontWeight: "normal" } as const;
const medium = { fontFamily: FONTS.medium, fontWeight: "normal" } as const;

export function useNavigationTheme(): Theme {
  const { ground, ink, line, glint } = useColours();
  return useMemo(
    () => ({
      dark: true,
      colors: {
        background: ground,
        card: ground,
        text: ink,
        border: line,
        primary: glint,
        notification: glint,
      },
      fonts: { regular, medium, bold: medium, heavy: medium },
    }),
    [ground, ink, line, glint],
  );
}
