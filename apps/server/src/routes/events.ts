import { createRoute } from "@hono/zod-openapi";

import {
  Conjunction,
  ConjunctionHighlights,
  ConjunctionParams,
} from "@skyglint/api/events/conjunctions";
import { DecayPrediction } from "@skyglint/api/events/decays";
import { Events, EventsQuery, FavouritesQuery } from "@skyglint/api/events/events";
import {
  LaunchDetail,
  LaunchParams,
  LaunchResults,
  LaunchSearch,
} from "@skyglint/api/events/launches";
import { ObjectParams, PageQuery } from "@skyglint/api/fields";
import { getConjunction, getConjunctionHighlights } from "@skyglint/core/events/conjunctions";
import { getDecay } from "@skyglint/core/events/decays";
import { getLaunch } from "@skyglint/core/events/launches/read";
import { searchLaunches } from "@skyglint/core/events/launches/search";
import { listEvents } from "@skyglint/core/events/list";

import { createRouter, jsonReply, queryParams, type Router } from "../http/router";
import { MAYBE_SIGNED_IN } from "../http/session";

const readEvents = createRoute({
  ...MAYBE_SIGNED_IN,
  method: "get",
  path: "/events",
  summary: "Launches, expected re-entries and close approaches.",
  request: { query: queryParams(EventsQuery) },
  responses: jsonReply(Events),
});

const readConjunctionHighlights = createRoute({
  ...MAYBE_SIGNED_IN,
  method: "get",
  path: "/conjunctions",
  summary: "The favourites' next close approaches, and the week's closest.",
  request: { query: queryParams(FavouritesQuery) },
  responses: jsonReply(ConjunctionHighlights),
});

const readConjunction = createRoute({
  method: "get",
  path: "/conjunctions/{id}",
  summary: "A close approach, also once it has passed or been withdrawn.",
  request: { params: ConjunctionParams },
  responses: jsonReply(Conjunction),
});

const readDecay = createRoute({
  method: "get",
  path: "/decays/{id}",
  summary: "An object's latest re-entry estimate, by its catalog number.",
  request: { params: ObjectParams },
  responses: jsonReply(DecayPrediction),
});

const findLaunches = createRoute({
  method: "get",
  path: "/launches",
  summary: "Launches that match every field: flown ones latest first, then planned ones.",
  request: { query: queryParams(LaunchSearch) },
  responses: jsonReply(LaunchResults),
});

const readLaunch = createRoute({
  method: "get",
  path: "/launches/{id}",
  summary: "A launch and a page of its objects. An id that the launch once had still opens it.",
  request: { params: LaunchParams, query: queryParams(PageQuery) },
  responses: jsonReply(LaunchDetail),
});

export function eventsRoutes(): Router {
  const router = createRouter();

  router.openapi(readEvents, async (c) =>
    c.json(await listEvents(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  router.openapi(readConjunctionHighlights, async (c) => {
    const viewer = { userId: c.var.userId, ...c.req.valid("query") };
    return c.json(await getConjunctionHighlights(c.var.context, viewer), 200);
  });
  router.openapi(readConjunction, async (c) =>
    c.json(await getConjunction(c.var.context, c.req.valid("param").id), 200),
  );
  router.openapi(readDecay, async (c) =>
    c.json(await getDecay(c.var.context, c.req.valid("param").id), 200),
  );

  router.openapi(findLaunches, async (c) =>
    c.json(await searchLaunches(c.var.context, c.req.valid("query")), 200),
  );
  router.openapi(readLaunch, async (c) =>
    c.json(await getLaunch(c.var.context, c.req.valid("param").id, c.req.valid("query")), 200),
  );
  return router;
}
