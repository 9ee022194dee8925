import { meanBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import { HOUR_MS, SECOND_MS } from "@skyglint/astro/time";
import { formatAircraftReply } from "@skyglint/dev/feeds/aircraft-reply";

import { EASTBOUND, LEAVING } from "../support/flights";
import { MIDDLE, pickColoured, readPixels } from "./pixels";
import { startPreview } from "./preview";
import { flipOption, pointAt } from "./sky";

const { server, open } = await startPreview({ jobs: ["catalog", "transmitters"] });

async function watch(flights) {
  // The server remembers the feed's last answer for a while, so each test has an hour of its own.
  const now = new Date(server.clock.now().getTime() + HOUR_MS);
  server.clock.holdAt(now);
  server.feeds.reset();
  server.feeds.script({ path: "/aircraft", body: formatAircraftReply(now.getTime(), flights) });

  const page = await open("/sky", { now: now.toISOString() });
  await pointAt(page, { azimuthDeg: 0, elevationDeg: 11.1 });
  await flipOption(page, "Aircraft");
  await expect.poll(() => readPlanes(page)).not.toEqual([]);
  return page;
}

function wait(page, seconds) {
  const laterMs = server.clock.now().getTime() + seconds * SECOND_MS;
  return page.evaluate((nowMs) => (window.services.clock.nowMs = () => nowMs), laterMs);
}

async function readPlanes(page) {
  return pickColoured(await readPixels(page), "good");
}

function countSideBySide(pixels) {
  const columns = new Set(pixels.map(({ x }) => x));
  return [...columns].filter((x) => !columns.has(x - 1)).length;
}

test("every aircraft is drawn, though they are too close for each to have a label", async () => {
  const page = await watch(
    range(12).map((index) => ({
      ...EASTBOUND,
      icao24: `4ca7${10 + index}`,
      lon: 4.86 + 0.025 * index,
    })),
  );

  expect(countSideBySide(await readPlanes(page))).toBe(12);
  expect(await page.getByText("RYR12").count()).toBeLessThan(6);
});

test("an aircraft is drawn where it has flown to since its report", async () => {
  const page = await watch([EASTBOUND]);

  await wait(page, 40);
  await pointAt(page, { azimuthDeg: 11.3, elevationDeg: 10.85 });

  await expect
    .poll(async () => {
      const plane = await readPlanes(page);
      return Math.hypot(
        meanBy(plane, ({ x }) => x) - MIDDLE.x,
        meanBy(plane, ({ y }) => y) - MIDDLE.y,
      );
    })
    .toBeLessThan(1.5);
});

test.each([
  ["a minute after it was last seen", EASTBOUND, 61],
  ["once it has flown beyond 100 km", LEAVING, 10],
])("an aircraft is no longer drawn %s", async (_, flight, seconds) => {
  const page = await watch([flight]);

  await wait(page, seconds);

  await expect.poll(() => readPlanes(page)).toEqual([]);
});
