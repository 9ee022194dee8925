import { createRoute } from "@hono/zod-openapi";

import { CodeAnswer, CodeRequest, SignedIn } from "@skyglint/api/account/account";
import { mailCode } from "@skyglint/core/account/codes";
import { signIn, signOut } from "@skyglint/core/account/sign-in";

import { createRouter, EMPTY_REPLY, jsonBody, jsonReply, type Router } from "../http/router";
import { SIGNED_IN } from "../http/session";

const postCode = createRoute({
  method: "post",
  path: "/auth/code",
  summary: "Mails a sign-in code. The reply is the same whether or not the address has an account.",
  request: { body: jsonBody(CodeRequest) },
  responses: EMPTY_REPLY,
});

const postVerify = createRoute({
  method: "post",
  path: "/auth/verify",
  summary: "Trades a code for a token. An address's first sign-in opens its account.",
  request: { body: jsonBody(CodeAnswer) },
  responses: jsonReply(SignedIn),
});

const postSignOut = createRoute({
  ...SIGNED_IN,
  method: "post",
  path: "/auth/sign-out",
  summary: "Ends this session and its pushes. Other phones stay signed in.",
  responses: EMPTY_REPLY,
});

export function signInRoutes(): Router {
  const router = createRouter();
  router.openapi(postCode, async (c) => {
    await mailCode(c.var, c.req.valid("json").email, "sign-in");
    return c.body(null, 204);
  });
  router.openapi(postVerify, async (c) => c.json(await signIn(c.var, c.req.valid("json")), 200));
  router.openapi(postSignOut, async (c) => {
    await signOut(c.var.context, c.var.sessionId);
    return c.body(null, 204);
  });
  return router;
}
