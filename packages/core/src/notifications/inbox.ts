import { subMilliseconds } from "date-fns";
import { sortBy } from "es-toolkit";

import type { Inbox, InboxQuery, ReadMark } from "@skyglint/api/notifications/notifications";
import { DAY_MS } from "@skyglint/astro/time";
import { countUnread, selectAlerts, updateAsRead } from "@skyglint/db/queries/notifications/inbox";
import { deleteNoticesBefore } from "@skyglint/db/queries/notifications/notices";
import { deletePushesSentBefore } from "@skyglint/db/queries/notifications/pushes";

import type { Context } from "../context";
import {
  countUnreadFromFriends,
  listFriendNotices,
  markFriendNoticesAsRead,
} from "../friends/notices";
import { readPage } from "../paging";

/** How long after its event a notification stays. */
const RETENTION_MS = 30 * DAY_MS;

export async function listInbox(
  context: Context,
  userId: string,
  { friends, ...page }: InboxQuery,
): Promise<Inbox> {
  const { rows, nextOffset } = await readPage(page, async ({ limit, offset }) => {
    const end = offset + limit;
    const alerts = await selectAlerts(context.db, userId, end);
    const notices = friends ? await listFriendNotices(context, userId, end) : [];
    return sortBy([...alerts, ...notices], [(row) => -row.createdAt.getTime()]).slice(offset, end);
  });
  const unreadFromFriends = friends ? await countUnreadFromFriends(context, userId) : 0;
  return {
    notifications: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    unread: (await countUnread(context.db, userId)) + unreadFromFriends,
    unreadFromFriends,
    nextOffset,
  };
}

export async function markAsRead(context: Context, userId: string, mark: ReadMark): Promise<void> {
  await updateAsRead(context.db, userId, mark);
  await markFriendNoticesAsRead(context, userId, mark);
}

export async function pruneInboxes({ db, clock }: Context): Promise<void> {
  await deletePushesSentBefore(db, subMilliseconds(clock.now(), DAY_MS));
  await deleteNoticesBefore(db, subMilliseconds(clock.now(), RETENTION_MS));
}
