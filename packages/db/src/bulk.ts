import { getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { chunk } from "es-toolkit";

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
  rows: Table["$inferInsert"][],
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

/** An upsert's `set`, taking these fields from the row that was offered. */
export function offeredValues<Field extends string>(fields: readonly Field[]): Record<Field, SQL> {
  const entries = fields.map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]);
  return Object.fromEntries(entries);
}
