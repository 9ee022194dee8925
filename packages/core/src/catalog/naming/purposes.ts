import { compact } from "es-toolkit";

import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";

import { OSCAR_NUMBER } from "./display-names";

/** What it is for, and what one calls a thing that is for that. */
type Purpose = [label: string, noun: string];

export interface Mission {
  purpose: string | null;
  noun: string;
  /** The purpose is an analyst's guess. */
  isUncertain: boolean;
  operator: string | null;
}

const PURPOSES_BY_CATEGORY = new Map<string, Purpose>([
  ["AST", ["Astronomy", "astronomy satellite"]],
  ["BIO", ["Biology", "biology research satellite"]],
  ["CAL", ["Calibration", "calibration satellite"]],
  ["COM", ["Communications", "communications satellite"]],
  ["EDU", ["Education", "educational satellite"]],
  ["EOSCI", ["Earth science", "Earth science satellite"]],
  ["EW", ["Missile warning", "missile-warning satellite"]],
  ["GEOD", ["Geodesy", "Earth-surveying satellite"]],
  ["IMG", ["Imaging", "imaging satellite"]],
  ["IMG-R", ["Radar imaging", "radar imaging satellite"]],
  ["MET", ["Weather", "weather satellite"]],
  ["MET-RO", ["Weather", "weather satellite"]],
  ["MGRAV", ["Microgravity research", "microgravity research satellite"]],
  ["NAV", ["Navigation", "navigation satellite"]],
  ["PLAN", ["Exploration", "space probe"]],
  ["RV", ["Re-entry", "re-entry vehicle"]],
  ["SCI", ["Science", "science satellite"]],
  ["SIG", ["Signals intelligence", "signals intelligence satellite"]],
  ["SS", ["Human spaceflight", "human spaceflight vehicle"]],
  ["TARG", ["Weapon testing", "weapon test target"]],
  ["TECH", ["Technology testing", "technology test satellite"]],
  ["WEAPON", ["Weapon testing", "weapon test satellite"]],
]);

const WEATHER = PURPOSES_BY_CATEGORY.get("MET")!;
const COMMUNICATIONS = PURPOSES_BY_CATEGORY.get("COM")!;
const EARTH_SCIENCE = PURPOSES_BY_CATEGORY.get("EOSCI")!;
const RADAR_IMAGING = PURPOSES_BY_CATEGORY.get("IMG-R")!;
const IMAGING: Purpose = ["Imaging", "Earth-imaging satellite"];
const INTERNET: Purpose = ["Internet", "internet satellite"];
const AMATEUR_RADIO: Purpose = ["Amateur radio", "amateur radio satellite"];
const SURVEILLANCE: Purpose = ["Space surveillance", "space surveillance satellite"];
const MODULE: Purpose = ["Human spaceflight", "space station module"];
const CREW_SHIP: Purpose = ["Human spaceflight", "crew spacecraft"];
const CARGO_SHIP: Purpose = ["Human spaceflight", "space station cargo ship"];

/**
 * By any of an object's names. These say more than GCAT's category, and cover new members that it
 * lacks. GCAT's owner goes before the operator given here.
 */
