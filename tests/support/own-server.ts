import { onTestFinished } from "vitest";

import { startTestServer } from "./server";
import { borrowDatabase } from "./spare-databases";

/** A test server that stops when the running test ends. */
export async function startOwnServer(options = {}) {
  const databaseUrl = options.databaseUrl ?? (await borrowDatabase());
  const server = await startTestServer({ ...options, databaseUrl });
  onTestFinished(() => server.stop());
  return server;
}
