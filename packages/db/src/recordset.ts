import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/**
 * Whole rows as a query to insert from, sent as one JSON parameter. For a catalog's worth of rows,
 * `values()` keeps the event loop busy for seconds making a parameter of every cell.
 */
export function asRecordset<Table extends PgTable>(
  table: Table,
  rows: Table["$inferSelect"][],
): SQL {
  const fields = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as (${sql.join(fields, sql`, `)})`;
}
