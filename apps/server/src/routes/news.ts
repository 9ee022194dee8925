import { createRoute } from "@hono/zod-openapi";

import { ArticleParams, NewsArticleDetail, NewsPage, NewsQuery } from "@skyglint/api/news";
import { getArticle, listNews } from "@skyglint/core/news/read";

import { createRouter, jsonReply, queryParams, type Router } from "../http/router";

const readNews = createRoute({
  method: "get",
  path: "/news",
  summary: "Articles, latest first: all of them, or those about an object or a launch.",
  request: { query: queryParams(NewsQuery) },
  responses: jsonReply(NewsPage),
});

const readArticle = createRoute({
  method: "get",
  path: "/news/{id}",
  summary: "An article, with the objects and launches that it is about.",
  request: { params: ArticleParams },
  responses: jsonReply(NewsArticleDetail),
});

export function newsRoutes(): Router {
  const router = createRouter();
  router.openapi(readNews, async (c) =>
    c.json(await listNews(c.var.context, c.req.valid("query")), 200),
  );
  router.openapi(readArticle, async (c) =>
    c.json(await getArticle(c.var.context, c.req.valid("param").id), 200),
  );
  return router;
}
