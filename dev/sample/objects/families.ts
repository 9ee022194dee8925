import type { ObjectType } from "@skyglint/api/catalog/objects";

import type { OrbitShape } from "./orbits";

export interface FamilyOrbit extends OrbitShape {
  /** Spaces the members evenly over this many planes. */
  planes?: number;
}

export interface Launcher {
  owner: string;
  site: string;
  stageName: string;
}

export interface Family {
  /** A `#` stands for a serial number. */
  name: string;
  type: ObjectType;
  count: number;
  perLaunch: number;
  years: [first: number, last: number];
  launcher: Launcher;
  orbit: FamilyOrbit | "unpublished" | "decayed";
}

export const FALCON = { owner: "US", site: "AFETR", stageName: "FALCON 9 R/B" };
const FALCON_WEST = { ...FALCON, site: "AFWTR" };
const ATLAS = { owner: "US", site: "AFETR", stageName: "ATLAS 5 CENTAUR R/B" };
const DELTA = { owner: "US", site: "AFWTR", stageName: "DELTA 1 R/B" };
const ARIANE = { owner: "ESA", site: "FRGUI", stageName: "ARIANE 5 R/B" };
const KOSMOS = { owner: "CIS", site: "PLMSC", stageName: "SL-8 R/B" };
const PROTON = { owner: "CIS", site: "TYMSC", stageName: "SL-12 R/B" };
const SOYUZ = { owner: "CIS", site: "TYMSC", stageName: "SL-4 R/B" };
const CZ_3B = { owner: "PRC", site: "XICLF", stageName: "CZ-3B R/B" };
const CZ_4B = { owner: "PRC", site: "TAISC", stageName: "CZ-4B R/B" };
const CZ_6A = { ...CZ_4B, stageName: "CZ-6A R/B" };
const H_2A = { owner: "JPN", site: "TANSC", stageName: "H-2A R/B" };
const PSLV = { owner: "IND", site: "SRILR", stageName: "PSLV R/B" };
const ELECTRON = { owner: "NZ", site: "RLLB", stageName: "ELECTRON R/B" };

function shell(perigeeKm: number, inclinationDeg: number, planes: number): FamilyOrbit {
  return { perigeeKm, climbKm: 2, inclinationDeg, planes, argPerigeeDeg: 90, ageDays: [0.3, 0.35] };
}

const POLAR: OrbitShape = { perigeeKm: [440, 680], climbKm: [2, 30], inclinationDeg: [97, 98.3] };
const INCLINED: OrbitShape = { perigeeKm: [750, 1450], climbKm: [5, 80], inclinationDeg: [65, 83] };
const RING: OrbitShape = { perigeeKm: 35_780, climbKm: 12, inclinationDeg: [0.01, 0.1] };
const GRAVEYARD: OrbitShape = {
  perigeeKm: [35_700, 36_200],
  climbKm: [10, 200],
  inclinationDeg: [2, 15],
  raanDeg: [-30, 70],
};
const TRANSFER: OrbitShape = {
  perigeeKm: [300, 900],
  climbKm: [18_000, 35_500],
  inclinationDeg: [2, 28],
};
const MOLNIYA: OrbitShape = {
  perigeeKm: [900, 1400],
  climbKm: 38_050,
  inclinationDeg: [62.5, 64.5],
  argPerigeeDeg: [255, 290],
};
const FALLING: OrbitShape = { perigeeKm: [205, 270], climbKm: [2, 12], inclinationDeg: 53 };
const LOST: OrbitShape = { ...INCLINED, ageDays: [16, 28] };

function cloud(heightKm: number, inclinationDeg: number): OrbitShape {
  return {
    perigeeKm: [heightKm - 220, heightKm + 20],
    climbKm: [5, 380],
    inclinationDeg: [inclinationDeg - 0.7, inclinationDeg + 0.7],
  };
}

type Row = [
  name: string,
  count: number,
  perLaunch: number,
  years: Family["years"],
  launcher: Launcher,
  orbit: Family["orbit"],
];

