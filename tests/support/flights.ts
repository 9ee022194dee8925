/** 50 km north of the usual test place, and 11° up. */
export const EASTBOUND = {
  icao24: "4ca7b5",
  callsign: "RYR12",
  lat: 52.45,
  lon: 5,
  altM: 10_000,
  headingDeg: 90,
  groundSpeedMS: 250,
};

/** It is out of range in four seconds. */
export const LEAVING = { ...EASTBOUND, lat: 52.89, headingDeg: 0 };
