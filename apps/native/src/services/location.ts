import { withTimeout } from "es-toolkit";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { adaptPermission, type Permission } from "./permission";

const RECENT_FIX_MS = 5 * MINUTE_MS;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;

export interface Fix {
  latDeg: number;
  lonDeg: number;
  heightM: number;
  /** The user allows only a rough position, which can be 20 km off. */
  approximate: boolean;
}

export interface Location {
  permission: Permission;
  /** Gives null if location is switched off or no fix comes in time. */
  locate(): Promise<Fix | null>;
}

function getFreshPosition(): Promise<LocationObject> {
  // Dark skies are far from masts and Wi-Fi, where only this accuracy turns the GPS on.
  return getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
}

async function readFix(): Promise<Fix> {
  const position =
    (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
    (await withTimeout(getFreshPosition, FIX_TIMEOUT_MS));
  const { ios, android } = await getForegroundPermissionsAsync();
  return {
    latDeg: position.coords.latitude,
    lonDeg: position.coords.longitude,
    heightM: position.coords.altitude ?? 0,
    approximate: ios?.accuracy === "reduced" || android?.accuracy === "coarse",
  };
}

export const deviceLocation: Location = {
  permission: adaptPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  locate: () => readFix().catch(() => null),
};
