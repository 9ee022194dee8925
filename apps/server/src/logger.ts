import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

import { unwrapQueryError } from "@skyglint/db/errors";

/** Keeps to a few fields, since drivers attach rows and addresses to their errors. */
function describeError(thrown: unknown): object {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
