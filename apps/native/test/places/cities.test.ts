import { expect, test } from "vitest";

import { searchCities } from "@/lib/places/cities";
import cities from "@/lib/places/cities.generated.json";

const find = (query) => searchCities(cities, query).map(({ name, region }) => `${name}, ${region}`);

test.each([
  ["  ZURICH ", "Zürich, Switzerland"],
  ["são paulo", "Sao Paulo, São Paulo, Brazil"],
  ["tromso", "Tromsø, Troms, Norway"],
  ["newyork", "New York, United States of America"],
  ["amster dam", "Amsterdam, Noord-Holland, Netherlands"],
  ["hague", "The Hague, Zuid-Holland, Netherlands"],
  ["saint petersburg", "St. Petersburg, City of St. Petersburg, Russia"],
  ["london, canada", "London, Ontario, Canada"],
  ["london uk", "London, Westminster, United Kingdom"],
  ["Portland, ME", "Portland, Maine, United States of America"],
])("%j finds %s first", (query, city) => {
  expect(find(query)[0]).toBe(city);
});

test("cities of one name come biggest first", () => {
  expect(find("portland").slice(0, 3)).toEqual([
    "Portland, Oregon, United States of America",
    "Portland, Maine, United States of America",
    "Portland, Victoria, Australia",
  ]);
});

test("a name that begins with the query comes before a bigger one that only holds it", () => {
  const names = searchCities(cities, "york").map(({ name }) => name);

  expect(names[0]).toBe("York");
  expect(names).toContain("New York");
});

test("a country's name lists its cities", () => {
  expect(find("iceland")[0]).toMatch(/^Reykjav/);
});

test("an empty search lists every city", () => {
  expect(searchCities(cities, " ")).toHaveLength(cities.length);
});

test.each(["zzzz", ".*", "東京"])("%j finds nothing", (query) => {
  expect(find(query)).toEqual([]);
});
