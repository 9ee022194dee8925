import { drawElements, parkOver } from "./orbits";
import { createRandom } from "./random";
import type { SampleElements, SampleObject } from "./types";

type Satellite = [
  noradId: number,
  name: string,
  intlDesignator: string,
  owner: string,
  launchDate: string,
  launchSite: string,
  perigeeKm: number,
  apogeeKm: number,
  inclinationDeg: number,
];

/** Real satellites in orbits of the right size and tilt. Where they are along them is made up. */
const SATELLITES: Satellite[] = [
  [5, "VANGUARD 1", "1958-002B", "US", "1958-03-17", "AFETR", 650, 3820, 34.3],
  [340, "TELSTAR 1", "1962-029A", "US", "1962-07-10", "AFETR", 945, 5640, 44.8],
  [4382, "DFH 1", "1970-034A", "PRC", "1970-04-24", "JSC", 425, 1980, 68.4],
  [7530, "OSCAR 7 (AO-7)", "1974-089B", "US", "1974-11-15", "AFWTR", 1440, 1460, 102],
  [8820, "LAGEOS 1", "1976-039A", "US", "1976-05-04", "AFWTR", 5840, 5950, 109.8],
  [16908, "AJISAI (EGS)", "1986-061A", "JPN", "1986-08-12", "TANSC", 1480, 1495, 50],
  [20580, "HST", "1990-037B", "US", "1990-04-24", "AFETR", 465, 470, 28.5],
  [24278, "JAS-2 (FO-29)", "1996-046B", "JPN", "1996-08-17", "TANSC", 800, 1320, 98.5],
  [24876, "NAVSTAR 43 (USA 132)", "1997-035A", "US", "1997-07-23", "AFETR", 19900, 20465, 56.1],
  [25338, "NOAA 15", "1998-030A", "US", "1998-05-13", "AFWTR", 795, 810, 98.5],
  [25544, "ISS (ZARYA)", "1998-067A", "ISS", "1998-11-20", "TYMSC", 410, 420, 51.6],
  [25994, "TERRA", "1999-068A", "US", "1999-12-18", "AFWTR", 680, 690, 97.9],
  [26400, "ISS (ZVEZDA)", "2000-037A", "ISS", "2000-07-12", "TYMSC", 410, 420, 51.6],
  [27386, "ENVISAT", "2002-009A", "ESA", "2002-03-01", "FRGUI", 760, 760, 98.4],
  [27424, "AQUA", "2002-022A", "US", "2002-05-04", "AFWTR", 685, 685, 98.5],
  [27607, "SAUDISAT 1C (SO-50)", "2002-058C", "SAUD", "2002-12-20", "TYMSC", 575, 665, 64.5],
  [28654, "NOAA 18", "2005-018A", "US", "2005-05-20", "AFWTR", 835, 855, 98.8],
  [33591, "NOAA 19", "2009-005A", "US", "2009-02-06", "AFWTR", 835, 855, 98.9],
  [37846, "GSAT0101 (GALILEO-PFM)", "2011-060A", "ESA", "2011-10-21", "FRGUI", 23210, 23230, 56.9],
  [39084, "LANDSAT 8", "2013-008A", "US", "2013-02-11", "AFWTR", 700, 705, 98.2],
  [39444, "FUNCUBE-1 (AO-73)", "2013-066AE", "UK", "2013-11-21", "DLS", 510, 555, 97.8],
  [40697, "SENTINEL-2A", "2015-028A", "ESA", "2015-06-23", "FRGUI", 790, 790, 98.6],
  [43013, "NOAA 20 (JPSS-1)", "2017-073A", "US", "2017-11-18", "AFWTR", 825, 830, 98.7],
  [43017, "RADFXSAT (FOX-1B)", "2017-073E", "US", "2017-11-18", "AFWTR", 420, 620, 97.4],
  [43700, "ES'HAIL 2", "2018-090A", "AB", "2018-11-15", "AFETR", 35780, 35790, 0],
  [43873, "NAVSTAR 77 (USA 289)", "2018-109A", "US", "2018-12-23", "AFETR", 20070, 20295, 55.8],
  [44909, "RS-44 & BREEZE-KM R/B", "2019-096E", "CIS", "2019-12-26", "PLMSC", 1175, 1510, 82.5],
  [48274, "CSS (TIANHE)", "2021-035A", "PRC", "2021-04-29", "WSC", 385, 395, 41.5],
  [49044, "ISS (NAUKA)", "2021-066A", "CIS", "2021-07-21", "TYMSC", 410, 420, 51.6],
  [49260, "LANDSAT 9", "2021-088A", "US", "2021-09-27", "AFWTR", 700, 705, 98.2],
  [51850, "GOES 18", "2022-021A", "US", "2022-03-01", "AFETR", 35785, 35790, 0.1],
  [53106, "ROBUSTA-1F (MTCUBE 2)", "2022-080B", "FR", "2022-07-13", "FRGUI", 5835, 5855, 70.2],
  [53109, "GREENCUBE (IO-117)", "2022-080E", "IT", "2022-07-13", "FRGUI", 5835, 5855, 70.1],
  [53239, "CSS (WENTIAN)", "2022-085A", "PRC", "2022-07-24", "WSC", 385, 395, 41.5],
  [53807, "BLUEWALKER-3", "2022-111AL", "US", "2022-09-11", "AFETR", 440, 450, 53.2],
  [54216, "CSS (MENGTIAN)", "2022-143A", "PRC", "2022-10-31", "WSC", 385, 395, 41.5],
  [54234, "NOAA 21 (JPSS-2)", "2022-150A", "US", "2022-11-10", "AFWTR", 825, 830, 98.7],
  [57166, "METEOR-M2 3", "2023-091A", "CIS", "2023-06-27", "VOSTO", 810, 815, 98.6],
  [59051, "METEOR-M2 4", "2024-039A", "CIS", "2024-02-29", "VOSTO", 810, 820, 98.7],
  [60133, "GOES 19", "2024-119A", "US", "2024-06-25", "AFETR", 35780, 35790, 0],
  [69049, "TIANZHOU-10", "2026-102A", "PRC", "2026-05-11", "WSC", 385, 395, 41.5],
  [100057, "SOYUZ-MS 29", "2026-162A", "CIS", "2026-07-14", "TYMSC", 410, 420, 51.6],
  [100882, "CREW DRAGON 13", "2026-226A", "US", "2026-10-01", "AFETR", 410, 420, 51.6],
  [101840, "IRIDE NIMBUS SAR OBJECT F", "2026-300F", "IT", "2026-12-28", "FRGUI", 540, 545, 49],
];

