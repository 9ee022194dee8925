import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const APP_FOLDER = fileURLToPath(new URL("../apps/native", import.meta.url));

function runProgram(program: string, args: string[], folder: string): string {
  return execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve(program), ...args],
    {
      cwd: folder,
      encoding: "utf8",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );
}

/** Runs an Expo command on the production app, with no internet, and gives what it printed. */
export function runExpo(args: string[], folder = APP_FOLDER): string {
  return runProgram("expo/bin/cli", args, folder);
}

/** Gives the JSON by which a native build finds the libraries to link. */
export function runAutolinking(command: string, platform: string): string {
  return runProgram(
    "expo/bin/autolinking",
    [command, "--platform", platform, "--json"],
    APP_FOLDER,
  );
}
