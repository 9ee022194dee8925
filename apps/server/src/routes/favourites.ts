import { createRoute } from "@hono/zod-openapi";

import { FavouriteList, FavouriteParams } from "@skyglint/api/account/saved-items";
import { addFavourite, listFavourites, removeFavourite } from "@skyglint/core/saved/favourites";

import { createRouter, EMPTY_REPLY, jsonReply, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const readFavourites = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/me/favourites",
  summary: "Your favourites.",
  responses: jsonReply(FavouriteList),
});

const putFavourite = createRoute({
  ...SIGNED_IN,
  method: "put",
  path: "/me/favourites/{noradId}",
  summary: "Makes an object a favourite. It is safe to repeat.",
  request: { params: FavouriteParams },
  responses: EMPTY_REPLY,
});

const deleteFavourite = createRoute({
  ...putFavourite,
  method: "delete",
  summary: "Removes a favourite. It is safe to repeat.",
});

export function favouritesRoutes(): Router {
  const router = createRouter();
  router.openapi(readFavourites, async (c) =>
    c.json({ favourites: await listFavourites(c.var.context, c.var.userId) }, 200),
  );
  router.openapi(putFavourite, async (c) => {
    await addFavourite(c.var.context, c.var.userId, c.req.valid("param").noradId);
    return c.body(null, 204);
  });
  router.openapi(deleteFavourite, async (c) => {
    await removeFavourite(c.var.context, c.var.userId, c.req.valid("param").noradId);
    return c.body(null, 204);
  });
  return router;
}
