import { upperFirst } from "es-toolkit";

import { nameOwner } from "@skyglint/api/catalog/owners";
import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";
import type { MainPayload } from "@skyglint/db/queries/catalog/gcat-objects";

import { ATTACHED_STAGE, isUnidentified, namePayload, type Origin } from "./display-names";
import { isSoviet, type Mission } from "./purposes";
import { nameRocket } from "./rockets";

const NAMES_THAT_TAKE_THE =
  /^(?:Soviet|State|United|(?:Technical )?University|Netherlands|Philippines)\b| Bureau\b|^ISS$/;
const WORDS_THAT_TAKE_THE = new Set(
  `Academy Administration Agency Army Authority Bank Center Centre CNES Command Commission
  Corporation Council Delegation Department Directorate Establishment Force Forces Foundation
  Institute Lab Laboratory League military Ministry Navy Observatory Office Organisation
  Organization partners Principality Republic Service Society Station Telescope Union`.split(/\s+/),
);

/** A vowel, or an initial that is spoken with one: an H-IIA, an SLS. */
const TAKES_AN = /^(?:[AEIOaeio]|[FHLMNRSX][^a-z])/;

/** By GCAT's subtype of a part that was let go on purpose. */
const PARTS: Record<string, string> = {
  A: "A payload adapter or support",
  F: "A discarded cover",
  M: "A discarded tank or motor",
  N: "A nuclear reactor core",
  Y: "A spin-control weight",
};

/** By GCAT's subtype of a fragment. */
const CAUSES: Record<string, string> = {
  B: "broke up",
  I: "was in a collision",
  P: "broke up",
  W: "broke up in an anti-satellite test",
  Z: "broke up",
};

function withA(noun: string): string {
  return `${TAKES_AN.test(noun) ? "an" : "a"} ${noun}`;
}

function withThe(name: string): string {
  const hasWord = name.split(" ").some((word) => WORDS_THAT_TAKE_THE.has(word));
  return hasWord || NAMES_THAT_TAKE_THE.test(name) ? `the ${name}` : name;
}

/** An operator's name may end in an abbreviation. */
function withFullStop(text: string): string {
  return text.endsWith(".") ? text : `${text}.`;
}

function inLaunchYear({ launchDate }: SourceFacts): string {
  return launchDate ? ` in ${launchDate.slice(0, 4)}` : "";
}

/** The catalog's owner, which is mostly a country. */
function findCountry(object: SourceFacts): string | null {
  const { owner } = object;
  if (owner === "CIS") return isSoviet(object) ? "Soviet Union" : "Russia";
  return ["", "TBD", "UNK"].includes(owner) ? null : nameOwner(owner);
}

/** "An internet satellite run by SpaceX." */
export function summarisePayload(object: SourceFacts, mission: Mission): string {
  const rocket = ATTACHED_STAGE.exec(object.name)?.[1];
  if (rocket && !mission.purpose) {
    return `A spent ${nameRocket(rocket)} rocket stage with a payload still attached.`;
  }
  const kind = upperFirst(`${mission.isUncertain ? "probably " : ""}${withA(mission.noun)}`);
  if (mission.operator && object.active && !object.gcat?.isOwnerDefunct) {
    return withFullStop(`${kind} run by ${withThe(mission.operator)}`);
  }
  const owner = mission.operator ?? findCountry(object);
  const launch = `${inLaunchYear(object)}${owner ? ` for ${withThe(owner)}` : ""}`;
  return withFullStop(launch ? `${kind} launched${launch}` : kind);
}

export function summariseUnidentified(object: SourceFacts): string {
  const { gcat, type } = object;
  const launch = object.launchDate ? ` from a launch${inLaunchYear(object)}` : "";
  if (type === "rocket_body" || gcat?.kind === "stage") return `A spent rocket stage${launch}.`;
  if (type === "debris") return `A piece of debris${launch}.`;
  if (gcat && gcat.kind !== "payload") return `Probably a piece of debris${launch}.`;
  return `An unidentified object${launch}.`;
}

/** "A spent stage of the rocket that launched Cosmos 1697 in 1985." */
export function summariseStage(object: SourceFacts, origin: Origin, payload?: MainPayload): string {
  const when = inLaunchYear(object);
  if (!origin.isRocket) return `A spent motor that went up with ${origin.name}${when}.`;
  const part = origin.part === "rocket motor" ? "A small motor from" : "A spent stage of";
  if (!payload || isUnidentified(payload)) return `${part} a rocket${when && ` launched${when}`}.`;
  const others = payload.payloadCount > 1 ? ` and ${payload.payloadCount - 1} more` : "";
  return `${part} the rocket that launched ${withThe(namePayload(payload))}${others}${when}.`;
}

/** "A fragment of Iridium 33, which was in a collision in 2009." */
export function summariseDebris(object: SourceFacts, origin: Origin): string {
  const gcat = object.gcat?.name.includes("?") ? null : object.gcat;
  const subtype = gcat?.subtype ?? "";
  const satellite = withThe(origin.name);
  if (gcat?.kind === "fragment") {
    if (subtype === "N") return `A drop of coolant from the nuclear reactor of ${satellite}.`;
    const year = gcat.separationYear;
    if (CAUSES[subtype] && year) {
      const cause = origin.isRocket && subtype === "W" ? "broke up" : CAUSES[subtype];
      const parent = origin.isRocket
        ? `${withA(origin.name)} rocket stage that`
        : `${satellite}, which`;
      return `A fragment of ${parent} ${cause} in ${year}.`;
    }
  }
  const piece = (gcat?.kind === "part" && PARTS[subtype]) || "A piece of debris";
  // The catalog also names what a satellite let go after its rocket, so this names only the launch.
  if (origin.isRocket) return `${piece} from ${withA(origin.name)} launch${inLaunchYear(object)}.`;
  return `${piece} from ${satellite}.`;
}
