import { expect, test } from "vitest";

import { findSightings } from "@skyglint/astro/passes/sightings";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { near } from "../support/near";
import { orbitOf, readSkyfield } from "./recorded-orbits";

const planning = readSkyfield("planning.json");
const NOW_MS = Date.parse(planning.from);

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
