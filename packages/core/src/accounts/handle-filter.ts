import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from "obscenity";

/** What the library's list lacks, and names that would pass for ours. A bar is a word's edge. */
const MORE_PATTERNS = [
  "hitler",
  "|nazi[s]|",
  "|p[a]edo|",
  "p[a]edophil",
  "skyglint",
  "|admin|",
  "administrator",
  "moderator",
];

/** Names and words that the library would refuse for the letters inside them. */
const INNOCENT_TERMS = `
  analemma analia annal anusha cockpit cumming dickinson dickson dikshit fagan fukuda fukui fukumoto
  fukuoka fukushima fukuyama harshit penistone pissarro pornchai rakshit riddick semenov shiitake
  shital terengganu wankel
`
  .trim()
  .split(/\s+/);

const terms = new DataSet<unknown>().addAll(englishDataset).addPhrase((phrase) => {
  for (const pattern of MORE_PATTERNS) phrase.addPattern(parseRawPattern(pattern));
  for (const term of INNOCENT_TERMS) phrase.addWhitelistedTerm(term);
  return phrase;
});

const matcher = new RegExpMatcher({ ...terms.build(), ...englishRecommendedTransformers });

/** Many terms count only as whole words, and a handle marks its words with underscores or capitals. */
function listReadings(handle: string): string[] {
  const spaced = handle.replace(/_+/g, " ");
  const splitAtCapitals = spaced.replace(/([a-z])([A-Z])/g, "$1 $2");
  const loneLettersJoined = spaced.replace(/\b(\w) (?=\w\b)/g, "$1");
  // The matcher reads digits as letters, but a number that stands alone is only a number.
  return [spaced, splitAtCapitals, loneLettersJoined].map((text) => text.replace(/\b\d+\b/g, ""));
}

export function isHandleAllowed(handle: string): boolean {
  return !listReadings(handle).some((reading) => matcher.hasMatch(reading));
}
