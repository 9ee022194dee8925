const FEET_PER_METRE = 3.28084;
const KNOTS_PER_METRE_A_SECOND = 1.943844;

export interface Flight {
  icao24: string;
  callsign?: string;
  lat: number;
  lon: number;
  altM: number | "ground";
  headingDeg?: number;
  groundSpeedMS?: number;
  /** How long before the reply it was last heard. */
  ageS?: number;
}

/** The body that the aircraft provider would send for these flights at `nowMs`. */
export function formatAircraftReply(nowMs: number, flights: Flight[]): string {
  const ac = flights.map(({ altM, headingDeg = 0, groundSpeedMS = 0, ageS = 0, ...flight }) => ({
    hex: flight.icao24,
    flight: flight.callsign?.padEnd(8),
    alt_baro: altM === "ground" ? altM : Math.round(altM * FEET_PER_METRE),
    gs: groundSpeedMS * KNOTS_PER_METRE_A_SECOND,
    track: headingDeg,
    lat: flight.lat,
    lon: flight.lon,
    seen_pos: ageS,
  }));
  return JSON.stringify({ ac, msg: "No error", now: nowMs, total: ac.length });
}
