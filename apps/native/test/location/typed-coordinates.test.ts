import { expect, test } from "vitest";

import { splitPair, spreadPair, TypedCoordinates } from "@/lib/location/typed-coordinates";

const { latDeg: Latitude, lonDeg: Longitude } = TypedCoordinates.shape;

test.each([
  ["52,37", 52.37],
  ["34.6 S", -34.6],
  ["−34.6", -34.6],
  ["-0,2", -0.2],
  ["52°22′N", 52.37],
  ["52° 22’ 12” n", 52.37],
  ["52º22'12''", 52.37],
  ["N 52 22.2", 52.37],
  ["52:22:12", 52.37],
  ["-0°12′", -0.2],
  ["– 34.6", -34.6],
  ["34.6 south", -34.6],
  [" +52.37°\n", 52.37],
  ["５２．３７", 52.37],
  [".5", 0.5],
  ["-90", -90],
])("the latitude %j is %d", (text, degrees) => {
  expect(Latitude.parse(text)).toBeCloseTo(degrees, 2);
});

test.each([
  [".", "This is not a number of degrees"],
  ["", "Enter a latitude."],
  ["91", "A latitude is between −90 and 90."],
  ["90°01′", "A latitude is between −90 and 90."],
  ["Utrecht", "This is not a number of degrees"],
  ["52.5°22′", "This is not a number of degrees"],
  ["52°60′", "Minutes and seconds must be under 60."],
  ["4.9 E", "A latitude is N or S, not E."],
  ["-34.6 S", "Use a minus sign or S, not both."],
  ["52 22", "It is unclear where one number ends"],
  ["52,4,9", "It is unclear where one number ends"],
  ["52, 5", "This is two numbers."],
])("the latitude %j is refused: %s", (text, message) => {
  expect(Latitude.safeParse(text).error.issues[0].message).toContain(message);
});

test("a longitude reaches 180 degrees west", () => {
  expect(Longitude.parse("180 W")).toBe(-180);
});

test("a longitude past 180 degrees is refused", () => {
  expect(Longitude.safeParse("181").error.issues[0].message).toBe(
    "A longitude is between −180 and 180.",
  );
});

test.each([
  "-33.87, 151.21",
  "-33.87,151.21",
  "-33.87\t151.21\n",
  "(−33.87, 151.21)",
  "-33,87, 151,21",
  "-33,87,151,21",
  "-33,87; 151,21",
  "33.87° S, 151.21° E",
  "33.87S151.21E",
  "S 33.87 E 151.21",
  `33°52'12.0"S 151°12'36.0"E`,
  "33° 52′ 12″ S, 151° 12′ 36″ E",
  "151.21 E, 33.87 S",
])("the pair %j is Sydney", (text) => {
  expect(TypedCoordinates.parse(splitPair(text))).toEqual({
    latDeg: expect.closeTo(-33.87, 6),
    lonDeg: expect.closeTo(151.21, 6),
  });
});

test.each(["52,37", "52 22", "52,4,9", "52° 22′ N"])("%j is not taken for a pair", (text) => {
  expect(splitPair(text)).toBeNull();
});

test("a pair typed into one field fills the empty one", () => {
  expect(spreadPair({ latDeg: "", lonDeg: "52.37, 4.9" })).toEqual({
    latDeg: "52.37",
    lonDeg: "4.9",
  });
});

test("a pair typed into one field does not replace what the other holds", () => {
  const texts = { latDeg: "52, 5", lonDeg: "4.9" };

  expect(spreadPair(texts)).toEqual(texts);
});
