import createClient, { type Client } from "openapi-fetch";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Network } from "@/services/network";
import type { Services } from "@/services/services";
import type { paths } from "@skyglint/api/openapi.generated";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { ApiError } from "./api-error";
import { type BackoffStore, createBackoffStore } from "./backoff";

const FIRST_BYTE_TIMEOUT_MS = 15 * SECOND_MS;
/** Long enough for the whole catalog on a poor connection. */
const LAST_BYTE_TIMEOUT_MS = 3 * MINUTE_MS;

export interface Api extends Client<paths> {
  baseUrl: string;
  /** Whether the latest request got an answer. The phone's own network state is not to be trusted. */
  connection: StoreApi<{ reachable: boolean }>;
  /** Calls `listener` each time that the server answers after having been unreachable. */
  onReachable(listener: () => void): () => void;
  backoffs: BackoffStore;
}

async function sendWithTimeouts(network: Network, request: Request): Promise<Response> {
  const firstByte = new AbortController();
  const timer = setTimeout(() => firstByte.abort(), FIRST_BYTE_TIMEOUT_MS);
  const limits = [request.signal, firstByte.signal, AbortSignal.timeout(LAST_BYTE_TIMEOUT_MS)];
  try {
    return await network.fetch(request, { signal: AbortSignal.any(limits) });
  } finally {
    clearTimeout(timer);
  }
}

export function createApi({ apiUrl: baseUrl, clock, network }: Services): Api {
  const connection = createStore(() => ({ reachable: true }));

  async function sendAndObserve(request: Request): Promise<Response> {
    const response = await sendWithTimeouts(network, request).catch(() => null);
    // A request that the app itself cancelled says nothing about the server.
    if (!request.signal.aborted) connection.setState({ reachable: response !== null });
    if (!response) throw new ApiError(null);
    return response;
  }

  function onReachable(listener: () => void): () => void {
    return connection.subscribe(({ reachable }, previous) => {
      if (reachable && !previous.reachable) listener();
    });
  }

  const client = createClient<paths>({ baseUrl, fetch: sendAndObserve });
  const backoffs = createBackoffStore(clock);
  client.use(backoffs.middleware);
  return { ...client, baseUrl, connection, onReachable, backoffs };
}
