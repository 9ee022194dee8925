import { meanBy, uniqBy, uniqWith } from "es-toolkit";
import { degreesToRadians, eciToEcf, geodeticToEcf, gstime, propagate } from "satellite.js";
import { expect, test } from "vitest";

import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { DAY_MS } from "@skyglint/astro/time";

import { MIDDLE, pickColoured, readPixels } from "./pixels";
import { startPreview } from "./preview";

const { server, open } = await startPreview({ jobs: ["catalog", "transmitters"] });

// For a user at 0° N, 0° E, the camera is 4.8 Earth radii out along the x axis and sees 30° across.
const FIX = "0,0";
const EYE_KM = 4.8 * 6378.137;
const FOCAL_LENGTH = MIDDLE.x / Math.tan(degreesToRadians(15));
const LIMB_RADIUS = FOCAL_LENGTH / Math.sqrt(4.8 ** 2 - 1);

const NOON = "2027-01-02T12:00:00Z";
const MIDNIGHT = "2027-01-02T00:00:00Z";
const DOT_COLOURS = ["payload", "rocket-body", "debris"];

function project({ x, y, z }) {
  const scale = FOCAL_LENGTH / (EYE_KM - x);
  return {
    x: MIDDLE.x + y * scale,
    y: MIDDLE.y - z * scale,
    isAhead: scale > 0,
    isNearSide: x > EYE_KM / 4.8 ** 2,
  };
}

function projectPlace(latDeg, lonDeg) {
  return project(
    geodeticToEcf({
      latitude: degreesToRadians(latDeg),
      longitude: degreesToRadians(lonDeg),
      height: 0,
    }),
  );
}

function projectObject(noradId, timeMs) {
  const { satrec } = createOrbit(
    server.catalog.find((object) => object.noradId === noradId).elements,
  );
  const date = new Date(timeMs);
  return project(eciToEcf(propagate(satrec, date).position, gstime(date)));
}

/** Objects in unlike orbits, whose dots are in sight and clear of each other, the rim and the place. */
function listClearObjects(timeMs) {
  const inSight = server.catalog
    .filter(({ elements, type }) => elements?.meanMotion < 15.8 && type !== "unknown")
    .map(({ noradId, elements }) => ({ noradId, elements, point: projectObject(noradId, timeMs) }))
    .filter(({ point }) => {
      const radius = measureApart(point, MIDDLE);
      const isOverEarth = point.isNearSide && radius > 20 && radius < LIMB_RADIUS - 12;
      return point.isAhead && (isOverEarth || (radius > LIMB_RADIUS + 12 && radius < MIDDLE.x - 6));
    });
  const apart = uniqWith(inSight, (a, b) => measureApart(a.point, b.point) < 12);
  return uniqBy(apart, ({ elements }) => elements.meanMotion.toFixed(1)).slice(0, 12);
}

const SAHARA = projectPlace(20, 12);
const ATLANTIC = projectPlace(20, -35);
const CAIRO = projectPlace(30.3, 31.2);

