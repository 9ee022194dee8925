import getStream from "get-stream";

import type { Feeds } from "./settings";

export const MEGABYTE = 1_000_000;

export interface DownloadOptions extends Pick<RequestInit, "redirect"> {
  maxBytes: number;
  headers?: Record<string, string>;
  /** For a request that a user is waiting on. It can only shorten the usual timeout. */
  timeoutMs?: number;
}

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

/** A provider answered, but not with what we asked for. */
export class UnexpectedReply extends Error {
  readonly status: number;
  readonly retryAfterS: number | null;

  constructor(provider: string, reply: Reply) {
    super(`${provider} sent an unexpected reply with status ${reply.status}`);
    this.status = reply.status;
    this.retryAfterS = Number(reply.headers.get("Retry-After")) || null;
  }
}

/** Fetches a reply of any status, within the time and size limits. */
export async function download(
  feeds: Feeds,
  url: string,
  options: DownloadOptions,
): Promise<Reply> {
  // Node 20 can collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`${new URL(url).host} did not answer in time`)),
    Math.min(feeds.timeoutMs, options.timeoutMs ?? Infinity),
  );
  try {
    const { status, headers, body } = await fetch(url, {
      headers: { "User-Agent": feeds.userAgent, ...options.headers },
      redirect: options.redirect,
      signal: AbortSignal.any([feeds.stopSignal, timeout.signal]),
    });
    const text = body ? await getStream(body, { maxBuffer: options.maxBytes }) : "";
    return { status, headers, text };
  } finally {
    clearTimeout(timer);
  }
}

/** Fetches a body, and throws unless the status is 200. */
export async function downloadText(
  feeds: Feeds,
  url: string,
  options: DownloadOptions,
): Promise<string> {
  const reply = await download(feeds, url, options);
  if (reply.status !== 200) throw new UnexpectedReply(new URL(url).host, reply);
  return reply.text;
}
