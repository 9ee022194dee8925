import type { City } from "./city-search";

/** Biggest first. An import would build the whole list at start-up, and few launches need it. */
export function loadCities(): City[] {
  return require("./cities.generated.json");
}
