// Which satellites the planner lists. Their passes are in `week.ts`.

import { uniq } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { type Catalog, findHostOrOwnRow, namesAt, shortNameOf } from "@/lib/catalog/catalog";
import { Place } from "@/lib/places/place";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import {
  findKind,
  RADIO_KINDS,
  type RadioKind,
  type RadioSatellite,
  type Transmitter,
} from "@skyglint/api/radio";

import { rankTransmitters } from "./ranking";
import type { SavedRadio } from "./transmitters";

export const KIND_LABELS: Record<RadioKind, string> = {
  fm: "FM",
  linear: "Linear",
  weather: "Weather",
};

const RELAY_KINDS: RadioKind[] = ["fm", "linear"];

const Hour = z.int().min(0).max(23).default(0);

const PlannerFilters = z.object({
  favouritesOnly: z.boolean().default(false),
  /** None means every kind. */
  kinds: z.array(z.enum(RADIO_KINDS)).default([]),
  /** No feed says which satellites are switched on, so the user can leave some out. */
  hiddenIds: z.array(z.int()).default([]),
  /** They may span midnight. The same hour for both means all day. */
  fromHour: Hour,
  toHour: Hour,
  /** Another station, for which the satellite must be up too. */
  station: Place.pick({ label: true, observer: true }).nullable().default(null),
});
export type PlannerFilters = z.infer<typeof PlannerFilters>;

export interface PlannerSatellite {
  noradId: number;
  name: string;
  kinds: RadioKind[];
  /** The one last tuned to, or else the one that most people work. A favourite may have none. */
  transmitter: Transmitter | undefined;
}

interface SatelliteSources {
  listed: RadioSatellite[];
  saved: SavedRadio[];
  /** The frequencies that the user has typed. Their satellites are always listed. */
  own?: Transmitter[];
  /** In place of the listed satellites, unless null. */
  favouriteIds: number[] | null;
}

export function createPlannerStore(services: Services): StoreApi<PlannerFilters> {
  // Release 0.1.0 listed the favourites' passes in Tonight, and stored that choice there.
  const favouritesOnly = /"favourites"/.test(services.storage.getString("tonight-view") ?? "");
  return createStoredState(services, {
    key: "planner",
    schema: PlannerFilters,
    initial: PlannerFilters.parse({ favouritesOnly }),
  });
}

export function listKinds(transmitters: Transmitter[]): RadioKind[] {
  const kinds = transmitters.filter(({ status }) => status === "active").map(findKind);
  return RADIO_KINDS.filter((kind) => kinds.includes(kind));
}

function describeSatellite(
  catalog: Catalog,
  row: number,
  sources: SatelliteSources,
): PlannerSatellite {
  const noradId = catalog.noradId[row]!;
  const listed = sources.listed.find((satellite) => satellite.noradId === noradId);
  const saved = sources.saved.find((satellite) => satellite.noradId === noradId);
  const own = sources.own?.filter((transmitter) => transmitter.noradId === noradId) ?? [];
  const transmitters = [...own, ...((listed ?? saved)?.transmitters ?? [])];
  const active = transmitters.filter(({ status }) => status === "active");
  return {
    noradId,
    name: listed?.name ?? shortNameOf(namesAt(catalog, row)),
    // A frequency alone does not tell, so no filter by kind hides it.
    kinds: own.length > 0 ? [...RADIO_KINDS] : listKinds(active),
    transmitter:
      transmitters.find(({ id }) => id === saved?.chosenId) ?? rankTransmitters(active)[0],
  };
}

export function chooseSatellites(catalog: Catalog, sources: SatelliteSources): PlannerSatellite[] {
  const { favouriteIds, listed, own = [] } = sources;
  const noradIds = [
    ...(favouriteIds ?? listed.map(({ noradId }) => noradId)),
    ...own.map(({ noradId }) => noradId),
  ];
  const rows = uniq(noradIds.flatMap((noradId) => findHostOrOwnRow(catalog, noradId) ?? []));
  return rows.map((row) => describeSatellite(catalog, row, sources));
}

export function filterSatellites(
  satellites: PlannerSatellite[],
  { favouritesOnly, kinds, hiddenIds, station }: PlannerFilters,
): PlannerSatellite[] {
  // Two stations cannot talk through a weather satellite.
  const wanted = kinds.length === 0 && station && !favouritesOnly ? RELAY_KINDS : kinds;
  return satellites
    .filter(({ noradId }) => favouritesOnly || !hiddenIds.includes(noradId))
    .filter(
      (satellite) => wanted.length === 0 || satellite.kinds.some((kind) => wanted.includes(kind)),
    );
}
