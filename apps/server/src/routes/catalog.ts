import { createRoute, z } from "@hono/zod-openapi";
import type { Context as RequestContext } from "hono";
import { accepts } from "hono/accepts";

import { CatalogQuery, CatalogReply, ElementsReply } from "@skyglint/api/catalog/catalog";
import {
  createSnapshotCache,
  getCatalogSnapshot,
  getElementsSnapshot,
  type Snapshot,
} from "@skyglint/core/catalog/snapshots";

import { createRouter, jsonReply, queryParams, type Router } from "../http/router";

const readCatalog = createRoute({
  method: "get",
  path: "/catalog",
  summary: "Every object in Earth orbit, or what changed since an earlier reply.",
  request: { query: queryParams(CatalogQuery) },
  responses: { ...jsonReply(CatalogReply), 304: { description: "Unchanged" } },
});

const readElements = createRoute({
  method: "get",
  path: "/elements",
  summary: "The newest element set of every object in Earth orbit that has one.",
  request: { headers: z.object({ "If-None-Match": z.string().optional() }) },
  responses: { ...jsonReply(ElementsReply), 304: { description: "Unchanged" } },
});

function sendSnapshot(c: RequestContext, { json, gzipped, hash }: Snapshot): Response {
  c.header("ETag", `W/"${hash}"`);
  c.header("Vary", "Accept-Encoding");
  if (c.req.header("If-None-Match")?.includes(`"${hash}"`)) return c.body(null, 304);

  c.header("Content-Type", "application/json");
  const encoding = accepts(c, {
    header: "Accept-Encoding",
    supports: ["gzip"],
    default: "identity",
  });
  if (encoding !== "gzip") return c.body(json);
  c.header("Content-Encoding", "gzip");
  return c.body(gzipped);
}

export function catalogRoutes(): Router {
  const router = createRouter();
  const cache = createSnapshotCache();
  router.openapi(readCatalog, async (c) => {
    const { since } = c.req.valid("query");
    return sendSnapshot(c, await getCatalogSnapshot(c.var.context, cache, since));
  });
  router.openapi(readElements, async (c) =>
    sendSnapshot(c, await getElementsSnapshot(c.var.context, cache)),
  );
  return router;
}
