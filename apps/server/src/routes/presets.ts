import { createRoute } from "@hono/zod-openapi";

import { PresetList, PresetParams } from "@skyglint/api/account/saved-items";
import { FilterPreset } from "@skyglint/api/catalog/filters";
import { Refusal } from "@skyglint/core/refusal";
import { listPresets, removePreset, savePreset } from "@skyglint/core/saved/presets";

import { createRouter, EMPTY_REPLY, jsonBody, jsonReply, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const readPresets = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me/presets",
  summary: "Your filter presets.",
  responses: jsonReply(PresetList),
});

const putPreset = createRoute({
  ...SIGNED_IN,
  method: "put",
  path: "/me/presets/{id}",
  summary: "Adds or replaces a preset. It is safe to repeat.",
  request: { params: PresetParams, body: jsonBody(FilterPreset) },
  responses: EMPTY_REPLY,
});

const deletePreset = createRoute({
  ...SIGNED_IN,
  method: "delete",
  path: "/me/presets/{id}",
  summary: "Deletes a preset. It is safe to repeat.",
  request: { params: PresetParams },
  responses: EMPTY_REPLY,
});

export function presetsRoutes(): Router {
  const router = createRouter();
  router.openapi(readPresets, async (c) =>
    c.json({ presets: await listPresets(c.var.context, c.var.userId) }, 200),
  );
  router.openapi(putPreset, async (c) => {
    const preset = c.req.valid("json");
    if (preset.id !== c.req.valid("param").id) {
      throw new Refusal("invalid_request", "The preset's id differs from the one in the address.");
    }
    await savePreset(c.var.context, c.var.userId, preset);
    return c.body(null, 204);
  });
  router.openapi(deletePreset, async (c) => {
    await removePreset(c.var.context, c.var.userId, c.req.valid("param").id);
    return c.body(null, 204);
  });
  return router;
}
