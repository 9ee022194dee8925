import { maxBy, sum } from "es-toolkit";
import { expect, test } from "vitest";

import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { findPasses } from "@skyglint/astro/passes/passes";
import { DAY_MS } from "@skyglint/astro/time";

import { TEST_NOW } from "../support/now";
import { createPlayer } from "../support/players";
import { listLitChannels, MIDDLE, readPixels } from "./pixels";
import { startPreview } from "./preview";
import { flipOption, HOME, pointAt } from "./sky";

const { server, open } = await startPreview({ jobs: ["catalog", "transmitters"] });

const SIRIUS = { azimuthDeg: 141.44, elevationDeg: 13.24 };
const MIRZAM = { azimuthDeg: 147.03, elevationDeg: 14.13 };
const ISS = 25_544;
/** By day, faint objects are labelled too. */
const MORNING = "2027-01-02T10:30:00Z";
const ISS_IN_SHADOW = "2027-01-02T00:01:46Z";
const ISS_CLEAR_OF_STARS = "2027-01-02T00:03:38Z";
/** Where the stand-in camera shows the dusk, when it is aimed just over the horizon. */
const AFTERGLOW = { x: 20, y: 420, width: 10, height: 10 };
/** The sum of the three channels. */
const MIN_DOT_LIGHT = 50;

function locate(noradId, time) {
  const { elements } = server.catalog.find((object) => object.noradId === noradId);
  return lookAt(createOrbit(elements), HOME, Date.parse(time));
}

async function openTowards(pose, { route = "/sky", ...options } = {}) {
  const page = await open(route, options);
  await pointAt(page, pose);
  return page;
}

/** The light of the brightest pixel within a point of each place. */
async function measureLight(page, places) {
  const pixels = await readPixels(page);
  return places.map((place) => {
    const patch = pixels.filter(({ x, y }) => Math.hypot(x - place.x, y - place.y) <= 1);
    return sum(maxBy(patch, ({ rgb }) => sum(rgb)).rgb);
  });
}

async function locateMarks(page) {
  const boxes = await page
    .getByTestId(/^mark-\d+$/)
    .evaluateAll((marks) => marks.map((mark) => mark.getBoundingClientRect().toJSON()));
  return boxes.map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }));
}

test("each label's mark has a dot drawn under it, with the phone leaning", async () => {
  const page = await openTowards(
    { azimuthDeg: 188, elevationDeg: 22, rollDeg: 25 },
    { now: MORNING },
  );

  await expect
    .poll(async () => {
      const lights = await measureLight(page, await locateMarks(page));
      return {
        enough: lights.length >= 2,
        unlit: lights.filter((light) => light < MIN_DOT_LIGHT),
      };
    })
    .toEqual({ enough: true, unlit: [] });
  expect(await measureLight(page, [MIDDLE])).toEqual([0]);
});

test.each([
  ["on a label", { x: MIDDLE.x + 25, y: MIDDLE.y - 34 }],
  ["just under a dot", { x: MIDDLE.x, y: MIDDLE.y + 15 }],
])("a tap %s opens its object's sheet", async (_, { x, y }) => {
  const page = await openTowards(locate(ISS, ISS_CLEAR_OF_STARS), { now: ISS_CLEAR_OF_STARS });
  await page.getByRole("button", { name: /^ISS, 4\d degrees up$/ }).hover();

  await page.mouse.click(x, y);

  await expect
    .poll(() => page.getByRole("heading", { name: "International Space Station" }).count())
    .toBe(1);
});

test("the ISS recedes in the Earth's shadow", async () => {
  const page = await openTowards(locate(ISS, ISS_IN_SHADOW), { now: ISS_IN_SHADOW });

  // In sunlight it would be the whole of the payloads' blue, 499.
  await expect.poll(() => measureLight(page, [MIDDLE])).toEqual([expect.closeTo(0.24 * 499, -1)]);
});

test.each([0, 2])(
  "while time plays fast, the ISS is drawn where SGP4 has it on day %d",
  async (days) => {
    const { elements } = server.catalog.find(({ noradId }) => noradId === ISS);
    const fromMs = Date.parse(TEST_NOW) + days * DAY_MS;
    const peakMs = Math.round(
      findPasses(createOrbit(elements), HOME, fromMs, fromMs + DAY_MS)[0].peakMs,
    );

    const page = await openTowards(locate(ISS, new Date(peakMs).toISOString()), {
      route: `/sky?at=${peakMs}&speed=10`,
    });

    await expect
      .poll(async () => (await measureLight(page, [MIDDLE]))[0])
      .toBeGreaterThan(MIN_DOT_LIGHT);
  },
);

test("the selected object's path runs through where it will be in twenty seconds", async () => {
  const page = await openTowards(locate(ISS, "2027-01-02T00:02:06Z"), {
    route: `/sky?find=${ISS}`,
    now: ISS_IN_SHADOW,
  });

  await expect.poll(async () => (await measureLight(page, [MIDDLE]))[0]).toBeGreaterThan(350);
});

test.each([
  ["Sirius, which is named, over the camera too", SIRIUS, true],
  ["a lesser star only on the chart", MIRZAM, false],
])("the Sky draws %s", async (_, star, isOverCamera) => {
  const page = await openTowards(star);
  await page.getByText("Sirius").waitFor();
  const isDrawn = async () => (await measureLight(page, [MIDDLE]))[0] > 200;
  await expect.poll(isDrawn).toBe(isOverCamera);

  await flipOption(page, "Camera");

  await expect.poll(isDrawn).toBe(true);
});

test("turning off faint objects hides the ISS in the Earth's shadow", async () => {
  const page = await openTowards(locate(ISS, ISS_IN_SHADOW), { now: ISS_IN_SHADOW });
  await expect.poll(() => measureLight(page, [MIDDLE])).not.toEqual([0]);

  await flipOption(page, "Faint objects");

  await expect.poll(() => measureLight(page, [MIDDLE])).toEqual([0]);
});

test("in night mode the camera's picture keeps its red, and loses its green and blue", async () => {
  const page = await openTowards({ azimuthDeg: 180, elevationDeg: 3 }, { night: "" });

  await expect.poll(() => listLitChannels(page, { clip: AFTERGLOW })).toEqual(["red"]);
});

test("dragging the preview's sky down raises the camera", async () => {
  const page = await openTowards({ azimuthDeg: 180, elevationDeg: 20 });

  await page.mouse.move(MIDDLE.x, MIDDLE.y);
  await page.mouse.down();
  await page.mouse.move(MIDDLE.x, MIDDLE.y + 109, { steps: 5 });
  await page.mouse.up();

  await expect.poll(() => page.getByText("S 30° up").count()).toBe(1);
});

test.each([
  ["SatSpot", ["SatSpot"], /^OneWeb 104 Today’s challenge/],
  ["Align the compass", ["Sky options", "Align the compass"], /^Align$/],
])(
  "at 320×568, %s has its title and its action between the crosshair and the tabs",
  async (title, buttons, action) => {
    const { token, id, email, handle } = await createPlayer(server);
    const page = await openTowards(SIRIUS, {
      session: JSON.stringify({ token, user: { id, email, handle } }),
    });
    await page.setViewportSize({ width: 320, height: 568 });

    for (const name of buttons) await page.getByRole("button", { name }).click();

    const button = await page.getByRole("button", { name: action }).boundingBox();
    const heading = await page.getByRole("heading", { name: title }).boundingBox();
    expect(heading.y).toBeGreaterThan(568 / 2 + 40);
    expect(button.y + button.height).toBeLessThan(500);
  },
);
