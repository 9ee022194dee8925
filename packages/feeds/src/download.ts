import getStream from "get-stream";

import type { FeedContext } from "./settings";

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
export class UnexpectedReplyError extends Error {
  readonly status: number;
  readonly retryAfterS: number | null;

  constructor(provider: string, reply: Reply) {
    super(`${provider} sent an unexpected reply with status ${reply.status}`);
    this.status = reply.status;
    this.retryAfterS = Number(reply.headers.get("Retry-After")) || null;
  }
}

/** Gives `request` a signal that aborts after `timeoutMs`, or as soon as one of `signals` does. */
export async function withAbortTimeout<Result>(
  { peer, timeoutMs, signals }: { peer: string; timeoutMs: number; signals: AbortSignal[] },
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`${peer} did not answer in time`)),
    timeoutMs,
  );
  return request(AbortSignal.any([...signals, timeout.signal])).finally(() => clearTimeout(timer));
}

/** Fetches a reply of any status, within the time and size limits. */
export async function download(
  { feeds, stopSignal }: FeedContext,
  url: string,
  options: DownloadOptions,
): Promise<Reply> {
  const timeoutMs = Math.min(feeds.timeoutMs, options.timeoutMs ?? Infinity);
  const limits = { peer: new URL(url).host, timeoutMs, signals: [stopSignal] };
  return withAbortTimeout(limits, async (signal) => {
    const { status, headers, body } = await fetch(url, {
      headers: { "User-Agent": feeds.userAgent, ...options.headers },
      redirect: options.redirect,
      signal,
    });
    const text = body ? await getStream(body, { maxBuffer: options.maxBytes }) : "";
    return { status, headers, text };
  });
}

/** Fetches a body, and throws unless the status is 200. */
export async function downloadText(
  context: FeedContext,
  url: string,
  options: DownloadOptions,
): Promise<string> {
  const reply = await download(context, url, options);
  if (reply.status !== 200) throw new UnexpectedReplyError(new URL(url).host, reply);
  return reply.text;
}
