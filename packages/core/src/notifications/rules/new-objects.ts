import { addHours, subHours } from "date-fns";
import { groupBy } from "es-toolkit";

import { toDesignatorPrefix } from "@skyglint/api/catalog/designators";
import { type NewObject, selectNewObjects } from "@skyglint/db/queries/catalog/objects";
import {
  selectLaunchIdOfObject,
  wasReleasedInOrbit,
} from "@skyglint/db/queries/events/launch-objects";
import { type Notice, replaceActiveNotices } from "@skyglint/db/queries/notifications/notices";

import type { Context } from "../../context";

const NOTICE_TTL_HOURS = 24;
const NAMES_SHOWN = 3;
const LIST_FORMAT = new Intl.ListFormat("en-GB");

function listNames(objects: NewObject[]): string {
  const names = objects.slice(0, NAMES_SHOWN).map((object) => object.displayName);
  const others = objects.length - names.length;
  return LIST_FORMAT.format(others > 0 ? [...names, `${others} more`] : names);
}

async function toNotice({ db }: Context, objects: NewObject[]): Promise<Notice> {
  const first = objects[0]!;
  const isGroup = objects.length > 1;
  const isReleased = await wasReleasedInOrbit(db, first.noradId);
  const origin = isReleased ? "released in orbit" : `from launch ${toDesignatorPrefix(first)}`;
  const launchId = isGroup && !isReleased ? await selectLaunchIdOfObject(db, first.noradId) : null;
  return {
    // Not the designator, which the catalog may yet correct.
    event: String(first.noradId),
    stage: "catalogued",
    title: isGroup ? `${objects.length} new objects in the catalog` : "A new object in the catalog",
    body: `${listNames(objects)}, ${origin}.`,
    url: launchId ? `/launch/${launchId}` : `/object/${first.noradId}`,
    noradIds: [],
    eventAt: first.addedAt,
    usefulUntil: addHours(first.addedAt, NOTICE_TTL_HOURS),
    active: true,
  };
}

export async function updateNewObjectNotices(context: Context): Promise<void> {
  const now = context.clock.now();
  const objects = await selectNewObjects(context.db, subHours(now, NOTICE_TTL_HOURS));
  const groups = groupBy(objects, (object) => `${object.importId} ${toDesignatorPrefix(object)}`);
  const notices: Notice[] = [];
  for (const group of Object.values(groups)) notices.push(await toNotice(context, group));
  await replaceActiveNotices(context.db, "new_object", notices, now);
}
