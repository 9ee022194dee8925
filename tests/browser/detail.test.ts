import { expect, test } from "vitest";

import { listLitChannels, readPixels } from "./pixels";
import { startPreview } from "./preview";

const { open } = await startPreview({ jobs: ["catalog", "transmitters", "descriptions"] });

/** The ISS's solar wings are the only copper-coloured thing in the scene. */
async function measureWings(page) {
  const wings = (await readPixels(page)).filter(
    ({ rgb: [red, , blue] }) => red > 70 && red > 1.8 * blue,
  );
  return { area: wings.length, width: new Set(wings.map(({ x }) => x)).size };
}

async function openModel() {
  const page = await open("/object/25544");
  // Sections that arrive later would move the model between two measurements.
  await page.waitForLoadState("networkidle");
  await page.getByText(/^Show all \d+ in three days/).waitFor();
  await page
    .getByRole("img", { name: "A simplified 3D model of International Space Station" })
    .hover();
  await expect.poll(async () => (await measureWings(page)).area).toBeGreaterThan(5000);
  const { x, y, width, height } = await page.locator("canvas").boundingBox();
  return { page, middle: { x: x + width / 2, y: y + height / 2 } };
}

async function drag(page, from, across, down) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + across, from.y + down, { steps: 20 });
  await page.mouse.up();
}

test("the ISS is drawn, and a sideways drag turns it end on", async () => {
  const { page, middle } = await openModel();
  const before = await measureWings(page);

  await drag(page, middle, -120, 0);

  await expect.poll(async () => (await measureWings(page)).width).toBeLessThan(0.95 * before.width);
});

test("a drag up or down is left to the page", async () => {
  const { page, middle } = await openModel();
  const before = await measureWings(page);

  await drag(page, middle, 0, -90);

  expect(await measureWings(page)).toEqual(before);
});

test("zooming out makes the model smaller", async () => {
  const { page } = await openModel();
  const before = await measureWings(page);

  await page.getByRole("button", { name: "Zoom out of the model" }).click();

  await expect.poll(async () => (await measureWings(page)).area / before.area).toBeCloseTo(0.53, 1);
});

test("in night mode the picture is red", async () => {
  const page = await open("/object/25544", { night: "" });
  const picture = page.getByAltText("A picture of International Space Station");

  await expect.poll(() => listLitChannels(picture)).toEqual(["red"]);
});
