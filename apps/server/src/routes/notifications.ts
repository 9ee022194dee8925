import { createRoute } from "@hono/zod-openapi";

import {
  DeviceToken,
  Inbox,
  InboxQuery,
  ReadMark,
} from "@skyglint/api/notifications/notifications";
import { SubscriptionChanges, SubscriptionList } from "@skyglint/api/notifications/subscriptions";
import { listInbox, markAsRead } from "@skyglint/core/notifications/inbox";
import { changeSubscriptions, listSubscriptions } from "@skyglint/core/notifications/subscriptions";

import {
  createRouter,
  EMPTY_REPLY,
  jsonBody,
  jsonReply,
  queryParams,
  type Router,
} from "../http/router";
import { SIGNED_IN } from "../http/session";

const readSubscriptions = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/subscriptions",
  summary: "What you are alerted to.",
  responses: jsonReply(SubscriptionList),
});

const putSubscriptions = createRoute({
  ...readSubscriptions,
  method: "put",
  summary: "Sets the subscriptions that it names, and leaves the others as they are.",
  request: { body: jsonBody(SubscriptionChanges) },
});

const putToken = createRoute({
  ...SIGNED_IN,
  method: "put",
  path: "/push-token",
  summary: "Sends your pushes to this phone for as long as this session lasts.",
  request: { body: jsonBody(DeviceToken) },
  responses: EMPTY_REPLY,
});

const readInbox = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/inbox",
  summary: "Your notifications, whether or not they were pushed.",
  request: { query: queryParams(InboxQuery) },
  responses: jsonReply(Inbox),
});

const postReadMark = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/inbox/read",
  summary: "Marks your notifications as read.",
  request: { body: jsonBody(ReadMark) },
  responses: EMPTY_REPLY,
});

export function notificationsRoutes(): Router {
  const router = createRouter();
  router.openapi(readSubscriptions, async (c) =>
    c.json({ subscriptions: await listSubscriptions(c.var.context, c.var.userId) }, 200),
  );
  router.openapi(putSubscriptions, async (c) => {
    const changes = c.req.valid("json").subscriptions;
    const subscriptions = await changeSubscriptions(c.var.context, c.var.userId, changes);
    return c.json({ subscriptions }, 200);
  });
  router.openapi(putToken, async (c) => {
    await c.var.context.push.register({ ...c.req.valid("json"), sessionId: c.var.sessionId });
    return c.body(null, 204);
  });
  router.openapi(readInbox, async (c) =>
    c.json(await listInbox(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  router.openapi(postReadMark, async (c) => {
    await markAsRead(c.var.context, c.var.userId, c.req.valid("json"));
    return c.body(null, 204);
  });
  return router;
}
