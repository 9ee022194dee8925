import { omit } from "es-toolkit";

import type { SpaceObject } from "@skyglint/api/catalog/objects";
import { type ObjectRow, selectObject } from "@skyglint/db/queries/catalog";
import { selectNewestElementSet } from "@skyglint/db/queries/element-sets";
import { selectLaunchIdOfObject } from "@skyglint/db/queries/launch-objects";

import type { Context } from "../context";
import { describeObject } from "../descriptions/describe";
import type { Refreshes } from "../descriptions/refresh";
import { noSuchObject } from "../refusal";

export async function requireObject({ db }: Context, noradId: number): Promise<ObjectRow> {
  const object = await selectObject(db, noradId);
  if (!object) throw noSuchObject(noradId);
  return object;
}

export async function getObject(
  context: Context,
  refreshes: Refreshes,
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
