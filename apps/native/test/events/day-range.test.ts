import { expect, test } from "vitest";

import { pickDay } from "@/lib/events/day-range";

const [EARLY, MIDDLE, LATE] = ["1998-11-20", "2021-01-24", "2021-02-01"];

test.each([
  ["one tap chooses one day", [MIDDLE], MIDDLE, MIDDLE],
  ["a day tapped twice stays chosen", [MIDDLE, MIDDLE], MIDDLE, MIDDLE],
  ["a later day ends the range", [MIDDLE, LATE], MIDDLE, LATE],
  ["an earlier day starts the range", [MIDDLE, EARLY], EARLY, MIDDLE],
  ["a third tap starts again", [EARLY, LATE, MIDDLE], MIDDLE, MIDDLE],
])("%s", (_, taps, from, to) => {
  expect(taps.reduce(pickDay, null)).toEqual({ from, to });
});
