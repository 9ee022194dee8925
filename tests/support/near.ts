import { expect } from "vitest";

/** Matches a number within a tolerance, inside `toEqual` or `toMatchObject`. */
export function near(expected, tolerance) {
  return expect.closeTo(expected, -Math.log10(2 * tolerance));
}

/** Matches Skyfield's passes: to 2 s in low orbit, and to a minute for slow, high objects. */
export function nearPasses(passes, { meanMotion }) {
  const toleranceMs = meanMotion > 11 ? 2000 : 60_000;
  return passes.map(({ rise, set, peakElevationDeg }) => ({
    riseMs: rise && near(Date.parse(rise), toleranceMs),
    setMs: set && near(Date.parse(set), toleranceMs),
    peakElevationDeg: near(peakElevationDeg, 0.02),
  }));
}
