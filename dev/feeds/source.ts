import { readFile } from "node:fs/promises";
import { join } from "node:path";

import type { Clock } from "@skyglint/core/context";

import type { SampleObject } from "../sample/objects/types";

export interface SampleSource {
  kind: "sample";
  clock: Clock;
  catalog: SampleObject[];
}

export interface RecordedSource {
  kind: "recordings";
  clock: Clock;
  folder: string;
}

/** What the stand-in feeds answer from. */
export type FeedSource = SampleSource | RecordedSource;

export function readRecording(
  source: Pick<RecordedSource, "folder">,
  path: string,
): Promise<string> {
  return readFile(join(source.folder, path), "utf8");
}
