// Libraries add permissions of their own accord. This fails if the app asks for one that it does not use.

import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";

import { dependencies } from "@skyglint/native/package.json";

import { runExpo } from "./run-expo";

const USED_ON_IOS = [
  // iOS 16 asks for it before it shows the event editor.
  "NSCalendarsUsageDescription",
  "NSCameraUsageDescription",
  // The development client's, which takes it out of release builds.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
];

const USED_ON_ANDROID = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "HIGH_SAMPLING_RATE_SENSORS",
  "INTERNET",
  "POST_NOTIFICATIONS",
  // Reminders are scheduled again when the phone restarts.
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

interface ManifestEntry {
  $: { "android:name": string; "tools:node"?: string };
}

function readLibraryPermissions(library: string): string[] {
  const manifest = new URL(
    `../node_modules/${library}/android/src/main/AndroidManifest.xml`,
    import.meta.url,
  );
  if (!existsSync(manifest)) return [];
  const entries = readFileSync(manifest, "utf8").matchAll(/<uses-permission[^>]*name="([^"]+)"/g);
  return Array.from(entries, ([, name]) => name!);
}

/** As Android's build does: the libraries' and the app's own, less those that the app removes. */
function mergePermissions(ownEntries: ManifestEntry[]): string[] {
  const names = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: entry } of ownEntries) {
    if (entry["tools:node"] === "remove") names.delete(entry["android:name"]);
    else names.add(entry["android:name"]);
  }
  return [...names];
}

const { _internal: built } = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
const { ios, android } = built.modResults;
const askedOnIos = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
const askedOnAndroid = mergePermissions(android.manifest.manifest["uses-permission"]);

assert.deepEqual(askedOnIos.sort(), USED_ON_IOS);
assert.deepEqual(askedOnAndroid.sort(), USED_ON_ANDROID);
// For refreshing alerts. Any other mode, such as location, would need Apple's approval.
assert.deepEqual(ios.infoPlist.UIBackgroundModes.sort(), ["fetch", "processing"]);
assert.deepEqual(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
  "com.expo.modules.backgroundtask.processing",
]);
console.log("The app asks only for the permissions that it uses.");
