import { z } from "zod";

/** Catalog numbers passed five digits in 2026, and the catalog's format allows nine. */
export const NoradId = z.int().min(1).max(999_999_999);

export const Instant = z.iso.datetime({
  offset: true,
  error: "Write a real time with its zone, such as 2027-01-02T21:00:00Z.",
});

/** A whole number in a path or query. `z.coerce.number()` would read "25.000" as 25, and "" as 0. */
export function integerParam(schema: z.ZodNumber): z.ZodType<number, unknown> {
  return z.preprocess((value, check) => {
    if (typeof value !== "string") return value;
    if (!/^\d+$/.test(value.trim())) check.addIssue("Write a whole number, in digits only.");
    return Number(value);
  }, schema);
}

/** One line that a person typed. Control characters are refused: PostgreSQL cannot store NUL. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string("Give some text.")
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), "Leave out control characters.");
}

export const ObjectParams = z.object({ id: integerParam(NoradId) });

export const PageQuery = z.object({
  limit: integerParam(z.int().min(1).max(100)).default(50),
  offset: integerParam(z.int().min(0).max(1_000_000)).default(0),
});
export type PageQuery = z.infer<typeof PageQuery>;

export const NextOffset = z
  .int()
  .nullable()
  .describe("Where the next page starts, if there is one.");
