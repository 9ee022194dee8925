import { expect, test } from "vitest";

import { splitPair, spreadPair, TypedCoordinates } from "@/lib/places/typed-coordinates";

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
  ["5⁰", 5],
  ["52ᵒ22′", 52.37],
  ["Lat: 52.37", 52.37],
  ["\u200e-\u200e34.6", -34.6],
  ["52d22m12s", 52.37],
  ["52D 22M 12S", 52.37],
  ["33d52m12S", -33.87],
  ["33d52m12 south", -33.87],
  ["34d36ms", -34.6],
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
  ["5²", "This is not a number of degrees"],
  ["52 12m", "This is not a number of degrees"],
  ["Lon: 4.9", "This is not labelled as a latitude."],
  ["geo:0,0?q=Amsterdam", "This link holds no coordinates."],
  ["https://maps.example/a1B2c3", "This link holds no coordinates."],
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
  "33d52m12sS 151d12m36sE",
  "33D52M12S 151D12M36E",
  `33 deg 52' 12.00" S, 151 deg 12' 36.00" E`,
  "33 degrees 52 minutes 12 seconds south, 151 degrees 12 minutes 36 seconds east",
  "geo:-33.87,151.21",
])("the pair %j is Sydney", (text) => {
  expect(TypedCoordinates.parse(splitPair(text))).toEqual({
    latDeg: expect.closeTo(-33.87, 6),
    lonDeg: expect.closeTo(151.21, 6),
  });
});

test.each([
  "Lat: 52.37, Lon: 4.90",
  "Longitude 4,90\nLatitude 52,37",
  "lon=4.9&lat=52.37",
  `{"lat": 52.37, "lng": 4.9}`,
  "Lat. 52°22′12″ N, Long. 4°54′ E",
  "52,37 4,90",
  "52.37, 4.90.",
  "52 22 12 4 54 0",
  "52d22m12s 4d54m00s",
  "N 52d22m12s E 4d54m00s",
  "\u202a52.37, 4.90\u202c",
  "\u206652.37\u2069,\u200f \u20664.90\u2069",
  "geo:52.37,4.90",
  "geo:52.37,4.90,12;u=35",
  "geo:0,0?q=52.37,4.90(Dam)",
  "https://maps.example/@52.37,4.9,15z",
  "https://maps.example/place/Dam/@52.1,4.5,9z/data=!8m2!3d52.37!4d4.9",
  "https://maps.example/?q=Dam&ll=52.37%2C4.9",
  "https://maps.example/#map=15/52.37/4.9",
  "https://maps.example/?mlat=52.37&mlon=4.9#map=9/52.1/4.5",
])("the pasted %j is Amsterdam", (text) => {
  expect(TypedCoordinates.parse(splitPair(text))).toEqual({
    latDeg: expect.closeTo(52.37, 6),
    lonDeg: expect.closeTo(4.9, 6),
  });
});

test("the comma in a link is never a decimal one", () => {
  expect(splitPair("geo:52,5")).toEqual({ latDeg: "52", lonDeg: "5" });
});

test.each(["52,37", "52 22", "52,4,9", "52° 22′ N", "Lat 52, Lat 5"])(
  "%j is not taken for a pair",
  (text) => {
    expect(splitPair(text)).toBeNull();
  },
);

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
