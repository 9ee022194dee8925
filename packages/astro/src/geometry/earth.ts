import { dot, type Vector } from "./vectors";

// WGS 84.
export const EARTH_RADIUS_KM = 6378.137;
export const EARTH_FLATTENING = 1 / 298.257223563;
export const EARTH_GM_KM3_S2 = 398_600.4418;
export const EARTH_ROTATION_RAD_S = 7.2921158553e-5;
/** The pull of the Earth's bulge, as SGP4 has it. */
export const J2 = 0.001082616;

/** Height above the ellipsoid, to about 50 m, of a TEME or Earth-fixed position. */
export function altitudeKmOf(positionKm: Vector): number {
  const radiusSquared = dot(positionKm, positionKm);
  const sinLatSquared = (positionKm[2] * positionKm[2]) / radiusSquared;
  return Math.sqrt(radiusSquared) - EARTH_RADIUS_KM * (1 - EARTH_FLATTENING * sinLatSquared);
}
