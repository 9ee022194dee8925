import { compact } from "es-toolkit";

import type { NewsArticle, NewsArticleDetail, NewsPage, NewsQuery } from "@skyglint/api/news";
import { type LaunchRow, selectLaunchesByIds } from "@skyglint/db/queries/events/launches";
import {
  type ArticleRow,
  selectArticles,
  selectArticlesByIds,
  selectTaggedObjects,
} from "@skyglint/db/queries/news";

import type { Context } from "../context";
import { toLaunchSummary } from "../events/launches/read";
import { readPage } from "../paging";
import { Refusal } from "../refusal";

function listIds(launch: LaunchRow): string[] {
  return compact([launch.id, launch.formerId]);
}

/** Gives each tagged launch its present id, and leaves out those that would not open. */
function toArticle(row: ArticleRow, launches: LaunchRow[]): NewsArticle {
  const tagged = launches.filter((launch) =>
    listIds(launch).some((id) => row.launchIds.includes(id)),
  );
  return {
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    launchIds: tagged.map((launch) => launch.id),
  };
}

async function findIdsOfLaunch({ db }: Context, id: string): Promise<string[]> {
  const [launch] = await selectLaunchesByIds(db, [id]);
  return launch ? listIds(launch) : [id];
}

/** Latest first. */
export async function listNews(context: Context, query: NewsQuery): Promise<NewsPage> {
  const { db } = context;
  const launchIds = query.launchId ? await findIdsOfLaunch(context, query.launchId) : undefined;
  const { rows, nextOffset } = await readPage(query, (range) =>
    selectArticles(db, { noradId: query.noradId, launchIds }, range),
  );
  const taggedIds = rows.flatMap((row) => row.launchIds);
  const launches = await selectLaunchesByIds(db, taggedIds);
  return { articles: rows.map((row) => toArticle(row, launches)), nextOffset };
}

export async function getArticle({ db }: Context, id: string): Promise<NewsArticleDetail> {
  const [row] = await selectArticlesByIds(db, [id]);
  if (!row) throw new Refusal("not_found", "We have no record of this article.");
  const launches = await selectLaunchesByIds(db, row.launchIds);
  return {
    ...toArticle(row, launches),
    objects: await selectTaggedObjects(db, row.noradIds),
    launches: launches.map(toLaunchSummary),
  };
}
