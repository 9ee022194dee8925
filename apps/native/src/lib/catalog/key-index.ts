import type { SlicedWork } from "@/lib/slices";

import { findFirstAtLeast } from "./columns";

/** Search keys on the lines of one string, so that a search is one pass of the native `indexOf`. */
export interface KeyIndex {
  text: string;
  /** Entry by entry: where a key starts in `text`, and a row that has it. Ascending by start. */
  starts: Uint32Array;
  rows: Uint32Array;
}

export type RowsByKey = Map<string, number[]>;

/** Matches that are equally good are found in the order of `groups`. */
export function* buildKeyIndex(groups: RowsByKey[]): SlicedWork<KeyIndex> {
  const keys: string[] = [];
  const starts: number[] = [];
  const rows: number[] = [];
  let start = 1;

  for (const group of groups) {
    for (const key of group.keys()) {
      for (const row of group.get(key)!) {
        starts.push(start);
        rows.push(row);
      }
      start += key.length + 1;
      keys.push(key);
      yield;
    }
  }
  const text = `\n${keys.join("\n")}\n`;
  yield;
  const packedStarts = new Uint32Array(starts);
  yield;
  return { text, starts: packedStarts, rows: new Uint32Array(rows) };
}

/** Where `query` occurs: as a whole key, then at the start of one, then inside one. */
function findOffsets(text: string, query: string, limit: number): number[] {
  const whole: number[] = [];
  const leading: number[] = [];
  const inside: number[] = [];
  let at = text.indexOf(query);
  // Matches inside keys can run to thousands, so only so many are passed over in search of better.
  while (at >= 0 && leading.length < limit && inside.length < 4 * limit) {
    if (text[at - 1] !== "\n") inside.push(at);
    else if (text[at + query.length] === "\n") whole.push(at);
    else leading.push(at);
    at = text.indexOf(query, at + query.length);
  }
  return whole.concat(leading, inside);
}

/** Adds the rows whose keys hold `query` to `hits`, best first, until there are `limit`. */
export function addHits(hits: Set<number>, index: KeyIndex, query: string, limit: number): void {
  const { text, starts, rows } = index;
  for (const at of findOffsets(text, query, limit)) {
    const start = text.lastIndexOf("\n", at) + 1;
    for (let entry = findFirstAtLeast(starts, start); starts[entry] === start; entry++) {
      if (hits.size >= limit) return;
      hits.add(rows[entry]!);
    }
  }
}
