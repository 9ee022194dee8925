import type { DerivedFacts, SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";

const STATIONS: Record<number, string> = {
  25544: "The International Space Station",
  48274: "China's space station, Tiangong",
};

type Naming = Omit<DerivedFacts, "groups" | "standardMagnitude">;

function describeKind({ noradId, name, type, active }: SourceFacts): string {
  if (type === "rocket_body") return "A spent rocket stage";
  if (type === "debris") return "A piece of debris";
  if (type === "unknown") return "An object not yet identified";
  if (name.startsWith("STARLINK")) return "A Starlink internet satellite";
  return STATIONS[noradId] ?? (active ? "A working satellite" : "A satellite no longer in use");
}

/** "A spent rocket stage, launched in 1992." */
function summarise(object: SourceFacts): string {
  const kind = describeKind(object);
  const year = object.launchDate?.slice(0, 4);
  if (!year) return `${kind}.`;
  // Debris carries the launch date of whatever it came off.
  return object.type === "debris"
    ? `${kind} from a launch in ${year}.`
    : `${kind}, launched in ${year}.`;
}

/** What an object is called, and what it is. Phones download and keep each distinct summary once. */
export function nameObject(object: SourceFacts): Naming {
  return {
    displayName: object.name,
    shortName: null,
    summary: summarise(object),
    purpose: null,
    operator: null,
    massKg: null,
    spanM: null,
  };
}
