import IconX from "@tabler/icons-react-native/IconX";
import { type NativeStackNavigationOptions, router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { IconButton } from "@/components/ui/button";
import { useSetting } from "@/hooks/use-app";
import { useColour } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

function useHeaderOptions(): NativeStackNavigationOptions {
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

function renderCloseButton(): ReactNode {
  return <IconButton icon={IconX} label="Close" onPress={router.back} />;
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

/** One modal holds every detail: the first has a close button, and those opened from it go back. */
export function ModalStack(): ReactNode {
  const headerOptions = useHeaderOptions();
  return (
    <Stack
      screenOptions={({ route, navigation }) => {
        const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
        return { ...headerOptions, headerLeft: depth > 0 ? undefined : renderCloseButton };
      }}
    />
  );
}
