// The server and the phone both go by these rules. The ids of sets and pieces are stored.
import { range } from "es-toolkit";

import { type GroupId, nameGroup } from "../catalog/groups";
import { HUBBLE_ID, ISS_ID, MIN_TRAIN_SIZE, TIANGONG_ID } from "../catalog/objects";
import { isCountry, nameOwner } from "../catalog/owners";
import { type Catch, isInLastWeek, isLaunchAnniversary, isMorning, toPlayerDay } from "./catches";

const MAX_LOW_ORBIT_KM = 2000;
const MAX_MEDIUM_ORBIT_KM = 35_000;
const MIN_STRETCH_KM = 10_000;
const MIN_FAR_OUT_KM = 100_000;

export const NAVIGATION_GROUPS: GroupId[] = ["gps", "galileo", "glonass", "beidou"];

interface Rule {
  size: number;
  /** Names by id, for a set that asks for particular pieces. Empty if any different ones will do. */
  namedPieces: Record<string, string>;
  /** The id of the piece that a catch is, if it is one. */
  findPiece(caught: Catch): string | undefined;
}

interface Definition extends Rule {
  name: string;
  goal: string;
  /** It takes only what was visible when caught. */
  visibleOnly?: boolean;
  /** For pieces that are not named beforehand, and stand for more than their object. */
  namePiece?(id: string): string;
}

function oneOfEach(namedPieces: Record<string, string>, classify: Rule["findPiece"]): Rule {
  return {
    size: Object.keys(namedPieces).length,
    namedPieces,
    findPiece(caught) {
      const id = classify(caught);
      return id !== undefined && id in namedPieces ? id : undefined;
    },
  };
}

function oneOfEachGroup(ids: GroupId[]): Rule {
  const names = Object.fromEntries(ids.map((id) => [id, nameGroup(id)]));
  return oneOfEach(names, ({ object }) => ids.find((id) => object.groups.includes(id)));
}

function anyDifferent(size: number, findPiece: Rule["findPiece"]): Rule {
  return { size, namedPieces: {}, findPiece };
}

function anyObjects(size: number, counts: (caught: Catch) => boolean = () => true): Rule {
  return anyDifferent(size, (caught) => (counts(caught) ? `${caught.object.noradId}` : undefined));
}

function classifyOrbit({ orbit }: Catch): string | undefined {
  if (!orbit) return undefined;
  if (orbit.apogeeKm - orbit.perigeeKm > MIN_STRETCH_KM) return "stretched";
  if (orbit.apogeeKm < MAX_LOW_ORBIT_KM) return "low";
  return orbit.apogeeKm < MAX_MEDIUM_ORBIT_KM ? "medium" : "high";
}

export function isRetired({ object }: Catch): boolean {
  return object.type === "payload" && !object.active;
}

