import { deviceBackgroundRefresh } from "./background-refresh";
import { deviceCamera } from "./camera";
import { createDeviceClock } from "./clock";
import { startCrashReporter } from "./crash-reporter";
import { deviceDialogs } from "./dialogs";
import { deviceLifecycle } from "./lifecycle";
import { deviceLocalization } from "./localization";
import { deviceLocation } from "./location";
import { startMotion } from "./motion";
import { deviceNetwork } from "./network";
import { startNotifications } from "./notifications";
import { deviceSecrets } from "./secrets";
import type { Services } from "./services";
import { deviceSpeech } from "./speech";
import { openStorage } from "./storage";
import { deviceSystem } from "./system";

export function createDeviceServices(apiUrl: string): Services {
  const crashReporter = startCrashReporter();
  const storage = openStorage("app");
  return {
    apiUrl,
    backgroundRefresh: deviceBackgroundRefresh,
    camera: deviceCamera,
    catalogStorage: openStorage("catalog"),
    clock: createDeviceClock(crashReporter),
    crashReporter,
    dialogs: deviceDialogs,
    lifecycle: deviceLifecycle,
    localization: deviceLocalization,
    location: deviceLocation,
    motion: startMotion(deviceLifecycle),
    network: deviceNetwork,
    notifications: startNotifications(storage, crashReporter),
    secrets: deviceSecrets,
    speech: deviceSpeech,
    storage,
    system: deviceSystem,
  };
}
