import { createOrbit } from "../src/orbit/orbit";
import madeUp from "./fixtures/made-up-orbits.json";

function toOrbit(
  epoch,
  [meanMotion, eccentricity, inclination, raan, argPerigee, meanAnomaly, bstar],
) {
  return createOrbit({
    epochMs: Date.parse(epoch),
    meanMotion,
    eccentricity,
    inclination,
    raan,
    argPerigee,
    meanAnomaly,
    bstar,
  });
}

export const ISS = toOrbit(
  "2027-01-01T09:46:59.938Z",
  [15.50093012, 0.0006358, 51.6329, 38.9552, 190.6818, 169.4037, 1.2103e-4],
);
export const SO_50 = toOrbit(
  "2027-01-01T05:55:01.155Z",
  [14.83420846, 0.0063729, 64.5509, 236.0249, 225.4475, 134.1418, 8.3639e-5],
);
export const RS_44 = toOrbit(
  "2027-01-01T12:06:00.068Z",
  [12.7975112, 0.0218135, 82.5193, 207.9209, 40.8725, 320.8504, 2.0825e-5],
);
export const IO_117 = toOrbit(
  "2026-12-31T16:28:58.617Z",
  [6.42583847, 0.0008573, 70.1184, 229.5392, 248.6177, 111.3568, 0],
);
/** Made up: 280 km high and very light, so that it comes down within days. */
export const FALLING = toOrbit("2027-01-01T00:00:00Z", [16, 0, 70, 40, 190, 170, 0.01]);

export const UTRECHT = { latDeg: 52, lonDeg: 5, heightM: 0 };

/** A UTC time of day on 2 January 2027. */
export const at = (time) => Date.parse(`2027-01-02T${time}Z`);

/** Seven invented orbits from three places, with positions and passes from Skyfield 1.54. */
export const MADE_UP_DAY = { fromMs: Date.parse(madeUp.from), toMs: Date.parse(madeUp.to) };
export const MADE_UP = madeUp.cases.map(({ orbit: kind, elements, observer, atStart, passes }) => ({
  kind,
  orbit: createOrbit({ ...elements, epochMs: Date.parse(elements.epoch) }),
  observer,
  atStart,
  passes,
}));

export const madeUpOrbit = (kind) => MADE_UP.find((entry) => entry.kind === kind).orbit;
/** The made-up geostationary object stands 60° high here. */
export const PASTO = { latDeg: 1.35, lonDeg: -77.28, heightM: 2530 };
