import { type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { chunk } from "es-toolkit";

/** Splits rows so that one statement stays under PostgreSQL's 65,535 parameters. */
export function inBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, 1000);
}

/** An upsert's `set`, taking these fields from the row that was offered. */
export function offeredValues<Field extends string>(fields: readonly Field[]): Record<Field, SQL> {
  const entries = fields.map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]);
  return Object.fromEntries(entries);
}
