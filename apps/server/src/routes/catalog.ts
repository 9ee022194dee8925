import { readFile } from "node:fs/promises";

import { createRoute, z } from "@hono/zod-openapi";
import type { Context as RequestContext } from "hono";
import { accepts } from "hono/accepts";
import { etag } from "hono/etag";

import { CatalogQuery, CatalogReply, ElementsReply } from "@skyglint/api/catalog/catalog";
import { ModelParams } from "@skyglint/api/catalog/models";
import { SpaceObject } from "@skyglint/api/catalog/objects";
import { FoundObjects, ObjectSearchQuery } from "@skyglint/api/catalog/search/schemas";
import { ObjectParams } from "@skyglint/api/fields";
import type { PendingRefreshes } from "@skyglint/core/catalog/descriptions";
import { getObject } from "@skyglint/core/catalog/objects";
import { createSearchIndexCache, searchObjects } from "@skyglint/core/catalog/search";
import {
  createSnapshotCache,
  getCatalogSnapshot,
  getElementsSnapshot,
  type Snapshot,
} from "@skyglint/core/catalog/snapshots";

import { createRouter, jsonReply, queryParams, REFUSED, type Router } from "../http/router";

const MODELS_FOLDER = new URL("../../assets/models/", import.meta.url);
const GLB = "model/gltf-binary";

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

const findObjects = createRoute({
  method: "get",
  path: "/objects",
  summary: "The best 20 matches among the objects that have come down or left Earth orbit.",
  request: { query: queryParams(ObjectSearchQuery) },
  responses: jsonReply(FoundObjects),
});

const readObject = createRoute({
  method: "get",
  path: "/objects/{id}",
  summary: "Any object that was ever catalogued, by its catalog number.",
  request: { params: ObjectParams },
  responses: jsonReply(SpaceObject),
});

const readModel = createRoute({
  method: "get",
  path: "/models/{file}",
  summary: "A simplified 3D model, in metres, with no textures and no compression.",
  middleware: [etag()],
  request: { params: ModelParams },
  responses: {
    200: {
      description: "Done",
      content: { [GLB]: { schema: { type: "string", format: "binary" } } },
    },
    304: { description: "Unchanged" },
    default: REFUSED,
  },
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
  const searchCache = createSearchIndexCache();
  const refreshes: PendingRefreshes = new Map();

  router.openapi(readCatalog, async (c) => {
    const { since } = c.req.valid("query");
    return sendSnapshot(c, await getCatalogSnapshot(c.var.context, cache, since));
  });
  router.openapi(readElements, async (c) =>
    sendSnapshot(c, await getElementsSnapshot(c.var.context, cache)),
  );

  router.openapi(findObjects, async (c) => {
    const objects = await searchObjects(c.var.context, searchCache, {
      query: c.req.valid("query").q,
      clientAddress: c.var.clientAddress,
    });
    return c.json({ objects }, 200);
  });
  router.openapi(readObject, async (c) =>
    c.json(await getObject(c.var.context, refreshes, c.req.valid("param").id), 200),
  );

  router.openapi(readModel, async (c) => {
    const bytes = await readFile(new URL(c.req.valid("param").file, MODELS_FOLDER));
    c.header("Cache-Control", "public, max-age=604800");
    return c.body(bytes, 200, { "Content-Type": GLB });
  });
  return router;
}
