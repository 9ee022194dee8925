import { range } from "es-toolkit";

import { TEST_NOW } from "../now";

const ELEMENTS = {
  epochMs: Date.parse(TEST_NOW),
  meanMotion: 15.1,
  eccentricity: 0.001,
  inclination: 97.5,
  raan: 80,
  argPerigee: 0,
  bstar: 0,
  meanMotionDot: 0,
};

/** A made-up launch, 2021-006, two minutes into 2021-01-24 in UTC. Its last object has decayed. */
export function createRideshare(count) {
  return range(count).map((index) => ({
    noradId: 47_406 + index,
    name: `RIDER ${index + 1}`,
    intlDesignator: `2021-006${String.fromCodePoint(65 + Math.floor(index / 26), 65 + (index % 26))}`,
    type: "payload",
    owner: "US",
    active: true,
    bright: false,
    hostId: null,
    launchDate: "2021-01-24",
    launchSite: "AFETR",
    decayDate: index === count - 1 ? "2024-05-01" : null,
    elements: index === count - 1 ? null : { ...ELEMENTS, meanAnomaly: index },
  }));
}
