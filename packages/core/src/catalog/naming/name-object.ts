import type { DerivedFacts, SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";
import type { MainPayload } from "@skyglint/db/queries/catalog/gcat-objects";

import {
  ATTACHED_STAGE,
  findOrigin,
  isStopGap,
  isUnidentified,
  namePart,
  namePayload,
  type Origin,
  shortenName,
} from "./display-names";
import { findMission } from "./purposes";
import {
  summariseDebris,
  summarisePayload,
  summariseStage,
  summariseUnidentified,
} from "./summaries";
import { WELL_KNOWN } from "./well-known";

type Naming = Omit<DerivedFacts, "groups" | "standardMagnitude">;
type Wording = Pick<Naming, "displayName" | "summary" | "purpose" | "operator">;

function describePayload(object: SourceFacts): Wording {
  const displayName = namePayload(object);
  const mission = findMission(object, displayName);
  const { purpose, isUncertain, operator } = mission;
  return {
    displayName,
    summary:
      isUnidentified(object) && !purpose
        ? summariseUnidentified(object)
        : summarisePayload(object, mission),
    purpose: isUncertain ? `${purpose} (probably)` : purpose,
    operator,
  };
}

function describePart(object: SourceFacts, origin: Origin, mainPayload?: MainPayload): Wording {
  const summary =
    origin.part === "debris"
      ? summariseDebris(object, origin)
      : summariseStage(object, origin, mainPayload);
  return { displayName: namePart(origin), summary, purpose: null, operator: null };
}

/** GCAT takes a few satellites' numbers for those of stages, so its facts are of something else. */
function dropDisputedFacts(object: SourceFacts): SourceFacts {
  const { type, name } = object;
  const isSatellite = type === "payload" && !isStopGap(name) && !ATTACHED_STAGE.test(name);
  return isSatellite && object.gcat?.kind !== "payload" ? { ...object, gcat: null } : object;
}

/** What an object is called, and what it is. Phones download and keep each distinct summary once. */
export function nameObject(sources: SourceFacts, mainPayload?: MainPayload): Naming {
  const object = dropDisputedFacts(sources);
  const origin = findOrigin(object, mainPayload);
  const wording = origin ? describePart(object, origin, mainPayload) : describePayload(object);
  return {
    shortName: shortenName(wording.displayName),
    massKg: object.gcat?.massKg ?? null,
    spanM: object.gcat?.spanM ?? null,
    ...wording,
    ...WELL_KNOWN.get(object.name),
  };
}
