import { NavigationBar } from "expo-navigation-bar";
import { Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { startBackgroundTasks } from "@/background-tasks";
import { useNavigationTheme } from "@/components/navigation/use-navigation-theme";
import { ToastHost } from "@/components/ui/toast-host";
import { useApp, useSetting } from "@/hooks/use-app";
import { useOpenNotification } from "@/hooks/use-notifications";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

// A link that opens a modal from cold gets the tabs beneath it, so that closing it leads home.
export const unstable_settings = { anchor: "(tabs)" };

/** It follows the navigator, since the tap that started the app is reported at once. */
function BackgroundWork(): null {
  const app = useApp();
  const openNotification = useEffectEvent(useOpenNotification());
  useEffect(() => startBackgroundTasks(app), [app]);
  useEffect(() => app.notifications.onTap((url) => openNotification(url)), [app]);
  return null;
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
