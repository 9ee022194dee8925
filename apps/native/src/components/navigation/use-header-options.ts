import type { NativeStackNavigationOptions } from "expo-router";

import { useColour } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

export function useHeaderOptions(): NativeStackNavigationOptions {
  const color = useColour("ink");
  return {
    // Each screen sets its own. Until then the router would show the name of its file.
    title: "",
    headerBackButtonDisplayMode: "minimal",
    headerShadowVisible: false,
    headerTintColor: color,
    headerTitleStyle: { color, fontFamily: FONTS.display, fontSize: 20 },
    headerLargeTitleStyle: { color, fontFamily: FONTS.display },
  };
}
