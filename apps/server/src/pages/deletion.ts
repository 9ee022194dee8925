import { html } from "hono/html";

import { CODE_LIFE_MINUTES } from "@skyglint/api/account/account";

import { type Html, renderPage } from "./layout";

export const DELETION_PATH = "/delete-account";
export const CONFIRMATION_PATH = "/delete-account/confirm";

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

export function renderAddressStep(email = "", problem?: string): Html {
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

export function renderCodeStep(email = "", problem?: string): Html {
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

export function renderDeleted(email = ""): Html {
  return renderPage(
    "All done",
    html`<p>
        If <strong>${email}</strong> had a Skyglint account, it has been deleted with everything in
        it, and signed out on every phone.
      </p>
      <p>You can go on using the app as a guest.</p>`,
  );
}
