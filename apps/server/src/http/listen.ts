import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

/** How long a request may take to arrive. Node's own limit is five minutes. */
const REQUEST_TIMEOUT_MS = 30_000;

export interface Listener {
  port: number;
  /** Gives the requests under way `graceMs` to finish, and then cuts them off. */
  close(graceMs: number): Promise<void>;
}

export async function listen(
  handle: Parameters<typeof getRequestListener>[0],
  address: { port: number; host?: string },
): Promise<Listener> {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, getRequestListener(handle));
  await once(server.listen(address), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs) {
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), "close");
      clearTimeout(cutOff);
    },
  };
}
