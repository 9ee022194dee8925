import type { ExpoConfig } from "expo/config";

import { firebaseFiles, readColour } from "./build-settings";
import { version } from "./package.json";

const APP_ID = "app.skyglint";
const ground = readColour("ground");

const FIREBASE_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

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
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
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
    ["expo-secure-store", { faceIDPermission: false }],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL, hasFirebase: firebaseFiles !== null },
};

export default config;
