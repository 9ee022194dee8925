import Constants from "expo-constants";
import { NativeModules } from "react-native";

import { ApiError } from "@/lib/api-error";
import { startCrashReporter } from "@/services/crash-reporter";

const uploaded = [];
let rejectionTracker;

NativeModules.NativeRNFBTurboApp = {
  NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
  FIREBASE_RAW_JSON: "{}",
  addListener() {},
  removeListeners() {},
};
NativeModules.NativeRNFBTurboCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
  setAttribute: async () => {},
  recordErrorPromise: async ({ message }) => uploaded.push(message),
  crashWithStackPromise: async ({ message }) => uploaded.push(`Fatal: ${message}`),
};
globalThis.HermesInternal = {
  enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
};

const settle = () => new Promise((resolve) => setTimeout(resolve));

async function start({ hasFirebase = true } = {}) {
  Constants.expoConfig.extra = { hasFirebase };
  const reporter = startCrashReporter();
  await settle();
  return reporter;
}

async function takeUploads() {
  await settle();
  return uploaded.splice(0);
}

test("a build without Google's files uploads nothing", async () => {
  const reporter = await start({ hasFirebase: false });

  reporter.report(new Error("Broken"));

  expect(await takeUploads()).toEqual([]);
});

test("a reported error reaches Crashlytics", async () => {
  const reporter = await start();

  reporter.report(new Error("Broken"));

  expect(await takeUploads()).toEqual(["Broken"]);
});

test("an uncaught error reaches Crashlytics", async () => {
  await start();

  await ErrorUtils.getGlobalHandler()(new Error("Uncaught"), true);

  expect(await takeUploads()).toEqual(["Fatal: Uncaught"]);
});

test("an unhandled rejection of a Hermes promise reaches Crashlytics", async () => {
  await start();

  rejectionTracker.onUnhandled(1, new Error("Rejected"));

  expect(await takeUploads()).toEqual(["Rejected"]);
});

test("a failed request is not uploaded", async () => {
  const reporter = await start();

  reporter.report(new ApiError(null));

  expect(await takeUploads()).toEqual([]);
});

test("of a thrown value that is no error, only the type is uploaded", async () => {
  const reporter = await start();

  reporter.report("ada@example.test");

  expect(await takeUploads()).toEqual(["A string was thrown"]);
});
