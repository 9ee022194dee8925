import { type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

/** A moment in time, at the precision of a JavaScript `Date`. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}
