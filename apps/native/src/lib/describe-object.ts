import type { ObjectType } from "@skyglint/api/objects";

export const ISS_ID = 25544;
export const TIANGONG_ID = 48274;

const STATIONS: Record<number, string> = {
  [ISS_ID]: "The International Space Station",
  [TIANGONG_ID]: "China's space station, Tiangong",
};

interface Described {
  noradId: number;
  name: string;
  type: ObjectType;
  active: boolean;
  /** As `YYYY-MM-DD`. */
  launchDate: string | null;
}

function describeKind({ noradId, name, type, active }: Described): string {
  if (type === "rocket_body") return "A spent rocket stage";
  if (type === "debris") return "A piece of debris";
  if (type === "unknown") return "An object not yet identified";
  if (name.startsWith("STARLINK")) return "A Starlink internet satellite";
  return STATIONS[noradId] ?? (active ? "A working satellite" : "A satellite no longer in use");
}

/** "A spent rocket stage, launched in 1992". */
export function describeObject(object: Described): string {
  const kind = describeKind(object);
  const year = object.launchDate?.slice(0, 4);
  if (!year) return kind;
  // Debris carries the launch date of whatever it came off.
  return object.type === "debris"
    ? `${kind} from a launch in ${year}`
    : `${kind}, launched in ${year}`;
}
