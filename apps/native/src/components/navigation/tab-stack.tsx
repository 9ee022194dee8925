import { type NativeStackNavigationOptions, Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { useSetting } from "@/hooks/use-app";
import { useColour } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

import { useHeaderOptions } from "./use-header-options";

function useLargeTitleOptions(): NativeStackNavigationOptions {
  const ground = useColour("ground");
  const nightMode = useSetting("nightMode");
  if (Platform.OS !== "ios")
    return { headerTitleStyle: { fontFamily: FONTS.display, fontSize: 28 } };
  return {
    headerLargeTitleEnabled: true,
    headerLargeTitleShadowVisible: false,
    headerLargeStyle: { backgroundColor: "transparent" },
    headerTransparent: true,
    // The blur is grey, which would glow at night.
    headerBlurEffect: nightMode ? "none" : "systemChromeMaterialDark",
    headerStyle: { backgroundColor: nightMode ? ground : "transparent" },
    // iOS 26 would lay a blur of its own over the header's.
    scrollEdgeEffects: { top: "hidden", bottom: "hidden", left: "hidden", right: "hidden" },
  };
}

export function TabStack({ title }: { title: string }): ReactNode {
  const headerOptions = useHeaderOptions();
  const largeTitleOptions = useLargeTitleOptions();
  return (
    <Stack screenOptions={headerOptions}>
      <Stack.Screen name="index" options={{ ...largeTitleOptions, title }} />
    </Stack>
  );
}
