import { randomUUID } from "node:crypto";

import { createOrbit, groundPositionAt } from "@skyglint/astro/orbit/orbit";
import { aimAt } from "@skyglint/dev/sample/aim";

export const ISS = 25544;
export const GEOSTATIONARY = 43700;
export const SO_50 = 27607;
export const HOME = { latDeg: 52, lonDeg: 5 };

/** The sample's objects that can each be checked in on their own. */
export function listTargets(server) {
  return server.catalog
    .filter((object) => object.elements && !object.hostId && !object.decayDate)
    .map((object) => object.noradId);
}

/** An honest claim. Unless told otherwise, it is perfect and made now from right below the object. */
export function claimFor(
  server,
  { noradId = ISS, errorDeg = 0, at = server.clock.now(), place = null } = {},
) {
  const atMs = new Date(at).getTime();
  const elements = {
    noradId,
    ...server.catalog.find((object) => object.noradId === noradId).elements,
  };
  const below = groundPositionAt(createOrbit(elements), atMs)!;
  return aimAt(elements, { id: randomUUID(), place: place ?? below, atMs, errorDeg });
}

export function checkIn(server, player, options) {
  return player.api.post("/checkins", claimFor(server, options));
}

/** Navigation and geostationary satellites are too high for the bonus. */
const HIGH_OBJECTS = [GEOSTATIONARY, 51850, 60133, 24876, 37846, 43873];

/** Gives a player who has no check-ins yet exactly these points: 10 to 600. */
export async function earn(server, player, points) {
  const count = Math.ceil(points / 100);
  for (const [index, noradId] of HIGH_OBJECTS.slice(0, count).entries()) {
    const share = Math.floor((points + index) / count);
    await checkIn(server, player, { noradId, errorDeg: (100 - share) / 10 });
  }
}
