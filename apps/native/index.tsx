import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactNode } from "react";

import { refreshWhileClosed } from "@/background-tasks";
import { createApp } from "@/create-app";
import { Root } from "@/root";
import { routes } from "@/routes";
import { createDeviceServices } from "@/services/device-services";

// Through the app config: Metro would inline the variable, and keep an old value in its cache.
const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL: see apps/native/.env.example.");

const app = createApp(createDeviceServices(apiUrl));
app.backgroundRefresh.onWake(() => refreshWhileClosed(app));

function App(): ReactNode {
  return <Root app={app} routes={routes} />;
}

registerRootComponent(App);
