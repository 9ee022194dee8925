import { expect, test } from "vitest";

import { findModelUrl } from "../src/catalog/models";

test.each([
  ["ISS (ZARYA)", 25544, "iss"],
  ["ISS (NAUKA)", 49044, "iss"],
  ["CSS (TIANHE)", 48274, "tiangong"],
  ["HST", 20580, "hubble"],
  ["STARLINK-11072 [DTC]", 58705, "starlink"],
  ["STARLINK A", 101840, "starlink"],
  ["NAVSTAR 81 (USA 319)", 48859, "gps"],
  ["RADFXSAT (FOX-1B)", 43017, "cubesat"],
])("%s (%i) has the %s model", (name, noradId, model) => {
  expect(findModelUrl({ noradId, name, type: "payload" })).toBe(`/models/${model}.glb`);
});

test.each([
  ["STARLINK-1234 DEB", "debris"],
  ["NAVSTAR 1 R/B", "rocket_body"],
  ["CSSWE", "payload"],
  ["ISS OBJECT XY", "payload"],
])("%s has no model", (name, type) => {
  expect(findModelUrl({ noradId: 60000, name, type })).toBeNull();
});
