import createClient, { type Client } from "openapi-fetch";
import { createStore, type StoreApi } from "zustand/vanilla";

import { ApiError } from "@/lib/api-error";
import type { paths } from "@skyglint/api/openapi.generated";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

const FIRST_BYTE_TIMEOUT_MS = 15 * SECOND_MS;
/** Long enough for the whole catalog on a poor connection. */
const LAST_BYTE_TIMEOUT_MS = 3 * MINUTE_MS;

export type SendRequest = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

export interface Api extends Client<paths> {
  baseUrl: string;
  /** Whether the latest request got an answer. The phone's own network state is not to be trusted. */
  connection: StoreApi<{ reachable: boolean }>;
}

async function sendWithTimeouts(send: SendRequest, request: Request): Promise<Response> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), FIRST_BYTE_TIMEOUT_MS);
  const limits = [request.signal, silence.signal, AbortSignal.timeout(LAST_BYTE_TIMEOUT_MS)];
  try {
    return await send(request, { signal: AbortSignal.any(limits) });
  } finally {
    clearTimeout(timer);
  }
}

export function createApi(baseUrl: string, send: SendRequest): Api {
  const connection = createStore(() => ({ reachable: true }));

  async function sendAndObserve(request: Request): Promise<Response> {
    const response = await sendWithTimeouts(send, request).catch(() => null);
    // A request that the app itself cancelled says nothing about the server.
    if (!request.signal.aborted) connection.setState({ reachable: response !== null });
    if (!response) throw new ApiError(null);
    return response;
  }

  return { ...createClient<paths>({ baseUrl, fetch: sendAndObserve }), baseUrl, connection };
}
