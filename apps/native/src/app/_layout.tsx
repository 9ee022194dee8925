import { NavigationBar } from "expo-navigation-bar";
import { Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { startBackgroundTasks } from "@/background-tasks";
import { ToastHost } from "@/components/ui/toast-host";
import { useApp, useSetting } from "@/hooks/use-app";
import { useColours } from "@/hooks/use-colours";
import { useOpenNotification } from "@/hooks/use-notifications";
import { FONTS } from "@/lib/fonts";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/error-screens";

// A link that opens a modal from cold gets the tabs beneath it, so that closing it leads home.
export const unstable_settings = { anchor: "(tabs)" };

const REGULAR = { fontFamily: FONTS.sans, fontWeight: "normal" } as const;
const MEDIUM = { fontFamily: FONTS.medium, fontWeight: "normal" } as const;

/** Mounted after the navigator, since a notification that launched the app navigates at once. */
function BackgroundWork(): null {
  const app = useApp();
  const openNotification = useEffectEvent(useOpenNotification());
  useEffect(() => startBackgroundTasks(app), [app]);
  useEffect(() => app.notifications.onTap((url) => openNotification(url)), [app]);
  return null;
}

function useNavigationTheme(): Theme {
  const { ground, ink, line, glint } = useColours();
  return {
    dark: true,
    colors: {
      background: ground,
      card: ground,
      text: ink,
      border: line,
      primary: glint,
      notification: glint,
    },
    fonts: { regular: REGULAR, medium: MEDIUM, bold: MEDIUM, heavy: MEDIUM },
  };
}

export default function RootLayout(): ReactNode {
  const theme = useNavigationTheme();
  const onboarded = useSetting("onboarded");
  const nightMode = useSetting("nightMode");
  return (
    <ThemeProvider value={theme}>
      {/* The system's bars cannot turn red. */}
      <StatusBar style="light" hidden={nightMode} />
      <NavigationBar style="light" hidden={nightMode} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
        <Stack.Screen name="(details)" options={{ presentation: "modal" }} />
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" options={{ animation: "fade" }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <BackgroundWork />
    </ThemeProvider>
  );
}
