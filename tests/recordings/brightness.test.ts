import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "csv-parse/sync";
import { groupBy, keyBy, median, medianBy, partition, uniq } from "es-toolkit";
import { expect, test } from "vitest";

import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { toDirection } from "@skyglint/astro/geometry/vectors";
import { estimateSatelliteMagnitude } from "@skyglint/astro/light/brightness";
import { semiMajorAxisKm } from "@skyglint/astro/orbit/orbit";
import { estimateStandardMagnitude } from "@skyglint/core/catalog/magnitudes";

import { RECORDINGS, REFERENCE } from "./folders";

function readCsv(...path) {
  return parse(readFileSync(join(...path)), { columns: true });
}

const catalog = keyBy(readCsv(RECORDINGS, "celestrak/satcat.csv"), (row) => row.NORAD_CAT_ID);

/** Our estimate less what was seen, for the object as it was on the night. */
function measureError(row) {
  const standardMagnitude = estimateStandardMagnitude({
    noradId: Number(row.norad),
    name: row.name,
    type: "payload",
    launchDate: catalog[row.norad].LAUNCH_DATE,
    elements: {
      epoch: new Date(row.time_utc),
      meanMotion: (semiMajorAxisKm(1) / (EARTH_RADIUS_KM + Number(row.height_km))) ** 1.5,
      eccentricity: 0,
    },
  });
  const elevationDeg = Number(row.elevation_deg);
  const direction = toDirection({ azimuthDeg: 0, elevationDeg });
  // Only the Sun's angle from the object matters.
  const sun = toDirection({
    azimuthDeg: 0,
    elevationDeg: elevationDeg - 180 + Number(row.phase_deg),
  });
  const position = { direction, rangeKm: Number(row.range_km) };
  return estimateSatelliteMagnitude(standardMagnitude, position, sun) - Number(row.magnitude);
}

/** The file has one family for BlueBirds, though the second design is four times as heavy. */
function nameFamily({ name, family }) {
  return name === "SPACEMOBILE-006" ? "SPACEMOBILE Block 2" : family;
}

/** A family's satellites go by turns, in order of catalog number, to the fit and to the test. */
function split([family, rows]) {
  const noradIds = uniq(rows.map(({ norad }) => norad)).sort((a, b) => a - b);
  const [fitted, heldOut] = partition(rows, ({ norad }) => noradIds.indexOf(norad) % 2 === 0);
  return { family, fitted: fitted.map(measureError), heldOut: heldOut.map(measureError) };
}

const observations = readCsv(REFERENCE, "brightness-observations.csv");
const families = Object.entries(groupBy(observations, nameFamily)).map(split);
const tested = families.filter(({ heldOut }) => heldOut.length > 0);

test.each(families)("$family has the magnitude that fits half of its satellites", ({ fitted }) => {
  expect(Math.abs(median(fitted))).toBeLessThan(0.06);
});

test.each(tested)("the other half of $family is off by 0.5 at most", ({ heldOut }) => {
  expect(Math.abs(median(heldOut))).toBeLessThanOrEqual(0.5);
});

test("the median error on the satellites left out of the fit is under 0.7", () => {
  const errors = tested.flatMap(({ heldOut }) => heldOut);

  expect(errors.length).toBeGreaterThan(3000);
  expect(medianBy(errors, Math.abs)).toBeLessThan(0.7);
});
