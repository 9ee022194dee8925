import { z } from "zod";

/** Every way in which the API refuses a request, with its HTTP status. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  wrong_code: 400,
  signed_out: 401,
  not_found: 404,
  already_checked_in: 409,
  already_exists: 409,
  handle_taken: 409,
  limit_reached: 409,
  too_large: 413,
  aim_mismatch: 422,
  clock_wrong: 422,
  handle_not_allowed: 422,
  missed: 422,
  not_overhead: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const RefusalBody = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe("A sentence that is fit to show to the user."),
  })
  .meta({ id: "Refusal" });
export type RefusalBody = z.infer<typeof RefusalBody>;
