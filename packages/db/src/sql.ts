import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { type PgTable, type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";
import { chunk } from "es-toolkit";

import type { Executor } from "./client";

const MAX_ROWS_PER_DELETE = 10_000;

/** Splits rows so that building no one statement keeps requests waiting. */
export function inBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, 1000);
}

/**
 * Rows as a query to insert from, sent as one JSON parameter, where `values()` would spend seconds
 * of an import making a parameter of every cell. A field that is left out is null, not its default.
 */
export function asRecordset<Table extends PgTable>(
  table: Table,
  rows: Partial<Table["$inferInsert"]>[],
): SQL {
  const fields = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as (${sql.join(fields, sql`, `)})`;
}

/** Like `inArray`, for a list that may be too long to have a parameter for each value. */
export function isAmong(value: SQLWrapper, list: readonly (number | string)[]): SQL<boolean> {
  return sql`(${value} = any(${sql.param(list)}))`;
}

/** An upsert's `set`, taking these fields from the `excluded` row. */
export function excludedValues<Field extends string>(fields: readonly Field[]): Record<Field, SQL> {
  const entries = fields.map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]);
  return Object.fromEntries(entries);
}

/** Deletes in statements short enough for the statement timeout, however many rows match. */
export async function deleteInBatches(db: Executor, table: PgTable, where: SQL): Promise<void> {
  const batch = sql`select ctid from ${table} where ${where} limit ${MAX_ROWS_PER_DELETE}`;
  const { rowCount } = await db.delete(table).where(sql`ctid = any(array(${batch}))`);
  if (rowCount) await deleteInBatches(db, table, where);
}

/** A moment in time, at the precision of a JavaScript `Date`. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}
