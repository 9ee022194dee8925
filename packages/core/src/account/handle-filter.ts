import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  type MatchPayload,
  parseRawPattern,
  RegExpMatcher,
} from "obscenity";

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** No innocent name has these inside it, so they count wherever they are. A bar is a word's edge. */
const UNMISTAKABLE_PATTERNS = splitWords(`
  asshole bitch bullshit cocksuck |cunt cunt| dumbass faggot fuck hitler nigga nigger penis| pussy retard
  slut| vagina
`);

/** What the library's list lacks, and names that would pass for ours. */
const MORE_PATTERNS = splitWords(
  "nazi p[a]edo p[a]edophil raped raper admin administrator moderator skyglint",
);

/** A longer term does not turn up inside another word by chance. */
const MAX_CHANCE_MATCH_LENGTH = 6;

/** Names that are spelt just like a term, or like a term with an ending. */
const NAMES = [...splitWords("bich cocker cumming dicker dicky fager fu hooker"), "rio negro"];

const ENDING = /^(|e?s|z|y|ed|ers?|ing|o)\d*$/i;
/** These make a compound of a term where no capital or underscore sets it apart. */
const COMPOUND_START =
  /(big|dumb|eat|hot|huge|kill|lick|like|love|my|neo|small|suck|tiny|your|xx)$/i;
const COMPOUND_END =
  /^(bag|dump|face|guzzl|hat|head|hole|hub|king|lick|lord|love|sex|shot|star|suck|wad|wipe|xx)/i;

function buildMatcher(terms: DataSet<unknown>, patterns: string[]): RegExpMatcher {
  terms.addPhrase((phrase) => {
    for (const pattern of patterns) phrase.addPattern(parseRawPattern(pattern));
    for (const name of NAMES) phrase.addWhitelistedTerm(name);
    return phrase;
  });
  return new RegExpMatcher({ ...terms.build(), ...englishRecommendedTransformers });
}

const unmistakableMatcher = buildMatcher(new DataSet(), UNMISTAKABLE_PATTERNS);
const wordMatcher = buildMatcher(new DataSet().addAll(englishDataset), MORE_PATTERNS);

/** A handle marks its words with underscores or capitals. */
function listReadings(handle: string): string[] {
  const spaced = handle.replace(/_+/g, " ");
  const splitAtCapitals = spaced.replace(/([a-z])([A-Z])/g, "$1 $2");
  const loneLettersJoined = spaced.replace(/\b(\w) (?=\w\b)/g, "$1");
  // The matcher reads digits as letters, but a number that stands alone is only a number.
  return [spaced, splitAtCapitals, loneLettersJoined].map((text) => text.replace(/\b\d+\b/g, ""));
}

/** The library also finds its terms among the letters of other words, as in Cummins or Vodicka. */
function isWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  if (endIndex - startIndex + 1 > MAX_CHANCE_MATCH_LENGTH) return true;
  const before = text.slice(0, startIndex).split(" ").at(-1)!;
  // A match leaves out any repeats of its last letter.
  const after = /^(.)\1*(\w*)/.exec(text.slice(endIndex))![2]!;
  const standsAlone = /^\d*$/.test(before) && ENDING.test(after);
  return standsAlone || COMPOUND_START.test(before) || COMPOUND_END.test(after);
}

export function isHandleAllowed(handle: string): boolean {
  return !listReadings(handle).some(
    (text) =>
      unmistakableMatcher.hasMatch(text) ||
      wordMatcher.getAllMatches(text).some((match) => isWord(text, match)),
  );
}
