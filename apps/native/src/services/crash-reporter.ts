import Constants from "expo-constants";

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

export interface CrashReporter {
  /** The message is uploaded, so it must hold no handle, address or position. */
  report(error: unknown): void;
}

export function startCrashReporter(): CrashReporter {
  // A build without Google's files links no Firebase code, and importing it there would throw.
  if (!Constants.expoConfig?.extra?.hasFirebase) return { report() {} };

  const recorder = import("@react-native-firebase/crashlytics").then((firebase) => {
    // This call also installs the handler for uncaught errors.
    const crashlytics = firebase.getCrashlytics();
    return (error: Error) => firebase.recordError(crashlytics, error);
  });

  function report(thrown: unknown): void {
    const error = thrown instanceof Error ? thrown : new Error(`A ${typeof thrown} was thrown`);
    // A failed request is no fault of the app's, and the server's message may name a player.
    if (error.name === "ApiError") return;
    void recorder.then((record) => record(error));
  }

  // Hermes has promises of its own, whose unhandled rejections Crashlytics would never hear of.
  void recorder.then(() =>
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_, reason) => report(reason),
    }),
  );
  return { report };
}
