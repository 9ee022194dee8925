import { expect, test } from "vitest";

import {
  describeViewpoint,
  formatTransitTime,
  nameTransit,
  warnOfSun,
} from "@/lib/events/describe-transit";
import { findObjectTransit, searchTransits } from "@/lib/events/transits";
import { runToEnd } from "@/lib/slices";
import { createTimeFormat, UTC_FORMAT } from "@/lib/time-format";
import { MINUTE_MS } from "@skyglint/astro/time";
import { createHeadlessApp } from "@skyglint/tests/support/headless-app";

import { makeCatalog, NOW_MS } from "../catalog/builders";

const SYDNEY = { latDeg: -33.87, lonDeg: 151.21, heightM: 40 };
const CATALOG = makeCatalog([{ noradId: 25_544, name: "ISS" }]);
const TRANSITS = runToEnd(searchTransits(CATALOG, [25_544], SYDNEY, NOW_MS));
const [FAR_SUN, , NEW_MOON, , , QUARTER_MOON] = TRANSITS;

async function remind(transit) {
  const phone = createHeadlessApp({ clock: { nowMs: () => NOW_MS } });
  phone.notifications.permission.state = "granted";
  phone.places.setManual({ observer: SYDNEY, label: "Sydney" });
  phone.catalog.setState({ catalog: CATALOG });
  await phone.reminders.add({ kind: "transit", transit });
  return [...phone.notifications.scheduled.values()][0];
}

test("the sliced search finds the six transits near Sydney, in order", () => {
  expect(TRANSITS.map(({ body }) => body)).toEqual(["sun", "sun", "moon", "sun", "sun", "moon"]);
});

test.each([
  ["22:18:19.57", UTC_FORMAT, /^22:18:19\.6 UTC$/],
  ["22:18:59.96", UTC_FORMAT, /^22:19:00\.0 UTC$/],
  [
    "22:18:19.57",
    createTimeFormat({ timeZone: "UTC", uses24HourClock: false }),
    /^10:18:19\.6\sPM$/,
  ],
])("the time %s is written to a tenth of a second", (time, times, expected) => {
  expect(formatTransitTime({ atMs: Date.parse(`2027-01-04T${time}Z`) }, times)).toMatch(expected);
});

test("a Moon beside the Sun is called new and warned of, and any other is not", () => {
  expect(nameTransit(NEW_MOON)).toBe("ISS crosses the new Moon");
  expect([NEW_MOON, QUARTER_MOON].map(warnOfSun)).toEqual([expect.stringContaining("blind"), null]);
});

test("once the user has gone to the centre line, the same transit is seen from where they are", () => {
  expect(describeViewpoint(FAR_SUN)).toBe("98 km south-west");
  expect(describeViewpoint(findObjectTransit(CATALOG, FAR_SUN, FAR_SUN.centre))).toBe(
    "where you are",
  );
});

test("a reminder leaves time to drive to the line and set up", async () => {
  const { atMs } = await remind(FAR_SUN);

  expect((FAR_SUN.atMs - atMs) / MINUTE_MS).toBeCloseTo(177);
});

test("the reminder of a transit of the Sun warns that it needs a solar filter", async () => {
  expect((await remind(FAR_SUN)).body).toMatch(/south-west\. Never look at the Sun.*solar filter/);
});
