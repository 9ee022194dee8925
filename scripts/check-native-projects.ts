// Generates both native projects for each kind of build, and looks for faults that would otherwise
// show only in Xcode, in Gradle or on a phone.

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";

import { APP_FOLDER, runExpo } from "./run-expo";

interface Build {
  name: string;
  /** What its developer adds to the app's folder. */
  files: Record<string, string>;
  hasPaidEntitlements: boolean;
  hasFirebase: boolean;
}

const API_SETTING = "EXPO_PUBLIC_API_URL=https://api.skyglint.test";
const PAID_ENTITLEMENTS = [
  "aps-environment",
  "com.apple.developer.usernotifications.time-sensitive",
];

const BUILDS: Build[] = [
  { name: "development", files: {}, hasPaidEntitlements: false, hasFirebase: false },
  {
    name: "release",
    files: { ".env": API_SETTING },
    hasPaidEntitlements: true,
    hasFirebase: false,
  },
  {
    name: "release with Firebase",
    files: {
      ".env": [
        API_SETTING,
        "GOOGLE_SERVICES_JSON=./google-services.json",
        "GOOGLE_SERVICES_PLIST=./GoogleService-Info.plist",
      ].join("\n"),
      "google-services.json": "{}",
      "GoogleService-Info.plist": '<plist version="1.0"><dict></dict></plist>',
    },
    hasPaidEntitlements: true,
    hasFirebase: true,
  },
];

function isSource(path: string): boolean {
  return !/^(\.|ios$|android$)/.test(relative(APP_FOLDER, path));
}

/** A copy leaves the developer's own settings and native projects alone. */
function copyApp(root: string, files: Build["files"]): string {
  const app = join(root, "app");
  cpSync(APP_FOLDER, app, { recursive: true, filter: isSource });
  symlinkSync(join(APP_FOLDER, "../../node_modules"), join(root, "node_modules"));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(app, name), text);
  return app;
}

/** Asks as Gradle and CocoaPods do: from the native project, and not through Expo's own command. */
function listLinkedPackages(app: string, platform: string): string[] {
  const autolinker = ["--eval", "require('expo/bin/autolinking')", "expo-modules-autolinking"];
  const args = [...autolinker, "react-native-config", "--platform", platform, "--json"];
  const json = execFileSync(process.execPath, args, { cwd: join(app, platform), encoding: "utf8" });
  return Object.keys(JSON.parse(json).dependencies);
}

function listEntitlements(app: string): string[] {
  const plist = readFileSync(join(app, "ios/Skyglint/Skyglint.entitlements"), "utf8");
  return Array.from(plist.matchAll(/<key>(.+?)<\/key>/g), ([, key]) => key!).sort();
}

function checkProjects(app: string, { name, hasPaidEntitlements, hasFirebase }: Build): void {
  function expectIn(file: string, text: string, isExpected = true): void {
    const isFound = readFileSync(join(app, file), "utf8").includes(text);
    assert.equal(isFound, isExpected, `${name}: ${file} ${isFound ? "holds" : "lacks"} ${text}`);
  }

  expectIn("ios/Skyglint/Info.plist", "<key>UIApplicationSceneManifest</key>");
  expectIn("ios/Skyglint/AppDelegate.swift", "ExpoReactNativeFactoryProvider");
  assert.deepEqual(
    listEntitlements(app),
    hasPaidEntitlements ? PAID_ENTITLEMENTS : [],
    `${name}: iOS has the wrong entitlements`,
  );
  expectIn(
    "android/app/src/main/res/values/strings.xml",
    'supportsRTL" translatable="false">false',
  );

  expectIn("ios/Skyglint/AppDelegate.swift", "FirebaseApp.configure()", hasFirebase);
  expectIn("ios/Skyglint.xcodeproj/project.pbxproj", "GoogleService-Info.plist", hasFirebase);
  expectIn("ios/Podfile.properties.json", '"ios.useFrameworks": "dynamic"', hasFirebase);
  expectIn("android/app/build.gradle", "com.google.gms.google-services", hasFirebase);
  expectIn("android/app/build.gradle", "com.google.firebase.crashlytics", hasFirebase);
  for (const platform of ["ios", "android"]) {
    assert.deepEqual(
      listLinkedPackages(app, platform)
        .filter((linked) => linked.includes("firebase"))
        .sort(),
      hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : [],
      `${name}: ${platform} links the wrong Firebase packages`,
    );
  }
}

// The shell's own settings would override each build's `.env`.
for (const name of ["EXPO_PUBLIC_API_URL", "GOOGLE_SERVICES_JSON", "GOOGLE_SERVICES_PLIST"])
  delete process.env[name];

for (const build of BUILDS) {
  const root = mkdtempSync(join(tmpdir(), "skyglint-prebuild-"));
  try {
    const app = copyApp(root, build.files);
    runExpo(["prebuild", "--no-install"], app);
    checkProjects(app, build);
    console.log(`${build.name}: both native projects are as they should be`);
  } finally {
    rmSync(root, { recursive: true, force: true });
  }
}
