import Constants from "expo-constants";

export interface CrashReporter {
  /** The message is uploaded, so it must hold no handle, address or position. */
  report(error: unknown): void;
}

export function startCrashReporter(): CrashReporter {
  // A build without Google's files links no Firebase code, and importing it there would throw.
  if (!Constants.expoConfig?.extra?.hasFirebase) return { report() {} };

  const reporter = import("@react-native-firebase/crashlytics").then((firebase) => {
    // This call also installs the handler for uncaught errors.
    const crashlytics = firebase.getCrashlytics();
    return (error: Error) => firebase.recordError(crashlytics, error);
  });
  return {
    report(thrown) {
      const error = thrown instanceof Error ? thrown : new Error(`A ${typeof thrown} was thrown`);
      void reporter.then((record) => record(error));
    },
  };
}
