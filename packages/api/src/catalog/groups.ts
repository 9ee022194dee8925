/** In the order in which they are offered. */
export const GROUP_IDS = [
  "stations",
  "brightest",
  "starlink",
  "gps",
  "weather",
  "earth_imaging",
  "science",
  "geostationary",
  "amateur_fm",
  "amateur_linear",
  "oneweb",
  "kuiper",
  "qianfan",
  "guowang",
  "iridium",
  "globalstar",
  "galileo",
  "glonass",
  "beidou",
  "fengyun_1c_debris",
  "iridium_cosmos_debris",
  "long_march_6a_debris",
] as const;

export type GroupId = (typeof GROUP_IDS)[number];

export interface Group {
  id: GroupId;
  name: string;
  sentence: string;
  /** What else Search finds it by, besides its name. */
  keywords: string[];
}

const NAVIGATION = ["navigation", "gnss", "satnav"];
const INTERNET = ["internet", "broadband"];
const AMATEUR = ["amateur radio", "ham radio", "amsat"];
const DEBRIS = ["space junk", "debris cloud", "fragments"];

const WORDING: Record<GroupId, Omit<Group, "id">> = {
  stations: {
    name: "Space stations",
    sentence: "Where people live in orbit, and the craft docked there.",
    keywords: ["crewed", "astronauts", "human spaceflight"],
  },
  brightest: {
    name: "Brightest",
    sentence: "The easiest to see with the naked eye.",
    keywords: ["visible", "visual", "naked eye"],
  },
  starlink: {
    name: "Starlink",
    sentence: "SpaceX’s internet satellites, the largest fleet in orbit.",
    keywords: ["spacex", ...INTERNET],
  },
  gps: {
    name: "GPS",
    sentence: "The United States’ navigation satellites, working and retired.",
    keywords: ["navstar", "global positioning system", ...NAVIGATION],
  },
  weather: {
    name: "Weather",
    sentence: "Built to watch clouds, storms and the air for forecasters.",
    keywords: ["meteorology", "meteorological", "forecast"],
  },
  earth_imaging: {
    name: "Earth imaging",
    sentence: "Cameras and radars that map the ground.",
    keywords: ["earth observation", "remote sensing", "imagery", "radar"],
  },
  science: {
    name: "Science",
    sentence: "Telescopes and instruments that study the Earth and the universe.",
    keywords: ["scientific", "research", "astronomy", "telescopes"],
  },
  geostationary: {
    name: "Geostationary",
    sentence: "A ring that turns with the Earth, 36,000 km over the equator.",
    keywords: ["geo", "geosynchronous", "clarke belt"],
  },
  amateur_fm: {
    name: "Amateur FM",
    sentence: "Repeaters that relay one voice at a time for radio amateurs.",
    keywords: [...AMATEUR, "repeaters"],
  },
  amateur_linear: {
    name: "Amateur linear",
    sentence: "Transponders that relay many sideband and Morse contacts at once.",
    keywords: [...AMATEUR, "transponders", "ssb", "cw"],
  },
  oneweb: {
    name: "OneWeb",
    sentence: "Eutelsat’s internet satellites, which pass over the poles.",
    keywords: ["one web", ...INTERNET],
  },
  kuiper: {
    name: "Kuiper",
    sentence: "Amazon’s internet satellites, also called Amazon Leo.",
    keywords: ["amazon leo", "project kuiper", ...INTERNET],
  },
  qianfan: {
    name: "Qianfan",
    sentence: "The Thousand Sails, an internet fleet run from Shanghai.",
    keywords: ["thousand sails", "spacesail", "g60", ...INTERNET],
  },
  guowang: {
    name: "Guowang",
    sentence: "China’s state-owned internet satellites.",
    keywords: ["hulianwang", "china satnet", "xingwang", ...INTERNET],
  },
  iridium: {
    name: "Iridium",
    sentence: "The satellite phone network that reaches both poles.",
    keywords: ["satellite phone"],
  },
  globalstar: {
    name: "Globalstar",
    sentence: "Relays for satellite phones, trackers and emergency messages.",
    keywords: ["satellite phone"],
  },
  galileo: {
    name: "Galileo",
    sentence: "The European Union’s navigation satellites.",
    keywords: NAVIGATION,
  },
  glonass: {
    name: "GLONASS",
    sentence: "Russia’s navigation satellites, working and retired.",
    keywords: NAVIGATION,
  },
  beidou: {
    name: "BeiDou",
    sentence: "China’s navigation satellites, at two heights.",
    keywords: ["bds", ...NAVIGATION],
  },
  fengyun_1c_debris: {
    name: "Fengyun 1C debris",
    sentence: "A weather satellite that China destroyed with a missile in 2007.",
    keywords: ["anti-satellite test", "asat", ...DEBRIS],
  },
  iridium_cosmos_debris: {
    name: "2009 collision debris",
    sentence: "What is left of Iridium 33 and Cosmos 2251, which met over Siberia.",
    keywords: ["iridium 33 debris", "cosmos 2251 debris", ...DEBRIS],
  },
  long_march_6a_debris: {
    name: "Long March 6A debris",
    sentence: "Pieces of rocket stages that broke up in orbit, from 2022 on.",
    keywords: ["cz-6a debris", ...DEBRIS],
  },
};

export const GROUPS: Group[] = GROUP_IDS.map((id) => ({ id, ...WORDING[id] }));

/** A group that only a newer version knows is shown by its id. */
export function nameGroup(id: string): string {
  return GROUPS.find((group) => group.id === id)?.name ?? id;
}
