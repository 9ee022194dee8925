import { z } from "zod";

import { NoradId } from "../fields";

export const ALERT_KINDS = ["decay", "conjunction", "launch", "new_object"] as const;
export const AlertKind = z.enum(ALERT_KINDS).meta({ id: "AlertKind" });
export type AlertKind = z.infer<typeof AlertKind>;

/** The kinds that can be turned on or off for a single object. */
export const OBJECT_ALERT_KINDS: AlertKind[] = ["conjunction", "decay"];

export const MAX_SUBSCRIBED_OBJECTS = 200;

/** What a subscription is to. */
const Topic = z.object({
  kind: AlertKind,
  noradId: NoradId.nullable().describe("A choice for one object overrides the general ones."),
  favouritesOnly: z.boolean().describe("Tells the re-entries of favourites from all re-entries."),
});
export type Topic = z.infer<typeof Topic>;

export const Subscription = Topic.extend({ enabled: z.boolean() }).meta({ id: "Subscription" });
export type Subscription = z.infer<typeof Subscription>;

/** Every topic that is not a single object, as it stands until the player chooses. */
export const DEFAULT_SUBSCRIPTIONS = {
  favouriteConjunctions: {
    kind: "conjunction",
    noradId: null,
    favouritesOnly: true,
    enabled: true,
  },
  favouriteDecays: { kind: "decay", noradId: null, favouritesOnly: true, enabled: true },
  launches: { kind: "launch", noradId: null, favouritesOnly: false, enabled: false },
  newObjects: { kind: "new_object", noradId: null, favouritesOnly: false, enabled: false },
  allDecays: { kind: "decay", noradId: null, favouritesOnly: false, enabled: false },
} satisfies Record<string, Subscription>;

export function isSameTopic(one: Topic, other: Topic): boolean {
  return (
    one.kind === other.kind &&
    one.noradId === other.noradId &&
    one.favouritesOnly === other.favouritesOnly
  );
}

export const SubscriptionList = z
  .object({
    subscriptions: z
      .array(Subscription)
      .describe("The general ones, then those for single objects."),
  })
  .meta({ id: "SubscriptionList" });

const SubscriptionChange = Topic.partial({ noradId: true, favouritesOnly: true })
  .extend({ enabled: z.boolean().nullable().describe("Null goes back to the default.") })
  .refine(
    ({ kind, noradId, favouritesOnly }) =>
      OBJECT_ALERT_KINDS.includes(kind) || !(noradId || favouritesOnly),
    "Only conjunction and decay alerts can be limited to an object or to favourites.",
  );
export type SubscriptionChange = z.infer<typeof SubscriptionChange>;

/** A bare list of changes, or a single change, means the same. */
function wrapChanges(body: unknown): unknown {
  if (Array.isArray(body)) return { subscriptions: body };
  return body instanceof Object && "kind" in body ? { subscriptions: [body] } : body;
}

export const SubscriptionChanges = z.preprocess(
  wrapChanges,
  z.object({ subscriptions: z.array(SubscriptionChange).max(500) }),
);

function listTopics({ kind, noradId = null, favouritesOnly }: SubscriptionChange): Topic[] {
  const everything = { kind, noradId, favouritesOnly: false };
  const favourites = { kind, noradId, favouritesOnly: true };
  if (noradId !== null) return [everything];
  // Thousands of close approaches happen each week, so nobody is offered all of them.
  if (kind === "conjunction" || favouritesOnly) return [favourites];
  return kind === "decay" && favouritesOnly === undefined ? [favourites, everything] : [everything];
}

/** A player's whole list after these changes. Of two changes to one topic, the later counts. */
export function applyChanges(held: Subscription[], changes: SubscriptionChange[]): Subscription[] {
  const choices = new Map<string, Subscription>();
  for (const change of [...held, ...changes]) {
    for (const topic of listTopics(change)) {
      const key = Object.values(topic).join();
      if (change.enabled === null) choices.delete(key);
      else choices.set(key, { ...topic, enabled: change.enabled });
    }
  }
  return [...choices.values()];
}
