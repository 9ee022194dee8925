import type { Context as RequestContext } from "hono";
import type { z } from "zod";

import { CodeAnswer, Email } from "@skyglint/api/account/account";
import { STATUS_BY_ERROR_CODE } from "@skyglint/api/errors";
import { mailCode } from "@skyglint/core/account/codes";
import { deleteAccountByCode } from "@skyglint/core/account/deletion";
import { Refusal } from "@skyglint/core/refusal";

import { createRouter, type Router } from "../http/router";
import {
  CONFIRMATION_PATH,
  DELETION_PATH,
  renderAddressStep,
  renderCodeStep,
  renderDeleted,
} from "../pages/deletion";
import type { Html } from "../pages/layout";

type Form = Record<string, string | undefined>;

function parseOrRefuse<Value>(schema: z.ZodType<Value>, typed: unknown): Value {
  const result = schema.safeParse(typed);
  if (!result.success) throw new Refusal("invalid_request", result.error.issues[0]!.message);
  return result.data;
}

/** Shows the page that `submit` leads to or, if it is refused, the same form with the reason. */
async function answerForm(
  c: RequestContext,
  renderForm: (email: string | undefined, problem: string) => Html,
  submit: (form: Form) => Promise<Html>,
): Promise<Response> {
  const form: Form = Object.fromEntries(new URLSearchParams(await c.req.text()));
  try {
    return c.html(await submit(form));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return c.html(renderForm(form.email, error.message), STATUS_BY_ERROR_CODE[error.code]);
  }
}

/** Lets someone who no longer has the app delete their account. */
export function deletionPageRoutes(): Router {
  const router = createRouter();
  router.get(DELETION_PATH, (c) => c.html(renderAddressStep()));
  router.post(DELETION_PATH, (c) =>
    answerForm(c, renderAddressStep, async (form) => {
      const email = parseOrRefuse(Email, form.email);
      await mailCode(c.var, email, "deletion");
      return renderCodeStep(email);
    }),
  );
  router.post(CONFIRMATION_PATH, (c) =>
    answerForm(c, renderCodeStep, async (form) => {
      const answer = parseOrRefuse(CodeAnswer, form);
      await deleteAccountByCode(c.var, answer);
      return renderDeleted(answer.email);
    }),
  );
  return router;
}
