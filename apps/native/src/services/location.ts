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

function awaitFreshPosition(): Promise<LocationObject | null> {
  return Promise.race([
    // Dark skies are far from masts and Wi-Fi, where only this accuracy turns the GPS on.
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
  ]);
}

async function readFix(): Promise<Fix | null> {
  const position =
    (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ?? (await awaitFreshPosition());
  if (!position) return null;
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
