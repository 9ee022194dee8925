import { centreOfLocator } from "@skyglint/astro/geometry/locator";

import { loadCities, searchCities } from "./cities";
import type { ChosenPlace } from "./place";
import { TypedLocator } from "./typed-locator";

export const NO_CITY_ADVICE = "Check the spelling, or try the nearest town.";

export function placeOfLocator(locator: string): ChosenPlace {
  return { observer: { ...centreOfLocator(locator), heightM: 0 }, label: locator };
}

export function findCities(query: string): ChosenPlace[] {
  return searchCities(loadCities(), query).map(({ name, ...city }) => ({ ...city, label: name }));
}

export function findLocatorOrCities(query: string): ChosenPlace[] {
  const locator = TypedLocator.safeParse(query);
  return locator.success ? [placeOfLocator(locator.data)] : findCities(query);
}

/** What has a digit was meant as a locator. */
export function explainNoPlace(query: string): string {
  const fault = /\d/.test(query) ? TypedLocator.safeParse(query).error?.issues[0] : undefined;
  return fault?.message ?? NO_CITY_ADVICE;
}
