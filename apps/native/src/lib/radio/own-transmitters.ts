// The frequencies that the user has typed for their own elements.
import { z } from "zod";

import type { Catalog } from "@/lib/catalog/catalog";
import { findIdOfSet } from "@/lib/catalog/own-catalog";
import { isOwnObject, type OwnElements, type OwnElementsStore } from "@/lib/catalog/own-elements";
import type { CatalogStore } from "@/lib/catalog/store";
import type { Transmitter } from "@skyglint/api/radio";

import { parseMegahertz } from "./format";
import type { RadioCache } from "./transmitters";

const ID_PREFIX = "own-";
/** From the 20-metre band to the one at 1.2 centimetres. */
const MIN_DOWNLINK_HZ = 14e6;
const MAX_DOWNLINK_HZ = 25e9;

/** Gives hertz, or null for an empty field. */
export const TypedDownlink = z.string().transform((typed, check) => {
  if (typed.trim() === "") return null;
  const downlinkHz = parseMegahertz(typed) ?? 0;
  if (downlinkHz >= MIN_DOWNLINK_HZ && downlinkHz <= MAX_DOWNLINK_HZ) return downlinkHz;
  check.addIssue("Give it in megahertz, such as 437.250.");
  return z.NEVER;
});

export function isOwnTransmitter({ id }: Transmitter): boolean {
  return id.startsWith(ID_PREFIX);
}

export function listOwnTransmitters(
  catalog: Catalog | null,
  { sets, downlinksHz }: OwnElements,
): Transmitter[] {
  return sets
    .filter(({ ownId }) => ownId in downlinksHz)
    .map((set) => ({
      id: ID_PREFIX + set.ownId,
      noradId: findIdOfSet(catalog, set),
      description: "Your frequency",
      downlinkHz: downlinksHz[set.ownId]!,
      downlinkHighHz: null,
      uplinkHz: null,
      uplinkHighHz: null,
      mode: null,
      uplinkMode: null,
      invert: false,
      baud: null,
      status: "active",
      unconfirmed: false,
    }));
}

/** The same cache, which also gives the typed frequencies and never asks about an own object. */
export function withOwnTransmitters(
  radio: RadioCache,
  { catalog, ownElements }: { catalog: CatalogStore; ownElements: OwnElementsStore },
): RadioCache {
  function listOwn(noradId: number): Transmitter[] {
    const all = listOwnTransmitters(catalog.getState().catalog, ownElements.getState());
    return all.filter((transmitter) => transmitter.noradId === noradId);
  }

  return {
    ...radio,
    find(noradId) {
      const saved = radio.find(noradId);
      const transmitters = [...listOwn(noradId), ...(saved?.transmitters ?? [])];
      return transmitters.length > 0 ? { ...saved, noradId, transmitters } : saved;
    },
    async download(noradId) {
      const published = isOwnObject(noradId) ? [] : await radio.download(noradId);
      return [...listOwn(noradId), ...published];
    },
  };
}
