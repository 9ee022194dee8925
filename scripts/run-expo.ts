import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
export const APP_FOLDER = fileURLToPath(new URL("../apps/native", import.meta.url));

/** Runs an Expo command on the production app, with no internet, and gives what it printed. */
export function runExpo(args: string[], folder = APP_FOLDER): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: folder,
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}
