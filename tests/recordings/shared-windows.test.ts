import { expect, test } from "vitest";

import { findSharedWindows } from "@skyglint/astro/passes/shared-windows";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { near } from "../support/near";
import { orbitOf, readSkyfield } from "./recorded-orbits";

const planning = readSkyfield("planning.json");
const START_MS = Date.parse(planning.from);
const END_MS = START_MS + 3 * DAY_MS;

/** The reference leaves out the shortest windows, and those that its period cuts. */
function isInReference({ fromMs, toMs }) {
  return fromMs > START_MS && toMs < END_MS && toMs - fromMs >= 10 * SECOND_MS;
}

test.each(planning.sharedWindows)(
  "object $noradId has Skyfield's three days of windows shared with latitude $observers.1.latDeg",
  ({ noradId, observers, spans }) => {
    const found = findSharedWindows(orbitOf(noradId), ...observers, START_MS, END_MS);

    expect(found.filter(isInReference)).toMatchObject(
      spans.map(({ from, to }) => ({
        fromMs: near(Date.parse(from), 3 * SECOND_MS),
        toMs: near(Date.parse(to), 3 * SECOND_MS),
      })),
    );
  },
);
