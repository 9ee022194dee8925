import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

import { findFirebaseFiles, readColour } from "./build-settings";
import { version } from "./package.json";

const APP_ID = "app.skyglint";
const ground = readColour("ground");
const firebaseFiles = findFirebaseFiles();
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

/** With it, a reminder or sighting alert gets through a Focus. */
const TIME_SENSITIVE = "com.apple.developer.usernotifications.time-sensitive";

/** A free Apple account cannot sign a build that has either. expo-notifications adds the first. */
const withoutPaidEntitlements: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (mod) => {
    delete mod.modResults["aps-environment"];
    delete mod.modResults[TIME_SENSITIVE];
    return mod;
  });

const config: ExpoConfig = {
  name: "Skyglint",
  slug: "skyglint",
  scheme: "skyglint",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: ground,
  primaryColor: readColour("glint"),
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
    entitlements: { [TIME_SENSITIVE]: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: ground,
    },
    permissions: [
      // Without this, Android 12 and later read the motion sensors only five times a second.
      "android.permission.HIGH_SAMPLING_RATE_SENSORS",
      // Without this, a reminder can come an hour after its pass.
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CALENDAR",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 200, backgroundColor: ground },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Skyglint labels satellites over the camera’s view of the sky. Nothing is recorded.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-sensors",
      { motionPermission: "Skyglint senses which part of the sky your phone is aimed at." },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Skyglint uses your location to work out which satellites pass over you.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      "expo-notifications",
      { defaultChannel: "events", icon: "./assets/images/notification-icon.png" },
    ],
    "expo-background-task",
    // Only iOS 16 asks before it shows the event editor. The other three options drop every other prompt.
    [
      "expo-calendar",
      {
        calendarPermission: "Skyglint adds the passes that you choose to your calendar.",
        remindersPermission: false,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    // A right-to-left phone would mirror the labels, but not the sky under them.
    ["expo-localization", { supportsRTL: false }],
    // Built with Xcode 27, an app without scenes dies at launch. Keep this above Firebase's plugins:
    // edits run from the last plugin up, and this one removes the line that Firebase looks for.
    [
      "expo-build-properties",
      { ios: { enableSceneSupport: true, useFrameworks: firebaseFiles ? "dynamic" : undefined } },
    ],
    ...(firebaseFiles ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { apiUrl, hasFirebase: firebaseFiles !== null },
};

// A build that names no server is for `npm run dev`, which sends nothing through Apple.
export default apiUrl ? config : withoutPaidEntitlements(config);
