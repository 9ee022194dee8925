import { expect, test } from "vitest";

import { formatDecayTime, formatSizeOrType } from "@/lib/events/decays";

const DECAY = {
  predictedAt: "2027-01-10T12:00Z",
  windowHours: 24,
  status: "predicted",
  decayedAt: null,
};

test.each([
  ["2027-01-05T00:00Z", "In about 6 days"],
  ["2027-01-09T06:00Z", "In about 30 hours"],
  ["2027-01-09T13:00Z", "In about 23 hours"],
  ["2027-01-11T11:00Z", "Any time now"],
  ["2027-01-11T13:00Z", "Probably down"],
])("at %s, a re-entry due at noon on the 10th reads %s", (now, expected) => {
  expect(formatDecayTime(DECAY, Date.parse(now))).toBe(expected);
});

test.each([
  ["decayed", "2027-01-09T00:00Z", "Came down on Jan 9, 2027"],
  ["withdrawn", null, "No longer predicted"],
])("a prediction that ended as %s gives no time left", (status, decayedAt, expected) => {
  expect(formatDecayTime({ ...DECAY, status, decayedAt }, Date.parse("2027-01-10"))).toBe(expected);
});

test.each([
  [1750, 13.1, "1.8 tonnes · 13 m across"],
  [730, null, "730 kg"],
  [3, 0.3, "3 kg · 0.3 m across"],
  [null, null, "Debris · size not known"],
])("an object of %s kg and %s m reads %s", (massKg, spanM, expected) => {
  expect(formatSizeOrType({ type: "debris", massKg, spanM }).replace(/\s/g, " ")).toBe(expected);
});
