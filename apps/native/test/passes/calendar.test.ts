import { expect, test } from "vitest";

import { createCalendarFile } from "@/lib/passes/calendar";
import { findObjectPass } from "@/lib/passes/passes";
import { UTC_FORMAT } from "@/lib/time-format";

import { makeCatalog } from "../catalog/builders";
import { RISE_MS, SO_50_ELEMENTS, UTRECHT } from "./builders";

test("an object's name stays text in a calendar file", () => {
  const catalog = makeCatalog([
    { noradId: 1, name: "A, B; C\nEND:VEVENT", elements: SO_50_ELEMENTS },
  ]);
  const pass = findObjectPass(catalog, { noradId: 1, peakMs: RISE_MS }, UTRECHT);

  const { text } = createCalendarFile(pass, UTC_FORMAT, RISE_MS);

  expect(text.split("\r\n")).toContain(String.raw`SUMMARY:A\, B\; C\nEND:VEVENT pass`);
});