const RETIRED = new Set([5, 340, 4382, 25338, 25994, 27386, 28654, 33591, 53106]);
const BRIGHT = new Set([16908, 20580, 25544, 25994, 27386, 27424, 48274, 53807]);

const RCS_M2: Record<number, number> = { 5: 0.1, 20580: 28, 25544: 400, 27386: 19, 27607: 0.1 };
const LONGITUDE_DEG: Record<number, number> = { 43700: 25.9, 51850: -137, 60133: -75.2 };

const HOST_ID: Record<number, number> = {
  26400: 25544,
  49044: 25544,
  100057: 25544,
  100882: 25544,
  53239: 48274,
  54216: 48274,
  69049: 48274,
};

/** Tests check passes and frequencies of these against answers that were worked out elsewhere. */
const KNOWN_ELEMENTS: Record<number, Omit<SampleElements, "meanMotionDot">> = {
  25544: {
    epochMs: Date.parse("2027-01-01T09:46:59.938Z"),
    meanMotion: 15.50093012,
    eccentricity: 0.0006358,
    inclination: 51.6329,
    raan: 38.9552,
    argPerigee: 190.6818,
    meanAnomaly: 169.4037,
    bstar: 1.2103e-4,
  },
  27607: {
    epochMs: Date.parse("2027-01-01T05:55:01.155Z"),
    meanMotion: 14.83420846,
    eccentricity: 0.0063729,
    inclination: 64.5509,
    raan: 236.0249,
    argPerigee: 225.4475,
    meanAnomaly: 134.1418,
    bstar: 8.3639e-5,
  },
  44909: {
    epochMs: Date.parse("2027-01-01T12:06:00.068Z"),
    meanMotion: 12.7975112,
    eccentricity: 0.0218135,
    inclination: 82.5193,
    raan: 207.9209,
    argPerigee: 40.8725,
    meanAnomaly: 320.8504,
    bstar: 2.0825e-5,
  },
  53109: {
    epochMs: Date.parse("2026-12-31T16:28:58.617Z"),
    meanMotion: 6.42583847,
    eccentricity: 0.0008573,
    inclination: 70.1184,
    raan: 229.5392,
    argPerigee: 248.6177,
    meanAnomaly: 111.3568,
    bstar: 0,
  },
};

export const WEBB_TELESCOPE: SampleObject = {
  noradId: 50463,
  name: "JWST",
  intlDesignator: "2021-130A",
  type: "payload",
  owner: "US",
  active: true,
  bright: false,
  hostId: null,
  launchDate: "2021-12-25",
  launchSite: "FRGUI",
  decayDate: null,
  orbitCentre: "EL2",
  elements: null,
};

function toObject(satellite: Satellite): SampleObject {
  const [noradId, name, intlDesignator, owner, launchDate, launchSite, ...orbit] = satellite;
  const [perigeeKm, apogeeKm, inclinationDeg] = orbit;
  const shape = { perigeeKm, climbKm: apogeeKm - perigeeKm, inclinationDeg };
  const drawn = drawElements(shape, createRandom(noradId));
  const lonDeg = LONGITUDE_DEG[noradId];
  return {
    noradId,
    name,
    intlDesignator,
    type: "payload",
    owner,
    active: !RETIRED.has(noradId),
    bright: BRIGHT.has(noradId),
    hostId: HOST_ID[noradId] ?? null,
    launchDate,
    launchSite,
    decayDate: null,
    rcsM2: RCS_M2[noradId],
    elements: lonDeg ? parkOver(lonDeg, drawn) : { ...drawn, ...KNOWN_ELEMENTS[noradId] },
  };
}

export function createWellKnownObjects(): SampleObject[] {
  const objects = SATELLITES.map(toObject);
  return objects.map((object) => {
    const host = objects.find(({ noradId }) => noradId === object.hostId);
    return host ? { ...object, elements: host.elements } : object;
  });
}
