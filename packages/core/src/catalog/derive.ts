import { groupBy, isEqual } from "es-toolkit";

import type { Transmitter } from "@skyglint/api/radio";
import type { Executor } from "@skyglint/db/client";
import {
  type DerivedFacts,
  hasUnderivedObjects,
  selectSourceFacts,
  type SourceFacts,
  updateDerivedFacts,
} from "@skyglint/db/queries/catalog/derived-facts";
import {
  type MainPayload,
  selectMainPayloads,
  toLaunchKey,
} from "@skyglint/db/queries/catalog/gcat-objects";
import { withRevisionIfImported } from "@skyglint/db/queries/catalog/objects";
import { selectTransmittersWithUplink } from "@skyglint/db/queries/radio";

import type { Context } from "../context";
import { findGroups } from "./groups";
import { estimateStandardMagnitude } from "./magnitudes";
import { nameObject } from "./naming/name-object";

/** Few enough that no batch keeps requests waiting. */
const OBJECTS_PER_BATCH = 500;

function deriveFacts(
  object: SourceFacts,
  mainPayload: MainPayload | undefined,
  transmitters: Transmitter[] = [],
): DerivedFacts {
  const names = nameObject(object, mainPayload);
  const standardMagnitude = estimateStandardMagnitude(object);
  const { displayName } = names;
  const groups = findGroups(object, { displayName, standardMagnitude, transmitters });
  return { standardMagnitude, groups, ...names };
}

/** Derives the facts of every object, and stamps with `revision` those whose facts have changed. */
export async function deriveObjects(tx: Executor, revision: number): Promise<void> {
  const mainPayloads = await selectMainPayloads(tx);
  const transmitters = groupBy(await selectTransmittersWithUplink(tx), ({ noradId }) => noradId);
  let batch = await selectSourceFacts(tx, 0, OBJECTS_PER_BATCH);
  while (batch.length > 0) {
    const changed = batch.flatMap((object) => {
      const mainPayload = mainPayloads.get(toLaunchKey(object));
      const facts = deriveFacts(object, mainPayload, transmitters[object.noradId]);
      return isEqual(facts, object.derived) ? [] : { noradId: object.noradId, ...facts };
    });
    if (changed.length > 0) await updateDerivedFacts(tx, changed, revision);
    batch = await selectSourceFacts(tx, batch.at(-1)!.noradId, OBJECTS_PER_BATCH);
  }
}

/**
 * Ends any import that can alter what is derived. A `change` to the objects goes into the same
 * revision, so that no phone or alert sees it without what follows from it.
 */
export function reviseObjects(
  { db }: Context,
  change?: (tx: Executor, revision: number) => Promise<void>,
): Promise<void> {
  return withRevisionIfImported(db, async (tx, revision) => {
    await change?.(tx, revision);
    await deriveObjects(tx, revision);
  });
}

/** A migration cannot run these rules, so a server completes its objects before it serves them. */
export async function deriveMissingFacts(context: Context): Promise<void> {
  if (await hasUnderivedObjects(context.db)) await reviseObjects(context);
}
