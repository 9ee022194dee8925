import { restoreCase } from "@skyglint/core/catalog/naming/letter-case";

import type { SampleObject } from "./objects/types";

/** In GCAT's codes. */
export interface ObjectFacts {
  noradId: number;
  type: string;
  name: string;
  /** False where GCAT does not know which object of the launch this is. */
  isIdentified?: boolean;
  altNames?: string;
  category?: string;
  ownerCode?: string;
  massKg?: number;
  spanM?: number;
  separationYear?: number;
}

export const ORGANISATIONS: [code: string, country: string, ownerClass: string, name: string][] = [
  ["AFSMC", "US", "D", "US Air Force"],
  ["AMNA", "US", "A", "AMSAT North America"],
  ["AMUK", "UK", "A", "AMSAT-UK"],
  ["ASI", "I", "C", "Italian Space Agency"],
  ["ASTS", "US", "B", "AST SpaceMobile, Inc."],
  ["AXEL", "J", "B", "Axelspace Corp."],
  ["CHISAE", "CN", "C", "China Satcom"],
  ["CMSEO", "CN", "C", "China Manned Space Engineering Office"],
  ["CNSA", "CN", "C", "China National Space Administration"],
  ["ESA", "I-ESA", "C", "European Space Agency"],
  ["GSAEU", "I-EU", "C", "European GNSS Agency"],
  ["GUKOS", "SU", "D", "Soviet Space Forces"],
  ["INTEL", "I-INT", "B", "Intelsat S.A."],
  ["IRID", "US", "B", "Iridium Inc."],
  ["ISRO", "IN", "C", "Indian Space Research Organisation"],
  ["JARL", "J", "A", "JARL"],
  ["KACST", "SA", "C", "King Abdulaziz City for Science and Technology"],
  ["KUIP", "US", "B", "Amazon"],
  ["NASA", "US", "C", "National Aeronautics and Space Administration"],
  ["NOAA", "US", "C", "National Oceanic and Atmospheric Administration"],
  ["NPOPM", "RU", "A", "Reshetnev"],
  ["ONEWEB", "UK", "B", "OneWeb Ltd"],
  ["PLAN", "US", "B", "Planet"],
  ["RGMS", "RU", "C", "Roshydromet"],
  ["RKA", "RU", "C", "Roscosmos"],
  ["SES", "L", "B", "SES S.A."],
  ["SPX", "US", "B", "SpaceX"],
  ["ZZB", "CN", "D", "People's Liberation Army"],
];

/** By the start of the catalog's name. A family that is missing shows what GCAT's gaps look like. */
const PAYLOADS: [RegExp, category: string, ownerCode: string, massKg: number, spanM: number][] = [
  [/^STARLINK/, "COM", "SPX", 730, 30],
  [/^ONEWEB/, "COM", "ONEWEB", 150, 5],
  [/^KUIPER/, "COM", "KUIP", 570, 10],
  [/^IRIDIUM/, "COM", "IRID", 860, 9],
  [/^INTELSAT/, "COM", "INTEL", 5500, 30],
  [/^SES/, "COM", "SES", 4500, 30],
  [/^CHINASAT/, "COM", "CHISAE", 5200, 26],
  [/^BLUEWALKER/, "COM", "ASTS", 1500, 10],
  [/^NAVSTAR/, "NAV", "AFSMC", 2000, 12],
  [/GLONASS/, "NAV", "GUKOS", 1400, 7],
  [/GALILEO/, "NAV", "GSAEU", 700, 14],
  [/^BEIDOU/, "NAV", "CNSA", 1000, 12],
  [/^(COSMOS|GORIZONT|MOLNIYA)/, "COM", "GUKOS", 900, 4],
  [/^(OPS|USA)/, "SIG?", "AFSMC", 700, 3],
  [/^FLOCK/, "IMG", "PLAN", 5, 0.8],
  [/^YAOGAN/, "IMG?", "ZZB", 1000, 8],
  [/^EOS/, "IMG", "ISRO", 700, 6],
  [/^GRUS/, "IMG", "AXEL", 100, 0.8],
  [/^IRIDE/, "IMG-R", "ASI", 170, 5],
  [/^LANDSAT/, "IMG", "NASA", 2700, 10],
  [/^SENTINEL/, "IMG", "ESA", 1140, 6],
  [/^ENVISAT/, "EOSCI", "ESA", 8200, 26],
  [/^TERRA/, "EOSCI", "NASA", 4900, 14],
  [/^AQUA/, "EOSCI", "NASA", 2900, 17],
  [/^LAGEOS/, "GEOD", "NASA", 407, 0.6],
  [/^HST/, "AST", "NASA", 11_110, 13.1],
  [/^NOAA/, "MET", "NOAA", 1450, 7],
  [/^GOES/, "MET", "NOAA", 5200, 10],
  [/^METEOR/, "MET", "RGMS", 2750, 14],
  [/^ISS/, "SS", "RKA", 20_000, 24],
  [/^CSS/, "SS", "CMSEO", 22_500, 30],
  [/^TIANZHOU/, "SS", "CMSEO", 13_500, 15],
  [/^SOYUZ/, "SS", "RKA", 7200, 10.7],
  [/^CREW DRAGON/, "SS", "SPX", 12_500, 8.1],
  [/AO-7\)/, "COM", "AMNA", 29, 0.4],
  [/^RADFXSAT/, "TECH/COM", "AMNA", 1.3, 0.1],
  [/AO-73/, "COM", "AMUK", 1, 0.1],
  [/FO-29/, "COM", "JARL", 50, 0.5],
  [/SO-50/, "COM", "KACST", 15, 0.2],
  [/^RS-44/, "COM", "NPOPM", 50, 1],
];

const BREAKUPS: Record<string, Pick<ObjectFacts, "type" | "separationYear">> = {
  "FENGYUN 1C DEB": { type: "D  W", separationYear: 2007 },
  "COSMOS 2251 DEB": { type: "D  I", separationYear: 2009 },
  "IRIDIUM 33 DEB": { type: "D  I", separationYear: 2009 },
};

function describeObject({ noradId, name, type }: SampleObject): ObjectFacts[] {
  const known = { noradId, name: restoreCase(name) };
  if (type === "rocket_body") return [{ ...known, type: "R2", massKg: 2500, spanM: 8 }];
  if (type === "debris") return [{ ...known, type: "D  X", ...BREAKUPS[name] }];
  const [, category, ownerCode, massKg, spanM] =
    PAYLOADS.find(([pattern]) => pattern.test(name)) ?? [];
  const isIdentified = !name.includes("OBJECT");
  return category
    ? [{ ...known, type: "P", isIdentified, category, ownerCode, massKg, spanM }]
    : [];
}

/** Rough figures, the same for a whole family. */
export function listObjectFacts(catalog: SampleObject[]): ObjectFacts[] {
  return catalog.flatMap(describeObject);
}
