import { expect, test } from "vitest";

import { describeSighting } from "@/lib/passes/describe-sighting";
import {
  chooseNextSighting,
  describeNextSighting,
  explainNextPass,
} from "@/lib/passes/next-sighting";
import { describePassStatus } from "@/lib/passes/pass-status";
import { findObjectPass } from "@/lib/passes/passes";
import { createCalendarEvent } from "@/lib/passes/share";
import { nakedEyeSightingOf, searchSightings } from "@/lib/passes/sightings";
import { runToEnd } from "@/lib/slices";
import { createTimeFormat, UTC_FORMAT } from "@/lib/time-format";
import { findSightings } from "@skyglint/astro/sightings/sightings";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { makeCatalog } from "../../apps/native/test/catalog/builders";
import { near } from "../support/near";
import { ELEMENT_SETS, indexOf, orbitOf, readSkyfield } from "./recorded-orbits";

const planning = readSkyfield("planning.json");
const NOW_MS = Date.parse(planning.from);
const ISS = 25_544;
const CATALOG = makeCatalog([
  { noradId: ISS, standardMagnitude: -1.8, elements: ELEMENT_SETS[indexOf(ISS)] },
]);
const CAIRO_TIMES = createTimeFormat({ timeZone: "Africa/Cairo", uses24HourClock: true });

function watchIss(latDeg, lonDeg, time) {
  const key = { noradId: ISS, peakMs: Date.parse(time) };
  const pass = findObjectPass(CATALOG, key, { latDeg, lonDeg, heightM: 0 });
  return { pass, sighting: nakedEyeSightingOf(pass) };
}

/** It rises at 04:29 and peaks at 81°, but leaves the shadow only as it sinks. */
const OVER_CAIRO = watchIss(30.06, 31.25, "2027-01-05T02:35Z");

test.each(planning.sightings)(
  "object $noradId has Skyfield's 14 days of sightings at latitude $observer.latDeg",
  ({ noradId, observer, spans }) => {
    const expected = spans
      .map(({ from, to }) => [from, to].map(Date.parse))
      .filter(([fromMs, toMs]) => toMs - fromMs >= 30 * SECOND_MS)
      .map(([fromMs, toMs]) => ({
        fromMs: near(fromMs, 3 * SECOND_MS),
        toMs: near(toMs, 3 * SECOND_MS),
      }));

    const found = findSightings(orbitOf(noradId), observer, NOW_MS, NOW_MS + 14 * DAY_MS);

    expect(found).toMatchObject(expected);
  },
);

test("a pass over Cairo that is mostly in shadow is told by the part that is not", () => {
  expect(describeSighting(OVER_CAIRO.sighting, CAIRO_TIMES)).toMatch(
    /^04:37, low in the south-east, /,
  );
  expect(OVER_CAIRO.sighting.highest.elevationDeg).toEqual(near(14, 1));
});

test("that pass is not called visible while it is overhead in shadow", () => {
  const status = describePassStatus(OVER_CAIRO, CAIRO_TIMES, OVER_CAIRO.pass.peakMs);

  expect(status).toMatchObject({ timing: "Visible in", headline: "Today, 04:37" });
});

test("that pass goes into the calendar at the time of its sighting", () => {
  expect(CAIRO_TIMES.time(createCalendarEvent(OVER_CAIRO, CAIRO_TIMES).fromMs)).toBe("04:37");
});

test("from Utrecht on 2 January, the ISS is next visible on the 12th, and its next pass is in shadow", () => {
  const { pass } = watchIss(52, 5, "2027-01-02T21:35Z");
  const sightings = runToEnd(searchSightings(pass, NOW_MS));

  const next = chooseNextSighting(pass, sightings, { nowMs: NOW_MS, maxMagnitude: 4 });

  expect(describeNextSighting(next, UTC_FORMAT, NOW_MS).headline).toBe(
    "Next visible on Tue, Jan 12",
  );
  expect(explainNextPass(pass, next)).toBe("It is in the Earth’s shadow.");
});

test("a pass over Tokyo that is sunlit only at the horizon is not visible", () => {
  const watched = watchIss(35.69, 139.69, "2027-01-05T09:52:08Z");

  expect(describePassStatus(watched, UTC_FORMAT, NOW_MS).headline).toBe("Not visible");
});
