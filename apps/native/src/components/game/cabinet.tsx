import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconFlame from "@tabler/icons-react-native/IconFlame";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useCollection, usePlayerDay } from "@/hooks/use-game";
import { useHasMotion } from "@/hooks/use-sky";
import { formatCount } from "@/lib/format";
import { countStreak, listProgress, summariseCollection } from "@/lib/game/progress";
import { getChallenge } from "@skyglint/api/game/challenges";
import type { Collection } from "@skyglint/api/game/collection";
import { SETS } from "@skyglint/api/game/sets";

import { SetTile } from "./set-badge";

/** Two shelves, so that Profile's settings stay near. */
const MAX_CABINET_BADGES = 8;

/** The day's challenge, and the streak once there is one. A streak that has ended goes unmentioned. */
export function Challenge(): ReactNode {
  const { collection } = useCollection();
  const today = usePlayerDay();
  if (!collection) return null;

  const isDone = collection.challengeDays.includes(today);
  const streak = countStreak(collection, today);
  return (
    <View accessible className="border-line gap-0.5 border-t pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption">Today’s challenge</Text>
        {streak > 1 && (
          <Badge icon={IconFlame} tone="glint" label={`${formatCount(streak, "day")} in a row`} />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="row" className="shrink font-medium">
          {getChallenge(today).goal}
        </Text>
        {isDone && <Badge icon={IconCheck} tone="good" label="Done" />}
      </View>
    </View>
  );
}

interface BadgeShelvesProps {
  collection: Collection;
  maxBadges?: number;
}

/** The fullest sets come first. A guest is shown the prizes themselves. */
export function BadgeShelves({ collection, maxBadges }: BadgeShelvesProps): ReactNode {
  const isGuest = useSession().status === "guest";
  return (
    <Card className="gap-4 px-1">
      <Text variant="muted" className="text-center">
        {isGuest ? `${SETS.length} badges to win` : summariseCollection(collection)}
      </Text>
      <View className="flex-row flex-wrap gap-y-4">
        {listProgress(collection)
          .slice(0, maxBadges)
          .map(({ set, count }) => (
            <SetTile key={set.id} set={set} count={isGuest ? undefined : count} className="w-1/4" />
          ))}
      </View>
    </Card>
  );
}

/** Profile's trophies. A phone that cannot play shows only what was won on another. */
export function Cabinet(): ReactNode {
  const { collection, query } = useCollection();
  if (!useHasMotion() && !collection?.objectCount) return null;

  if (!collection) {
    return (
      <Section title="Collection">
        {query.isLoading ? (
          <Skeleton>
            <SkeletonBlock className="h-72 rounded-xl" />
          </Skeleton>
        ) : (
          <Text variant="muted">Your collection did not load. Pull down to try again.</Text>
        )}
      </Section>
    );
  }

  return (
    <Section
      title="Collection"
      action={{ label: "See all", onPress: () => router.push("/profile/collection") }}
    >
      <BadgeShelves collection={collection} maxBadges={MAX_CABINET_BADGES} />
    </Section>
  );
}
