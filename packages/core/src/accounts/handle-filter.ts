import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

const PROFANITY = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

export function isHandleAllowed(handle: string): boolean {
  return !PROFANITY.hasMatch(handle);
}
