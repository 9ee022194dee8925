import { omit } from "es-toolkit";

import type { SpaceObject } from "@skyglint/api/catalog/objects";
import { selectNewestElementSet } from "@skyglint/db/queries/catalog/element-sets";
import { type ObjectRow, selectObject } from "@skyglint/db/queries/catalog/objects";
import { selectLaunchIdOfObject } from "@skyglint/db/queries/events/launch-objects";

import type { Context } from "../context";
import { noSuchObject } from "../refusal";
import { describeObject, type PendingRefreshes } from "./descriptions";

export async function requireObject({ db }: Context, noradId: number): Promise<ObjectRow> {
  const object = await selectObject(db, noradId);
  if (!object) throw noSuchObject(noradId);
  return object;
}

export async function getObject(
  context: Context,
  refreshes: PendingRefreshes,
  noradId: number,
): Promise<SpaceObject> {
  const { db } = context;
  const object = await requireObject(context, noradId);
  const [elements, launchId, description] = await Promise.all([
    object.inOrbit ? selectNewestElementSet(db, noradId) : null,
    selectLaunchIdOfObject(db, noradId),
    describeObject(context, refreshes, object),
  ]);
  return {
    ...omit(object, ["revision", "newInRevision"]),
    ...description,
    addedAt: object.addedAt.toISOString(),
    decayedAt: object.decayedAt?.toISOString() ?? null,
    launchId,
    elements: elements ?? null,
  };
}
