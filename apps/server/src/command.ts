import { Refusal } from "@skyglint/core/refusal";
import { ConnectionError } from "@skyglint/db/errors";

import { type Config, ConfigError, readConfig } from "./config";

/** Runs one of the operator's commands. A usage error gets a message and no stack trace. */
export async function runCommand(command: (config: Config) => Promise<void>): Promise<void> {
  try {
    await command(readConfig(process.env));
  } catch (error) {
    const isUsageError =
      error instanceof ConfigError || error instanceof ConnectionError || error instanceof Refusal;
    if (!isUsageError) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}
