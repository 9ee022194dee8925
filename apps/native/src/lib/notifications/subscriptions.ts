import {
  isSameTopic,
  OBJECT_ALERT_KINDS,
  type Subscription,
  type SubscriptionChange,
  type Topic,
} from "@skyglint/api/notifications/subscriptions";

/** Undefined for an object that the player has made no choice for. */
export function findChoice(subscriptions: Subscription[], topic: Topic): boolean | undefined {
  return subscriptions.find((subscription) => isSameTopic(subscription, topic))?.enabled;
}

export function isFollowed(
  subscriptions: Subscription[],
  noradId: number,
  isFavourite: boolean,
): boolean {
  return OBJECT_ALERT_KINDS.some(
    (kind) =>
      findChoice(subscriptions, { kind, noradId, favouritesOnly: false }) ??
      (isFavourite && findChoice(subscriptions, { kind, noradId: null, favouritesOnly: true })),
  );
}

export function listChosenObjects(subscriptions: Subscription[]): number[] {
  return [...new Set(subscriptions.flatMap(({ noradId }) => noradId ?? []))];
}

/** Turns both of an object's alerts on or off, or with null back to the general choices. */
export function toObjectChanges(noradId: number, enabled: boolean | null): SubscriptionChange[] {
  return OBJECT_ALERT_KINDS.map((kind) => ({ kind, noradId, enabled }));
}
