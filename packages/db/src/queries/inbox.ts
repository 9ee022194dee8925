import { and, desc, eq, not, type SQL } from "drizzle-orm";

import type { PageQuery } from "@skyglint/api/fields";
import type { Notification, ReadMark } from "@skyglint/api/notifications";

import type { Executor } from "../client";
import { notices, notifications } from "../schema/notifications";

export type InboxRow = Omit<Notification, "createdAt"> & { createdAt: Date };

export function selectInbox(db: Executor, userId: string, page: PageQuery): Promise<InboxRow[]> {
  const { id, kind, title, body, url } = notices;
  const { createdAt, read } = notifications;
  return db
    .select({ id, kind, title, body, url, createdAt, read })
    .from(notifications)
    .innerJoin(notices, eq(id, notifications.noticeId))
    .where(eq(notifications.userId, userId))
    .orderBy(desc(createdAt), desc(notifications.followed), notices.usefulUntil, id)
    .limit(page.limit)
    .offset(page.offset);
}

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

export function countUnread(db: Executor, userId: string): Promise<number> {
  return db.$count(notifications, isUnreadBy(userId));
}

export async function updateAsRead(db: Executor, userId: string, { url }: ReadMark): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .from(notices)
    .where(
      and(
        isUnreadBy(userId),
        eq(notices.id, notifications.noticeId),
        url ? eq(notices.url, url) : undefined,
      ),
    );
}
