import { SITE_COORDINATES } from "./sites";

const CANAVERAL = {
  vehicle: "Falcon 9",
  provider: "SpaceX",
  site: "Cape Canaveral SFS, FL, USA",
  pad: "Space Launch Complex 40",
  coordinates: SITE_COORDINATES.AFETR,
};
const VANDENBERG = {
  ...CANAVERAL,
  site: "Vandenberg SFB, CA, USA",
  pad: "Space Launch Complex 4E",
  coordinates: SITE_COORDINATES.AFWTR,
};
const MAHIA = {
  vehicle: "Electron",
  provider: "Rocket Lab",
  site: "Mahia Peninsula, New Zealand",
  pad: "Launch Complex 1B",
  coordinates: SITE_COORDINATES.RLLB,
};
const KOUROU = {
  vehicle: "Ariane 64",
  provider: "Arianespace",
  site: "Guiana Space Centre, French Guiana",
  pad: "Ariane Launch Area 4",
  coordinates: SITE_COORDINATES.FRGUI,
};
const WENCHANG = {
  vehicle: "Long March 8A",
  provider: "China Aerospace Science and Technology Corporation",
  site: "Wenchang Space Launch Site, People's Republic of China",
  pad: "Commercial LC-1",
  coordinates: SITE_COORDINATES.WSC,
};
const BAIKONUR = {
  vehicle: "Soyuz 2.1a",
  provider: "Roscosmos",
  site: "Baikonur Cosmodrome, Republic of Kazakhstan",
  pad: "31/6",
  coordinates: SITE_COORDINATES.TYMSC,
};
const TANEGASHIMA = {
  vehicle: "H3-22",
  provider: "Mitsubishi Heavy Industries",
  site: "Tanegashima Space Center, Japan",
  pad: "Yoshinobu Launch Complex LP-2",
  coordinates: SITE_COORDINATES.TANSC,
};
const SAXAVORD = {
  vehicle: "Skua 1",
  provider: "Northlight Launch",
  site: "SaxaVord Spaceport",
  pad: "Pad 2",
  coordinates: { latDeg: 60.82, lonDeg: -0.77 },
};

const LOW = "Low Earth Orbit";
const POLAR = "Sun-Synchronous Orbit";

/** Made-up missions, by name. */
export const MISSIONS = {
  "Skua Pathfinder": {
    ...SAXAVORD,
    orbit: POLAR,
    description: "The first flight of a small launcher. Its second stage did not light.",
  },
  "Lantern Relay 2": {
    ...WENCHANG,
    orbit: "Medium Earth Orbit",
    description: "A data relay satellite, released lower than planned after an early cut-off.",
  },
  "Southern Cross Calling": {
    ...MAHIA,
    orbit: LOW,
    description: "Five small satellites that collect readings from buoys and weather stations.",
  },
  "Meridian Sat 7": {
    ...KOUROU,
    orbit: "Geostationary Transfer Orbit",
    description: "A broadcast satellite, to be released after a long coast and a second burn.",
  },
  "Starlink Group 21-4": {
    ...CANAVERAL,
    orbit: LOW,
    description: "A batch of 29 broadband satellites. They cross the sky as a train for some days.",
  },
  "Tidewatch 3": {
    ...MAHIA,
    orbit: POLAR,
    description:
      "A radar satellite that maps sea ice and coastal floods, by night and through cloud.",
  },
  "Progress MS-41": {
    ...BAIKONUR,
    orbit: LOW,
    description: "Food, water and propellant for the International Space Station.",
  },
  "Crew-16": {
    ...CANAVERAL,
    orbit: LOW,
    description: "Four astronauts fly to the International Space Station for a stay of six months.",
  },
  "SatNet LEO Group 44": {
    ...WENCHANG,
    orbit: LOW,
    description: "Nine satellites for a broadband constellation.",
  },
  "Kea Watch 5": {
    ...MAHIA,
    orbit: POLAR,
    description: "A radar satellite that maps sea ice.",
  },
  "Transporter 22": {
    ...VANDENBERG,
    orbit: POLAR,
    description: "A shared ride for about ninety small satellites, six of them for amateur radio.",
  },
  "Amagumo 2": {
    ...TANEGASHIMA,
    orbit: LOW,
    description: "A radar that measures rain and snow from orbit.",
  },
  "Galileo L18": {
    ...KOUROU,
    orbit: "Medium Earth Orbit",
    description: "Two satellites for Europe's navigation system.",
  },
  "Orbital Sweeper 1": {
    ...VANDENBERG,
    orbit: POLAR,
    description: "An attempt to catch a spent rocket stage and steer it down over the Pacific.",
  },
  "USSF-310": { ...CANAVERAL, orbit: "Geostationary Orbit", description: "A classified payload." },
  "Far Horizon Telescope": {
    ...KOUROU,
    orbit: "Sun-Earth L2",
    description: "An infrared observatory that will study the air of planets around nearby stars.",
  },
};

export type MissionName = keyof typeof MISSIONS;
