import { uniq } from "es-toolkit";

import { splitName } from "../../catalog/names";

/** Other ways in which people write part of a vehicle's or a site's name. */
const OTHER_SPELLINGS: [RegExp, string][] = [
  [/Long March/, "Chang Zheng"],
  [/Long March/, "CZ"],
  [/Ceres/, "Gushenxing"],
  [/Gravity/, "Yinli"],
  [/Hyperbola/, "Shuang Quxian"],
  [/Jielong/, "Smart Dragon"],
  [/Lijian/, "Kinetica"],
  [/Kosmos/, "Cosmos"],
  [/Space Shuttle/, "STS"],
  [/^SLS/, "Space Launch System"],
  [/Kosmos 11K65M/, "Kosmos-3M"],
  [/Kosmos 11K65M/, "Cosmos-3M"],
  [/Molniya 8K78M/, "Molniya-M"],
  [/Energiya/, "Energia"],
  [/Tsiklon/, "Tsyklon"],
  [/Tsiklon/, "Cyclone"],
  [/Rokot/, "Rockot"],
  [/Briz/, "Breeze"],
  [/Angara A5/, "Angara 5"],
  [/Cheonlima/, "Chollima"],
  [/Nuri/, "KSLV-II"],
  [/Nuri/, "KSLV-2"],
  [/LVM3/, "GSLV Mk III"],
  [/GSLV Mk III/, "LVM3"],
  [/Jupiter C/, "Juno I"],
  [/Uprated Saturn I/, "Saturn IB"],
  [/\bI(?=B?\b)/, "1"],
  [/\bII(?!I)/, "2"],
  [/\bIII/, "3"],
  [/\bIV\b/, "4"],
  [/(?<=[ -])V\b/, "5"],
  [/Ariane 4/, "Ariane IV 4"],
  [/Ariane 5/, "Ariane V "],
  [/Delta (?=[67]\d{3})/, "Delta II "],
  [/Delta (?=[67]\d{3})/, "Delta 2 "],
  [/Delta (?=8\d{3})/, "Delta III "],
  [/Titan (?=[23])/, "Titan III "],
  [/Titan 40\d/, "Titan IV"],
  [/Titan 40\d/, "Titan 4"],
  [/Delta 4H/, "Delta IV Heavy"],
  [/Delta 4H/, "Delta 4 Heavy"],
  [/Delta 4M/, "Delta IV Medium"],
  [/Guiana/, "Kourou"],
  [/Satish Dhawan/, "Sriharikota"],
  [/Starbase/, "Boca Chica"],
  [/Baikonur/, "Tyuratam"],
  [/\bCA\b/, "California"],
  [/\bFL\b/, "Florida"],
  [/\bTX\b/, "Texas"],
];

/** The providers and their users do not agree on what kind of place a site is. */
const KIND_OF_SITE =
  /^(?:the|air|space|force|base|station|[as]f[bs]|cent(?:er|re)|cosmodrome|spaceport|satellite|launch|site)$/;

/**
 * Runs a name together from each of its words on: " longmarch3b march3b 3b". So "march 3-B"
 * starts a term however it is spaced, and "H3" does not.
 */
export function toStoredTerms(names: string[]): string {
  const spellings = names.flatMap((name) => [
    name,
    ...OTHER_SPELLINGS.map(([pattern, other]) => name.replace(pattern, other)),
  ]);
  const terms = uniq(spellings)
    .map(splitName)
    .flatMap((words) => words.map((_, start) => ` ${words.slice(start).join("")}`));
  return uniq(terms).join("");
}

export function toSiteTerms(typed: string): string[] {
  const words = splitName(typed);
  const significant = words.filter((word) => !KIND_OF_SITE.test(word));
  return significant.length > 0 ? significant : words;
}
