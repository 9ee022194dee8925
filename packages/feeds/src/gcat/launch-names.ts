import { sum } from "es-toolkit";

/** A payload's name in orbit, and the one that its makers gave it. */
interface PayloadNames {
  Name: string;
  PLName: string;
}

/** SpaceX's shared flights, in order. The log does not name them; Launch Library names later ones. */
const TRANSPORTER_IDS = `2021-006 2021-059 2022-002 2022-033 2022-057 2023-001 2023-054 2023-084
  2023-174 2024-043 2024-149 2025-009 2025-052 2025-135 2025-276 2026-067 2026-156 2026-227`.split(
  /\s+/,
);

/** Launches that have a name of their own, which shows in a payload's `PLName`. */
const MISSIONS: [RegExp, string][] = [
  [/^(Starlink Group \d+-\d+)-.*/, "$1"],
  [/^Starlink V(\d\.\d)-(L\d+)-.*/, "Starlink v$1 $2"],
  [/^Starlink V0\.9-.*/, "Starlink v0.9"],
  [/^OneWeb L0*(\d+)-.*/, "OneWeb Launch $1"],
  [/^Kuiper ([A-Z]{2})-?(\d+)-.*/, "Kuiper $1-$2"],
  [/^Xingwang Digui 0*(\d+)-.*/, "Guowang Group $1"],
  [/^Qianfan Jigui 0*(\d+)-.*/, "Qianfan Group $1"],
  [/^(Cygnus [A-Z]\w+-\d+).*/, "$1"],
];

/** GCAT keeps a payload's name as its owner first wrote it. Each of these applies in turn. */
const USUAL_SPELLINGS: [RegExp, string][] = [
  // Brackets hold the name that a lost payload would have had.
  [/[[\]]/g, ""],
  [/^(\d)-y (?:Sovetskiy )?ISZ$/, "Sputnik $1"],
  [/^ISZ$/, "Sputnik"],
  [/^AMS$/, "Soviet space probe"],
  [/^AMS /, ""],
  [/^(Vostok|Voskhod|Salyut)$/, "$1 1"],
  [/^Kosmos\b/, "Cosmos"],
  [/^(Cosmos|Luna|Mars|Progress|Salyut|Soyuz|Venera|Voskhod|Vostok|Zond)-(?=\d)/, "$1 "],
  [/^Feng Yun/, "Fengyun"],
  [/^Gao Fen/, "Gaofen"],
  [/^Hai Yang/, "Haiyang"],
  [/^Shi Jian/, "Shijian"],
  [/^Tian Lian/, "Tianlian"],
  [/^Zi Yuan/, "Ziyuan"],
  [/ (?:hao|zu) (?=\d|[A-Z]\b)/g, "-"],
  [/ (?:hao|xing|gouki)$/, ""],
  [/ No\. +/, " "],
  [/^(\w+) \((STS.+?)R?\)$/, "$2 ($1)"],
];

const ROMAN_NUMBER =
  /(?<=^(?:Explorer|Gemini|Mariner|Pioneer|Ranger|Surveyor|Tiros|Vanguard) )[IVXL]+$/;
const ROMAN_DIGITS: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };

/** Crewed flights, which are known by their own name whatever else they carried. */
const CREWED_FLIGHT = /^Apollo \d+|^STS.+/;

function toArabic(roman: string): string {
  const values = [...roman].map((digit) => ROMAN_DIGITS[digit]!);
  return String(
    sum(values.map((value, place) => (value < (values[place + 1] ?? 0) ? -value : value))),
  );
}

function findMissionName(id: string, payloads: PayloadNames[]): string | undefined {
  if (TRANSPORTER_IDS.includes(id)) return `Transporter-${TRANSPORTER_IDS.indexOf(id) + 1}`;
  const names = MISSIONS.map(([pattern, name]) =>
    payloads.find(({ PLName }) => pattern.test(PLName))?.PLName.replace(pattern, name),
  );
  return names.find(Boolean);
}

/** What people call a launch: its mission, or else its first payload. */
export function nameLaunch(id: string, payloads: PayloadNames[]): string {
  const first = USUAL_SPELLINGS.reduce(
    (name, [pattern, usual]) => name.replace(pattern, usual),
    payloads[0]?.Name || "Unknown payload",
  ).replace(ROMAN_NUMBER, toArabic);
  const mission = findMissionName(id, payloads) ?? CREWED_FLIGHT.exec(first)?.[0];
  return mission ?? (payloads.length > 1 ? `${first} and ${payloads.length - 1} more` : first);
}
