import type { SourceFacts } from "@skyglint/db/queries/catalog/derived-facts";

/** The ids of the groups that an object belongs to. */
export function findGroups(_object: SourceFacts): string[] {
  return [];
}