const FAMILIES: [RegExp, Purpose, operator?: string][] = [
  [/^(DUMMY|DUMSAT|MAQSAT|SIMSAT)\b/, ["Launch testing", "dummy satellite"]],
  [/^Starlink /, INTERNET, "SpaceX"],
  [/^OneWeb /, INTERNET, "Eutelsat OneWeb"],
  [/^Kuiper\b/, INTERNET, "Amazon"],
  [/^Qianfan \d/, INTERNET, "Shanghai Spacecom"],
  [/^Guowang /, INTERNET, "China SatNet"],
  [/^Rassvet-/, INTERNET, "Bureau 1440 (Russia)"],
  [/^O3b /, INTERNET, "SES"],
  [/^(BlueWalker|SpaceMobile) /, ["Communications", "mobile phone satellite"], "AST SpaceMobile"],
  [/^Iridium /, COMMUNICATIONS, "Iridium"],
  [/^Globalstar /, COMMUNICATIONS, "Globalstar"],
  [/^(Praetorian SDA|SDA-NG-T\dTL)/, COMMUNICATIONS, "US Space Development Agency"],
  [/^GPS /, ["Navigation", "GPS navigation satellite"], "US military"],
  [/^Galileo \w/, ["Navigation", "Galileo navigation satellite"], "European Union"],
  [/^BeiDou\b/, ["Navigation", "BeiDou navigation satellite"]],
  [/[([]GLONASS/, ["Navigation", "GLONASS navigation satellite"]],
  [/^(SBSS|ORS-5|SAPPHIRE$|USA (25[345]|27[01]|285|32[45])$)/, SURVEILLANCE],
  [/^Vela /, ["Nuclear test detection", "nuclear test detection satellite"]],
  [/^(Terra|Aqua|Aura|Envisat|Midori( II)?|ERS-[12]|Seasat 1)$/, EARTH_SCIENCE],
  [/^(NOAA|GOES) \d/, WEATHER, "NOAA"],
  [/^(Meteosat|MetOp|MTG)\b/, WEATHER, "EUMETSAT"],
  [/^(Meteor|Fengyun)\b/, WEATHER],
  [/^(Flock|SkySat|Pelican|Tanager)\b/, IMAGING, "Planet"],
  [/^(Landsat|Gaofen|Jilin|NuSat)\b/, IMAGING],
  [/^(ICEYE|Capella|Umbra|StriX|QPS-SAR)-/, RADAR_IMAGING],
  [/^Tiangong (Space Station|\w+ module)$/, MODULE, "China Manned Space Agency"],
  [/^(International Space Station|ISS \w+ module|Poisk)$/, MODULE],
  [/^Soyuz MS-/, CREW_SHIP, "Roscosmos"],
  [/^STS \d/, ["Human spaceflight", "Space Shuttle"]],
  [/^Crew Dragon /, CREW_SHIP, "SpaceX"],
  [/^Shenzhou \d+$/, CREW_SHIP, "China Manned Space Agency"],
  [/^Shenzhou \d+ module$/, ["Human spaceflight", "module left in orbit by a crew spacecraft"]],
  [/^Progress MS-/, CARGO_SHIP, "Roscosmos"],
  [/^Dragon CRS-/, CARGO_SHIP, "SpaceX"],
  [/^Cygnus NG-/, CARGO_SHIP, "Northrop Grumman"],
  [/^Tianzhou /, CARGO_SHIP, "China Manned Space Agency"],
  [OSCAR_NUMBER, AMATEUR_RADIO],
  [/^(RS-\d+|Radio (\d+|ROSTO))$/i, AMATEUR_RADIO],
];

export function isSoviet({ owner, launchDate }: SourceFacts): boolean {
  return owner === "CIS" && launchDate !== null && launchDate < "1991-12-26";
}

export function findMission(object: SourceFacts, displayName: string): Mission {
  const gcat = object.gcat?.kind === "payload" ? object.gcat : null;
  const names = compact([displayName, object.name, gcat?.name]);
  const [, familyPurpose, familyOperator] =
    FAMILIES.find(([pattern]) => names.some((name) => pattern.test(name))) ?? [];
  // Of several categories, as in "COM/MET-RO", the first is the main one.
  const [, category = "", doubt] = /^([A-Z-]+)(\?)?/.exec(gcat?.category ?? "") ?? [];
  const [purpose = null, noun = "satellite"] =
    familyPurpose ?? PURPOSES_BY_CATEGORY.get(category) ?? [];
  const operator = gcat?.ownerName ?? familyOperator ?? null;
  return {
    purpose,
    noun,
    isUncertain: Boolean(purpose && doubt && !familyPurpose),
    // GCAT counts the launches of 1991 as Russia's.
    operator: operator === "Russian military" && isSoviet(object) ? "Soviet military" : operator,
  };
}
