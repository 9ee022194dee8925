import { restoreCase } from "./letter-case";

/** The catalog knows Soviet and Russian rockets by Western intelligence's numbers: SL-16. */
const ROCKETS_BY_SL_NUMBER: Record<string, string> = {
  1: "Sputnik",
  3: "Vostok",
  4: "Soyuz",
  5: "Polyot",
  6: "Molniya",
  7: "Kosmos",
  8: "Kosmos",
  9: "Proton",
  11: "Tsiklon-2",
  12: "Proton",
  13: "Proton",
  14: "Tsiklon-3",
  16: "Zenit-2",
  18: "Start-1",
  19: "Rokot",
  21: "Shtil",
  23: "Zenit-3",
  24: "Dnepr",
  25: "Proton",
  26: "Soyuz",
  27: "Strela",
};

const USUAL_NAMES: [RegExp, string][] = [
  [/^CZ-/, "Long March "],
  [/^YZ-/, "Yuanzheng-"],
  [/^KZ-/, "Kuaizhou-"],
  [/^SQX-/, "Hyperbola-"],
  [/^YINLI-/, "Gravity-"],
  [/^ZK-1A$/, "Lijian-1"],
  [/^BREEZE[ -]/, "Briz-"],
  [/^KSLV-II$/, "Nuri"],
  [/^AVUM$/, "Vega"],
  [/^H-2/, "H-II"],
  [/^ARIANE 4\d.*/, "Ariane 4"],
  [/^ATLAS \d\d([EF])$/, "Atlas $1"],
  [/^(?:THOR(?:AD)? )?DELTA 1$/, "Delta"],
  [/^DELTA 4H$/, "Delta IV Heavy"],
  [/^(ATLAS|DELTA|TITAN) 2(?!\d)/, "$1 II"],
  [/^(ATLAS|DELTA|TITAN) 3(?!\d)/, "$1 III"],
  [/^(DELTA|TITAN|MINOTAUR) 4(?!\d)/, "$1 IV"],
  [/^(ATLAS|SATURN) 5(?!\d)/, "$1 V"],
];

/** Only families that share their name with no satellite. Thor 5 and Pegasus 1 are satellites. */
const ROCKET =
  /^(?:(?:SL|CZ|YZ|KZ|H|N|M|VEGA|ZHUQUE|JIELONG|LIJIAN)-|THOR [ABD]|PEGASUS$|(?:ARIANE|ATLAS|AVUM|BLOCK DM|BREEZE|DELTA|DIAMANT|ELECTRON|EPSILON|FALCON|FREGAT|GSLV|IUS|MINOTAUR|PSLV|SATURN|SCOUT|SLS|TAURUS|THORAD|TITAN|VOLGA)\b)/;

export function isRocket(catalogName: string): boolean {
  return ROCKET.test(catalogName);
}

export function nameRocket(catalogName: string): string {
  const slNumber = /^SL-(\d+)$/.exec(catalogName)?.[1] ?? "";
  const usual = USUAL_NAMES.find(([pattern]) => pattern.test(catalogName));
  const name = usual ? catalogName.replace(...usual) : catalogName;
  return ROCKETS_BY_SL_NUMBER[slNumber] ?? restoreCase(name);
}
