import { expect, test } from "vitest";

import { startPreview } from "./preview";

const { open } = await startPreview({ jobs: ["catalog", "transmitters"] });

/** Hidden ones too. */
function countRows(page) {
  return page.getByLabel(/^Add .* to favourites$/).count();
}

async function openFiltersOverList() {
  const page = await open("/objects");
  await page.getByRole("heading", { name: /^[\d,]{3,} objects$/ }).waitFor();
  await expect.poll(() => countRows(page)).toBeGreaterThan(0);
  await page.getByRole("button", { name: /^Filters/ }).click();
  await page.getByRole("heading", { name: "Filters" }).waitFor();
  return page;
}

test("a long list under another screen draws only a screenful of rows", async () => {
  const page = await openFiltersOverList();

  // This waits for steady frames, by which time the list has measured itself again.
  await page.getByRole("switch").first().hover();

  expect(await countRows(page)).toBeLessThan(40);
});

test("a covered screen is out of sight", async () => {
  const page = await openFiltersOverList();

  expect(
    await page
      .getByLabel(/^Add .* to favourites$/)
      .first()
      .isVisible(),
  ).toBe(false);
});
