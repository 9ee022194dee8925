import type { Camera } from "@/services/camera";
import type { Clock } from "@/services/clock";
import type { Motion } from "@/services/motion";
import type { PermissionState } from "@/services/permission";

import {
  createStandInBackgroundRefresh,
  type StandInBackgroundRefresh,
} from "./background-refresh";
import { createStandInCameraView } from "./camera";
import { createStandInDialogs, type StandInDialogs } from "./dialogs";
import { createStandInLifecycle, type StandInLifecycle } from "./lifecycle";
import { createStandInLocalization, type StandInLocalization } from "./localization";
import { createStandInLocation, type StandInLocation } from "./location";
import { createStandInMotion, type StandInMotion } from "./motion";
import { createStandInNotifications, type StandInNotifications } from "./notifications";
import { createStandInPermission, type StandInPermission } from "./permission";
import { createStandInSpeech, type StandInSpeech } from "./speech";

export interface StandInPhone {
  backgroundRefresh: StandInBackgroundRefresh;
  camera: Camera & { permission: StandInPermission };
  dialogs: StandInDialogs;
  lifecycle: StandInLifecycle;
  localization: StandInLocalization;
  location: StandInLocation;
  motion: StandInMotion;
  notifications: StandInNotifications;
  speech: StandInSpeech;
}

/** The services that the browser preview and the screen tests have in common. */
export function createStandInPhone(platform: Motion["platform"], clock: Clock): StandInPhone {
  const motion = createStandInMotion(platform, clock);
  return {
    backgroundRefresh: createStandInBackgroundRefresh(),
    camera: {
      permission: createStandInPermission("askable"),
      View: createStandInCameraView(motion),
    },
    dialogs: createStandInDialogs(),
    lifecycle: createStandInLifecycle(),
    localization: createStandInLocalization(),
    location: createStandInLocation(),
    motion,
    notifications: createStandInNotifications(platform),
    speech: createStandInSpeech(),
  };
}

/** As a user does it: leave the app, change it in Settings, and come back. */
export function changePermission(
  phone: StandInPhone,
  name: "camera" | "location" | "notifications",
  state: PermissionState,
): void {
  phone.lifecycle.setActive(false);
  phone[name].permission.state = state;
  phone.lifecycle.setActive(true);
}
