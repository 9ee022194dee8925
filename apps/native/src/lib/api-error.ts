import { z } from "zod";

import type { CrashReporter } from "@/services/crash-reporter";
import { type ErrorCode, RefusalBody } from "@skyglint/api/errors";

import { isTransientStatus, readRetryAfterMs } from "./backoff";

const UNREACHABLE = "Skyglint cannot reach its server. Check your connection and try again.";
const UNEXPECTED = "Something went wrong. Try again in a moment.";

/** A newer server may have codes that this build lacks. */
const AnyRefusalBody = RefusalBody.extend({ code: z.string() });

/** For an error page that is not our server's, such as a proxy's. Even its 404 may be temporary. */
const BAD_GATEWAY = {
  status: 502,
  code: "unavailable",
  message: "Skyglint is unavailable just now. Try again shortly.",
};

export interface Refusal extends z.infer<typeof AnyRefusalBody> {
  status: number;
  /** Zero if the server named no wait. */
  retryAfterMs: number;
}

/** A request that failed. Its message is fit to show. */
export class ApiError extends Error {
  /** What the server answered, or null if it could not be reached. */
  readonly refusal: Refusal | null;

  constructor(refusal: Refusal | null) {
    super(refusal?.message ?? UNREACHABLE);
    this.name = "ApiError";
    this.refusal = refusal;
  }
}

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** The body of a successful reply. Anything else, a reply cut short included, is an `ApiError`. */
export async function unwrap<Data>(request: Promise<Reply<Data>>): Promise<Data> {
  const reply = await request.catch(() => null);
  if (!reply) throw new ApiError(null);
  const { data, error, response } = reply;
  // Android ends a broken download without an error, and the body is whatever had arrived.
  if (response.status === 200 && data === undefined) throw new ApiError(null);
  if (response.ok) return data as Data;

  const body = AnyRefusalBody.safeParse(error);
  const refusal = body.success ? { ...body.data, status: response.status } : BAD_GATEWAY;
  throw new ApiError({ ...refusal, retryAfterMs: readRetryAfterMs(response) });
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.refusal === null;
}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.refusal?.code === code;
}

/** A sentence for the user, whatever was thrown. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED;
}

/** For work in the background, where a failed request is ordinary and anything else is a bug. */
export function reportUnexpected(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof ApiError)) crashReporter.report(error);
}

/** Whether sending the request again, later or after signing in, would be no use. */
export function isFinalRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.refusal?.status : undefined;
  return status !== undefined && status !== 401 && !isTransientStatus(status);
}
