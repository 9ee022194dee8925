import type { BackgroundRefresh } from "./background-refresh";
import type { Camera } from "./camera";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crash-reporter";
import type { Dialogs } from "./dialogs";
import type { Lifecycle } from "./lifecycle";
import type { Localization } from "./localization";
import type { Location } from "./location";
import type { Motion } from "./motion";
import type { Network } from "./network";
import type { Notifications } from "./notifications";
import type { Secrets } from "./secrets";
import type { Speech } from "./speech";
import type { Storage } from "./storage";
import type { System } from "./system";

/** Everything outside the app that it depends on. The entry point hands these to `createApp`. */
export interface Services {
  apiUrl: string;
  backgroundRefresh: BackgroundRefresh;
  camera: Camera;
  /** Megabytes that are replaced daily, kept apart so that they do not inflate `storage`. */
  catalogStorage: Storage;
  clock: Clock;
  crashReporter: CrashReporter;
  dialogs: Dialogs;
  lifecycle: Lifecycle;
  localization: Localization;
  location: Location;
  motion: Motion;
  network: Network;
  notifications: Notifications;
  secrets: Secrets;
  speech: Speech;
  storage: Storage;
  system: System;
}
