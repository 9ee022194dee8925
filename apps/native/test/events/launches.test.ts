import { expect, test } from "vitest";

import { formatLaunchDate, isFirm } from "@/lib/events/launches";
import { createTimeFormat } from "@/lib/time-format";

test.each([
  ["minute", "2027-03-01T00:30Z", "Feb 28, 2027, 7:30 PM"],
  ["hour", "2027-03-01T00:00Z", "Feb 28, 2027, around 7:00 PM"],
  ["day", "2027-03-01T00:00Z", "Mar 1, 2027"],
  ["week", "2027-03-01T00:00Z", "Week of Mar 1, 2027"],
  ["month", "2027-03-01T00:00Z", "March 2027"],
  ["month", "2027-03-31T00:00Z", "March 2027"],
  ["quarter", "2027-04-01T00:00Z", "Second quarter of 2027"],
  ["half_year", "2027-06-30T00:00Z", "First half of 2027"],
  ["year", "2028-01-01T00:00Z", "During 2028"],
  ["fiscal_year", "2027-09-30T00:00Z", "Fiscal year 2027"],
  ["decade", "2039-12-31T00:00Z", "During the 2030s"],
])("in New York, a date good to the %s at %s reads %s", (precision, date, expected) => {
  const text = formatLaunchDate(
    { date, precision },
    createTimeFormat({ timeZone: "America/New_York", uses24HourClock: false }),
  );
  expect(text.replace(/\s/g, " ")).toBe(expected);
});

test.each([
  ["go", "second", true],
  ["go", "hour", true],
  ["go", "day", false],
  ["to_be_confirmed", "minute", false],
  ["success", "second", false],
])("a launch that is %s and good to the %s is firm: %s", (status, precision, expected) => {
  expect(isFirm({ status, precision })).toBe(expected);
});
