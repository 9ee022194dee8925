import { once } from "node:events";
import { createServer } from "node:http";
import { type AddressInfo, Server as TcpServer } from "node:net";

import { getRequestListener } from "@hono/node-server";

/** How long a request may take to arrive. Node's own limit is five minutes. */
const REQUEST_TIMEOUT_MS = 30_000;
/**
 * A request is lost if we close its connection while it is on its way, so the load balancer must
 * be the one to close. Google's waits longest, at ten minutes.
 */
const KEEP_ALIVE_TIMEOUT_MS = 620_000;
/** At a stop, the time that a connection in use has for a last request. */
const LINGER_MS = 1000;

export interface Listener {
  port: number;
  /** Gives the requests under way `graceMs` to finish, and then cuts them off. */
  close(graceMs: number): Promise<void>;
}

export async function listen(
  handle: Parameters<typeof getRequestListener>[0],
  address: { port: number; host?: string },
): Promise<Listener> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(async (request, bindings) => {
      const response = await handle(request, bindings);
      if (!server.listening) bindings.outgoing.setHeader("Connection", "close");
      return response;
    }),
  );
  let requestsInFlight = 0;
  server.on("request", (_, outgoing) => {
    requestsInFlight += 1;
    outgoing.on("close", () => (requestsInFlight -= 1));
  });

  async function close(graceMs: number): Promise<void> {
    const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
    const closeIdle = setInterval(() => {
      // Node counts a connection as idle while its reply is still being downloaded.
      if (requestsInFlight === 0) server.closeIdleConnections();
    }, LINGER_MS);
    // The HTTP server's own `close` would drop the idle connections at once.
    await once(TcpServer.prototype.close.call(server), "close");
    clearTimeout(cutOff);
    clearInterval(closeIdle);
  }

  await once(server.listen(address), "listening");
  return { port: (server.address() as AddressInfo).port, close };
}
