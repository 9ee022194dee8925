import { createRoute } from "@hono/zod-openapi";

import { PageQuery } from "@skyglint/api/fields";
import { DeviceToken, Inbox, ReadMark } from "@skyglint/api/notifications";
import { SubscriptionChanges, SubscriptionList } from "@skyglint/api/subscriptions";
import { markAsRead, readInbox } from "@skyglint/core/notifications/inbox";
import { changeSubscriptions, listSubscriptions } from "@skyglint/core/notifications/subscriptions";
import { forgetPushToken } from "@skyglint/core/notifications/tokens";

import { createRouter, EMPTY_REPLY, jsonBody, jsonReply, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const getSubscriptions = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/subscriptions",
  summary: "What you are alerted to.",
  responses: jsonReply(SubscriptionList),
});

const putSubscriptions = createRoute({
  ...getSubscriptions,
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

const forgetToken = createRoute({
  method: "post",
  path: "/push-token/forget",
  summary: "Stops pushes to a phone that signed out while it was offline.",
  request: { body: jsonBody(DeviceToken.pick({ token: true })) },
  responses: EMPTY_REPLY,
});

const getInbox = createRoute({
  ...SIGNED_IN,
  method: "get",
  path: "/inbox",
  summary: "Your notifications, whether or not they were pushed.",
  request: { query: PageQuery },
  responses: jsonReply(Inbox),
});

const markRead = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/inbox/read",
  summary: "Marks your notifications as read.",
  request: { body: jsonBody(ReadMark) },
  responses: EMPTY_REPLY,
});

export function notificationsRoutes(): Router {
  const router = createRouter();
  router.openapi(getSubscriptions, async (c) =>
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
  router.openapi(forgetToken, async (c) => {
    await forgetPushToken(c.var.context, c.req.valid("json").token);
    return c.body(null, 204);
  });
  router.openapi(getInbox, async (c) =>
    c.json(await readInbox(c.var.context, c.var.userId, c.req.valid("query")), 200),
  );
  router.openapi(markRead, async (c) => {
    await markAsRead(c.var.context, c.var.userId, c.req.valid("json"));
    return c.body(null, 204);
  });
  return router;
}
