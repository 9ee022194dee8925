// What players hear of each other. A notice stores no text: it is worded as it is read, so that it
// follows a changed handle. None is pushed, which leaves the day's pushes to the event alerts.
import {
  FRIEND_NOTICE_KINDS,
  type FriendNoticeKind,
  type ReadMark,
} from "@skyglint/api/notifications/notifications";
import type { Executor } from "@skyglint/db/client";
import {
  countUnreadFriendNotices,
  deleteFriendNoticesUpTo,
  selectFriendNotices,
  type ShownNotice,
  updateFriendNoticesAsRead,
  upsertFriendNotice,
} from "@skyglint/db/queries/friends/notices";
import type { InboxRow } from "@skyglint/db/queries/notifications/inbox";

import type { Context } from "../context";
import { getRequestCutoff } from "./pair";

const URLS: Record<FriendNoticeKind, string> = {
  friend_request: "/profile/orbit",
  request_accepted: "/profile/orbit",
  cheer: "/profile/check-ins",
};

/**
 * Gives the notice's id, for the request or cheer to keep. One player gives another at most one of
 * each kind in a UTC day, so taking something back and doing it again floods no inbox.
 */
export function notifyPlayer(
  tx: Executor,
  notice: { userId: string; fromId: string; kind: FriendNoticeKind },
  now: Date,
): Promise<number> {
  return upsertFriendNotice(tx, { ...notice, day: now.toISOString().slice(0, 10), createdAt: now });
}

function describeNotice({ kind, handle, cheeredNames }: ShownNotice): {
  title: string;
  body: string;
} {
  switch (kind) {
    case "friend_request":
      return { title: "Friend request", body: `${handle} would like to join your Orbit.` };
    case "request_accepted":
      return { title: "Request accepted", body: `${handle} has joined your Orbit.` };
    case "cheer": {
      const [name, ...others] = cheeredNames;
      const more = others.length > 0 ? ` and ${others.length} more` : "";
      return {
        title: others.length > 0 ? `${cheeredNames.length} cheers` : "A cheer",
        body: `${handle} cheered you for catching ${name}${more}.`,
      };
    }
  }
}

/** The latest first. They last as long as a request does. */
export async function listFriendNotices(
  { db, clock }: Context,
  userId: string,
  limit: number,
): Promise<InboxRow[]> {
  const notices = await selectFriendNotices(db, userId, getRequestCutoff(clock), limit);
  return notices.map((notice) => {
    const { id, kind, createdAt, read } = notice;
    return { id, kind, ...describeNotice(notice), url: URLS[kind], createdAt, read };
  });
}

export function countUnreadFromFriends({ db, clock }: Context, userId: string): Promise<number> {
  return countUnreadFriendNotices(db, userId, getRequestCutoff(clock));
}

export function markFriendNoticesAsRead(
  { db }: Context,
  userId: string,
  { url }: ReadMark,
): Promise<void> {
  const kinds = FRIEND_NOTICE_KINDS.filter((kind) => !url || URLS[kind] === url);
  return updateFriendNoticesAsRead(db, userId, kinds);
}

export function deleteExpiredFriendNotices({ db, clock }: Context): Promise<void> {
  return deleteFriendNoticesUpTo(db, getRequestCutoff(clock));
}
