import Constants from "expo-constants";
import type { ReactNode } from "react";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { refreshWhileClosed } from "@/background-tasks";
import { createApp } from "@/create-app";
import { Root } from "@/root";
import { routes } from "@/routes";
import { createDeviceServices } from "@/services/device-services";

import { DataMark } from "./data-mark";
import { API_PORT, CLOCK_OFFSET_MS, shiftClock } from "./launch";
import { keepOnRealTime } from "./real-time-notifications";

// The API runs on the machine that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const device = createDeviceServices(`http://${hostname}:${API_PORT}`);
const app = createApp({
  ...device,
  notifications: keepOnRealTime(device.notifications, CLOCK_OFFSET_MS),
  clock: shiftClock(device.clock, CLOCK_OFFSET_MS),
});
app.backgroundRefresh.onWake(() => refreshWhileClosed(app));

export function PhoneApp(): ReactNode {
  return (
    <>
      <Root app={app} routes={routes} />
      <DataMark top={(initialWindowMetrics?.insets.top ?? 0) - 6} />
    </>
  );
}
