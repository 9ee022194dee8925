export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;
export const TWO_PI = 2 * Math.PI;

/** The same angle from 0 up to 2π. */
export function wrapTwoPi(rad: number): number {
  return rad - TWO_PI * Math.floor(rad / TWO_PI);
}

/** The same angle from 0° up to 360°, as for an azimuth. */
export function wrap360(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** The same angle from −180° up to 180°, as for a longitude or the short way round. */
export function wrap180(deg: number): number {
  return wrap360(deg + 180) - 180;
}
