import type { CrashReporter } from "@/services/crash-reporter";
import { type ErrorCode, RefusalBody } from "@skyglint/api/errors";

const UNREACHABLE = "Skyglint cannot reach its server. Check your connection and try again.";
const UNEXPECTED = "Something went wrong. Try again in a moment.";

export interface Refusal extends RefusalBody {
  status: number;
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
  if (reply.response.ok) return reply.data as Data;

  const body = RefusalBody.safeParse(reply.error);
  throw new ApiError(body.success ? { ...body.data, status: reply.response.status } : null);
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

/** For work in the background, where a failed request is ordinary and anything else is a fault. */
export function reportUnexpected(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof ApiError)) crashReporter.report(error);
}
