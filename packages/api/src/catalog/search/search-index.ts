import { toDesignatorPrefix } from "../designators";
// The index is plain text, because `indexOf` is native where all else on Hermes is interpreted, and
// because a string is cached and loaded as it is.
import type { SpaceObject } from "../objects";
import { joinLetters, splitWords } from "./words";

export interface Searchable {
  id: number;
  names: string[];
  intlDesignator?: string;
  /** It leads among matches that are equally good. */
  isProminent?: boolean;
}

export interface SearchIndex {
  /** A line for each set of names, with the ids that have it: `| es hail 2 | qo 100 |=| eshail 2 |#43700`. */
  names: string;
  /** A line for each launch, with its pieces: `1998-067 A#25544 B#25545`. */
  designators: string;
  /** Every word of the names but the numbers, between spaces. */
  vocabulary: string;
}

export const ID_MARK = "#";
/** In a line, it comes before the names with their words run together. */
export const JOINED_MARK = "=";

/** What the catalog's abbreviations stand for. */
const ABBREVIATIONS = [
  { short: "| css ", long: " chinese space station | china space station |" },
  { short: " r b ", long: " rocket body |" },
];

type Names = Pick<SpaceObject, "displayName" | "shortName" | "name" | "otherNames">;
type Lines = Map<string, string[]>;

/** All that an object is found by, starting with the name that it is shown under. */
export function listNames({ displayName, shortName, name, otherNames }: Names): string[] {
  return [displayName].concat(shortName ?? [], otherNames, name);
}

/** Names as they stand in a line of the index. */
export function toLine(names: string[]): string {
  let plain = "|";
  let joined = "";
  for (const name of names) {
    const phrase = splitWords(name).join(" ");
    if (plain.includes(`| ${phrase} |`)) continue;
    plain += ` ${phrase} |`;
    const joinedPhrase = joinLetters(phrase);
    if (joinedPhrase !== phrase) joined += ` ${joinedPhrase} |`;
  }
  for (const { short, long } of ABBREVIATIONS) if (plain.includes(short)) plain += long;
  return joined ? `${plain}${JOINED_MARK}|${joined}` : plain;
}

function addToLine(lines: Lines, start: string, part: string): void {
  const parts = lines.get(start);
  if (parts) parts.push(part);
  else lines.set(start, [start, part]);
}

function* joinLines(sections: Lines[]): Generator<void, string, void> {
  const sectionTexts: string[] = [];
  for (const lines of sections) {
    const texts: string[] = [];
    for (const parts of lines.values()) {
      texts.push(parts.join(""));
      yield;
    }
    sectionTexts.push(texts.join("\n"));
    yield;
  }
  return ["", ...sectionTexts, ""].join("\n");
}

/** Yields after every small step, so that its caller can let other work through. */
export function* buildIndex(entries: Iterable<Searchable>): Generator<void, SearchIndex, void> {
  // After the prominent, the shorter a name, the closer it is to a query that it holds.
  const namesByRank: Lines[] = [];
  const launches: Lines = new Map();
  const vocabulary = new Set<string>();

  for (const { id, names, intlDesignator, isProminent } of entries) {
    const line = toLine(names);
    const rank = isProminent ? 0 : line.indexOf("|", 1);
    addToLine((namesByRank[rank] ??= new Map()), line, ID_MARK + id);
    for (const word of line.match(/[^ |=\d]+/g) ?? []) vocabulary.add(word);
    if (intlDesignator) {
      const prefix = toDesignatorPrefix({ intlDesignator });
      addToLine(launches, prefix, ` ${intlDesignator.slice(prefix.length)}${ID_MARK}${id}`);
    }
    yield;
  }

  return {
    vocabulary: ` ${[...vocabulary].join(" ")} `,
    names: yield* joinLines(namesByRank.filter(Boolean)),
    designators: yield* joinLines([launches]),
  };
}
