import type { Context as RequestContext } from "hono";
import { html } from "hono/html";
import type { z } from "zod";

import { CODE_LIFE_MINUTES, CodeAnswer, Email } from "@skyglint/api/account/account";
import { STATUS_BY_ERROR_CODE } from "@skyglint/api/errors";
import { mailCode } from "@skyglint/core/account/codes";
import { deleteAccountByCode } from "@skyglint/core/account/lifecycle";
import { Refusal } from "@skyglint/core/refusal";

import { createRouter, type Router } from "../http/router";
import { type Html, renderPage } from "./layout";

const DELETION_PATH = "/delete-account";
const CONFIRMATION_PATH = "/delete-account/confirm";

type Form = Record<string, string | undefined>;

function renderField(label: string, attributes: Html, problem: string | undefined): Html {
  return html`<label for="field">${label}</label>
    <input
      id="field"
      ${attributes}
      required
      ${problem && html`aria-invalid="true" aria-describedby="problem"`}
    />
    ${problem && html`<p id="problem" role="alert">${problem}</p>`}`;
}

function renderAddressStep(email = "", problem?: string): Html {
  return renderPage(
    "Delete your account",
    html`<p>We will email you a code, to check that the account is yours.</p>
      <section>
        <p>Deleting is immediate and cannot be undone. It removes:</p>
        <ul>
          <li>your email address and handle</li>
          <li>your check-ins, points and friends</li>
          <li>your favourites, presets and alerts</li>
        </ul>
      </section>
      <form method="post" action="${DELETION_PATH}">
        ${renderField("Email address", html`name="email" type="email" autocomplete="email" value="${email}"`, problem)}
        <button>Email me a code</button>
      </form>
      <p>You can also delete your account from Profile in the app.</p>`,
  );
}

function renderCodeStep(email = "", problem?: string): Html {
  return renderPage(
    "Enter your code",
    html`<p>
        We sent six digits to <strong>${email}</strong>. They work for ${CODE_LIFE_MINUTES} minutes.
      </p>
      <form method="post" action="${CONFIRMATION_PATH}">
        <input type="hidden" name="email" value="${email}" />
        ${renderField("Code", html`name="code" inputmode="numeric" autocomplete="one-time-code"`, problem)}
        <button class="danger">Delete my account for good</button>
      </form>
      <a href="${DELETION_PATH}">Ask for a new code</a>`,
  );
}

function renderDeleted(email = ""): Html {
  return renderPage(
    "All done",
    html`<p>
        If <strong>${email}</strong> had a Skyglint account, it has been deleted with everything in
        it, and signed out on every phone.
      </p>
      <p>You can go on using the app as a guest.</p>`,
  );
}

function parseOrRefuse<Value>(schema: z.ZodType<Value>, typed: unknown): Value {
  const result = schema.safeParse(typed);
  if (!result.success) throw new Refusal("invalid_request", result.error.issues[0]!.message);
  return result.data;
}

/** Shows the page that `submit` leads to or, if it is refused, the same form with the reason. */
async function handleForm(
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
    handleForm(c, renderAddressStep, async (form) => {
      const email = parseOrRefuse(Email, form.email);
      await mailCode(c.var, email, "deletion");
      return renderCodeStep(email);
    }),
  );
  router.post(CONFIRMATION_PATH, (c) =>
    handleForm(c, renderCodeStep, async (form) => {
      const answer = parseOrRefuse(CodeAnswer, form);
      await deleteAccountByCode(c.var, answer);
      return renderDeleted(answer.email);
    }),
  );
  return router;
}
