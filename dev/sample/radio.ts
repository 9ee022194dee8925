/** In MHz: one frequency, or a band's two edges. */
type Link = [low: number, high?: number];

export interface SampleTransmitter {
  description: string;
  mode: string | null;
  down?: Link;
  up?: Link;
  uplinkMode?: string;
  baud?: number;
  invert?: boolean;
  inactive?: boolean;
}

export interface RadioSatellite {
  noradId: number;
  names: [string, ...string[]];
  transmitters: SampleTransmitter[];
}

const INVERTING = { mode: "USB", uplinkMode: "LSB", invert: true };

/** Believable, but not to be tuned to. */
export const RADIO_SATELLITES: RadioSatellite[] = [
  {
    noradId: 25544,
    names: ["ISS", "Zarya", "NA1SS"],
    transmitters: [
      { description: "Crew voice", mode: "FM", down: [143.625], inactive: true },
      { description: "Crew voice", mode: "FM", down: [145.8], up: [145.2] },
      {
        description: "Packet digipeater",
        mode: "AFSK",
        down: [145.825],
        up: [145.825],
        baud: 1200,
      },
      { description: "Slow-scan pictures", mode: "SSTV", down: [437.55] },
      { description: "Voice repeater, tone 67.0 Hz", mode: "FM", down: [437.8], up: [145.99] },
    ],
  },
  {
    noradId: 48274,
    names: ["CSS (Tianhe)", "Tiangong"],
    transmitters: [{ description: "S-band telemetry", mode: null, down: [2208] }],
  },
  {
    noradId: 27607,
    names: ["SaudiSat 1C", "SO-50"],
    transmitters: [
      { description: "Voice repeater, tone 67.0 Hz", mode: "FM", down: [436.795], up: [145.85] },
    ],
  },
  {
    noradId: 44909,
    names: ["DOSAAF-85", "RS-44"],
    transmitters: [
      { description: "Morse beacon", mode: "CW", down: [435.605] },
      {
        description: "Linear transponder",
        down: [435.61, 435.67],
        up: [145.935, 145.995],
        ...INVERTING,
      },
    ],
  },
  {
    noradId: 43017,
    names: ["Fox-1B", "AO-91", "RadFxSat"],
    transmitters: [
      { description: "Voice repeater, in sunlight only", mode: "FM", down: [145.96], up: [435.25] },
      { description: "Slow telemetry", mode: "DUV", down: [145.96], baud: 200, inactive: true },
    ],
  },
  {
    noradId: 43700,
    names: ["Es'hail 2", "QO-100"],
    transmitters: [
      {
        description: "Narrowband transponder",
        mode: "USB",
        uplinkMode: "USB",
        down: [10_489.5, 10_490],
        up: [2400, 2400.5],
      },
      { description: "Middle beacon", mode: "BPSK", down: [10_489.75], baud: 400 },
      { description: "Television", mode: "DVB-S2", down: [10_491, 10_499], up: [2401.5, 2409.5] },
    ],
  },
  {
    noradId: 53109,
    names: ["GreenCube", "IO-117"],
    transmitters: [
      { description: "Digipeater", mode: "GMSK", down: [435.31], up: [435.31], baud: 1200 },
    ],
  },
  {
    noradId: 7530,
    names: ["OSCAR 7", "AO-7"],
    transmitters: [
      { description: "Mode A transponder", mode: "USB", down: [29.4, 29.5], up: [145.85, 145.95] },
      {
        description: "Mode B transponder",
        down: [145.925, 145.975],
        up: [432.125, 432.175],
        ...INVERTING,
      },
    ],
  },
  {
    noradId: 39444,
    names: ["FUNcube-1", "AO-73"],
    transmitters: [
      { description: "Telemetry for schools", mode: "BPSK", down: [145.935], baud: 1200 },
      { description: "Transponder", down: [145.95, 145.97], up: [435.13, 435.15], ...INVERTING },
    ],
  },
  {
    noradId: 57166,
    names: ["Meteor M2-3"],
    transmitters: [
      { description: "Weather pictures", mode: "LRPT", down: [137.9], baud: 72_000 },
      { description: "Full-resolution pictures", mode: "HRPT", down: [1700] },
    ],
  },
  {
    noradId: 33591,
    names: ["NOAA 19", "NOAA-N Prime"],
    transmitters: [{ description: "Weather pictures", mode: "APT", down: [137.1], inactive: true }],
  },
];
