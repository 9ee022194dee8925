import { readFile } from "node:fs/promises";

import { createRoute } from "@hono/zod-openapi";
import { etag } from "hono/etag";

import { ModelParams } from "@skyglint/api/catalog/models";

import { createRouter, REFUSED, type Router } from "../http/router";

const MODELS_FOLDER = new URL("../../assets/models/", import.meta.url);
const GLB = "model/gltf-binary";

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

export function modelsRoutes(): Router {
  const router = createRouter();
  router.openapi(readModel, async (c) => {
    const bytes = await readFile(new URL(c.req.valid("param").file, MODELS_FOLDER));
    c.header("Cache-Control", "public, max-age=604800");
    return c.body(bytes, 200, { "Content-Type": GLB });
  });
  return router;
}
