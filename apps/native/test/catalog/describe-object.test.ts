import { expect, test } from "vitest";

import { describeObject } from "@/lib/catalog/describe-object";

const OBJECT = {
  noradId: 22285,
  name: "OBJECT",
  type: "payload",
  active: false,
  launchDate: "1992-12-25",
};

test.each([
  ["A spent rocket stage, launched in 1992", { type: "rocket_body" }],
  ["A piece of debris from a launch in 1992", { type: "debris", name: "STARLINK DEB" }],
  ["A satellite no longer in use, launched in 1992", {}],
  ["A working satellite, launched in 1992", { active: true }],
  [
    "A Starlink internet satellite, launched in 2024",
    { name: "STARLINK-31", launchDate: "2024-01-01" },
  ],
  [
    "The International Space Station, launched in 1998",
    { noradId: 25544, launchDate: "1998-11-20" },
  ],
  ["An object not yet identified", { type: "unknown", launchDate: null }],
])("an object is described in plain words: %s", (words, facts) => {
  expect(describeObject({ ...OBJECT, ...facts })).toBe(words);
});
