import { onTestFinished } from "vitest";

import { startTestServer } from "./server";

/** A test server that stops when the running test ends. */
export async function startOwnServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}
