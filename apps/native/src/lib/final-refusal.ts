import { ApiError } from "./api-error";
import { isTransientStatus } from "./backoff";

/** Whether sending the request again, later or after signing in, would be no use. */
export function isFinalRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.refusal?.status : undefined;
  return status !== undefined && status !== 401 && !isTransientStatus(status);
}
