import "./polyfills";
import "./global.css";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentProps, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ScopedTheme } from "uniwind";

import { AppContext, useSetting } from "@/hooks/use-app";
import { FONT_FILES } from "@/lib/fonts";

import type { App } from "./create-app";

void preventAutoHideAsync();

interface RootProps {
  app: App;
  routes: ComponentProps<typeof ExpoRoot>["context"];
  /** The route to start on, in place of the link that opened the app. */
  location?: string;
}

function Theme({ children }: { children: ReactNode }): ReactNode {
  return <ScopedTheme theme={useSetting("nightMode") ? "night" : "dark"}>{children}</ScopedTheme>;
}

/** Keep changing state out of it: each render of `ExpoRoot` rebuilds the routes and remounts every screen. */
export function Root({ app, routes, location }: RootProps): ReactNode {
  // A new release starts afresh, since the types of its replies may differ.
  const persistOptions = { ...app.queryPersistence.options, buster: Constants.expoConfig?.version };
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // The system's fonts will do if ours fail.
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppContext value={app}>
      <PersistQueryClientProvider client={app.queryClient} persistOptions={persistOptions}>
        <Theme>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ExpoRoot context={routes} location={location} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </Theme>
      </PersistQueryClientProvider>
    </AppContext>
  );
}
