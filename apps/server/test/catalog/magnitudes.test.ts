import { expect, test } from "vitest";

import { estimateStandardMagnitude } from "@skyglint/core/catalog/magnitudes";

import { SO_50, startWithObjects, withElements } from "../support/catalog";

/** Revolutions a day. */
const AT_300_KM = 15.9;
const AT_480_KM = 15.29;

function estimate(facts) {
  const elements = { epoch: new Date("2027-01-01"), meanMotion: AT_300_KM, eccentricity: 0 };
  const plain = { noradId: 1, name: "SAT", type: "payload", launchDate: "2025-01-01", elements };
  return estimateStandardMagnitude({ ...plain, ...facts });
}

test.each([
  ["STARLINK-1008", 5.9],
  ["STARLINK-2100", 7.2],
  ["STARLINK-11072 [DTC]", 6],
  ["STARLINK-30036", 7.7],
  ["STARLINK-40083", 6.4],
  ["BLUEWALKER-3", 3.1],
])("%s has its family's magnitude, %d, whatever its size or height", (name, magnitude) => {
  expect(estimate({ name, rcsM2: 0.1 })).toBe(magnitude);
});

test("a fragment does not take the magnitude of the family that it came from", () => {
  expect(estimate({ name: "SPACEMOBILE-001 DEB", type: "debris" })).toBe(10);
});

test("without a radar size, a thousand times the mass is five magnitudes brighter", () => {
  expect(estimate({ gcat: { massKg: 4 } }) - estimate({ gcat: { massKg: 4000 } })).toBeCloseTo(5);
});

test("a radar size counts for more than a mass", () => {
  expect(estimate({ rcsM2: 1, gcat: { massKg: 4000 } })).toBe(7.4);
});

test("a new Starlink is far brighter until the import that shows it has climbed", async () => {
  const starlink = { ...SO_50, name: "STARLINK-38600", launchDate: "2026-12-26" };
  const server = await startWithObjects([withElements(starlink, { meanMotion: AT_300_KM })]);
  const before = await server.read("/catalog");

  const epochMs = starlink.elements.epochMs + 1000;
  await server.reimport([withElements(starlink, { meanMotion: AT_480_KM, epochMs })]);

  const after = await server.read(`/catalog?since=${before.cursor}`);
  expect(before.objects.standardMagnitude).toEqual([4.5]);
  expect(after.objects.standardMagnitude).toEqual([7.7]);
});
