import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const DEV_APP_FOLDER = fileURLToPath(new URL("app", import.meta.url));

export interface ExpoOptions {
  port: number;
  apiPort: number;
  clockOffsetMs: number;
  dataSource: string;
}

/** Serves the app's dev entry, to a phone's development build and to a browser. */
export function startExpo(options: ExpoOptions): ChildProcess {
  const args = ["start", "--dev-client", "--scheme", "skyglint", "--port", String(options.port)];
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_APP_FOLDER,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Otherwise Expo prepares its desktop debugger, which needs a display.
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: "1" }),
      EXPO_PUBLIC_API_PORT: String(options.apiPort),
      EXPO_PUBLIC_CLOCK_OFFSET_MS: String(options.clockOffsetMs),
      EXPO_PUBLIC_DATA_SOURCE: options.dataSource,
    },
  });
}