const PAYLOADS: Row[] = [
  ["STARLINK-#", 4600, 28, [2020, 2026], FALCON, shell(480, 53.1, 72)],
  ["STARLINK-#", 3400, 23, [2023, 2026], FALCON, shell(490, 43, 56)],
  ["STARLINK-#", 800, 22, [2021, 2026], FALCON_WEST, shell(570, 70, 36)],
  ["STARLINK-#", 1300, 26, [2022, 2026], FALCON_WEST, shell(550, 97.6, 20)],
  ["STARLINK-#", 30, 10, [2019, 2020], FALCON, FALLING],
  ["STARLINK-#", 600, 60, [2019, 2021], FALCON, "decayed"],
  ["ONEWEB-#", 648, 36, [2019, 2022], { ...SOYUZ, owner: "UK" }, shell(1200, 87.9, 13)],
  ["KUIPER-#", 480, 27, [2025, 2026], ATLAS, shell(630, 51.9, 24)],
  ["QIANFAN-#", 270, 18, [2024, 2026], CZ_4B, shell(1070, 89, 9)],
  ["IRIDIUM #", 77, 10, [2017, 2018], FALCON_WEST, shell(778, 86.4, 7)],
  ["NAVSTAR #", 60, 1, [2003, 2017], ATLAS, shell(20_180, 55, 6)],
  ["COSMOS # (GLONASS)", 135, 3, [1982, 2014], PROTON, shell(19_130, 64.8, 3)],
  ["GALILEO #", 30, 2, [2012, 2022], ARIANE, shell(23_220, 56, 3)],
  ["BEIDOU-3 M#", 30, 2, [2017, 2024], CZ_3B, shell(21_530, 55, 3)],
  ["INTELSAT #", 240, 2, [2005, 2022], { ...ARIANE, owner: "ITSO" }, RING],
  ["SES-#", 200, 2, [2013, 2026], { ...FALCON, owner: "SES" }, RING],
  ["CHINASAT #", 140, 1, [2007, 2026], CZ_3B, RING],
  ["GORIZONT #", 480, 2, [1978, 2000], PROTON, GRAVEYARD],
  ["MOLNIYA 3-#", 120, 1, [1974, 2003], SOYUZ, MOLNIYA],
  ["COSMOS #", 1500, 2, [1967, 1995], KOSMOS, INCLINED],
  ["COSMOS #", 400, 1, [1966, 1990], SOYUZ, "decayed"],
  ["OPS #", 500, 2, [1964, 1984], DELTA, INCLINED],
  ["FLOCK #", 1900, 95, [2021, 2026], FALCON_WEST, POLAR],
  ["YAOGAN-#", 750, 3, [2006, 2026], CZ_4B, POLAR],
  ["EOS-#", 240, 6, [2008, 2025], PSLV, POLAR],
  ["GRUS-#", 160, 4, [2009, 2024], H_2A, POLAR],
  ["KEA-#", 160, 5, [2018, 2026], ELECTRON, POLAR],
  ["USA #", 600, 4, [2003, 2024], ATLAS, "unpublished"],
];

const STAGES: Row[] = [
  ["ARIANE 5 R/B", 200, 1, [1998, 2022], ARIANE, TRANSFER],
  ["CZ-3B R/B", 200, 1, [1998, 2026], CZ_3B, TRANSFER],
];

const DEBRIS: Row[] = [
  ["FENGYUN 1C DEB", 2300, 2300, [1999, 1999], CZ_4B, cloud(850, 98.8)],
  ["COSMOS 2251 DEB", 900, 900, [1993, 1993], KOSMOS, cloud(790, 74)],
  ["IRIDIUM 33 DEB", 300, 300, [1997, 1997], { ...PROTON, owner: "US" }, cloud(780, 86.4)],
  ["CZ-6A DEB", 1400, 700, [2022, 2024], CZ_6A, cloud(820, 98.6)],
  ["DELTA 1 DEB", 2000, 200, [1972, 1981], DELTA, cloud(1400, 101)],
  ["SL-8 DEB", 2200, 40, [1967, 1995], KOSMOS, cloud(980, 82.9)],
  ["SL-8 DEB", 450, 30, [1967, 1995], KOSMOS, LOST],
  ["SL-8 DEB", 800, 40, [1967, 1995], KOSMOS, "decayed"],
  ["ARIANE 5 DEB", 800, 20, [1998, 2022], ARIANE, TRANSFER],
  ["SL-12 DEB", 900, 30, [1975, 2005], PROTON, "unpublished"],
];

const UNIDENTIFIED: Row[] = [["OBJECT #", 9, 3, [2025, 2026], { ...CZ_4B, owner: "TBD" }, POLAR]];

function toFamilies(type: ObjectType, rows: Row[]): Family[] {
  return rows.map(([name, count, perLaunch, years, launcher, orbit]) => {
    return { name, type, count, perLaunch, years, launcher, orbit };
  });
}

export const FAMILIES = [
  ...toFamilies("payload", PAYLOADS),
  ...toFamilies("rocket_body", STAGES),
  ...toFamilies("debris", DEBRIS),
  ...toFamilies("unknown", UNIDENTIFIED),
];

export const FULL_SAMPLE_FAMILIES = [
  // These fill their groups.
  ...toFamilies("payload", [
    ["HULIANWANG DIGUI-#", 180, 9, [2024, 2026], CZ_6A, shell(1150, 50, 20)],
    ["GLOBALSTAR M#", 48, 6, [2007, 2013], { ...SOYUZ, owner: "GLOB" }, shell(1410, 52, 8)],
  ]),
  // Two large re-entries: one soon, which crosses every latitude, and one that keeps to the tropics.
  ...toFamilies("rocket_body", [
    ["CZ-4B R/B", 1, 1, [2008, 2008], CZ_4B, { perigeeKm: 200, inclinationDeg: 97.4 }],
    ["ARIANE 5 R/B", 1, 1, [2004, 2004], ARIANE, { perigeeKm: 240, inclinationDeg: 6 }],
  ]),
];
