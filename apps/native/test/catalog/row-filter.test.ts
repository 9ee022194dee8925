import { expect, test } from "vitest";

import { createRowFilter, isInBand, toAltitudeBand } from "@/lib/catalog/row-filter";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";
import { DAY_MS } from "@skyglint/astro/time";

import { makeCatalog, NOW_MS } from "./builders";

const catalog = makeCatalog([
  { noradId: 1, type: "payload", owner: "US", active: true, groups: ["weather", "geostationary"] },
  { noradId: 2, type: "debris", owner: "PRC", addedAtMs: NOW_MS - 7 * DAY_MS },
  { noradId: 3, type: "debris", owner: "US", addedAtMs: NOW_MS - 7 * DAY_MS - 1 },
  { noradId: 4, type: "rocket_body", owner: "CIS", groups: ["brightest"] },
]);

function filterBy(change) {
  const filters = { ...NO_FILTERS, ...change };
  const matches = createRowFilter(catalog, filters, [4, 99], NOW_MS);
  return (row, altitudeKm) => matches(row) && isInBand(altitudeKm, toAltitudeBand(filters));
}

test.each([
  [{}, [1, 2, 3, 4]],
  [{ types: ["payload", "rocket_body"] }, [1, 4]],
  [{ groups: ["geostationary"] }, [1]],
  [{ groups: ["weather", "brightest"] }, [1, 4]],
  [{ groups: ["weather", "brightest"], owners: ["CIS"] }, [4]],
  [{ activeOnly: true }, [1]],
  [{ addedWithinDays: 7 }, [2]],
  [{ owners: ["PRC", "CIS"] }, [2, 4]],
  [{ favouritesOnly: true }, [4]],
  [{ types: ["debris"], owners: ["US"] }, [3]],
])("%j lets through %j", (change, noradIds) => {
  const passes = filterBy(change);

  expect([...catalog.noradId].filter((_, row) => passes(row, 500))).toEqual(noradIds);
});

test("an altitude band includes both of its ends", () => {
  const passes = filterBy({ altMinKm: 400, altMaxKm: 500 });

  expect([399, 400, 500, 501].filter((altitudeKm) => passes(0, altitudeKm))).toEqual([400, 500]);
});
