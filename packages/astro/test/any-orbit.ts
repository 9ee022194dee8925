import fc from "fast-check";

import { semiMajorAxisKm } from "../src/orbit/orbit";
import { at } from "./known-orbits";

export const between = (min, max) =>
  fc.nat(10_000).map((step) => min + ((max - min) * step) / 10_000);
const MIN_PERIGEE_KM = 6500;

export const anyObserver = fc.record({
  latDeg: between(-90, 90),
  lonDeg: between(-180, 180),
  heightM: between(0, 5000),
});
export const anyElements = between(0.9, 16.3).chain((meanMotion) =>
  fc.record({
    epochMs: fc.constant(at("00:00")),
    meanMotion: fc.constant(meanMotion),
    eccentricity: between(0, 1 - MIN_PERIGEE_KM / semiMajorAxisKm(meanMotion)),
    inclination: between(0, 150),
    raan: between(0, 360),
    argPerigee: between(0, 360),
    meanAnomaly: between(0, 360),
    bstar: between(-0.001, 0.005),
  }),
);
