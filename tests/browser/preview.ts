import { afterAll, expect, inject, onTestFinished } from "vitest";

import { launchChromium, openPhonePage } from "../support/chromium";
import { TEST_NOW } from "../support/now";
import { startTestServer } from "../support/server";

/**
 * A test server and a browser for the tests of one file. `open(route, options)` gives a page that
 * is past onboarding, with its clock held; the options are those of dev/app/browser/options.ts, and
 * null turns one off. A `firstScript` runs in the page before the app. An error in the page, such as
 * a shader that does not compile or a request that would leave the machine, fails the test.
 */
export async function startPreview(serverOptions) {
  const browser = await launchChromium();
  const server = await startTestServer(serverOptions);
  afterAll(() => Promise.all([browser.close(), server.stop()]));

  async function open(route, options, firstScript) {
    const page = await openPhonePage(browser);
    const errors = [];
    page.setDefaultTimeout(60_000);
    await page.route(
      ({ hostname }) => hostname !== "127.0.0.1",
      (request) => request.abort(),
    );
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    onTestFinished(async () => {
      await page.close();
      expect(errors).toEqual([]);
    });

    const url = new URL(route, inject("appUrl"));
    const settings = { api: server.url, now: TEST_NOW, hold: "", bare: "", ready: "", ...options };
    for (const [name, value] of Object.entries(settings)) {
      if (value !== null) url.searchParams.set(name, value);
    }
    if (firstScript) await page.addInitScript(firstScript);
    await page.goto(url.href);
    return page;
  }

  return { server, open };
}
