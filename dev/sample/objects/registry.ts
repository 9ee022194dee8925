import { DAY_MS } from "@skyglint/astro/time";

import { type SampleLaunch, toDay } from "./launches";
import type { SampleObject } from "./types";

/** Designators leave out I and O. */
const PIECE_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";

/** Catalogs a launch's pieces under the first free numbers from `firstId` on. */
export type Register = (launch: SampleLaunch, firstId: number) => SampleObject[];

function toPieceLetters(index: number): string {
  const { length } = PIECE_LETTERS;
  const leading = index < length ? "" : toPieceLetters(Math.floor(index / length) - 1);
  return leading + PIECE_LETTERS[index % length];
}

/** Hands out numbers and designators around those of `existing`. Launches must come in order. */
export function createRegistry(existing: SampleObject[]): Register {
  const takenIds = new Set(existing.map(({ noradId }) => noradId));
  const takenPrefixes = new Set(existing.map(({ intlDesignator }) => intlDesignator.slice(0, 8)));
  const serials = new Map<string, number>();
  let lastId = 0;

  function takeId(firstId: number): number {
    lastId = Math.max(lastId + 1, firstId);
    while (takenIds.has(lastId)) lastId += 1;
    return lastId;
  }

  function takePrefix(year: number, launchNumber: number): string {
    const prefix = `${year}-${String(launchNumber).padStart(3, "0")}`;
    if (takenPrefixes.has(prefix)) return takePrefix(year, launchNumber + 1);
    takenPrefixes.add(prefix);
    return prefix;
  }

  function takeName(pattern: string): string {
    const serial = (serials.get(pattern) ?? 100) + 1;
    serials.set(pattern, serial);
    return pattern.replace("#", String(serial));
  }

  return ({ timeMs, launcher, pieces }, firstId) => {
    const year = new Date(timeMs).getUTCFullYear();
    const prefix = takePrefix(year, 1 + Math.floor((timeMs - Date.UTC(year, 0)) / DAY_MS));
    const origin = { owner: launcher.owner, launchDate: toDay(timeMs), launchSite: launcher.site };
    return pieces.map((piece, index) => ({
      ...piece,
      ...origin,
      noradId: takeId(firstId),
      name: takeName(piece.name),
      intlDesignator: prefix + toPieceLetters(index),
      hostId: null,
    }));
  };
}
