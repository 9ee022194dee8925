import { expect, test } from "vitest";

import { searchCities } from "@/lib/places/cities";
import cities from "@/lib/places/cities.generated.json";

const find = (query) => searchCities(cities, query).map(({ name, region }) => `${name}, ${region}`);

test.each([
  ["  ZURICH ", "Zürich, Zurich"],
  ["sao paulo", "São Paulo, Brazil"],
  ["tromso", "Tromsø"],
  ["newyork", "New York City"],
  ["amster dam", "Amsterdam, North Holland"],
  ["hague", "The Hague"],
  ["st petersburg", "Russia"],
  ["saint louis", "Missouri"],
  ["Fort Worth", "Fort Worth, Texas"],
  ["New York City", "New York City"],
  ["Mississauga", "Mississauga"],
  ["Aachen", "Aachen"],
  ["Milton Keynes", "Milton Keynes"],
  ["Oymyakon", "Oymyakon"],
])("the name %j finds %s first", (query, city) => {
  expect(find(query)[0]).toContain(city);
});

test.each([
  ["Köln", "Köln"],
  ["Cologne", "Köln"],
  ["München", "Munich"],
  ["Praha", "Prague"],
  ["Roma", "Rome, Lazio"],
  ["Wien", "Vienna, Austria"],
  ["北京", "Beijing"],
  ["東京", "Tokyo"],
  ["서울", "Seoul"],
  ["Москва", "Moscow, Russia"],
  ["القاهرة", "Cairo, Egypt"],
  ["Gothenburg", "Göteborg"],
  ["Nuremberg", "Nürnberg"],
  ["Odesa", "Ukraine"],
  ["Bangalore", "Bengaluru"],
  ["Lucerne", "Luzern"],
])("the other name %j finds %s first", (query, city) => {
  expect(find(query)[0]).toContain(city);
});

test.each([
  ["London, England", "London, England"],
  ["london uk", "London, England"],
  ["london, canada", "London, Ontario"],
  ["Sydney NSW", "Sydney, New South Wales"],
  ["Sydney NS", "Sydney, Nova Scotia"],
  ["Paris, TX", "Paris, Texas"],
  ["Jackson, MI", "Jackson, Michigan"],
  ["Victoria BC", "Victoria, British Columbia"],
  ["Austin, Texas, USA", "Austin, Texas"],
  ["iceland", "Reykjavík"],
  ["texas", "Houston"],
])("the region in %j finds %s first", (query, city) => {
  expect(find(query)[0]).toContain(city);
});

test("cities of one name come biggest first", () => {
  expect(find("portland").slice(0, 2)).toEqual([
    "Portland, Oregon, United States",
    "Portland, Maine, United States",
  ]);
});

test("a whole name comes before a bigger city's that only holds it", () => {
  const names = searchCities(cities, "york").map(({ name }) => name);

  expect(names[0]).toBe("York");
  expect(names).toContain("New York City");
});

test("a city has its height and its time zone", () => {
  expect(searchCities(cities, "la paz")[0]).toMatchObject({
    observer: { latDeg: -16.5, lonDeg: -68.15, heightM: expect.closeTo(3700, -3) },
    timeZone: "America/La_Paz",
  });
});

test("no city is at 0°, 0°", () => {
  const atOrigin = cities.name.filter(
    (_, row) => cities.latDeg[row] === 0 && cities.lonDeg[row] === 0,
  );

  expect(atOrigin).toEqual([]);
});

test("an empty search lists the biggest cities", () => {
  expect(find(" ").slice(0, 2)).toEqual(["Shanghai, China", "Beijing, China"]);
});

test.each(["zzzz", ".*", "|"])("%j finds nothing", (query) => {
  expect(find(query)).toEqual([]);
});
