import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";
import type { MainPayload } from "@skyglint/db/queries/catalog/gcat-objects";

import { restoreCase } from "./letter-case";
import { isRocket, nameRocket } from "./rockets";
import { WELL_KNOWN } from "./well-known";

type Payload = Omit<MainPayload, "payloadCount">;

/** The rocket or the satellite that a stage or a piece of debris is named after. */
export interface Origin {
  name: string;
  isRocket: boolean;
  part: "rocket stage" | "rocket motor" | "debris";
}

const MAX_LABEL_LENGTH = 20;

/** "OBJECT D", or "TRANSPORTER-18 OBJECT BA" after its launch. */
const STOP_GAP = /^(?:(.+) )?OBJECT ([A-Z]{1,3}|\d+)$|^TBA\b|^UNKNOWN\b/;
const BRACKETS = / *[([][^)\]]*[)\]]?/g;
const PART_WORDS = /(?:^| )(?:R\/B|DEB|AKM|PKM|PLAT|COOLANT|FUEL CORE)\b.*/;

/** "IDEFIX & ARIANE 42P R/B" never left its stage. */
export const ATTACHED_STAGE = / & (.+) R\/B$/;

/** The number by which radio amateurs know a satellite, such as AO-91. */
export const OSCAR_NUMBER = /^[A-Z]O-\d+$/;

const USUAL_NAMES: [RegExp, string][] = [
  [/^(STARLINK|ONEWEB|KUIPER|QIANFAN|BLUEWALKER|SPACEMOBILE|TIANZHOU|SHENZHOU)-0*(?=\d)/, "$1 "],
  [/^HULIANWANG DIGUI-0*/, "Guowang "],
  [/^NAVSTAR /, "GPS Navstar "],
  [/^GSAT\d+ \(GALILEO[ -](.+)\)$/, "Galileo $1"],
  [/^OPS \d+ \(((?!P\/L).+)\)$/, "$1"],
  [/^(SOYUZ|PROGRESS)-([A-Z]+) /, "$1 $2-"],
  [/^METEOR-M2 /, "Meteor-M2-"],
  [/^ISS \((.+)\)$/, "ISS $1 module"],
  [/^CSS \((.+)\)$/, "Tiangong $1 module"],
  [/^SZ-(\d+) MODULE$/, "Shenzhou $1 module"],
  [/^SJ[ -]/, "Shijian-"],
  [/^O3B /, "O3b "],
  [/ NO\. /, " No. "],
];

/** GCAT's names, unless it is guessing or takes the object for something else than a payload. */
function listGcatNames({ gcat }: Payload): string[] {
  const names = gcat?.kind === "payload" ? [gcat.name, ...gcat.altNames] : [];
  return names.filter((name) => !name.includes("?"));
}

export function isStopGap(catalogName: string): boolean {
  return STOP_GAP.test(catalogName);
}

/** Neither source knows which satellite it is. */
export function isUnidentified(payload: Payload): boolean {
  return isStopGap(payload.name) && listGcatNames(payload).length === 0;
}

function nameUnidentified({ name, intlDesignator }: Payload): string {
  const [, launch, piece] = STOP_GAP.exec(name) ?? [];
  return launch ? `${restoreCase(launch)} object ${piece}` : `Object ${intlDesignator}`;
}

function nameSatellite(catalogName: string, gcatNames: string[]): string {
  const usual = USUAL_NAMES.find(([pattern]) => pattern.test(catalogName));
  const name = (usual ? catalogName.replace(...usual) : catalogName)
    .replace(BRACKETS, "")
    .replace(ATTACHED_STAGE, "")
    .replaceAll("_", " ");
  return WELL_KNOWN.get(catalogName)?.displayName ?? restoreCase(name || catalogName, gcatNames);
}

export function namePayload(payload: Payload): string {
  const gcatNames = listGcatNames(payload);
  if (isStopGap(payload.name)) return gcatNames[0] ?? nameUnidentified(payload);
  const oscarNumber = [...payload.name.split(/[()]/), ...gcatNames].find((name) =>
    OSCAR_NUMBER.test(name),
  );
  return oscarNumber ?? nameSatellite(payload.name, gcatNames);
}

/** Reads a name such as "SL-16 R/B", "GOES 4 AKM" or "FENGYUN 1C DEB". Null for a payload. */
export function findOrigin(object: SourceFacts, mainPayload?: MainPayload): Origin | null {
  const { name, type, gcat } = object;
  const source = name.replace(PART_WORDS, "");
  if ((type !== "rocket_body" && type !== "debris") || isStopGap(name) || !source) return null;

  const satelliteName = nameSatellite(source, mainPayload ? listGcatNames(mainPayload) : []);
  if (type === "debris") {
    return isRocket(source)
      ? { name: nameRocket(source), isRocket: true, part: "debris" }
      : { name: satelliteName, isRocket: false, part: "debris" };
  }
  // A kick motor is named after the satellite that it raised.
  if (!isRocket(source) && /[AP]KM|[[(](?:PAM|STAR)|^(?:USA|OV1)\b/.test(name)) {
    return { name: satelliteName, isRocket: false, part: "rocket motor" };
  }
  const part = name.includes("AUX MOTOR") ? "rocket motor" : "rocket stage";
  // The catalog has one number for the Voskhod and the Soyuz.
  const rocket = gcat?.name.startsWith("Voskhod") ? "VOSKHOD" : source.replace(" KICK STAGE", "");
  return { name: nameRocket(rocket), isRocket: true, part };
}

export function namePart(origin: Origin): string {
  const part = origin.isRocket && origin.part === "debris" ? "rocket debris" : origin.part;
  return `${origin.name} ${part}`;
}

/** Drops words from the end, but keeps the one that says what it is. Null if it fits a label. */
export function shortenName(displayName: string): string | null {
  if (displayName.length <= MAX_LABEL_LENGTH) return null;
  const [, name = "", ending = ""] =
    /^(.+?)(?: rocket| module)?( stage| motor| debris| object \w+)?$/.exec(displayName) ?? [];
  const suffix = ending.replace(" object", "");
  const words = name.split(/(?=[ -])/);
  while (words.length > 1 && words.join("").length + suffix.length > MAX_LABEL_LENGTH) words.pop();
  return words.join("").replace(/ &$/, "") + suffix;
}
