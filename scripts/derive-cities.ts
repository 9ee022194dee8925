// Cuts the list of cities out of city-timezones: npx tsx scripts/derive-cities.ts
import { writeFileSync } from "node:fs";

import source, { type CityData } from "city-timezones";

import { type City, toSearchWords } from "../apps/native/src/lib/places/cities";

const OUTPUT = new URL("../apps/native/src/lib/places/cities.generated.json", import.meta.url);

function nameRegion({ city, province, country }: CityData): string {
  // In a few provinces the source has a question mark in place of a letter.
  const isUseful = province && !province.includes("?") && ![city, country].includes(province);
  return isUseful ? `${province}, ${country}` : country;
}

function listSearchWords(row: CityData): string[] {
  const { city, province, country, iso3 } = row;
  const names = [
    city,
    row.city_ascii,
    city.replace(/^St\./, "Saint"),
    city.replace(/^Saint\b/, "St"),
  ];
  const spellings = new Set(names.map((name) => toSearchWords(name).join(" ")));
  const region = [province, row.state_ansi, country, iso3 === "GBR" ? "UK" : iso3];
  return [...spellings, ...toSearchWords(region.join(" "))];
}

function toCity(row: CityData): City {
  return {
    name: row.city,
    region: nameRegion(row),
    latDeg: Number(row.lat.toFixed(2)),
    lonDeg: Number(row.lng.toFixed(2)),
    words: listSearchWords(row).join(" "),
  };
}

const cities = [...source.cityMapping].sort((a, b) => b.pop - a.pop).map(toCity);
writeFileSync(OUTPUT, JSON.stringify(cities));
