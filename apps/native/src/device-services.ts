import { deviceCamera } from "@/services/camera";
import { deviceClock } from "@/services/clock";
import { startCrashReporter } from "@/services/crash-reporter";
import { deviceDialogs } from "@/services/dialogs";
import { deviceLifecycle } from "@/services/lifecycle";
import { deviceLocalization } from "@/services/localization";
import { deviceLocation } from "@/services/location";
import { startMotion } from "@/services/motion";
import { deviceNetwork } from "@/services/network";
import { startNotifications } from "@/services/notifications";
import { deviceSecrets } from "@/services/secrets";
import type { Services } from "@/services/services";
import { openStorage } from "@/services/storage";
import { deviceSystem } from "@/services/system";

export function createDeviceServices(apiUrl: string): Services {
  const crashReporter = startCrashReporter();
  const storage = openStorage("app");
  return {
    apiUrl,
    camera: deviceCamera,
    catalogStorage: openStorage("catalog"),
    clock: deviceClock,
    crashReporter,
    dialogs: deviceDialogs,
    lifecycle: deviceLifecycle,
    localization: deviceLocalization,
    location: deviceLocation,
    motion: startMotion(deviceLifecycle),
    network: deviceNetwork,
    notifications: startNotifications(storage, crashReporter),
    secrets: deviceSecrets,
    storage,
    system: deviceSystem,
  };
}
