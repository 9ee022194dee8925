import { subMilliseconds } from "date-fns";

import type { PageQuery } from "@skyglint/api/fields";
import type { Inbox, ReadMark } from "@skyglint/api/notifications/notifications";
import { DAY_MS } from "@skyglint/astro/time";
import { countUnread, selectInbox, updateAsRead } from "@skyglint/db/queries/notifications/inbox";
import { deleteNoticesBefore } from "@skyglint/db/queries/notifications/notices";
import { deletePushesSentBefore } from "@skyglint/db/queries/notifications/pushes";

import type { Context } from "../context";
import { readPage } from "../paging";

/** How long after its event a notification stays. */
const RETENTION_MS = 30 * DAY_MS;

export async function listInbox({ db }: Context, userId: string, page: PageQuery): Promise<Inbox> {
  const { rows, nextOffset } = await readPage(page, (range) => selectInbox(db, userId, range));
  return {
    notifications: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    unread: await countUnread(db, userId),
    nextOffset,
  };
}

export function markAsRead({ db }: Context, userId: string, mark: ReadMark): Promise<void> {
  return updateAsRead(db, userId, mark);
}

export async function pruneInboxes({ db, clock }: Context): Promise<void> {
  await deletePushesSentBefore(db, subMilliseconds(clock.now(), DAY_MS));
  await deleteNoticesBefore(db, subMilliseconds(clock.now(), RETENTION_MS));
}
