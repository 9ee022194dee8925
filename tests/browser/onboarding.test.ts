import { expect, test } from "vitest";

import { startPreview } from "./preview";

const { open } = await startPreview({ jobs: ["catalog", "transmitters"] });
const openFreshInstall = () => open("/", { ready: null });

async function measureOffCentre(page, title) {
  const { x, width } = await page.getByRole("heading", { name: title }).boundingBox();
  return Math.abs(x + width / 2 - page.viewportSize().width / 2);
}

test("a fresh install goes through onboarding to the Globe", async () => {
  const page = await openFreshInstall();

  for (const [title, button] of [
    ["Know when to look", "Next"],
    ["What’s that light?", "Next"],
    ["Aim, hold, score", "Get started"],
    ["Find your sky", "Allow location"],
    ["Get a heads-up", "Allow notifications"],
  ]) {
    await expect.poll(() => measureOffCentre(page, title)).toBeLessThan(1);
    await page.getByRole("button", { name: button }).click();
    // The next button is in the same place, where a click any sooner would be a double tap.
    await page.waitForTimeout(500);
  }

  await page.getByText(/^[1-9]\d+ objects$/).waitFor();
  await expect.poll(() => page.locator("canvas").isVisible()).toBe(true);
});

test("the dots follow a swipe", async () => {
  const page = await openFreshInstall();
  await page.getByRole("heading", { name: "Know when to look" }).hover();

  await page.mouse.wheel(page.viewportSize().width, 0);

  await expect.poll(() => page.getByLabel("Page 2 of 3").isVisible()).toBe(true);
});
