import type { PageQuery } from "@skyglint/api/fields";

export interface Page<Row> {
  rows: Row[];
  nextOffset: number | null;
}

/** Reads one row past the page, which tells whether another page follows without a count. */
export async function readPage<Row>(
  { limit, offset }: PageQuery,
  select: (page: PageQuery) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await select({ limit: limit + 1, offset });
  return { rows: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}
