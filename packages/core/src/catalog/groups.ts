import { GROUP_IDS, type GroupId } from "@skyglint/api/catalog/groups";
import { hostOrOwnId, STATION_IDS } from "@skyglint/api/catalog/objects";
import { findKind, type RadioKind, type Transmitter } from "@skyglint/api/radio";
import { isGeostationary, orbitShape } from "@skyglint/astro/orbit/orbit";
import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";

const MAX_BRIGHTEST_MAGNITUDE = 4.1;
const MAX_BRIGHTEST_APOGEE_KM = 1000;

const WEATHER_SERIES =
  /^(arktika|elektro|fengyun|goes|himawari|meteor|meteosat|metop|mtg|noaa|tianmu|tomorrow|yunhai|yunyao)\b/i;
const IMAGING_SERIES =
  /^(capella|cartosat|flock|gaofen|global-\d+|grus|iceye|iride|jilin|kanopus|landsat|legion|neonsat|nusat|pelican|piesat|qps|sentinel[- ][123][a-z]|skysat|strix|superview|taijing|tianhui|umbra|ziyuan)\b/i;
const SCIENCE_SERIES = /^(ghgsat|gosat|grace|haiyang|hst|ionosfera|lageos|tanager)\b/i;

/** What is known of an object besides its sources' rows. */
interface OtherFacts {
  /** It tells what an "OBJECT D" is. */
  displayName: string;
  standardMagnitude: number;
  transmitters: Transmitter[];
}

type Rule = (object: SourceFacts, other: OtherFacts) => boolean;

function payloadsNamed(pattern: RegExp): Rule {
  return ({ type, name }, { displayName }) =>
    type === "payload" && (pattern.test(name) || pattern.test(displayName));
}

/** GCAT takes weeks or months to list a satellite. Until then, the name of its series decides. */
function payloadsFor(categories: RegExp, series: RegExp): Rule {
  const isInSeries = payloadsNamed(series);
  return (object, other) =>
    object.type === "payload" &&
    (object.gcat?.category ? categories.test(object.gcat.category) : isInSeries(object, other));
}

/** CelesTrak's list misses some, BlueWalker 3 among them. A docked craft is no light of its own. */
function isLargeAndLow(
  { elements, hostId }: SourceFacts,
  { standardMagnitude }: OtherFacts,
): boolean {
  if (!elements || hostId !== null || standardMagnitude > MAX_BRIGHTEST_MAGNITUDE) return false;
  return orbitShape(elements).apogeeKm < MAX_BRIGHTEST_APOGEE_KM;
}

function relaysOfKind(kind: RadioKind): Rule {
  return ({ decayedAt }, { transmitters }) =>
    !decayedAt &&
    transmitters.some((relay) => relay.status === "active" && findKind(relay) === kind);
}

const RULES: Record<GroupId, Rule> = {
  stations: (object) => STATION_IDS.includes(hostOrOwnId(object)),
  brightest: (object, other) => object.bright || isLargeAndLow(object, other),
  starlink: payloadsNamed(/^starlink[- ](g|group )?\d/i),
  gps: payloadsNamed(/^(navstar|gps)\b/i),
  weather: payloadsFor(/\bMET\b/, WEATHER_SERIES),
  earth_imaging: payloadsFor(/\bIMG\b/, IMAGING_SERIES),
  science: payloadsFor(/\b(SCI|AST|EOSCI|GEOD|BIO|MGRAV)\b/, SCIENCE_SERIES),
  geostationary: ({ type, elements }) =>
    type === "payload" && elements !== null && isGeostationary(elements),
  amateur_fm: relaysOfKind("fm"),
  amateur_linear: relaysOfKind("linear"),
  oneweb: payloadsNamed(/^oneweb\b/i),
  kuiper: payloadsNamed(/^kuiper\b/i),
  qianfan: payloadsNamed(/^qianfan\b/i),
  guowang: payloadsNamed(/^(guowang|hulianwang?|xingwang)\b/i),
  iridium: payloadsNamed(/^iridium\b/i),
  globalstar: payloadsNamed(/^globalstar\b/i),
  galileo: payloadsNamed(/\b(galileo|giove)\b/i),
  glonass: payloadsNamed(/\bglonass\b/i),
  beidou: payloadsNamed(/\bbeidou\b/i),
  // The largest piece of a wreck keeps the satellite's name.
  fengyun_1c_debris: ({ name }) => /^FENGYUN 1C\b/.test(name),
  iridium_cosmos_debris: ({ name }) => /^(IRIDIUM 33|COSMOS 2251)\b/.test(name),
  long_march_6a_debris: ({ name }) => name.startsWith("CZ-6A DEB"),
};

export function findGroups(object: SourceFacts, other: OtherFacts): GroupId[] {
  return GROUP_IDS.filter((id) => RULES[id](object, other));
}
