import "./polyfills";
import "./global.css";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentProps, type ReactNode, useEffect, useMemo } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ScopedTheme } from "uniwind";

import { ServicesContext } from "@/hooks/use-services";
import { useSetting } from "@/hooks/use-setting";
import { FONT_FILES } from "@/lib/fonts";
import { createPersistOptions, queryClientOf } from "@/lib/query-client";
import type { Services } from "@/services/services";

void preventAutoHideAsync();

interface RootProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>["context"];
  /** The route to start on, in place of the link that opened the app. */
  location?: string;
}

function Theme({ children }: { children: ReactNode }): ReactNode {
  return <ScopedTheme theme={useSetting("nightMode") ? "night" : "dark"}>{children}</ScopedTheme>;
}

/** Keep changing state out of it: each render of `ExpoRoot` rebuilds the routes and remounts every screen. */
export function Root({ services, routes, location }: RootProps): ReactNode {
  const persistOptions = useMemo(
    () => createPersistOptions(services, Constants.expoConfig?.version ?? ""),
    [services],
  );
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // The system's fonts will do if ours fail.
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClientOf(services)} persistOptions={persistOptions}>
        <Theme>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ExpoRoot context={routes} location={location} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </Theme>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