function measureApart(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

async function describePlaces(page, places) {
  const pixels = await readPixels(page);
  return places.map((place) => {
    const patch = pixels.filter((pixel) => measureApart(pixel, place) < 2);
    const [red, , blue] = [0, 1, 2].map((channel) => meanBy(patch, ({ rgb }) => rgb[channel]));
    if (red > 100 && red > blue) return "golden";
    return blue > 2 * red && blue > 55 ? "blue" : "dark";
  });
}

/** Leaves out the Earth's rim, which glows in the colour of payloads. */
async function readDotPixels(page) {
  return (await readPixels(page)).filter(
    (pixel) => Math.abs(measureApart(pixel, MIDDLE) - LIMB_RADIUS) > 6,
  );
}

async function listDotColours(page) {
  const pixels = await readDotPixels(page);
  return DOT_COLOURS.filter((name) => pickColoured(pixels, name).length > 0);
}

function press(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

test("at noon the Earth shows its deserts and seas where they belong", async () => {
  const page = await open("/", { fix: FIX, now: NOON });

  await expect.poll(() => describePlaces(page, [SAHARA, ATLANTIC])).toEqual(["golden", "blue"]);
});

test("at midnight the sea is dark and the cities are lit", async () => {
  const page = await open("/", { fix: FIX, now: MIDNIGHT });

  await expect.poll(() => describePlaces(page, [CAIRO, ATLANTIC])).toEqual(["golden", "dark"]);
});

test("dragging to the right brings the west into view", async () => {
  const page = await open("/", { fix: FIX, now: NOON });
  await expect.poll(() => describePlaces(page, [SAHARA])).toEqual(["golden"]);

  await page.mouse.move(ATLANTIC.x, ATLANTIC.y);
  await page.mouse.down();
  await page.mouse.move(SAHARA.x, ATLANTIC.y, { steps: 10 });

  await expect.poll(() => describePlaces(page, [SAHARA])).toEqual(["blue"]);
});

test("the debris filter leaves only debris dots", async () => {
  const page = await open("/", { fix: FIX, now: MIDNIGHT });
  await expect.poll(() => listDotColours(page)).toEqual(DOT_COLOURS);

  await press(page, "Debris");

  await expect.poll(() => listDotColours(page)).toEqual(["debris"]);
});

test.each([
  ["now", 0],
  ["in three days", 3 * DAY_MS],
])("the shader's dots are within half a point of where SGP4 puts them %s", async (_, laterMs) => {
  const timeMs = Date.parse(MIDNIGHT) + laterMs;
  const objects = listClearObjects(timeMs);
  expect(objects.length).toBeGreaterThan(5);
  const noradIds = objects.map(({ noradId }) => noradId);
  const page = await open(`/?launch=Test&objects=${noradIds}&at=${timeMs}`, {
    fix: FIX,
    now: MIDNIGHT,
  });
  await press(page, "Recentre");

  await expect
    .poll(async () => {
      const pixels = await readDotPixels(page);
      const lit = DOT_COLOURS.flatMap((name) => pickColoured(pixels, name));
      return objects.filter(({ point }) => {
        const dot = lit.filter((pixel) => measureApart(pixel, point) < 5);
        const drawn = { x: meanBy(dot, ({ x }) => x), y: meanBy(dot, ({ y }) => y) };
        return !(measureApart(drawn, point) < 0.5);
      });
    })
    .toEqual([]);
});

test("tapping where the ISS is picks it and draws its orbit", async () => {
  const page = await open("/", { fix: FIX, now: MIDNIGHT });
  await expect.poll(() => listDotColours(page)).toEqual(DOT_COLOURS);
  const countGold = async () => pickColoured(await readPixels(page), "glint").length;
  const goldBefore = await countGold();
  const { x, y } = projectObject(25_544, Date.parse(MIDNIGHT));

  await page.mouse.click(x, y);

  await page.getByRole("heading", { name: "International Space Station" }).waitFor();
  await expect.poll(countGold).toBeGreaterThan(goldBefore + 2 * LIMB_RADIUS);
});

test("in night mode the scene is all red", async () => {
  const page = await open("/", { fix: FIX, now: NOON, night: "" });
  await expect
    .poll(async () => (await readPixels(page)).filter(({ rgb }) => rgb[0] > 60).length)
    .toBeGreaterThan(5000);

  const otherHues = (await readPixels(page)).filter(
    ({ rgb: [red, green, blue] }) => Math.max(green, blue) > red,
  );

  expect(otherHues).toHaveLength(0);
});

/** Runs in the page. Like a phone, it then has no `reportError` to pass caught errors on to. */
function breakDrawing() {
  window.reportError = undefined;
  console.error = () => {};
  WebGL2RenderingContext.prototype.drawElements = () => {
    throw new Error("Broken on purpose");
  };
}

test("an error in a frame is caught, and the Globe says that it cannot be drawn", async () => {
  const page = await open("/", {}, breakDrawing);

  await expect.poll(() => page.getByText("The globe cannot be drawn").isVisible()).toBe(true);
});