/** From those that almost any catch adds to, down to the rarest. */
const DEFINITIONS = {
  kinds: {
    name: "Hat trick",
    goal: "Catch a satellite, a rocket body and a piece of debris.",
    ...oneOfEach(
      { payload: "A satellite", rocket_body: "A rocket body", debris: "A piece of debris" },
      ({ object }) => object.type,
    ),
  },
  visible: {
    name: "Night owl",
    goal: "Catch ten objects while they are visible: in sunlight, with your own sky dark.",
    visibleOnly: true,
    ...anyObjects(10),
  },
  nights: {
    name: "Seven nights",
    goal: "Catch something visible on seven nights. They need not be in a row.",
    visibleOnly: true,
    ...anyDifferent(7, (caught) => `${toPlayerDay(caught)}`),
  },
  twilight: {
    name: "Dusk to dawn",
    goal: "Catch something visible in the evening, and something in the early morning.",
    visibleOnly: true,
    ...oneOfEach({ evening: "After dusk", morning: "Before dawn" }, (caught) =>
      isMorning(caught) ? "morning" : "evening",
    ),
  },
  orbits: {
    name: "High and low",
    goal: "Catch something in each of the four main kinds of orbit.",
    ...oneOfEach(
      {
        low: "Low, like the ISS",
        medium: "Medium, like GPS",
        high: "High, like satellite TV",
        stretched: "A long oval",
      },
      classifyOrbit,
    ),
  },
  decades: {
    name: "Time warp",
    goal: "Catch something launched in every decade of the space age.",
    ...oneOfEach(
      Object.fromEntries(range(1950, 2030, 10).map((year) => [year, `The ${year}s`])),
      ({ object }) => object.launchDate?.slice(0, 3).concat("0"),
    ),
  },
  countries: {
    name: "World tour",
    goal: "Catch objects that belong to ten different countries.",
    namePiece: nameOwner,
    ...anyDifferent(10, ({ object }) => (isCountry(object.owner) ? object.owner : undefined)),
  },
  retired: {
    name: "Ghost ships",
    goal: "Catch five satellites that have stopped working.",
    ...anyObjects(5, isRetired),
  },
  rockets: {
    name: "Rocketeer",
    goal: "Catch a rocket body left in orbit by each of five space powers.",
    ...oneOfEach(
      { US: "American", CIS: "Russian or Soviet", PRC: "Chinese", JPN: "Japanese", IND: "Indian" },
      ({ object }) => (object.type === "rocket_body" ? object.owner : undefined),
    ),
  },
  purposes: {
    name: "Sharp eyes",
    goal: "Catch satellites that watch the weather, map the ground and do science.",
    ...oneOfEachGroup(["weather", "earth_imaging", "science"]),
  },
  internet: {
    name: "Full signal",
    goal: "Catch a satellite from each of the great internet fleets.",
    ...oneOfEachGroup(["starlink", "oneweb", "kuiper", "qianfan", "guowang"]),
  },
  navigation: {
    name: "Navigator",
    goal: "Catch a satellite from each system that tells your phone where it is.",
    ...oneOfEachGroup(NAVIGATION_GROUPS),
  },
  brightest: {
    name: "Headliners",
    goal: "Catch five of the brightest objects in orbit while they are visible.",
    visibleOnly: true,
    ...anyObjects(5, ({ object }) => object.groups.includes("brightest")),
  },
  break_ups: {
    name: "Crash scene",
    goal: "Catch a fragment from each of the three great break-ups.",
    ...oneOfEachGroup(["fengyun_1c_debris", "iridium_cosmos_debris", "long_march_6a_debris"]),
  },
  amateur: {
    name: "On the air",
    goal: "Catch both kinds of satellite that radio amateurs talk through.",
    ...oneOfEachGroup(["amateur_fm", "amateur_linear"]),
  },
  far_out: {
    name: "Far out",
    goal: "Catch something whose orbit reaches 100,000 km, a quarter of the way to the Moon.",
    ...anyObjects(1, ({ orbit }) => orbit !== null && orbit.apogeeKm >= MIN_FAR_OUT_KM),
  },
  anniversary: {
    name: "Birthday",
    goal: "Catch something on the anniversary of its launch.",
    ...anyObjects(1, isLaunchAnniversary),
  },
  // Stragglers count too, since the orbits that lined a train up are not kept for earlier check-ins.
  train: {
    name: "All aboard",
    goal: "Catch one of a train: five or more satellites launched together in the last 30 days.",
    ...anyObjects(
      1,
      ({ object, newLaunchSize }) => object.type === "payload" && newLaunchSize >= MIN_TRAIN_SIZE,
    ),
  },
  last_week: {
    name: "Last goodbye",
    goal: "Catch something in its last week, before it falls back to Earth.",
    ...anyObjects(1, isInLastWeek),
  },
  landmarks: {
    name: "The big three",
    goal: "Catch both space stations and the Hubble telescope.",
    ...oneOfEach(
      {
        [HUBBLE_ID]: "Hubble Space Telescope",
        [ISS_ID]: "International Space Station",
        [TIANGONG_ID]: "Tiangong Space Station",
      },
      ({ object }) => `${object.noradId}`,
    ),
  },
} satisfies Record<string, Definition>;

export type SetId = keyof typeof DEFINITIONS;

export interface CollectionSet extends Definition {
  id: SetId;
}

export const SETS: CollectionSet[] = Object.entries(DEFINITIONS).map(([id, definition]) => ({
  id: id as SetId,
  ...definition,
}));
