import { UTC_FORMAT } from "@/lib/time-format";
import type { SpaceObject } from "@skyglint/api/catalog/objects";

/** By CelesTrak's codes for an orbit's centre. */
const BODIES: Record<string, string> = {
  AS: "an asteroid",
  CO: "a comet",
  JU: "Jupiter",
  MA: "Mars",
  ME: "Mercury",
  MO: "the Moon",
  NE: "Neptune",
  PL: "Pluto",
  SA: "Saturn",
  SU: "the Sun",
  UR: "Uranus",
  VE: "Venus",
};

const OTHER_PLACES: Record<string, string> = {
  EL1: "Near L1, 1.5 million km towards the Sun",
  EL2: "Near L2, 1.5 million km from Earth",
  EM: "Orbiting both the Earth and the Moon",
  SS: "Leaving the solar system",
};

/** Where an object is that is not in Earth orbit: "Orbiting Mars", "Came down on 23 Mar 2001". */
export function describeWhereabouts({
  decayedAt,
  orbitCentre,
}: Partial<Pick<SpaceObject, "decayedAt" | "orbitCentre">>): string {
  const body = BODIES[orbitCentre ?? ""];
  if (decayedAt) {
    const day = UTC_FORMAT.date(Date.parse(decayedAt));
    return body ? `Ended its flight at ${body} on ${day}` : `Came down on ${day}`;
  }
  return body ? `Orbiting ${body}` : (OTHER_PLACES[orbitCentre ?? ""] ?? "Beyond Earth orbit");
}
