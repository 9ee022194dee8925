import { expect, test } from "vitest";

import { formatBesideBlock, formatLaunchDate, isFirm, toDateBlock } from "@/lib/events/launches";
import { createTimeFormat } from "@/lib/time-format";

const NEW_YORK = createTimeFormat({ timeZone: "America/New_York", uses24HourClock: false });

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
  const text = formatLaunchDate({ date, precision }, NEW_YORK);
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

test.each([
  ["minute", "Mar", "31"],
  ["day", "Apr", "1"],
  ["week", "Apr", "~1"],
  ["month", "2027", "Apr"],
  ["quarter", "2027", "Q2"],
  ["half_year", "2027", "H1"],
  ["year", "In", "2027"],
  ["fiscal_year", "Fiscal", "2027"],
  ["decade", "In the", "’20s"],
])(
  "in New York, the block of a date good to the %s is %s over %s",
  (precision, caption, figure) => {
    const launch = { date: "2027-04-01T00:00Z", precision };
    expect(toDateBlock(launch, NEW_YORK)).toMatchObject({ caption, figure });
  },
);

test.each([
  ["minute", "2027-01-05T15:30Z", "10:30 AM"],
  ["hour", "2027-01-05T15:00Z", "Around 10:00 AM"],
  ["minute", "2021-01-01T00:30Z", "2020, 7:30 PM"],
  ["day", "2021-01-01T00:00Z", "2021"],
  ["month", "2029-01-31T00:00Z", ""],
])("beside the block of a date good to the %s at %s stands %j", (precision, date, expected) => {
  const text = formatBesideBlock({ date, precision }, NEW_YORK, Date.parse("2027-01-02"));
  expect(text.replace(/\s/g, " ")).toBe(expected);
});
