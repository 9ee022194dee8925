import { omit } from "es-toolkit";

import type { Conjunction, ListedConjunction } from "@skyglint/api/events/conjunctions";
import type { PageQuery } from "@skyglint/api/fields";
import { selectHostIds } from "@skyglint/db/queries/catalog";
import {
  type ConjunctionRow,
  selectComingConjunctions,
  selectConjunction,
} from "@skyglint/db/queries/conjunctions";

import type { Context } from "../context";
import { type Page, readPage } from "../paging";
import { Refusal } from "../refusal";

function judgeStatus({ withdrawnAt, tca }: ConjunctionRow, now: Date): Conjunction["status"] {
  if (withdrawnAt) return "withdrawn";
  return tca > now ? "upcoming" : "past";
}

function toConjunction(row: ConjunctionRow, now: Date): Conjunction {
  return {
    ...omit(row, ["withdrawnAt", "favourite"]),
    tca: row.tca.toISOString(),
    status: judgeStatus(row, now),
  };
}

/** The coming ones, those of the favourites first. A docked favourite counts as its host. */
export async function listConjunctions(
  { db, clock }: Context,
  favouriteIds: number[],
  page: PageQuery,
): Promise<Page<ListedConjunction>> {
  const now = clock.now();
  const hostIds = await selectHostIds(db, favouriteIds);
  return readPage(page, async (range) => {
    const rows = await selectComingConjunctions(db, now, [...hostIds.values()], range);
    return rows.map((row) => ({ ...toConjunction(row, now), favourite: row.favourite }));
  });
}

export async function getConjunction({ db, clock }: Context, id: string): Promise<Conjunction> {
  const row = await selectConjunction(db, id);
  if (!row) throw new Refusal("not_found", "We no longer have a record of this close approach.");
  return toConjunction(row, clock.now());
}
