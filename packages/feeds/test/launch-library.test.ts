import { expect, test } from "vitest";

import { parseLibraryPage } from "../src/launch-library";

const RESULT = {
  id: "0a1b2c3d-0000-4000-8000-000000000001",
  name: "Falcon 9 Block 5 | Lark 2",
  launch_designator: null,
  status: { id: 1 },
  net: "2027-03-31T00:00:00Z",
  net_precision: { id: 1 },
  launch_service_provider: { name: "SpaceX" },
  rocket: { configuration: { name: "Falcon 9", full_name: "Falcon 9 Block 5" } },
  mission: { description: "A weather satellite.", orbit: { name: "Polar Orbit" } },
  pad: {
    name: "Pad 4",
    latitude: 34.6,
    longitude: -120.6,
    location: { name: "Vandenberg SFB, CA, USA" },
  },
  image: null,
};

function parsePage(...changes) {
  const results = changes.map((change) => ({ ...RESULT, ...change }));
  return parseLibraryPage(JSON.stringify({ count: results.length, next: null, results }));
}

const readLaunch = (change) => parsePage(change).rows[0];

test("a result becomes a launch", () => {
  expect(readLaunch({})).toEqual({
    id: RESULT.id,
    designatorPrefix: null,
    name: "Lark 2",
    date: new Date("2027-03-31T00:00:00Z"),
    precision: "minute",
    status: "go",
    vehicle: "Falcon 9",
    site: "Vandenberg SFB, CA, USA",
    coordinates: { latDeg: 34.6, lonDeg: -120.6 },
    provider: "SpaceX",
    pad: "Pad 4",
    orbit: "Polar Orbit",
    description: "A weather satellite.",
  });
});

test.each([
  [{ id: 0 }, "second"],
  [{ id: 2 }, "hour"],
  [{ id: 3 }, "day"],
  [{ id: 4 }, "day"],
  [{ id: 5 }, "day"],
  [{ id: 6 }, "week"],
  [{ id: 7 }, "month"],
  [{ id: 10 }, "quarter"],
  [{ id: 13 }, "half_year"],
  [{ id: 14 }, "year"],
  [{ id: 15 }, "fiscal_year"],
  [{ id: 16 }, "decade"],
  [{ id: 99 }, "month"],
  [null, "month"],
])("the precision %j is read as %s", (given, precision) => {
  expect(readLaunch({ net_precision: given }).precision).toBe(precision);
});

test.each([
  [2, "to_be_determined"],
  [3, "success"],
  [4, "failure"],
  [5, "hold"],
  [6, "in_flight"],
  [7, "partial_failure"],
  [8, "to_be_confirmed"],
  [9, "deployed"],
])("status %i is %s", (id, status) => {
  expect(readLaunch({ status: { id } }).status).toBe(status);
});

test.each([
  ["2027-044", "2027-044"],
  ["1027-044", null],
  ["2027-U03", null],
  ["", null],
])("the designator %j is taken as %j", (given, designatorPrefix) => {
  expect(readLaunch({ launch_designator: given }).designatorPrefix).toBe(designatorPrefix);
});

test.each([
  [{ mission: null }, { name: "Lark 2", description: null }],
  [{ mission: { orbit: { name: null } } }, { orbit: null }],
  [{ launch_service_provider: { name: "" } }, { provider: null }],
  [{ pad: { name: null, location: null } }, { pad: null, site: "Unknown site" }],
  [{ pad: { latitude: null, longitude: null } }, { coordinates: null }],
  [{ pad: { latitude: 134.6, longitude: 20 } }, { coordinates: null }],
  [{ rocket: null }, { vehicle: "Unknown vehicle" }],
])("a launch with %j is kept", (change, expected) => {
  expect(readLaunch(change)).toMatchObject(expected);
});

test("an unreadable launch is skipped, but still counts as listed", () => {
  const id = "0a1b2c3d-0000-4000-8000-000000000002";
  expect(parsePage({}, { id, net: "2027-02-30T00:00:00Z" })).toMatchObject({
    rows: [{ id: RESULT.id }],
    skipped: 1,
    listedIds: [RESULT.id, id],
  });
});
